import {sql} from '../db/sql.js';

/**
 * Queues a job in the caller's transaction, so that it runs only if that commits.
 * A waiting job with the same `key` is replaced.
 */
export const queueJob = (
  {db},
  name,
  payload = {},
  {key = null, maxAttempts = null, priority = null} = {},
) =>
  db.run(sql`
    select from graphile_worker.add_job(${name}, ${JSON.stringify(payload)}::json,
      job_key => ${key}, max_attempts => ${maxAttempts}, priority => ${priority})`);
