import {monthOf, shiftMonth} from '../dates.js';
import {instalmentDue} from '../loans.js';
import {arrearsLines, arrearsOf} from './arrears.js';
import {PAY_PARTS, calculateMonthlyPay} from './monthlyPay.js';
import {codedLine, lineKey, loanLine, netOf, totalOf} from './slips.js';

/** The months that a pay run accepts today, oldest first. */
export const openMonths = today =>
  [-3, -2, -1, 0, 1].map(offset => shiftMonth(monthOf(today), offset));

/** Of the items with one name, the one that started last holds, until its own last month. */
export const standingIn = (items, month) => {
  const started = items.filter(({fromMonth}) => fromMonth <= month);
  return started.filter(
    item =>
      (!item.toMonth || month <= item.toMonth) &&
      !started.some(
        ({label, fromMonth}) =>
          fromMonth > item.fromMonth &&
          label.toLowerCase() === item.label.toLowerCase(),
      ),
  );
};

function findStatusException(record, month, today) {
  const {status, retirementDate, suspensions = []} = record;
  const isSuspendedInMonth = suspensions.some(
    ({fromDate, toDate}) =>
      monthOf(fromDate) <= month && month <= monthOf(toDate),
  );
  if (status === 'suspended' || isSuspendedInMonth) {
    return {code: 'pay_suspended'};
  }
  return status === 'retired' && retirementDate > today
    ? {code: 'pay_retired_early', values: {date: retirementDate}}
    : undefined;
}

const worthALine = lines => lines.filter(({amount}) => amount > 0);

/**
 * One employee's slip for the month of `terms`: {earnings, deductions, drawn}, or an
 * {exception} as a refusal's code and values. Someone who has retired gets one only for
 * arrears, and otherwise nothing. Besides what `calculateMonthlyPay` reads, `record` has the
 * employee's `status`, `suspensions`, `standingItems`, `loans`, and the `posted` months
 * to look back on.
 */
export function buildSlip(record, rates, terms, today) {
  const {month} = terms;
  const serving = month <= monthOf(record.retirementDate);
  const {amounts, missing} = calculateMonthlyPay(record, rates, terms);
  const {arrears, missing: missingBefore} = arrearsOf(record, rates);
  if (!serving && arrears && Object.keys(arrears).length === 0) {
    return undefined;
  }
  const exception =
    findStatusException(record, month, today) ?? missing ?? missingBefore;
  if (exception) {
    return {exception};
  }

  const [basic, dearnessAllowance, houseRent, contribution] = PAY_PARTS.map(
    (code, part) => codedLine(code, amounts[part]),
  );
  const items = serving ? standingIn(record.standingItems, month) : [];
  const standing = side =>
    items
      .filter(({kind}) => kind === side)
      .map(({label, amount}) => ({label, amount}));
  const owed = arrearsLines(arrears);
  const slip = {
    earnings: [
      ...(serving ? [basic] : []),
      ...worthALine([
        dearnessAllowance,
        houseRent,
        ...standing('earning'),
        ...owed.earnings,
      ]),
    ],
    deductions: worthALine([
      contribution,
      ...standing('deduction'),
      ...(serving ? record.loans : []).map(loan =>
        loanLine(loan, instalmentDue(loan, month)),
      ),
      ...owed.deductions,
    ]),
    drawn: {...arrears, [month]: amounts},
  };
  const net = netOf(slip);
  return net < 0 ? {exception: {code: 'net_below_zero', values: {net}}} : slip;
}

/** The lines that differ between two slips, each with its `previous` amount. */
export const changedLines = (previous, slip) =>
  ['earnings', 'deductions'].flatMap(side => {
    const lines = new Map(
      [...slip[side], ...previous[side]].map(line => [lineKey(line), line]),
    );
    const amountIn = (of, key) =>
      totalOf(of[side].filter(line => lineKey(line) === key));
    return [...lines]
      .map(([key, line]) => ({
        ...line,
        previous: amountIn(previous, key),
        amount: amountIn(slip, key),
      }))
      .filter(line => line.previous !== line.amount);
  });
