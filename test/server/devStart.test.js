import assert from 'node:assert/strict';
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {test} from 'node:test';
import {
  createDatabase,
  databaseUrlOf,
  dropDatabase,
  withDatabase,
} from '../../dev/postgres.js';
import {PEOPLE} from '../../dev/samples/people.js';
import {sql} from '../../server/db/sql.js';
import {startDatabaseProxy} from '../support/databaseProxy.js';
import {runScript} from '../support/scripts.js';
import {newDatabaseName} from '../support/testServer.js';

function reserveDatabaseName(t) {
  const name = newDatabaseName();
  t.after(() => dropDatabase(name));
  return name;
}

const queryValue = (name, query) =>
  withDatabase(databaseUrlOf(name), db => db.value(query));

/** Starts `npm run dev` on the database `name`, and stops it as soon as it is running. */
async function startAndStopDev(name, ...flags) {
  const child = spawn(process.execPath, ['dev/start.js', ...flags], {
    env: {...process.env, DEV_DATABASE: name, PORT: '0', PREVIEW_PORT: '0'},
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  child.stdout.on('data', output => {
    if (output.includes('Sevabahi is running')) {
      child.kill('SIGINT');
    }
  });
  const [exitCode] = await once(child, 'exit');
  assert.equal(exitCode, 0);
}

test('an unreachable PostgreSQL gives one message that says what to set', async () => {
  const proxy = await startDatabaseProxy('postgres');
  proxy.close();
  const {exitCode, stdout, stderr} = await runScript(['dev/start.js'], {
    DATABASE_URL: proxy.databaseUrl,
  });
  assert.match(
    stdout + stderr,
    /^Cannot use PostgreSQL \(.+\)\.\nStart PostgreSQL, or set DATABASE_URL .+\n.+ npm run dev\n$/,
  );
  assert.equal(exitCode, 1);
});

for (const flags of [[], ['--reset']]) {
  test(`a database with other data is left untouched, given [${flags}]`, async t => {
    const name = reserveDatabaseName(t);
    await createDatabase(name);
    await queryValue(name, sql`create table invoices (id int)`);
    const {exitCode, stderr} = await runScript(['dev/start.js', ...flags], {
      DEV_DATABASE: name,
    });
    assert.match(stderr, /holds other data/);
    assert.equal(exitCode, 1);
    assert.deepEqual(
      await queryValue(
        name,
        sql`select array_agg(relname::text) from pg_stat_user_tables`,
      ),
      ['invoices'],
    );
  });
}

test('--empty creates only an administrator', async t => {
  const name = reserveDatabaseName(t);
  await startAndStopDev(name, '--empty');
  assert.deepEqual(
    await queryValue(name, sql`select array_agg(role) from employees`),
    ['admin'],
  );
});

test('a second start keeps the data', async t => {
  const name = reserveDatabaseName(t);
  await startAndStopDev(name, '--empty');
  await queryValue(name, sql`update offices set name = 'Renamed'`);
  await startAndStopDev(name, '--empty');
  assert.deepEqual(
    await queryValue(name, sql`select array_agg(name) from offices`),
    ['Renamed'],
  );
});

test('--reset replaces the data with the sample department', async t => {
  const name = reserveDatabaseName(t);
  await startAndStopDev(name, '--empty');
  await startAndStopDev(name, '--reset');
  assert.equal(
    await queryValue(name, sql`select count(*) from employees`),
    PEOPLE.length,
  );
});
