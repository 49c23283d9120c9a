import {readPage} from '../../db/paging.js';
import {sql, when} from '../../db/sql.js';
import {leaveBalancesOf, LEDGER_ENTRY} from '../../registers/leaveLedger.js';

const LEAVE_TYPES = sql`(
  select json_agg(json_build_object(
    'code', code, 'name', name, 'annualCredit', annual_credit, 'maxAccumulation', max_accumulation,
    'accountCode', account_code, 'debitFactor', debit_factor, 'payPercent', pay_percent,
    'maxDaysAtATime', max_days_at_a_time, 'maxDaysInCareer', max_days_in_career) order by seq)
  from leave_types)`;

const holdingLeave = employeeId => sql`
  employee_id = ${employeeId} and state in ('submitted', 'sanctioned') and held_dates is not null`;

/** What `assessLeave` needs to know. Given dates, it leaves out held spans that can't matter. */
export async function readStanding(
  {db},
  employee,
  {fromDate = null, toDate = null} = {},
) {
  const standing = await db.one(sql`
    select ${LEAVE_TYPES} as types, ${leaveBalancesOf(employee.id)} as balances,
      (select coalesce(json_agg(json_build_object('fromDate', lower(held_dates), 'toDate', upper(held_dates) - 1)), '[]')
        from applications
        where ${holdingLeave(employee.id)} and held_dates && daterange(${fromDate}, ${toDate}, '[]')) as held_spans,
      (select coalesce(json_object_agg(t.code, (
          select coalesce(sum(upper(held_dates) - lower(held_dates)), 0) from applications
          where ${holdingLeave(employee.id)} and leave_code = t.code)), '{}')
        from leave_types t where max_days_in_career is not null) as career_days`);
  return {
    ...standing,
    joiningDate: employee.joiningDate,
    retirementDate: employee.retirementDate,
  };
}

export const listLedger = ({db}, employee, {leaveCode, order, ...page}) =>
  readPage(
    db,
    sql`
      select ${LEDGER_ENTRY}, sum(change) over (partition by leave_code order by date, seq) as balance
      from leave_ledger
      where employee_id = ${employee.id} ${when(leaveCode, sql`and leave_code = ${leaveCode}`)}`,
    {...page, by: ['date', 'seq'], descending: order === 'newest'},
  );
