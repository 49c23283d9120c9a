import {nextState, requireInService} from '@sevabahi/rules/applications.js';
import {readForm} from '@sevabahi/rules/forms/checkForm.js';
import {withSenderId} from '@sevabahi/rules/forms/fields.js';
import {createTimeOrderedId} from '../../db/createTimeOrderedId.js';
import {transactional} from '../../db/database.js';
import {createOptimisticAction} from '../../db/optimistic.js';
import {buildReceiptInsert, isRepeat} from '../../db/receipts.js';
import {sql, valuesOf} from '../../db/sql.js';
import {lockEmployee} from '../../registers/employees.js';
import {buildDeciderNotification} from '../../registers/notifications.js';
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

async function addApplication(context, {applicant, kind, input}, precondition) {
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
    ...(await KINDS[kind].assess(context, applicant, input)),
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
  return addApplication(context, {applicant, kind, input});
});

const addApplicationWithoutLock = (context, kind, input) =>
  addApplication(
    context,
    {applicant: context.actor, kind, input},
    {
      registerVersion: context.actorRegisterVersion,
      receiptInsert: buildReceiptInsert(context, `apply ${kind}`, input),
    },
  );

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
  const changes = {
    state: nextState(application.state, 'resubmit', {applicant}),
    revision: application.revision + 1,
    submittedAt: context.now,
    ...UNDECIDED,
    ...(await kind.assess(context, applicant, input)),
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
