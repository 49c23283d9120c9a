import {isUnpaid, lengthOf} from '@sevabahi/rules/leavePeriods.js';
import {sql, when} from '../../db/sql.js';

/** The first and last of an application's `held_dates`, as columns. */
export const HELD_SPAN = sql`lower(held_dates) as "fromDate", upper(held_dates) - 1 as "toDate"`;

/**
 * One JSON value for `buildAccounts`. Ledger lines before the date `since` are
 * summed and not listed, and sanctioned leave that ended a year before it is left out.
 * `accountCode` optionally limits the ledgers to one.
 */
export const selectAccountRecords = (
  employeeId,
  {since = sql`'-infinity'::date`, accountCode},
) => sql`
  json_build_object(
    'ledgers', (
      select coalesce(json_agg(account), '[]') from (
        select leave_code as code, min(date) as "openedOn",
          coalesce(sum(change) filter (where date < ${since}), 0) as "broughtForward",
          coalesce(json_agg(json_build_object('date', date, 'change', change, 'kind', kind))
            filter (where date >= ${since}), '[]') as lines
        from leave_ledger
        where employee_id = ${employeeId} ${when(accountCode, sql`and leave_code = ${accountCode}`)}
        group by leave_code) account),
    'heldSpans', (
      select coalesce(json_agg(span), '[]') from (
        select ${HELD_SPAN}, leave_code as "leaveCode", state,
          account_code as "accountCode", account_days as "accountDays"
        from applications
        where employee_id = ${employeeId} and kind = 'leave'
          and (state = 'submitted' or state = 'sanctioned' and upper(held_dates) > ${since} - 366)) span))`;

/** An employee's open accounts, in the form that rules/leaveYear.js reads. */
export function buildAccounts(
  {id, retirementDate, since},
  {ledgers, heldSpans},
  types,
) {
  const unpaidCodes = types.filter(isUnpaid).map(({code}) => code);
  const unpaid = heldSpans.filter(
    span => span.state === 'sanctioned' && unpaidCodes.includes(span.leaveCode),
  );
  const listReserved = code =>
    heldSpans
      .filter(span => span.state === 'submitted' && span.accountCode === code)
      .map(span => ({
        fromDate: span.fromDate,
        toDate: span.toDate,
        factor: span.accountDays / lengthOf(span),
      }));
  return ledgers.map(({code, openedOn, broughtForward, lines}) => ({
    employeeId: id,
    type: types.find(type => type.code === code),
    openedOn,
    retirementDate,
    since,
    broughtForward,
    lines,
    reserved: listReserved(code),
    unpaid,
  }));
}

/** The accounts of `employees`, each of whom may have a `since`. */
export async function readAccounts({db}, types, employees) {
  const ids = employees.map(({id}) => id);
  const starts = employees.map(({since}) => since ?? '-infinity');
  const rows = await db.all(sql`
    select ${selectAccountRecords(sql`e.id`, {since: sql`e.since`})} as records
    from unnest(${ids}::uuid[], ${starts}::date[]) with ordinality e (id, since, index)
    order by index`);
  return rows.flatMap(({records}, index) =>
    buildAccounts(employees[index], records, types),
  );
}
