import * as yup from 'yup';
import {isDate, isMonth} from '../dates.js';

// Every message is a refusal code, so that either side can put it into words.
yup.setLocale({
  mixed: {
    default: {code: 'invalid_value'},
    notType: {code: 'invalid_value'},
    required: {code: 'required'},
    defined: {code: 'required'},
    notNull: {code: 'required'},
    oneOf: {code: 'invalid_choice'},
  },
  string: {
    min: ({min}) => ({code: 'too_short', values: {min}}),
    max: ({max}) => ({code: 'too_long', values: {max}}),
    email: {code: 'invalid_email'},
  },
  number: {
    min: ({min}) => ({code: 'too_small', values: {min}}),
    max: ({max}) => ({code: 'too_big', values: {max}}),
    integer: {code: 'not_whole_number'},
  },
  array: {
    min: ({min}) => ({code: 'too_few', values: {min}}),
    max: ({max}) => ({code: 'too_many', values: {max}}),
  },
});

export const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
// Control characters other than tabs and line ends, and halves of a surrogate pair.
// eslint-disable-next-line no-control-regex
const UNPRINTABLE = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\ud800-\udfff]/u;

/** A yup test that leaves an empty value to `required`. */
export const rule = (code, holds) => ({
  name: code,
  message: {code},
  skipAbsent: true,
  test: (value, {parent}) => holds(value, parent),
});

/** A Hindi keyboard types its own digits. */
export const toLatinDigits = typed =>
  typed.replace(/[०-९]/g, digit => digit.charCodeAt(0) - '०'.charCodeAt(0));

/** Removes invisible differences: zero-width characters, unusual or repeated spaces, decomposed accents. */
export const normalizeText = value =>
  value
    .normalize('NFC')
    .replace(/[\u200b\u200e\u200f\ufeff]/g, '')
    .replace(/\r\n?/g, '\n')
    .replace(/[^\S\n]+/g, ' ')
    .trim();

/** A yup transform for text. Anything else is left for the type check to refuse. */
export const tidy = change => value =>
  typeof value === 'string' ? change(value) : value;

export const form = shape => yup.object(shape);

/** Text exactly as it was typed. */
export const exactText = () =>
  yup
    .string()
    .transform((_, typed) => typed)
    .test(rule('invalid_text', value => !UNPRINTABLE.test(value)));

export const text = (max = 200) =>
  exactText()
    .transform(tidy(value => value.trim() || null))
    .nullable()
    .max(max);

export const choice = choices => text().oneOf(choices);

export const id = () =>
  text()
    .transform(tidy(value => value.toLowerCase()))
    .test(rule('invalid_value', value => UUID.test(value)));

export const date = () => text().test(rule('invalid_date', isDate));

export const month = () => text().test(rule('invalid_month', isMonth));

/** A date that may not come before the form's `startField`. */
export const endDate = startField =>
  date().test(
    rule(
      'end_before_start',
      (value, parent) =>
        !isDate(parent[startField]) || parent[startField] <= value,
    ),
  );

function readNumber(_, typed) {
  if (typeof typed !== 'string') {
    return typed;
  }
  const digits = toLatinDigits(typed).replace('−', '-').trim();
  if (!digits) {
    return null;
  }
  // A comma only groups, so "2,5" is refused and never read as 25.
  return /^[+-]?(\d+|\d{1,3}(,\d{2,3})*,\d{3})(\.\d+)?$/.test(digits)
    ? Number(digits.replace(/,/g, ''))
    : NaN;
}

export const number = (min, max) =>
  yup
    .number()
    .transform(readNumber)
    .typeError({code: 'invalid_number'})
    .nullable()
    .min(min)
    .max(max);

export const wholeNumber = (min, max) => number(min, max).integer();

const TEN_CRORE = 100_000_000;

export const rupees = (min = 1, max = TEN_CRORE) => wholeNumber(min, max);

export const flag = () => yup.boolean();

export const listOf = (item, max) =>
  yup
    .array(item)
    // One item too many is enough to refuse, however many were sent.
    .transform(items =>
      Array.isArray(items) ? items.slice(0, max + 1) : items,
    )
    .max(max);

/** Lets a request carry an id made by its sender, so that sending it twice is safe. */
export const withSenderId = schema => schema.shape({id: id().nonNullable()});
