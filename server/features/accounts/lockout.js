import {FAILURES_TO_LOCK, LOCK_MS} from '@sevabahi/rules/accounts.js';
import {MINUTE_MS} from '@sevabahi/rules/dates.js';
import {Refusal} from '@sevabahi/rules/Refusal.js';
import {transactional} from '../../db/database.js';
import {sql} from '../../db/sql.js';

const lockedFor = ms =>
  new Refusal('account_locked', {values: {minutes: Math.ceil(ms / MINUTE_MS)}});

// Gives its refusal rather than throwing it, so that the failure is committed.
const judge = transactional(async (context, employeeCode, attempt, wrong) => {
  const {db, now} = context;
  const {failures, lockedUntil} = await db.one(sql`
    insert into lockouts (employee_code, tried_at) values (upper(${employeeCode}), ${now})
    on conflict (employee_code) do update set tried_at = excluded.tried_at
    returning failures, locked_until`);
  if (lockedUntil > now) {
    return lockedFor(Math.min(lockedUntil - now, LOCK_MS));
  }
  const result = await attempt(context);
  if (result) {
    return result;
  }
  const locks = failures + 1 >= FAILURES_TO_LOCK;
  await db.run(sql`
    update lockouts
    set failures = ${locks ? 0 : failures + 1}, locked_until = ${locks ? new Date(+now + LOCK_MS) : null}
    where employee_code = upper(${employeeCode})`);
  return locks ? lockedFor(LOCK_MS) : wrong;
});

/**
 * Tries a password or a code. Tries on one account take turns, so those sent at
 * once are all counted. When `attempt` gives nothing, that is a failure and `wrong` is thrown.
 */
export async function countedAttempt(context, employeeCode, attempt, wrong) {
  const outcome = await judge(context, employeeCode, attempt, wrong);
  if (outcome instanceof Refusal) {
    throw outcome;
  }
  return outcome;
}

export const clearLockout = ({db}, employeeCode) =>
  db.run(
    sql`delete from lockouts where employee_code = upper(${employeeCode})`,
  );
