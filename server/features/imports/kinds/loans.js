import {monthOf} from '@sevabahi/rules/dates.js';
import {sql} from '../../../db/sql.js';
import {addLoans} from '../../../registers/loans.js';
import {count, month, optional, required, rupees} from '../reader/columns.js';
import {RowProblem} from '../reader/RowProblem.js';
import {
  employeeCode,
  employeeIdsOf,
  loadLoanTypes,
  loanType,
} from './references.js';

// Loans from before Sevabahi may run longer than a new one can.
const MOST_INSTALMENTS = 600;

const columns = {
  employeeCode,
  loanType: required(loanType, 'type', 'loan'),
  principal: required(rupees(), 'loanAmount', 'amount'),
  instalments: required(count(MOST_INSTALMENTS), 'installments'),
  startMonth: required(month(), 'firstMonth', 'fromMonth'),
  recovered: required(rupees(0), 'amountRecovered'),
  recoveredAsOf: required(
    month(),
    'asOfMonth',
    'asOf',
    'asOn',
    'recoveredUpTo',
  ),
  monthlyRecovery: optional(rupees(), 'emi'),
};

export default {
  columns,
  load: async context => ({loanTypes: await loadLoanTypes(context)}),

  shape({employee, employeeCode: code, ...loan}, {today}) {
    const over = ['recovered', 'monthlyRecovery'].find(
      name => loan[name] > loan.principal,
    );
    if (over) {
      throw new RowProblem('import_over_principal', {
        principal: loan.principal,
      }).at(over);
    }
    if (loan.recoveredAsOf > monthOf(today)) {
      throw new RowProblem('import_future_month').at('recoveredAsOf');
    }
    if (loan.recovered > 0 && loan.recoveredAsOf < loan.startMonth) {
      throw new RowProblem('end_month_before_start').at('recoveredAsOf');
    }
    return {employeeId: employee.id, ...loan};
  },

  locksEmployees: true,
  keyOf: loan => `${loan.employeeId} ${loan.loanType} ${loan.startMonth}`,
  findPresent: ({db}, loans) =>
    db.all(sql`
      select employee_id, loan_type, start_month, principal, instalments, monthly_recovery, recovered_as_of,
        coalesce((select amount from loan_recoveries where loan_id = l.id and kind = 'opening'), 0) as recovered
      from loans l where employee_id = any(${employeeIdsOf(loans)})`),
  differsAt: (loan, present) =>
    Object.keys(columns).find(
      name => name in loan && loan[name] !== present[name],
    ),
  async save(context, loans) {
    const ids = await addLoans(context, loans);
    loans.forEach((loan, index) => (loan.id = ids[index]));
  },
  entity: 'loan',
};
