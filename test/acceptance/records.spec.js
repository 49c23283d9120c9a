import {employeeFields} from '../support/world.js';
import {expect, test} from './support/fixtures.js';

test('Home leads to an unfinished record, which is set up step by step', async ({
  openPhone,
  server,
}) => {
  const meera = await server.findByCode('A101');
  await server.as(meera).post(
    '/admin/employees',
    employeeFields({
      fullName: 'Asha Rao',
      joiningDate: '1997-07-01',
      officeId: meera.officeId,
    }),
  );
  const admin = await openPhone('A101');
  await admin.sees('Nobody to decide', 'No opening balance', 'No basic pay');
  await admin.inspect('admin-home');
  await admin.tap(/^Doubtful dates/);
  await admin.sees('1 Jul 1997');
  await admin.inspect('attention');
  await admin.tap(/^Asha Rao/);
  await admin.sees('joining before the age of 18', '4 steps');
  await admin.inspect('left-to-set-up');

  await admin.tap('Edit');
  await admin.fill('Joining date', '01072007');
  await admin.fill('Reason', 'Misread from the paper book');
  await admin.tap('Save');
  await admin.tap('Joining order 1 Jul 2007');
  await admin.inspect('joining-order');
  await admin.tap('Record order');
  await admin.sees('3 steps');
  await admin.tap(/^Basic pay/);
  await admin.fill('Basic pay', '52,000');
  await admin.tap('Record order');
  await admin.sees('2 steps');
  await admin.tap(/^Verify service/);
  await admin.inspect('verification');
  await admin.tap('Record order');
  await admin.sees('1 step', 'National Pension System');
  await admin.tap('Back');
  await admin.sees('Nothing is left here');
});

test('an account is unlocked and its mobile changed, and the audit log says so in words', async ({
  openPhone,
  server,
}) => {
  for (let failure = 0; failure < 5; failure++) {
    await server
      .withToken(null)
      .send('POST', '/auth/login', {employeeCode: 'E402', password: 'wrong'});
  }
  const admin = await openPhone('A101');
  await admin.tab('Records');
  await admin.fill('Search by name, code or mobile', '000402');
  await admin.tap(/^Arjun Patel/);
  await admin.sees('locked this account');
  await admin.inspect('locked-account');
  await admin.tap('Unlock');
  await admin.doesNotSee('locked this account');
  await admin.tap('Edit');
  await admin.fill('Mobile number', '9811112222');
  await admin.sees('cannot be reset for 24 hours');
  await admin.inspect('edit-employee');
  await admin.fill('Reason', 'Lost his SIM');
  await admin.tap('Save');
  await admin.sees('cannot be reset until');
  await admin.tap('Back');

  await admin.tab('Audit log');
  await expect(admin.button(/^Account unlocked Arjun Patel/)).toBeVisible();
  await admin.inspect('audit-log');
  await admin.tap('Filter');
  await admin.choose('Whose record', 'Arjun Patel');
  await admin.choose('Kind of record', 'Employee record');
  await admin.sees('Employee record added');
  await admin.fill('From', '07012027');
  await admin.doesNotSee('Employee record added');
  await admin.inspect('audit-filter');
  await admin.tap(/^Employee record changed Arjun Patel · Mobile number/);
  await admin.sees('Lost his SIM', '9000000402', '9811112222');
  await admin.inspect('audit-entry');
});

test('an office is moved but never under itself, and its posts are added, renamed and removed', async ({
  openPhone,
}) => {
  const admin = await openPhone('A101');
  await admin.tap(/^Nobody to decide/);
  await admin.tap(/^Block Office, Bagli/);
  await admin.sees('Nobody can decide this office’s applications');
  await admin.inspect('office');
  await admin.tap('Edit office');
  await admin.choose('Reports to', /^Block Office, Bagli/);
  await admin.fill('Reason', 'District boundaries redrawn');
  await admin.tap('Save');
  await admin.sees('An office cannot report to itself');
  await admin.choose('Reports to', /^District Office, Dhar/);
  await admin.tap('Save');
  await admin.sees('Office saved', 'District Office, Dhar');

  await admin.tap('Incumbency Chart');
  await admin.tap('Add post');
  await admin.fill('Name of the post', 'Chowkidaar');
  await admin.tap('Save');
  await admin.tap('Edit post: Chowkidaar');
  await admin.inspect('post-form');
  await admin.fill('Name of the post', 'Chowkidar');
  await admin.fill('Reason', 'Misspelt');
  await admin.tap('Save');
  await expect(admin.button('Edit post: Chowkidar')).toBeVisible();
  await admin.inspect('office-posts');
  await admin.tap('Edit post: Chowkidar');
  await admin.tap('Remove post');
  await admin.sees('Remove this post?');
  await admin.fill('Reason', 'Never sanctioned');
  await admin.tap('Remove post');
  await admin.sees('Post removed', 'Radha Barela');
  await admin.doesNotSee('Chowkidar');
});
