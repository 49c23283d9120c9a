import {fillText} from '@sevabahi/rules/texts/fillText.js';
import {LEDGER_TEXTS} from '@sevabahi/rules/texts/leave.js';
import {copyRows} from '../db/copy.js';
import {columns, sql, valuesOf, when} from '../db/sql.js';

const LINE_FIELDS = [
  'employeeId',
  'leaveCode',
  'date',
  'change',
  'kind',
  'reason',
  'explanation',
  'applicationId',
];

export const LEDGER_ENTRY = columns(['id', 'seq', ...LINE_FIELDS]);

export const LEDGER_ORDER = ['date', 'turn', 'seq'];

/** The caller holds the employee's lock. */
export const addLedgerEntry = (
  {db, now},
  {
    id,
    employeeId,
    leaveCode,
    date,
    change,
    kind,
    reason,
    explanation,
    applicationId,
  },
) =>
  db.one(sql`
    insert into leave_ledger ${valuesOf({id, employeeId, leaveCode, date, change, kind, reason, explanation, applicationId, createdAt: now})}
    returning ${LEDGER_ENTRY}`);

/**
 * Lines that the rules made, each with its `explanation`, for any number of
 * `accounts`: {employeeId, leaveCode, lines}. The caller holds the employees' locks.
 */
export async function addExplainedLines({db, now}, accounts) {
  const rows = accounts.flatMap(({employeeId, leaveCode, lines}) =>
    lines.map(line => ({
      employeeId,
      leaveCode,
      reason: fillText(
        LEDGER_TEXTS[line.explanation.code],
        line.explanation.values,
      ),
      ...line,
    })),
  );
  // A sanction writes one line, for which COPY's extra round trip does not pay.
  if (rows.length === 1) {
    await addLedgerEntry({db, now}, rows[0]);
  } else if (rows.length > 1) {
    await copyRows(db, 'leave_ledger', LINE_FIELDS, rows, {createdAt: now});
  }
}

/** Selects an employee's lines, each with the running balance of its account. */
export const ledgerOf = (employeeId, leaveCode) => sql`
  select ${LEDGER_ENTRY}, turn,
    sum(change) over (partition by leave_code order by ${columns(LEDGER_ORDER)}) as balance
  from leave_ledger
  where employee_id = ${employeeId} ${when(leaveCode, sql`and leave_code = ${leaveCode}`)}`;

export const readLeaveLedger = ({db}, employeeId) =>
  db.all(sql`${ledgerOf(employeeId)} order by ${columns(LEDGER_ORDER)}`);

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
