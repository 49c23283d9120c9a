import {daysInMonth} from '../dates.js';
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

/** Splits a month into {date, days} stretches within which no history or span changes. */
function stretchesOf(month, histories, spans) {
  const dates = datesOf(month);
  const cuts = [0];
  const cutAt = (date, offset) =>
    date.startsWith(month) && cuts.push(Number(date.slice(8)) + offset);
  for (const history of histories) {
    for (const {fromDate} of history) {
      cutAt(fromDate, -1);
    }
  }
  for (const {fromDate, toDate} of spans) {
    cutAt(fromDate, -1);
    cutAt(toDate, 0);
  }
  return cuts
    .sort((a, b) => a - b)
    .map((cut, index) => ({
      date: dates[cut],
      days: (cuts[index + 1] ?? dates.length) - cut,
    }))
    .filter(({days}) => days > 0);
}

const holds = ({fromDate, toDate}, date) => fromDate <= date && date <= toDate;

const payPercentOn = (leave, date) =>
  leave.reduce(
    (percent, span) =>
      holds(span, date) ? Math.min(percent, span.payPercent) : percent,
    100,
  );

// Whole numbers throughout, so that half a rupee is exactly half and rounds up.
const hundredths = (percent = 0) => Math.round(percent * 100);

/**
 * What the registers say is due for a month: {amounts}, or {missing} as a refusal's
 * code and values. Days count by the calendar.
 *
 *   record  joiningDate, retirementDate, the histories `basicPay` and `postings`
 *           (of office ids), and `leave` as {fromDate, toDate, payPercent}s
 *   rates   the histories of PAY_RATES, and `houseRent` by office id
 *   terms   the month, whether the employee `contributes` to a pension fund, and
 *           the `officeId` for days before the first posting
 */
export function payForMonth(record, rates, {month, officeId, contributes}) {
  const {basicPay, postings, leave} = record;
  const service = {fromDate: record.joiningDate, toDate: record.retirementDate};
  const houseRentAt = office => rates.houseRent[office] ?? [];
  const stretches = stretchesOf(
    month,
    [
      basicPay,
      postings,
      rates.dearnessAllowance,
      rates.pensionContribution,
      houseRentAt(officeId),
      ...postings.map(({value}) => houseRentAt(value)),
    ],
    [service, ...leave],
  );

  // Each percentage is averaged over the month, weighted by the pay earned under it.
  let earned = 0;
  let dearness = 0;
  let houseRent = 0;
  let contribution = 0;
  for (const {date, days} of stretches) {
    if (!holds(service, date)) {
      continue;
    }
    const pay = valueOn(basicPay, date);
    const dearnessRate = valueOn(rates.dearnessAllowance, date);
    if (pay === undefined || dearnessRate === undefined) {
      const code = pay === undefined ? 'no_basic_pay' : 'no_dearness_rate';
      return {missing: {code, values: {date}}};
    }
    const weight = pay * days * payPercentOn(leave, date);
    const office = valueOn(postings, date) ?? officeId;
    earned += weight;
    dearness += weight * hundredths(dearnessRate);
    houseRent += weight * hundredths(valueOn(houseRentAt(office), date));
    contribution +=
      weight * hundredths(valueOn(rates.pensionContribution, date));
  }

  const shareOf = (amount, weighted) =>
    earned && Math.round((amount * (weighted / earned)) / 10_000);
  const basic = Math.round(earned / (100 * datesOf(month).length));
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
