import {choice, text, withSenderId} from '@sevabahi/rules/forms/fields.js';
import {leaveEntryForm, leaveForm} from '@sevabahi/rules/forms/leave.js';
import {listQuery} from '../../db/paging.js';
import {SIGNED_IN} from '../../http/access.js';
import {registerRoutes} from '../../http/registerRoutes.js';
import {submitApplication} from '../applications/actions.js';
import {listApplications} from '../applications/queries.js';
import {enterLeave} from './entries.js';
import {listLedger, readStanding} from './queries.js';

export default [
  ...registerRoutes('/leave/standing', {read: readStanding}),
  ...registerRoutes('/leave/ledger', {
    query: listQuery({
      leaveCode: text(10),
      order: choice(['oldest', 'newest']),
    }),
    read: listLedger,
  }),
  ...registerRoutes('/leave-applications', {
    query: listQuery(),
    read: (context, employee, page) =>
      listApplications(context, employee, ['leave'], page),
  }),
  {
    route: 'POST /leave-applications',
    access: SIGNED_IN,
    body: withSenderId(leaveForm),
    status: 201,
    handle: (context, {body}) => submitApplication(context, 'leave', body),
  },
  {
    route: 'POST /admin/employees/:id/leave-entries',
    access: ['admin'],
    body: withSenderId(leaveEntryForm),
    status: 201,
    handle: (context, {params, body}) => enterLeave(context, params.id, body),
  },
];
