import {isDate, isMonth} from '@sevabahi/rules/dates.js';
import {eventRows, eventTitle, yesOrNo} from '../serviceBook/describeEvent';

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

// Bookkeeping, and what the entry's own heading says.
const UNSHOWN = [
  'id',
  'seq',
  'employeeId',
  'createdAt',
  'createdBy',
  'recordedOn',
];

const RUPEES = [
  'amount',
  'principal',
  'recovered',
  'outstanding',
  'net',
  'ceiling',
];

const WORDS = {
  role: (value, t) => t(`role.${value}`),
  status: (value, t) => t(`state.${value}`),
  pensionScheme: (value, t) => t(`pensionScheme.${value}`),
};

/** For a name that a newer server sends: "fileName" reads "File name". */
export const spellOut = name =>
  name
    .replace(/[A-Z]/g, letter => ` ${letter.toLowerCase()}`)
    .replace(/^./, first => first.toUpperCase());

function inWords(name, value, entry, text) {
  const {t, format} = text;
  if (Array.isArray(value)) {
    return value.map(item => inWords(name, item, entry, text)).join('\n');
  }
  if (typeof value === 'object') {
    return fieldsOf(value, entry, text)
      .map(field => field.value)
      .join(': ');
  }
  if (typeof value === 'boolean') {
    return yesOrNo(value, t);
  }
  if (typeof value === 'number') {
    return RUPEES.includes(name) ? format.rupees(value) : String(value);
  }
  if (UUID.test(value)) {
    return entry.names?.[value];
  }
  if (isDate(value) || isMonth(value)) {
    return (isDate(value) ? format.date : format.month)(value);
  }
  return WORDS[name]?.(value, t) ?? value;
}

const eventFields = (event, text) => [
  {
    name: 'type',
    label: text.t('serviceBook.type'),
    value: eventTitle(event, text.t),
  },
  ...eventRows(event, text),
  {
    name: 'struckOut',
    label: text.t('serviceBook.struckOut'),
    value: yesOrNo(event.struckOut, text.t),
  },
];

/** One side of an audit entry, as {name, label, value} in words. */
export function fieldsOf(record, entry, text) {
  if (entry.entity === 'serviceEvent') {
    return eventFields(record, text);
  }
  // The name that was kept with an id is the one it had on the day.
  const isNamed = name =>
    name.endsWith('Id') && name.replace(/Id$/, 'Name') in record;
  return Object.entries(record)
    .filter(
      ([name, value]) =>
        value !== null && !UNSHOWN.includes(name) && !isNamed(name),
    )
    .map(([name, value]) => ({
      name,
      label: text.t(
        [`auditField.${name}`, `employee.${name}`, `leaveTypes.field.${name}`],
        {
          defaultValue: spellOut(name),
        },
      ),
      value: inWords(name, value, entry, text),
      long: Array.isArray(value),
    }))
    .filter(({value}) => value);
}

/** The fields that differ, as {name, label, before, after}. */
export function changedFields(entry, text) {
  const fields = new Map();
  for (const side of ['after', 'before']) {
    for (const {name, label, value} of fieldsOf(entry[side], entry, text)) {
      fields.set(name, {...fields.get(name), name, label, [side]: value});
    }
  }
  return [...fields.values()].filter(({before, after}) => before !== after);
}
