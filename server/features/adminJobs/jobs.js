import {MINUTE_MS} from '@sevabahi/rules/dates.js';
import {sql} from '../../db/sql.js';
import {queueAdminJob} from './adminJobs.js';

export default {
  // A process can die after taking a job off the queue and before starting it.
  requeueAdminJobs: {
    schedule: '*/2 * * * *',
    async run(context) {
      const waiting = await context.db.all(sql`
        select id, name from admin_jobs
        where state = 'queued' and created_at <= ${new Date(context.now - MINUTE_MS)} order by seq`);
      for (const job of waiting) {
        await queueAdminJob(context, job);
      }
    },
  },
};
