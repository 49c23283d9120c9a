import {ATTENTION_KINDS, ROLES, STATUSES} from '@sevabahi/rules/employees.js';
import {
  choice,
  form,
  id,
  text,
  withSenderId,
} from '@sevabahi/rules/forms/fields.js';
import {
  employeeEditForm,
  employeeForm,
  officeEditForm,
  officeForm,
} from '@sevabahi/rules/forms/records.js';
import {listQuery} from '../../db/paging.js';
import {SIGNED_IN} from '../../http/access.js';
import {unlockAccount} from './accounts.js';
import {countAttention, listAttention} from './attention.js';
import {readDepartmentSetUp} from './departmentSetUp.js';
import {createEmployee, editEmployee} from './employees.js';
import {createOffice, editOffice, listOffices, readOffice} from './offices.js';
import {listEmployees, readEmployee} from './queries.js';

const officeList = (route, access) => ({
  route,
  access,
  query: listQuery({q: text(), parentOfficeId: id()}),
  handle: (context, {query}) => listOffices(context, query),
});

export default [
  officeList('GET /admin/offices', ['admin']),
  // An officer needs them to say where a transfer goes.
  officeList('GET /offices', ['officer', 'admin']),
  {
    route: 'POST /admin/offices',
    access: ['admin'],
    body: withSenderId(officeForm),
    status: 201,
    handle: (context, {body}) => createOffice(context, body),
  },
  {
    route: 'GET /admin/offices/:id',
    access: ['admin'],
    handle: (context, {params}) => readOffice(context, params.id),
  },
  {
    route: 'PATCH /admin/offices/:id',
    access: ['admin'],
    body: officeEditForm,
    handle: (context, {params, body}) => editOffice(context, params.id, body),
  },
  {
    route: 'GET /admin/employees',
    access: ['admin'],
    query: listQuery({
      q: text(),
      officeId: id(),
      role: choice(ROLES),
      status: choice(STATUSES),
    }),
    handle: (context, {query}) => listEmployees(context, query),
  },
  {
    route: 'POST /admin/employees',
    access: ['admin'],
    body: withSenderId(employeeForm),
    status: 201,
    handle: (context, {body}) => createEmployee(context, body),
  },
  {
    route: 'PATCH /admin/employees/:id',
    access: ['admin'],
    body: employeeEditForm,
    handle: (context, {params, body}) => editEmployee(context, params.id, body),
  },
  {
    route: 'POST /admin/employees/:id/unlock',
    access: ['admin'],
    handle: (context, {params}) => unlockAccount(context, params.id),
  },
  {
    route: 'GET /employees/:id',
    access: SIGNED_IN,
    handle: (context, {params}) => readEmployee(context, params.id),
  },
  {
    route: 'GET /admin/attention',
    access: ['admin'],
    handle: async context => ({
      ...(await countAttention(context)),
      ...(await readDepartmentSetUp(context)),
    }),
  },
  {
    route: 'GET /admin/attention/:kind',
    access: ['admin'],
    params: form({kind: choice(ATTENTION_KINDS).required()}),
    query: listQuery(),
    handle: (context, {params, query}) =>
      listAttention(context, params.kind, query),
  },
];
