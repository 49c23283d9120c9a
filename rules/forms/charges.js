import {date, endDate, form, id, text} from './fields.js';

const reason = text(500).required();

export const chargeForm = form({
  employeeId: id().required(),
  officeId: id().required(),
  fromDate: date().required(),
  toDate: endDate('fromDate').required(),
  orderNumber: text(100),
  reason,
});

export const chargeChangeForm = form({toDate: date().required(), reason});

export const chargeEndForm = form({reason});
