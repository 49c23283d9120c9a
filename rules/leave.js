import {countDays, overlaps} from './dates.js';
import {Refusal} from './Refusal.js';

const refuse = (code, field, values) => new Refusal(code, {field, values});

const withinService = ({fromDate, toDate}, {joiningDate, retirementDate}) =>
  (fromDate < joiningDate &&
    refuse('leave_before_joining', 'fromDate', {joiningDate})) ||
  (toDate > retirementDate &&
    refuse('leave_after_retirement', 'toDate', {retirementDate}));

function freeDates(leave, {heldSpans}) {
  const span = heldSpans.find(held => overlaps(held, leave));
  return span && refuse('leave_overlap', 'fromDate', span);
}

const enoughBalance = ({balanceAfter, available}) =>
  balanceAfter < 0 && refuse('insufficient_balance', 'toDate', {available});

const withinOneSpell = ({days, type: {maxDaysAtATime: max}}) =>
  max !== null && days > max && refuse('leave_too_long', 'toDate', {max});

function withinCareer({days, type}, {careerDays}) {
  const left = type.maxDaysInCareer - (careerDays[type.code] ?? 0);
  return (
    type.maxDaysInCareer !== null &&
    days > left &&
    refuse('leave_career_limit', 'toDate', {left: Math.max(left, 0)})
  );
}

const CHECKS = [
  withinService,
  freeDates,
  enoughBalance,
  withinOneSpell,
  withinCareer,
];

/**
 * Works out what a leave request costs and whether it may be made. The form and
 * the server both ask this, of the same `standing`: the employee's leave types,
 * balances, held dates, career totals and dates of service.
 */
export function assessLeave({leaveCode, fromDate, toDate}, standing) {
  const type = standing.types.find(({code}) => code === leaveCode);
  if (!type) {
    return {refusal: refuse('unknown_leave_type', 'leaveCode')};
  }
  const days = countDays(fromDate, toDate);
  const leave = {type, fromDate, toDate, days, accountDays: 0};
  if (type.accountCode) {
    const account = standing.balances.find(
      balance => balance.leaveCode === type.accountCode,
    );
    leave.accountDays = days * type.debitFactor;
    leave.available = account?.available ?? 0;
    leave.balanceAfter = leave.available - leave.accountDays;
  }
  const refusal = CHECKS.map(check => check(leave, standing)).find(Boolean);
  return {...leave, refusal};
}
