import {addDays, addMonths, earlierOf, laterOf} from './dates.js';
import {carryLimit, lengthOf, periodOf, splitByPeriod} from './leavePeriods.js';
import {joiningLine} from './leaveYear.js';

// Someone who joined earlier has a paper account, whose balance must be brought forward.
export const RECENT_JOINING_MONTHS = 6;

const JOINING_CODES = ['joining', 'joiningChanged'];
const RETIREMENT_CODES = ['leaveAfterRetirement', 'leaveBeforeRetirement'];

const filterByCode = (lines, codes) =>
  lines.filter(({explanation}) => codes.includes(explanation?.code));

/** Returns one adjustment for each period in which `expected` and `written` have different sums. */
function diffByPeriod(type, expected, written) {
  const adjustments = new Map();
  const negated = written.map(({date, change}) => ({date, change: -change}));
  for (const {date, change} of [...expected, ...negated]) {
    const {fromDate} = periodOf(type, date);
    const subtotal = adjustments.get(fromDate)?.change ?? 0;
    adjustments.set(fromDate, {
      date,
      change: subtotal + change,
      kind: 'adjustment',
    });
  }
  return [...adjustments.values()].filter(({change}) => change !== 0);
}

/** The credit for joining on `joinedOn`, less the regular credits that follow the account's opening. */
function getJoiningCredits({type, openedOn, retirementDate}, joinedOn) {
  const getCreditFrom = date => joiningLine(type, date, retirementDate).change;
  const span = {
    fromDate: earlierOf(joinedOn, openedOn),
    toDate: laterOf(joinedOn, openedOn),
  };
  return splitByPeriod(type, span).map(part => {
    const period = periodOf(type, part.fromDate);
    const earnedDays =
      joinedOn > period.toDate
        ? 0
        : getCreditFrom(laterOf(period.fromDate, joinedOn));
    const creditedDays =
      period.fromDate > openedOn ? getCreditFrom(period.fromDate) : 0;
    // No lapse is written for a period before the opening, so its limit applies here.
    const limit = period.toDate < openedOn ? carryLimit(type, period) : null;
    return {
      date: laterOf(period.fromDate, openedOn),
      change: Math.min(earnedDays, limit ?? Infinity) - creditedDays,
    };
  });
}

function getJoiningAdjustments(account, joiningOrderDates) {
  const {type, openedOn, lines} = account;
  const written = filterByCode(lines, JOINING_CODES);
  if (written.length === 0) {
    return [];
  }
  const joinedOn = joiningOrderDates.find(
    date =>
      addMonths(openedOn, -RECENT_JOINING_MONTHS) <= date &&
      date <= addMonths(openedOn, RECENT_JOINING_MONTHS),
  );
  const expected = joinedOn ? getJoiningCredits(account, joinedOn) : [];
  return diffByPeriod(type, expected, written).map(line => ({
    ...line,
    explanation: {code: 'joiningChanged', values: {}},
  }));
}

function getRetirementAdjustments(account) {
  const {type, openedOn, retirementDate, lines, sanctionedLeave} = account;
  const expected = sanctionedLeave
    .filter(({toDate}) => toDate > retirementDate)
    .flatMap(({fromDate, toDate, factor}) =>
      splitByPeriod(type, {
        fromDate: laterOf(fromDate, addDays(retirementDate, 1)),
        toDate,
      }).map(part => ({
        date: laterOf(part.fromDate, openedOn),
        change: factor * lengthOf(part),
      })),
    );
  const written = filterByCode(lines, RETIREMENT_CODES);
  return diffByPeriod(type, expected, written).map(line => ({
    ...line,
    explanation: {
      code: line.change > 0 ? 'leaveAfterRetirement' : 'leaveBeforeRetirement',
      values: {toDate: retirementDate},
    },
  }));
}

/**
 * Returns the ledger lines that reconcile an account with the current dates of service.
 *
 *   account            type, openedOn, retirementDate, its ledger `lines`, and the
 *                      `sanctionedLeave` charged to it as {fromDate, toDate, factor}
 *   joiningOrderDates  of the joining orders in effect, oldest first
 */
export const getServiceDateAdjustments = (account, joiningOrderDates) => [
  ...getJoiningAdjustments(account, joiningOrderDates),
  ...getRetirementAdjustments(account),
];
