import {columns, sql, valuesOf} from '../db/sql.js';

export const LEDGER_ENTRY = columns([
  'id',
  'seq',
  'employeeId',
  'leaveCode',
  'date',
  'change',
  'kind',
  'reason',
  'applicationId',
]);

/** The caller holds the employee's lock. */
export const addLedgerEntry = (
  {db, now},
  {id, employeeId, leaveCode, date, change, kind, reason, applicationId},
) =>
  db.one(sql`
    insert into leave_ledger ${valuesOf({id, employeeId, leaveCode, date, change, kind, reason, applicationId, createdAt: now})}
    returning ${LEDGER_ENTRY}`);

/** One JSON value: each account's balance, and what submitted applications reserve of it. */
export const leaveBalancesOf = employeeId => sql`(
  select coalesce(json_agg(json_build_object(
    'leaveCode', t.code, 'name', t.name, 'balance', l.balance, 'reserved', a.reserved,
    'available', l.balance - a.reserved, 'openedOn', l.opened_on) order by t.seq), '[]')
  from leave_types t,
    lateral (
      select coalesce(sum(change), 0) as balance, min(date) as opened_on from leave_ledger
      where employee_id = ${employeeId} and leave_code = t.code) l,
    lateral (
      select coalesce(sum(account_days), 0) as reserved from applications
      where employee_id = ${employeeId} and state = 'submitted' and account_code = t.code) a
  where t.account_code = t.code)`;

export const readLeaveBalances = ({db}, employeeId) =>
  db.value(sql`select ${leaveBalancesOf(employeeId)}`);

export async function findLeaveBalance(context, employeeId, leaveCode) {
  const balances = await readLeaveBalances(context, employeeId);
  return balances.find(balance => balance.leaveCode === leaveCode);
}
