import {randomUUID} from 'node:crypto';
import {copyRows} from '../db/copy.js';
import {sql} from '../db/sql.js';

// The registers' writers for many rows at once. Each needs a transaction.

export function addLegacyEvents({db, actor, now}, events, batchId) {
  // Ids that share a start go into a few pages of the index, not one page each.
  const start = randomUUID().slice(0, 8);
  events.forEach(event => (event.id = start + randomUUID().slice(8)));
  return copyRows(
    db,
    'service_events',
    ['id', 'employeeId', 'type', 'effectiveDate', 'details', 'importKey'],
    events,
    {
      source: 'legacy',
      sourceRef: batchId,
      createdAt: now,
      createdBy: actor.id,
    },
  );
}

/** The database allows it only after an audit entry. */
export const strikeOutBatch = ({db}, batchId) =>
  db.run(sql`
    update service_events set struck_out = true, import_key = null
    where source_ref = ${batchId} and import_key is not null`);

/** The caller holds the employees' locks. */
export const addOpeningBalances = ({db, now}, entries) =>
  copyRows(
    db,
    'leave_ledger',
    ['id', 'employeeId', 'leaveCode', 'date', 'change', 'reason'],
    entries,
    {
      kind: 'opening',
      createdAt: now,
    },
  );

/** One audit entry for each new record: {entityId, employeeId, after}. */
export const auditNewRecords = ({db, actor, now}, entity, entries, reason) =>
  copyRows(db, 'audit_entries', ['entityId', 'employeeId', 'after'], entries, {
    entity,
    reason,
    actorId: actor.id,
    at: now,
  });
