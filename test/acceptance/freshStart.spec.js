import {expect, test} from './support/fixtures.js';

test.use({startFrom: 'empty'});

test('check 11: a new employee in an empty database signs in to empty lists with prompts', async ({
  openPhone,
}) => {
  const admin = await openPhone('A101');
  await admin.tab('Records');
  await admin.tap('Add a record');
  await admin.tap('Add office');
  await admin.fill('Office name', 'Tehsil Office, Sehore');
  await admin.tap('Save');
  await admin.sees('Office saved');
  await admin.inspect('records');

  await admin.tap('Add a record');
  await admin.tap('Add employee');
  await admin.fill('Full name', 'Asha Rao');
  await admin.fill('Date of birth', '15061985');
  await admin.fill('Mobile number', '98765');
  await admin.tap('Save');
  await admin.sees('Enter a 10-digit mobile number.');
  await admin.inspect('employee-form');
  await admin.tap('Close');
  await admin.tap('Keep editing');
  await admin.fill('Mobile number', '+91 98765 43210');
  await admin.fill('Employee code', 'N1');
  await admin.fill('Designation', 'Patwari');
  await admin.choose('Office', 'Tehsil Office, Sehore');
  await admin.fill('Joining date', '1/7/2010');
  await admin.tap('Save');
  await admin.sees('How they sign in', '30 Jun 2045');
  await admin.inspect('employee');

  const phone = await openPhone();
  await phone.tap('First time, or forgot your password?');
  await phone.fill('Employee code', 'N1');
  await phone.fill('Date of birth', '15/06/1985');
  await phone.tap('Send code');
  await phone.enterCode('N1');
  await phone.fill('New password', 'neem tree by the well');
  await phone.inspect('set-password');
  await phone.tap('Set password');
  await phone.sees('Password set');
  await phone.signIn('N1', 'neem tree by the well');
  await phone.tab('Service Book');
  await phone.sees('No entries yet');
  await phone.tab('Leave');
  await phone.sees('No leave applied yet');
  await expect(phone.button('Apply')).toBeVisible();
  await phone.inspect('empty-leave');
  await phone.tab('Leave Account');
  await phone.sees('No entries in this account yet');

  await admin.tap('Open or adjust a balance');
  await admin.fill('Opening balance in days', '42');
  await admin.tap('Save and continue');
  await admin.sees('Entry saved');
  await phone.page.reload();
  await expect(phone.button(/^Earned leave 42 /)).toBeVisible();
});
