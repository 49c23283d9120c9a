import {earlierOf, firstDayOf} from '@sevabahi/rules/dates.js';
import {findOfficeOverrides} from '@sevabahi/rules/orders.js';
import {basicPayHistory} from '@sevabahi/rules/pay/history.js';
import {findSuspensions} from '@sevabahi/rules/suspensions.js';
import {sql} from '../../db/sql.js';
import {readLoansOf} from '../../registers/loans.js';
import {byEmployee} from './byEmployee.js';

const readEmployees = ({db}, ids, month) =>
  db.all(sql`
    select e.id, e.employee_code, e.full_name, e.office_id, e.joining_date, e.retirement_date,
      e.status, e.pension_scheme, e.entered_values,
      p.id as previous_id, p.month as previous_month,
      p.gross as previous_gross, p.net as previous_net,
      (select workings from pay_slips where employee_id = e.id and source = 'run'
        order by seq desc limit 1) as last_run
    from employees e left join lateral (
      select id, month, gross, net from pay_slips
      where employee_id = e.id and month <= ${month} order by month desc limit 1) p on true
    where e.id = any (${ids})`);

const PAY_EVENTS = sql`
  select effective_date, seq, details -> 'basicPay' as basic_pay from service_events
  where employee_id = wanted.id and details -> 'basicPay' > '0' and not struck_out`;

/** Only the pay in force on each record's `since`, and its changes after. */
const readPayEvents = ({db}, records) =>
  db.all(sql`
    select wanted.id as employee_id, s.*
    from unnest(${records.map(({id}) => id)}::uuid[], ${records.map(({since}) => since)}::date[]) wanted (id, since),
      lateral (
        (${PAY_EVENTS} and effective_date <= since order by effective_date desc, seq desc limit 1)
        union all
        (${PAY_EVENTS} and effective_date > since)) s`);

// A paper book can stop short of the present office, so only orders count.
const readPostings = ({db}, ids) =>
  db.all(sql`
    select id, employee_id, effective_date as from_date, details ->> 'officeId' as value,
      due_on is null as is_applied
    from service_events left join due_orders on event_id = id
    where employee_id = any (${ids}) and source = 'live' and type in ('joining', 'promotion', 'transfer')
      and details ->> 'officeId' is not null and not struck_out
    order by effective_date, seq`);

const readDisciplinaryEvents = ({db}, ids) =>
  db.all(sql`
    select employee_id, type, effective_date, details, source from service_events
    where employee_id = any (${ids}) and type = 'disciplinary' and not struck_out
    order by effective_date, seq`);

const selectLegacyLeave = (ids, toDate) => sql`
  select employee_id, details ->> 'leaveCode', effective_date, ${toDate} from service_events
  where employee_id = any (${ids}) and source = 'legacy' and type = 'leave' and details ? 'leaveCode'
    and not struck_out`;

// Imported leave may state `days` in place of an end date.
const END_DATE_FROM_DAYS = sql`to_char(effective_date + floor((details -> 'days')::numeric)::int - 1, 'YYYY-MM-DD')`;

const readReducedPayLeave = ({db}, ids, since) =>
  db.all(sql`
    select employee_id, from_date, to_date, pay_percent from (
      select employee_id, leave_code, lower(held_dates) as from_date, to_char(upper(held_dates) - 1, 'YYYY-MM-DD') as to_date
      from applications
      where employee_id = any (${ids}) and kind = 'leave' and state = 'sanctioned'
        and held_dates && daterange(${since}, null)
      union all
      ${selectLegacyLeave(ids, sql`details ->> 'toDate'`)} and details ->> 'toDate' >= ${since}
      union all
      ${selectLegacyLeave(ids, END_DATE_FROM_DAYS)}
        and details ->> 'toDate' is null and ${END_DATE_FROM_DAYS} >= ${since}) taken
    join leave_types t on t.code = leave_code and pay_percent < 100
    order by from_date, to_date, pay_percent`);

const readStandingItems = ({db}, ids) =>
  db.all(sql`
    select employee_id, kind, label, amount, from_month, to_month from standing_items
    where employee_id = any (${ids}) order by employee_id, lower(label)`);

/**
 * What the registers hold on those of these employees who have no slip for the month,
 * from the first month that a run paid them for. `lastRun` is their latest slip's workings.
 */
export async function readPayRecords(context, employeeIds, month) {
  const employees = await readEmployees(context, employeeIds, month);
  const records = employees.filter(row => row.previousMonth !== month);
  if (records.length === 0) {
    return records;
  }
  for (const record of records) {
    record.since = firstDayOf(
      earlierOf(record.lastRun?.fromMonth ?? month, month),
    );
  }
  const ids = records.map(({id}) => id);
  const since = records.map(record => record.since).reduce(earlierOf);
  const payEventsOf = byEmployee(await readPayEvents(context, records));
  const postingsOf = byEmployee(await readPostings(context, ids));
  const disciplinaryEventsOf = byEmployee(
    await readDisciplinaryEvents(context, ids),
  );
  const leaveOf = byEmployee(await readReducedPayLeave(context, ids, since));
  const itemsOf = byEmployee(await readStandingItems(context, ids));
  const loansOf = byEmployee(await readLoansOf(context, ids));
  for (const record of records) {
    const {id} = record;
    record.basicPay = basicPayHistory(
      payEventsOf(id).map(({effectiveDate, seq, basicPay}) => ({
        effectiveDate,
        seq,
        details: {basicPay},
      })),
    );
    record.postings = postingsOf(id);
    const appliedPostings = record.postings.filter(({isApplied}) => isApplied);
    record.officeBeforeOrders =
      appliedPostings.length > 0 ? record.enteredValues.officeId : undefined;
    record.officeOverrides = findOfficeOverrides(record, appliedPostings);
    record.suspensions = findSuspensions(
      record,
      disciplinaryEventsOf(id),
      context.today,
    );
    record.leave = leaveOf(id);
    record.standingItems = itemsOf(id);
    record.loans = loansOf(id);
  }
  return records;
}
