import {setTimeout as sleep} from 'node:timers/promises';
import {HOLD_MS} from '@sevabahi/rules/notifications.js';

/** Gives up before a hold is over, so that a call which merely timed out can't pass for one that was woken. */
export async function until(holds) {
  const signal = AbortSignal.timeout(HOLD_MS - 5000);
  while (!(await holds())) {
    await sleep(10, null, {signal});
  }
}
