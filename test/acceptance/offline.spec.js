import {MINUTE_MS} from '@sevabahi/rules/dates.js';
import {expect, test} from './support/fixtures.js';
import {goOffline, goOnline, hasKept} from './support/offline.js';

test('registers and forms that were never opened work after a restart with no network', async ({
  openPhone,
}) => {
  const phone = await openPhone('E404');
  await hasKept(phone, '/pension-cases');
  await goOffline(phone);
  async function afterRestart(button, ...texts) {
    await phone.page.reload();
    await phone.tap(button);
    await phone.sees(...texts, /^As of /);
    await phone.doesNotSee('could not be loaded');
  }

  await afterRestart('Service Book', 'Pay revision');
  await phone.choose('Filter by type', 'Joining');
  await phone.doesNotSee('Pay revision');
  await phone.inspect('service-book-offline');
  await phone.tap(/^Joining.*Effective/);
  await phone.sees('The paper record');

  await afterRestart(/^Half pay leave/, /^Balance \d/);
  await afterRestart('Salary', /^Dec 2026/);
  await phone.tap(/^Dec 2026/);
  await phone.sees('Basic pay');
  await afterRestart('Loans', '₹6,00,000');
  await phone.tap(/^Apply/);
  await phone.choose('Loan type', 'Computer advance');
  await afterRestart('Apply for leave');
  await phone.choose('Leave type', 'Earned leave');
  await afterRestart('Pension');
});

test('a screen that the server fails to refresh says how old it is', async ({
  openPhone,
}) => {
  const phone = await openPhone('E401');
  await hasKept(phone, '/submissions');
  await phone.page.route(/\/api\/service-events/, route =>
    route.fulfill({status: 500, json: {code: 'server_error'}}),
  );
  await phone.tab('Service Book');
  await phone.sees('Pay revision', 'This could not be refreshed', /^As of /);
  await phone.page.unrouteAll();
  await phone.tap('Retry');
  await phone.doesNotSee('This could not be refreshed');
});

test('setting the phone’s clock back does not make a screen reload without end', async ({
  openPhone,
}) => {
  const phone = await openPhone('O301');
  await goOffline(phone);
  await phone.sees('No connection');
  await goOnline(phone);
  await phone.doesNotSee('No connection');
  await phone.page.clock.setSystemTime(Date.now() - 60 * MINUTE_MS);
  let loads = 0;
  phone.page.on(
    'request',
    request => (loads += /\/api\/inbox(\?|$)/.test(request.url())),
  );
  await phone.tab('Inbox');
  await phone.tap(/^Deepak Mishra.*General advance/);
  await expect(phone.button('Sanction')).toBeVisible();
  expect(loads).toBe(1);
});

test('Home needs one call, and only what the user does keeps the session alive', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone();
  const counted = [];
  phone.page.on('request', request => {
    const headers = request.headers();
    const path = new URL(request.url()).pathname;
    // The server itself never counts these two.
    const exempt = /health|notifications/.test(path);
    if (headers.authorization && !headers['x-background'] && !exempt) {
      counted.push(path);
    }
  });
  async function reconnect() {
    await goOffline(phone);
    await phone.sees('No connection');
    const refreshed = phone.page.waitForResponse(/\/api\/me/);
    await goOnline(phone);
    await refreshed;
    await phone.doesNotSee('No connection');
  }
  await phone.signIn('E401');
  await hasKept(phone, '/submissions');
  server.clock.advance(20 * MINUTE_MS);
  await reconnect();
  expect(counted).toEqual(['/api/me']);

  await phone.tab('Service Book');
  await expect.poll(() => counted).toEqual(['/api/me', '/api/service-events']);
  await hasKept(phone, '/service-events {"order":"newest"}');
  server.clock.advance(20 * MINUTE_MS);
  await reconnect();
  await phone.sees('Pay revision');
  server.clock.advance(10 * MINUTE_MS);
  await phone.page.reload();
  await phone.sees('Your session has ended');
});

test('the preview’s airplane mode cuts the server off, and a decision then needs a connection', async ({
  openPhone,
  server,
}) => {
  const officer = await openPhone('O301');
  await hasKept(officer, '/submissions');
  await officer.page.goto(server.previewUrl);
  await officer.tab('Inbox');
  await officer.tap(/^Deepak Mishra.*General advance/);
  await expect(officer.button('Sanction')).toBeVisible();
  async function setAirplaneMode(on) {
    const handle = officer.page.locator('summary');
    await handle.click();
    await officer.control('switch', 'Airplane mode').setChecked(on);
    await handle.click();
  }
  await setAirplaneMode(true);
  await officer.sees('Connection required');
  await expect(officer.button('Sanction')).toHaveCount(0);
  await setAirplaneMode(false);
  await expect(officer.button('Sanction')).toBeVisible();
});
