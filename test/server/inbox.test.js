import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {beforeEach, test} from 'node:test';
import {sql} from '../../server/db/sql.js';
import {START} from '../support/clock.js';
import {applyLeave, decide, leaveFields} from '../support/leave.js';
import {idsAt, reply, submit} from '../support/submissions.js';
import {createWorld} from '../support/world.js';

const {db, clock, admin, addEmployee, addOffice} = await createWorld();
beforeEach(() => clock.set(START));

const itemsAt = async (person, url) => (await person.get(url)).items;
const unpaidLeave = (person, fromDate, toDate = fromDate) =>
  applyLeave(person, fromDate, toDate, {leaveCode: 'EOL'});
const complain = (person, subject) =>
  submit(person, {kind: 'grievance', subject});
const transfer = (person, office) =>
  db.run(
    sql`update employees set office_id = ${office.id} where id = ${person.id}`,
  );

async function newDesk(officeFields) {
  const {id: officeId} = await addOffice(officeFields);
  return {
    officeId,
    officer: await addEmployee({role: 'officer', officeId}),
    asha: await addEmployee({fullName: 'Asha Rao', officeId}),
    bimal: await addEmployee({fullName: 'बिमल दास', officeId}),
  };
}

test('the Inbox filters by kind, searches, counts by kind and counts days by the calendar', async () => {
  const {officer, asha, bimal} = await newDesk();
  clock.set('2027-01-07T23:50:00+05:30');
  const leave = await unpaidLeave(asha, '2027-03-01');
  clock.set('2027-01-08T00:10:00+05:30');
  const grievance = await complain(bimal, '100% of arrears unpaid');

  const items = await itemsAt(officer, '/inbox');
  assert.deepEqual(
    items.map(({id, daysWaiting}) => [id, daysWaiting]),
    [
      [leave.id, 1],
      [grievance.id, 0],
    ],
  );
  for (const [query, found] of [
    [{kind: 'leave'}, [leave]],
    [{kind: 'report'}, []],
    [{q: 'asha'}, [leave]],
    [{q: 'बिमल'}, [grievance]],
    [{q: '%'}, [grievance]],
    [{q: bimal.employeeCode, kind: 'leave'}, []],
    [{since: items[1].waitingSince}, [grievance]],
  ]) {
    assert.deepEqual(
      await idsAt(officer, `/inbox?${new URLSearchParams(query)}`),
      found.map(({id}) => id),
    );
  }
  const [{inbox, referred}] = (await officer.get('/me')).desks;
  assert.deepEqual([inbox, referred], [{leave: 1, grievance: 1}, {}]);
});

test('past decisions are listed newest first, page by page, and only while they can be opened', async () => {
  const {officeId, officer, asha, bimal} = await newDesk();
  const colleague = await addEmployee({role: 'officer', officeId});
  const sanctioned = await unpaidLeave(asha, '2027-03-01');
  const rejected = await unpaidLeave(bimal, '2027-03-01');
  const own = await unpaidLeave(officer, '2027-03-01');
  const grievance = await complain(asha, 'Arrears');
  await unpaidLeave(asha, '2027-04-01');
  await decide(officer, sanctioned, 'sanction');
  clock.advance(1000);
  await decide(colleague, rejected, 'reject');
  await decide(colleague, own, 'sanction');
  clock.advance(1000);
  await reply(officer, grievance);

  const first = await officer.get('/inbox/decided?limit=2');
  const rest = await itemsAt(officer, `/inbox/decided?after=${first.next}`);
  assert.deepEqual(
    [...first.items, ...rest].map(item => [item.state, item.decidedByName]),
    [
      ['replied', officer.fullName],
      ['rejected', colleague.fullName],
      ['sanctioned', officer.fullName],
    ],
  );
  assert.deepEqual(
    await idsAt(officer, `/inbox/decided?q=${rest[0].sanctionOrderNumber}`),
    [sanctioned.id],
  );

  await transfer(asha, await addOffice());
  assert.deepEqual(await idsAt(officer, '/inbox/decided?q=Asha'), [
    sanctioned.id,
  ]);
  assert.deepEqual(await idsAt(colleague, '/inbox/decided?q=Asha'), []);
});

