import {actingRole, isOfficerOf} from './access.js';
import {addDays} from './dates.js';
import {Refusal} from './Refusal.js';
import {followsDecision, POSTING_TYPES} from './serviceBook.js';

export const NOTES = ['orderNumber', 'remarks'];
const POSTING = ['designation', 'officeId', 'postId', 'basicPay', 'toDate'];
const PERIOD = ['kind', 'toDate', 'qualifying'];

const DETAILS_OF_TYPE = {
  joining: POSTING,
  promotion: POSTING,
  transfer: POSTING,
  payRevision: ['basicPay', 'toDate'],
  // A penalty may lower pay or rank.
  disciplinary: [...PERIOD, 'designation', 'basicPay'],
  other: PERIOD,
  leave: ['toDate', 'qualifying'],
  loan: [],
};

export const ORDER_TYPES = [
  ...POSTING_TYPES,
  'payRevision',
  'disciplinary',
  'other',
];

/** The details that an order of this type carries. */
export const detailsOfType = type => [...DETAILS_OF_TYPE[type], ...NOTES];

/** The types of event that can set an employee's designation, office or status. */
export const TYPES_WITH_EFFECT = [...POSTING_TYPES, 'disciplinary'];

export const runsOffice = (actor, officeId) =>
  actingRole(actor) === 'admin' || isOfficerOf(actor, officeId);

export const mayRecordOrders = (actor, employee) =>
  actor.id !== employee.id && runsOffice(actor, employee.officeId);

export const isSuspension = ({type, details}) =>
  type === 'disciplinary' && details.kind === 'suspension';

/** Refuses an order, or a corrected event, whose dates do not fit the employee's. */
export function checkEventDates(event, employee) {
  const {type, effectiveDate, details, source} = event;
  const {dateOfBirth, joiningDate, retirementDate} = employee;
  const refuse = (code, values) =>
    new Refusal(code, {field: 'effectiveDate', values});
  if (details.toDate < effectiveDate) {
    throw new Refusal('end_before_start', {field: 'details.toDate'});
  }
  // A paper book may start with service elsewhere.
  if (source === 'legacy' || followsDecision(event)) {
    if (effectiveDate < dateOfBirth) {
      throw refuse('event_before_birth', {dateOfBirth});
    }
  } else if (effectiveDate < joiningDate) {
    throw refuse('order_before_joining', {joiningDate});
  } else if (effectiveDate > retirementDate && POSTING_TYPES.includes(type)) {
    throw refuse('order_after_retirement', {retirementDate});
  }
}

/** The next day after `today` on which an order changes the employee's record, if any. */
export function nextDueDay(event, today) {
  if (
    event.struckOut ||
    event.source !== 'live' ||
    !TYPES_WITH_EFFECT.includes(event.type)
  ) {
    return null;
  }
  if (event.effectiveDate > today) {
    return event.effectiveDate;
  }
  const {toDate} = event.details;
  return isSuspension(event) && toDate >= today ? addDays(toDate, 1) : null;
}

const STATUS_OF_KIND = new Map([
  ['suspension', 'suspended'],
  ['reinstatement', 'active'],
]);

// What an event says of a field on a day: nothing (undefined), or its value.
// Null stands for an office that a paper book names and these records lack.
const SAYS = {
  designation: ({type, details}) =>
    DETAILS_OF_TYPE[type].includes('designation')
      ? details.designation
      : undefined,
  officeId: ({type, details}) =>
    POSTING_TYPES.includes(type) && (details.officeId || details.office)
      ? (details.officeId ?? null)
      : undefined,
  status: (event, day) =>
    event.type !== 'disciplinary' ||
    (isSuspension(event) && event.details.toDate < day)
      ? undefined
      : STATUS_OF_KIND.get(event.details.kind),
};

/** The latest event in force that sets the field, as {id, value, isOrder}. */
function findRuling(book, field, today) {
  const says = event => {
    // An order that is due counts as it stood before that day, until it is applied.
    const day = event.dueOn <= today ? addDays(event.dueOn, -1) : today;
    return event.struckOut || event.effectiveDate > day
      ? undefined
      : SAYS[field](event, day);
  };
  const event = book.findLast(one => says(one) !== undefined);
  return event
    ? {id: event.id, value: says(event), isOrder: event.source === 'live'}
    : {};
}

/** Whether the order in force on `today` in `book` suspends the employee. */
export function isSuspendedByOrder(book, today) {
  const {value, isOrder} = findRuling(book, 'status', today);
  return value === 'suspended' && isOrder;
}

const getEnteredValueKey = (field, orderId) => `${field} ${orderId}`;

/**
 * Maps the date of each posting whose office an administrator later edited to the edited
 * office, or returns undefined. `postings` are the applied {id, fromDate, value}s, oldest first.
 */
export function findOfficeOverrides({officeId, enteredValues}, postings) {
  const overrides = postings.flatMap(({id, fromDate, value}, index) => {
    const nextPosting = postings[index + 1];
    const editedOfficeId = nextPosting
      ? (enteredValues[getEnteredValueKey('officeId', id)] ?? value)
      : officeId;
    return editedOfficeId === value || nextPosting?.fromDate === fromDate
      ? []
      : [[fromDate, editedOfficeId]];
  });
  return overrides.length > 0 ? Object.fromEntries(overrides) : undefined;
}

/**
 * The changes that bring an employee's designation, office and status into line
 * when their book, oldest first, goes from `before` to `after` by the event `changedId`.
 *
 * A value that an administrator typed stands until an order replaces it. It is then
 * kept in `enteredValues`, and comes back if that order is struck out.
 */
export function followBook(employee, {before, after, changedId, today}) {
  const enteredValues = {...employee.enteredValues};
  const changes = {};
  const isExpiredSuspension = after.some(
    event =>
      event.id === changedId &&
      !event.struckOut &&
      isSuspension(event) &&
      event.details.toDate < today,
  );
  for (const field of Object.keys(SAYS)) {
    const current = employee[field];
    const was = findRuling(before, field, today);
    const is = findRuling(after, field, today);
    // Importing a paper book changes no record, so its events count as no order at all.
    const getRulingKey = ({id, isOrder}) =>
      isOrder ? getEnteredValueKey(field, id) : field;
    let value;
    if (is.isOrder && is.id === changedId && is.id !== was.id) {
      enteredValues[getRulingKey(was)] =
        was.isOrder && current === was.value ? undefined : current;
      value = is.value;
    } else if (
      field === 'status' &&
      isExpiredSuspension &&
      was.id === changedId
    ) {
      // A status typed before the order was recorded must not outlast its end date.
      value = is.isOrder ? is.value : 'active';
    } else if (current === was.value) {
      const isUndone = was.isOrder && was.id === changedId && is.id !== was.id;
      value = (isUndone && enteredValues[getRulingKey(is)]) || is.value;
    }
    const isFinal = field === 'status' && [current, value].includes('retired');
    if (value && value !== current && !isFinal) {
      changes[field] = value;
    }
  }
  return {changes, enteredValues};
}
