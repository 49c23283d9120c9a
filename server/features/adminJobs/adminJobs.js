import {actingRole} from '@sevabahi/rules/access.js';
import {Refusal} from '@sevabahi/rules/Refusal.js';
import {sql, valuesOf} from '../../db/sql.js';
import {queueJob} from '../../jobs/queue.js';
import {findEmployee} from '../../registers/employees.js';

const REPORT_EVERY_MS = 500;

// A running job holds this lock on a connection of its own. PostgreSQL frees it
// when the process dies, which is how a killed job is told from a slow one.
const JOB_LOCK = sql`hashtext('sevabahi.adminJob'), seq`;

export const queueAdminJob = (context, {id, name}) =>
  queueJob(context, name, {jobId: id}, {key: id, maxAttempts: 1});

/** Queues the job that a feature's jobs.js declares as `name: adminJob(work)`. Answer its {jobId} with 202. */
export const startAdminJob = (context, name, payload) =>
  context.db.transaction(async db => {
    const job = await db.one(sql`
      insert into admin_jobs ${valuesOf({name, payload, actorId: context.actor.id, createdAt: context.now})}
      returning id, name`);
    await queueAdminJob({db}, job);
    return {jobId: job.id};
  });

const finish = ({db}, id, result) =>
  db.run(sql`
    update admin_jobs set state = 'done', done = coalesce(total, done), result = ${JSON.stringify(result ?? {})}, failure = null
    where id = ${id} and state <> 'done'`);

const failRunning = ({db}, which, refusal = new Refusal('job_interrupted')) =>
  db.run(sql`
    update admin_jobs set state = 'failed', failure = ${JSON.stringify(refusal)}
    where state = 'running' and ${which}`);

/** Marks as failed each job whose process has died. */
export const failDeadJobs = context =>
  failRunning(context, sql`pg_try_advisory_xact_lock(${JOB_LOCK})`);

function reporter(connection, id) {
  let reportedAt = -Infinity;
  return async (done, total) => {
    if (performance.now() - reportedAt >= REPORT_EVERY_MS) {
      reportedAt = performance.now();
      await connection.query(
        sql`update admin_jobs set done = ${done}, total = ${total} where id = ${id}`,
      );
    }
  };
}

async function runClaimed(context, job, work, connection) {
  const actor = await findEmployee(context, job.actorId);
  if (actingRole(actor) !== 'admin') {
    throw new Refusal('forbidden');
  }
  const result = await work(
    {...context, actor: {...actor, officerOf: []}},
    job.payload,
    {
      report: reporter(connection, job.id),
      finish: (inTransaction, outcome) =>
        finish(inTransaction, job.id, outcome),
    },
  );
  await finish(context, job.id, result);
}

/**
 * Makes an entry for a feature's jobs.js. `work(context, payload, job)` runs once,
 * as the administrator who started it, and gives the result or throws a Refusal.
 * `await job.report(done, total)` shows even from inside a transaction.
 * Work that is one transaction ends it with `job.finish(context, result)`, so that
 * a kill just after the commit cannot make saved work look failed.
 */
export const adminJob = work => ({
  async run(context, {jobId}) {
    const {db, log} = context;
    const connection = await db.pool.connect();
    try {
      await connection.query(
        sql`select pg_advisory_lock(${JOB_LOCK}) from admin_jobs where id = ${jobId}`,
      );
      const job = await db.one(sql`
        update admin_jobs set state = 'running' where id = ${jobId} and state = 'queued'
        returning id, payload, actor_id`);
      if (job) {
        await runClaimed(context, job, work, connection);
      }
    } catch (error) {
      const refused = error instanceof Refusal;
      if (!refused) {
        log.error({err: error, jobId}, 'Job failed');
      }
      await failRunning(
        context,
        sql`id = ${jobId}`,
        refused ? error : undefined,
      );
    } finally {
      // Closing the connection gives the lock back.
      connection.release(true);
    }
  },
});

/** {id, name, state, done, total, result, failure}. A job whose process has died reads as failed. */
export async function readAdminJob({db}, id) {
  await failDeadJobs({db});
  const job = await db.one(sql`
    select id, name, state, done, total, result, failure, created_at from admin_jobs where id = ${id}`);
  if (!job) {
    throw new Refusal('not_found');
  }
  return job;
}
