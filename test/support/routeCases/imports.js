import {CSV_TYPE, importCsv} from '../imports.js';
import {ADMINS, ADMINS_FOR_OTHERS} from './reach.js';

const fileFor = ({employeeCode}) =>
  `employeeCode,type,effectiveDate\n${employeeCode},other,2010-01-01\nX,other,`;

const ofAnImport = (path, {allow = ADMINS, body, query} = {}) => ({
  allow,
  async request({world, subject}) {
    const {id} = await importCsv(world.admin, fileFor(subject), query);
    return {url: `/admin/imports/${id}${path}`, body};
  },
});

export default {
  'POST /admin/legacy-import': {
    allow: ADMINS,
    request: ({subject}) => ({body: fileFor(subject), headers: CSV_TYPE}),
  },
  'GET /admin/import-kinds/:kind': {
    allow: ADMINS,
    request: () => ({url: '/admin/import-kinds/events'}),
  },
  'GET /admin/import-kinds/:kind/template.csv': {
    allow: ADMINS,
    request: () => ({url: '/admin/import-kinds/events/template.csv'}),
  },
  'GET /admin/imports': {allow: ADMINS},
  'GET /admin/imports/:id': ofAnImport(''),
  'GET /admin/imports/:id/errors': ofAnImport('/errors'),
  'GET /admin/imports/:id/errors.csv': ofAnImport('/errors.csv'),
  'POST /admin/imports/:id/confirm': ofAnImport('/confirm', {
    query: {preview: true},
  }),
  'POST /admin/imports/:id/reverse': ofAnImport('/reverse', {
    allow: ADMINS_FOR_OTHERS,
    body: {reason: 'Wrong file'},
  }),
};
