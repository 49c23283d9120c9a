import {choice, withSenderId} from '@sevabahi/rules/forms/fields.js';
import {replyForm, submissionForm} from '@sevabahi/rules/forms/submissions.js';
import {SUBMISSION_KINDS} from '@sevabahi/rules/submissions.js';
import {listQuery} from '../../db/paging.js';
import {SIGNED_IN} from '../../http/access.js';
import {
  closeSubmission,
  markSubmissionRead,
  replyToSubmission,
  sendGrievanceUp,
  sendSubmission,
} from './actions.js';
import {listOwnSubmissions, readSubmission} from './queries.js';

const onSubmission = (route, action, more) => ({
  route,
  access: SIGNED_IN,
  handle: (context, {params, body}) => action(context, params.id, body),
  ...more,
});

export default [
  {
    route: 'GET /submissions',
    access: SIGNED_IN,
    query: listQuery({kind: choice(SUBMISSION_KINDS)}),
    handle: (context, {query}) => listOwnSubmissions(context, query),
  },
  {
    route: 'POST /submissions',
    access: SIGNED_IN,
    body: withSenderId(submissionForm),
    status: 201,
    handle: (context, {body}) => sendSubmission(context, body),
  },
  onSubmission('GET /submissions/:id', readSubmission),
  onSubmission('POST /submissions/:id/replies', replyToSubmission, {
    body: withSenderId(replyForm),
    status: 201,
  }),
  onSubmission('POST /submissions/:id/close', closeSubmission),
  onSubmission('POST /submissions/:id/send-up', sendGrievanceUp),
  // The app calls it by itself when a reply arrives on a thread left open.
  onSubmission('POST /submissions/:id/read', markSubmissionRead, {
    background: true,
  }),
];
