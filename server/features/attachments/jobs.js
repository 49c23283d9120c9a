import {HOUR_MS} from '@sevabahi/rules/dates.js';
import {sql} from '../../db/sql.js';

const UNATTACHED_KEPT_MS = 7 * 24 * HOUR_MS;

export default {
  clearUnattachedFiles: {
    schedule: '40 * * * *',
    run: ({db, now}) =>
      db.run(
        sql`delete from attachments where unattached_since <= ${new Date(now - UNATTACHED_KEPT_MS)}`,
      ),
  },
};
