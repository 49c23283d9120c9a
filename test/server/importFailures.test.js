import assert from 'node:assert/strict';
import {once} from 'node:events';
import {request} from 'node:http';
import {Readable} from 'node:stream';
import {json} from 'node:stream/consumers';
import {test} from 'node:test';
import {IMPORT_KINDS, IMPORT_LIMIT_BYTES} from '@sevabahi/rules/imports.js';
import {raw, sql} from '../../server/db/sql.js';
import {startSession} from '../../server/features/accounts/sessions.js';
import {
  CSV_TYPE,
  importCsv,
  sampleFile,
  tryImport,
} from '../support/imports.js';
import {assertRefused, createWorld} from '../support/world.js';

const world = await createWorld({environment: {LOG_LEVEL: 'silent'}});
const {admin, db} = world;
const serverUrl = await world.listen();

const IMPORTED_TABLES = [
  'offices',
  'posts',
  'employees',
  'leave_ledger',
  'service_events',
  'loans',
  'loan_recoveries',
  'standing_items',
  'pay_slips',
  'audit_entries',
  'imports',
  'import_pieces',
];

async function countRowsByTable() {
  const counts = {};
  for (const table of IMPORTED_TABLES) {
    counts[table] = await db.value(sql`select count(*) from ${raw(table)}`);
  }
  return counts;
}

// An import is marked as saved after all of its records have been written.
await db.run(sql`
  create trigger fail_import before update on imports for each row
  when (new.state = 'saved' and new.file_name = 'failing.csv') execute function refuse_rewrite()`);

for (const kind of IMPORT_KINDS) {
  test(`${kind}: a database error after the last row rolls back the whole batch`, async () => {
    const countsBefore = await countRowsByTable();
    const response = await tryImport(admin, sampleFile(kind), {
      kind,
      fileName: 'failing.csv',
    });
    assertRefused(response, 500, 'server_error');
    assert.deepEqual(await countRowsByTable(), countsBefore);

    const retry = await importCsv(admin, sampleFile(kind), {kind});
    assert.equal(retry.duplicates, 0);
  });
}

async function startUpload(headers) {
  const token = await startSession(world.context(), admin.id);
  const upload = request(`${serverUrl}/admin/legacy-import`, {
    method: 'POST',
    headers: {authorization: `Bearer ${token}`, ...CSV_TYPE, ...headers},
  });
  upload.write('employeeCode,type,effectiveDate,remarks\n');
  return upload;
}

async function readResponseAndAbort(upload) {
  const [response] = await once(upload, 'response');
  const body = await json(response);
  upload.destroy();
  return {status: response.statusCode, body};
}

test('a Content-Length past the limit is refused without waiting for the body', async () => {
  const upload = await startUpload({'content-length': IMPORT_LIMIT_BYTES + 1});
  assertRefused(await readResponseAndAbort(upload), 413, 'import_too_large');
});

function* generateEndlessRows() {
  const rows = `E1,other,2010-01-01,${'x'.repeat(1000)}\n`.repeat(100);
  while (true) {
    yield rows;
  }
}

test('an endless chunked upload is refused at the limit, and none of it is kept', async () => {
  const countsBefore = await countRowsByTable();
  const upload = await startUpload();
  Readable.from(generateEndlessRows()).pipe(upload);
  assertRefused(await readResponseAndAbort(upload), 413, 'import_too_large');
  assert.deepEqual(await countRowsByTable(), countsBefore);
});
