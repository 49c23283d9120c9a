import {SAMPLE_PASSWORD} from '../../dev/samples/people.js';
import {expect, test} from './support/fixtures.js';

test('a password changed in Settings signs in', async ({openPhone}) => {
  const phone = await openPhone('E401');
  await phone.tap('Profile');
  await phone.tap('Settings');
  await phone.tap('Change password');
  await phone.fill('Current password', SAMPLE_PASSWORD);
  await phone.fill('New password', 'neem tree by the well');
  await phone.tap('Save');
  await phone.sees('Password changed');
  await phone.tap('Back');
  await phone.tap('Back');
  await phone.signOut();
  await phone.signIn('E401', 'neem tree by the well');
  await expect(phone.control('heading', 'Sunita Sharma')).toBeVisible();
});
