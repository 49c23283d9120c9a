import {
  chargeChangeForm,
  chargeEndForm,
  chargeForm,
} from '@sevabahi/rules/forms/charges.js';
import {text, withSenderId} from '@sevabahi/rules/forms/fields.js';
import {listQuery} from '../../db/paging.js';
import {changeCharge, endCharge, giveCharge} from './actions.js';
import {listCharges} from './queries.js';

export default [
  {
    route: 'GET /admin/charges',
    access: ['admin'],
    query: listQuery({q: text()}),
    handle: (context, {query}) => listCharges(context, query),
  },
  {
    route: 'POST /admin/charges',
    access: ['admin'],
    body: withSenderId(chargeForm),
    status: 201,
    handle: (context, {body}) => giveCharge(context, body),
  },
  {
    route: 'PATCH /admin/charges/:id',
    access: ['admin'],
    body: chargeChangeForm,
    handle: (context, {params, body}) => changeCharge(context, params.id, body),
  },
  {
    route: 'POST /admin/charges/:id/end',
    access: ['admin'],
    body: chargeEndForm,
    handle: (context, {params, body}) => endCharge(context, params.id, body),
  },
];
