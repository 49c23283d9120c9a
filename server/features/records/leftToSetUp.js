import {findGaps} from '@sevabahi/rules/pension/gaps.js';
import {sql} from '../../db/sql.js';
import {SERVICE_EVENT} from '../../registers/serviceBook.js';

export const lacksBalance = employeeId => sql`exists (
  select from leave_types t where t.account_code = t.code and not exists (
    select from leave_ledger where employee_id = ${employeeId} and leave_code = t.code))`;

// `offset 0` keeps it one index probe a person, whatever the planner guesses.
export const lacksBasicPay = employeeId => sql`not exists (
  select from service_events where employee_id = ${employeeId} and details ? 'basicPay' and not struck_out offset 0)`;

/** The field of `employees e` whose date is doubtful, or null. */
export const DOUBTFUL_DATE = sql`e.doubtful_date`;

export async function readLeftToSetUp({db, settings}, employee) {
  const [lacks, events] = await Promise.all([
    db.one(sql`
      select ${lacksBalance(employee.id)} as opening_balances, ${lacksBasicPay(employee.id)} as basic_pay, ${DOUBTFUL_DATE}
      from employees e where id = ${employee.id}`),
    db.all(sql`
      select ${SERVICE_EVENT} from service_events s where employee_id = ${employee.id} and not struck_out`),
  ]);
  return {
    joiningOrder: !events.some(({type}) => type === 'joining'),
    ...lacks,
    gaps: findGaps(employee, events, settings.eventCoverMonths),
  };
}
