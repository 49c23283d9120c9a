import {isUnpaid} from '@sevabahi/rules/leavePeriods.js';
import {sql} from '../../db/sql.js';

/** The first and last of an application's `held_dates`, as arguments of json_build_object. */
export const HELD_SPAN = sql`'fromDate', lower(held_dates), 'toDate', upper(held_dates) - 1`;

/**
 * These employees' open accounts, in the form that rules/leaveYear.js reads. For
 * an employee with a `since`, the lines before it are summed and not listed.
 */
export async function readAccounts({db}, types, employees) {
  const ids = employees.map(({id}) => id);
  const starts = employees.map(({since}) => since ?? '-infinity');
  const unpaidCodes = types.filter(isUnpaid).map(({code}) => code);
  const rows = await db.all(sql`
    select
      (select coalesce(json_agg(account), '[]') from (
        select leave_code as code, min(date) as "openedOn",
          coalesce(sum(change) filter (where date < e.since), 0) as "broughtForward",
          coalesce(json_agg(json_build_object('date', date, 'change', change, 'kind', kind))
            filter (where date >= e.since), '[]') as lines
        from leave_ledger where employee_id = e.id group by leave_code) account) as ledgers,
      (select coalesce(json_agg(json_build_object(${HELD_SPAN}, 'accountCode', account_code,
          'factor', account_days / (upper(held_dates) - lower(held_dates)))), '[]')
        from applications
        where employee_id = e.id and state = 'submitted' and account_code is not null) as reserved,
      (select coalesce(json_agg(json_build_object(${HELD_SPAN})), '[]')
        from applications
        where employee_id = e.id and state = 'sanctioned' and held_dates && daterange(e.since - 366, null)
          and leave_code = any (${unpaidCodes})) as unpaid
    from unnest(${ids}::uuid[], ${starts}::date[]) with ordinality e (id, since, place)
    order by place`);
  return rows.flatMap(({ledgers, reserved, unpaid}, index) => {
    const {id, retirementDate, since} = employees[index];
    return ledgers.map(({code, openedOn, broughtForward, lines}) => ({
      employeeId: id,
      type: types.find(type => type.code === code),
      openedOn,
      retirementDate,
      since,
      broughtForward,
      lines,
      reserved: reserved.filter(({accountCode}) => accountCode === code),
      unpaid,
    }));
  });
}
