import {NOTICES, REFUSALS} from '@sevabahi/rules/texts/index.js';
import {LEDGER_TEXTS} from '@sevabahi/rules/texts/leave.js';
import {PENSION_SHEET} from '@sevabahi/rules/texts/pensionSheet.js';
import {payLines} from '@sevabahi/rules/texts/salary.js';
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
import notifications from './notifications.json';
import orders from './orders.json';
import outbox from './outbox.json';
import payroll from './payroll.json';
import pension from './pension.json';
import records from './records.json';
import salary from './salary.json';
import serviceBook from './serviceBook.json';
import settings from './settings.json';
import submissions from './submissions.json';

// The server says these in English too, so they are written once, in the rules.
const shared = {
  refusal: Object.fromEntries(
    Object.entries(REFUSALS).map(([code, [, text]]) => [code, text]),
  ),
  notice: NOTICES,
  payLine: payLines,
  ledger: LEDGER_TEXTS,
  pensionSheet: PENSION_SHEET,
};

export default [
  shared,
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
  notifications,
  orders,
  outbox,
  payroll,
  pension,
  records,
  salary,
  serviceBook,
  settings,
  submissions,
];
