import {randomUUID} from 'node:crypto';
import {nextState, requireInService} from '@sevabahi/rules/applications.js';
import {readForm} from '@sevabahi/rules/forms/checkForm.js';
import {withSenderId} from '@sevabahi/rules/forms/fields.js';
import {Refusal} from '@sevabahi/rules/Refusal.js';
import {transactional} from '../../db/database.js';
import {
  buildReceiptInsert,
  isRepeat,
  requireSameRequest,
} from '../../db/receipts.js';
import {assignments, sql, valuesOf, withWrites} from '../../db/sql.js';
import {lockEmployee} from '../../registers/employees.js';
import {
  buildDeciderNotification,
  buildEmployeeNotification,
  notifyDeciders,
} from '../../registers/notifications.js';
import {stateChangeOf} from '../../registers/stateChanges.js';
import {KINDS} from './kinds.js';
import {findApplication, partyTo, presentApplication} from './queries.js';
import {issueSanctionOrder} from './sanctionOrders.js';

const UNDECIDED = {
  remark: null,
  decidedBy: null,
  decidedIn: null,
  decidedAt: null,
};

const buildNotice = ({id, kind, particulars}, applicant, eventName) => ({
  key: `${kind}_${eventName}`,
  values: {
    fullName: applicant.fullName,
    ...KINDS[kind].noticeValues(particulars),
  },
  targetType: 'application',
  targetId: id,
});

/** Reads an application under its applicant's lock, for the party that may act on it. */
async function lockApplication(
  context,
  id,
  neededParty,
  {receiptInsert, isForSanction} = {},
) {
  const applicant = await lockEmployee(
    context,
    sql`(select employee_id from applications where id = ${id})`,
    receiptInsert,
  );
  const application = await findApplication(context, id, {isForSanction});
  const party = partyTo(context, application, applicant);
  if (party !== neededParty) {
    throw new Refusal(party === 'applicant' ? 'own_record' : 'forbidden');
  }
  return {application, applicant};
}

// `input.id` is not an idempotency key when the client echoes the application's own id.
const hasIdempotencyKey = (applicationId, input) =>
  Boolean(input.id) && input.id !== applicationId;

/** `writes` are further statements to run in the same round trip. */
async function changeState(
  context,
  applicant,
  application,
  changes,
  writes = [],
) {
  const {id, kind} = application;
  const history = stateChangeOf(context, id, changes.state, changes.remark);
  await context.db.run(sql`
    ${withWrites([history, ...writes])}
    update applications set ${assignments(changes)} where id = ${id}`);
  const changed = Object.assign({}, application, changes);
  await KINDS[kind].afterChange?.(context, applicant, changed);
  return changed;
}

export const submitApplication = transactional(async (context, kind, input) => {
  const action = `apply ${kind}`;
  const receiptInsert = input.id && buildReceiptInsert(context, action, input);
  const applicant = await lockEmployee(
    context,
    context.actor.id,
    receiptInsert,
  );
  if (receiptInsert && !applicant.hasNewReceipt) {
    await requireSameRequest(context, action, input);
    const earlier = await findApplication(context, input.id);
    return {
      ...presentApplication(earlier),
      hasDecider: earlier.decidingOfficeId !== null,
    };
  }
  requireInService(applicant);
  const id = input.id ?? randomUUID();
  const fields = await KINDS[kind].assess(context, applicant, input, id);
  const notification = buildDeciderNotification(
    context,
    applicant.id,
    buildNotice(
      {id, kind, particulars: fields.particulars},
      applicant,
      'submitted',
    ),
  );
  const application = {
    id,
    kind,
    employeeId: applicant.id,
    officeId: applicant.officeId,
    state: 'submitted',
    revision: 1,
    submittedAt: context.now,
    ...UNDECIDED,
    ...fields,
  };
  const hasDecider = await context.db.value(sql`
    with history as (${stateChangeOf(context, id, 'submitted')}), notified as (${notification} returning 1)
    insert into applications ${valuesOf(application)} returning exists (select from notified)`);
  await KINDS[kind].afterChange?.(context, applicant, application);
  return Object.assign(presentApplication(application), {hasDecider});
});

export const resubmitApplication = transactional(async (context, id, body) => {
  const {application, applicant} = await lockApplication(
    context,
    id,
    'applicant',
  );
  const kind = KINDS[application.kind];
  const input = readForm(withSenderId(kind.form), body);
  if (
    hasIdempotencyKey(id, input) &&
    (await isRepeat(context, `resubmit ${id}`, input))
  ) {
    return presentApplication(application);
  }
  const resubmitted = await changeState(context, applicant, application, {
    state: nextState(application.state, 'resubmit', {applicant}),
    revision: application.revision + 1,
    submittedAt: context.now,
    ...UNDECIDED,
    ...(await kind.assess(context, applicant, input, id, application)),
  });
  await notifyDeciders(
    context,
    applicant.id,
    buildNotice(resubmitted, applicant, 'resubmitted'),
  );
  return presentApplication(resubmitted);
});

export const cancelApplication = transactional(async (context, id) => {
  const {application, applicant} = await lockApplication(
    context,
    id,
    'applicant',
  );
  const cancelled = await changeState(context, applicant, application, {
    state: nextState(application.state, 'cancel', {applicant}),
  });
  if (application.state === 'submitted') {
    await notifyDeciders(
      context,
      applicant.id,
      buildNotice(cancelled, applicant, 'cancelled'),
    );
  }
  return presentApplication(cancelled);
});

/** Gives the `writes` to the registers, and the `changes` to the application besides its state. */
async function prepareSanction(context, applicant, application, input) {
  const {writes = [], particulars} =
    (await KINDS[application.kind].sanction(
      context,
      applicant,
      application,
      input,
    )) ?? {};
  return {
    writes,
    changes: {
      sanctionOrder: issueSanctionOrder(context, applicant, application),
      ...(particulars && {
        particulars: {...application.particulars, ...particulars},
      }),
    },
  };
}

export const decideApplication = transactional(async (context, id, input) => {
  const {decision, remark = null, revision} = input;
  const action = `decide ${id}`;
  const receiptInsert =
    hasIdempotencyKey(id, input) && buildReceiptInsert(context, action, input);
  const {application, applicant} = await lockApplication(
    context,
    id,
    'officer',
    {receiptInsert, isForSanction: decision === 'sanction'},
  );
  if (receiptInsert && !applicant.hasNewReceipt) {
    await requireSameRequest(context, action, input);
    return presentApplication(application);
  }
  if (revision && revision !== application.revision) {
    throw new Refusal('state_conflict');
  }
  const state = nextState(application.state, decision, {applicant, remark});
  const sanction =
    state === 'sanctioned'
      ? await prepareSanction(context, applicant, application, input)
      : {writes: [], changes: {}};
  const changes = {
    state,
    remark,
    decidedBy: context.actor.id,
    decidedIn: application.decidingOfficeId,
    decidedAt: context.now,
    ...sanction.changes,
  };
  const notificationWrites = buildEmployeeNotification(
    context,
    applicant.id,
    buildNotice(application, applicant, state),
  );
  const decided = await changeState(context, applicant, application, changes, [
    ...sanction.writes,
    ...notificationWrites,
  ]);
  return presentApplication(decided);
});
