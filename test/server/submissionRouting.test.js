import assert from 'node:assert/strict';
import {test} from 'node:test';
import {HOUR_MS} from '@sevabahi/rules/dates.js';
import {sql} from '../../server/db/sql.js';
import {
  addStaffedOffice,
  idsAt,
  latestNotice,
  reply,
  submit,
} from '../support/submissions.js';
import {assertRefused, createWorld} from '../support/world.js';

const world = await createWorld();

async function addTwoLevels(top) {
  const upper = await addStaffedOffice(world, top);
  return [upper, await addStaffedOffice(world, upper)];
}
const sendUp = (person, {id}) =>
  person.send('POST', `/submissions/${id}/send-up`);
const transfer = (person, office) =>
  world.db.run(
    sql`update employees set office_id = ${office.id} where id = ${person.id}`,
  );

/** How an office's officer finds a submission: in a list, only by its address, or not at all. */
async function placeAt({officer}, {id}) {
  const lists = [];
  for (const url of ['/inbox', '/inbox/referred']) {
    if ((await idsAt(officer, url)).includes(id)) {
      lists.push(url);
    }
  }
  const opens =
    (await officer.send('GET', `/submissions/${id}`)).status === 200;
  assert.ok(opens || lists.length === 0, 'listed, but it does not open');
  return lists.join() || (opens ? 'readable' : 'hidden');
}
const placesOf = (submission, ...offices) =>
  Promise.all(offices.map(office => placeAt(office, submission)));

test('a grievance unanswered for 21 days goes up once, and leaves its own office', async () => {
  const top = await addStaffedOffice(world);
  const [upper, lower] = await addTwoLevels(top);
  const sent = await submit(lower.employee);
  assert.deepEqual(await placesOf(sent, lower, upper), ['/inbox', 'hidden']);

  world.clock.advance(20 * 24 * HOUR_MS);
  await reply(lower.employee, sent, 'Any news?');
  assertRefused(await sendUp(lower.employee, sent), 422, 'too_soon_to_send_up');
  world.clock.advance(24 * HOUR_MS);
  const answers = await Promise.all(
    [1, 2].map(() => sendUp(lower.employee, sent)),
  );
  assert.deepEqual(answers.map(({status}) => status).sort(), [200, 409]);

  assert.deepEqual(await placesOf(sent, lower, upper, top), [
    'hidden',
    '/inbox/referred',
    'hidden',
  ]);
  assert.equal(await latestNotice(upper.officer), 'grievance_sentUp');
  await reply(upper.officer, sent);
  await reply(lower.employee, sent);
  assert.equal(await latestNotice(upper.officer), 'grievance_followedUp');
  assert.equal((await idsAt(lower.officer, '/notifications')).length, 2);
  assertRefused(await sendUp(lower.employee, sent), 409, 'already_sent_up');
});

test('an answered grievance goes up at once, past an office with no officer', async () => {
  const top = await addStaffedOffice(world);
  const vacant = await world.addOffice({parentOfficeId: top.id});
  const lower = await addStaffedOffice(world, vacant);
  const sent = await submit(lower.employee);
  await reply(lower.officer, sent);
  assert.equal((await sendUp(lower.employee, sent)).body.state, 'open');
  assert.equal(await placeAt(top, sent), '/inbox/referred');
});

test('nothing goes up from the top office, and a request never does', async () => {
  const [upper, lower] = await addTwoLevels();
  for (const [{employee, officer}, kind, code] of [
    [upper, 'grievance', 'no_higher_office'],
    [lower, 'request', 'not_a_grievance'],
  ]) {
    const sent = await submit(employee, {kind});
    await reply(officer, sent);
    assertRefused(await sendUp(employee, sent), 422, code);
  }
});

test('a sole officer’s own grievance is referred, and goes up from there', async () => {
  const top = await addStaffedOffice(world);
  const [upper, lower] = await addTwoLevels(top);
  const sent = await submit(lower.officer);
  await reply(lower.officer, sent, 'Answering myself changes nothing');
  assert.deepEqual(await placesOf(sent, lower, upper, top), [
    'readable',
    '/inbox/referred',
    'hidden',
  ]);
  await reply(upper.officer, sent);
  await sendUp(lower.officer, sent);
  assert.deepEqual(await placesOf(sent, upper, top), [
    'hidden',
    '/inbox/referred',
  ]);
});

test('a transfer takes along all that is not closed', async () => {
  const [oldUpper, old] = await addTwoLevels();
  const [nextUpper, next] = await addTwoLevels();
  const {employee} = old;
  const [open, replied, sentUp, closed] = await Promise.all(
    [1, 2, 3, 4].map(() => submit(employee)),
  );
  await reply(old.officer, replied);
  await reply(old.officer, sentUp);
  await sendUp(employee, sentUp);
  await employee.post(`/submissions/${closed.id}/close`);
  await transfer(employee, next);

  assert.deepEqual(await placesOf(open, old, next), ['hidden', '/inbox']);
  assert.deepEqual(await placesOf(replied, old, next), ['hidden', 'readable']);
  assert.deepEqual(await placesOf(closed, old, next), ['readable', 'hidden']);
  assert.deepEqual(await placesOf(sentUp, oldUpper, next, nextUpper), [
    'hidden',
    'hidden',
    '/inbox/referred',
  ]);
});
