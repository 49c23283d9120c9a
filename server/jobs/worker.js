import {Logger, parseCronItems, run} from 'graphile-worker';
import {createContext} from '../context.js';
import {loadFeatures} from '../loadFeatures.js';
import {queueJob} from './queue.js';

/**
 * Every feature's jobs, as name → {run(context, payload), schedule?}. A job with
 * a cron `schedule` also runs at each start, so it must do whatever is due by
 * `context.today`, and nothing twice.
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

export async function startWorker(services) {
  const jobs = await loadJobs();
  const scheduled = Object.keys(jobs).filter(name => jobs[name].schedule);
  for (const name of scheduled) {
    await queueJob(services, name, {}, {key: name});
  }
  return run({
    ...workerOptions(services, jobs),
    concurrency: 2,
    parsedCronItems: parseCronItems(
      scheduled.map(name => ({
        task: name,
        match: jobs[name].schedule,
        options: {jobKey: name},
      })),
    ),
  });
}
