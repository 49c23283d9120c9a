import {date, endDate, form, number, rule, text} from './fields.js';

const leaveCode = text(10).required();

export const leaveForm = form({
  leaveCode,
  fromDate: date().required(),
  toDate: endDate('fromDate').required(),
  reason: text(1000).required(),
});

export const leaveEntryForm = form({
  leaveCode,
  date: date().required(),
  change: number(-2000, 2000)
    .required()
    .test(rule('not_half_days', days => Number.isInteger(days * 2))),
  reason: text(500).required(),
});
