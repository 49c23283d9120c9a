import {
  choice,
  form,
  text,
  withSenderId,
} from '@sevabahi/rules/forms/fields.js';
import {
  leaveEntryForm,
  leaveTypeChangeForm,
  leaveTypeForm,
} from '@sevabahi/rules/forms/leave.js';
import {listQuery} from '../../db/paging.js';
import {
  createJsonPageRoutes,
  registerRoutes,
} from '../../http/registerRoutes.js';
import {createApplyRoute} from '../applications/createApplyRoute.js';
import {listApplications} from '../applications/queries.js';
import leaveKinds from './applicationKinds.js';
import {enterLeave} from './entries.js';
import {readStanding, selectLedgerPage} from './queries.js';
import {changeLeaveType, createLeaveType, readLeaveTypes} from './types.js';

export default [
  ...registerRoutes('/leave/standing', {read: readStanding}),
  ...createJsonPageRoutes('/leave/ledger', {
    query: listQuery({
      leaveCode: text(10),
      order: choice(['oldest', 'newest']),
    }),
    select: selectLedgerPage,
  }),
  ...registerRoutes('/leave-applications', {
    query: listQuery(),
    read: (context, employee, page) =>
      listApplications(context, employee, Object.keys(leaveKinds), page),
  }),
  createApplyRoute('/leave-applications', 'leave'),
  createApplyRoute('/joining-reports', 'joiningReport'),
  createApplyRoute('/leave-withdrawals', 'leaveWithdrawal'),
  {
    route: 'POST /admin/employees/:id/leave-entries',
    access: ['admin'],
    body: withSenderId(leaveEntryForm),
    status: 201,
    handle: (context, {params, body}) => enterLeave(context, params.id, body),
  },
  {
    route: 'GET /admin/leave-types',
    access: ['admin'],
    handle: async context => ({
      items: await readLeaveTypes(context),
      next: null,
    }),
  },
  {
    route: 'POST /admin/leave-types',
    access: ['admin'],
    body: withSenderId(leaveTypeForm),
    status: 201,
    handle: (context, {body}) => createLeaveType(context, body),
  },
  {
    route: 'PATCH /admin/leave-types/:code',
    access: ['admin'],
    params: form({code: text(10).required()}),
    body: leaveTypeChangeForm,
    handle: (context, {params, body}) =>
      changeLeaveType(context, params.code, body),
  },
];
