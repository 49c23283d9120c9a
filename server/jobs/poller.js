import {setTimeout as sleep} from 'node:timers/promises';
import {createContext} from '../context.js';

/**
 * Calls `job.run` every `job.pollIntervalMs`, or at once while it returns true.
 * `stop` waits for a call in progress.
 */
export function startPoller(services, name, job) {
  const stopController = new AbortController();
  const {signal} = stopController;
  let isFailing = false;

  async function runOnce() {
    try {
      const hasMore = await job.run(createContext(services));
      isFailing = false;
      return hasMore;
    } catch (error) {
      // An outage is logged once, not at every poll.
      if (!isFailing) {
        services.log.error({err: error}, `The job ${name} failed`);
      }
      isFailing = true;
      return false;
    }
  }

  async function pollUntilStopped() {
    while (!signal.aborted) {
      if (!(await runOnce())) {
        await sleep(job.pollIntervalMs, undefined, {signal}).catch(() => {});
      }
    }
  }

  const polling = pollUntilStopped();
  return {
    stop() {
      stopController.abort();
      return polling;
    },
  };
}
