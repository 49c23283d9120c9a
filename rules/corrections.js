import {DETAIL_FIELDS, neededDetail} from './forms/orders.js';
import {detailsOfType, NOTES, ORDER_TYPES} from './orders.js';
import {Refusal} from './Refusal.js';
import {EVENT_TYPES, followsDecision, shownDetails} from './serviceBook.js';

// These are written with the detail that they describe, and go when it changes.
const COMPANIONS = {officeId: 'office', postId: 'post', toDate: 'tillDate'};

/** Leave and loans enter a live book only by a sanction. */
export const correctableTypes = ({source}) =>
  source === 'legacy' ? EVENT_TYPES : ORDER_TYPES;

/** The details of an order that may be corrected. Where a decision wrote the event, the accounts hold the rest. */
export function correctableDetails(event) {
  if (!followsDecision(event)) {
    const names = [...detailsOfType(event.type), ...Object.keys(event.details)];
    return DETAIL_FIELDS.filter(name => names.includes(name));
  }
  return event.type === 'leave' ? ['qualifying', ...NOTES] : NOTES;
}

/** A legacy event's details that no order has, as {name, value, known}. */
export const otherDetailsOf = event =>
  event.source === 'legacy'
    ? shownDetails(event).filter(
        ({name}) =>
          ![...DETAIL_FIELDS, ...Object.values(COMPANIONS)].includes(name),
      )
    : [];

function correctOtherDetails(event, otherDetails = []) {
  const names = otherDetailsOf(event).map(({name}) => name);
  return otherDetails.map(({name, value = null}, index) => {
    const isNumber = typeof event.details[name] === 'number' && value !== null;
    if (
      !names.includes(name) ||
      (isNumber && !/^\d{1,9}(\.\d+)?$/.test(value))
    ) {
      throw new Refusal('invalid_value', {
        field: `otherDetails[${index}].value`,
      });
    }
    return [name, isNumber ? Number(value) : value];
  });
}

function withEdits(earlier, edits) {
  const details = new Map(Object.entries(earlier));
  for (const [name, value] of edits) {
    details.delete(COMPANIONS[name]);
    details.set(name, value);
  }
  return Object.fromEntries([...details].filter(([, value]) => value !== null));
}

function checkWhole(event, earlier) {
  if (
    event.type !== earlier.type &&
    !correctableTypes(event).includes(event.type)
  ) {
    throw new Refusal('invalid_choice', {field: 'type'});
  }
  const needed = event.source === 'live' && neededDetail(event);
  if (needed && !event.details[needed]) {
    throw new Refusal('required', {field: `details.${needed}`});
  }
}

/** The event as a correction leaves it: struck out, or changed and marked as corrected. */
export function withCorrection(event, correction) {
  if (event.struckOut) {
    throw new Refusal('event_struck_out');
  }
  const {type = event.type, effectiveDate = event.effectiveDate} = correction;
  const moves = type !== event.type || effectiveDate !== event.effectiveDate;
  const edits = [
    ...Object.entries(correction.details ?? {}),
    ...correctOtherDetails(event, correction.otherDetails),
  ].filter(
    ([name, value]) =>
      value !== undefined && value !== (event.details[name] ?? null),
  );
  const allowed = correctableDetails({...event, type});
  const [misfit] =
    edits.find(
      ([name]) => DETAIL_FIELDS.includes(name) && !allowed.includes(name),
    ) ?? [];
  if (followsDecision(event) && (correction.struckOut || moves || misfit)) {
    throw new Refusal('event_follows_decision');
  }
  if (correction.struckOut) {
    return {...event, struckOut: true};
  }
  if (misfit) {
    throw new Refusal('invalid_value', {field: `details.${misfit}`});
  }
  if (!moves && edits.length === 0) {
    throw new Refusal('correction_changes_nothing');
  }
  const corrected = {
    ...event,
    type,
    effectiveDate,
    details: withEdits(event.details, edits),
    corrected: true,
  };
  checkWhole(corrected, event);
  return corrected;
}
