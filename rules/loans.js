import {laterOf, monthOf, shiftMonth} from './dates.js';
import {Refusal} from './Refusal.js';

export const MOST_INSTALMENTS = 120;

export const monthlyRecoveryOf = (principal, instalments) =>
  Math.ceil(principal / instalments);

/** How `amount` is paid off. Rounding up can end a small loan in fewer months than were asked for. */
export function scheduleOf(amount, monthlyRecovery, startMonth) {
  const months = Math.ceil(amount / monthlyRecovery);
  return {
    monthlyRecovery,
    months,
    lastInstalment: amount - monthlyRecovery * (months - 1),
    startMonth,
    finalMonth: shiftMonth(startMonth, months - 1),
  };
}

/** The schedule of a loan sanctioned on a date. */
export const planLoan = ({amount, instalments}, sanctionDate) =>
  scheduleOf(
    amount,
    monthlyRecoveryOf(amount, instalments),
    shiftMonth(monthOf(sanctionDate), 1),
  );

export const runsPastRetirement = ({finalMonth}, retirementDate) =>
  finalMonth > monthOf(retirementDate);

/** Whether a loan may be asked for. The form and the server both ask this. */
export function assessLoan({loanType, amount}, types) {
  const type = types.find(({code, offered}) => offered && code === loanType);
  if (!type) {
    return {refusal: new Refusal('unknown_loan_type', {field: 'loanType'})};
  }
  const {ceiling} = type;
  return {
    type,
    refusal:
      ceiling !== null && amount > ceiling
        ? new Refusal('loan_over_ceiling', {field: 'amount', values: {ceiling}})
        : undefined,
  };
}

/** Whether a month's slip adds to what is recovered. An imported loan's opening figure holds the earlier ones. */
export const countsToward = ({recoveredAsOf}, month) =>
  !recoveredAsOf || month > recoveredAsOf;

/** What a pay run takes for this loan in a month. */
export const instalmentDue = (loan, month) =>
  month >= loan.startMonth && countsToward(loan, month)
    ? Math.min(loan.monthlyRecovery, loan.outstanding)
    : 0;

/** What is left of a running loan, from the month after its last recovery, and no sooner than `month`. */
export function remainingSchedule(loan, month) {
  const nextMonth = loan.recoveries
    .filter(({kind}) => kind === 'slip' || kind === 'opening')
    .map(recovery => shiftMonth(recovery.month, 1))
    .reduce(laterOf, laterOf(loan.startMonth, month));
  return scheduleOf(loan.outstanding, loan.monthlyRecovery, nextMonth);
}

/** Only a repayment is reversed, and only once. A slip's recovery changes with its slip. */
export const isReversible = ({id, kind}, {recoveries}) =>
  kind === 'repayment' && !recoveries.some(({reversesId}) => reversesId === id);
