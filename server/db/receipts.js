import {hash} from 'node:crypto';
import {Refusal} from '@sevabahi/rules/Refusal.js';
import {sql} from './sql.js';

const sortKeys = (_, value) =>
  value?.constructor === Object
    ? Object.fromEntries(
        Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)),
      )
    : value;

/**
 * Whether this request, known by its sender's `input.id`, was already carried
 * out. Call it first in the action's transaction: a twin sent at the same moment
 * waits here, and a refused request leaves no receipt.
 */
export async function isRepeat({db, actor}, action, input) {
  if (!input.id) {
    return false;
  }
  const fingerprint = hash(
    'sha256',
    JSON.stringify([actor.id, action, input], sortKeys),
    'buffer',
  );
  if (
    await db.run(
      sql`insert into receipts values (${input.id}, ${fingerprint}) on conflict do nothing`,
    )
  ) {
    return false;
  }
  if (
    await db.value(
      sql`select fingerprint = ${fingerprint} from receipts where id = ${input.id}`,
    )
  ) {
    return true;
  }
  throw new Refusal('id_reused');
}
