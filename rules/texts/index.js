import * as accounts from './accounts.js';
import * as attachments from './attachments.js';
import * as common from './common.js';
import * as documents from './documents.js';
import * as imports from './imports.js';
import * as inbox from './inbox.js';
import * as leave from './leave.js';
import * as loans from './loans.js';
import * as orders from './orders.js';
import * as pension from './pension.js';
import * as records from './records.js';
import * as salary from './salary.js';
import * as submissions from './submissions.js';

const SUBJECTS = [
  accounts,
  attachments,
  common,
  documents,
  imports,
  inbox,
  leave,
  loans,
  orders,
  pension,
  records,
  salary,
  submissions,
];
const gather = table =>
  Object.assign({}, ...SUBJECTS.map(subject => subject[table]));

/** Refusal code → [HTTP status, English text] */
export const REFUSALS = gather('refusals');

/** Notification key → English text */
export const NOTICES = gather('notices');
