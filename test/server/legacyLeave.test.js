import assert from 'node:assert/strict';
import {test} from 'node:test';
import {importCsv} from '../support/imports.js';
import {addPayee, linesOf, setDearness} from '../support/pay.js';
import {addRetiring} from '../support/pension.js';
import {createWorld} from '../support/world.js';

const world = await createWorld();
await setDearness(world, '2026-01-01', 50);

const importUnpaidLeave = ({employeeCode}, effectiveDate, days) =>
  importCsv(world.admin, [
    'employeeCode,type,effectiveDate,leaveCode,days',
    `${employeeCode},leave,${effectiveDate},EOL,${days}`,
  ]);

test('imported extraordinary leave with days and no end date is non-qualifying', async () => {
  const employee = await addRetiring(world);
  await importUnpaidLeave(employee, '2010-01-01', 365);
  const {basis} = await employee.get('/pension/summary');
  assert.deepEqual(basis.nonQualifying, [
    {fromDate: '2010-01-01', toDate: '2010-12-31'},
  ]);
});

test('imported extraordinary leave with days and no end date is unpaid', async () => {
  const payee = await addPayee(world, 31_000);
  await importUnpaidLeave(payee, '2026-11-21', 20);
  assert.equal(linesOf(await payee.paidFor('2026-12'))['Basic pay'], 21_000);
});

test('reversing a batch of unpaid leave pays the days as arrears', async () => {
  const payee = await addPayee(world, 31_000);
  const batch = await importUnpaidLeave(payee, '2026-12-01', 10);
  await payee.run('2026-12');
  await world.admin.post(`/admin/imports/${batch.id}/reverse`, {
    reason: 'Wrong file',
  });
  assert.deepEqual((await payee.paidFor('2027-01')).arrears, [
    {month: '2026-12', amount: 15_000},
  ]);
});
