import * as accounts from './accounts.js';
import * as common from './common.js';
import * as leave from './leave.js';
import * as records from './records.js';

const SUBJECTS = [accounts, common, leave, records];
const gather = table =>
  Object.assign({}, ...SUBJECTS.map(subject => subject[table]));

/** Refusal code → [HTTP status, English text] */
export const REFUSALS = gather('refusals');

/** Notification key → English text */
export const NOTICES = gather('notices');
