import {
  joiningReportForm,
  leaveForm,
  leaveWithdrawalForm,
} from '@sevabahi/rules/forms/leave.js';
import {assessLeave} from '@sevabahi/rules/leave.js';
import {isUnpaid} from '@sevabahi/rules/leavePeriods.js';
import {sql} from '../../db/sql.js';
import {readLeaveBalances} from '../../registers/leaveLedger.js';
import {addServiceEvent} from '../../registers/serviceBook.js';
import {settleEmployee} from '../leaveYear/settle.js';
import {debitLeave} from './charges.js';
import {givingBack} from './givingBack.js';
import {findHeldLeave, readStanding} from './queries.js';
import {findLeaveType} from './types.js';

async function assess(context, applicant, input) {
  const {leaveCode, fromDate, toDate, reason} = input;
  const standing = await readStanding(context, applicant, {toDate});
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

async function sanction(context, applicant, application, {medical = false}) {
  if (application.accountCode) {
    await debitLeave(context, application);
  }
  const {leaveCode, leaveName, fromDate, toDate, days} =
    application.particulars;
  // Leave without pay counts towards a pension only when it is sanctioned as medical.
  const forPension = isUnpaid(await findLeaveType(context, leaveCode)) && {
    medical,
    qualifying: medical,
  };
  await addServiceEvent(context, {
    employeeId: applicant.id,
    type: 'leave',
    effectiveDate: fromDate,
    details: {leaveCode, leaveName, toDate, days, ...forPension},
    sourceRef: application.id,
  });
}

async function background(context, applicant, application) {
  const {id, accountCode, accountDays, particulars} = application;
  const [leaveBalances, type, held, qualifying] = await Promise.all([
    readLeaveBalances(context, applicant.id),
    findLeaveType(context, particulars.leaveCode),
    findHeldLeave(context, applicant.id, id),
    context.db.value(sql`
      select details -> 'qualifying' from service_events
      where employee_id = ${applicant.id} and source_ref = ${id} and not struck_out`),
  ]);
  return {
    accountCode,
    accountDays,
    leaveBalances,
    unpaid: isUnpaid(type),
    qualifying: qualifying ?? null,
    heldSpan: held?.heldSpan ?? null,
    givingBackId: held?.givingBackId ?? null,
  };
}

export default {
  leave: {
    form: leaveForm,
    remarkField: 'officerRemark',
    assess,
    sanction,
    // Days reserved, taken or released in a period that has ended change what lapsed in it.
    afterChange: settleEmployee,
    background,
    noticeValues: ({fromDate}) => ({fromDate}),
  },
  joiningReport: givingBack(joiningReportForm),
  leaveWithdrawal: givingBack(leaveWithdrawalForm),
};
