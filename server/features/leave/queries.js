import {
  addYears,
  countDays,
  earlierOf,
  isDate,
  laterOf,
} from '@sevabahi/rules/dates.js';
import {outlookOf, workOutPeriods} from '@sevabahi/rules/leaveYear.js';
import {readPage} from '../../db/paging.js';
import {selectValues, sql} from '../../db/sql.js';
import {
  leaveBalancesOf,
  LEDGER_ORDER,
  ledgerOf,
} from '../../registers/leaveLedger.js';
import {
  buildAccounts,
  HELD_SPAN,
  selectAccountRecords,
} from '../leaveYear/accounts.js';
import {LEAVE_TYPES} from './types.js';

/** An imported event may give its days in place of a last day, or neither for a single day. */
const daysOf = ({fromDate, toDate, days}) =>
  Math.max(isDate(toDate) ? countDays(fromDate, toDate) : Number(days) || 0, 1);

const countCareerDays = (types, spans) =>
  Object.fromEntries(
    types
      .filter(type => type.maxDaysInCareer !== null)
      .map(({code}) => [
        code,
        spans
          .filter(({leaveCode}) => leaveCode === code)
          .reduce((sum, span) => sum + daysOf(span), 0),
      ]),
  );

const selectHeldSpans = employeeId => sql`(
  select coalesce(json_agg(json_build_object(${HELD_SPAN}, 'leaveCode', leave_code, 'state', state)), '[]')
  from applications
  where employee_id = ${employeeId} and kind = 'leave' and state in ('submitted', 'sanctioned')
    and not isempty(held_dates))`;

/** Imported leave of the types that have a career limit. The `?` test matches the partial index `legacy_leave_by_end`. */
const selectLegacySpans = employeeId => sql`(
  select coalesce(json_agg(json_build_object('leaveCode', t.code, 'fromDate', effective_date,
    'toDate', details ->> 'toDate', 'days', details ->> 'days')), '[]')
  from service_events join leave_types t on t.code = upper(details ->> 'leaveCode')
  where employee_id = ${employeeId} and type = 'leave' and source = 'legacy' and details ? 'leaveCode'
    and not struck_out and t.max_days_in_career is not null)`;

/**
 * What `assessLeave` needs to know, and each account's outlook. Its periods reach
 * a year ahead, and past any leave that is held or that ends on `toDate`.
 */
export async function readStanding(context, employee, {toDate} = {}) {
  const {db, today} = context;
  const {id, joiningDate, retirementDate} = employee;
  const {types, accountRecords, balances, heldSpans, legacySpans} =
    await db.one(
      selectValues({
        types: LEAVE_TYPES,
        accountRecords: selectAccountRecords(id),
        balances: leaveBalancesOf(id),
        heldSpans: selectHeldSpans(id),
        legacySpans: selectLegacySpans(id),
      }),
    );
  const accounts = buildAccounts({id, retirementDate}, accountRecords, types);
  const horizon = heldSpans
    .map(span => span.toDate)
    .reduce(
      laterOf,
      laterOf(addYears(today, 1), earlierOf(toDate ?? today, retirementDate)),
    );
  const byAccount = describe =>
    Object.fromEntries(
      accounts.map(account => [account.type.code, describe(account)]),
    );
  return {
    types,
    balances,
    heldSpans,
    careerDays: countCareerDays(types, [...heldSpans, ...legacySpans]),
    periods: byAccount(account =>
      workOutPeriods(account, horizon).map(period => ({
        fromDate: period.fromDate,
        toDate: period.toDate,
        change: period.change,
        limit: period.limit,
      })),
    ),
    outlooks: byAccount(account => outlookOf(account, today)),
    joiningDate,
    retirementDate,
  };
}

export const listLedger = ({db}, employee, {leaveCode, order, ...page}) =>
  readPage(db, ledgerOf(employee.id, leaveCode), {
    ...page,
    by: LEDGER_ORDER,
    descending: order === 'newest',
  });

/** Of a row of `applications`. Null unless it is sanctioned leave. */
export const DAYS_GIVEN_BACK = sql`
  case when kind = 'leave' and state = 'sanctioned'
    then (particulars ->> 'days')::int - coalesce(upper(held_dates) - lower(held_dates), 0) end`;

/** An employee's sanctioned leave, with the dates that it still holds and any request to give them back. */
export const findSanctionedLeave = ({db}, employeeId, id) =>
  db.one(sql`
    select id, employee_id, particulars, account_code, account_days, ${DAYS_GIVEN_BACK} as days_given_back,
      case when not isempty(held_dates) then json_build_object(${HELD_SPAN}) end as held_span,
      (select id from applications
        where kind in ('joiningReport', 'leaveWithdrawal') and state = 'submitted'
          and particulars ->> 'leaveApplicationId' = a.id::text) as giving_back_id
    from applications a
    where id = ${id} and employee_id = ${employeeId} and kind = 'leave' and state = 'sanctioned'`);
