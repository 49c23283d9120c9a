import assert from 'node:assert/strict';
import {beforeEach, test} from 'node:test';
import {START} from '../support/clock.js';
import {edit, recordOrder, strikeOut} from '../support/orders.js';
import {addPayee, setDearness} from '../support/pay.js';
import {addRetiring} from '../support/pension.js';
import {createWorld} from '../support/world.js';

const world = await createWorld();
const {admin} = world;
await setDearness(world, '2026-01-01', 50);
beforeEach(() => world.clock.set(START));

const suspend = (employee, effectiveDate, details) =>
  recordOrder(admin, employee, 'disciplinary', effectiveDate, {
    kind: 'suspension',
    ...details,
  });

const reinstate = (employee, effectiveDate) =>
  recordOrder(admin, employee, 'disciplinary', effectiveDate, {
    kind: 'reinstatement',
  });

const getStatus = async employee => (await employee.get('/me')).status;

/** Previews each month, and returns its exception code or "paid". */
async function previewMonths(payee, months) {
  const reports = await Promise.all(
    months.map(month => payee.run(month, '?preview=true')),
  );
  return reports.map(({exceptions}) => exceptions[0]?.code ?? 'paid');
}

test('a pay run excludes the months of a suspension that has ended', async () => {
  const payee = await addPayee(world, 30_000);
  await suspend(payee, '2026-11-20', {toDate: '2026-12-31'});
  assert.deepEqual(
    await previewMonths(payee, ['2026-10', '2026-11', '2026-12', '2027-01']),
    ['paid', 'pay_suspended', 'pay_suspended', 'paid'],
  );
});

test('a pay run pays from the date of a reinstatement', async () => {
  const payee = await addPayee(world, 30_000);
  await suspend(payee, '2026-11-20');
  await reinstate(payee, '2026-12-01');
  assert.deepEqual(await previewMonths(payee, ['2026-11', '2026-12']), [
    'pay_suspended',
    'paid',
  ]);
});

test('a pay run excludes next month when a suspension starts in it', async () => {
  const payee = await addPayee(world, 30_000);
  await suspend(payee, '2027-02-01');
  assert.deepEqual(await previewMonths(payee, ['2027-01', '2027-02']), [
    'paid',
    'pay_suspended',
  ]);
});

test('a pay run excludes the last month of someone who retired under suspension', async () => {
  const payee = await addPayee(world, 30_000, {retirementDate: '2026-12-31'});
  await suspend(payee, '2026-11-20');
  assert.deepEqual(await previewMonths(payee, ['2026-12']), ['pay_suspended']);
});

test('a pay run ignores a struck-out suspension', async () => {
  const payee = await addPayee(world, 30_000);
  await strikeOut(
    admin,
    await suspend(payee, '2026-12-01', {toDate: '2026-12-31'}),
  );
  assert.deepEqual(await previewMonths(payee, ['2026-12']), ['paid']);
});

for (const [description, toDate] of [
  ['no end date', undefined],
  ['a later end date', '2021-12-31'],
]) {
  test(`a reinstatement ends a non-qualifying suspension that has ${description}`, async () => {
    const employee = await addRetiring(world);
    await suspend(employee, '2020-01-01', {toDate, qualifying: false});
    await reinstate(employee, '2021-01-01');
    const {basis, benefits} = await employee.get('/pension/summary');
    assert.deepEqual(basis.nonQualifying, [
      {fromDate: '2020-01-01', toDate: '2020-12-31'},
    ]);
    assert.equal(benefits.halfYears, 64);
  });
}

test('a suspension lifts on its end date when the record was already marked suspended', async () => {
  const employee = await world.addEmployee({status: 'suspended'});
  await suspend(employee, '2027-01-01', {toDate: '2027-01-20'});
  world.clock.set('2027-01-21T05:00:00Z');
  await world.runJob('applyDueOrders');
  assert.equal(await getStatus(employee), 'active');
});

test('a suspension still applies after a mistaken retirement date is corrected', async () => {
  const officer = await world.addEmployee({role: 'officer'});
  await suspend(officer, '2027-01-01');
  await edit(admin, 'employees', officer, {retirementDate: '2020-01-31'});
  await edit(admin, 'employees', officer, {retirementDate: '2040-01-31'});
  assert.equal(await getStatus(officer), 'suspended');
});
