import {addDays, earlierOf, laterOf} from '../dates.js';

// A period is {fromDate, toDate}, with both days included.

const byStart = (a, b) => (a.fromDate < b.fromDate ? -1 : 1);

/** The runs of days in `whole` that none of `periods` touches, in order. */
export function partsOutside(whole, periods) {
  const parts = [];
  let reached = addDays(whole.fromDate, -1);
  function skipTo(toDate) {
    if (reached < toDate) {
      parts.push({fromDate: addDays(reached, 1), toDate});
    }
  }
  for (const {fromDate, toDate} of [...periods].sort(byStart)) {
    if (reached < fromDate) {
      skipTo(earlierOf(addDays(fromDate, -1), whole.toDate));
    }
    reached = laterOf(reached, toDate);
  }
  skipTo(whole.toDate);
  return parts;
}

/** The runs of days in `whole` that any of `periods` touches, each day once. */
export const partsInside = (whole, periods) =>
  partsOutside(whole, partsOutside(whole, periods));
