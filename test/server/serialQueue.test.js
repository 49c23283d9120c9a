import assert from 'node:assert/strict';
import {test} from 'node:test';
import {setImmediate} from 'node:timers/promises';
import {createSerialQueue} from '../../server/serialQueue.js';

test('a task starts only after the previous one has finished', async () => {
  const enqueue = createSerialQueue();
  const events = [];
  async function runTask(name) {
    events.push(`start ${name}`);
    await setImmediate();
    events.push(`end ${name}`);
  }
  await Promise.all(['a', 'b'].map(name => enqueue(() => runTask(name))));
  assert.deepEqual(events, ['start a', 'end a', 'start b', 'end b']);
});

test('a failed task rejects only its own caller', async () => {
  const enqueue = createSerialQueue();
  const failed = enqueue(() => Promise.reject(new Error('Task failed')));
  const next = enqueue(() => 'result');
  await assert.rejects(failed, /Task failed/);
  assert.equal(await next, 'result');
});
