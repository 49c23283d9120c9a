import {sql, valuesOf} from '../db/sql.js';

/** The insert by itself, for a caller that makes it part of a larger statement. */
export const stateChangeOf = ({actor, now}, recordId, state, remark = null) =>
  sql`insert into state_changes ${valuesOf({recordId, state, actorId: actor.id, remark, at: now})}`;

export const recordStateChange = (context, ...change) =>
  context.db.run(stateChangeOf(context, ...change));

export const readHistory = ({db}, recordId) =>
  db.all(sql`
    select c.state, c.remark, c.at, c.actor_id, e.full_name as actor_name
    from state_changes c join employees e on e.id = c.actor_id
    where c.record_id = ${recordId} order by c.seq`);
