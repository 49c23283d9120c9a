import assert from 'node:assert/strict';
import {beforeEach, test} from 'node:test';
import {
  applyLeave,
  balanceOf,
  decide,
  giveBackRequest,
  leaveYearOf,
} from '../support/leave.js';
import {correct, edit, recordOrder, strikeOut} from '../support/orders.js';
import {createWorld} from '../support/world.js';

const world = await createWorld();
const {admin, addEmployee} = world;
const {setDate, liveUntil, takeLeave, recordJoining} = leaveYearOf(world);
beforeEach(() => setDate('2027-03-01'));

async function getBalances(employee) {
  const {leaveBalances} = await employee.get('/me');
  return Object.fromEntries(
    leaveBalances.map(({leaveCode, balance}) => [leaveCode, balance]),
  );
}

const setRetirementDate = (employee, retirementDate) =>
  edit(admin, 'employees', employee, {retirementDate});

for (const [recordedDate, correctedDate, expected] of [
  ['2027-02-12', '2027-01-12', {EL: 13, HPL: 8, CL: 7}],
  ['2027-02-12', '2026-10-12', {EL: 20, HPL: 13, CL: 8}],
  ['2026-10-12', '2027-02-12', {EL: 10, HPL: 7, CL: 7}],
]) {
  test(`correcting a joining order from ${recordedDate} to ${correctedDate} recalculates its credit`, async () => {
    const employee = await addEmployee({joiningDate: recordedDate});
    const order = await recordJoining(employee);
    await edit(admin, 'employees', employee, {joiningDate: correctedDate});
    await correct(admin, order, {effectiveDate: correctedDate});
    assert.deepEqual(await getBalances(employee), expected);
  });
}

test('striking out a joining order removes its credit until another is recorded', async () => {
  const employee = await addEmployee({joiningDate: '2027-01-12'});
  await strikeOut(admin, await recordJoining(employee));
  assert.deepEqual(await getBalances(employee), {EL: 0, HPL: 0, CL: 0});
  await recordOrder(admin, employee, 'joining', '2027-02-12');
  assert.deepEqual(await getBalances(employee), {EL: 10, HPL: 7, CL: 7});
});

test('a second joining order adds no credit', async () => {
  const employee = await addEmployee({joiningDate: '2027-01-12'});
  await recordJoining(employee);
  await recordOrder(admin, employee, 'joining', '2027-02-12');
  assert.deepEqual(await getBalances(employee), {EL: 13, HPL: 8, CL: 7});
});

test('a changed retirement date corrects the credit in the same request', async () => {
  setDate('2026-12-01');
  const employee = await addEmployee({leave: {EL: 0}});
  await liveUntil('2027-03-01');
  await setRetirementDate(employee, '2027-03-31');
  assert.equal((await getBalances(employee)).EL, 8);
});

test('sanctioned leave is charged only up to the current retirement date', async () => {
  const employee = await addEmployee({leave: {HPL: 100}});
  await takeLeave(employee, '2027-04-21', '2027-05-10', {leaveCode: 'COM'});
  const balances = [];
  for (const date of ['2027-04-30', '2027-03-31', '2040-01-31']) {
    await setRetirementDate(employee, date);
    balances.push((await getBalances(employee)).HPL);
  }
  assert.deepEqual(balances, [80, 100, 60]);
});

test('withdrawing leave that runs past retirement refunds each day once', async () => {
  const employee = await addEmployee({leave: {EL: 100}});
  const leave = await takeLeave(employee, '2027-04-21', '2027-05-10');
  await setRetirementDate(employee, '2027-04-30');
  const withdrawal = await employee.post(...giveBackRequest(leave));
  await decide(world.officer, withdrawal, 'sanction');
  assert.equal((await getBalances(employee)).EL, 100);
});

test('an adjustment may add days to a balance that stays negative', async () => {
  const employee = await addEmployee({joiningDate: '2027-01-12'});
  const order = await recordJoining(employee);
  await takeLeave(employee, '2027-02-01', '2027-02-05');
  await strikeOut(admin, order);
  await admin.post(`/admin/employees/${employee.id}/leave-entries`, {
    leaveCode: 'EL',
    date: '2027-03-01',
    change: 2,
    reason: 'Joining time',
  });
  assert.equal((await getBalances(employee)).EL, -3);
});

test('days reserved for more than a year do not lapse', async () => {
  setDate('2027-12-01');
  const employee = await addEmployee({leave: {EL: 300}});
  await applyLeave(employee, '2027-12-21', '2027-12-30');
  for (const date of ['2028-01-01', '2028-07-01', '2029-01-01']) {
    await liveUntil(date);
  }
  assert.deepEqual(await balanceOf(employee), {
    balance: 325,
    reserved: 10,
    available: 315,
  });
});
