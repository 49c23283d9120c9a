import {sql, valuesOf} from '../db/sql.js';

export const recordStateChange = (
  {db, actor, now},
  recordId,
  state,
  remark = null,
) =>
  db.run(
    sql`insert into state_changes ${valuesOf({recordId, state, actorId: actor.id, remark, at: now})}`,
  );

export const readHistory = ({db}, recordId) =>
  db.all(sql`
    select c.state, c.remark, c.at, c.actor_id, e.full_name as actor_name
    from state_changes c join employees e on e.id = c.actor_id
    where c.record_id = ${recordId} order by c.seq`);
