import {Refusal} from '../Refusal.js';
import {payLines} from '../texts/salary.js';

export const STANDING_KINDS = ['earning', 'deduction'];

export const totalOf = lines =>
  lines.reduce((total, {amount}) => total + amount, 0);

export const netOf = ({earnings, deductions}) =>
  totalOf(earnings) - totalOf(deductions);

/** A line that the rules name. The app words it from `code`; `label` is its English. */
export const codedLine = (code, amount) => ({
  code,
  label: payLines[code],
  amount,
});

/** A deduction that feeds the loan's recovery ledger. */
export const loanLine = ({id, loanType, loanName}, amount) => ({
  label: loanName,
  amount,
  loanId: id,
  loanType,
});

/** What makes a line the same line on another slip. */
export const lineKey = ({loanId, code, label}) => loanId ?? code ?? label;

/** Why a typed or imported slip can't stand, if it can't. Its `net` may be left out. */
export function slipRefusal(slip) {
  const net = netOf(slip);
  if (slip.net != null && slip.net !== net) {
    return new Refusal('net_mismatch', {field: 'net', values: {net}});
  }
  return net < 0 ? new Refusal('net_below_zero', {values: {net}}) : undefined;
}

/** The year in which a month's financial year, April to March, begins. */
export const financialYearOf = month =>
  Number(month.slice(0, 4)) - (month.slice(5, 7) < '04' ? 1 : 0);

export const monthsOfFinancialYear = year => ({
  fromMonth: `${year}-04`,
  toMonth: `${year + 1}-03`,
});
