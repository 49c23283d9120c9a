import {nextState, requireInService} from '@sevabahi/rules/applications.js';
import {readForm} from '@sevabahi/rules/forms/checkForm.js';
import {withSenderId} from '@sevabahi/rules/forms/fields.js';
import {createTimeOrderedId} from '../../db/createTimeOrderedId.js';
import {transactional} from '../../db/database.js';
import {createOptimisticAction} from '../../db/optimistic.js';
import {buildReceiptInsert, isRepeat} from '../../db/receipts.js';
import {selectValues, sql, valuesOf} from '../../db/sql.js';
import {
  lockEmployee,
  selectRegisterVersion,
} from '../../registers/employees.js';
import {buildDeciderNotification} from '../../registers/notifications.js';
import {SESSION_ACTOR} from '../accounts/sessions.js';
import {
  buildApplicationUpdate,
  buildNotice,
  omitEchoedId,
  saveChange,
} from './changes.js';
import {KINDS} from './kinds.js';
import {
  findApplication,
  findApplicationAs,
  lockApplicant,
  presentApplication,
} from './queries.js';

const UNDECIDED = {
  remark: null,
  decidedBy: null,
  decidedIn: null,
  decidedAt: null,
};

const buildNotification = (context, applicant, application, eventName) =>
  buildDeciderNotification(
    context,
    applicant.id,
    buildNotice(application, applicant, eventName),
  );

function readAssessmentInputs({db}, kind, applicant, input) {
  const inputs = KINDS[kind].selectAssessmentInputs?.(applicant.id, input);
  return inputs && db.value(sql`select ${inputs}`);
}

/** The `prefetch` of a route that calls `submitApplication`. */
export const selectSubmitInputs = (kind, input) =>
  selectValues({
    registerVersion: selectRegisterVersion(SESSION_ACTOR.id),
    assessmentInputs:
      KINDS[kind].selectAssessmentInputs?.(SESSION_ACTOR.id, input) ??
      sql`null`,
  });

async function addApplication(context, request, precondition) {
  const {applicant, kind, input, assessmentInputs} = request;
  requireInService(applicant);
  const application = {
    id: input.id ?? createTimeOrderedId(context.now),
    kind,
    employeeId: applicant.id,
    officeId: applicant.officeId,
    state: 'submitted',
    revision: 1,
    submittedAt: context.now,
    ...UNDECIDED,
    ...(await KINDS[kind].assess(context, applicant, input, assessmentInputs)),
  };
  const writes = {
    application: sql`insert into applications ${valuesOf(application)}`,
    notification: sql`${buildNotification(context, applicant, application, 'submitted')} returning 1`,
  };
  const resultColumns = sql`exists (select from notification) as has_decider`;
  const {hasDecider} = await saveChange(
    context,
    {applicant, application, writes, resultColumns},
    precondition,
  );
  return Object.assign(presentApplication(application), {hasDecider});
}

const addApplicationUnderLock = transactional(async (context, kind, input) => {
  if (await isRepeat(context, `apply ${kind}`, input)) {
    const earlier = await findApplication(context, input.id);
    return {
      ...presentApplication(earlier),
      hasDecider: earlier.decidingOfficeId !== null,
    };
  }
  const applicant = await lockEmployee(context, context.actor.id);
  const assessmentInputs = await readAssessmentInputs(
    context,
    kind,
    applicant,
    input,
  );
  return addApplication(context, {applicant, kind, input, assessmentInputs});
});

function addApplicationWithoutLock(context, kind, input) {
  const {registerVersion, assessmentInputs} = context.prefetched;
  return addApplication(
    context,
    {applicant: context.actor, kind, input, assessmentInputs},
    {
      registerVersion,
      receiptInsert: buildReceiptInsert(context, `apply ${kind}`, input),
    },
  );
}

export const submitApplication = createOptimisticAction(
  addApplicationWithoutLock,
  addApplicationUnderLock,
);

/** Saves the applicant's own `changes`. With an `eventName`, it notifies the officers. */
async function changeOwnApplication(context, earlier, changes, eventName) {
  const {applicant} = earlier;
  const application = {...earlier, ...changes};
  const writes = {
    application: buildApplicationUpdate(application.id, changes),
    notification:
      eventName &&
      buildNotification(context, applicant, application, eventName),
  };
  await saveChange(context, {applicant, application, writes});
  return presentApplication(application);
}

export const resubmitApplication = transactional(async (context, id, body) => {
  const applicant = await lockApplicant(context, id);
  const application = await findApplicationAs(context, id, 'applicant');
  const kind = KINDS[application.kind];
  const input = readForm(withSenderId(kind.form), body);
  if (await isRepeat(context, `resubmit ${id}`, omitEchoedId(id, input))) {
    return presentApplication(application);
  }
  const assessmentInputs = await readAssessmentInputs(
    context,
    application.kind,
    applicant,
    input,
  );
  const changes = {
    state: nextState(application.state, 'resubmit', {applicant}),
    revision: application.revision + 1,
    submittedAt: context.now,
    ...UNDECIDED,
    ...(await kind.assess(context, applicant, input, assessmentInputs)),
  };
  return changeOwnApplication(context, application, changes, 'resubmitted');
});

export const cancelApplication = transactional(async (context, id) => {
  const applicant = await lockApplicant(context, id);
  const application = await findApplicationAs(context, id, 'applicant');
  return changeOwnApplication(
    context,
    application,
    {state: nextState(application.state, 'cancel', {applicant})},
    application.state === 'submitted' ? 'cancelled' : undefined,
  );
});
