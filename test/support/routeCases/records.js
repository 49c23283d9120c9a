import {randomUUID} from 'node:crypto';
import {employeeFields} from '../world.js';
import {ADMINS, ADMINS_FOR_OTHERS, OFFICERS, RECORD_READERS} from './reach.js';

export default {
  'GET /admin/offices': {allow: ADMINS},
  'POST /admin/offices': {
    allow: ADMINS,
    request: () => ({body: {name: `Office ${randomUUID()}`}}),
  },
  'GET /offices': {allow: {...ADMINS, ...OFFICERS}},
  'GET /admin/offices/:id': {
    allow: ADMINS,
    request: ({subject}) => ({url: `/admin/offices/${subject.officeId}`}),
  },
  'PATCH /admin/offices/:id': {
    allow: ADMINS,
    request: async ({world}) => ({
      url: `/admin/offices/${(await world.addOffice()).id}`,
      body: {name: `Office ${randomUUID()}`, reason: 'Renamed'},
    }),
  },
  'GET /admin/employees': {allow: ADMINS},
  'POST /admin/employees': {
    allow: ADMINS,
    request: ({subject}) => ({
      body: employeeFields({officeId: subject.officeId}),
    }),
  },
  'PATCH /admin/employees/:id': {
    allow: ADMINS_FOR_OTHERS,
    request: ({subject}) => ({
      url: `/admin/employees/${subject.id}`,
      body: {designation: 'Head Clerk', reason: 'Entered wrongly'},
    }),
  },
  'POST /admin/employees/:id/unlock': {
    allow: ADMINS_FOR_OTHERS,
    request: ({subject}) => ({url: `/admin/employees/${subject.id}/unlock`}),
  },
  'GET /admin/attention': {allow: ADMINS},
  'GET /admin/attention/:kind': {
    allow: ADMINS,
    request: () => ({url: '/admin/attention/withoutBasicPay'}),
  },
  'GET /admin/audit': {allow: ADMINS},
  'GET /admin/audit/:id': {
    allow: ADMINS,
    async request({world, subject}) {
      const {items} = await world.admin.get(
        `/admin/audit?entityId=${subject.id}`,
      );
      return {url: `/admin/audit/${items[0].id}`};
    },
  },
  'GET /employees/:id': {
    allow: RECORD_READERS,
    request: ({subject}) => ({url: `/employees/${subject.id}`}),
  },
};
