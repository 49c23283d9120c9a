import {withSenderId} from '@sevabahi/rules/forms/fields.js';
import {correctionForm, orderForm} from '@sevabahi/rules/forms/orders.js';
import {correctEvent} from './corrections.js';
import {recordOrder} from './orders.js';

export default [
  {
    route: 'POST /employees/:id/service-events',
    access: ['officer', 'admin'],
    body: withSenderId(orderForm),
    status: 201,
    handle: (context, {params, body}) => recordOrder(context, params.id, body),
  },
  {
    route: 'PATCH /admin/service-events/:id',
    access: ['admin'],
    body: correctionForm,
    handle: (context, {params, body}) => correctEvent(context, params.id, body),
  },
];
