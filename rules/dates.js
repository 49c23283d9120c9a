import moment from 'moment';

// Calendar dates are YYYY-MM-DD strings everywhere. They compare with < and >,
// and no time zone can shift them.

// Several times quicker than moment's own parser and formatter, which batch jobs would feel.
const read = date => moment.utc(Date.parse(date));
const write = day => toDateText(day.valueOf());

const padWithZeros = (number, length) => String(number).padStart(length, '0');

// Several times quicker than `toISOString`.
function toDateText(epochMs) {
  const date = new Date(epochMs);
  const year = date.getUTCFullYear();
  if (Number.isNaN(year)) {
    throw new RangeError(`epochMs is not a valid time: ${epochMs}`);
  }
  return `${padWithZeros(year, 4)}-${padWithZeros(date.getUTCMonth() + 1, 2)}-${padWithZeros(date.getUTCDate(), 2)}`;
}

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

export const isDate = text =>
  typeof text === 'string' &&
  /^(19|20|21)\d\d-\d\d-\d\d$/.test(text) &&
  new Date(text).getUTCDate() === Number(text.slice(8));

// These run for every event of a career, where moment's objects would be most of the cost.
export const addDays = (date, days) =>
  toDateText(Date.parse(date) + days * DAY_MS);

/** A day that the resulting month lacks becomes its last day. */
export function addMonths(date, months) {
  const start = new Date(date);
  const year = start.getUTCFullYear();
  const monthIndex = start.getUTCMonth() + months;
  return toDateText(
    Math.min(
      Date.UTC(year, monthIndex, start.getUTCDate()),
      Date.UTC(year, monthIndex + 1, 0),
    ),
  );
}

export const addYears = (date, years) => addMonths(date, 12 * years);

export const endOfMonth = date => write(read(date).endOf('month'));

/** Counts both the first and the last day. */
export const countDays = (fromDate, toDate) =>
  (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS + 1;

export const laterOf = (a, b) => (a > b ? a : b);

export const earlierOf = (a, b) => (a < b ? a : b);

// A month is a YYYY-MM string.
export const monthOf = date => date.slice(0, 7);

export const firstDayOf = month => `${month}-01`;

export const isMonth = text =>
  typeof text === 'string' && isDate(firstDayOf(text));

export const shiftMonth = (month, months) =>
  monthOf(addMonths(firstDayOf(month), months));

export const daysInMonth = month => read(firstDayOf(month)).daysInMonth();

/** Whole months in a span, counting both its first and its last day. */
export const completedMonths = (fromDate, toDate) =>
  read(toDate).add(1, 'day').diff(read(fromDate), 'months');

/** An age, or a length of service, on a date. */
export const completedYears = (since, date) =>
  read(date).diff(read(since), 'years');

export function halfYearOf(date) {
  const year = date.slice(0, 4);
  return date < `${year}-07-01`
    ? {fromDate: `${year}-01-01`, toDate: `${year}-06-30`}
    : {fromDate: `${year}-07-01`, toDate: `${year}-12-31`};
}

export const overlaps = (a, b) =>
  a.fromDate <= b.toDate && b.fromDate <= a.toDate;

/** The date that a wall clock shows `elapsedMs` after it read `localTime`. */
export const dateAfter = (localTime, elapsedMs) =>
  write(moment.utc(localTime).add(elapsedMs, 'ms'));

const TYPED_FORMATS = [
  'DD/MM/YYYY',
  'D/M/YYYY',
  'DD/M/YYYY',
  'D/MM/YYYY',
  'DDMMYYYY',
  'YYYY/MM/DD',
];

/** Reads a date typed day first, or gives null. */
export function readTypedDate(text) {
  const typed = moment.utc(
    text.trim().replace(/[-. ]+/g, '/'),
    TYPED_FORMATS,
    true,
  );
  return typed.isValid() ? write(typed) : null;
}

export const toTypedDate = date => read(date).format('DD/MM/YYYY');

const MONTH_NAMES = moment.monthsShort();

/** "Mar 2026", from a date or a YYYY-MM month. */
export const formatMonth = (month, monthNames = MONTH_NAMES) =>
  `${monthNames[month.slice(5, 7) - 1]} ${month.slice(0, 4)}`;

/** "13 Mar 2026" */
export const formatDate = (date, monthNames) =>
  `${Number(date.slice(8, 10))} ${formatMonth(date, monthNames)}`;
