import {addDays, addMonths, completedMonths, countDays} from '../dates.js';
import {isSuspension} from '../orders.js';
import {findSuspensions} from '../suspensions.js';
import {statedPeriod} from './gaps.js';
import {partsInside, partsOutside} from './periods.js';

const DAYS_IN_BORROWED_MONTH = 30;

const isGivenBack = ({details}) => details.kind === 'leaveGivenBack';

function isNonQualifying(event) {
  const {qualifying, leaveCode} = event.details;
  const isExtraordinary = event.type === 'leave' && leaveCode === 'EOL';
  return !isGivenBack(event) && (qualifying ?? !isExtraordinary) === false;
}

/** The period of imported leave that states `days` in place of an end date. */
function getPeriodFromDays({type, effectiveDate, details}, retirementDate) {
  const dayCount = Math.min(
    Math.floor(details.days),
    countDays(effectiveDate, retirementDate),
  );
  return type === 'leave' && dayCount >= 1
    ? {fromDate: effectiveDate, toDate: addDays(effectiveDate, dayCount - 1)}
    : undefined;
}

/** The periods of service that do not count, each day once. Leave given back counts again. */
export function findNonQualifying(employee, events, today) {
  const {joiningDate, retirementDate} = employee;
  const standing = events.filter(({struckOut}) => !struckOut);
  const givenBack = standing.filter(isGivenBack);
  const periods = standing
    .filter(event => isNonQualifying(event) && !isSuspension(event))
    .flatMap(event => {
      const period =
        statedPeriod(event) ?? getPeriodFromDays(event, retirementDate);
      const returned = givenBack
        .filter(({details}) => details.leaveApplicationId === event.sourceRef)
        .flatMap(other => statedPeriod(other) ?? []);
      return period ? partsOutside(period, returned) : [];
    });
  const suspensions = findSuspensions(employee, standing, today).filter(
    ({qualifying}) => qualifying === false,
  );
  return partsInside({fromDate: joiningDate, toDate: retirementDate}, [
    ...periods,
    ...suspensions,
  ]);
}

/** A period's length in calendar months and the days left over. */
export function lengthOf({fromDate, toDate}) {
  const months = completedMonths(fromDate, toDate);
  return {months, days: countDays(addMonths(fromDate, months), toDate)};
}

/** Subtracts as a pension clerk does: days from days and months from months, borrowing 30 days. */
export function qualifyingService({
  joiningDate,
  retirementDate,
  nonQualifying,
}) {
  let {months, days} = lengthOf({
    fromDate: joiningDate,
    toDate: retirementDate,
  });
  for (const lost of nonQualifying.map(lengthOf)) {
    months -= lost.months;
    days -= lost.days;
    if (days < 0) {
      months -= 1;
      days += DAYS_IN_BORROWED_MONTH;
    }
  }
  return months < 0
    ? {months: 0, days: 0, halfYears: 0}
    : {months, days, halfYears: Math.floor((months + 3) / 6)};
}
