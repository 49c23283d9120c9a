import {changesSince} from '@sevabahi/rules/pension/sheet.js';
import {transactional} from '../../db/database.js';
import {sql} from '../../db/sql.js';
import {EMPLOYEE} from '../../registers/employees.js';
import {notifyAll} from '../../registers/notifications.js';
import {noticeOf} from './actions.js';
import {workOutSummaries} from './summary.js';

const BATCH = 100;

const checkBatch = transactional(async context => {
  const {db} = context;
  // Whoever holds a skipped row's lock queues this job again, or the schedule does.
  const people = await db.all(sql`
    select ${EMPLOYEE}, c.id as case_id, c.service_summary, c.flagged, c.decided_by
    from pension_cases c join employees e on e.id = c.employee_id
    where c.unchecked and c.state = 'approved'
    order by c.seq limit ${BATCH} for no key update of c skip locked`);
  const summaries = await workOutSummaries(context, people);
  const changed = people.filter(
    ({serviceSummary}, index) =>
      changesSince(serviceSummary, summaries[index]).length > 0,
  );
  const caseIds = some => some.map(({caseId}) => caseId);
  await db.run(sql`
    update pension_cases set unchecked = false, flagged = id = any (${caseIds(changed)})
    where id = any (${caseIds(people)})`);
  for (const person of changed.filter(({flagged}) => !flagged)) {
    await notifyAll(
      context,
      sql`select ${person.decidedBy}::uuid`,
      noticeOf(person.caseId, person, 'flagged'),
    );
  }
  return people.length;
});

/** Flags each approved case whose pay or service has changed, and clears the flag when the change is undone. */
export async function checkApprovedPensions(context) {
  let checked;
  do {
    checked = await checkBatch(context);
  } while (checked === BATCH);
}
