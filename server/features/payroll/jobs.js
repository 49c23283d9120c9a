import {adminJob} from '../adminJobs/adminJobs.js';
import {runPay} from './payRun.js';

export default {
  payRun: adminJob((context, run, job) => runPay(context, run, job.report)),
};
