import {startAdminJob} from '../../../server/features/adminJobs/adminJobs.js';
import {ADMINS} from './reach.js';

export default {
  'GET /admin/jobs/:id': {
    allow: ADMINS,
    async request({world}) {
      const {jobId} = await startAdminJob(
        world.context(world.admin),
        'idle',
        {},
      );
      return {url: `/admin/jobs/${jobId}`};
    },
  },
};
