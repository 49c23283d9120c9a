import {transactional} from '../../db/database.js';
import {sql} from '../../db/sql.js';
import {CHECKS} from './checks.js';

const MAX_EXAMPLES = 20;

async function runCheck({db}, {title, query}) {
  const examples = await db.all(sql`
    select e.employee_code, v.description, count(*) over () as violation_count
    from (${query}) v (employee_id, description) left join employees e on e.id = v.employee_id
    order by e.employee_code, v.description limit ${MAX_EXAMPLES}`);
  return {title, violationCount: examples[0]?.violationCount ?? 0, examples};
}

/**
 * Runs every check on one snapshot, so servers may keep writing meanwhile. Returns
 * a {name, title, violationCount, examples} per check, and passes each to `onResult` as it completes.
 */
export const checkRecords = transactional(async (context, onResult) => {
  await context.db.run(
    sql`set transaction isolation level repeatable read, read only`,
  );
  // At the default of 4 MB, whole-table sorts and joins spill to disk.
  await context.db.run(sql`set local work_mem = '64MB'`);
  const results = [];
  for (const [name, check] of Object.entries(CHECKS)) {
    const result = {name, ...(await runCheck(context, check))};
    onResult?.(result);
    results.push(result);
  }
  return results;
});
