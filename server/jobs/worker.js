import {setTimeout as sleep} from 'node:timers/promises';
import {Logger, parseCronItems, run} from 'graphile-worker';
import {createContext} from '../context.js';
import {loadFeatures} from '../loadFeatures.js';
import {startPoller} from './poller.js';
import {queueJob} from './queue.js';

const RESTART_DELAY_MS = 2000;

const BATCHING_OPTIONS = {
  // With batching on, a failure to record a job's result stops the runner.
  // With it off, that failure is an unhandled rejection and ends the process.
  completeJobBatchDelay: 0,
  failJobBatchDelay: 0,
};

/**
 * Every feature's jobs, as name → {run(context, payload), schedule?, pollIntervalMs?}.
 * A job with a cron `schedule` also runs at each start, so it must do whatever is due by
 * `context.today`, and nothing twice. One with `pollIntervalMs` runs in every process (poller.js).
 */
export const loadJobs = async () =>
  Object.assign({}, ...(await loadFeatures('jobs.js')));

export const workerOptions = (services, jobs) => ({
  pgPool: services.db.pool,
  noHandleSignals: true,
  logger: new Logger(
    () => (level, message) =>
      services.log[level === 'error' ? 'error' : 'debug'](message),
  ),
  taskList: Object.fromEntries(
    Object.entries(jobs).map(([name, job]) => [
      name,
      async payload => {
        await job.run(createContext(services), payload);
      },
    ]),
  ),
});

async function startRunner(services, jobs) {
  const scheduled = Object.keys(jobs).filter(name => jobs[name].schedule);
  for (const name of scheduled) {
    await queueJob(services, name, {}, {key: name});
  }
  return run({
    ...workerOptions(services, jobs),
    concurrency: 2,
    preset: {worker: BATCHING_OPTIONS},
    parsedCronItems: parseCronItems(
      scheduled.map(name => ({
        task: name,
        match: jobs[name].schedule,
        options: {jobKey: name},
      })),
    ),
  });
}

/** Runs the job queue, and restarts it if a database outage stops it. `stop` waits for running jobs. */
export async function startWorker(services) {
  const jobs = await loadJobs();
  let runner = await startRunner(services, jobs);
  const pollers = Object.entries(jobs)
    .filter(([, job]) => job.pollIntervalMs)
    .map(([name, job]) => startPoller(services, name, job));
  let isStopping = false;

  async function restartRunner() {
    try {
      runner = await startRunner(services, jobs);
      services.log.info('The job worker was restarted');
    } catch (error) {
      services.log.error({err: error}, 'The job worker could not be restarted');
    }
  }

  async function superviseRunner() {
    while (!isStopping) {
      await runner.promise;
      await sleep(RESTART_DELAY_MS, undefined, {ref: false});
      if (!isStopping) {
        await restartRunner();
      }
    }
  }

  superviseRunner();
  return {
    async stop() {
      isStopping = true;
      await Promise.all([
        ...pollers.map(poller => poller.stop()),
        // It rejects if an outage has already stopped the runner.
        runner.stop().catch(error => services.log.warn(error.message)),
      ]);
    },
  };
}
