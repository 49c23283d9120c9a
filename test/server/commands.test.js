import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import {after, test} from 'node:test';
import {promisify} from 'node:util';
import {
  createDatabase,
  databaseUrlOf,
  dropDatabase,
} from '../../dev/postgres.js';
import {startServerProcess} from '../../dev/serverProcess.js';
import {startListener} from '../support/listener.js';
import {newDatabaseName} from '../support/testServer.js';

const databaseName = newDatabaseName();
await createDatabase(databaseName);
after(() => dropDatabase(databaseName));
const gateway = await startListener();
const SETTINGS = {
  DATABASE_URL: databaseUrlOf(databaseName),
  SMS_GATEWAY_URL: gateway.url,
};

const run = (args, environment) =>
  promisify(execFile)(process.execPath, args, {
    env: {...process.env, ...SETTINGS, ...environment},
  });

test('the server refuses to start on missing or wrong settings, and says why', async () => {
  await assert.rejects(
    run(['server/main.js'], {SMS_GATEWAY_URL: ''}),
    /SMS_GATEWAY_URL must give/,
  );
  await assert.rejects(
    run(['server/main.js'], {PORT: 'eighty'}),
    /PORT must be a number/,
  );
});

test('admin:create names the option that is wrong', async () => {
  await assert.rejects(
    run(['server/commands/createAdmin.js', '--mobile', '12']),
    /--mobile: Enter a 10-digit/,
  );
});

test('from an empty database: create the administrator, start, sign in by SMS, stop', async () => {
  const options =
    '--code A1 --name Asha --mobile 9876543210 --office Secretariat --born 1980-01-15 --joined 2005-07-01';
  await run(['server/commands/createAdmin.js', ...options.split(' ')]);
  const server = await startServerProcess({...SETTINGS, PROCESSES: '2'});
  after(() => server.stop());
  const call = (path, init) =>
    fetch(server.url + path, init).then(response => response.json());
  const post = (path, body) =>
    call(path, {
      method: 'POST',
      headers: {'content-type': 'application/json'},
      body: JSON.stringify(body),
    });
  const lastCode = () =>
    JSON.parse(gateway.requests.at(-1).body).text.slice(0, 6);

  const password = 'neem tree by the well';
  const reset = await post('/auth/password/request', {
    employeeCode: 'A1',
    dateOfBirth: '1980-01-15',
  });
  await post('/auth/password', {...reset, code: lastCode(), password});
  const challenge = await post('/auth/login', {employeeCode: 'A1', password});
  const {token} = await post('/auth/otp', {...challenge, code: lastCode()});
  const me = await call('/me', {headers: {authorization: `Bearer ${token}`}});
  assert.deepEqual([me.role, me.officeName], ['admin', 'Secretariat']);
  assert.equal(await server.stop(), 0);
});
