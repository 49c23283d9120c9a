import {transactional} from '../../db/database.js';
import {sql} from '../../db/sql.js';
import {lockEmployee} from '../../registers/employees.js';
import {addSubmission} from './actions.js';
import {SUBMISSION} from './queries.js';

/** One value: the id of the employee's request about gaps that still waits for their office, or null. */
export const openGapsRequestOf = employeeId => sql`(
  select id from submissions
  where employee_id = ${employeeId} and state = 'open' and about ? 'gaps'
  order by seq desc limit 1)`;

/**
 * Asks the caller's office to verify these periods of service, [{fromDate, toDate}].
 * While one such request is open, asking again brings its periods up to date.
 */
export const requestVerification = transactional(async (context, gaps) => {
  const sender = await lockEmployee(context, context.actor.id);
  const about = {gaps: gaps.map(({fromDate, toDate}) => ({fromDate, toDate}))};
  const earlier = await context.db.one(sql`
    update submissions s set about = ${about}
    where id = ${openGapsRequestOf(sender.id)} returning ${SUBMISSION}`);
  return (
    earlier ??
    addSubmission(context, sender, {
      kind: 'request',
      subject: 'Gaps in my Service Book',
      body: 'Please verify my service for these periods, so that I can submit my pension papers.',
      about,
    })
  );
});
