import {findGaps} from '@sevabahi/rules/pension/gaps.js';
import {sql} from '../../db/sql.js';
import {SERVICE_EVENT} from '../../registers/serviceBook.js';

// Conditions on `employees e`.
export const LACKS_BALANCE = sql`exists (
  select from leave_types t where t.account_code = t.code and not exists (
    select from leave_ledger where employee_id = e.id and leave_code = t.code))`;

export const LACKS_BASIC_PAY = sql`not exists (
  select from service_events where employee_id = e.id and details ? 'basicPay' and not struck_out offset 0)`;

export const DOUBTFUL_DATE = sql`doubtful_date(e.date_of_birth, e.joining_date, e.retirement_date)`;

export async function readLeftToSetUp({db, settings}, employee) {
  const [lacks, events] = await Promise.all([
    db.one(sql`
      select ${LACKS_BALANCE} as opening_balances, ${LACKS_BASIC_PAY} as basic_pay, ${DOUBTFUL_DATE}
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
