import {columns, sql, valuesOf} from '../db/sql.js';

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
