import {randomUUID} from 'node:crypto';
import {addPost, orderFields, recordOrder} from '../orders.js';
import {
  ADMINS,
  ADMINS_FOR_OTHERS,
  DECIDING_OFFICER,
  OFFICERS,
} from './reach.js';

const PAY = ['payRevision', '2026-07-01', {basicPay: 40000}];

const ofSubjectsOffice = path => ({
  allow: {...ADMINS, officer: ['own', 'same']},
  request: ({subject}) => ({url: `${path}?officeId=${subject.officeId}`}),
});

const onPost = (suffix, fields) => ({
  allow: ADMINS,
  request: async ({world, subject}) => ({
    url: `/admin/posts/${(await addPost(world.admin, subject.officeId)).id}${suffix}`,
    body: {...fields?.(), reason: 'Entered wrongly'},
  }),
});

const newTitle = () => ({title: `Post ${randomUUID()}`});

export default {
  'POST /employees/:id/service-events': {
    allow: {...ADMINS_FOR_OTHERS, ...DECIDING_OFFICER},
    request: ({subject}) => ({
      url: `/employees/${subject.id}/service-events`,
      body: orderFields(...PAY),
    }),
  },
  'PATCH /admin/service-events/:id': {
    allow: ADMINS_FOR_OTHERS,
    request: async ({world, subject}) => ({
      url: `/admin/service-events/${(await recordOrder(world.admin, subject, ...PAY)).id}`,
      body: {details: {basicPay: 41000}, reason: 'Misread'},
    }),
  },
  'GET /incumbency': ofSubjectsOffice('/incumbency'),
  'GET /staff': ofSubjectsOffice('/staff'),
  'GET /offices/:id/posts': {
    allow: {...ADMINS, ...OFFICERS},
    request: ({subject}) => ({url: `/offices/${subject.officeId}/posts`}),
  },
  'POST /admin/posts': {
    allow: ADMINS,
    request: ({subject}) => ({
      body: {officeId: subject.officeId, ...newTitle()},
    }),
  },
  'PATCH /admin/posts/:id': onPost('', newTitle),
  'POST /admin/posts/:id/remove': onPost('/remove'),
};
