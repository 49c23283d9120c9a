import {earlierOf} from './dates.js';
import {
  carryLimit,
  completedCalendarMonths,
  daysWithin,
  lengthOf,
  periodAfter,
  periodBefore,
  periodOf,
  termsOn,
} from './leavePeriods.js';

// An `account` is one employee's account of one leave type:
//
//   type, openedOn, retirementDate
//   lines     its ledger, as {date, change, kind}
//   reserved  submitted leave that it would pay for, as {fromDate, toDate, factor}
//   unpaid    sanctioned leave without pay, as {fromDate, toDate}
//   since, broughtForward   optional: a 1 January, and the sum of the lines before it, which are then left out

const BEFORE_ANY_DATE = '1900-01-01';

const sumOf = (items, valueOf) =>
  items.reduce((sum, item) => sum + valueOf(item), 0);

const changeOf = lines => sumOf(lines, ({change}) => change);

/** The account's balance, less its reserved days. */
export const countAvailableDays = ({broughtForward, lines, reserved}) =>
  broughtForward +
  changeOf(lines) -
  sumOf(reserved, span => span.factor * lengthOf(span));

const isCredit = ({kind}) => kind === 'credit' || kind === 'creditCorrection';
const isLapse = ({kind}) => kind === 'lapse' || kind === 'lapseUndone';

/** A twelfth of the year's credit a month, less a tenth of the unpaid days. One division keeps a half exact. */
const netCredit = (annualCredit, months, unpaidDays = 0) =>
  Math.max(Math.round((annualCredit * months * 10 - unpaidDays * 12) / 120), 0);

/** The first line of an account that a joining order opens. */
export function joiningLine(type, date, retirementDate) {
  const toDate = earlierOf(periodOf(type, date).toDate, retirementDate);
  const months = completedCalendarMonths(date, toDate);
  return {
    date,
    change: netCredit(termsOn(type, date).annualCredit, months),
    kind: 'opening',
    explanation: {code: 'joining', values: {toDate, months}},
  };
}

function creditFor({type, openedOn, retirementDate, unpaid}, period) {
  const {fromDate} = period;
  const {annualCredit, cutByUnpaidLeave} = termsOn(type, fromDate);
  if (fromDate <= openedOn || fromDate > retirementDate || !annualCredit) {
    return null;
  }
  // A yearly credit is given whole in the year of retiring.
  const isLast = period.months < 12 && retirementDate < period.toDate;
  const toDate = isLast ? retirementDate : period.toDate;
  const months = isLast
    ? completedCalendarMonths(fromDate, toDate)
    : period.months;
  const unpaidDays = cutByUnpaidLeave
    ? sumOf(unpaid, span => daysWithin(span, periodBefore(type, period)))
    : 0;
  return {
    days: netCredit(annualCredit, months, unpaidDays),
    explanation: {
      code: (isLast ? 'lastCredit' : 'credit') + (unpaidDays ? 'Cut' : ''),
      values: {fromDate, toDate, months, unpaidDays},
    },
  };
}

/** For each period, what is `left` of its days and the `lapse` that its limit takes from that. */
export function carryThrough(periods) {
  let carried = 0;
  return periods.map(({change, limit}) => {
    const left = carried + change;
    carried = Math.min(left, limit ?? left);
    return {left, lapse: left - carried};
  });
}

/**
 * The account as the rules say it should stand, period by period up to the one
 * that holds `lastDate`. Reserved days count as taken, so they don't lapse.
 */
export function workOutPeriods(account, lastDate) {
  const {type, openedOn, retirementDate, since, broughtForward = 0} = account;
  const periods = [];
  for (
    let period = periodOf(type, since > openedOn ? since : openedOn);
    period.fromDate <= lastDate;
    period = periodAfter(type, period)
  ) {
    // Leave from before the account opened is charged to its first period.
    const span = {
      fromDate: period.fromDate <= openedOn ? BEFORE_ANY_DATE : period.fromDate,
      toDate: period.toDate,
    };
    const lines = account.lines.filter(
      ({date}) => span.fromDate <= date && date <= span.toDate,
    );
    const credit = creditFor(account, period);
    // `broughtForward` still includes the days reserved before `since`.
    const reservedSpan =
      periods.length === 0 ? {...span, fromDate: BEFORE_ANY_DATE} : span;
    periods.push({
      fromDate: span.fromDate,
      toDate: span.toDate,
      lines,
      credit,
      limit: span.toDate > retirementDate ? null : carryLimit(type, period),
      change:
        (periods.length === 0 ? broughtForward : 0) +
        (credit?.days ?? 0) +
        changeOf(lines.filter(line => !isCredit(line) && !isLapse(line))) -
        sumOf(
          account.reserved,
          held => held.factor * daysWithin(held, reservedSpan),
        ),
    });
  }
  return carryThrough(periods).map((ending, index) =>
    Object.assign(periods[index], ending),
  );
}

function creditDue({fromDate, lines, credit}, retirementDate) {
  const written = lines.filter(isCredit);
  const change = (credit?.days ?? 0) - changeOf(written);
  // A credit cut to nothing is still written, to say why none came.
  const isFirst = credit && written.length === 0;
  return (
    (isFirst || change !== 0) && {
      date: fromDate,
      change,
      kind: isFirst ? 'credit' : 'creditCorrection',
      explanation: credit?.explanation ?? {
        code: 'afterRetirement',
        values: {toDate: retirementDate},
      },
    }
  );
}

function lapseDue({toDate, lines, limit, lapse}) {
  const change = -lapse - changeOf(lines.filter(isLapse));
  const cause = limit === 0 ? 'lapseUnused' : 'lapseOverLimit';
  return (
    change !== 0 && {
      date: toDate,
      change,
      kind: change < 0 ? 'lapse' : 'lapseUndone',
      explanation: {
        code: change < 0 ? cause : 'lapseUndone',
        values: {toDate, limit},
      },
    }
  );
}

/**
 * The credits and lapses that the ledger lacks by `today`: the difference between
 * what should stand and what does. So nothing is written twice, downtime is made
 * up, and leave decided late corrects the period that it fell in.
 */
export const linesDue = (account, today) =>
  workOutPeriods(account, today)
    .flatMap(period => [
      creditDue(period, account.retirementDate),
      period.toDate < today && lapseDue(period),
    ])
    .filter(Boolean);

/** The next credit and what will lapse before it, each as {date, days} or null. */
export function outlookOf(account, today) {
  const {type} = account;
  const {fromDate} = periodAfter(type, periodOf(type, today));
  const periods = workOutPeriods(account, fromDate);
  const [next, current] = [periods.at(-1), periods.at(-2)];
  return {
    nextCredit: next?.credit ? {date: fromDate, days: next.credit.days} : null,
    lapse: current?.lapse ? {date: current.toDate, days: current.lapse} : null,
  };
}
