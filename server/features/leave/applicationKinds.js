import {laterOf} from '@sevabahi/rules/dates.js';
import {leaveForm} from '@sevabahi/rules/forms/leave.js';
import {assessLeave} from '@sevabahi/rules/leave.js';
import {Refusal} from '@sevabahi/rules/Refusal.js';
import {fillText} from '@sevabahi/rules/texts/fillText.js';
import {
  addLedgerEntry,
  findLeaveBalance,
  readLeaveBalances,
} from '../../registers/leaveLedger.js';
import {addServiceEvent} from '../../registers/serviceBook.js';
import {readStanding} from './queries.js';

async function assess(context, applicant, input) {
  const {leaveCode, fromDate, toDate, reason} = input;
  const standing = await readStanding(context, applicant, {fromDate, toDate});
  const {type, days, accountDays, refusal} = assessLeave(input, standing);
  if (refusal) {
    throw refusal;
  }
  return {
    particulars: {
      leaveCode,
      leaveName: type.name,
      fromDate,
      toDate,
      days,
      reason,
      attachmentIds: [],
    },
    heldDates: `[${fromDate},${toDate}]`,
    accountCode: type.accountCode,
    accountDays,
  };
}

async function debitAccount(
  context,
  {id, employeeId, accountCode, accountDays, particulars},
) {
  // An administrator may have lowered the balance since the days were reserved.
  const {balance = 0, openedOn} =
    (await findLeaveBalance(context, employeeId, accountCode)) ?? {};
  if (balance < accountDays) {
    throw new Refusal('insufficient_balance', {values: {available: balance}});
  }
  await addLedgerEntry(context, {
    employeeId,
    leaveCode: accountCode,
    date: laterOf(particulars.fromDate, openedOn),
    change: -accountDays,
    kind: 'leave',
    reason: fillText(
      '{{leaveName}}, {{fromDate, date}} to {{toDate, date}}',
      particulars,
    ),
    applicationId: id,
  });
}

async function sanction(context, applicant, application) {
  if (application.accountCode) {
    await debitAccount(context, application);
  }
  const {leaveCode, leaveName, fromDate, toDate, days} =
    application.particulars;
  await addServiceEvent(context, {
    employeeId: applicant.id,
    type: 'leave',
    effectiveDate: fromDate,
    details: {leaveCode, leaveName, toDate, days},
    sourceRef: application.id,
  });
}

export default {
  leave: {
    form: leaveForm,
    remarkField: 'officerRemark',
    assess,
    sanction,
    background: async (context, applicant, {accountCode, accountDays}) => ({
      accountCode,
      accountDays,
      leaveBalances: await readLeaveBalances(context, applicant.id),
    }),
    noticeValues: ({fromDate}) => ({fromDate}),
  },
};
