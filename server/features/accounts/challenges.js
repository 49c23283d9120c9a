import {randomInt, randomUUID} from 'node:crypto';
import {
  CODE_DIGITS,
  CODE_LIFE_MS,
  RESEND_WAIT_MS,
} from '@sevabahi/rules/accounts.js';
import {HOUR_MS, MINUTE_MS} from '@sevabahi/rules/dates.js';
import {Refusal} from '@sevabahi/rules/Refusal.js';
import {limitRate} from '../../db/rateLimit.js';
import {sql, valuesOf} from '../../db/sql.js';
import {countedAttempt} from './lockout.js';
import {hashSecret} from './sessions.js';

export const CHALLENGE_LIFE_MS = 30 * MINUTE_MS;

const PURPOSES = {
  signIn: {use: 'sign in to Sevabahi', messagesAnHour: 60},
  password: {use: 'set your Sevabahi password', messagesAnHour: 5},
};

const newCode = () =>
  String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');

// The id is stored only as a hash too, so the table alone can't be searched for the code.
const hashCode = (challengeId, code) => hashSecret(`${challengeId}:${code}`);

const limitMessages = (context, {purpose, employeeCode}) =>
  limitRate(context, `${purpose}:${employeeCode.toUpperCase()}`, {
    most: PURPOSES[purpose].messagesAnHour,
    windowMs: HOUR_MS,
    isSliding: purpose === 'password',
  });

async function sendCode({sms, log}, {purpose, mobile}, code) {
  if (!mobile) {
    return;
  }
  const text = `${code} is your code to ${PURPOSES[purpose].use}. It lasts ${CODE_LIFE_MS / MINUTE_MS} minutes. Do not share it.`;
  try {
    await sms.send({to: mobile, text});
  } catch (error) {
    log.error({err: error}, 'A one-time code could not be sent');
    // Telling a stranger that a reset failed would confirm the details they guessed.
    if (purpose === 'signIn') {
      throw new Refusal('sms_unavailable');
    }
  }
}

/** Without an `employee` nothing is sent, but the caller can't tell. */
export async function startChallenge(
  context,
  {purpose, employeeCode, employee},
) {
  await limitMessages(context, {purpose, employeeCode});
  const challengeId = randomUUID();
  const code = newCode();
  await context.db.run(
    sql`insert into challenges ${valuesOf({
      idHash: hashSecret(challengeId),
      purpose,
      employeeCode,
      employeeId: employee?.id ?? null,
      codeHash: hashCode(challengeId, code),
      sentAt: context.now,
      startedAt: context.now,
    })}`,
  );
  await sendCode(context, {purpose, mobile: employee?.mobile}, code);
  return challengeId;
}

const findChallenge = ({db, now}, challengeId) =>
  db.one(sql`
    select c.purpose, c.employee_code, c.sent_at, e.mobile
    from challenges c left join employees e on e.id = c.employee_id
    where c.id_hash = ${hashSecret(challengeId)} and c.started_at > ${new Date(now - CHALLENGE_LIFE_MS)}`);

const tooSoon = waitMs =>
  new Refusal('resend_too_soon', {values: {seconds: Math.ceil(waitMs / 1000)}});

export async function resendCode(context, {challengeId}) {
  const {db, now} = context;
  const challenge = await findChallenge(context, challengeId);
  if (!challenge) {
    throw new Refusal('challenge_expired');
  }
  const waitMs = RESEND_WAIT_MS - (now - challenge.sentAt);
  if (waitMs > 0) {
    throw tooSoon(waitMs);
  }
  await limitMessages(context, challenge);
  const code = newCode();
  const replaced = await db.run(sql`
    update challenges set code_hash = ${hashCode(challengeId, code)}, sent_at = ${now}
    where id_hash = ${hashSecret(challengeId)} and sent_at = ${challenge.sentAt}`);
  if (!replaced) {
    throw tooSoon(RESEND_WAIT_MS);
  }
  await sendCode(context, challenge, code);
  return {challengeId};
}

/** Uses up a right code and, in the same transaction, gives `onMet(context, {employeeId, employeeCode})`. */
export async function meetChallenge(
  context,
  purpose,
  {challengeId, code},
  onMet,
) {
  const wrong = new Refusal('wrong_credentials', {
    problems: {code: {code: 'wrong_code'}},
  });
  const challenge = await findChallenge(context, challengeId);
  if (challenge?.purpose !== purpose) {
    throw wrong;
  }
  async function attempt(inner) {
    const met = await inner.db.one(sql`
      delete from challenges
      where id_hash = ${hashSecret(challengeId)} and code_hash = ${hashCode(challengeId, code)}
        and employee_id is not null and sent_at > ${new Date(inner.now - CODE_LIFE_MS)}
      returning employee_id, employee_code`);
    return met && onMet(inner, met);
  }
  return countedAttempt(context, challenge.employeeCode, attempt, wrong);
}
