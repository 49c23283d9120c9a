import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {beforeEach, test} from 'node:test';
import {sql} from '../../server/db/sql.js';
import {chargeFields} from '../support/charges.js';
import {START} from '../support/clock.js';
import {applyLeave, decide} from '../support/leave.js';
import {assertRefused, createWorld} from '../support/world.js';

const world = await createWorld();
const {db, clock, admin, officer, addEmployee, addOffice} = world;
beforeEach(() => clock.set(START));

const give = (office, fields) =>
  admin.post('/admin/charges', chargeFields(officer, office, fields));
const runs = async office =>
  (await officer.send('GET', `/inbox?officeId=${office.id}`)).status === 200;
const auditOf = ({id}) =>
  db.all(sql`
    select before ->> 'toDate' as before, after ->> 'toDate' as after, reason
    from audit_entries where entity_id = ${id} and actor_id = ${admin.id} order by seq`);

test('for its dates, and no others, a charge gives the officer a second Inbox', async () => {
  const office = await addOffice();
  const person = await addEmployee({officeId: office.id, leave: {EL: 3}});
  const application = await applyLeave(person, '2027-03-01');
  assert.equal(application.hasDecider, false);
  await give(office, {fromDate: '2027-01-10'});
  const [{title}] = (await officer.get('/notifications')).items;
  assert.match(title, /additional charge .* from 10 Jan 2027 to 20 Jan 2027/);

  for (const [time, expected] of [
    ['2027-01-09T23:59', false],
    ['2027-01-10T00:00', true],
    ['2027-01-21T00:00', false],
    ['2027-01-20T23:59', true],
  ]) {
    clock.set(`${time}:00+05:30`);
    assert.equal(await runs(office), expected, time);
  }
  assert.deepEqual(
    (await officer.get('/me')).desks.map(desk => [desk.officeId, desk.inbox]),
    [
      [officer.officeId, {}],
      [office.id, {leave: 1}],
    ],
  );
  assert.deepEqual((await officer.get('/inbox')).items, []);
  const {state} = await decide(officer, application, 'sanction');
  assert.equal(state, 'sanctioned');
});

test('giving, extending and ending are each audited once', async () => {
  const office = await addOffice();
  const id = randomUUID();
  const charge = await give(office, {id});
  assert.deepEqual(await give(office, {id}), charge);
  const url = `/admin/charges/${id}`;
  await admin.patch(url, {toDate: '2027-02-28', reason: 'Still vacant'});
  clock.set('2027-02-10T10:00:00+05:30');
  assert.equal(await runs(office), true);
  await admin.post(`${url}/end`, {reason: 'Post filled'});
  assert.equal(await runs(office), false);
  assertRefused(
    await admin.send('PATCH', url, {toDate: '2027-03-31', reason: 'Again'}),
    409,
    'charge_over',
  );
  assert.deepEqual(await auditOf(charge), [
    {before: null, after: '2027-01-20', reason: 'The post is vacant'},
    {before: '2027-01-20', after: '2027-02-28', reason: 'Still vacant'},
    {before: '2027-02-28', after: '2027-02-09', reason: 'Post filled'},
  ]);
});

test('a charge given by mistake can be taken back the same day', async () => {
  const office = await addOffice();
  const charge = await give(office);
  await admin.post(`/admin/charges/${charge.id}/end`, {reason: 'Mistake'});
  assert.equal(await runs(office), false);
  assert.equal((await auditOf(charge)).length, 2);
});

test('a charge that makes no sense is refused at its field', async () => {
  const office = await addOffice();
  await give(office);
  const clerk = await addEmployee();
  for (const [fields, field, code] of [
    [{employeeId: clerk.id}, 'employeeId', 'charge_needs_officer'],
    [{officeId: officer.officeId}, 'officeId', 'charge_of_own_office'],
    [{officeId: randomUUID()}, 'officeId', 'unknown_office'],
    [
      {fromDate: '2027-01-20', toDate: '2027-01-25'},
      'toDate',
      'charge_overlap',
    ],
    [
      {fromDate: '2026-01-01', toDate: '2026-01-02'},
      'toDate',
      'charge_in_past',
    ],
    [{toDate: '2050-01-01'}, 'toDate', 'charge_past_retirement'],
  ]) {
    const charge = chargeFields(officer, office, fields);
    const {body} = await admin.send('POST', '/admin/charges', charge);
    assert.equal(body.problems[field].code, code);
  }
});
