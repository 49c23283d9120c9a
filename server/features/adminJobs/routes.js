import {readAdminJob} from './adminJobs.js';

export default [
  {
    route: 'GET /admin/jobs/:id',
    access: ['admin'],
    handle: (context, {params}) => readAdminJob(context, params.id),
  },
];
