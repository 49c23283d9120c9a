import {daysInMonth, earlierOf, laterOf} from '../dates.js';
import {valueOn} from './history.js';

/** The parts of pay that follow from the registers, in the order that `amounts` lists them. */
export const PAY_PARTS = [
  'basic',
  'dearnessAllowance',
  'houseRent',
  'pensionContribution',
];

const calendars = new Map();

/** Every date of a month. A pay run asks this for each employee, so it is kept. */
export function datesOf(month) {
  if (!calendars.has(month)) {
    calendars.set(
      month,
      Array.from(
        {length: daysInMonth(month)},
        (_, index) => `${month}-${String(index + 1).padStart(2, '0')}`,
      ),
    );
  }
  return calendars.get(month);
}

/** The first date after `date` on which a history changes, or `limit` if that is sooner. */
function nextChange(history, date, limit) {
  for (const {fromDate} of history) {
    if (fromDate > date) {
      return earlierOf(fromDate, limit);
    }
  }
  return limit;
}

const dayOf = date => Number(date.slice(8));

// Whole numbers throughout, so that half a rupee is exactly half and rounds up.
const hundredths = (percent = 0) => Math.round(percent * 100);

/**
 * What the registers say is due for a month: {amounts}, or {missing} as a refusal's
 * code and values. Days count by the calendar.
 *
 *   record  joiningDate, retirementDate, the histories `basicPay` and `postings`
 *           (of office ids), and `leave` as {fromDate, toDate, payPercent}s
 *   rates   the histories of PAY_RATES, and `houseRent` by office id
 *   terms   the month, whether the employee `contributes` to a pension fund, the
 *           `officeId` for days before the first posting, and optionally `officeOverrides`,
 *           from a posting's date to the office that an administrator's edit put in its place
 */
export function calculateMonthlyPay(record, rates, terms) {
  const {month, officeId, officeOverrides, contributes} = terms;
  const {basicPay, leave} = record;
  const postings = officeOverrides
    ? record.postings.map(({fromDate, value}) => ({
        fromDate,
        value: officeOverrides[fromDate] ?? value,
      }))
    : record.postings;
  const dates = datesOf(month);
  // Only compared and subtracted, so it may be the 32nd.
  const dayAfter = date =>
    date < dates.at(-1) ? dates[dayOf(date)] : `${month}-${dates.length + 1}`;
  const lastDate = earlierOf(record.retirementDate, dates.at(-1));

  // Each percentage is averaged over the month, weighted by the pay earned under it.
  let earned = 0;
  let dearness = 0;
  let houseRent = 0;
  let contribution = 0;
  let date = laterOf(record.joiningDate, dates[0]);
  while (date <= lastDate) {
    const pay = valueOn(basicPay, date);
    const dearnessRate = valueOn(rates.dearnessAllowance, date);
    if (pay === undefined || dearnessRate === undefined) {
      const code = pay === undefined ? 'no_basic_pay' : 'no_dearness_rate';
      return {missing: {code, values: {date}}};
    }
    const rents = rates.houseRent[valueOn(postings, date) ?? officeId] ?? [];

    // Each turn takes the days up to the next change of any kind.
    let next = dayAfter(lastDate);
    for (const history of [
      basicPay,
      postings,
      rents,
      rates.dearnessAllowance,
      rates.pensionContribution,
    ]) {
      next = nextChange(history, date, next);
    }
    let payPercent = 100;
    for (const span of leave) {
      if (span.fromDate > date) {
        next = earlierOf(next, span.fromDate);
      } else if (span.toDate >= date) {
        next = earlierOf(next, dayAfter(span.toDate));
        payPercent = Math.min(payPercent, span.payPercent);
      }
    }

    const weight = pay * (dayOf(next) - dayOf(date)) * payPercent;
    earned += weight;
    dearness += weight * hundredths(dearnessRate);
    houseRent += weight * hundredths(valueOn(rents, date));
    contribution +=
      weight * hundredths(valueOn(rates.pensionContribution, date));
    date = next;
  }

  const shareOf = (amount, weighted) =>
    earned && Math.round((amount * (weighted / earned)) / 10_000);
  const basic = Math.round(earned / (100 * dates.length));
  const dearnessAllowance = shareOf(basic, dearness);
  return {
    amounts: [
      basic,
      dearnessAllowance,
      shareOf(basic, houseRent),
      contributes ? shareOf(basic + dearnessAllowance, contribution) : 0,
    ],
  };
}
