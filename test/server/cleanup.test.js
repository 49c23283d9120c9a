import assert from 'node:assert/strict';
import {test} from 'node:test';
import {HOUR_MS} from '@sevabahi/rules/dates.js';
import {limitRate} from '../../server/db/rateLimit.js';
import {sql} from '../../server/db/sql.js';
import {queueJob} from '../../server/jobs/queue.js';
import {loadJobs} from '../../server/jobs/worker.js';
import {until} from '../support/notifications.js';
import {createWorld} from '../support/world.js';

// Sessions, codes, unattached files and unsaved imports are tested with their features.
const world = await createWorld({
  environment: {LOG_LEVEL: 'silent'},
  sms: {send: () => Promise.reject(new Error('The gateway is down'))},
});

const selectColumn = query => world.db.value(sql`select array(${query})`);

test('a count of failed sign-ins is deleted after 90 days', async () => {
  const failSignIn = employeeCode =>
    world.withToken().send('POST', '/auth/login', {
      employeeCode,
      password: 'incorrect password',
    });
  await failSignIn('OLD');
  world.clock.advance(HOUR_MS);
  await failSignIn('RECENT');
  world.clock.advance((90 * 24 - 1) * HOUR_MS);
  await world.runJob('clearExpiredSignIns');
  assert.deepEqual(
    await selectColumn(sql`select employee_code from lockouts`),
    ['RECENT'],
  );
});

test('a rate count is deleted when its window has ended', async () => {
  await limitRate(world.context(), 'ended', {most: 1, windowMs: HOUR_MS});
  await limitRate(world.context(), 'current', {most: 1, windowMs: 2 * HOUR_MS});
  world.clock.advance(HOUR_MS);
  await world.runJob('clearExpiredSignIns');
  assert.deepEqual(await selectColumn(sql`select key from rate_counts`), [
    'current',
  ]);
});

test('a failed job is deleted only when it has no attempts left', async () => {
  await queueJob(
    world,
    'warnOldMobile',
    {},
    {key: 'exhausted', maxAttempts: 1},
  );
  await queueJob(
    world,
    'warnOldMobile',
    {},
    {key: 'retrying', maxAttempts: 10},
  );
  await world.runQueuedJobs();
  // The worker unlocks a failed job asynchronously.
  await until(() =>
    world.db.value(
      sql`select bool_and(locked_at is null) from graphile_worker.jobs`,
    ),
  );
  await world.runJob('clearFailedJobs');
  assert.deepEqual(
    await selectColumn(sql`select key from graphile_worker.jobs`),
    ['retrying'],
  );
});

test('every cleanup job has a schedule', async () => {
  const jobs = await loadJobs();
  for (const name of [
    'clearExpiredSignIns',
    'clearFailedJobs',
    'clearUnattachedFiles',
    'clearUnsavedImports',
  ]) {
    assert.ok(jobs[name].schedule, name);
  }
});
