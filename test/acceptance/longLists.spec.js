import {sql} from '../../server/db/sql.js';
import {expect, test} from './support/fixtures.js';
import {goOffline, goOnline} from './support/offline.js';

const EMPLOYEE_CODE = 'E402';
const FIRST_PAGE_SIZE = 64;
const ITEM_COUNT = 75;
const NEXT_PAGE_URL = /\/submissions\?.*after=/;

const getClaimPattern = number => new RegExp(`^Claim ${number}$`);

/** Adds requests whose subjects are "Claim <number>". A higher number is older. */
async function addSubmissions(server, firstNumber, lastNumber) {
  const {id, officeId} = await server.findByCode(EMPLOYEE_CODE);
  await server.db.run(sql`
    insert into submissions (employee_id, office_id, kind, subject, body, state, created_at, created_on,
      updated_at, waiting_since)
    select ${id}, ${officeId}, 'request', 'Claim ' || number, 'Please pass claim ' || number || '.', 'open',
      sent_on, sent_on, sent_on, sent_on
    from generate_series(${firstNumber}::int, ${lastNumber}::int) number,
      lateral (select date '2026-12-31' - number as sent_on) dates`);
}

/** Adds events whose remarks count up from "Claim 1", the newest. */
async function addServiceEvents(server) {
  const {id} = await server.findByCode(EMPLOYEE_CODE);
  await server.db.run(sql`
    insert into service_events (employee_id, type, effective_date, details, source, created_at, import_key)
    select ${id}, 'other', date '2026-12-31' - number, jsonb_build_object('remarks', 'Claim ' || number),
      'legacy', now(), gen_random_uuid()
    from generate_series(1, ${ITEM_COUNT}::int) number`);
}

/** Holds the requests to `url` until the returned function is called. */
async function holdRequests(page, url) {
  let releaseRequests;
  const released = new Promise(resolve => (releaseRequests = resolve));
  await page.route(url, route => released.then(() => route.continue()));
  return releaseRequests;
}

/** Adds the claim `number` while the phone is offline. Reconnecting makes the app refresh its list. */
async function addClaimAndRefresh(phone, number) {
  await goOffline(phone);
  await phone.sees('No connection');
  await addSubmissions(phone.server, number, number);
  await goOnline(phone);
}

test.describe('Submissions', () => {
  let phone;
  test.beforeEach(async ({server, openPhone}) => {
    await addSubmissions(server, 1, ITEM_COUNT);
    phone = await openPhone(EMPLOYEE_CODE);
    await phone.tap('Submissions');
    await phone.sees(getClaimPattern(1));
  });

  test('a list requests its next page before its last row is rendered', async () => {
    const nextPageRequest = phone.page.waitForRequest(NEXT_PAGE_URL);
    await phone.scrollTo(getClaimPattern(12));
    await nextPageRequest;
    await phone.doesNotSee(getClaimPattern(FIRST_PAGE_SIZE - 10));
  });

  test('a list scrolled during a refresh loads its next page afterwards', async () => {
    const releaseRequests = await holdRequests(
      phone.page,
      '**/api/submissions*',
    );
    await phone.page.reload();
    await phone.tap('Submissions');
    await phone.scrollTo(getClaimPattern(45));

    const nextPageResponse = phone.page.waitForResponse(NEXT_PAGE_URL);
    releaseRequests();
    await nextPageResponse;
    await phone.scrollTo(getClaimPattern(ITEM_COUNT));
  });

  test('a list at its top is refreshed without its later pages', async () => {
    await phone.scrollTo(getClaimPattern(ITEM_COUNT));
    await phone.page.mouse.wheel(0, -100_000);
    await expect(phone.text(getClaimPattern(1))).toBeInViewport();
    await holdRequests(phone.page, NEXT_PAGE_URL);
    await addClaimAndRefresh(phone, 0);
    await expect(phone.text(getClaimPattern(0))).toBeInViewport();
  });

  test('a scrolled list is refreshed in place', async () => {
    await phone.scrollTo(getClaimPattern(ITEM_COUNT));
    await addClaimAndRefresh(phone, ITEM_COUNT + 1);
    await phone.sees(getClaimPattern(ITEM_COUNT + 1));
    await expect(phone.text(getClaimPattern(ITEM_COUNT))).toBeInViewport();
  });

  test('a recycled row opens the record that it shows', async () => {
    await phone.scrollTo(getClaimPattern(30));
    await phone.text(getClaimPattern(30)).click();
    await phone.sees('Please pass claim 30.');
  });

  test('a list keeps its scroll position under another screen', async () => {
    await phone.scrollTo(getClaimPattern(30));
    await phone.text(getClaimPattern(30)).click();
    await phone.sees('Please pass claim 30.');
    await phone.tap('Back');
    await expect(phone.text(getClaimPattern(30))).toBeInViewport();
  });

  test('a failed next page is requested again by Retry', async () => {
    let failureCount = 0;
    await phone.page.route(NEXT_PAGE_URL, async route => {
      await route.fulfill({status: 500, json: {code: 'server_error'}});
      failureCount++;
    });
    await phone.scrollTo('This could not be loaded');
    // The prefetch, then one attempt at the end of the list.
    await expect.poll(() => failureCount).toBe(2);
    await phone.page.unroute(NEXT_PAGE_URL);
    await phone.tap('Retry');
    await phone.scrollTo(getClaimPattern(ITEM_COUNT));
  });
});

