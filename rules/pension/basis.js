import {addDays, addMonths, countDays} from '../dates.js';
import {basicPayHistory, valueOn} from '../pay/history.js';
import {findNonQualifying} from './qualifyingService.js';

const AVERAGED_MONTHS = 10;
// Divisible by 28, 29, 30 and 31, so that a day of any month is a whole number of parts.
const PARTS_OF_MONTH = 377_580;

/** The pay of the month that runs from `start` up to `nextStart`, times PARTS_OF_MONTH. */
function partsPaid(history, start, nextStart) {
  const starts = [
    start,
    ...history
      .map(({fromDate}) => fromDate)
      .filter(date => start < date && date < nextStart),
  ];
  const rupeeDays = starts.reduce(
    (total, date, index) =>
      total +
      valueOn(history, date) *
        (countDays(date, starts[index + 1] ?? nextStart) - 1),
    0,
  );
  return rupeeDays * (PARTS_OF_MONTH / (countDays(start, nextStart) - 1));
}

/** Rounded up to the rupee, or null unless the pay of every day is known. */
function averagePay(history, retirementDate) {
  const monthsBack = count => addMonths(addDays(retirementDate, 1), -count);
  if (valueOn(history, monthsBack(AVERAGED_MONTHS)) === undefined) {
    return null;
  }
  let parts = 0;
  for (let back = 1; back <= AVERAGED_MONTHS; back++) {
    parts += partsPaid(history, monthsBack(back), monthsBack(back - 1));
  }
  return Math.ceil(parts / (PARTS_OF_MONTH * AVERAGED_MONTHS));
}

/**
 * Everything that a sheet is worked out from, as plain data. `rates` are those in
 * force on the retirement date. What is not known is null, never zero.
 */
export function basisOf({employee, events, rates, earnedLeave, loans, today}) {
  const {dateOfBirth, joiningDate, retirementDate, pensionScheme} = employee;
  const history = basicPayHistory(events);
  return {
    workedOn: today,
    scheme: pensionScheme,
    dateOfBirth,
    joiningDate,
    retirementDate,
    nonQualifying: findNonQualifying(employee, events, today),
    lastPay: valueOn(history, retirementDate) ?? null,
    averagePay: averagePay(history, retirementDate),
    earnedLeave: earnedLeave ?? null,
    rates,
    loans: loans
      .filter(({outstanding}) => outstanding > 0)
      .map(({principal, outstanding}) => ({principal, outstanding})),
  };
}
