import {makeWorkerUtils} from 'graphile-worker';

export default {
  // A job that has used all its attempts stays queued, and its payload may hold a mobile number.
  clearFailedJobs: {
    schedule: '50 3 * * *',
    async run({db}) {
      const workerUtils = await makeWorkerUtils({pgPool: db.pool});
      try {
        await workerUtils.cleanup({tasks: ['DELETE_PERMAFAILED_JOBS']});
      } finally {
        await workerUtils.release();
      }
    },
  },
};
