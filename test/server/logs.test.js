import assert from 'node:assert/strict';
import {test} from 'node:test';
import {startServerProcess} from '../../dev/serverProcess.js';
import {systemClock} from '../../server/context.js';
import {sql} from '../../server/db/sql.js';
import {
  hashPassword,
  savePasswordHash,
} from '../../server/features/accounts/passwords.js';
import {startDatabaseProxy} from '../support/databaseProxy.js';
import {sendRequest} from '../support/http.js';
import {startListener} from '../support/listener.js';
import {submissionFields} from '../support/submissions.js';
import {createWorld} from '../support/world.js';

const PASSWORD = 'secret employee password';
const GATEWAY_KEY = 'secret-gateway-key';
const GRIEVANCE_TEXT = 'secret grievance text';

test('the debug log holds no secrets after a sign-in and three kinds of failure', async t => {
  const world = await createWorld({clock: systemClock});
  const {id, employeeCode, mobile} = world.admin;
  await savePasswordHash(world.context(), id, await hashPassword(PASSWORD));
  const gateway = await startListener();
  const proxy = await startDatabaseProxy(world.databaseName);
  t.after(proxy.close);
  const databaseUrl = new URL(proxy.databaseUrl);
  // A server with trust authentication ignores the password.
  databaseUrl.password ||= 'secret-database-password';
  const logLines = [];
  const server = await startServerProcess(
    {
      LOG_LEVEL: 'debug',
      DATABASE_URL: databaseUrl.href,
      SMS_GATEWAY_URL: `${gateway.url}/send?key=${GATEWAY_KEY}`,
      SMS_GATEWAY_METHOD: 'GET',
    },
    {onLogLine: line => logLines.push(line)},
  );
  t.after(() => server.stop('SIGKILL'));
  const send = (path, request) => sendRequest(server.url + path, request);
  const logIn = () =>
    send('/auth/login', {body: {employeeCode, password: PASSWORD}});

  const {challengeId} = (await logIn()).body;
  const [, code] = /text=(\d{6})/.exec(gateway.requests[0].url);
  const {token} = (await send('/auth/otp', {body: {challengeId, code}})).body;
  await send(`/admin/employees?q=${mobile}`, {token});

  // The error for a constraint violation contains the rejected row.
  await world.db.run(sql`alter table submissions add check (false)`);
  await send('/submissions', {
    token,
    body: submissionFields({body: GRIEVANCE_TEXT}),
  });
  gateway.status = 500;
  await logIn();
  proxy.close();
  await send('/me', {token});
  await server.stop();

  const log = logLines.join('\n');
  assert.match(log, /violates check constraint/);
  assert.match(log, /The SMS gateway answered 500/);
  assert.match(log, /Database connection lost/);
  for (const secret of [
    PASSWORD,
    GATEWAY_KEY,
    GRIEVANCE_TEXT,
    `:${databaseUrl.password}@`,
    challengeId,
    token,
    mobile,
  ]) {
    assert.ok(!log.includes(secret), `The log contains "${secret}"`);
  }
  assert.doesNotMatch(log, new RegExp(`["= ]${code}\\b`));
});
