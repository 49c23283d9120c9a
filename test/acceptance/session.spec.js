import {MINUTE_MS} from '@sevabahi/rules/dates.js';
import {expect, test} from './support/fixtures.js';

/** Opens a phone with a controllable clock, and passes the password step as E401. */
async function openCodeScreen(openPhone) {
  const phone = await openPhone();
  await phone.page.clock.install();
  await phone.fill('Employee code', 'E401');
  await phone.fill('Password', 'sample-password');
  await phone.tap('Sign in');
  await phone.sees('ending in 0401');
  return phone;
}

test('wrong passwords show inline, and the fifth locks the account', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.fill('Employee code', 'E401');
  for (let attempt = 1; attempt <= 5; attempt++) {
    await phone.fill('Password', `wrong ${attempt}`);
    await phone.tap('Sign in');
    await phone.sees(
      attempt < 5
        ? 'The details you entered are not right'
        : 'locked for 15 min',
    );
  }
  await phone.inspect('sign-in');
});

test('a wrong code shows at its field, and a new one can be sent after a minute', async ({
  openPhone,
  server,
}) => {
  const phone = await openCodeScreen(openPhone);
  const sent = server.lastCode(await server.findByCode('E401'));
  await phone.fill('One-time code', sent === '000000' ? '111111' : '000000');
  await phone.tap('Verify');
  await phone.sees('This code is wrong or has expired.');
  await phone.inspect('code');
  server.clock.advance(MINUTE_MS);
  await phone.page.clock.fastForward(MINUTE_MS);
  await phone.tap('Send a new code');
  await phone.sees('A new code is on its way');
  await phone.enterCode('E401');
  await phone.tap('Verify');
  await phone.sees('Sunita Sharma');
});

test('a new code can be sent after the phone’s clock is set back', async ({
  openPhone,
  server,
}) => {
  const phone = await openCodeScreen(openPhone);
  await phone.page.clock.setSystemTime(Date.now() - 60 * MINUTE_MS);
  server.clock.advance(MINUTE_MS);
  await phone.page.clock.fastForward(MINUTE_MS);
  await phone.tap('Send a new code');
  await phone.sees('A new code is on its way');
});

test('an idle session returns to Sign-in, and so does signing out', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone('E401');
  server.clock.advance(30 * MINUTE_MS);
  await phone.page.reload();
  await phone.sees('Your session has ended');
  await phone.doesNotSee('Sunita Sharma');
  await phone.signIn('E402');
  await phone.tap('Profile');
  await phone.sees('Retirement date');
  await phone.inspect('profile');
  await phone.tap('Back');
  await phone.signOut();
  await expect(phone.button('Sign in')).toBeVisible();
});

test('a slow call shows a spinner, times out and offers Retry', async ({
  openPhone,
}) => {
  const phone = await openPhone('O301');
  await phone.page.route(/\/api\/inbox(\?|$)/, () => {});
  await phone.tab('Inbox');
  await phone.sees('Loading…');
  await expect(
    phone.text('The server is taking too long to answer.'),
  ).toBeVisible({timeout: 60_000});
  await phone.page.unrouteAll();
  await phone.tap('Retry');
  await phone.sees('Deepak Mishra');
});
