import {sql, valuesOf, when} from '../db/sql.js';

const asJson = value => (value == null ? null : JSON.stringify(value));

/**
 * Call it in the transaction that makes the change. `before` is left out for a new
 * record. Transactions that pass the same `id` write one entry between them.
 */
export const recordAudit = (
  {db, actor, now},
  {id, entity, entityId, employeeId, before, after, reason},
) =>
  db.run(
    sql`insert into audit_entries ${valuesOf({
      id,
      actorId: actor?.id,
      entity,
      entityId,
      employeeId,
      before: asJson(before),
      after: asJson(after),
      reason,
      at: now,
    })} ${when(id, sql`on conflict (id) do nothing`)}`,
  );
