import {isDate, isMonth} from '@sevabahi/rules/dates.js';
import {getLineLabel} from '../salary/getLineLabel';
import {eventRows, eventTitle, yesOrNo} from '../serviceBook/describeEvent';
import {ENTITIES} from './entities';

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

/** For a name that a newer server sends: "fileName" reads "File name". */
export const spellOut = name =>
  name
    .replace(/[A-Z]/g, letter => ` ${letter.toLowerCase()}`)
    .replace(/^./, first => first.toUpperCase());

function plainly(value, {t, format}, _, names) {
  if (typeof value === 'boolean') {
    return yesOrNo(value, t);
  }
  if (UUID.test(value)) {
    return names?.[value];
  }
  if (isDate(value)) {
    return format.date(value);
  }
  return isMonth(value) ? format.month(value) : String(value);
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

/** Each line of a pay slip is a field of its own. Lines of one name are added up. */
function payLineFields(heading, lines, {t, format}) {
  const totals = new Map();
  for (const line of lines) {
    const label = t('common.labelled', {
      label: heading,
      value: getLineLabel(t, line),
    });
    totals.set(label, (totals.get(label) ?? 0) + line.amount);
  }
  return [...totals].map(([label, amount]) => ({
    name: label,
    label,
    value: format.rupees(amount),
  }));
}

/** One side of an audit entry, as {name, label, value} in words. */
export function fieldsOf(record, entry, text) {
  if (entry.entity === 'serviceEvent') {
    return eventFields(record, text);
  }
  const words = ENTITIES[entry.entity]?.words;
  const names = {...entry.names, ...entry.leaveNames};
  // The name that was kept with an id is the one it had on the day.
  const isNamed = name =>
    name.endsWith('Id') && name.replace(/Id$/, 'Name') in record;
  return Object.entries(record)
    .filter(
      ([name, value]) =>
        value !== null && !UNSHOWN.includes(name) && !isNamed(name),
    )
    .flatMap(([name, value]) => {
      const label = text.t(
        [`auditField.${name}`, `employee.${name}`, `leaveTypes.field.${name}`],
        {
          defaultValue: spellOut(name),
        },
      );
      const inWords = words?.[name] ?? plainly;
      return Array.isArray(value)
        ? payLineFields(label, value, text)
        : {name, label, value: inWords(value, text, record, names)};
    })
    .filter(({value}) => value);
}

/** The fields that differ, as {name, label, before, after}. A record added or removed has none. */
export function changedFields(entry, text) {
  if (!entry.before || !entry.after) {
    return [];
  }
  const fields = new Map();
  for (const side of ['after', 'before']) {
    for (const {name, label, value} of fieldsOf(entry[side], entry, text)) {
      fields.set(name, {...fields.get(name), name, label, [side]: value});
    }
  }
  const ledgerFields = ENTITIES[entry.entity]?.ledgerFields ?? [];
  return [...fields.values()].filter(
    ({name, before, after}) => before !== after && !ledgerFields.includes(name),
  );
}
