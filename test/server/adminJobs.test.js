import assert from 'node:assert/strict';
import {test} from 'node:test';
import {Refusal} from '@sevabahi/rules/Refusal.js';
import {copyRows} from '../../server/db/copy.js';
import {sql} from '../../server/db/sql.js';
import {
  adminJob,
  startAdminJob,
} from '../../server/features/adminJobs/adminJobs.js';
import {createWorld} from '../support/world.js';

const world = await createWorld();
const start = payload =>
  startAdminJob(world.context(world.admin), 'trial', payload);
const read = ({jobId}) => world.admin.get(`/admin/jobs/${jobId}`);

test('a job shows its progress, then its result, and runs once as its starter', async () => {
  const started = await start({month: '2027-01'});
  assert.equal((await read(started)).state, 'queued');
  const seen = [];
  const {run} = adminJob(async ({actor}, payload, job) => {
    await job.report(1, 4);
    const {state, done, total} = await read(started);
    seen.push({state, done, total});
    return {...payload, by: actor.id};
  });
  await Promise.all([
    run(world.context(), started),
    run(world.context(), started),
  ]);
  assert.deepEqual(seen, [{state: 'running', done: 1, total: 4}]);
  const {state, result} = await read(started);
  assert.deepEqual(
    [state, result],
    ['done', {month: '2027-01', by: world.admin.id}],
  );
});

test('a refused job says why', async () => {
  const started = await start({});
  await adminJob(() => Promise.reject(new Refusal('too_large'))).run(
    world.context(),
    started,
  );
  const {state, failure} = await read(started);
  assert.deepEqual([state, failure.code], ['failed', 'too_large']);
});

test('a job that was lost from the queue is queued again', async () => {
  const {jobId} = await start({});
  await world.db.run(sql`select from graphile_worker.remove_job(${jobId})`);
  world.clock.advance(60_000);
  await world.runJob('requeueAdminJobs');
  assert.equal(
    await world.db.value(
      sql`select count(*) from graphile_worker.jobs where key = ${jobId}`,
    ),
    1,
  );
});

test('COPY keeps every character, and tells null from text that looks like it', async () => {
  const records = [
    {plainText: 'a\tb\r\nc\\N \\. ₹', json: {say: '"\\\n'}},
    {plainText: null, json: [1]},
  ];
  const read = await world.db.transaction(async db => {
    await db.run(
      sql`create temp table copied (plain_text text, json jsonb, at timestamptz) on commit drop`,
    );
    assert.equal(await copyRows(db, 'copied', ['plainText'], []), 0);
    await copyRows(db, 'copied', ['plainText', 'json'], records, {
      at: new Date(0),
    });
    return db.all(sql`select * from copied`);
  });
  assert.deepEqual(
    read,
    records.map(record => ({...record, at: new Date(0)})),
  );
});
