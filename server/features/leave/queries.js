import {
  addYears,
  countDays,
  earlierOf,
  isDate,
  laterOf,
} from '@sevabahi/rules/dates.js';
import {
  countAvailableDays,
  outlookOf,
  workOutPeriods,
} from '@sevabahi/rules/leaveYear.js';
import {selectJsonPage} from '../../db/paging.js';
import {selectRowAsJson, selectValues, sql, when} from '../../db/sql.js';
import {
  leaveBalancesOf,
  LEDGER_LINE_JSON,
  LEDGER_ORDER,
  ledgerOf,
} from '../../registers/leaveLedger.js';
import {
  buildAccounts,
  HELD_SPAN,
  selectAccountRecords,
} from '../leaveYear/accounts.js';
import {selectLeaveTypes} from './types.js';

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

/** Imported leave of the types that have a career limit. The `?` test matches the partial index `legacy_leave_by_end`. */
const readLegacySpans = ({db}, employeeId) =>
  db.all(sql`
    select t.code as leave_code, effective_date as from_date,
      details ->> 'toDate' as to_date, details ->> 'days' as days
    from service_events join leave_types t on t.code = upper(details ->> 'leaveCode')
    where employee_id = ${employeeId} and type = 'leave' and source = 'legacy' and details ? 'leaveCode'
      and not struck_out and t.max_days_in_career is not null`);

/** One JSON value. With `leaveCode`, it holds only the types and the account that an application for that type depends on. */
export function selectLeaveRecords(employeeId, leaveCode) {
  const accountCode = leaveCode && sql`charged.code`;
  // Unpaid leave reduces the credits of other types.
  const typeCondition =
    leaveCode && sql`code in (${leaveCode}, ${accountCode}) or pay_percent = 0`;
  return selectRowAsJson(sql`
    ${selectValues({
      types: selectLeaveTypes(typeCondition),
      accountRecords: selectAccountRecords(employeeId, {accountCode}),
    })}
    ${when(leaveCode, sql`from (select (select account_code from leave_types where code = ${leaveCode}) as code offset 0) charged`)}`);
}

/** Adds the accounts and any imported leave to `leaveRecords`, the value of `selectLeaveRecords`. */
async function completeLeaveRecords(
  context,
  {id, retirementDate},
  leaveRecords,
) {
  const {types, accountRecords} = leaveRecords;
  const hasCareerLimit = types.some(type => type.maxDaysInCareer !== null);
  return {
    types,
    accounts: buildAccounts({id, retirementDate}, accountRecords, types),
    heldSpans: accountRecords.heldSpans,
    legacySpans: hasCareerLimit ? await readLegacySpans(context, id) : [],
  };
}

const mapByAccount = (accounts, describe) =>
  Object.fromEntries(
    accounts.map(account => [account.type.code, describe(account)]),
  );

/** The periods reach a year ahead, and past any leave that is held or that ends on `toDate`. */
function buildStanding({today}, employee, records, toDate) {
  const {joiningDate, retirementDate} = employee;
  const {types, accounts, heldSpans, legacySpans} = records;
  const horizon = heldSpans
    .map(span => span.toDate)
    .reduce(
      laterOf,
      laterOf(addYears(today, 1), earlierOf(toDate, retirementDate)),
    );
  return {
    types,
    heldSpans,
    careerDays: countCareerDays(types, [...heldSpans, ...legacySpans]),
    periods: mapByAccount(accounts, account =>
      workOutPeriods(account, horizon).map(period => ({
        fromDate: period.fromDate,
        toDate: period.toDate,
        change: period.change,
        limit: period.limit,
      })),
    ),
    joiningDate,
    retirementDate,
  };
}

/** What `assessLeave` needs to know for any application, and each account's outlook. */
export async function readStanding(context, employee) {
  const {db, today} = context;
  const {leaveRecords, balances} = await db.one(
    selectValues({
      leaveRecords: selectLeaveRecords(employee.id),
      balances: leaveBalancesOf(employee.id),
    }),
  );
  const records = await completeLeaveRecords(context, employee, leaveRecords);
  return {
    ...buildStanding(context, employee, records, today),
    balances,
    outlooks: mapByAccount(records.accounts, account =>
      outlookOf(account, today),
    ),
  };
}

/** What `assessLeave` needs to know for this one `request`. */
export async function readStandingFor(
  context,
  employee,
  request,
  leaveRecords,
) {
  const records = await completeLeaveRecords(context, employee, leaveRecords);
  const standing = buildStanding(context, employee, records, request.toDate);
  // `leaveBalancesOf` would read the account's rows a second time.
  standing.balances = records.accounts.map(account => ({
    leaveCode: account.type.code,
    available: countAvailableDays(account),
  }));
  return standing;
}

export const selectLedgerPage = (employeeId, {leaveCode, order, ...page}) =>
  selectJsonPage(ledgerOf(employeeId, leaveCode), LEDGER_LINE_JSON, {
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
      case when not isempty(held_dates) then ${selectRowAsJson(sql`select ${HELD_SPAN}`)} end as held_span,
      (select id from applications
        where kind in ('joiningReport', 'leaveWithdrawal') and state = 'submitted'
          and particulars ->> 'leaveApplicationId' = a.id::text) as giving_back_id
    from applications a
    where id = ${id} and employee_id = ${employeeId} and kind = 'leave' and state = 'sanctioned'`);
