import {halfYearOf} from '@sevabahi/rules/dates.js';
import {startOfYear} from '@sevabahi/rules/leavePeriods.js';
import {linesDue} from '@sevabahi/rules/leaveYear.js';
import {transactional} from '../../db/database.js';
import {raw, sql, when} from '../../db/sql.js';
import {lockEmployees} from '../../registers/employees.js';
import {addExplainedLines} from '../../registers/leaveLedger.js';
import {readLeaveTypes} from '../leave/types.js';
import {readAccounts} from './accounts.js';

// Each of these people waits for the batch if they apply for leave while it runs.
const BATCH_SIZE = 250;

async function settle(context, employees) {
  const {db, today} = context;
  // First, so that an account imported meanwhile either is read below or marks its owner as due again.
  await db.run(sql`
    update leave_years set settled_on = ${today}
    where employee_id = any (${employees.map(({id}) => id)})`);
  const types = await readLeaveTypes(context);
  const accounts = await readAccounts(context, types, employees);
  await addExplainedLines(
    context,
    accounts.map(account => ({
      employeeId: account.employeeId,
      leaveCode: account.type.code,
      lines: linesDue(account, today),
    })),
  );
}

/** Writes the credits and lapses that one employee's accounts lack. The caller holds their lock. */
export const settleEmployee = (context, {id, retirementDate}) =>
  settle(context, [{id, retirementDate}]);

/** Settles the batch that follows `last`, and gives its own last employee. */
const settleBatch = transactional(async (context, last) => {
  // Servers share the work. Someone whose record is busy is left to the next run.
  const due = await context.db.all(sql`
    select e.id, e.retirement_date, y.settled_on
    from leave_years y join employees e on e.id = y.employee_id
    where y.settled_on < ${halfYearOf(context.today).fromDate}
      ${when(last, sql`and (y.settled_on, y.employee_id) > (${last?.settledOn}, ${last?.id})`)}
    order by y.settled_on, y.employee_id limit ${raw(BATCH_SIZE)}
    for no key update skip locked`);
  if (due.length > 0) {
    // The rows are locked already. This increments their register versions.
    await lockEmployees(
      context,
      due.map(({id}) => id),
    );
    await settle(
      context,
      due.map(({settledOn, ...employee}) => ({
        ...employee,
        since: startOfYear(settledOn),
      })),
    );
  }
  return due.at(-1);
});

/** Settles everyone who has not been since the half-year began. */
export async function settleEveryone(context) {
  let last;
  do {
    last = await settleBatch(context, last);
  } while (last);
}
