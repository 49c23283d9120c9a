import {leaveName} from '../leave/leaveName';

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

// In the order in which they are shown.
const DETAILS = {
  designation: String,
  office: String,
  post: String,
  basicPay: (value, {format}) => format.rupees(value),
  leaveName: (value, {t}, details) => leaveName(t, details.leaveCode, value),
  days: (value, {format}) => format.days(value),
  toDate: (value, {format}) => format.date(value),
  remarks: String,
  orderNumber: String,
};

/** An event's details as a DetailCard's rows. */
export const detailRows = ({details}, text) =>
  Object.keys(DETAILS)
    .filter(name => details[name] != null)
    .map(name => ({
      name,
      label: text.t(`eventDetail.${name}`),
      value: DETAILS[name](details[name], text, details),
      long: name === 'remarks',
    }));

export const summarise = (event, text) =>
  detailRows(event, text)
    .filter(({name}) => name !== 'toDate' && name !== 'orderNumber')
    .slice(0, 2)
    .map(({value}) => value)
    .join(' · ');
