import {hash} from 'node:crypto';
import {Refusal} from '@sevabahi/rules/Refusal.js';
import {sql} from './sql.js';

const sortKeys = (_, value) =>
  value?.constructor === Object
    ? Object.fromEntries(
        Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)),
      )
    : value;

const getFingerprint = ({actor}, action, input) =>
  hash('sha256', JSON.stringify([actor.id, action, input], sortKeys), 'buffer');

/** The INSERT of a request's receipt, or undefined if it has no `input.id`. It fails for an id that has one. */
export const buildReceiptInsert = (context, action, input) =>
  input.id &&
  sql`insert into receipts values (${input.id}, ${getFingerprint(context, action, input)})`;

/**
 * Whether this request, known by its sender's `input.id`, was already carried
 * out. Call it first in the action's transaction: a twin sent at the same moment
 * waits here, and a refused request leaves no receipt.
 */
export async function isRepeat(context, action, input) {
  if (!input.id) {
    return false;
  }
  const {db} = context;
  const insertedCount = await db.run(
    sql`${buildReceiptInsert(context, action, input)} on conflict do nothing`,
  );
  if (insertedCount > 0) {
    return false;
  }
  const isSame = await db.value(
    sql`select fingerprint = ${getFingerprint(context, action, input)} from receipts where id = ${input.id}`,
  );
  if (!isSame) {
    throw new Refusal('id_reused');
  }
  return true;
}
