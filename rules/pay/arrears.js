import {PAY_PARTS, calculateMonthlyPay} from './monthlyPay.js';
import {codedLine, totalOf} from './slips.js';

const NOTHING = PAY_PARTS.map(() => 0);

const plus = (a, b) => a.map((amount, part) => amount + b[part]);

const grossOf = ([basic, dearnessAllowance, houseRent]) =>
  basic + dearnessAllowance + houseRent;

// A corrected slip counts toward a difference, but is never undone by one.
const beyondCorrection = (difference, corrected) =>
  difference > 0
    ? Math.max(difference - Math.max(corrected, 0), 0)
    : Math.min(difference - Math.min(corrected, 0), 0);

/**
 * Due less drawn, for the months that pay runs have posted: {arrears} as month →
 * amounts, or {missing}. Each of the record's `posted` slips has its month's terms
 * (`calculateMonthlyPay`), what it has `drawn` for that month and others, and by how much it
 * was `corrected` since. Months up to `settledTo` are known to owe nothing.
 */
export function arrearsOf(record, rates) {
  const {posted, settledTo = ''} = record;
  const drawnFor = {};
  for (const {drawn} of posted) {
    for (const month in drawn) {
      drawnFor[month] = plus(drawnFor[month] ?? NOTHING, drawn[month]);
    }
  }
  const arrears = {};
  for (const terms of posted.filter(({month}) => month > settledTo)) {
    const {month, corrected} = terms;
    const {amounts, missing} = calculateMonthlyPay(record, rates, terms);
    if (missing) {
      return {missing};
    }
    const owed = amounts.map((due, part) =>
      beyondCorrection(due - drawnFor[month][part], corrected?.[part] ?? 0),
    );
    if (owed.some(Boolean)) {
      arrears[month] = owed;
    }
  }
  return {arrears};
}

/** Arrears as a slip's lines. Those that come out as zero or less are for the caller to drop. */
export function arrearsLines(arrears) {
  const total = Object.values(arrears).reduce(plus, NOTHING);
  const contribution = total[PAY_PARTS.indexOf('pensionContribution')];
  return {
    earnings: [
      codedLine('arrears', grossOf(total)),
      codedLine('contributionRefund', -contribution),
    ],
    deductions: [
      codedLine('overpayment', -grossOf(total)),
      codedLine('contributionArrears', contribution),
    ],
  };
}

/** The {month, amount}s behind a slip's arrears or recovery line. */
export const arrearsByMonth = (slipMonth, drawn) =>
  Object.keys(drawn ?? {})
    .sort()
    .map(month => ({month, amount: grossOf(drawn[month])}))
    .filter(({month, amount}) => month !== slipMonth && amount !== 0);

const partOf = ({earnings, deductions}, part) =>
  totalOf(
    (part === 'pensionContribution' ? deductions : earnings).filter(
      ({code}) => code === part,
    ),
  );

/** Adds what a correction did to each part of pay to what `earlier` ones did. */
export const addCorrection = (before, after, earlier = NOTHING) =>
  plus(
    earlier,
    PAY_PARTS.map(part => partOf(after, part) - partOf(before, part)),
  );
