import {addDays, earlierOf, isDate} from './dates.js';
import {isSuspension} from './orders.js';

const isReinstatement = ({type, details}) =>
  type === 'disciplinary' && details.kind === 'reinstatement';

/**
 * Returns the employee's periods of suspension as {fromDate, toDate, qualifying}.
 * `events` are in book order, without struck-out ones. A period ends on the earliest
 * of its stated end, the day before the next reinstatement, and retirement.
 */
export function findSuspensions({status, retirementDate}, events, today) {
  return events.filter(isSuspension).flatMap(suspension => {
    const {effectiveDate: fromDate, details, source} = suspension;
    const reinstatement = events
      .slice(events.indexOf(suspension))
      .find(isReinstatement);
    const endDates = [
      details.toDate,
      reinstatement && addDays(reinstatement.effectiveDate, -1),
    ].filter(isDate);
    // A legacy suspension, or one lifted by editing the status, ended on an unknown date.
    const isOngoing =
      source === 'live' && (status !== 'active' || fromDate > today);
    const toDate = endDates.reduce(earlierOf, retirementDate);
    return (endDates.length > 0 || isOngoing) && fromDate <= toDate
      ? {fromDate, toDate, qualifying: details.qualifying}
      : [];
  });
}
