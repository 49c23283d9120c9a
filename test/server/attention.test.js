import assert from 'node:assert/strict';
import {test} from 'node:test';
import {applyLeave} from '../support/leave.js';
import {edit, recordOrder, strikeOut} from '../support/orders.js';
import {addStaffedOffice, reply, submit} from '../support/submissions.js';
import {createWorld} from '../support/world.js';

const world = await createWorld();
const {admin} = world;

async function isListed(kind, {id}) {
  const {items} = await admin.get(`/admin/attention/${kind}`);
  assert.equal((await admin.get('/admin/attention'))[kind], items.length);
  return items.some(item => item.id === id);
}

const leftFor = async ({id}) =>
  (await admin.get(`/employees/${id}`)).leftToSetUp;

test('a new record lists what is left to set up, until each step is done', async () => {
  const bare = await world.addEmployee({leave: {EL: 0}});
  assert.deepEqual(await leftFor(bare), {
    joiningOrder: true,
    basicPay: true,
    openingBalances: true,
    doubtfulDate: null,
    gaps: [{fromDate: '2005-07-01', toDate: '2027-01-07'}],
  });

  const person = await world.addEmployee({leave: {EL: 0, HPL: 0, CL: 0}});
  const joining = await recordOrder(admin, person, 'joining', '2005-07-01', {
    basicPay: 9000,
  });
  await recordOrder(admin, person, 'other', '2005-07-01', {
    kind: 'serviceVerification',
    toDate: '2027-01-07',
  });
  assert.deepEqual(await leftFor(person), {
    joiningOrder: false,
    basicPay: false,
    openingBalances: false,
    doubtfulDate: null,
    gaps: [],
  });
  await world.runJob('dropCompleteRecords');
  for (const kind of ['withoutBalance', 'withoutBasicPay']) {
    assert.deepEqual(
      [await isListed(kind, bare), await isListed(kind, person)],
      [true, false],
    );
  }
  await strikeOut(admin, joining);
  assert.equal(await isListed('withoutBasicPay', person), true);
});

test('joining before 18 is doubtful until it is mended', async () => {
  const person = await world.addEmployee({joiningDate: '1998-01-14'});
  assert.equal(await isListed('doubtfulDates', person), true);
  await edit(admin, 'employees', person, {joiningDate: '1998-01-15'});
  assert.equal(await isListed('doubtfulDates', person), false);
});

test('an office is listed while nobody can decide for its staff, or for its only officer', async () => {
  const office = await world.addOffice();
  const listed = () => isListed('withoutOfficer', office);
  assert.equal(await listed(), false);
  await world.addEmployee({officeId: office.id});
  assert.equal(await listed(), true);
  const head = await world.addEmployee({
    officeId: office.id,
    role: 'officer',
    leave: {EL: 5},
  });
  assert.equal(await listed(), false);
  await applyLeave(head, '2027-02-01');
  assert.equal(await listed(), true);
  await edit(admin, 'offices', office, {parentOfficeId: world.office.id});
  assert.equal(await listed(), false);
});

const DEPARTURES = {
  retires: head => edit(admin, 'employees', head, {status: 'retired'}),
  'loses the role': head => edit(admin, 'employees', head, {role: 'employee'}),
  'is transferred': head =>
    recordOrder(admin, head, 'transfer', world.context().today, {
      officeId: world.office.id,
    }),
};

for (const [description, depart] of Object.entries(DEPARTURES)) {
  test(`an office that the job dropped is listed once its officer ${description}`, async () => {
    const office = await addStaffedOffice(world);
    await world.runJob('dropHeadedOffices');
    await depart(office.officer);
    await world.runJob('dropHeadedOffices');
    assert.equal(await isListed('withoutOfficer', office), true);
  });
}

test('an office is listed while a grievance sent up to it has no officer', async () => {
  const parent = await world.addOffice();
  const head = await world.addEmployee({officeId: parent.id, role: 'officer'});
  const {officer, employee} = await addStaffedOffice(world, parent);
  const grievance = await submit(employee);
  await reply(officer, grievance);
  await employee.post(`/submissions/${grievance.id}/send-up`);
  assert.equal(await isListed('withoutOfficer', parent), false);
  await edit(admin, 'employees', head, {status: 'retired'});
  assert.equal(await isListed('withoutOfficer', parent), true);
});
