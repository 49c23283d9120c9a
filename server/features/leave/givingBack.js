import {assessGivingBack} from '@sevabahi/rules/leave.js';
import {Refusal} from '@sevabahi/rules/Refusal.js';
import {sql} from '../../db/sql.js';
import {addServiceEvent} from '../../registers/serviceBook.js';
import {reconcileLeaveAccounts} from '../leaveYear/serviceDates.js';
import {creditBack} from './charges.js';
import {findSanctionedLeave} from './queries.js';

async function assess(context, applicant, input) {
  const {leaveApplicationId, rejoinedOn, reason} = input;
  const leave = await findSanctionedLeave(
    context,
    applicant.id,
    leaveApplicationId,
  );
  if (!leave?.heldSpan) {
    throw new Refusal(leave ? 'no_leave_to_give_back' : 'not_found');
  }
  // With one request at a time, the dates worked out here still hold when it is decided.
  if (leave.givingBackId) {
    throw new Refusal('already_giving_back');
  }
  const {refusal, ...givenBack} = assessGivingBack(leave.heldSpan, rejoinedOn);
  if (refusal) {
    throw refusal;
  }
  const {leaveCode, leaveName} = leave.particulars;
  return {
    particulars: {
      leaveApplicationId,
      leaveCode,
      leaveName,
      heldSpan: leave.heldSpan,
      rejoinedOn,
      ...givenBack,
      reason,
    },
  };
}

async function giveLeaveBack(context, applicant, request) {
  const {leaveApplicationId, leaveCode, leaveName, fromDate, toDate, days} =
    request.particulars;
  const leave = await findSanctionedLeave(
    context,
    applicant.id,
    leaveApplicationId,
  );
  await context.db.run(sql`
    update applications set held_dates = daterange(lower(held_dates), ${fromDate})
    where id = ${leaveApplicationId}`);
  if (leave.accountCode) {
    await creditBack(context, leave, request);
  }
  await addServiceEvent(context, {
    employeeId: applicant.id,
    type: 'leave',
    effectiveDate: fromDate,
    details: {
      kind: 'leaveGivenBack',
      leaveCode,
      leaveName,
      toDate,
      days,
      leaveApplicationId,
    },
    sourceRef: request.id,
  });
  await reconcileLeaveAccounts(context, applicant);
}

/** A kind of application that gives sanctioned leave back. Its `form` says whether all of it goes. */
export const givingBack = form => ({
  form,
  remarkField: 'officerRemark',
  assess,
  listFollowUps: (_, {state}) =>
    state === 'sanctioned' ? [giveLeaveBack] : [],
  background: () => ({}),
  noticeValues: ({fromDate}) => ({fromDate}),
});
