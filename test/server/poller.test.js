import assert from 'node:assert/strict';
import {test} from 'node:test';
import {setImmediate as yieldToEventLoop} from 'node:timers/promises';
import {HOUR_MS} from '@sevabahi/rules/dates.js';
import {startPoller} from '../../server/jobs/poller.js';
import {createClock} from '../support/clock.js';
import {until} from '../support/notifications.js';

function startTestPoller(t, job) {
  const log = {error: t.mock.fn()};
  const services = {log, clock: createClock(), settings: {timeZone: 'UTC'}};
  const poller = startPoller(services, 'example', job);
  t.after(poller.stop);
  return {poller, log};
}

test('a job that returns true runs again without the interval', async t => {
  let runCount = 0;
  startTestPoller(t, {
    pollIntervalMs: HOUR_MS,
    run: async () => ++runCount < 3,
  });
  await yieldToEventLoop();
  assert.equal(runCount, 3);
});

test('a failing job is retried, and logged once', async t => {
  const run = t.mock.fn(() => Promise.reject(new Error('Outage')));
  const {log} = startTestPoller(t, {pollIntervalMs: 1, run});
  await until(() => run.mock.callCount() > 2);
  assert.equal(log.error.mock.callCount(), 1);
});

test('stop waits for the run in progress', async t => {
  let isFinished = false;
  const {poller} = startTestPoller(t, {
    pollIntervalMs: HOUR_MS,
    async run() {
      await yieldToEventLoop();
      isFinished = true;
    },
  });
  await poller.stop();
  assert.ok(isFinished);
});
