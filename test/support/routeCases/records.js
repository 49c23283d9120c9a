import {randomUUID} from 'node:crypto';
import {employeeFields} from '../world.js';
import {ADMINS, RECORD_READERS} from './reach.js';

export default {
  'GET /admin/offices': {allow: ADMINS},
  'POST /admin/offices': {
    allow: ADMINS,
    request: () => ({body: {name: `Office ${randomUUID()}`}}),
  },
  'GET /admin/employees': {allow: ADMINS},
  'POST /admin/employees': {
    allow: ADMINS,
    request: ({subject}) => ({
      body: employeeFields({officeId: subject.officeId}),
    }),
  },
  'GET /employees/:id': {
    allow: RECORD_READERS,
    request: ({subject}) => ({url: `/employees/${subject.id}`}),
  },
};
