import applications from './applications.json';
import attachments from './attachments.json';
import audit from './audit.json';
import auth from './auth.json';
import common from './common.json';
import documents from './documents.json';
import home from './home.json';
import imports from './imports.json';
import inbox from './inbox.json';
import incumbency from './incumbency.json';
import leave from './leave.json';
import loans from './loans.json';
import notices from './notices.json';
import notifications from './notifications.json';
import orders from './orders.json';
import outbox from './outbox.json';
import payroll from './payroll.json';
import pension from './pension.json';
import pensionSheet from './pensionSheet.json';
import records from './records.json';
import refusals from './refusals.json';
import registerLines from './registerLines.json';
import salary from './salary.json';
import serviceBook from './serviceBook.json';
import settings from './settings.json';
import submissions from './submissions.json';

export default [
  applications,
  attachments,
  audit,
  auth,
  common,
  documents,
  home,
  imports,
  inbox,
  incumbency,
  leave,
  loans,
  notices,
  notifications,
  orders,
  outbox,
  payroll,
  pension,
  pensionSheet,
  records,
  refusals,
  registerLines,
  salary,
  serviceBook,
  settings,
  submissions,
];
