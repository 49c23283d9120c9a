import {addDays} from './dates.js';
import {Refusal} from './Refusal.js';

export const SUBMISSION_KINDS = ['report', 'request', 'grievance'];
export const MOST_ATTACHMENTS = 3;
export const MOST_REPLIES = 500;

const DAYS_TO_ANSWER = 21;

/** The day from which a grievance may be sent up without having been answered. */
export const sendUpDate = ({createdOn}) => addDays(createdOn, DAYS_TO_ANSWER);

function againstSendingUp(submission, party, today) {
  if (party !== 'sender') {
    return new Refusal('forbidden');
  }
  if (submission.kind !== 'grievance') {
    return new Refusal('not_a_grievance');
  }
  if (submission.sentUpAt) {
    return new Refusal('already_sent_up');
  }
  if (!submission.higherOfficeId) {
    return new Refusal('no_higher_office');
  }
  const date = sendUpDate(submission);
  return (
    !submission.answeredBy &&
    today < date &&
    new Refusal('too_soon_to_send_up', {values: {date}})
  );
}

/** For each action: what stands against it, and the state that each party's doing it leads to. */
const ACTIONS = {
  reply: {
    against: ({replyCount}) =>
      replyCount >= MOST_REPLIES &&
      new Refusal('thread_full', {values: {max: MOST_REPLIES}}),
    to: {sender: 'open', officer: 'replied'},
  },
  close: {
    against: ({kind}, party) =>
      party === 'officer' &&
      kind === 'grievance' &&
      new Refusal('grievance_closed_by_sender'),
    to: {sender: 'closed', officer: 'closed'},
  },
  sendUp: {against: againstSendingUp, to: {sender: 'open'}},
};

const refusalOf = (submission, action, party, today) =>
  submission.state === 'closed'
    ? new Refusal('submission_closed')
    : ACTIONS[action].against(submission, party, today);

/** What the `sender` or the `officer` may do to a submission today. */
export const submissionActions = (submission, party, today) =>
  Object.keys(ACTIONS).filter(
    action => !refusalOf(submission, action, party, today),
  );

export function nextSubmissionState(submission, action, party, today) {
  const refusal = refusalOf(submission, action, party, today);
  if (refusal) {
    throw refusal;
  }
  return ACTIONS[action].to[party];
}
