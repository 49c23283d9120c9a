import {choice, text} from '@sevabahi/rules/forms/fields.js';
import {
  commutationForm,
  pensionDecisionForm,
} from '@sevabahi/rules/forms/pension.js';
import {QUEUE_STATES} from '@sevabahi/rules/pension/cases.js';
import {listQuery} from '../../db/paging.js';
import {SIGNED_IN} from '../../http/access.js';
import {registerRoutes} from '../../http/registerRoutes.js';
import {
  askToVerifyGaps,
  decidePensionCase,
  submitPensionCase,
} from './actions.js';
import {listOwnCases, readPensionCase, readSummary} from './queries.js';
import {listQueue, listRetiringSoon} from './queue.js';
import {remindEmployee} from './reminders.js';

const AUTHORITY = ['pensionAuthority'];

export default [
  ...registerRoutes('/pension/summary', {
    query: commutationForm(),
    read: readSummary,
  }),
  {
    route: 'POST /pension/gaps-request',
    access: SIGNED_IN,
    status: 201,
    handle: askToVerifyGaps,
  },
  {route: 'GET /pension-cases', access: SIGNED_IN, handle: listOwnCases},
  {
    route: 'POST /pension-cases',
    access: SIGNED_IN,
    status: 201,
    // The form depends on today's date, so the action checks the body.
    handle: (context, {request}) =>
      submitPensionCase(context, request.body ?? {}),
  },
  {
    route: 'GET /pension-cases/:id',
    access: SIGNED_IN,
    handle: (context, {params}) => readPensionCase(context, params.id),
  },
  {
    route: 'POST /pension-cases/:id/decision',
    access: AUTHORITY,
    body: pensionDecisionForm,
    handle: (context, {params, body}) =>
      decidePensionCase(context, params.id, body),
  },
  {
    route: 'GET /pension-queue',
    access: AUTHORITY,
    query: listQuery({state: choice(QUEUE_STATES), q: text(100)}),
    handle: (context, {query}) => listQueue(context, query),
  },
  {
    route: 'GET /pension-queue/retiring',
    access: AUTHORITY,
    query: listQuery({q: text(100)}),
    handle: (context, {query}) => listRetiringSoon(context, query),
  },
  {
    route: 'POST /employees/:id/pension/reminders',
    access: AUTHORITY,
    handle: (context, {params}) => remindEmployee(context, params.id),
  },
];
