import {addDays} from '@sevabahi/rules/dates.js';
import {Refusal} from '@sevabahi/rules/Refusal.js';
import {readPage} from '../../db/paging.js';
import {empty, sql, when} from '../../db/sql.js';

const UUIDS = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/** An AuditEntry with the names of its people and leave types, and its day on the server's calendar. */
const auditEntries = ({settings}) => sql`
  select a.id, a.seq, a.actor_id, a.entity, a.entity_id, a.employee_id, a.before, a.after, a.reason, a.at,
    (a.at at time zone ${settings.timeZone})::date as date,
    (select full_name from employees where id = a.actor_id) as actor_name,
    (select full_name from employees where id = a.employee_id) as employee_name,
    (select coalesce(json_object_agg(code, name), '{}') from leave_types
      where code in (a.after ->> 'leaveCode', a.before ->> 'accountCode', a.after ->> 'accountCode')) as leave_names
  from audit_entries a`;

export function listAudit(context, query) {
  const {entity, entityId, employeeId, actorId, fromDate, toDate, ...page} =
    query;
  const startOf = date =>
    sql`${date}::timestamp at time zone ${context.settings.timeZone}`;
  const select = sql`
    ${auditEntries(context)} where true
    ${when(entity, sql`and entity = ${entity}`)}
    ${when(entityId, sql`and entity_id = ${entityId}`)}
    ${when(employeeId, sql`and employee_id = ${employeeId}`)}
    ${when(actorId, sql`and actor_id = ${actorId}`)}
    ${fromDate ? sql`and at >= ${startOf(fromDate)}` : empty}
    ${toDate ? sql`and at < ${startOf(addDays(toDate, 1))}` : empty}`;
  return readPage(context.db, select, {
    ...page,
    by: ['at', 'seq'],
    descending: true,
  });
}

/** One entry, with `names` for the offices, posts and loan types whose ids it holds. */
export async function readAuditEntry(context, id) {
  const {db} = context;
  const entry = await db.one(sql`${auditEntries(context)} where a.id = ${id}`);
  if (!entry) {
    throw new Refusal('not_found');
  }
  const ids = JSON.stringify([entry.before, entry.after]).match(UUIDS) ?? [];
  const names = await db.value(sql`
    select coalesce(json_object_agg(id, name), '{}') from (
      select id::text, name from offices where id = any (${ids})
      union all select id::text, title from posts where id = any (${ids})
      union all select code, name from loan_types where code = any (${ids})) named`);
  return {...entry, names};
}
