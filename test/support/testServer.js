import assert from 'node:assert/strict';
import {randomBytes} from 'node:crypto';
import {runOnce} from 'graphile-worker';
import {createDatabase, dropDatabase} from '../../dev/postgres.js';
import {createDevServices} from '../../dev/services.js';
import {buildApp} from '../../server/app.js';
import {createContext} from '../../server/context.js';
import {migrate} from '../../server/db/migrate.js';
import {sql} from '../../server/db/sql.js';
import {startSession} from '../../server/features/accounts/sessions.js';
import {loadJobs, workerOptions} from '../../server/jobs/worker.js';
import {EMPLOYEE} from '../../server/registers/employees.js';
import {createClock} from './clock.js';

export const newDatabaseName = () =>
  `sevabahi_test_${randomBytes(6).toString('hex')}`;

/**
 * `send` gives {status, body, headers, bytes}. `get`, `post` and `patch` give the
 * body, and fail the test unless the call succeeded.
 */
function createClient(app, getToken) {
  async function send(method, url, payload, headers) {
    const token = await getToken();
    const response = await app.inject({
      method,
      url,
      payload,
      headers: {...(token && {authorization: `Bearer ${token}`}), ...headers},
    });
    const isJson = response.headers['content-type']?.includes('json');
    return {
      status: response.statusCode,
      body: isJson ? response.json() : response.body,
      headers: response.headers,
      bytes: response.rawPayload,
    };
  }
  const succeed =
    method =>
    async (url, ...rest) => {
      const {status, body} = await send(method, url, ...rest);
      assert.ok(
        status < 300,
        `${method} ${url} answered ${status}: ${JSON.stringify(body)}`,
      );
      return body;
    };
  return {
    send,
    get: succeed('GET'),
    post: succeed('POST'),
    patch: succeed('PATCH'),
  };
}

/** The real server on a database of its own, with a handed-in clock and stand-in gateways. */
export async function startTestServer({template, now, ...overrides} = {}) {
  const databaseName = newDatabaseName();
  await createDatabase(databaseName, template);
  const services = createDevServices(databaseName, {
    clock: createClock(now),
    ...overrides,
  });
  if (!template) {
    await migrate(services.db);
  }
  const app = await buildApp(services);
  const jobs = await loadJobs();
  const context = actor => createContext(services, actor);

  return {
    ...services,
    app,
    databaseName,
    context,
    withToken: token => createClient(app, () => token),
    /** Each call has a session of its own, so that a test may move the clock freely. */
    as: employee =>
      createClient(app, () => startSession(context(), employee.id)),
    findByCode: code =>
      services.db.one(
        sql`select ${EMPLOYEE} from employees e where employee_code = ${code}`,
      ),
    lastCode: ({mobile}) =>
      services.sms.messages
        .findLast(({to, text}) => to === mobile && /^\d{6} /.test(text))
        ?.text.slice(0, 6),
    runJob: (name, payload) => jobs[name].run(context(), payload),
    runQueuedJobs: () => runOnce(workerOptions(services, jobs)),
    listen: () => app.listen({host: '127.0.0.1', port: 0}),
    async stop() {
      await app.close();
      await services.db.close();
      await dropDatabase(databaseName);
    },
  };
}
