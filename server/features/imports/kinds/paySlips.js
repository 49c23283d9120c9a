import {monthOf, shiftMonth} from '@sevabahi/rules/dates.js';
import {MOST_SLIP_LINES} from '@sevabahi/rules/forms/salary.js';
import {countsToward} from '@sevabahi/rules/loans.js';
import {loanLine, netOf, slipRefusal} from '@sevabahi/rules/pay/slips.js';
import {sql} from '../../../db/sql.js';
import {readLoansOf} from '../../../registers/loans.js';
import {addPaySlips} from '../../../registers/paySlips.js';
import {month, required, rupees} from '../reader/columns.js';
import {inColumn, RowProblem} from '../reader/RowProblem.js';
import {plainName} from '../reader/text.js';
import {employeeCode, employeeIdsOf, loadLoanTypes} from './references.js';
import {gatherLines, LINE_COLUMNS, lineOfColumn} from './slipLines.js';

const inShort = lines =>
  lines
    .filter(({amount}) => amount > 0)
    .map(({label, amount}) => `${plainName(label)} ${amount}`)
    .sort()
    .join();

/** Of several loans of one type, a line means the one still running, and then the one with that instalment. */
function loanFor({amount}, slipMonth, loans = []) {
  const narrowings = [
    loan => loan.outstanding > 0 || !countsToward(loan, slipMonth),
    loan => loan.monthlyRecovery === amount,
  ];
  const meant = narrowings.reduce(
    (left, holds) => (left.some(holds) ? left.filter(holds) : left),
    loans.filter(loan => loan.startMonth <= slipMonth),
  );
  if (meant.length !== 1) {
    throw new RowProblem(
      meant.length ? 'import_unclear_loan' : 'import_unknown_loan',
    );
  }
  const [{outstanding}] = meant;
  if (amount > outstanding && countsToward(meant[0], slipMonth)) {
    throw new RowProblem('over_outstanding', {outstanding});
  }
  return meant[0];
}

/** Ties each slip's loan lines to the loans, counting down what is outstanding from one row to the next. */
async function admit(context, slips) {
  const loans = new Map();
  for (const loan of await readLoansOf(context, employeeIdsOf(slips))) {
    const key = loan.employeeId + loan.loanType;
    loans.set(key, [...(loans.get(key) ?? []), loan]);
  }
  return slip => {
    const named = slip.deductions.map(
      line =>
        line.loanType &&
        inColumn(line.label, () =>
          loanFor(line, slip.month, loans.get(slip.employeeId + line.loanType)),
        ),
    );
    slip.deductions = slip.deductions.map((line, index) => {
      const loan = named[index];
      if (loan && countsToward(loan, slip.month)) {
        loan.outstanding -= line.amount;
      }
      return loan ? loanLine(loan, line.amount) : line;
    });
  };
}

export default {
  columns: {
    employeeCode,
    month: required(month(), 'payMonth', 'salaryMonth'),
    ...LINE_COLUMNS,
    net: required(rupees(0), 'netPay', 'netSalary'),
  },
  usesOtherColumn: lineOfColumn,
  async load(context, {others}) {
    const loanTypes = await loadLoanTypes(context);
    return {
      loanTypes,
      lastMonth: shiftMonth(monthOf(context.today), 1),
      lineColumns: others
        .map(({title, place}) => ({place, ...lineOfColumn(title, {loanTypes})}))
        .filter(({side}) => side),
    };
  },

  shape(given, file, cells) {
    const {id: employeeId, joiningDate} = given.employee;
    const slip = {
      employeeId,
      month: given.month,
      net: given.net,
      ...gatherLines(given, cells, file),
    };
    if (slip.month > file.lastMonth) {
      throw new RowProblem('import_future_month').at('month');
    }
    if (slip.month < monthOf(joiningDate)) {
      throw new RowProblem('entry_before_joining', {joiningDate}).at('month');
    }
    if (
      Math.max(slip.earnings.length, slip.deductions.length) > MOST_SLIP_LINES
    ) {
      throw new RowProblem('import_too_many_lines', {max: MOST_SLIP_LINES});
    }
    const refusal = slipRefusal(slip);
    if (refusal) {
      throw new RowProblem(refusal.code, refusal.values).at('net');
    }
    return slip;
  },

  locksEmployees: true,
  keyOf: slip => `${slip.employeeId} ${slip.month}`,
  findPresent: ({db}, slips) =>
    db.all(sql`
      select p.*
      from unnest(${slips.map(slip => slip.employeeId)}::uuid[], ${slips.map(slip => slip.month)}::text[]) asked (id, month),
        lateral (
          select employee_id, month, earnings, deductions from pay_slips
          where employee_id = asked.id and month = asked.month limit 1) p`),
  differsAt: (slip, present) =>
    slip.net === netOf(present)
      ? ['earnings', 'deductions'].find(
          side => inShort(slip[side]) !== inShort(present[side]),
        )
      : 'net',
  admit,
  save: addPaySlips,
};
