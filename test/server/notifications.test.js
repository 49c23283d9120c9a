import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {MINUTE_MS} from '@sevabahi/rules/dates.js';
import {buildApp} from '../../server/app.js';
import {sql} from '../../server/db/sql.js';
import {startSession} from '../../server/features/accounts/sessions.js';
import {createListener} from '../../server/features/notifications/listener.js';
import {
  MAX_RECIPIENT_COUNT,
  readNewRecipients,
} from '../../server/features/notifications/queries.js';
import {notify, notifyAll} from '../../server/registers/notifications.js';
import {until} from '../support/notifications.js';
import {assertRefused, createWorld} from '../support/world.js';

const world = await createWorld();

const tell = (person, fullName, context) =>
  notify({...world.context(), ...context}, person.id, {
    key: 'report_replied',
    values: {fullName},
    targetType: 'submission',
  });
const namesIn = ({items}) => items.map(({textValues}) => textValues.fullName);
const waitUrl = since => `/notifications/wait?after=${since?.next ?? ''}`;

test('the list is in time order, whatever order its rows were written in', async () => {
  const person = await world.addEmployee();
  for (const minutes of [2, 3, 1]) {
    await tell(person, minutes, {now: new Date(minutes * MINUTE_MS)});
  }
  const first = await person.get('/notifications?limit=2');
  const second = await person.get(`/notifications?after=${first.next}`);
  assert.deepEqual([namesIn(first), namesIn(second)], [[3, 2], [1]]);
});

test('a notification that commits after a later one is still delivered, once', async () => {
  const person = await world.addEmployee();
  await tell(person, 'before listening');
  const start = await person.get(waitUrl());
  const first = await world.db.transaction(async db => {
    await tell(person, 'slow', {db});
    await tell(person, 'quick');
    return person.get(waitUrl(start));
  });
  const second = await person.get(waitUrl(first));
  assert.deepEqual([start, first, second].map(namesIn), [
    [],
    ['quick'],
    ['slow'],
  ]);
});

test('hearing notifications does not keep a session alive', async () => {
  const person = await world.addEmployee();
  const phone = world.withToken(await startSession(world.context(), person.id));
  const start = await phone.get(waitUrl());
  world.clock.advance(29 * MINUTE_MS);
  await tell(person, 'late');
  await phone.get(waitUrl(start));
  await phone.get('/notifications');
  world.clock.advance(MINUTE_MS);
  assertRefused(await phone.send('GET', '/me'), 401, 'session_expired');
});

test('a stop answers the held calls, and closes their connections', async t => {
  const app = await buildApp(world);
  const watch = t.mock.method(app.notificationListener, 'watch');
  const url = await app.listen({host: '127.0.0.1', port: 0});
  const token = await startSession(world.context(), world.admin.id);
  let answer;
  fetch(url + waitUrl(await world.admin.get(waitUrl())), {
    headers: {authorization: `Bearer ${token}`},
  }).then(response => (answer = response));
  await until(() => watch.mock.calls[0]?.result);

  const closing = app.close();
  await until(() => answer);
  assert.deepEqual(
    [answer.status, answer.headers.get('connection')],
    [200, 'close'],
  );
  await closing;
});

test('one person holds at most 20 calls at a server', async t => {
  const listener = createListener(world);
  t.after(listener.stop);
  const watch = () => listener.watch(world.admin.id);
  const [first] = await Promise.all(Array.from({length: 20}, watch));
  await assert.rejects(watch, {code: 'rate_limited'});
  first.end();
  await watch();
});

test('the poll reports each recipient once, in the order of commits', async () => {
  const [slow, quick] = [await world.addEmployee(), await world.addEmployee()];
  const start = await readNewRecipients(world);
  const first = await world.db.transaction(async db => {
    await tell(slow, 'slow', {db});
    await tell(quick, 'quick');
    return readNewRecipients(world, start.next);
  });
  const second = await readNewRecipients(world, first.next);
  const third = await readNewRecipients(world, second.next);
  assert.deepEqual(
    [start, first, second, third].map(({userIds}) => userIds),
    [[], [quick.id], [slow.id], []],
  );
});

test('a recipient beyond MAX_RECIPIENT_COUNT is still woken', async t => {
  const [other, last] = [await world.addEmployee(), await world.addEmployee()];
  const listener = createListener(world);
  t.after(listener.stop);
  let isWoken = false;
  (await listener.watch(last.id)).heard.then(value => (isWoken = value));
  await notifyAll(
    world.context(),
    sql`select ${other.id}::uuid from generate_series(1, ${MAX_RECIPIENT_COUNT}) union all select ${last.id}`,
    {key: 'slip_corrected', targetType: 'paySlip'},
  );
  await assert.doesNotReject(until(() => isWoken));
});

test('a stop while the listener is still starting leaves no call held', async () => {
  const listener = createListener(world);
  const watching = listener.watch(world.admin.id);
  listener.stop();
  assert.equal(await (await watching).heard, false);
});

test('marking by targetId leaves other records and other recipients unread', async () => {
  const [reader, colleague] = [
    await world.addEmployee(),
    await world.addEmployee(),
  ];
  const [targetId, otherTargetId] = [randomUUID(), randomUUID()];
  for (const [recipient, id] of [
    [reader, targetId],
    [reader, otherTargetId],
    [colleague, targetId],
  ]) {
    await notify(world.context(), recipient.id, {
      key: 'report_replied',
      values: {fullName: 'Rajesh Verma'},
      targetType: 'submission',
      targetId: id,
    });
  }
  await reader.post('/notifications/read', {targetId});

  async function listUnreadTargets(person) {
    const {items} = await person.get('/notifications');
    return items.filter(item => !item.read).map(item => item.targetId);
  }
  assert.deepEqual(await listUnreadTargets(reader), [otherTargetId]);
  assert.deepEqual(await listUnreadTargets(colleague), [targetId]);
});