test('a decision shows who else is away, and the calendar counts each day', async () => {
  const {officeId, officer, asha, bimal} = await newDesk();
  const outsider = (await newDesk()).asha;
  await unpaidLeave(outsider, '2027-03-01', '2027-03-09');
  await decide(
    officer,
    await unpaidLeave(bimal, '2027-02-27', '2027-03-02'),
    'sanction',
  );
  await unpaidLeave(bimal, '2027-03-04');
  const refusedLeave = await addEmployee({officeId});
  await decide(
    officer,
    await unpaidLeave(refusedLeave, '2027-03-03'),
    'reject',
  );
  const {id} = await unpaidLeave(asha, '2027-03-02', '2027-03-04');

  const {othersAway} = await officer.get(`/applications/${id}`);
  assert.equal(othersAway.total, 1);
  assert.deepEqual(
    othersAway.items.map(away => [away.employeeId, away.state, away.toDate]),
    [
      [bimal.id, 'sanctioned', '2027-03-02'],
      [bimal.id, 'submitted', '2027-03-04'],
    ],
  );
  assert.equal((await asha.get(`/applications/${id}`)).othersAway, undefined);
  assert.deepEqual(await officer.get('/absences/calendar?month=2027-03'), {
    days: {'2027-03-01': 1, '2027-03-02': 2, '2027-03-03': 1, '2027-03-04': 2},
  });
  assert.deepEqual(await idsAt(officer, '/absences?date=2027-03-03'), [id]);
});

test('Referred holds a lone officer’s leave and a grievance sent up, and names nobody else', async () => {
  const above = await newDesk();
  const {officer, asha} = await newDesk({parentOfficeId: above.officeId});
  await unpaidLeave(asha, '2027-03-01');
  const leave = await unpaidLeave(officer, '2027-03-01');
  const grievance = await complain(asha, 'Arrears');
  await reply(officer, grievance);
  clock.advance(1000);
  await asha.post(`/submissions/${grievance.id}/send-up`, {body: 'Unfair'});

  assert.deepEqual(await idsAt(above.officer, '/inbox/referred'), [
    leave.id,
    grievance.id,
  ]);
  assert.deepEqual(await idsAt(above.officer, '/inbox'), []);
  assert.deepEqual(await idsAt(officer, '/inbox?kind=grievance'), []);
  const {othersAway} = await above.officer.get(`/applications/${leave.id}`);
  assert.deepEqual(othersAway, {total: 1, items: []});
  await decide(above.officer, leave, 'sanction');
  assert.deepEqual(await idsAt(above.officer, '/inbox/decided'), [leave.id]);
});

test('retrying a decision with the same request id is idempotent', async () => {
  const {officer, asha} = await newDesk();
  const url = `/applications/${(await unpaidLeave(asha, '2027-03-01')).id}`;
  const decision = {id: randomUUID(), decision: 'sanction'};
  const firstResponse = await officer.post(`${url}/decision`, decision);
  assert.deepEqual(
    await officer.post(`${url}/decision`, decision),
    firstResponse,
  );
  assert.equal((await asha.get(url)).history.length, 2);
});

test('pending items show their sender’s corrected name', async () => {
  const {officer, asha} = await newDesk();
  await unpaidLeave(asha, '2027-02-01');
  await complain(asha, 'Travel claim');
  const fullName = 'Asha "Didi" Rao';
  await admin.patch(`/admin/employees/${asha.id}`, {
    fullName,
    reason: 'Gazette notice',
  });
  assert.deepEqual(
    (await itemsAt(officer, '/inbox')).map(item => item.fullName),
    [fullName, fullName],
  );
});

test('a resubmitted application shows its new dates and waiting time', async () => {
  const {officer, asha} = await newDesk();
  const leave = await unpaidLeave(asha, '2027-02-01');
  await decide(officer, leave, 'return');
  clock.set('2027-01-08T10:00:00.250Z');
  await asha.post(
    `/applications/${leave.id}/resubmit`,
    leaveFields('2027-03-01', '2027-03-02', {leaveCode: 'EOL'}),
  );
  const [{fromDate, days, waitingSince}] = await itemsAt(officer, '/inbox');
  assert.deepEqual(
    {fromDate, days, waitingSince},
    {fromDate: '2027-03-01', days: 2, waitingSince: '2027-01-08T10:00:00.250Z'},
  );
});
