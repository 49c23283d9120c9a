import {sql} from '../../db/sql.js';

// The badge stops at 99+, so counting further would be wasted.
export default ({actor}) => ({
  unreadNotifications: sql`(
    select count(*) from (select from notifications where user_id = ${actor.id} and not read limit 100) unread)`,
});
