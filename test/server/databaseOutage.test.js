import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {startServerProcess} from '../../dev/serverProcess.js';
import {systemClock} from '../../server/context.js';
import {sql} from '../../server/db/sql.js';
import {startSession} from '../../server/features/accounts/sessions.js';
import {createFirstAdmin} from '../../server/features/records/firstAdmin.js';
import {queueJob} from '../../server/jobs/queue.js';
import {notify} from '../../server/registers/notifications.js';
import {startDatabaseProxy} from '../support/databaseProxy.js';
import {sendRequest} from '../support/http.js';
import {startListener} from '../support/listener.js';
import {until} from '../support/notifications.js';
import {startTestServer} from '../support/testServer.js';
import {assertRefused, employeeFields} from '../support/world.js';

const OUTAGES = {
  'refuses connections': proxy => proxy.close(),
  'stops responding': proxy => proxy.hang(),
};

/** A server process that reaches its own database through `proxy`. `context` reaches it directly. */
async function startProxiedServer(t) {
  const direct = await startTestServer({clock: systemClock});
  t.after(direct.stop);
  const context = direct.context();
  const admin = await createFirstAdmin(
    context,
    employeeFields({officeName: 'Head Office'}),
  );
  const token = await startSession(context, admin.id);
  const gateway = await startListener();
  const proxy = await startDatabaseProxy(direct.databaseName);
  t.after(proxy.close);
  const server = await startServerProcess({
    DATABASE_URL: proxy.databaseUrl,
    SMS_GATEWAY_URL: gateway.url,
  });
  t.after(() => server.stop('SIGKILL'));
  // The jobs that run at start-up finish first, leaving idle connections in the pool.
  await until(() =>
    context.db.value(sql`select not exists (select from graphile_worker.jobs)`),
  );
  const get = path => sendRequest(server.url + path, {token});
  return {context, admin, gateway, proxy, server, get};
}

/** Starts an outage, asserts that a request gets a 503, and ends the outage. */
async function runOutage({proxy, get}, startOutage) {
  startOutage(proxy);
  assertRefused(await get('/me'), 503, 'unavailable');
  await proxy.restore();
}

const queueSms = context =>
  queueJob(context, 'warnOldMobile', {to: '9100000000', text: 'Test'});

/** Starts a notification wait, and returns its pending `response` once the server holds it. */
async function startNotificationWait({context, get}) {
  const {body} = await get('/notifications/wait');
  const response = get(`/notifications/wait?after=${body.next}`);
  const pollTimes = new Set();
  // The first poll runs beside the wait's own query, and the next ones after it.
  await until(async () => {
    const poll = await context.db.one(sql`
      select query_start::text from pg_stat_activity
      where datname = current_database() and pid <> pg_backend_pid() and query like '%pg_snapshot_xip%'
      order by query_start desc`);
    return poll && pollTimes.add(poll.queryStart).size > 3;
  });
  return {response};
}

for (const [description, startOutage] of Object.entries(OUTAGES)) {
  describe(`when the database ${description}`, () => {
    test('requests get a 503, and succeed after it returns', async t => {
      const {proxy, get} = await startProxiedServer(t);
      startOutage(proxy);
      // More requests than the pool has connections.
      const paths = ['/health', ...Array(20).fill('/me')];
      for (const response of await Promise.all(paths.map(get))) {
        assertRefused(response, 503, 'unavailable');
      }
      await proxy.restore();
      await until(async () => (await get('/health')).status === 200);
      assert.equal((await get('/me')).status, 200);
    });

    test('a worker that was in the middle of a job runs later jobs', async t => {
      const fixture = await startProxiedServer(t);
      const {context, gateway} = fixture;
      const outage = new Promise(resolve => {
        gateway.beforeResponse = () => resolve(runOutage(fixture, startOutage));
      });
      await queueSms(context);
      await outage;

      gateway.beforeResponse = undefined;
      await queueSms(context);
      await until(() => gateway.requests.length > 1);
      assert.equal(gateway.requests.length, 2);
    });

    test('a wait that was held through it hears the next notification', async t => {
      const fixture = await startProxiedServer(t);
      const {response} = await startNotificationWait(fixture);
      await runOutage(fixture, startOutage);
      await notify(fixture.context, fixture.admin.id, {
        key: 'slip_corrected',
        values: {month: '2026-12'},
        targetType: 'paySlip',
      });
      assert.equal((await response).body.items.length, 1);
    });

    test(
      'SIGTERM still stops the server cleanly',
      {timeout: 90_000},
      async t => {
        const {proxy, server, get} = await startProxiedServer(t);
        startOutage(proxy);
        await get('/health');
        assert.equal(await server.stop(), 0);
      },
    );
  });
}

test('a query that outlasts the silence timeout is not interrupted', async t => {
  const {db, stop} = await startTestServer();
  t.after(stop);
  assert.equal(await db.value(sql`select 'done' from pg_sleep(4)`), 'done');
});
