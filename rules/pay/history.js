// A history is a list of {fromDate, value}, oldest first. Each value holds until the next.

/** The value in force on a date, or undefined before the first. */
export function valueOn(history, date) {
  for (let index = history.length - 1; index >= 0; index--) {
    if (history[index].fromDate <= date) {
      return history[index].value;
    }
  }
}

const inBookOrder = (a, b) =>
  a.effectiveDate === b.effectiveDate
    ? a.seq - b.seq
    : a.effectiveDate < b.effectiveDate
      ? -1
      : 1;

/** Basic pay over time, from ServiceEvents in any order. Of two on one date, the later entry holds. */
export const basicPayHistory = events =>
  events
    .filter(({details, struckOut}) => !struckOut && details.basicPay > 0)
    .sort(inBookOrder)
    .map(({effectiveDate, details}) => ({
      fromDate: effectiveDate,
      value: Number(details.basicPay),
    }));
