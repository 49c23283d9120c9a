import {sql} from '../../db/sql.js';

export default ({actor}) => ({
  openApplications: sql`(
    select coalesce(json_agg(summary), '[]') from (
      select particulars || jsonb_build_object('id', id, 'kind', kind, 'state', state, 'submittedAt', submitted_at) as summary
      from applications
      where employee_id = ${actor.id} and state in ('submitted', 'returned')
      order by seq desc limit 20) latest)`,
});
