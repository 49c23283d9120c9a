import {HOUR_MS} from '@sevabahi/rules/dates.js';
import {sql} from '../../db/sql.js';
import {adminJob} from '../adminJobs/adminJobs.js';
import {takeStep} from './steps.js';

const UNSAVED_KEPT_MS = 24 * HOUR_MS;

export default {
  importStep: adminJob(takeStep),
  clearUnsavedImports: {
    schedule: '40 * * * *',
    run: ({db, now}) =>
      db.run(sql`
        delete from imports
        where state in ('received', 'previewed') and created_at <= ${new Date(now - UNSAVED_KEPT_MS)}`),
  },
};
