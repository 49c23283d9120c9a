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

/** The INSERT of a request's receipt. It returns a row unless `input.id` already has one. */
export const buildReceiptInsert = (context, action, input) => sql`
  insert into receipts values (${input.id}, ${getFingerprint(context, action, input)})
  on conflict do nothing returning id`;

/** Refuses a request whose `input.id` has the receipt of a different request. */
export async function requireSameRequest(context, action, input) {
  const isSame = await context.db.value(sql`
    select fingerprint = ${getFingerprint(context, action, input)} from receipts where id = ${input.id}`);
  if (!isSame) {
    throw new Refusal('id_reused');
  }
}

/**
 * Whether this request, known by its sender's `input.id`, was already carried
 * out. Call it first in the action's transaction: a twin sent at the same moment
 * waits here, and a refused request leaves no receipt.
 */
export async function isRepeat(context, action, input) {
  if (
    !input.id ||
    (await context.db.run(buildReceiptInsert(context, action, input)))
  ) {
    return false;
  }
  await requireSameRequest(context, action, input);
  return true;
}
