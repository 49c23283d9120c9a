import {laterOf} from '@sevabahi/rules/dates.js';
import {lengthOf, splitByPeriod} from '@sevabahi/rules/leavePeriods.js';
import {Refusal} from '@sevabahi/rules/Refusal.js';
import {
  addExplainedLines,
  findLeaveBalance,
} from '../../registers/leaveLedger.js';

/** One line for each period that the application's dates fall in, at the rate of `leave`. */
async function enterDays(
  context,
  leave,
  application,
  {kind, sign, openedOn, types},
) {
  const {employeeId, accountCode, accountDays} = leave;
  const {leaveCode, leaveName, days} = leave.particulars;
  const factor = accountDays / days;
  const type = types.find(({code}) => code === accountCode);
  const lines = splitByPeriod(type, application.particulars).map(part => ({
    date: laterOf(part.fromDate, openedOn),
    change: sign * factor * lengthOf(part),
    kind,
    explanation: {
      code: factor === 1 ? 'leave' : 'leaveMultiple',
      values: {leaveCode, leaveName, factor, ...part},
    },
    applicationId: application.id,
  }));
  await addExplainedLines(context, [
    {employeeId, leaveCode: accountCode, lines},
  ]);
}

export async function debitLeave(context, leave, {types, balances}) {
  // An administrator may have lowered the balance since the days were reserved.
  const {balance = 0, openedOn} =
    balances.find(({leaveCode}) => leaveCode === leave.accountCode) ?? {};
  if (balance < leave.accountDays) {
    throw new Refusal('insufficient_balance', {values: {available: balance}});
  }
  await enterDays(context, leave, leave, {
    kind: 'leave',
    sign: -1,
    openedOn,
    types,
  });
}

/** `request` is the joining report or the withdrawal that gives days of `leave` back. */
export async function creditBack(context, leave, request, types) {
  const {openedOn} = await findLeaveBalance(
    context,
    leave.employeeId,
    leave.accountCode,
  );
  await enterDays(context, leave, request, {
    kind: 'givenBack',
    sign: 1,
    types,
    openedOn,
  });
}
