import {hash} from 'node:crypto';
import {actingRole, maySeeRecords} from '@sevabahi/rules/access.js';
import {isPensionEligible} from '@sevabahi/rules/employees.js';
import {
  decisionsFrom,
  maskAccountNumber,
  maySubmitPapers,
} from '@sevabahi/rules/pension/cases.js';
import {changesSince} from '@sevabahi/rules/pension/sheet.js';
import {Refusal} from '@sevabahi/rules/Refusal.js';
import {columns, sql} from '../../db/sql.js';
import {findEmployee, lockEmployee} from '../../registers/employees.js';
import {readHistory} from '../../registers/stateChanges.js';
import {findGapsRequestId, offerSummary, workOutSummary} from './summary.js';

export const PENSION_CASE = columns([
  'id',
  'employeeId',
  'state',
  'serviceSummary',
  'nominees',
  'family',
  'bankAccount',
  'commutePercent',
  'declarationAccepted',
  'remark',
  'decidedBy',
  'submittedAt',
  'updatedAt',
]);

/** The caller holds the employee's lock. The case's own lock waits for imports and rates, which don't take it. */
export const lockCaseOf = ({db}, employee) =>
  db.one(
    sql`select ${PENSION_CASE} from pension_cases where employee_id = ${employee.id} for no key update`,
  );

/** The papers hold a bank account and a family, so only their `applicant` and the `authority` see them. */
function partyTo({actor, today}, applicant) {
  if (actor.id === applicant.id) {
    return 'applicant';
  }
  if (
    actingRole(actor) === 'pensionAuthority' &&
    maySeeRecords(actor, applicant, today)
  ) {
    return 'authority';
  }
  throw new Refusal('not_found');
}

/** Locks an employee whose pension the caller acts on as its authority. */
export async function lockForAuthority(context, employeeId) {
  const employee = await lockEmployee(context, employeeId);
  if (partyTo(context, employee) === 'applicant') {
    throw new Refusal('own_record');
  }
  return employee;
}

/** Changes whenever the papers or their amounts do. */
export const versionOf = (
  {nominees, family, bankAccount, updatedAt},
  {benefits, missing},
) =>
  hash(
    'sha256',
    JSON.stringify([
      nominees,
      family,
      bankAccount,
      updatedAt,
      benefits,
      missing,
    ]),
    'base64url',
  );

export async function readSummary(context, employee, choice) {
  const summary = await offerSummary(context, employee, choice);
  return {
    ...summary,
    gapsRequestId: await findGapsRequestId(context, employee, summary),
  };
}

export async function listOwnCases({db, actor}) {
  const cases = await db.all(
    sql`select ${PENSION_CASE} from pension_cases where employee_id = ${actor.id}`,
  );
  for (const {bankAccount} of cases) {
    bankAccount.accountNumber = maskAccountNumber(bankAccount.accountNumber);
  }
  return {items: cases, next: null};
}

const readApprovals = ({db}, id) =>
  db.all(sql`
    select a.service_summary, a.approved_at, e.full_name as approved_by_name
    from pension_approvals a join employees e on e.id = a.approved_by
    where a.case_id = ${id} order by a.seq`);

function actionsFor({today}, party, state, applicant) {
  if (party === 'authority') {
    return decisionsFrom(state);
  }
  const mayResubmit =
    state === 'returned' &&
    maySubmitPapers(applicant) &&
    isPensionEligible(applicant, today);
  return mayResubmit ? ['resubmit'] : [];
}

/**
 * Everything that a case's screen and its printed papers show. `serviceSummary` is
 * today's until the case is approved, and then the approved one. When that has gone
 * out of date, `changes` says in what and `currentSummary` gives today's.
 */
export async function readPensionCase(context, id) {
  const found = await context.db.one(
    sql`select ${PENSION_CASE} from pension_cases where id = ${id}`,
  );
  if (!found) {
    throw new Refusal('not_found');
  }
  const applicant = await findEmployee(context, found.employeeId);
  const party = partyTo(context, applicant);
  const [current, history, approvals] = await Promise.all([
    workOutSummary(context, applicant, found.commutePercent),
    readHistory(context, id),
    readApprovals(context, id),
  ]);
  const isApproved = found.state === 'approved';
  const changes = isApproved ? changesSince(found.serviceSummary, current) : [];
  const flagged = changes.length > 0;
  return {
    ...found,
    serviceSummary: isApproved ? found.serviceSummary : current,
    flagged,
    changes,
    currentSummary: flagged ? current : null,
    earlierApprovals: isApproved ? approvals.slice(0, -1) : approvals,
    version: versionOf(found, current),
    gapsRequestId: await findGapsRequestId(context, applicant, current),
    applicant,
    party,
    actions: actionsFor(context, party, found.state, applicant),
    history,
  };
}
