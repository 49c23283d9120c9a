import {Refusal} from '@sevabahi/rules/Refusal.js';
import {sql} from '../../db/sql.js';
import {meetChallenge, startChallenge} from './challenges.js';
import {clearLockout, countedAttempt} from './lockout.js';
import {hashPassword, isPassword, savePasswordHash} from './passwords.js';
import {endOtherSessions, startSession} from './sessions.js';

const findAccount = ({db}, employeeCode) =>
  db.one(sql`
    select e.id, e.mobile, e.date_of_birth, a.password_hash, a.reset_blocked_until
    from employees e left join accounts a on a.employee_id = e.id
    where upper(e.employee_code) = upper(${employeeCode})`);

export async function checkPassword(context, {employeeCode, password}) {
  const employee = await findAccount(context, employeeCode);
  const isRight = await isPassword(password, employee?.passwordHash);
  await countedAttempt(
    context,
    employeeCode,
    () => isRight,
    new Refusal('wrong_credentials'),
  );
  return {
    challengeId: await startChallenge(context, {
      purpose: 'signIn',
      employeeCode,
      employee,
    }),
    mobileEnding: employee.mobile.slice(-4),
  };
}

export const completeSignIn = (context, input) =>
  meetChallenge(
    context,
    'signIn',
    input,
    async (inner, {employeeId, employeeCode}) => {
      await clearLockout(inner, employeeCode);
      return {token: await startSession(inner, employeeId), employeeId};
    },
  );

export async function requestPassword(context, {employeeCode, dateOfBirth}) {
  const account = await findAccount(context, employeeCode);
  const mayReset =
    account?.dateOfBirth === dateOfBirth &&
    !(account.resetBlockedUntil > context.now);
  const employee = mayReset ? account : null;
  return {
    challengeId: await startChallenge(context, {
      purpose: 'password',
      employeeCode,
      employee,
    }),
  };
}

async function replacePassword(context, employeeId, password) {
  await savePasswordHash(context, employeeId, await hashPassword(password));
  await endOtherSessions(context, employeeId);
  return {};
}

export const setPassword = (context, input) =>
  meetChallenge(context, 'password', input, (inner, {employeeId}) =>
    replacePassword(inner, employeeId, input.password),
  );

export async function changePassword(context, {currentPassword, password}) {
  const {id, employeeCode} = context.actor;
  const {passwordHash} = await findAccount(context, employeeCode);
  const isRight = await isPassword(currentPassword, passwordHash);
  const wrong = new Refusal('wrong_password', {field: 'currentPassword'});
  return countedAttempt(
    context,
    employeeCode,
    inner => isRight && replacePassword(inner, id, password),
    wrong,
  );
}
