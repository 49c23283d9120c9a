import {form, text, withSenderId} from '@sevabahi/rules/forms/fields.js';
import {
  loanTypeEditForm,
  loanTypeForm,
  repaymentForm,
  reversalForm,
} from '@sevabahi/rules/forms/loans.js';
import {listQuery} from '../../db/paging.js';
import {SIGNED_IN} from '../../http/access.js';
import {registerRoutes} from '../../http/registerRoutes.js';
import {readLoanTypes} from '../../registers/loans.js';
import {createApplyRoute} from '../applications/createApplyRoute.js';
import {listApplications} from '../applications/queries.js';
import {listLoans, readLoan} from './queries.js';
import {recordRepayment, reverseRepayment} from './repayments.js';
import {changeLoanType, createLoanType} from './types.js';

export default [
  ...registerRoutes('/loans', {query: listQuery(), read: listLoans}),
  ...registerRoutes('/loan-applications', {
    query: listQuery(),
    read: (context, employee, page) =>
      listApplications(context, employee, ['loan'], page),
  }),
  createApplyRoute('/loan-applications', 'loan'),
  {
    route: 'GET /loans/:id',
    access: SIGNED_IN,
    handle: (context, {params}) => readLoan(context, params.id),
  },
  {
    route: 'POST /admin/loans/:id/repayments',
    access: ['admin'],
    body: withSenderId(repaymentForm),
    status: 201,
    handle: (context, {params, body}) =>
      recordRepayment(context, params.id, body),
  },
  {
    route: 'POST /admin/repayments/:id/reversal',
    access: ['admin'],
    body: withSenderId(reversalForm),
    handle: (context, {params, body}) =>
      reverseRepayment(context, params.id, body),
  },
  {
    route: 'GET /loan-types',
    access: SIGNED_IN,
    handle: async context => ({
      items: await readLoanTypes(context),
      next: null,
    }),
  },
  {
    route: 'POST /admin/loan-types',
    access: ['admin'],
    body: withSenderId(loanTypeForm),
    status: 201,
    handle: (context, {body}) => createLoanType(context, body),
  },
  {
    route: 'PATCH /admin/loan-types/:code',
    access: ['admin'],
    params: form({code: text(40).required()}),
    body: loanTypeEditForm,
    handle: (context, {params, body}) =>
      changeLoanType(context, params.code, body),
  },
];
