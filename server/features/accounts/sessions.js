import {hash, randomBytes} from 'node:crypto';
import {SESSION_IDLE_MS} from '@sevabahi/rules/accounts.js';
import {Refusal} from '@sevabahi/rules/Refusal.js';
import {sql, when, withWrites} from '../../db/sql.js';
import {EMPLOYEE, EMPLOYEE_ALIASES} from '../../registers/employees.js';

// Writing the last-seen time on every request would turn each read into a write.
const LAST_SEEN_STEP_MS = 5000;

export const hashSecret = secret => hash('sha256', secret, 'buffer');

export async function startSession({db, now}, employeeId) {
  const token = randomBytes(32).toString('base64url');
  await db.run(
    sql`insert into sessions values (${hashSecret(token)}, ${employeeId}, ${now})`,
  );
  return token;
}

/** An Employee with the offices that they run on `today`, selected from `employees e`. */
export const actorColumns = today => sql`
  ${EMPLOYEE},
  case when e.role = 'officer' and e.status = 'active'
    then e.office_id || array(
      select office_id from additional_charges
      where employee_id = e.id and ${today} between from_date and to_date)
    else '{}' end as officer_of`;

/** The actor's fields as SQL values, for a route's `prefetch`. */
export const SESSION_ACTOR = {
  id: sql`actor.id`,
  officeId: sql`actor."officeId"`,
  officerOf: sql`actor."officerOf"`,
};

function findSession({db, now, today}, tokenHash, {background, prefetch}) {
  const isLive = sql`token_hash = ${tokenHash} and last_seen_at > ${new Date(now - SESSION_IDLE_MS)}`;
  // The commit is asynchronous, so a read never waits for the disk. If a database
  // crash loses the update, the session only expires sooner.
  const lastSeenUpdate = sql`
    update sessions set last_seen_at = ${now}
    where ${isLive} and last_seen_at <= ${new Date(now - LAST_SEEN_STEP_MS)}
    returning set_config('synchronous_commit', 'off', true)`;
  // "offset 0" computes the actor's fields once, however often `prefetch` uses them.
  return db.one(sql`
    ${when(!background, withWrites({lastSeenUpdate}))}
    select to_json(actor) as actor ${when(prefetch, sql`, prefetched.*`)} from (
      select ${actorColumns(today)} from employees e
      where id = (select employee_id from sessions where ${isLive}) offset 0
    ) actor (${EMPLOYEE_ALIASES}, "officerOf")
    ${when(prefetch, sql`left join lateral (${prefetch}) prefetched on true`)}`);
}

/**
 * Returns the actor, with their current role, office and status, and sets `context.tokenHash`.
 * `options.prefetch` is a SELECT of one row to read in the same statement, into `context.prefetched`.
 */
export async function authenticate(context, token, options) {
  const tokenHash = token && hashSecret(token);
  const session = token && (await findSession(context, tokenHash, options));
  if (!session) {
    throw new Refusal('session_expired');
  }
  context.tokenHash = tokenHash;
  context.prefetched = options.prefetch && session;
  return session.actor;
}

export async function endSession({db, tokenHash}) {
  await db.run(sql`delete from sessions where token_hash = ${tokenHash}`);
}

/** Ends every session of the employee but the caller's own, and every sign-in under way. */
export async function endOtherSessions({db, tokenHash = null}, employeeId) {
  await db.run(
    sql`delete from sessions where employee_id = ${employeeId} and token_hash is distinct from ${tokenHash}`,
  );
  await db.run(sql`delete from challenges where employee_id = ${employeeId}`);
}
