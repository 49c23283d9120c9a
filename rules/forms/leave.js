import {attachmentIds} from './attachments.js';
import {
  date,
  endDate,
  flag,
  form,
  id,
  number,
  rule,
  text,
  tidy,
  wholeNumber,
} from './fields.js';

const leaveCode = text(10).required();

// A medical certificate can run to several photographs.
export const MOST_LEAVE_ATTACHMENTS = 3;

export const leaveForm = form({
  leaveCode,
  fromDate: date().required(),
  toDate: endDate('fromDate').required(),
  reason: text(1000).required(),
  attachmentIds: attachmentIds(MOST_LEAVE_ATTACHMENTS),
});

export const leaveWithdrawalForm = form({
  leaveApplicationId: id().required(),
  reason: text(1000).required(),
});

export const joiningReportForm = leaveWithdrawalForm.shape({
  rejoinedOn: date().required(),
});

export const leaveEntryForm = form({
  leaveCode,
  date: date().required(),
  change: number(-2000, 2000)
    .required()
    .test(rule('not_half_days', days => Number.isInteger(days * 2))),
  reason: text(500).required(),
});

const typeCode = text(10)
  .transform(tidy(code => code.toUpperCase()))
  .test(rule('invalid_leave_code', code => /^[A-Z][A-Z\d]*$/.test(code)));

const MOST_DAYS = 9999;

const leaveTypeSettings = form({
  name: text(60).nonNullable(),
  accountCode: typeCode,
  debitFactor: wholeNumber(1, 10).nonNullable(),
  payPercent: wholeNumber(0, 100).nonNullable(),
  annualCredit: wholeNumber(0, 366).nonNullable(),
  creditsPerYear: wholeNumber(1, 2).nonNullable(),
  maxAccumulation: wholeNumber(0, MOST_DAYS),
  lapsesYearly: flag(),
  cutByUnpaidLeave: flag(),
  maxDaysAtATime: wholeNumber(1, MOST_DAYS),
  maxDaysInCareer: wholeNumber(1, MOST_DAYS),
});

export const leaveTypeForm = leaveTypeSettings.shape({
  code: typeCode.required(),
  name: text(60).required(),
});

export const leaveTypeChangeForm = leaveTypeSettings.shape({
  reason: text(500).required(),
});
