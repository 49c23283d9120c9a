import {Refusal} from '@sevabahi/rules/Refusal.js';
import {readPage} from '../../db/paging.js';
import {sql} from '../../db/sql.js';
import {findEmployeeInReach} from '../../registers/employees.js';
import {SELECT_LOANS} from '../../registers/loans.js';

// A loan comes with its ledger, newest first, so that its page can be read offline.
const WITH_LEDGERS = sql`
  select loan.*, (
    select coalesce(json_agg(json_strip_nulls(json_build_object(
      'id', id, 'kind', kind, 'month', month, 'date', date, 'amount', amount, 'reason', reason,
      'reversesId', reverses_id, 'outstanding', loan.principal - recovered)) order by seq desc), '[]')
    from (
      select *, sum(amount) over (order by seq) as recovered
      from loan_recoveries where loan_id = loan.id) ledger) as recoveries
  from (${SELECT_LOANS}) loan`;

export const listLoans = ({db}, employee, page) =>
  readPage(db, sql`${WITH_LEDGERS} where employee_id = ${employee.id}`, {
    ...page,
    by: ['seq'],
    descending: true,
  });

export async function readLoan(context, id) {
  const loan = await context.db.one(sql`${WITH_LEDGERS} where id = ${id}`);
  if (!loan) {
    throw new Refusal('not_found');
  }
  await findEmployeeInReach(context, loan.employeeId);
  return loan;
}
