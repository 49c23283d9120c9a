import assert from 'node:assert/strict';
import {test} from 'node:test';
import {setTimeout as pause} from 'node:timers/promises';
import {IMPORT_LIMIT_BYTES} from '@sevabahi/rules/imports.js';
import {databaseUrlOf} from '../../dev/postgres.js';
import {startServerProcess} from '../../dev/serverProcess.js';
import {sql} from '../../server/db/sql.js';
import {
  CSV_TYPE,
  eventsOf,
  importCsv,
  summary,
  tryImport,
} from '../support/imports.js';
import {startListener} from '../support/listener.js';
import {assertRefused, createWorld} from '../support/world.js';

const world = await createWorld({now: new Date()});
const {admin, addEmployee, db} = world;
const DAY_MS = 24 * 3_600_000;

const fileOf = ({employeeCode}, length, remark = 'आदेश') => [
  'employeeCode,type,effectiveDate,toDate,remarks',
  ...Array.from(
    {length},
    (_, index) =>
      `${employeeCode},transfer,2010-01-01,Till date,${remark} ${index}`,
  ),
];
const countEvents = ({id}) =>
  db.value(
    sql`select count(*) from service_events where employee_id = ${id} and not struck_out`,
  );
const readJob = ({jobId}) => admin.get(`/admin/jobs/${jobId}`);

test('ten rows, one bad, mended and sent whole again', async () => {
  const person = await addEmployee();
  const file = fileOf(person, 10);
  const first = await importCsv(
    admin,
    file.with(4, file[4].replace('2010-01-01', '')),
  );
  assert.deepEqual(summary(first), {
    saved: 9,
    duplicates: 0,
    errors: ['5 import_missing_value'],
  });
  const [event] = await eventsOf(admin, person);
  assert.equal(event.source, 'legacy');
  await admin.patch(`/admin/service-events/${event.id}`, {
    effectiveDate: '2011-02-02',
    reason: 'Misread',
  });
  world.clock.advance(DAY_MS);
  assert.deepEqual(summary(await importCsv(admin, file)), {
    saved: 1,
    duplicates: 9,
    errors: [],
  });
  assert.equal(await countEvents(person), 10);
});

test('a preview saves nothing, finds repeats far apart, and is confirmed once', async () => {
  const person = await addEmployee();
  const file = fileOf(person, 6000);
  const preview = await importCsv(admin, [...file, file[1]], {preview: true});
  assert.deepEqual(summary(preview), {saved: 6000, duplicates: 1, errors: []});
  assert.equal(await countEvents(person), 0);
  assert.notEqual((await admin.get('/admin/imports')).items[0].id, preview.id);
  const confirm = () => admin.post(`/admin/imports/${preview.id}/confirm`);
  for (const answer of [
    ...(await Promise.all([confirm(), confirm()])),
    await confirm(),
  ]) {
    assert.deepEqual(
      [answer.state, answer.saved, answer.duplicates],
      ['saved', 6000, 1],
    );
  }
  assert.equal(await countEvents(person), 6000);
  assert.equal(
    (await admin.get(`/admin/audit?entityId=${preview.id}`)).items.length,
    1,
  );
});

test('a file sent many times at once is saved once', async () => {
  const file = fileOf(await addEmployee(), 20);
  const answers = await Promise.all(
    Array.from({length: 12}, () => importCsv(admin, file)),
  );
  assert.deepEqual(answers.map(({saved}) => saved).filter(Boolean), [20]);
});

test('a reversed batch is struck out, audited, and can be imported again', async () => {
  const person = await addEmployee();
  const {id} = await importCsv(admin, fileOf(person, 3));
  const reverse = () =>
    admin.send('POST', `/admin/imports/${id}/reverse`, {
      reason: 'Wrong person',
    });
  assert.equal((await reverse()).body.state, 'reversed');
  assertRefused(await reverse(), 409, 'state_conflict');
  assert.equal(await countEvents(person), 0);
  const {items} = await admin.get(`/admin/audit?entityId=${id}`);
  assert.equal(
    items.find(({reason}) => reason === 'Wrong person').after.state,
    'reversed',
  );
  assert.equal((await importCsv(admin, fileOf(person, 3))).saved, 3);
});

test('a file over 5 MB becomes a job, sent as multipart too', async () => {
  const person = await addEmployee();
  const form = new FormData();
  form.set(
    'file',
    new Blob([fileOf(person, 1000, 'आ'.repeat(1800)).join('\n')]),
    'big.csv',
  );
  const {status, body} = await admin.send('POST', '/admin/legacy-import', form);
  assert.equal(status, 202);
  await world.runQueuedJobs();
  const {state, result} = await readJob(body);
  assert.deepEqual(
    [state, result.fileName, summary(result)],
    ['done', 'big.csv', {saved: 1000, duplicates: 0, errors: []}],
  );
  assert.equal(
    await db.value(
      sql`select count(*) from import_pieces where import_id = ${result.id}`,
    ),
    0,
  );
});

test('a fault at the end of a file undoes the rows before it', async () => {
  const person = await addEmployee();
  const started = await importCsv(admin, [...fileOf(person, 6000), 'X,"open'], {
    background: true,
  });
  await world.runQueuedJobs();
  assert.equal((await readJob(started)).failure.code, 'import_broken_quotes');
  assert.equal(await countEvents(person), 0);
});

test('files past the limits are refused before any job starts', async () => {
  const tooLong = {...CSV_TYPE, 'content-length': IMPORT_LIMIT_BYTES + 1};
  assertRefused(
    await admin.send('POST', '/admin/legacy-import', 'x', tooLong),
    413,
    'import_too_large',
  );
  const offices = `name,parentOffice\n${'a,\n'.repeat(100_001)}`;
  assertRefused(
    await tryImport(admin, offices, {kind: 'offices', background: true}),
    413,
    'import_too_many_rows',
  );
});

test('a killed import leaves no rows, and says that it stopped', async () => {
  const person = await addEmployee();
  const started = await importCsv(admin, fileOf(person, 150_000), {
    background: true,
  });
  async function jobOnce(holds) {
    for (let job; ; await pause(20)) {
      if (holds((job = await readJob(started)))) {
        return job;
      }
    }
  }
  const server = await startServerProcess({
    DATABASE_URL: databaseUrlOf(world.databaseName),
    SMS_GATEWAY_URL: (await startListener()).url,
  });
  const midway = await jobOnce(
    ({done, failure}) => done > 500_000 || failure,
  ).finally(() => server.stop('SIGKILL'));
  assert.equal(midway.state, 'running');
  assert.equal(
    (await jobOnce(({state}) => state !== 'running')).failure.code,
    'job_interrupted',
  );
  assert.equal(await countEvents(person), 0);
  assert.equal((await importCsv(admin, fileOf(person, 3))).saved, 3);
});

test('unsaved files are cleared after a day, and batches stay', async () => {
  const batches = sql`select count(*) from imports where state in ('saved', 'reversed')`;
  const before = await db.value(batches);
  world.clock.advance(DAY_MS);
  await world.runJob('clearUnsavedImports');
  assert.equal(await db.value(sql`select count(*) from import_pieces`), 0);
  assert.equal((await admin.get('/admin/imports')).items.length, before);
});
