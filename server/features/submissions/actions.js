import {randomUUID} from 'node:crypto';
import {Refusal} from '@sevabahi/rules/Refusal.js';
import {nextSubmissionState} from '@sevabahi/rules/submissions.js';
import {transactional} from '../../db/database.js';
import {isRepeat} from '../../db/receipts.js';
import {assignments, sql, valuesOf} from '../../db/sql.js';
import {lockEmployee} from '../../registers/employees.js';
import {
  notify,
  notifyDeciders,
  notifyOfficers,
} from '../../registers/notifications.js';
import {attachFiles} from '../attachments/attachFiles.js';
import {findSubmission, REPLY, SUBMISSION} from './queries.js';

const noticeOf = ({actor}, {id, kind}, happened) => ({
  key: `${kind}_${happened}`,
  values: {fullName: actor.fullName},
  targetType: 'submission',
  targetId: id,
});

async function aboutOwnEvent({db, actor}, eventId) {
  const event = await db.one(sql`
    select id, type, effective_date from service_events
    where id = ${eventId} and employee_id = ${actor.id}`);
  if (!event) {
    throw new Refusal('not_own_event', {field: 'eventId'});
  }
  return {event};
}

/** The caller holds the sender's lock, so that a transfer can't leave this behind. */
export async function addSubmission(context, sender, fields) {
  const {db, now, today} = context;
  const submission = await db.one(sql`
    insert into submissions as s ${valuesOf({
      ...fields,
      employeeId: sender.id,
      officeId: sender.officeId,
      state: 'open',
      createdAt: now,
      createdOn: today,
      updatedAt: now,
      waitingSince: now,
    })} returning ${SUBMISSION}`);
  await notifyDeciders(
    context,
    sender.id,
    noticeOf(context, submission, 'submitted'),
  );
  return submission;
}

export const sendSubmission = transactional(async (context, input) => {
  if (await isRepeat(context, 'send submission', input)) {
    return context.db.one(
      sql`select ${SUBMISSION} from submissions s where id = ${input.id}`,
    );
  }
  const {id = randomUUID(), eventId, attachmentIds = [], ...fields} = input;
  const sender = await lockEmployee(context, context.actor.id);
  await attachFiles(context, {type: 'submission', id}, attachmentIds);
  return addSubmission(context, sender, {
    ...fields,
    id,
    attachmentIds,
    about: eventId && (await aboutOwnEvent(context, eventId)),
  });
});

async function lockSubmission(context, id) {
  await lockEmployee(
    context,
    sql`(select employee_id from submissions where id = ${id})`,
  );
  return findSubmission(context, id);
}

/** Refuses the action, or makes its state change together with `changes`. */
function act({db, actor, now, today}, submission, action, changes) {
  const {id, party} = submission;
  const state = nextSubmissionState(submission, action, party, today);
  // A reminder doesn't send an open submission to the back of the Inbox.
  const reopens = state === 'open' && submission.state !== 'open';
  return db.one(sql`
    update submissions s set ${assignments({
      ...changes,
      state,
      updatedAt: now,
      waitingSince: reopens ? now : undefined,
      ...(party === 'officer' && {
        answeredBy: actor.id,
        answeredIn: submission.answeringOfficeId,
      }),
    })} where id = ${id} returning ${SUBMISSION}`);
}

/** `happened` names the notice for each party's doing it. */
function tellOtherParty(context, submission, happened) {
  const {party, employeeId, answeringOfficeId} = submission;
  const notice = noticeOf(context, submission, happened[party]);
  return party === 'officer'
    ? notify(context, employeeId, notice)
    : notifyOfficers(context, answeringOfficeId, employeeId, notice);
}

export const replyToSubmission = transactional(async (context, id, input) => {
  const {db, actor, now} = context;
  if (await isRepeat(context, `reply ${id}`, input)) {
    return db.one(sql`select ${REPLY} from replies r where id = ${input.id}`);
  }
  const submission = await lockSubmission(context, id);
  await act(
    context,
    submission,
    'reply',
    submission.party === 'officer' && {unreadReplies: sql`unread_replies + 1`},
  );
  await tellOtherParty(context, submission, {
    officer: 'replied',
    sender: 'followedUp',
  });
  return db.one(sql`
    insert into replies as r ${valuesOf({
      id: input.id,
      submissionId: id,
      authorId: actor.id,
      body: input.body,
      createdAt: now,
    })} returning ${REPLY}`);
});

export const closeSubmission = transactional(async (context, id) => {
  const submission = await lockSubmission(context, id);
  const closed = await act(context, submission, 'close', {
    closedBy: context.actor.id,
    closedIn: submission.answeringOfficeId ?? submission.officeId,
  });
  // The office needs to hear only when something leaves its Inbox.
  if (submission.party === 'officer' || submission.state === 'open') {
    await tellOtherParty(context, submission, {
      officer: 'closed',
      sender: 'withdrawn',
    });
  }
  return closed;
});

export const sendGrievanceUp = transactional(async (context, id) => {
  const submission = await lockSubmission(context, id);
  const {higherOfficeId, employeeId} = submission;
  const sentUp = await act(context, submission, 'sendUp', {
    sentUpAt: context.now,
    sentUpTo: higherOfficeId,
  });
  await notifyOfficers(
    context,
    higherOfficeId,
    employeeId,
    noticeOf(context, submission, 'sentUp'),
  );
  return sentUp;
});

/** The caller has seen the thread, so neither its replies nor its notifications are new to them. */
export async function markSubmissionRead(context, id) {
  const {db, actor} = context;
  await findSubmission(context, id);
  await db.run(sql`
    update submissions set unread_replies = 0
    where id = ${id} and employee_id = ${actor.id} and unread_replies > 0`);
  await db.run(sql`
    update notifications set read = true
    where user_id = ${actor.id} and not read and target_id = ${id}`);
}
