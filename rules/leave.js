import {addDays, countDays, overlaps} from './dates.js';
import {daysWithin, lengthOf} from './leavePeriods.js';
import {carryThrough} from './leaveYear.js';
import {Refusal} from './Refusal.js';

const refuse = (code, field, values) => new Refusal(code, {field, values});

export const withinService = (
  {fromDate, toDate},
  {joiningDate, retirementDate},
) =>
  (fromDate < joiningDate &&
    refuse('leave_before_joining', 'fromDate', {joiningDate})) ||
  (toDate > retirementDate &&
    refuse('leave_after_retirement', 'toDate', {retirementDate}));

function freeDates(leave, {heldSpans}) {
  const span = heldSpans.find(held => overlaps(held, leave));
  return (
    span &&
    refuse('leave_overlap', 'fromDate', {
      fromDate: span.fromDate,
      toDate: span.toDate,
    })
  );
}

const enoughBalance = ({balanceAfter, available}) =>
  balanceAfter < 0 && refuse('insufficient_balance', 'toDate', {available});

/** Days are charged to the period that they fall in, so today's balance is not the only limit. */
function enoughInEachPeriod(leave, {periods}) {
  const {accountCode, debitFactor} = leave.type;
  const own = periods[accountCode] ?? [];
  const before = carryThrough(own);
  const after = carryThrough(
    own.map(period => ({
      change: period.change - debitFactor * daysWithin(leave, period),
      limit: period.limit,
    })),
  );
  const short = before.findIndex(
    ({left}, index) => after[index].left < Math.min(left, 0),
  );
  return (
    short >= 0 &&
    refuse('insufficient_balance', 'toDate', {
      available: Math.max(before[short].left, 0),
      periodEnd: own[short].toDate,
    })
  );
}

/** Applications of one type that follow each other without a break make one spell. */
function withinOneSpell({type, fromDate, toDate}, {heldSpans}) {
  const max = type.maxDaysAtATime;
  if (max === null) {
    return false;
  }
  function reach(date, step, near, far) {
    const next = addDays(date, step);
    const span = heldSpans.find(
      held => held.leaveCode === type.code && held[near] === next,
    );
    return span ? reach(span[far], step, near, far) : date;
  }
  const days = countDays(
    reach(fromDate, -1, 'toDate', 'fromDate'),
    reach(toDate, 1, 'fromDate', 'toDate'),
  );
  return days > max && refuse('leave_too_long', 'toDate', {max});
}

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
  enoughInEachPeriod,
  withinOneSpell,
  withinCareer,
];

/**
 * Works out what a leave request costs and whether it may be made. The form and
 * the server both ask this, of the same `standing`: the employee's leave types,
 * balances, periods, held dates, career totals and dates of service.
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

/**
 * The days of sanctioned leave, `held`, that go back: those from the day of
 * rejoining, or all of them when there is none and the leave is withdrawn.
 */
export function assessGivingBack(held, rejoinedOn) {
  if (rejoinedOn && (rejoinedOn <= held.fromDate || rejoinedOn > held.toDate)) {
    return {refusal: refuse('rejoining_outside_leave', 'rejoinedOn', held)};
  }
  const span = {fromDate: rejoinedOn ?? held.fromDate, toDate: held.toDate};
  return {...span, days: lengthOf(span)};
}
