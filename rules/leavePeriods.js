import {
  countDays,
  earlierOf,
  endOfMonth,
  halfYearOf,
  laterOf,
  overlaps,
} from './dates.js';

/** The settings of a leave type that decide its credits and lapses. */
export const TERMS = [
  'annualCredit',
  'creditsPerYear',
  'maxAccumulation',
  'lapsesYearly',
  'cutByUnpaidLeave',
];

export const keepsAccount = type => type.accountCode === type.code;

export const isUnpaid = type => type.payPercent === 0;

/** A changed setting never reaches back: each date keeps the terms that held on it. */
export const termsOn = (type, date) =>
  type.earlierTerms.find(({until}) => date <= until) ?? type;

export const startOfYear = date => `${date.slice(0, 4)}-01-01`;

/** The half-year or the year that one credit of this type is for. */
export function periodOf(type, date) {
  const fromDate = startOfYear(date);
  return termsOn(type, fromDate).creditsPerYear === 1
    ? {fromDate, toDate: `${date.slice(0, 4)}-12-31`, months: 12}
    : {months: 6, ...halfYearOf(date)};
}

// These two avoid date arithmetic, which would be most of the cost of crediting a whole state.
export function periodAfter(type, {toDate}) {
  const year = Number(toDate.slice(0, 4));
  return periodOf(
    type,
    toDate.endsWith('12-31') ? `${year + 1}-01-01` : `${year}-07-01`,
  );
}

export function periodBefore(type, {fromDate}) {
  const year = Number(fromDate.slice(0, 4));
  return periodOf(
    type,
    fromDate.endsWith('01-01') ? `${year - 1}-12-31` : `${year}-06-30`,
  );
}

/** The most days that pass from this period into the next, or null for all of them. */
export function carryLimit(type, {toDate}) {
  const {lapsesYearly, maxAccumulation} = termsOn(type, toDate);
  return lapsesYearly && toDate.endsWith('12-31') ? 0 : maxAccumulation;
}

const partWithin = (span, period) => ({
  fromDate: laterOf(span.fromDate, period.fromDate),
  toDate: earlierOf(span.toDate, period.toDate),
});

export const lengthOf = ({fromDate, toDate}) => countDays(fromDate, toDate);

export const daysWithin = (span, period) =>
  overlaps(span, period) ? lengthOf(partWithin(span, period)) : 0;

/** A span of leave, cut where one period ends and the next begins. */
export function splitByPeriod(type, span) {
  const parts = [];
  for (
    let period = periodOf(type, span.fromDate);
    period.fromDate <= span.toDate;
    period = periodAfter(type, period)
  ) {
    parts.push(partWithin(span, period));
  }
  return parts;
}

/** The calendar months served from their first day to their last, within one year. */
export function completedCalendarMonths(fromDate, toDate) {
  const first =
    Number(fromDate.slice(5, 7)) + (fromDate.endsWith('-01') ? 0 : 1);
  const last =
    Number(toDate.slice(5, 7)) - (toDate === endOfMonth(toDate) ? 0 : 1);
  return Math.max(last - first + 1, 0);
}
