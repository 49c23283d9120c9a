import {sql} from '../../db/sql.js';

export default ({actor}) => ({
  unreadReplies: sql`(
    select coalesce(json_agg(summary), '[]') from (
      select json_build_object('id', id, 'kind', kind, 'subject', subject, 'about', about, 'state', state,
        'updatedAt', updated_at, 'unreadReplies', unread_replies) as summary
      from submissions
      where employee_id = ${actor.id} and unread_replies > 0
      order by updated_at desc limit 20) latest)`,
});
