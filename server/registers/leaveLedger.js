import {fillText} from '@sevabahi/rules/texts/fillText.js';
import {LEDGER_TEXTS} from '@sevabahi/rules/texts/leave.js';
import {copyRows} from '../db/copy.js';
import {createTimeOrderedId} from '../db/createTimeOrderedId.js';
import {buildJsonObject} from '../db/jsonText.js';
import {columns, join, sql, when} from '../db/sql.js';

const LINE_ENCODINGS = {
  employeeId: 'quoted',
  leaveCode: 'escaped',
  date: 'quoted',
  change: 'decimal',
  kind: 'quoted',
  reason: 'escaped',
  explanation: 'escaped',
  applicationId: 'escaped',
};
const LINE_FIELDS = Object.keys(LINE_ENCODINGS);

export const LEDGER_ENTRY = columns(['id', 'seq', ...LINE_FIELDS]);

export const LEDGER_ORDER = ['date', 'turn', 'seq'];

function buildLinesInsert({now}, lines) {
  const rows = lines.map(line => {
    const values = LINE_FIELDS.map(field => line[field] ?? null);
    return sql`(${line.id ?? createTimeOrderedId(now)}, ${join(values)}, ${now})`;
  });
  return sql`insert into leave_ledger (id, ${columns(LINE_FIELDS)}, created_at) values ${join(rows)}`;
}

/** The caller holds the employee's lock. */
export const addLedgerEntry = (context, line) =>
  context.db.one(
    sql`${buildLinesInsert(context, [line])} returning ${LEDGER_ENTRY}`,
  );

const buildExplainedRows = ({employeeId, leaveCode, lines}) =>
  lines.map(line => ({
    employeeId,
    leaveCode,
    reason: fillText(
      LEDGER_TEXTS[line.explanation.code],
      line.explanation.values,
    ),
    ...line,
  }));

/** The INSERT of the lines of one `account`, as described at `addExplainedLines`. */
export const buildExplainedLinesInsert = (context, account) =>
  buildLinesInsert(context, buildExplainedRows(account));

/**
 * Lines that the rules made, each with its `explanation`, for any number of
 * `accounts`: {employeeId, leaveCode, lines}. The caller holds the employees' locks.
 */
export async function addExplainedLines({db, now}, accounts) {
  const rows = accounts.flatMap(buildExplainedRows);
  if (rows.length > 0) {
    await copyRows(db, 'leave_ledger', LINE_FIELDS, rows, {createdAt: now});
  }
}

/** Selects an employee's lines, each with the running balance of its account. */
export const ledgerOf = (employeeId, leaveCode) => sql`
  select ${LEDGER_ENTRY}, turn,
    sum(change) over (partition by leave_code order by ${columns(LEDGER_ORDER)}) as balance
  from leave_ledger
  where employee_id = ${employeeId} ${when(leaveCode, sql`and leave_code = ${leaveCode}`)}`;

/** A row of `ledgerOf`. */
export const LEDGER_LINE_JSON = buildJsonObject({
  id: 'quoted',
  seq: 'literal',
  ...LINE_ENCODINGS,
  turn: 'literal',
  balance: 'decimal',
});

export const readLeaveLedger = ({db}, employeeId) =>
  db.all(sql`${ledgerOf(employeeId)} order by ${columns(LEDGER_ORDER)}`);

/** Selects the `balance` and `opened_on` of one account. */
export const selectAccountBalance = (employeeId, leaveCode) => sql`
  select coalesce(sum(change), 0) as balance, min(date) as opened_on from leave_ledger
  where employee_id = ${employeeId} and leave_code = ${leaveCode}`;

/** One JSON value: the balance of each account, and what submitted applications reserve of it. */
export const leaveBalancesOf = employeeId => sql`(
  select coalesce(json_agg(json_build_object(
    'leaveCode', t.code, 'name', t.name, 'balance', l.balance, 'reserved', a.reserved,
    'available', l.balance - a.reserved, 'openedOn', l.opened_on) order by t.seq), '[]')
  from leave_types t,
    lateral (${selectAccountBalance(employeeId, sql`t.code`)}) l,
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
