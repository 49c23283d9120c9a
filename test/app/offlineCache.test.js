import {existsSync} from 'node:fs';
import {fileURLToPath} from 'node:url';
import {HOUR_MS, MINUTE_MS} from '@sevabahi/rules/dates.js';
import {callServer} from '../../src/redux/api/callServer';
import {fillCache, selectBookView} from '../../src/redux/api/offlineReads';
import {reads} from '../../src/redux/api/reads';
import {cacheKeyOf, readKept, selectKept} from '../../src/redux/slices/cache';
import {signedOut} from '../../src/redux/slices/session';
import {fileAdapter} from '../../src/services/fileAdapter';
import {lostRequest, refusing, slowReply, webPage} from '../fake/faults';
import {eachWithHandset} from './support/Handset';

let server, employee, phone;
eachWithHandset(given => ({server, employee, phone} = given));

const read = (kind, url) =>
  phone.dispatch(
    reads.endpoints[kind].initiate({url, keep: true}, {forceRefetch: true}),
  );
const kept = url => phone.select(selectKept, cacheKeyOf({url}));
const cacheRows = () =>
  [...phone.rows].filter(([key]) => key.includes('.cache.'));
const bookView = params =>
  phone.select(selectBookView, {url: '/service-events', params})?.data.pages[0]
    .items;
const keep = (url, data, asOf) =>
  phone.dispatch(
    readKept({key: cacheKeyOf({url}), ownerId: employee.id, data, asOf}),
  );

beforeEach(async () => {
  const employeeId = employee.id;
  server.tables.paySlips.push({employeeId, net: 44_500});
  for (let number = 0; number < 450; number++) {
    server.tables.events.push({
      employeeId,
      number,
      type: number % 200 ? 'leave' : 'promotion',
    });
  }
  await read('record', '/me');
});

test('registers that were never opened are readable after a restart, in any filter and order', async () => {
  await phone.dispatch(fillCache());
  await phone.restart(employee);
  expect(kept('/payslips')).toMatchObject({
    asOf: expect.any(Number),
    data: {pages: [{items: [{net: 44_500}]}]},
  });
  expect(bookView({order: 'newest'})).toHaveLength(450);
  const promotions = order =>
    bookView({type: 'promotion', order}).map(({number}) => number);
  expect(promotions('newest')).toEqual([400, 200, 0]);
  expect(promotions('oldest')).toEqual([0, 200, 400]);
});

test('they are fetched at most once an hour, without keeping the session alive', async () => {
  const fetches = () =>
    server.calls.filter(({route}) => route === 'GET /payslips').length;
  server.clock.advance(29 * MINUTE_MS);
  await Promise.all([phone.dispatch(fillCache()), phone.dispatch(fillCache())]);
  await phone.dispatch(fillCache());
  expect(fetches()).toBe(1);
  jest.setSystemTime(Date.now() + HOUR_MS);
  await phone.dispatch(fillCache());
  expect(fetches()).toBe(2);
  server.clock.advance(MINUTE_MS);
  await read('record', '/me');
  expect(phone.store.getState().session.expired).toBe(true);
});

test('one that fails neither stops the others nor makes the app look offline', async () => {
  server.interfere('GET /service-events', webPage(504));
  const seen = new Set();
  phone.store.subscribe(() =>
    seen.add(phone.store.getState().connection.reachable),
  );
  await phone.dispatch(fillCache());
  expect(kept('/payslips')).toBeDefined();
  expect([...seen]).toEqual([true]);
});

test('a failed read leaves what was kept, and a refused one removes it', async () => {
  await read('list', '/payslips');
  server.interfere('GET /payslips', lostRequest);
  await read('list', '/payslips');
  expect(kept('/payslips')).toBeDefined();
  server.interfere('GET /payslips', refusing('not_found'));
  await read('list', '/payslips');
  expect(kept('/payslips')).toBeUndefined();
});

test.each([
  ['a screen', () => read('list', '/payslips')],
  ['the quiet fetch', () => phone.dispatch(fillCache())],
])(
  'pay slips that reach %s after someone else has signed in are dropped',
  async (_, ask) => {
    const slow = slowReply();
    const arrived = server.interfere('GET /payslips', slow);
    const asked = ask();
    await arrived;
    phone.dispatch(signedOut());
    phone.signIn(server.addEmployee());
    slow.release();
    await asked;
    await read('record', '/me');
    await phone.settle();
    expect(
      JSON.stringify([phone.store.getState(), [...phone.rows]]),
    ).not.toContain('44500');
  },
);

test('after a 401 the records are hidden until their owner returns', async () => {
  server.clock.advance(30 * MINUTE_MS);
  await read('record', '/me');
  expect(kept('/me')).toBeUndefined();
  await phone.restart(employee);
  expect(kept('/me').data.id).toBe(employee.id);
});

test.each([
  ['signing out', () => phone.dispatch(signedOut())],
  ['someone else signing in', () => phone.signIn(server.addEmployee())],
])(
  '%s clears the records and the downloads from the phone',
  async (_, change) => {
    const adapter = fileAdapter(phone.files, {saveAs: 'slips.json'});
    const {data} = await phone.dispatch(
      callServer({url: '/payslips', adapter}),
    );
    const isDownloaded = () => existsSync(fileURLToPath(data.uri));
    expect(isDownloaded()).toBe(true);
    await phone.settle();
    expect(cacheRows()).toHaveLength(1);
    change();
    await phone.settle();
    expect(cacheRows()).toEqual([]);
    expect(isDownloaded()).toBe(false);
  },
);

test('however much is read, the cache stays within its limits, and keeps Home and the latest', async () => {
  const page = {items: ['x'.repeat(50_000)], next: 'more'};
  for (let number = 1; number <= 150; number++) {
    keep(`/small/${number}`, {number}, Date.now() + number);
  }
  await phone.settle();
  expect(cacheRows()).toHaveLength(100);
  for (let number = 1; number <= 6; number++) {
    keep(
      `/long/${number}`,
      {pages: Array(30).fill(page)},
      Date.now() + HOUR_MS + number,
    );
  }
  keep('/huge', {text: 'x'.repeat(400_000)}, Date.now() + 2 * HOUR_MS);
  await phone.restart(employee);

  const sizes = cacheRows().map(([, text]) => text.length);
  expect(Math.max(...sizes)).toBeLessThan(51_000);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(2_000_000);
  expect(kept('/me')).toBeDefined();
  expect(kept('/long/6').data.pages).toHaveLength(20);
  expect(kept('/long/1')).toBeUndefined();
});

test('a book with a damaged page is not shown as whole, and the damaged row is removed', async () => {
  await phone.dispatch(fillCache());
  await phone.settle();
  const [middle] = cacheRows().find(([key]) => /service-events.* 1$/.test(key));
  phone.rows.set(middle, '{"format":1,"ke');
  await phone.restart(employee);
  await phone.settle();
  expect(bookView({order: 'oldest'})).toBeUndefined();
  expect(phone.rows.has(middle)).toBe(false);
});

test('loading a next page adds its row and leaves the earlier rows unchanged', async () => {
  await read('list', '/service-events');
  await phone.settle();
  const earlierRows = cacheRows();
  jest.advanceTimersByTime(1000);
  await phone.dispatch(
    reads.endpoints.list.initiate(
      {url: '/service-events', keep: true},
      {direction: 'forward'},
    ),
  );
  await phone.settle();
  expect(cacheRows().slice(0, -1)).toEqual(earlierRows);
});
