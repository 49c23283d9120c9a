import assert from 'node:assert/strict';
import {test} from 'node:test';
import {edit, recordOrder} from '../support/orders.js';
import {addPayee, linesOf, setDearness} from '../support/pay.js';
import {createWorld} from '../support/world.js';

const world = await createWorld();
const {admin} = world;
await setDearness(world, '2026-01-01', 50);

const setHouseRent = (officeId, value) =>
  admin.post(`/admin/offices/${officeId}/house-rents`, {
    fromDate: '2026-01-01',
    value,
  });

async function addOfficeWithRent(percent) {
  const {id} = await world.addOffice();
  await setHouseRent(id, percent);
  return id;
}

/** Posts `month` for the payee's current office, and returns their slip. */
async function postMonth(payee, month) {
  const {officeId} = await payee.get('/me');
  await admin.post('/admin/pay-runs', {month, officeId});
  return payee.slipFor(month);
}

const transferToRent = async (payee, effectiveDate, percent) =>
  recordOrder(admin, payee, 'transfer', effectiveDate, {
    officeId: await addOfficeWithRent(percent),
  });

/** Ordered to a 20% office and paid there for November, then edited to a 30% office. */
async function addPayeeWithEditedOffice() {
  const payee = await addPayee(world, 31_000);
  await transferToRent(payee, '2026-10-01', 20);
  await postMonth(payee, '2026-11');
  const officeId = await addOfficeWithRent(30);
  await edit(admin, 'employees', payee, {officeId});
  return {...payee, officeId};
}

test('an edited office applies to new slips and leaves posted months alone', async () => {
  const slip = await postMonth(await addPayeeWithEditedOffice(), '2026-12');
  assert.equal(linesOf(slip)['House rent allowance'], 9300);
  assert.deepEqual(slip.arrears, []);
});

test('a later transfer leaves the months paid in an edited office alone', async () => {
  const payee = await addPayeeWithEditedOffice();
  await postMonth(payee, '2026-12');
  await transferToRent(payee, '2027-01-01', 0);
  assert.deepEqual((await postMonth(payee, '2027-01')).arrears, []);
});

test('the days before a transfer draw the edited office’s house rent', async () => {
  const payee = await addPayeeWithEditedOffice();
  await transferToRent(payee, '2026-12-11', 0);
  const slip = await postMonth(payee, '2026-12');
  assert.equal(linesOf(slip)['House rent allowance'], 3000);
});

test('a back-dated percentage of the edited office gives arrears', async () => {
  const payee = await addPayeeWithEditedOffice();
  await postMonth(payee, '2026-12');
  await setHouseRent(payee.officeId, 40);
  assert.deepEqual((await postMonth(payee, '2027-01')).arrears, [
    {month: '2026-12', amount: 3100},
  ]);
});
