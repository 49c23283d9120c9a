import {halfYearOf} from '@sevabahi/rules/dates.js';
import {
  joiningReportForm,
  leaveForm,
  leaveWithdrawalForm,
} from '@sevabahi/rules/forms/leave.js';
import {assessLeave, withinService} from '@sevabahi/rules/leave.js';
import {isUnpaid} from '@sevabahi/rules/leavePeriods.js';
import {sql} from '../../db/sql.js';
import {readLeaveBalances} from '../../registers/leaveLedger.js';
import {buildServiceEventInsert} from '../../registers/serviceBook.js';
import {attachFiles} from '../attachments/attachFiles.js';
import {settleEmployee} from '../leaveYear/settle.js';
import {buildDebitInsert, selectChargedAccount} from './charges.js';
import {givingBack} from './givingBack.js';
import {
  findSanctionedLeave,
  readStandingFor,
  selectLeaveRecords,
} from './queries.js';
import {findLeaveType} from './types.js';

async function assess(context, applicant, input, leaveRecords) {
  const {leaveCode, fromDate, toDate, reason, attachmentIds = []} = input;
  const standing = await readStandingFor(
    context,
    applicant,
    input,
    leaveRecords,
  );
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
      attachmentIds,
    },
    heldDates: `[${fromDate},${toDate}]`,
    accountCode: type.accountCode,
    accountDays,
  };
}

const SANCTION_INPUTS = sql`json_build_object(
  'payPercent', (select pay_percent from leave_types where code = a.leave_code),
  'account', ${selectChargedAccount(sql`a.employee_id`, sql`a.account_code`)})`;

function prepareSanction(context, applicant, application, {medical = false}) {
  // The retirement date may have been brought forward since.
  const outsideService = withinService(application.particulars, applicant);
  if (outsideService) {
    throw outsideService;
  }
  const {payPercent, account} = application.sanctionInputs;
  const debit =
    application.accountCode && buildDebitInsert(context, application, account);
  const {leaveCode, leaveName, fromDate, toDate, days} =
    application.particulars;
  const unpaid = isUnpaid({payPercent});
  const serviceEvent = buildServiceEventInsert(context, {
    employeeId: applicant.id,
    type: 'leave',
    effectiveDate: fromDate,
    details: {
      leaveCode,
      leaveName,
      toDate,
      days,
      // Leave without pay counts towards a pension only when it is sanctioned as medical.
      ...(unpaid && {medical, qualifying: medical}),
    },
    sourceRef: application.id,
  });
  return {
    writes: {debit, serviceEvent},
    particulars: unpaid ? {medical} : undefined,
  };
}

const attachApplicationFiles = (context, _, {id, particulars}) =>
  attachFiles(context, {type: 'application', id}, particulars.attachmentIds);

function listFollowUps({today}, {state, revision, particulars}) {
  const changesFiles =
    state === 'submitted' &&
    (revision > 1 || particulars.attachmentIds.length > 0);
  // Days reserved, taken or released in a period that has ended change its lapse and the next credit.
  const isInEndedPeriod = particulars.fromDate < halfYearOf(today).fromDate;
  return [
    changesFiles && attachApplicationFiles,
    isInEndedPeriod && settleEmployee,
  ].filter(Boolean);
}

async function background(context, applicant, application) {
  const {id, state, accountCode, accountDays, particulars} = application;
  const [leaveBalances, type, held] = await Promise.all([
    // Only while it waits: the officer who decided it may since have lost sight of these accounts.
    state === 'submitted' ? readLeaveBalances(context, applicant.id) : [],
    findLeaveType(context, particulars.leaveCode),
    state === 'sanctioned'
      ? findSanctionedLeave(context, applicant.id, id)
      : {},
  ]);
  const {heldSpan, daysGivenBack, givingBackId} = held;
  return {
    accountCode,
    accountDays,
    leaveBalances,
    unpaid: isUnpaid(type),
    heldSpan,
    daysGivenBack,
    givingBackId,
  };
}

export default {
  leave: {
    form: leaveForm,
    remarkField: 'officerRemark',
    selectAssessmentInputs: (employeeId, {leaveCode}) =>
      selectLeaveRecords(employeeId, leaveCode),
    assess,
    sanctionInputs: SANCTION_INPUTS,
    prepareSanction,
    listFollowUps,
    background,
    noticeValues: ({fromDate}) => ({fromDate}),
  },
  joiningReport: givingBack(joiningReportForm),
  leaveWithdrawal: givingBack(leaveWithdrawalForm),
};
