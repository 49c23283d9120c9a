import {readPage} from '../../db/paging.js';
import {sql, when} from '../../db/sql.js';

/** Items from an office's own staff, as a condition on `pending_items p`. */
export const fromOwnStaff = ({actor}) =>
  sql`p.office_id = ${actor.officeId} and p.employee_id <> ${actor.id}`;

/** Items from officers below, whose own offices have nobody else to decide. */
export const referredUp = ({actor, today}) => sql`
  p.employee_id = any (array(
    with recursive below as (
      select id from offices where parent_office_id = ${actor.officeId}
      union
      select o.id from offices o join below on o.parent_office_id = below.id)
    select e.id from below join employees e on e.office_id = below.id
    where e.role = 'officer' and e.id <> ${actor.id}))
  and deciding_office(p.employee_id, ${today}) = ${actor.officeId}`;

export async function listPending({db}, scope, {kind, ...page}) {
  const select = sql`
    select p.id, p.seq, p.kind, p.state, p.employee_id, p.waiting_since, p.particulars,
      e.full_name, e.employee_code, e.designation
    from pending_items p join employees e on e.id = p.employee_id
    where ${scope} ${when(kind, sql`and p.kind = ${kind}`)}`;
  const {items, next} = await readPage(db, select, {
    ...page,
    by: ['waitingSince', 'seq'],
  });
  return {
    items: items.map(({particulars, seq, ...item}) => ({
      ...item,
      ...particulars,
    })),
    next,
  };
}
