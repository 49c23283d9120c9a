import {text, withSenderId} from '@sevabahi/rules/forms/fields.js';
import {employeeForm, officeForm} from '@sevabahi/rules/forms/records.js';
import {listQuery} from '../../db/paging.js';
import {SIGNED_IN} from '../../http/access.js';
import {createEmployee, listEmployees, readEmployee} from './employees.js';
import {createOffice, listOffices} from './offices.js';

const search = listQuery({q: text()});

export default [
  {
    route: 'GET /admin/offices',
    access: ['admin'],
    query: search,
    handle: (context, {query}) => listOffices(context, query),
  },
  {
    route: 'POST /admin/offices',
    access: ['admin'],
    body: withSenderId(officeForm),
    status: 201,
    handle: (context, {body}) => createOffice(context, body),
  },
  {
    route: 'GET /admin/employees',
    access: ['admin'],
    query: search,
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
    route: 'GET /employees/:id',
    access: SIGNED_IN,
    handle: (context, {params}) => readEmployee(context, params.id),
  },
];
