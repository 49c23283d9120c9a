import {randomUUID} from 'node:crypto';
import {monthlyRecoveryOf} from '@sevabahi/rules/loans.js';
import {batchIds} from '../db/batchIds.js';
import {sql} from '../db/sql.js';

/** Selects Loans, as `l`, with what their ledgers say is recovered. */
export const SELECT_LOANS = sql`
  select l.id, l.seq, l.application_id, l.employee_id, l.loan_type, t.name as loan_name,
    l.principal, l.instalments, l.monthly_recovery, l.start_month, l.recovered_as_of,
    r.recovered, l.principal - r.recovered as outstanding
  from loans l join loan_types t on t.code = l.loan_type,
    lateral (select coalesce(sum(amount), 0) as recovered from loan_recoveries where loan_id = l.id) r`;

/** Every loan of these employees, oldest first. */
export const readLoansOf = ({db}, employeeIds) =>
  db.all(
    sql`${SELECT_LOANS} where l.employee_id = any (${employeeIds}) order by l.seq`,
  );

export const LOAN_TYPE = sql`code, name, ceiling, offered`;

export const readLoanTypes = ({db}) =>
  db.all(sql`select ${LOAN_TYPE} from loan_types order by seq`);

/**
 * Adds {loanId, kind, month, amount, id?, date?, slipId?, reversesId?, reason?}s to
 * the recovery ledger. The caller holds the borrowers' locks.
 */
export async function addRecoveries({db, now}, recoveries) {
  if (recoveries.length > 0) {
    const newId = batchIds();
    const rows = recoveries.map(row => ({...row, id: row.id ?? newId()}));
    await db.run(sql`
      insert into loan_recoveries (id, loan_id, kind, month, date, amount, slip_id, reverses_id, reason, created_at)
      select *, ${now}
      from json_to_recordset(${JSON.stringify(rows)}) as given (
        id uuid, "loanId" uuid, kind text, month text, date date, amount int,
        "slipId" uuid, "reversesId" uuid, reason text)`);
  }
}

/**
 * Opens {employeeId, loanType, principal, instalments, startMonth}s and gives their
 * ids. A sanctioned one has `applicationId`. An imported one has `recovered` as of the
 * month `recoveredAsOf`, and may state its own `monthlyRecovery`.
 */
export async function addLoans(context, loans) {
  const rows = loans.map(loan => ({
    ...loan,
    id: randomUUID(),
    monthlyRecovery:
      loan.monthlyRecovery ??
      monthlyRecoveryOf(loan.principal, loan.instalments),
  }));
  await context.db.run(sql`
    insert into loans (id, employee_id, application_id, loan_type, principal, instalments,
      monthly_recovery, start_month, recovered_as_of, created_at)
    select *, ${context.now} from json_to_recordset(${JSON.stringify(rows)}) as given (
      id uuid, "employeeId" uuid, "applicationId" uuid, "loanType" text, principal int,
      instalments int, "monthlyRecovery" int, "startMonth" text, "recoveredAsOf" text)`);
  await addRecoveries(
    context,
    rows
      .filter(({recovered}) => recovered > 0)
      .map(({id, recovered, recoveredAsOf}) => ({
        loanId: id,
        kind: 'opening',
        month: recoveredAsOf,
        amount: recovered,
      })),
  );
  return rows.map(({id}) => id);
}
