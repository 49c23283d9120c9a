import {toLatinDigits} from '@sevabahi/rules/forms/fields.js';
import {readDate, readMonth} from './dates.js';
import {RowProblem} from './RowProblem.js';
import {plainName} from './text.js';

// A column is {read, format, show?, aliases}. `read(text, given, file)` gives
// the value of a cell that is not blank, or throws a RowProblem; `given` holds the
// columns declared before it. `format` and `show(value, file)` are for the preview.

// eslint-disable-next-line no-control-regex
const UNPRINTABLE = /[\u0000-\u0008\u000b-\u001f\ud800-\udfff]/u;
const SPREADSHEET_ERROR = /^#(#+|n\/a|(value|ref|div\/0|num|null)!|name\?)$/i;
const EXPONENT = /^\d(?:\.(\d+))?e\+(\d+)$/i;
const NUMBER = /^[+-]?(\d+|\d{1,3}([, ]\d{2,3})*[, ]\d{3})(\.\d+)?$/;
const OPEN_END =
  /^((till|to|upto|until)(date|now|today)|present|continuing|ongoing)$/;
const TEN_CRORE = 100_000_000;

export const required = (column, ...aliases) => ({
  ...column,
  aliases,
  inHeader: true,
  required: true,
});
export const optional = (column, ...aliases) => ({...column, aliases});

/** Text that may run over several lines. */
export const paragraph = max => ({
  format: 'text',
  read(cell) {
    if (cell.length > max) {
      throw new RowProblem('too_long', {max});
    }
    if (UNPRINTABLE.test(cell)) {
      throw new RowProblem('invalid_text');
    }
    if (SPREADSHEET_ERROR.test(cell)) {
      throw new RowProblem('import_spreadsheet_error');
    }
    return cell;
  },
});

/** One line, however the cell was wrapped. */
export function text(max = 200) {
  const {format, read} = paragraph(max);
  return {format, read: cell => read(cell).replace(/\s*\n\s*/g, ' ')};
}

/** Digits that are text, which a spreadsheet may have taken for a number. */
export function code(max) {
  const {read} = text(max);
  return {
    format: 'text',
    read(cell) {
      if (EXPONENT.test(cell) || /^(\d+\.0+|\d+(,\d+)+)$/.test(cell)) {
        throw new RowProblem('import_damaged_number');
      }
      return read(cell);
    },
  };
}

/** 1.23100E+05 still has every digit. 1.23E+05 was rounded. */
function plainDigits(cell) {
  const digits = toLatinDigits(cell.normalize('NFKC'));
  const [, decimals = '', power] = EXPONENT.exec(digits) ?? [];
  if (decimals.length < power) {
    throw new RowProblem('import_damaged_number');
  }
  return power ? String(Number(digits)) : digits;
}

export const mobile = () => ({
  format: 'text',
  read: cell => plainDigits(cell).replace(/[\s,]|\.0+$/g, ''),
});

function tidyNumber(cell, unit) {
  const digits = plainDigits(cell).replace(unit, '').replace('−', '-').trim();
  if (!NUMBER.test(digits)) {
    throw new RowProblem('import_invalid_number');
  }
  if (/^\d{1,3}\.\d{3}$/.test(digits)) {
    throw new RowProblem('import_unclear_number');
  }
  return digits.replace(/[, ]/g, '');
}

function readNumber(cell, {min, max, unit}) {
  const value = Number(/^\d+$/.test(cell) ? cell : tidyNumber(cell, unit));
  if (value < min) {
    throw new RowProblem('too_small', {min});
  }
  if (value > max) {
    throw new RowProblem('too_big', {max});
  }
  return value;
}

const number = ({
  format,
  step = 1,
  offStep = 'not_whole_number',
  ...limits
}) => ({
  format,
  nilIsZero: limits.min === 0,
  read(cell) {
    const value = readNumber(cell, limits);
    if (value % step !== 0) {
      throw new RowProblem(offStep);
    }
    return value;
  },
});

export const rupees = (min = 1) =>
  number({
    format: 'rupees',
    min,
    max: TEN_CRORE,
    unit: /^(₹|rs\.?|inr)|\/[-=]$/gi,
    offStep: 'import_paise',
  });

export const days = (min, max) =>
  number({
    format: 'days',
    min,
    max,
    unit: /days?$/i,
    step: 0.5,
    offStep: 'not_half_days',
  });

export const count = max =>
  number({format: 'text', min: 1, max, unit: /months?$/i});

export const date = () => ({format: 'date', read: readDate});

export const birthDate = () => ({
  format: 'date',
  read: (cell, given, file) => readDate(cell, {}, file),
});

export const month = () => ({format: 'month', read: readMonth});

export const TILL_DATE = 'tillDate';

/** A date or a month that may also be "Till date". */
export const openEnded = ({format, read}) => ({
  format,
  read: (cell, ...rest) =>
    !/\d/.test(cell) && OPEN_END.test(plainName(cell))
      ? TILL_DATE
      : read(cell, ...rest),
});

/** Builds what `oneOf` reads, from value → the other names it goes by. */
export const choicesOf = names =>
  new Map(
    Object.entries(names).flatMap(([value, others]) =>
      [value, ...others].map(name => [plainName(name), value]),
    ),
  );

/** `choicesIn(file)` gives the choices, for those that are loaded from the database. */
export const oneOf = (format, choicesIn) => ({
  format,
  read(cell, given, file) {
    const choices = choicesIn(file);
    const value = choices.get(plainName(cell));
    if (value === undefined) {
      throw new RowProblem('import_unknown_choice', {
        choices: [...new Set(choices.values())].join(', '),
      });
    }
    return value;
  },
});

export function choice(format, values, otherNames = {}) {
  const choices = choicesOf({
    ...Object.fromEntries(values.map(value => [value, []])),
    ...otherNames,
  });
  return oneOf(format, () => choices);
}

export function flag() {
  const {read} = choice('word', [], {
    yes: ['y', 'true', '1', 'हाँ', 'हां'],
    no: ['n', 'false', '0', 'नहीं'],
  });
  return {format: 'word', read: cell => read(cell) === 'yes'};
}
