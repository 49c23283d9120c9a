import {employeeFields} from '../support/world.js';
import {expect, test} from './support/fixtures.js';

async function openEmployee(phone, fullName) {
  await phone.tab('Records');
  await phone.fill('Search by name, code or mobile', fullName);
  await phone.tap(new RegExp(`^${fullName}`));
}

test('opening balances are entered one account after another', async ({
  openPhone,
  server,
}) => {
  const meera = await server.findByCode('A101');
  const client = server.as(meera);
  const {id} = await client.post(
    '/admin/employees',
    employeeFields({fullName: 'Asha Rao', officeId: meera.officeId}),
  );
  const admin = await openPhone('A101');
  await openEmployee(admin, 'Asha Rao');
  await admin.tap(/^Opening leave balances/);
  for (const [leaveName, days, submitLabel] of [
    ['Earned leave', '120', 'Save and continue'],
    ['Half pay leave', '80', 'Save and continue'],
    ['Casual leave', '5', 'Save'],
  ]) {
    await expect(
      admin.button(new RegExp(`^Leave type: ${leaveName}`)),
    ).toBeVisible();
    await admin.fill('Opening balance in days', days);
    await admin.tap(submitLabel);
  }
  await admin.sees('3 steps');
  const {leaveBalances} = await client.get(`/employees/${id}`);
  expect(leaveBalances.map(({balance}) => balance)).toEqual([120, 80, 5]);
});

test('a balance is adjusted from the account that is on screen', async ({
  openPhone,
}) => {
  const admin = await openPhone('A101');
  await openEmployee(admin, 'Mohan Lal Gupta');
  await admin.tap('Leave Account');
  await admin.text('Half pay leave').click();
  await admin.tap('Open or adjust a balance');
  await admin.fill('Days to add', '-19');
  await admin.fill('Reason', 'Counted twice in 2019');
  await admin.tap('Save');
  await admin.sees('Half pay leave account', 'Counted twice in 2019');
});

test('a gap is verified from the pension summary', async ({openPhone}) => {
  const admin = await openPhone('A101');
  await openEmployee(admin, 'Abdul Rashid');
  await admin.tap('Pension summary');
  await admin.tap('Verify service');
  await admin.tap('Record order');
  await admin.sees('Order recorded', 'Qualifying service');
  await admin.doesNotSee('The Service Book has a gap');
});

test.describe('on a new server', () => {
  test.use({startFrom: 'empty'});

  test('Home leads to the import of offices', async ({openPhone}) => {
    const admin = await openPhone('A101');
    await admin.sees('Set up the department');
    await admin.inspect('getting-started');
    await admin.tap('Import offices');
    await admin.sees('One row for each office');
  });
});
