import {wholeNumber, withSenderId} from '@sevabahi/rules/forms/fields.js';
import {slipCorrectionForm} from '@sevabahi/rules/forms/salary.js';
import {listQuery} from '../../db/paging.js';
import {SIGNED_IN} from '../../http/access.js';
import {registerRoutes} from '../../http/registerRoutes.js';
import {correctSlip} from './corrections.js';
import {listSlips, listYears, readSlip} from './queries.js';

export default [
  ...registerRoutes('/payslips', {
    query: listQuery({year: wholeNumber(1900, 2199)}),
    read: listSlips,
  }),
  ...registerRoutes('/payslips/years', {read: listYears}),
  {
    route: 'GET /payslips/:id',
    access: SIGNED_IN,
    handle: (context, {params}) => readSlip(context, params.id),
  },
  {
    route: 'POST /admin/payslips/:id/corrections',
    access: ['admin'],
    body: withSenderId(slipCorrectionForm),
    handle: (context, {params, body}) => correctSlip(context, params.id, body),
  },
];
