import {addDays, addMonths, earlierOf, isDate, laterOf} from '../dates.js';
import {POSTING_TYPES} from '../serviceBook.js';
import {partsOutside} from './periods.js';

const NO_END = '9999-12-31';

/** The period that an event itself states, if it has an end. */
export const statedPeriod = ({effectiveDate: fromDate, details: {toDate}}) =>
  isDate(toDate) && fromDate <= toDate ? {fromDate, toDate} : undefined;

/** The stated end of the posting held on a date: the latest to begin, of those still running. */
function endOfPostingOn(date, postings) {
  const running = postings.filter(
    ({fromDate, toDate}) => fromDate <= date && date <= toDate,
  );
  if (running.length === 0) {
    return NO_END;
  }
  const latest = running.map(({fromDate}) => fromDate).reduce(laterOf);
  return running
    .filter(({fromDate}) => fromDate === latest)
    .map(({toDate}) => toDate)
    .reduce(laterOf);
}

function assumedPeriod({type, effectiveDate: fromDate}, postings, months) {
  if (type !== 'payRevision' && !POSTING_TYPES.includes(type)) {
    return undefined;
  }
  const toDate = addDays(addMonths(fromDate, months), -1);
  const limit =
    type === 'payRevision' ? endOfPostingOn(fromDate, postings) : NO_END;
  return {fromDate, toDate: earlierOf(toDate, limit)};
}

/**
 * The runs of service that no event covers, up to the day the record was made.
 * A posting or pay revision with no end of its own covers `coverMonths`.
 */
export function findGaps(employee, events, coverMonths) {
  const covering = events.filter(
    ({type, struckOut}) => !struckOut && type !== 'loan',
  );
  const postings = covering
    .filter(({type}) => POSTING_TYPES.includes(type))
    .map(
      event =>
        statedPeriod(event) ?? {fromDate: event.effectiveDate, toDate: NO_END},
    );
  return partsOutside(
    {
      fromDate: employee.joiningDate,
      toDate: earlierOf(employee.recordedOn, employee.retirementDate),
    },
    covering.flatMap(
      event =>
        statedPeriod(event) ??
        assumedPeriod(event, postings, coverMonths) ??
        [],
    ),
  );
}
