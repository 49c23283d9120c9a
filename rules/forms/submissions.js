import {MOST_ATTACHMENTS, SUBMISSION_KINDS} from '../submissions.js';
import {attachmentIds} from './attachments.js';
import {choice, form, id, rule, text} from './fields.js';

const body = text(5000).required();

export const submissionForm = form({
  kind: choice(SUBMISSION_KINDS).required(),
  subject: text(200).required(),
  body,
  attachmentIds: attachmentIds(MOST_ATTACHMENTS),
  // The sender's own Service Book event that a request asks to have corrected.
  eventId: id().test(
    rule('correction_is_a_request', (_, {kind}) => kind === 'request'),
  ),
});

export const replyForm = form({body});
