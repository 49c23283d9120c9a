import {isDate} from '@sevabahi/rules/dates.js';
import {toLatinDigits} from '@sevabahi/rules/forms/fields.js';
import {Refusal} from '@sevabahi/rules/Refusal.js';
import {RowProblem} from './RowProblem.js';

const MONTHS = new Map([['sept', 9]]);
for (const language of ['en', 'hi']) {
  for (const month of ['long', 'short']) {
    const {format} = new Intl.DateTimeFormat(language, {
      month,
      timeZone: 'UTC',
    });
    for (let index = 0; index < 12; index++) {
      MONTHS.set(format(Date.UTC(2000, index)).toLowerCase(), index + 1);
    }
  }
}

const WORKING_AGES = {from: 14, to: 80};
const MIN_TYPO_ALLOWANCE = 2;
const MAX_TYPO_RATE = 0.01;
// A time in UTC may fall on another day here, so only its midnight is let through.
const TIME_OF_DAY =
  /(t00:00(:00(\.0+)?)?z|[ t]\d{1,2}:\d\d(:\d\d(\.\d+)?)?( ?[ap]m|\+05:?30)?)$/;
const ISO_DATE = /^\d{4}-\d\d-\d\d$/;
const NUMERIC_DATE = /^(\d\d?)[/.-](\d\d?)[/.-](\d{4})$/;

// moment is too slow to ask a million times, and there are only so many days.
const realDates = new Set();
function isRealDate(date) {
  if (!realDates.has(date) && isDate(date)) {
    realDates.add(date);
  }
  return realDates.has(date);
}

const partsOf = text =>
  toLatinDigits(text.normalize('NFKC').toLowerCase())
    .replace(TIME_OF_DAY, '')
    .replace(/(?<=\d)(st|nd|rd|th)\b/, '')
    .split(/[\s/.,'–-]+|(?<=\d)(?=[a-z])|(?<=[a-z])(?=\d)/);

const toDate = (year, month, day) =>
  `${year}-${`${month}`.padStart(2, '0')}-${day.padStart(2, '0')}`;

/** A two-digit year takes the century that fits the person's working life. A birth is in the last hundred years. */
function fullYear(year, given, file) {
  if (!/^\d\d$/.test(year)) {
    return year;
  }
  const born = parseInt((given.employee ?? given).dateOfBirth, 10);
  const latest = born ? born + WORKING_AGES.to : parseInt(file.today, 10);
  const full = latest - ((latest - year) % 100);
  if (full < born + WORKING_AGES.from) {
    throw new RowProblem('import_unclear_year');
  }
  return full;
}

/** What a file's dates have shown of their order. */
export const createDateTally = () => ({
  dayFirst: 0,
  monthFirst: 0,
  either: 0,
  spelled: 0,
});

/**
 * Refuses a file that is month first in whole or in part (one column, or rows pasted
 * from another sheet), since its 4/3/1998 would be misread. Isolated month-first
 * dates are typos, and only their rows are rejected.
 */
export function refuseMonthFirst({
  dayFirst,
  monthFirst,
  either,
  spelled,
  example,
}) {
  const isMonthFirst =
    monthFirst > dayFirst && (either > 0 || monthFirst > spelled);
  const maxTypoCount = Math.max(MIN_TYPO_ALLOWANCE, dayFirst * MAX_TYPO_RATE);
  const isMixed = either > 0 && monthFirst > maxTypoCount;
  if (isMonthFirst || isMixed) {
    throw new Refusal('import_month_first', {values: example});
  }
}

function tallyOrder(first, second, text, {dates, row}) {
  if (first <= 12 && second > 12 && second <= 31) {
    dates.monthFirst++;
    dates.example ??= {row, value: text};
  } else if (first > 12 && second <= 12) {
    dates.dayFirst++;
  } else if (first <= 12 && second <= 12 && first !== second) {
    dates.either++;
  }
}

function spellOut(text, given, file) {
  const parts = NUMERIC_DATE.exec(text)?.slice(1) ?? partsOf(text);
  if (parts.length !== 3) {
    throw new RowProblem(
      /^\d{5}(\.\d+)?$/.test(text)
        ? 'import_serial_date'
        : 'import_invalid_date',
    );
  }
  const [first, second, third] = parts;
  if (/^\d{4}$/.test(first)) {
    file.dates.spelled++;
    return toDate(first, MONTHS.get(second) ?? second, third);
  }
  const named = MONTHS.get(first) ?? MONTHS.get(second);
  if (named) {
    file.dates.spelled++;
  } else {
    tallyOrder(Number(first), Number(second), text, file);
  }
  return toDate(
    fullYear(third, given, file),
    named ?? second,
    MONTHS.has(first) ? second : first,
  );
}

export function readDate(text, given, file) {
  let date = text;
  if (ISO_DATE.test(text)) {
    file.dates.spelled++;
  } else {
    date = spellOut(text, given, file);
  }
  if (!isRealDate(date)) {
    throw new RowProblem('import_invalid_date');
  }
  return date;
}

/** `2026-03`, `03/2026` or `Mar-26`, or the first or last day of the month. */
export function readMonth(text, given, file) {
  const parts = partsOf(text);
  if (parts.length === 3) {
    const date = readDate(text, given, file);
    // 3/1/2026 is how a month-first spreadsheet saves March.
    if (!/-(01|2[89]|3[01])$/.test(date)) {
      throw new RowProblem('import_invalid_month');
    }
    return date.slice(0, 7);
  }
  const [month, year] = /^\d{4}$/.test(parts[0]) ? parts.toReversed() : parts;
  const date = toDate(
    fullYear(year, given, file),
    MONTHS.get(month) ?? month,
    '01',
  );
  if (
    parts.length !== 2 ||
    !isRealDate(date) ||
    (year.length === 2 && !MONTHS.has(month))
  ) {
    throw new RowProblem('import_invalid_month');
  }
  return date.slice(0, 7);
}
