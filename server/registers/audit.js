import {sql, valuesOf} from '../db/sql.js';

const asJson = value => (value == null ? null : JSON.stringify(value));

/** Call it in the transaction that makes the change. `before` is left out for a new record. */
export const recordAudit = (
  {db, actor, now},
  {entity, entityId, employeeId, before, after, reason},
) =>
  db.run(
    sql`insert into audit_entries ${valuesOf({
      actorId: actor?.id,
      entity,
      entityId,
      employeeId,
      before: asJson(before),
      after: asJson(after),
      reason,
      at: now,
    })}`,
  );
