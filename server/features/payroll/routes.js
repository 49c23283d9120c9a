import {
  choice,
  flag,
  form,
  text,
  withSenderId,
} from '@sevabahi/rules/forms/fields.js';
import {
  houseRentForm,
  payRunForm,
  rateForm,
  standingItemEditForm,
  standingItemForm,
} from '@sevabahi/rules/forms/salary.js';
import {RATES} from '@sevabahi/rules/rates.js';
import {listQuery} from '../../db/paging.js';
import {registerRoutes} from '../../http/registerRoutes.js';
import {readRatesOn} from '../../registers/rates.js';
import {startAdminJob} from '../adminJobs/adminJobs.js';
import {checkPayRun, runPay} from './payRun.js';
import {houseRents, listOfficeRents, rates} from './rates.js';
import {
  changeStandingItem,
  createStandingItem,
  listStandingItems,
  removeStandingItem,
} from './standingItems.js';

const forAdmins = [
  {
    route: 'POST /admin/pay-runs',
    query: form({preview: flag()}),
    body: payRunForm,
    async handle(context, {query, body, reply}) {
      const run = {...body, ...query};
      if ((await checkPayRun(context, run)).isLarge) {
        reply.code(202);
        return startAdminJob(context, 'payRun', run);
      }
      return runPay(context, run);
    },
  },
  {
    route: 'GET /admin/rates',
    query: listQuery({name: choice(Object.keys(RATES))}),
    handle: (context, {query: {name, ...page}}) =>
      rates.list(context, name, page),
  },
  {
    route: 'GET /admin/rates/in-force',
    handle: context => readRatesOn(context, context.today),
  },
  {
    route: 'POST /admin/rates',
    body: withSenderId(rateForm),
    status: 201,
    handle: (context, {body}) => rates.set(context, body),
  },
  {
    route: 'DELETE /admin/rates/:id',
    handle: (context, {params}) => rates.remove(context, params.id),
  },
  {
    route: 'GET /admin/house-rents',
    query: listQuery({q: text()}),
    handle: (context, {query}) => listOfficeRents(context, query),
  },
  {
    route: 'GET /admin/offices/:id/house-rents',
    query: listQuery(),
    handle: (context, {params, query}) =>
      houseRents.list(context, params.id, query),
  },
  {
    route: 'POST /admin/offices/:id/house-rents',
    body: withSenderId(houseRentForm),
    status: 201,
    handle: (context, {params, body}) =>
      houseRents.set(context, {...body, officeId: params.id}),
  },
  {
    route: 'DELETE /admin/house-rents/:id',
    handle: (context, {params}) => houseRents.remove(context, params.id),
  },
  {
    route: 'POST /admin/employees/:id/standing-items',
    body: withSenderId(standingItemForm),
    status: 201,
    handle: (context, {params, body}) =>
      createStandingItem(context, params.id, body),
  },
  {
    route: 'PATCH /admin/standing-items/:id',
    body: standingItemEditForm,
    handle: (context, {params, body}) =>
      changeStandingItem(context, params.id, body),
  },
  {
    route: 'DELETE /admin/standing-items/:id',
    handle: (context, {params}) => removeStandingItem(context, params.id),
  },
];

export default [
  ...registerRoutes('/standing-items', {
    query: listQuery(),
    read: listStandingItems,
  }),
  ...forAdmins.map(route => ({...route, access: ['admin']})),
];
