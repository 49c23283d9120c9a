import {sql} from '../../db/sql.js';

/** The first and last of an application's `held_dates`, as arguments of json_build_object. */
export const HELD_SPAN = sql`'fromDate', lower(held_dates), 'toDate', upper(held_dates) - 1`;

/**
 * One JSON value for `buildAccounts`. Ledger lines before the date `since` are
 * summed and not listed.
 */
export const selectAccountRecords = (
  employeeId,
  since = sql`'-infinity'::date`,
) => sql`
  json_build_object(
    'ledgers', (
      select coalesce(json_agg(account), '[]') from (
        select leave_code as code, min(date) as "openedOn",
          coalesce(sum(change) filter (where date < ${since}), 0) as "broughtForward",
          coalesce(json_agg(json_build_object('date', date, 'change', change, 'kind', kind))
            filter (where date >= ${since}), '[]') as lines
        from leave_ledger where employee_id = ${employeeId} group by leave_code) account),
    'reserved', (
      select coalesce(json_agg(json_build_object(${HELD_SPAN}, 'accountCode', account_code,
        'factor', account_days / (upper(held_dates) - lower(held_dates)))), '[]')
      from applications
      where employee_id = ${employeeId} and state = 'submitted' and account_code is not null),
    'unpaid', (
      select coalesce(json_agg(json_build_object(${HELD_SPAN})), '[]')
      from applications
      where employee_id = ${employeeId} and kind = 'leave' and state = 'sanctioned'
        and held_dates && daterange(${since} - 366, null)
        and leave_code = any (array(select code from leave_types where pay_percent = 0))))`;

/** An employee's open accounts, in the form that rules/leaveYear.js reads. */
export const buildAccounts = (
  {id, retirementDate, since},
  {ledgers, reserved, unpaid},
  types,
) =>
  ledgers.map(({code, openedOn, broughtForward, lines}) => ({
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

/** The accounts of `employees`, each of whom may have a `since`. */
export async function readAccounts({db}, types, employees) {
  const ids = employees.map(({id}) => id);
  const starts = employees.map(({since}) => since ?? '-infinity');
  const rows = await db.all(sql`
    select ${selectAccountRecords(sql`e.id`, sql`e.since`)} as records
    from unnest(${ids}::uuid[], ${starts}::date[]) with ordinality e (id, since, index)
    order by index`);
  return rows.flatMap(({records}, index) =>
    buildAccounts(employees[index], records, types),
  );
}
