import {isMonth} from '../dates.js';
import {STANDING_KINDS} from '../pay/slips.js';
import {highestPercentOf, RATES} from '../rates.js';
import {payLines} from '../texts/salary.js';
import {
  choice,
  date,
  form,
  id,
  listOf,
  month,
  number,
  rule,
  rupees,
  text,
} from './fields.js';

export const MOST_SLIP_LINES = 60;

const percent = max =>
  number(0, max).test(
    rule('too_many_decimals', value => Number(value.toFixed(2)) === value),
  );

export const rateForm = form({
  name: choice(Object.keys(RATES)).required(),
  fromDate: date().required(),
  value: number(0, Infinity).when('name', ([name]) =>
    (typeof name === 'string' && RATES[name] === 'percent'
      ? percent(highestPercentOf(name))
      : rupees(0)
    ).required(),
  ),
});

export const houseRentForm = form({
  fromDate: date().required(),
  value: percent(100).required(),
});

export const standingItemForm = form({
  kind: choice(STANDING_KINDS).required(),
  label: text(80).required(),
  amount: rupees().required(),
  fromMonth: month().required(),
  toMonth: month().test(
    rule(
      'end_month_before_start',
      (toMonth, {fromMonth}) => !isMonth(fromMonth) || fromMonth <= toMonth,
    ),
  ),
});

export const standingItemEditForm = standingItemForm.partial();

export const payRunForm = form({month: month().required(), officeId: id()});

const line = form({
  code: choice(Object.keys(payLines)),
  label: text(80).required(),
  amount: rupees(0).required(),
});

export const slipCorrectionForm = form({
  earnings: listOf(line, MOST_SLIP_LINES).required(),
  deductions: listOf(line.shape({loanId: id()}), MOST_SLIP_LINES).required(),
  net: rupees(0),
  reason: text(500).required(),
});
