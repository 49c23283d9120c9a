import {createTimeOrderedId} from '../db/createTimeOrderedId.js';
import {buildJsonObject} from '../db/jsonText.js';
import {assignments, columns, sql, valuesOf} from '../db/sql.js';
import {recordAudit} from './audit.js';

const ENCODINGS = {
  id: 'quoted',
  seq: 'literal',
  employeeId: 'quoted',
  type: 'quoted',
  effectiveDate: 'quoted',
  details: 'literal',
  source: 'quoted',
  sourceRef: 'escaped',
  createdAt: 'instant',
  createdBy: 'escaped',
  corrected: 'literal',
  struckOut: 'literal',
};

/** A ServiceEvent, selected from `service_events s`. */
export const SERVICE_EVENT = columns(Object.keys(ENCODINGS), 's');

export const SERVICE_EVENT_JSON = buildJsonObject(ENCODINGS);

export const buildServiceEventInsert = (
  {actor, now},
  {id, employeeId, type, effectiveDate, details, source = 'live', sourceRef},
) =>
  sql`
    insert into service_events as s ${valuesOf({
      id: id ?? createTimeOrderedId(now),
      employeeId,
      type,
      effectiveDate,
      details,
      source,
      sourceRef,
      createdAt: now,
      createdBy: actor?.id,
    })}`;

export const addServiceEvent = (context, event) =>
  context.db.one(
    sql`${buildServiceEventInsert(context, event)} returning ${SERVICE_EVENT}`,
  );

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
