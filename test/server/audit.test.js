import assert from 'node:assert/strict';
import {test} from 'node:test';
import {addPost, edit, recordOrder} from '../support/orders.js';
import {createWorld} from '../support/world.js';

const world = await createWorld();
const {admin, officer, office} = world;

test('the log filters by person, author, record and the state’s calendar day', async () => {
  const person = await world.addEmployee();
  world.clock.set('2027-01-10T23:59:00+05:30');
  await edit(admin, 'employees', person, {fullName: 'Asha Rao'});
  world.clock.set('2027-01-11T00:01:00+05:30');
  await recordOrder(officer, person, 'payRevision', '2026-07-01', {
    basicPay: 40000,
  });
  const found = async query =>
    (await admin.get(`/admin/audit?${query}`)).items.map(
      ({entity, date}) => `${entity} ${date}`,
    );
  const [order, change, creation] = [
    'serviceEvent 2027-01-11',
    'employee 2027-01-10',
    'employee 2027-01-07',
  ];

  assert.deepEqual(await found(`employeeId=${person.id}`), [
    order,
    change,
    creation,
  ]);
  assert.deepEqual(await found(`entityId=${person.id}`), [change, creation]);
  assert.deepEqual(await found(`actorId=${officer.id}`), [order]);
  assert.deepEqual(await found('entity=serviceEvent'), [order]);
  assert.deepEqual(await found('fromDate=2027-01-10&toDate=2027-01-10'), [
    change,
  ]);
  const {next} = await admin.get('/admin/audit?limit=1');
  assert.deepEqual(await found(`limit=1&after=${next}`), [change]);
});

test('an entry names the records whose ids it holds', async () => {
  const post = await addPost(admin, office.id, 'Clerk');
  const {items} = await admin.get(`/admin/audit?entityId=${post.id}`);
  const {names, actorName} = await admin.get(`/admin/audit/${items[0].id}`);
  assert.deepEqual(names, {[office.id]: office.name, [post.id]: 'Clerk'});
  assert.equal(actorName, admin.fullName);
});

test('a listed entry names a leave type that an administrator added', async () => {
  const {items: types} = await admin.get('/admin/leave-types');
  await admin.post('/admin/leave-types', {
    ...types.find(({code}) => code === 'CL'),
    code: 'FL',
    accountCode: 'FL',
    name: 'Field leave',
  });
  await admin.post(`/admin/employees/${officer.id}/leave-entries`, {
    leaveCode: 'FL',
    date: '2027-01-07',
    change: 4,
    reason: 'Opening balance',
  });
  const {items} = await admin.get('/admin/audit?entity=leaveEntry');
  assert.deepEqual(items[0].leaveNames, {FL: 'Field leave'});
});
