import {MINUTE_MS} from '@sevabahi/rules/dates.js';
import {pdfBytes} from '../support/attachments.js';
import {applyLeave} from '../support/leave.js';
import {expect, test} from './support/fixtures.js';
import {
  attach,
  composeGrievance,
  goOffline,
  goOnline,
  hasKept,
  submissionsOf,
} from './support/offline.js';

const SUBJECT = 'Medical bill not paid';

test('check 10: a grievance written in airplane mode goes by itself on reconnect', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone('E402');
  await goOffline(phone);
  await composeGrievance(phone, SUBJECT);
  await attach(phone, 'PDF', 'bill ₹500 100%.pdf', pdfBytes());
  await phone.sees('bill ₹500 100%.pdf');
  await phone.tap('Submit');
  await phone.sees(
    'It will be sent when you are back online.',
    'Waiting to send',
  );

  await phone.page.reload();
  await phone.sees('No connection', /^As of /);
  await phone.inspect('home-offline');
  await phone.tap('1 item waiting to send');
  await phone.sees(SUBJECT, '1 attachment');
  await phone.inspect('drafts-waiting');
  expect(await submissionsOf(server, 'E402', SUBJECT)).toEqual([]);

  await goOnline(phone);
  await phone.sees('1 waiting item was sent', 'No drafts, and nothing waiting');
  await phone.inspect('drafts-empty');
  expect(await submissionsOf(server, 'E402', SUBJECT)).toMatchObject([
    {kind: 'grievance', attachmentIds: [expect.any(String)]},
  ]);
});

test('a half-written form survives a restart, reopens and can be discarded', async ({
  openPhone,
}) => {
  const phone = await openPhone('E402');
  await composeGrievance(phone, SUBJECT);
  await phone.page.reload();
  await phone.sees('1 unfinished draft');
  await phone.tab('More');
  await phone.tap('Drafts');
  await phone.tap(new RegExp(SUBJECT));
  await expect(phone.control('textbox', 'Message')).toHaveValue(
    /since October/,
  );
  await phone.tap('Close');
  await phone.tap('Discard draft');
  await phone.tap('Discard');
  await phone.sees('No drafts');
  await phone.page.reload();
  await phone.sees('Namaste');
  await phone.doesNotSee('unfinished draft');
});

test('a waiting form is kept for its owner through sign-out and through expiry', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone('E402');
  await goOffline(phone);
  await composeGrievance(phone, SUBJECT);
  await phone.tap('Submit');
  await phone.sees('Waiting to send');
  await phone.tap('Back');
  await phone.tab('More');
  await phone.tap('Profile');
  await phone.tap('Sign out');
  await phone.sees('1 item has not been sent.');
  await phone.tap('Sign out');

  await goOnline(phone);
  await phone.signIn('E403');
  await phone.tab('More');
  await phone.tap('Drafts');
  await phone.sees('No drafts');
  await phone.tap('Back');
  await phone.tab('Home');
  await composeGrievance(phone, 'Written slowly');
  // The session expires during the POST. Any earlier, a background read could get the 401 first.
  await phone.page.route('**/api/submissions', route => {
    if (
      route.request().method() === 'POST' &&
      route.request().postDataJSON().subject === 'Written slowly'
    ) {
      server.clock.advance(31 * MINUTE_MS);
    }
    return route.continue();
  });
  await phone.tap('Submit');
  await phone.sees('It will be sent when you sign in again.');
  expect(await submissionsOf(server, 'E403', SUBJECT)).toEqual([]);

  await phone.signIn('E402');
  await expect
    .poll(() => submissionsOf(server, 'E402', SUBJECT))
    .toHaveLength(1);
  await phone.doesNotSee('waiting to send');
  expect(await submissionsOf(server, 'E402', 'Written slowly')).toEqual([]);
});

test('leave that is refused on arrival comes back with the reason, to be edited', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone('E401');
  await hasKept(phone, '/leave/standing');
  await goOffline(phone);
  await phone.tap('Apply for leave');
  await phone.choose('Leave type', 'Earned leave');
  await phone.pickDates('2027-01-18', '2027-01-19');
  await phone.fill('Reason', 'A wedding');
  await phone.tap('Submit');
  await phone.tap('Back');
  await phone.sees('1 item waiting to send');
  await applyLeave(server.as(await server.findByCode('E401')), '2027-01-19');

  await goOnline(phone);
  await phone.tap('1 item could not be sent');
  await phone.sees('Not sent', /overlap/);
  await phone.inspect('drafts-refused');
  await phone.tap(/A wedding/);
  await phone.pickDates('2027-01-21', '2027-01-22');
  await phone.tap('Submit');
  await phone.sees('No drafts');
});

test('a form that the server keeps failing on says so, and can be taken back or retried', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone('E402');
  await composeGrievance(phone, SUBJECT);
  await phone.page.route('**/api/submissions', (route, request) =>
    request.method() === 'POST'
      ? route.fulfill({status: 500, json: {code: 'server_error'}})
      : route.continue(),
  );
  await phone.tap('Submit');
  await phone.sees(
    'as soon as the server can take it',
    'Last try: The server had a problem',
  );
  await phone.inspect('outbox-setback');
  await phone.tap(new RegExp(SUBJECT));
  await phone.inspect('take-back');
  await phone.tap('Take back');
  await phone.fill('Message', 'Shorter');
  await phone.tap('Submit');
  await phone.sees('Last try');
  await phone.page.unrouteAll({behavior: 'wait'});
  await phone.tap('Retry');
  await phone.sees('1 waiting item was sent');
  expect(await submissionsOf(server, 'E402', SUBJECT)).toHaveLength(1);
});

test('a phone that cannot store a form says so, and keeps it on screen', async ({
  openPhone,
}) => {
  const phone = await openPhone('E402');
  await hasKept(phone, '/submissions');
  await goOffline(phone);
  await phone.page.evaluate(() => {
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.setItem(`filler ${size}`, 'x'.repeat(size));
      } catch {
        // Too big for what is left. The next is half the size.
      }
    }
  });
  await composeGrievance(phone, SUBJECT);
  await phone.sees('Your draft is not saved');
  await phone.tap('Submit');
  await phone.sees('This could not be sent, nor saved on this phone.');
  await phone.inspect('storage-full');
  await phone.page.evaluate(() => localStorage.removeItem(`filler ${2 ** 22}`));
  await phone.tap('Retry');
  await phone.sees('It will be sent when you are back online.');
});
