import {Refusal} from '@sevabahi/rules/Refusal.js';
import {transactional} from '../../db/database.js';
import {sql} from '../../db/sql.js';
import {failDeadJobs, startAdminJob} from '../adminJobs/adminJobs.js';
import {findImport, readImport} from './queries.js';
import {requireReversible, STEPS, takeStep} from './steps.js';
import {dropImport, storeFile} from './storedFile.js';

const LARGEST_IN_A_REQUEST = 5 * 1024 * 1024;
const MOST_REVERSED_IN_A_REQUEST = 20_000;

const startStep = transactional(async (context, order) => {
  const started = await startAdminJob(context, 'importStep', order);
  await context.db.run(
    sql`update imports set job_id = ${started.jobId} where id = ${order.id}`,
  );
  return {...started, id: order.id};
});

/** Each action gives the import, or {jobId, id} when the work goes on after the answer. */
export async function importFile(
  context,
  {preview, background, errorLimit, ...file},
  chunks,
) {
  const {id, kind, sizeBytes} = await storeFile(context, file, chunks);
  const order = {id, kind, step: preview ? 'preview' : 'save', errorLimit};
  if (background || sizeBytes > LARGEST_IN_A_REQUEST) {
    return startStep(context, order);
  }
  return takeStep(context, order).catch(async error => {
    await dropImport(context, id);
    throw error;
  });
}

async function findWithLiveJob(context, id) {
  await failDeadJobs(context);
  const upload = await findImport(context, id);
  return {
    ...upload,
    underWay: upload.job && !upload.job.failure && {jobId: upload.job.id, id},
  };
}

/** Saves a previewed file without its being sent again. Rows are checked afresh, since records may have changed. */
export async function confirmImport(context, id) {
  const {kind, state, underWay, wasJob} = await findWithLiveJob(context, id);
  if (state === 'received') {
    throw new Refusal('state_conflict');
  }
  if (!STEPS.save.from.includes(state)) {
    return readImport(context, id);
  }
  return (
    underWay ||
    (wasJob ? startStep : takeStep)(context, {id, kind, step: 'save'})
  );
}

export async function reverseBatch(context, id, {reason}) {
  const batch = await findWithLiveJob(context, id);
  await requireReversible(context, batch);
  const take = batch.saved > MOST_REVERSED_IN_A_REQUEST ? startStep : takeStep;
  return (
    batch.underWay ||
    take(context, {id, kind: batch.kind, step: 'reverse', reason})
  );
}
