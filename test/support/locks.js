import {sql} from '../../server/db/sql.js';
import {until} from './notifications.js';

/** Resolves once a connection to the database of `db` is waiting for a lock. */
export const waitForBlockedConnection = ({db}) =>
  until(() =>
    db.value(sql`
      select true from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`),
  );
