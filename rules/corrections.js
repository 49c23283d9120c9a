import {DETAIL_FIELDS} from './forms/orders.js';
import {detailsOfType, NOTES} from './orders.js';
import {Refusal} from './Refusal.js';
import {followsDecision, shownDetails} from './serviceBook.js';

// These are written with the detail that they describe, and go when it changes.
const COMPANIONS = {officeId: 'office', postId: 'post', toDate: 'tillDate'};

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
  const details = new Map(Object.entries(event.details));
  for (const [name, value] of edits) {
    details.delete(COMPANIONS[name]);
    details.set(name, value);
  }
  return {
    ...event,
    type,
    effectiveDate,
    details: Object.fromEntries(
      [...details].filter(([, value]) => value !== null),
    ),
    corrected: true,
  };
}
