import {Refusal} from '@sevabahi/rules/Refusal.js';
import {readPage} from '../../db/paging.js';
import {columns, sql, when} from '../../db/sql.js';
import {failDeadJobs} from '../adminJobs/adminJobs.js';
import {listErrorRows} from './errorRows.js';
import {KINDS} from './kinds/index.js';

const IMPORT = sql`
  ${columns(['id', 'seq', 'kind', 'fileName', 'sizeBytes', 'state', 'saved', 'duplicates', 'errorCount', 'createdBy', 'createdAt', 'reversedAt', 'reversalReason'], 'i')},
  (select full_name from employees where id = i.created_by) as created_by_name,
  (select full_name from employees where id = i.reversed_by) as reversed_by_name,
  (select json_build_object('id', id, 'state', state, 'step', payload ->> 'step', 'failure', failure)
    from admin_jobs where id = i.job_id and state <> 'done') as job`;

export async function findImport({db}, id, {lock = false} = {}) {
  const found = await db.one(sql`
    select ${IMPORT}, header, report, job_id is not null as was_job from imports i where id = ${id} ${when(lock, sql`for no key update`)}`);
  if (!found) {
    throw new Refusal('not_found');
  }
  return found;
}

/** An import with its sample rows and its first error rows. */
export async function readImport(context, id, errorLimit = 0) {
  const {header, wasJob, report, ...batch} = await findImport(context, id);
  return {
    ...batch,
    ...report,
    errors:
      errorLimit > 0
        ? (await listErrorRows(context, batch, {limit: errorLimit})).items
        : [],
  };
}

/** Batches, and the files that were handed to a job, since their sender may have left and come back. */
export async function listImports(context, page) {
  await failDeadJobs(context);
  return readPage(
    context.db,
    sql`select ${IMPORT} from imports i where state in ('saved', 'reversed') or job_id is not null`,
    {...page, by: ['seq'], descending: true},
  );
}

export const describeColumns = kind => ({
  columns: Object.entries(KINDS[kind].columns).map(
    ([name, {inHeader = false}]) => ({name, required: inHeader}),
  ),
});
