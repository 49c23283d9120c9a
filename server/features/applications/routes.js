import {decisionForm} from '@sevabahi/rules/forms/applications.js';
import {withSenderId} from '@sevabahi/rules/forms/fields.js';
import {SIGNED_IN} from '../../http/access.js';
import {cancelApplication, resubmitApplication} from './actions.js';
import {decideApplication} from './decisions.js';
import {readApplication, selectDecisionInputs} from './queries.js';

export default [
  {
    route: 'GET /applications/:id',
    access: SIGNED_IN,
    handle: (context, {params}) => readApplication(context, params.id),
  },
  {
    route: 'POST /applications/:id/decision',
    access: ['officer'],
    body: withSenderId(decisionForm),
    prefetch: (_, {params}) => selectDecisionInputs(params.id),
    handle: (context, {params, body}) =>
      decideApplication(context, params.id, body),
  },
  {
    route: 'POST /applications/:id/resubmit',
    access: SIGNED_IN,
    // The form depends on the application's kind, so the action checks the body.
    handle: (context, {params, request}) =>
      resubmitApplication(context, params.id, request.body ?? {}),
  },
  {
    route: 'POST /applications/:id/cancel',
    access: SIGNED_IN,
    handle: (context, {params}) => cancelApplication(context, params.id),
  },
];
