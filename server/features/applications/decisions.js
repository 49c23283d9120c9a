import {nextState} from '@sevabahi/rules/applications.js';
import {Refusal} from '@sevabahi/rules/Refusal.js';
import {transactional} from '../../db/database.js';
import {createOptimisticAction} from '../../db/optimistic.js';
import {buildReceiptInsert, isRepeat} from '../../db/receipts.js';
import {buildEmployeeNotification} from '../../registers/notifications.js';
import {
  buildApplicationUpdate,
  buildNotice,
  omitEchoedId,
  saveChange,
} from './changes.js';
import {KINDS} from './kinds.js';
import {
  findApplicationAs,
  lockApplicant,
  parseApplication,
  presentApplication,
  requireParty,
} from './queries.js';
import {issueSanctionOrder} from './sanctionOrders.js';

/** Gives the `writes` to the registers, and the `changes` to the application besides its state. */
function prepareSanction(context, application, input) {
  const {applicant, kind} = application;
  const {writes, particulars} =
    KINDS[kind].prepareSanction?.(context, applicant, application, input) ?? {};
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

async function saveDecision(context, pending, input, precondition) {
  const {applicant} = pending;
  const {decision, remark = null, revision} = input;
  if (revision && revision !== pending.revision) {
    throw new Refusal('state_conflict');
  }
  const state = nextState(pending.state, decision, {applicant, remark});
  const sanction =
    state === 'sanctioned' ? prepareSanction(context, pending, input) : {};
  const changes = {
    state,
    remark,
    decidedBy: context.actor.id,
    decidedIn: pending.decidingOfficeId,
    decidedAt: context.now,
    ...sanction.changes,
  };
  const application = Object.assign({}, pending, changes);
  const writes = {
    application: buildApplicationUpdate(application.id, changes),
    ...sanction.writes,
    ...buildEmployeeNotification(
      context,
      applicant.id,
      buildNotice(application, applicant, state),
    ),
  };
  await saveChange(
    context,
    {applicant, application, remark, writes},
    precondition,
  );
  return presentApplication(application);
}

const decideUnderLock = transactional(async (context, id, input) => {
  const isRepeated = await isRepeat(
    context,
    `decide ${id}`,
    omitEchoedId(id, input),
  );
  await lockApplicant(context, id);
  const application = await findApplicationAs(context, id, 'officer');
  return isRepeated
    ? presentApplication(application)
    : saveDecision(context, application, input);
});

function decideWithoutLock(context, id, input) {
  const application = parseApplication(context.prefetched.application);
  // This is the deciding office whenever the caller is an officer of it. A higher
  // office's officer is refused here, and `decideUnderLock` looks the office up.
  application.decidingOfficeId = application.applicant.officeId;
  requireParty(context, application, 'officer');
  return saveDecision(context, application, input, {
    registerVersion: application.registerVersion,
    receiptInsert: buildReceiptInsert(
      context,
      `decide ${id}`,
      omitEchoedId(id, input),
    ),
  });
}

export const decideApplication = createOptimisticAction(
  decideWithoutLock,
  decideUnderLock,
);
