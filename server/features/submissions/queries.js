import {maySeeRecords} from '@sevabahi/rules/access.js';
import {overlaps} from '@sevabahi/rules/dates.js';
import {Refusal} from '@sevabahi/rules/Refusal.js';
import {sendUpDate, submissionActions} from '@sevabahi/rules/submissions.js';
import {readPage} from '../../db/paging.js';
import {columns, sql, when} from '../../db/sql.js';
import {findEmployee} from '../../registers/employees.js';
import {readLeftToSetUp} from '../records/leftToSetUp.js';

const FIELDS = [
  'id',
  'seq',
  'employeeId',
  'kind',
  'subject',
  'body',
  'attachmentIds',
  'about',
  'state',
  'createdAt',
  'updatedAt',
  'sentUpAt',
  'unreadReplies',
];

/** A Submission, selected from `submissions s`. */
export const SUBMISSION = columns(FIELDS, 's');

/** A Reply, selected from `replies r`. */
export const REPLY = sql`
  ${columns(['id', 'submissionId', 'authorId', 'body', 'createdAt'], 'r')},
  (select full_name from employees where id = r.author_id) as author_name`;

export const listOwnSubmissions = ({db, actor}, {kind, ...page}) =>
  readPage(
    db,
    sql`
      select ${SUBMISSION} from submissions s
      where employee_id = ${actor.id} ${when(kind, sql`and kind = ${kind}`)}`,
    {...page, by: ['updatedAt', 'seq'], descending: true},
  );

/** Whether the caller is an officer of the office that answers `submissions s`. */
const isItsOfficer = ({actor, today}) => sql`
  (s.employee_id <> ${actor.id} and answering_office(s, ${today}) = any (${actor.officerOf}))`;

export const mayAnswer = (context, id) =>
  context.db.value(
    sql`select exists (select from submissions s where id = ${id} and ${isItsOfficer(context)})`,
  );

/**
 * A submission with all that the rules ask about it, and the caller's `party` to
 * it: its `sender` or its `officer`. For anyone else it does not exist.
 */
export async function findSubmission(context, id) {
  const {db, actor, today} = context;
  const submission = await db.one(sql`
    select ${SUBMISSION}, office_id, created_on, answered_by, closed_by,
      answering_office(s, ${today}) as answering_office_id,
      case when kind = 'grievance' and sent_up_at is null and state <> 'closed'
        then higher_office(employee_id, ${today}) end as higher_office_id,
      (select count(*) from replies where submission_id = s.id) as reply_count
    from submissions s
    where id = ${id} and (employee_id = ${actor.id} or ${isItsOfficer(context)})`);
  if (!submission) {
    throw new Refusal('not_found');
  }
  const party = submission.employeeId === actor.id ? 'sender' : 'officer';
  return {...submission, party};
}

const readSurroundings = ({db, actor, today}, submission) =>
  db.one(sql`
    select
      (select name from offices where id = ${submission.answeringOfficeId}) as answering_office_name,
      (select name from offices where id = ${submission.higherOfficeId}) as higher_office_name,
      (select full_name from employees where id = ${submission.closedBy}) as closed_by_name,
      exists (
        select from office_officers(${submission.answeringOfficeId}, ${today})
        where officer_id <> ${submission.employeeId}) as has_decider,
      exists (
        select from notifications
        where user_id = ${actor.id} and not read and target_id = ${submission.id}) as has_unread_notifications`);

/** Marks each period asked about that the Service Book has come to cover. */
async function withProgress(context, sender, about) {
  if (!about?.gaps) {
    return about;
  }
  const {gaps: left} = await readLeftToSetUp(context, sender);
  return {
    gaps: about.gaps.map(gap => ({
      ...gap,
      verified: !left.some(other => overlaps(gap, other)),
    })),
  };
}

/** Everything that the submission's screen shows, with the actions that the caller may take. */
export async function readSubmission(context, id) {
  const {db, actor, today} = context;
  const submission = await findSubmission(context, id);
  const {party, employeeId, higherOfficeId, unreadReplies} = submission;
  const [sender, replies, {hasUnreadNotifications, ...surroundings}] =
    await Promise.all([
      party === 'sender' ? actor : findEmployee(context, employeeId),
      db.all(
        sql`select ${REPLY} from replies r where submission_id = ${id} order by seq`,
      ),
      readSurroundings(context, submission),
    ]);
  const {fullName, employeeCode, designation, officeName, status} = sender;
  return {
    ...Object.fromEntries(FIELDS.map(field => [field, submission[field]])),
    ...surroundings,
    about: await withProgress(context, sender, submission.about),
    sender: {fullName, employeeCode, designation, officeName, status},
    maySeeRecords: maySeeRecords(actor, sender, today),
    party,
    actions: submissionActions(submission, party, today),
    sendUpFrom: higherOfficeId && sendUpDate(submission),
    unread: hasUnreadNotifications || (party === 'sender' && unreadReplies > 0),
    replies,
  };
}
