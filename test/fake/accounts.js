import {randomInt, randomUUID} from 'node:crypto';
import {
  CODE_LIFE_MS,
  FAILURES_TO_LOCK,
  LOCK_MS,
  SESSION_IDLE_MS,
} from '@sevabahi/rules/accounts.js';
import {MINUTE_MS} from '@sevabahi/rules/dates.js';
import {codeForm, signInForm} from '@sevabahi/rules/forms/accounts.js';
import {readForm} from '@sevabahi/rules/forms/checkForm.js';
import {Refusal} from '@sevabahi/rules/Refusal.js';

/** The fake server's sign-in: its lockout, its one-time codes and its idle sessions. */
export function createAccounts(employees, clock) {
  const challenges = new Map();
  const sessions = new Map();
  const lockouts = new Map();

  function attempt(employeeCode, isRight) {
    const lockout = lockouts.get(employeeCode) ?? {failures: 0, until: 0};
    lockouts.set(employeeCode, lockout);
    const open = lockout.until <= clock.now();
    if (open && !isRight && ++lockout.failures === FAILURES_TO_LOCK) {
      Object.assign(lockout, {failures: 0, until: +clock.now() + LOCK_MS});
    }
    const minutes = Math.ceil((lockout.until - clock.now()) / MINUTE_MS);
    if (minutes > 0) {
      throw new Refusal('account_locked', {values: {minutes}});
    }
    if (!isRight) {
      throw new Refusal('wrong_credentials');
    }
  }

  function startSession(employee) {
    const token = randomUUID();
    sessions.set(token, {employee, seenAt: clock.now()});
    return {token, employeeId: employee.id};
  }

  return {
    startSession,
    lastCode: ({id}) =>
      [...challenges.values()].findLast(({employee}) => employee.id === id)
        .code,

    authenticate({authorization, 'x-background': background}) {
      const session = sessions.get(authorization?.replace('Bearer ', ''));
      if (!session || clock.now() - session.seenAt >= SESSION_IDLE_MS) {
        throw new Refusal('session_expired');
      }
      session.seenAt = background ? session.seenAt : clock.now();
      return session.employee;
    },

    publicRoutes: {
      'GET /health': () => ({}),
      'POST /auth/login'(body) {
        const {employeeCode, password} = readForm(signInForm, body);
        const employee = employees.find(e => e.employeeCode === employeeCode);
        attempt(employeeCode, employee?.password === password);
        const challengeId = randomUUID();
        const code = String(randomInt(100_000, 1_000_000));
        challenges.set(challengeId, {employee, code, sentAt: clock.now()});
        return {challengeId};
      },
      'POST /auth/otp'(body) {
        const given = readForm(codeForm, body);
        if (!challenges.has(given.challengeId)) {
          throw new Refusal('challenge_expired');
        }
        const {employee, code, sentAt} = challenges.get(given.challengeId);
        const isRight =
          code === given.code && clock.now() - sentAt < CODE_LIFE_MS;
        attempt(employee.employeeCode, isRight);
        challenges.delete(given.challengeId);
        lockouts.delete(employee.employeeCode);
        return startSession(employee);
      },
    },
  };
}
