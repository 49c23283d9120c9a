import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {HOUR_MS} from '@sevabahi/rules/dates.js';
import {sql} from '../../server/db/sql.js';
import {requestVerification} from '../../server/features/submissions/gapsRequest.js';
import {addServiceEvent} from '../../server/registers/serviceBook.js';
import {upload} from '../support/attachments.js';
import {
  addStaffedOffice,
  idsAt,
  latestNotice,
  reply,
  submissionFields,
  submit,
} from '../support/submissions.js';
import {assertRefused, createWorld} from '../support/world.js';

const world = await createWorld();
const read = (person, {id}) => person.get(`/submissions/${id}`);
const trySending = (person, fields) =>
  person.send('POST', '/submissions', submissionFields(fields));

test('replies pass a submission between the Inbox and its sender until it is closed', async () => {
  const {officer, employee} = await addStaffedOffice(world);
  const sent = await submit(employee);
  const standing = async () => [
    (await read(employee, sent)).state,
    await idsAt(officer, '/inbox?kind=grievance'),
  ];
  assert.deepEqual(await standing(), ['open', [sent.id]]);
  assert.equal(await latestNotice(officer), 'grievance_submitted');

  await reply(officer, sent, 'Which tour?');
  assert.deepEqual(await standing(), ['replied', []]);
  assert.equal(await latestNotice(employee), 'grievance_replied');

  await reply(employee, sent, 'उज्जैन का दौरा');
  assert.deepEqual(await standing(), ['open', [sent.id]]);
  assert.equal(await latestNotice(officer), 'grievance_followedUp');

  await employee.post(`/submissions/${sent.id}/close`);
  assert.deepEqual(await standing(), ['closed', []]);
  assertRefused(
    await officer.send('POST', `/submissions/${sent.id}/replies`, {body: 'x'}),
    409,
    'submission_closed',
  );
  assert.deepEqual(
    (await read(officer, sent)).replies.map(one => [one.authorId, one.body]),
    [
      [officer.id, 'Which tour?'],
      [employee.id, 'उज्जैन का दौरा'],
    ],
  );
});

test('an officer closes a report or a request, but not a grievance', async () => {
  const {officer, employee} = await addStaffedOffice(world);
  const close = async kind =>
    officer.send(
      'POST',
      `/submissions/${(await submit(employee, {kind})).id}/close`,
    );
  for (const kind of ['report', 'request']) {
    assert.equal((await close(kind)).body.state, 'closed');
    assert.equal(await latestNotice(employee), `${kind}_closed`);
  }
  assertRefused(await close('grievance'), 403, 'grievance_closed_by_sender');
});

test('a reminder keeps a submission’s place in the Inbox', async () => {
  const {officer, employee} = await addStaffedOffice(world);
  const [first, second] = [await submit(employee), await submit(employee)];
  world.clock.advance(HOUR_MS);
  await reply(employee, first, 'Any news?');
  assert.deepEqual(await idsAt(officer, '/inbox'), [first.id, second.id]);
});

test('a submission or a reply sent many times at once is saved once', async () => {
  const {officer, employee} = await addStaffedOffice(world);
  const fiveTimes = send => Promise.all(Array.from({length: 5}, send));
  const id = randomUUID();
  await fiveTimes(() => submit(employee, {id}));
  const answer = {id: randomUUID(), body: 'Noted'};
  await fiveTimes(() => officer.post(`/submissions/${id}/replies`, answer));

  assert.deepEqual(await idsAt(employee, '/submissions'), [id]);
  assert.equal((await read(employee, {id})).replies.length, 1);
  assert.equal((await idsAt(employee, '/notifications')).length, 1);
  assertRefused(await trySending(employee, {id, body: 'x'}), 409, 'id_reused');
});