test.describe('Service Book', () => {
  let phone;
  let foregroundRequestCount;
  test.beforeEach(async ({server, openPhone}) => {
    await addServiceEvents(server);
    phone = await openPhone();
    foregroundRequestCount = 0;
    phone.page.on('request', request => {
      if (
        request.url().includes('/service-events') &&
        !request.headers()['x-background']
      ) {
        foregroundRequestCount++;
      }
    });
    await phone.signIn(EMPLOYEE_CODE);
    await expect(phone.page.getByText(getClaimPattern(1))).toBeAttached();
  });

  test('the preloaded tab sends no request until it is opened', async () => {
    expect(foregroundRequestCount).toBe(0);
    await phone.tab('Service Book');
    await expect.poll(() => foregroundRequestCount).toBe(1);
  });

  async function openWithoutLaterPages() {
    await holdRequests(phone.page, /\/service-events\?.*after=/);
    const firstPageResponse = phone.page.waitForResponse(/\/service-events/);
    await phone.tab('Service Book');
    await firstPageResponse;
  }

  test('cached events stay in the list after its first page arrives', async () => {
    await openWithoutLaterPages();
    await phone.scrollTo(getClaimPattern(ITEM_COUNT));
  });

  test('a list that cached events complete has no spinner at its end', async () => {
    await openWithoutLaterPages();
    await phone.scrollTo(getClaimPattern(ITEM_COUNT));
    // Not `toHaveCount`, which would wait until the held request times out.
    expect(await phone.page.getByRole('progressbar').count()).toBe(0);
  });
});

test('a recycled row does not inherit the expanded state of its last post', async ({
  openPhone,
}) => {
  const phone = await openPhone('O301');
  const incumbencies = [2001, 2002, 2003, 2004].map(year => ({
    id: `${year}`,
    fullName: `Holder ${year}`,
    fromDate: `${year}-01-01`,
    toDate: `${year}-12-31`,
  }));
  const items = Array.from({length: 20}, (_, index) => ({
    id: `${index}`,
    title: `Post ${index + 1}`,
    incumbencies,
  }));
  await phone.page.route('**/api/incumbency?*', route =>
    route.fulfill({json: {items, next: null}}),
  );
  await phone.tab('Incumbency');
  await phone.text('1 earlier holder').first().click();
  await phone.sees('Holder 2004');
  await phone.scrollTo('Post 20');
  await phone.doesNotSee('Holder 2004');
});
