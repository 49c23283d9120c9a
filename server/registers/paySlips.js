import {countsToward} from '@sevabahi/rules/loans.js';
import {netOf, totalOf} from '@sevabahi/rules/pay/slips.js';
import {Refusal} from '@sevabahi/rules/Refusal.js';
import {batchIds} from '../db/batchIds.js';
import {columns, sql} from '../db/sql.js';
import {addRecoveries, readLoansOf} from './loans.js';

/** A PaySlip, selected from `pay_slips p`. */
export const PAY_SLIP = columns(
  [
    'id',
    'employeeId',
    'month',
    'earnings',
    'deductions',
    'gross',
    'net',
    'source',
    'corrected',
    'createdAt',
  ],
  'p',
);

export const findPaySlip = ({db}, id) =>
  db.one(sql`select ${PAY_SLIP} from pay_slips p where id = ${id}`);

const takenFor = (loanId, deductions) =>
  totalOf(deductions.filter(line => line.loanId === loanId));

const loanLinesOf = ({deductions, earlierDeductions = []}) =>
  deductions.concat(earlierDeductions).filter(line => line.loanId);

/** Enters in each loan's ledger what these slips take for it, beyond their `earlierDeductions`. */
async function recoverFrom(context, slips, entry) {
  const withLoans = slips.filter(slip => loanLinesOf(slip).length > 0);
  if (withLoans.length === 0) {
    return;
  }
  const borrowers = withLoans.map(slip => slip.employeeId);
  const loans = new Map(
    (await readLoansOf(context, borrowers)).map(loan => [loan.id, loan]),
  );
  const recoveries = [];
  for (const slip of withLoans) {
    const {month, deductions, earlierDeductions = []} = slip;
    for (const loanId of new Set(loanLinesOf(slip).map(line => line.loanId))) {
      const loan = loans.get(loanId);
      if (loan?.employeeId !== slip.employeeId) {
        throw new Refusal('unknown_loan');
      }
      const amount =
        takenFor(loanId, deductions) - takenFor(loanId, earlierDeductions);
      if (amount !== 0 && countsToward(loan, month)) {
        const {outstanding} = loan;
        if (amount > outstanding) {
          throw new Refusal('over_outstanding', {values: {outstanding}});
        }
        loan.outstanding -= amount;
        recoveries.push({...entry, loanId, month, amount, slipId: slip.id});
      }
    }
  }
  await addRecoveries(context, recoveries);
}

/**
 * Writes {employeeId, month, earnings, deductions}s with the recoveries of their
 * `loanLine`s, and gives them with their ids. A pay run's also have `workings`. The
 * caller's transaction holds the employees' locks.
 */
export async function addPaySlips(context, slips) {
  const newId = batchIds();
  const rows = slips.map(slip => ({
    id: newId(),
    employeeId: slip.employeeId,
    month: slip.month,
    earnings: slip.earnings,
    deductions: slip.deductions,
    gross: totalOf(slip.earnings),
    net: netOf(slip),
    source: slip.workings ? 'run' : 'import',
    workings: slip.workings,
  }));
  // One JSON text costs Node less than COPY's escaping, and Node is what limits a pay run.
  await context.db.run(sql`
    insert into pay_slips (id, employee_id, month, earnings, deductions, gross, net, source, workings, created_at)
    select *, ${context.now} from jsonb_to_recordset(${JSON.stringify(rows)}) as given (
      id uuid, "employeeId" uuid, month text, earnings jsonb, deductions jsonb,
      gross bigint, net bigint, source text, workings jsonb)`);
  await recoverFrom(context, rows, {kind: 'slip'});
  return rows;
}

/** Gives a slip new lines and corrects its recoveries. The transaction has already written the audit entry. */
export async function replacePaySlip(
  context,
  slip,
  {earnings, deductions, workings, reason},
) {
  const replaced = await context.db.one(sql`
    update pay_slips p set earnings = ${JSON.stringify(earnings)}, deductions = ${JSON.stringify(deductions)},
      gross = ${totalOf(earnings)}, net = ${netOf({earnings, deductions})}, workings = ${workings}, corrected = true
    where id = ${slip.id} returning ${PAY_SLIP}`);
  // With no basis to compare, the next pay run works every month out again.
  await context.db.run(sql`
    update pay_slips set workings = workings - 'basis' - 'oldBasis' where id = (
      select id from pay_slips where employee_id = ${slip.employeeId} and source = 'run' order by seq desc limit 1)`);
  await recoverFrom(
    context,
    [{...replaced, earlierDeductions: slip.deductions}],
    {kind: 'correction', reason},
  );
  return replaced;
}