test('Home lists unread replies until their sender reads the thread', async () => {
  const {officer, employee} = await addStaffedOffice(world);
  const sent = await submit(employee);
  await reply(officer, sent);
  await reply(officer, sent);
  await officer.post(`/submissions/${sent.id}/read`);
  async function unread() {
    const me = await employee.get('/me');
    return [
      me.unreadReplies.map(one => one.unreadReplies),
      me.unreadNotifications,
    ];
  }
  assert.deepEqual(await unread(), [[2], 2]);
  await employee.post(`/submissions/${sent.id}/read`);
  assert.deepEqual(await unread(), [[], 0]);
  assert.equal((await read(employee, sent)).unread, false);
});

for (const status of ['suspended', 'retired']) {
  test(`someone ${status} sends and replies, but no longer answers`, async () => {
    const {officer, employee} = await addStaffedOffice(world);
    const setStatus = ({id}) =>
      world.db.run(
        sql`update employees set status = ${status} where id = ${id}`,
      );
    await setStatus(employee);
    const sent = await submit(employee);
    await reply(employee, sent);
    assert.deepEqual(await idsAt(officer, '/inbox'), [sent.id]);

    await setStatus(officer);
    assertRefused(
      await officer.send('GET', `/submissions/${sent.id}`),
      404,
      'not_found',
    );
    assert.equal((await read(employee, sent)).hasDecider, false);
  });
}

test('an administrator reaches neither a submission nor its files', async () => {
  const {officer, employee} = await addStaffedOffice(world);
  const file = await upload(employee);
  const sent = await submit(employee, {attachmentIds: [file.id]});
  for (const url of [`/submissions/${sent.id}`, `/attachments/${file.id}`]) {
    await officer.get(url);
    assertRefused(await world.admin.send('GET', url), 404, 'not_found');
  }
});

test('a submission takes at most three files, all the sender’s own', async () => {
  const {officer, employee} = await addStaffedOffice(world);
  const files = await Promise.all([1, 2, 3, 4].map(() => upload(employee)));
  const ids = files.map(({id}) => id);
  for (const attachmentIds of [ids, [(await upload(officer)).id]]) {
    const {body} = await trySending(employee, {attachmentIds});
    assert.ok(body.fields.attachmentIds);
  }
  const sent = await submit(employee, {attachmentIds: ids.slice(1)});
  assert.deepEqual(sent.attachmentIds, ids.slice(1));
});

test('a correction is a request about one’s own event', async () => {
  const {officer, employee} = await addStaffedOffice(world);
  const event = {type: 'other', effectiveDate: '2010-04-01'};
  const {id: eventId} = await addServiceEvent(world.context(), {
    ...event,
    employeeId: employee.id,
    details: {},
  });
  const sent = await submit(employee, {kind: 'request', eventId});
  assert.deepEqual(sent.about, {event: {...event, id: eventId}});
  assertRefused(await trySending(employee, {eventId}), 400, 'invalid_input');
  assertRefused(
    await trySending(officer, {kind: 'request', eventId}),
    422,
    'not_own_event',
  );
});

test('a request about gaps follows the gaps that are left', async () => {
  const {officer, employee} = await addStaffedOffice(world);
  const ask = gaps => requestVerification(world.context(employee), gaps);
  const gap = {fromDate: '2009-01-01', toDate: '2009-06-30'};
  const sent = await ask([{fromDate: '2006-01-01', toDate: '2006-12-31'}, gap]);
  await ask([gap]);
  assert.deepEqual(await idsAt(officer, '/inbox'), [sent.id]);
  const gaps = async () => (await read(officer, sent)).about.gaps;
  assert.deepEqual(await gaps(), [{...gap, verified: false}]);

  await officer.post(`/employees/${employee.id}/service-events`, {
    type: 'other',
    effectiveDate: gap.fromDate,
    details: {
      kind: 'serviceVerification',
      toDate: gap.toDate,
      qualifying: true,
      orderNumber: 'SV/1',
    },
  });
  assert.deepEqual(await gaps(), [{...gap, verified: true}]);
});
