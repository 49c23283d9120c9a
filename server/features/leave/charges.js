import {laterOf} from '@sevabahi/rules/dates.js';
import {lengthOf, splitByPeriod} from '@sevabahi/rules/leavePeriods.js';
import {Refusal} from '@sevabahi/rules/Refusal.js';
import {sql} from '../../db/sql.js';
import {
  buildExplainedLinesInsert,
  selectAccountBalance,
} from '../../registers/leaveLedger.js';
import {selectLeaveType} from './types.js';

/** One JSON value: the {type, balance, openedOn} of the account that leave is charged to. */
export const selectChargedAccount = (employeeId, accountCode) => sql`(
  select json_build_object('type', ${selectLeaveType(accountCode)}, 'balance', balance, 'openedOn', opened_on)
  from (${selectAccountBalance(employeeId, accountCode)}) account)`;

/** The INSERT of one line for each period that the application's dates fall in, at the rate of `leave`. */
function buildDaysInsert(context, leave, application, {kind, sign, account}) {
  const {employeeId, accountCode, accountDays} = leave;
  const {leaveCode, leaveName, days} = leave.particulars;
  const factor = accountDays / days;
  const parts = splitByPeriod(account.type, application.particulars);
  return buildExplainedLinesInsert(context, {
    employeeId,
    leaveCode: accountCode,
    lines: parts.map(part => ({
      date: laterOf(part.fromDate, account.openedOn),
      change: sign * factor * lengthOf(part),
      kind,
      explanation: {
        code: factor === 1 ? 'leave' : 'leaveMultiple',
        values: {leaveCode, leaveName, factor, ...part},
      },
      applicationId: application.id,
    })),
  });
}

export function buildDebitInsert(context, leave, account) {
  // An administrator may have lowered the balance since the days were reserved.
  if (account.balance < leave.accountDays) {
    throw new Refusal('insufficient_balance', {
      values: {available: account.balance},
    });
  }
  return buildDaysInsert(context, leave, leave, {
    kind: 'leave',
    sign: -1,
    account,
  });
}

/** `request` is the joining report or the withdrawal that gives days of `leave` back. */
export async function creditBack(context, leave, request) {
  const account = await context.db.value(
    sql`select ${selectChargedAccount(leave.employeeId, leave.accountCode)}`,
  );
  const insert = buildDaysInsert(context, leave, request, {
    kind: 'givenBack',
    sign: 1,
    account,
  });
  await context.db.run(insert);
}
