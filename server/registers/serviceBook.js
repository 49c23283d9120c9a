import {assignments, columns, sql, valuesOf} from '../db/sql.js';
import {recordAudit} from './audit.js';

/** A ServiceEvent, selected from `service_events s`. */
export const SERVICE_EVENT = columns(
  [
    'id',
    'seq',
    'employeeId',
    'type',
    'effectiveDate',
    'details',
    'source',
    'sourceRef',
    'createdAt',
    'createdBy',
    'corrected',
    'struckOut',
  ],
  's',
);

export const addServiceEvent = (
  {db, actor, now},
  {id, employeeId, type, effectiveDate, details, source = 'live', sourceRef},
) =>
  db.one(sql`
    insert into service_events as s ${valuesOf({
      id,
      employeeId,
      type,
      effectiveDate,
      details,
      source,
      sourceRef,
      createdAt: now,
      createdBy: actor?.id,
    })} returning ${SERVICE_EVENT}`);

export const findServiceEvent = ({db}, id) =>
  db.one(sql`select ${SERVICE_EVENT} from service_events s where id = ${id}`);

/** Rewrites an event as `changed`. The database allows it only after the audit entry. */
export async function rewriteServiceEvent(context, event, changed, reason) {
  await recordAudit(context, {
    entity: 'serviceEvent',
    entityId: event.id,
    employeeId: event.employeeId,
    before: event,
    after: changed,
    reason,
  });
  const {type, effectiveDate, details, corrected, struckOut} = changed;
  return context.db.one(sql`
    update service_events s set ${assignments({type, effectiveDate, details, corrected, struckOut})}
    where id = ${event.id} returning ${SERVICE_EVENT}`);
}
