import {eventHeading, shownDetails} from '@sevabahi/rules/serviceBook.js';
import {leaveName} from '../leave/leaveName';
import {loanName} from '../loans/loanName';

export const EVENT_ICONS = {
  joining: 'account-plus-outline',
  promotion: 'stairs-up',
  transfer: 'swap-horizontal',
  payRevision: 'currency-inr',
  leave: 'calendar-month-outline',
  loan: 'hand-coin-outline',
  disciplinary: 'gavel',
  other: 'file-document-outline',
};

// The details that say something without their label.
const SELF_EXPLAINING = [
  'designation',
  'office',
  'post',
  'basicPay',
  'leaveName',
  'leaveCode',
  'days',
  'loanName',
  'amount',
  'remarks',
  'details',
];

export const eventTitle = (event, t) => t(`eventType.${eventHeading(event)}`);

export const detailLabel = ({name, known}, t) =>
  known ? t(`eventDetail.${name}`) : name;

export const yesOrNo = (value, t) => t(value ? 'answer.yes' : 'answer.no');

function inWords({name, value, format}, details, text) {
  const {t} = text;
  if (name === 'leaveName') {
    return leaveName(t, details.leaveCode, value);
  }
  if (name === 'loanName') {
    return loanName(t, details.loanType, value);
  }
  if (name === 'toDate' && details.tillDate) {
    return t('serviceBook.tillDate', {date: value});
  }
  if (format === 'flag') {
    return yesOrNo(value, t);
  }
  return format === 'text' ? value : text.format[format](value);
}

/** An event's details as a DetailCard's rows. */
const detailRows = (event, text) =>
  shownDetails(event).map(detail => {
    const value = inWords(detail, event.details, text);
    return {
      name: detail.name,
      label: detailLabel(detail, text.t),
      value,
      long: detail.name === 'remarks' || value.length > 60,
    };
  });

export const eventRows = (event, text) => [
  {
    name: 'effectiveDate',
    label: text.t('serviceBook.effective'),
    value: text.format.date(event.effectiveDate),
  },
  ...detailRows(event, text),
];

export function summariseEvent(event, text) {
  const values = shownDetails(event)
    .filter(({name}) => SELF_EXPLAINING.includes(name))
    .map(detail => inWords(detail, event.details, text));
  if (values.length > 0) {
    return [...new Set(values)].slice(0, 2).join(' · ');
  }
  const [firstRow] = detailRows(event, text);
  return firstRow && text.t('common.labelled', {replace: firstRow});
}
