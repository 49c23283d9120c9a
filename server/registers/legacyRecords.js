import {randomUUID} from 'node:crypto';
import {copyRows} from '../db/copy.js';
import {sql} from '../db/sql.js';

// The registers' writers for many rows at once. Each needs a transaction.

/**
 * A batch's events have ids that start as its own does, so the primary key finds
 * them. Those of one call share a little more, and so fill a few pages of that
 * index in place of one page each.
 */
const idStartOf = batchId => batchId.slice(0, 9);

export function addLegacyEvents({db, actor, now}, events, batchId) {
  const start = idStartOf(batchId) + randomUUID().slice(0, 4);
  events.forEach(
    event => (event.id = start + randomUUID().slice(start.length)),
  );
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

export const buildBatchCondition = batchId => sql`
  source_ref = ${batchId}
  and id between ${idStartOf(batchId) + '0'.repeat(24)} and ${idStartOf(batchId) + 'f'.repeat(24)}`;

/** The database allows it only after an audit entry. */
export const strikeOutBatch = ({db}, batchId) =>
  db.run(sql`
    update service_events set struck_out = true, import_key = null where ${buildBatchCondition(batchId)}`);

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
