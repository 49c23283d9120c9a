import applications from './applications/links';
import inbox from './inbox/links';
import leave from './leave/links';
import loans from './loans/links';
import outbox from './outbox/links';
import payroll from './payroll/links';
import pension from './pension/links';
import records from './records/links';
import salary from './salary/links';
import serviceBook from './serviceBook/links';
import settings from './settings/links';
import submissions from './submissions/links';

// Each subject says where the rest of the app leads to it. These files hold no
// components, so any screen can read them all without an import cycle.
const SUBJECTS = [
  serviceBook,
  leave,
  loans,
  submissions,
  salary,
  payroll,
  pension,
  applications,
  records,
  inbox,
  outbox,
  settings,
];

const listOf = name => SUBJECTS.flatMap(subject => subject[name] ?? []);
const tableOf = name =>
  Object.assign({}, ...SUBJECTS.map(subject => subject[name]));

/** One's own registers, on Home and More: {icon, fill, title, screen, shownTo?(me)}. */
export const TILES = listOf('tiles');

/** The rows under More's tiles: {icon, title, screen, shownTo?(me)}. */
export const TOOLS = listOf('tools');

/** The rows of an employee's page, opened with {employee}: {icon, title, screen, shownTo?(me, employee)}. */
export const EMPLOYEE_LINKS = listOf('employeeLinks');

/** A notification's `targetType` → {icon, fill, screen}, opened with {id: targetId}. */
export const TARGETS = tableOf('targets');

/** A queued form's screen → (values, text) → the {icon, title, subtitle} of its draft. */
export const DRAFT_CARDS = tableOf('drafts');
