import {actingRole} from '@sevabahi/rules/access.js';
import {sql} from '../../db/sql.js';
import {fromOwnStaff, referredUp} from './queries.js';

const countOf = scope =>
  sql`(select count(*) from pending_items p where ${scope})`;

export default context =>
  actingRole(context.actor) === 'officer'
    ? {
        inboxCount: countOf(fromOwnStaff(context)),
        referredCount: countOf(referredUp(context)),
      }
    : {};
