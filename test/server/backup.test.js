import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {after, test} from 'node:test';
import {promisify} from 'node:util';
import {
  createDatabase,
  databaseUrlOf,
  dropDatabase,
} from '../../dev/postgres.js';
import {loadSamples} from '../../dev/samples/index.js';
import {migrate} from '../../server/db/migrate.js';
import {raw, sql} from '../../server/db/sql.js';
import {pdfBytes, upload} from '../support/attachments.js';
import {findFailedChecks} from '../support/recordsCheck.js';
import {submit} from '../support/submissions.js';
import {readSchemaObjects} from '../support/schema.js';
import {newDatabaseName, startTestServer} from '../support/testServer.js';

const runProgram = promisify(execFile);

/** Dumps a database and restores it under a new name, with the commands in docs/operations.md. */
async function dumpAndRestore(sourceName) {
  const directory = await mkdtemp(join(tmpdir(), 'sevabahi-backup-'));
  after(() => rm(directory, {recursive: true}));
  const targetName = newDatabaseName();
  await createDatabase(targetName);
  after(() => dropDatabase(targetName));
  const dumpPath = join(directory, 'sevabahi.dump');
  await runProgram('pg_dump', [
    '--format=custom',
    `--file=${dumpPath}`,
    `--dbname=${databaseUrlOf(sourceName)}`,
  ]);
  await runProgram('pg_restore', [
    '--no-owner',
    '--exit-on-error',
    `--dbname=${databaseUrlOf(targetName)}`,
    dumpPath,
  ]);
  return targetName;
}

async function readTableChecksums({db}) {
  const tables = await db.all(
    sql`select relid::regclass::text as name from pg_stat_user_tables`,
  );
  const checksums = {};
  for (const {name} of tables) {
    checksums[name] = await db.value(sql`
      select md5(string_agg(row_hash, '' order by row_hash))
      from (select md5(t::text) as row_hash from ${raw(name)} t) hashes`);
  }
  return checksums;
}

const readSequences = ({db}) =>
  db.all(
    sql`select schemaname, sequencename, last_value from pg_sequences order by 1, 2`,
  );

const original = await startTestServer();
after(original.stop);
await original.db.transaction(db => loadSamples({...original, db}));
const employee = await original.findByCode('A101');
const content = Buffer.concat([pdfBytes(), randomBytes(2_000_000)]);
const attachment = await upload(original.as(employee), content);
await submit(original.as(employee), {attachmentIds: [attachment.id]});

const restoredName = await dumpAndRestore(original.databaseName);

/** Each test gets its own copy of the restored database, migrated as a starting server would. */
async function startRestoredServer(t) {
  const restored = await startTestServer({template: restoredName});
  t.after(restored.stop);
  await migrate(restored.db);
  return restored;
}

for (const [subject, readSubject] of Object.entries({
  'row of every table': readTableChecksums,
  'sequence value': readSequences,
  'trigger, index and constraint': readSchemaObjects,
})) {
  test(`a restored dump has every ${subject}`, async t => {
    const restored = await startRestoredServer(t);
    assert.deepEqual(await readSubject(restored), await readSubject(original));
  });
}

test('a restored attachment downloads byte for byte', async t => {
  const restored = await startRestoredServer(t);
  const {bytes} = await restored
    .as(employee)
    .send('GET', `/attachments/${attachment.id}`);
  assert.ok(bytes.equals(content));
});

test('a restored database passes the records check', async t => {
  assert.deepEqual(await findFailedChecks(await startRestoredServer(t)), []);
});
