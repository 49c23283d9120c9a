import {isOfficerOf, maySeeRecords} from '@sevabahi/rules/access.js';
import {allowedActions} from '@sevabahi/rules/applications.js';
import {Refusal} from '@sevabahi/rules/Refusal.js';
import {readPage} from '../../db/paging.js';
import {
  columns,
  empty,
  join,
  quoteLiteral,
  selectRowAsJson,
  selectValues,
  sql,
  when,
} from '../../db/sql.js';
import {
  lockEmployee,
  selectEmployeeJson,
  selectRegisterVersion,
} from '../../registers/employees.js';
import {readHistory} from '../../registers/stateChanges.js';
import {readOthersAway} from '../inbox/absences.js';
import {DAYS_GIVEN_BACK} from '../leave/queries.js';
import {KINDS} from './kinds.js';

const LISTED_FIELDS = [
  'id',
  'seq',
  'kind',
  'employeeId',
  'state',
  'revision',
  'particulars',
  'remark',
  'decidedBy',
  'decidedAt',
  'submittedAt',
];

/** Selected from `applications a`. */
const APPLICATION = columns(LISTED_FIELDS, 'a');

export const presentApplication = row => ({
  id: row.id,
  kind: row.kind,
  employeeId: row.employeeId,
  state: row.state,
  revision: row.revision,
  submittedAt: row.submittedAt,
  decidedBy: row.decidedBy,
  decidedAt: row.decidedAt,
  [KINDS[row.kind].remarkField]: row.remark,
  ...row.particulars,
});

export async function listApplications({db}, employee, kinds, page) {
  const select = sql`
    select ${APPLICATION}, ${DAYS_GIVEN_BACK} as days_given_back from applications a
    where employee_id = ${employee.id} and kind in (${join(kinds)})`;
  const {items, next} = await readPage(db, select, {
    ...page,
    by: ['seq'],
    descending: true,
  });
  return {
    items: items.map(row =>
      Object.assign(presentApplication(row), {
        daysGivenBack: row.daysGivenBack ?? undefined,
      }),
    ),
    next,
  };
}

const SANCTION_INPUTS = sql`case a.kind ${join(
  Object.entries(KINDS)
    .filter(([, {sanctionInputs}]) => sanctionInputs)
    .map(
      ([kind, {sanctionInputs}]) =>
        sql`when ${quoteLiteral(kind)} then ${sanctionInputs}`,
    ),
  ' ',
)} end`;

const SELECT_WITH_APPLICANT = selectValues({
  ...Object.fromEntries(
    [...LISTED_FIELDS, 'accountCode', 'accountDays', 'sanctionOrder'].map(
      field => [field, columns([field], 'a')],
    ),
  ),
  applicant: selectEmployeeJson(sql`a.employee_id`),
});

/** One JSON value: the application with its `applicant` and the `extraColumns`. */
const selectApplication = (id, extraColumns) =>
  selectRowAsJson(
    sql`${SELECT_WITH_APPLICANT} ${extraColumns} from applications a where a.id = ${id}`,
  );

/** Takes the value of `selectApplication`, in which JSON has turned each timestamp into text. */
export function parseApplication(json) {
  if (!json) {
    throw new Refusal('not_found');
  }
  return Object.assign(json, {
    submittedAt: new Date(json.submittedAt),
    decidedAt: json.decidedAt && new Date(json.decidedAt),
  });
}

/** The application with its `applicant`, its `decidingOfficeId` and any `extraColumns`. */
export async function findApplication({db, today}, id, extraColumns = empty) {
  const application = selectApplication(
    id,
    sql`, deciding_office(a.employee_id, ${today}) as "decidingOfficeId" ${extraColumns}`,
  );
  return parseApplication(await db.value(sql`select ${application}`));
}

/** The caller's part in an application: its `applicant`, its `officer`, or only a `reader`. */
function getParty({actor, today}, application) {
  const {applicant} = application;
  if (actor.id === applicant.id) {
    return 'applicant';
  }
  if (isOfficerOf(actor, application.decidingOfficeId)) {
    return 'officer';
  }
  const decidedIt =
    application.decidedBy === actor.id && actor.officerOf.length > 0;
  if (decidedIt || maySeeRecords(actor, applicant, today)) {
    return 'reader';
  }
  throw new Refusal('not_found');
}

export async function findApplicationInReach(context, id) {
  const application = await findApplication(context, id);
  return {application, party: getParty(context, application)};
}

export function requireParty(context, application, expectedParty) {
  const party = getParty(context, application);
  if (party !== expectedParty) {
    throw new Refusal(party === 'applicant' ? 'own_record' : 'forbidden');
  }
}

const DECISION_COLUMNS = sql`,
  ${selectRegisterVersion(sql`a.employee_id`)} as "registerVersion", ${SANCTION_INPUTS} as "sanctionInputs"`;

/** The `prefetch` of a route that calls `decideApplication`. */
export const selectDecisionInputs = id =>
  sql`select ${selectApplication(id, DECISION_COLUMNS)} as application`;

/** Refuses a caller who is not the `expectedParty`. An officer also gets `sanctionInputs`. */
export async function findApplicationAs(context, id, expectedParty) {
  const application = await findApplication(
    context,
    id,
    when(expectedParty === 'officer', DECISION_COLUMNS),
  );
  requireParty(context, application, expectedParty);
  return application;
}

export const lockApplicant = (context, applicationId) =>
  lockEmployee(
    context,
    sql`(select employee_id from applications where id = ${applicationId})`,
  );

/** Everything that the application's screen shows, with the actions that the caller may take. */
export async function readApplication(context, id) {
  const {application, party} = await findApplicationInReach(context, id);
  const {applicant} = application;
  const [history, background, othersAway] = await Promise.all([
    readHistory(context, id),
    KINDS[application.kind].background(context, applicant, application),
    party === 'officer'
      ? readOthersAway(context, applicant, application)
      : undefined,
  ]);
  const {fullName, employeeCode, designation, officeName, status} = applicant;
  return {
    ...presentApplication(application),
    ...background,
    applicant: {
      fullName,
      employeeCode,
      designation,
      officeName,
      status,
      inReach: maySeeRecords(context.actor, applicant, context.today),
    },
    party,
    actions: allowedActions(application.state, party, applicant),
    hasDecider: application.decidingOfficeId !== null,
    history,
    othersAway,
    sanctionOrderNumber: application.sanctionOrder?.number,
  };
}
