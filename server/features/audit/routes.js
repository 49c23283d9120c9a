import {auditFilterForm} from '@sevabahi/rules/forms/records.js';
import {listQuery} from '../../db/paging.js';
import {listAudit, readAuditEntry} from './queries.js';

export default [
  {
    route: 'GET /admin/audit',
    access: ['admin'],
    query: listQuery(auditFilterForm.fields),
    handle: (context, {query}) => listAudit(context, query),
  },
  {
    route: 'GET /admin/audit/:id',
    access: ['admin'],
    handle: (context, {params}) => readAuditEntry(context, params.id),
  },
];
