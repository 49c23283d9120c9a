import assert from 'node:assert/strict';
import {test} from 'node:test';
import {addDays} from '@sevabahi/rules/dates.js';
import {basicPayHistory, valueOn} from '@sevabahi/rules/pay/history.js';
import {datesOf, calculateMonthlyPay} from '@sevabahi/rules/pay/monthlyPay.js';
import {buildSlip, standingIn} from '@sevabahi/rules/pay/payRun.js';
import {
  financialYearOf,
  netOf,
  slipRefusal,
} from '@sevabahi/rules/pay/slips.js';
import fc from 'fast-check';
import {anyDate, holdsForAll} from '../support/properties.js';

const MONTHS = ['2027-12', '2028-01', '2028-02', '2028-03'];
const termsOf = month => ({month, officeId: 'A', contributes: true});

const someDay = anyDate('2027-11-20', '2028-04-05');
const historyOf = value =>
  fc
    .tuple(
      value,
      fc.array(fc.record({fromDate: someDay, value}), {maxLength: 3}),
    )
    .map(([first, changes]) => [
      {fromDate: '2020-01-01', value: first},
      ...changes.sort((a, b) => a.fromDate.localeCompare(b.fromDate)),
    ]);
const percents = historyOf(
  fc.integer({min: 0, max: 6000}).map(value => value / 100),
);

const anyRates = fc.record({
  dearnessAllowance: percents,
  pensionContribution: historyOf(fc.constantFrom(10, 12)),
  houseRent: fc.record({A: percents, B: percents}),
});
const anyRecord = fc.record({
  joiningDate: anyDate('2027-11-01', '2027-12-31'),
  retirementDate: anyDate('2028-03-01', '2028-04-30'),
  basicPay: historyOf(fc.integer({min: 18_000, max: 250_000})),
  postings: historyOf(fc.constantFrom('A', 'B')),
  leave: fc.array(
    fc
      .tuple(someDay, fc.nat(45), fc.constantFrom(0, 50))
      .map(([fromDate, days, payPercent]) => ({
        fromDate,
        toDate: addDays(fromDate, days),
        payPercent,
      })),
    {maxLength: 2},
  ),
});

test('basic pay is the sum of each calendar day’s share', () => {
  holdsForAll(
    anyRecord,
    anyRates,
    fc.constantFrom(...MONTHS),
    (record, rates, month) => {
      const dates = datesOf(month);
      const earned = dates
        .filter(
          date => record.joiningDate <= date && date <= record.retirementDate,
        )
        .map(date => {
          const away = record.leave.filter(
            ({fromDate, toDate}) => fromDate <= date && date <= toDate,
          );
          return (
            valueOn(record.basicPay, date) *
            Math.min(100, ...away.map(span => span.payPercent))
          );
        })
        .reduce((sum, share) => sum + share, 0);
      assert.equal(
        calculateMonthlyPay(record, rates, termsOf(month)).amounts[0],
        Math.round(earned / (100 * dates.length)),
      );
    },
  );
});

test('however late the facts are known, slips add up to what they would have been', () => {
  // Large enough that no recovery takes a net below zero.
  const standingItems = [
    {kind: 'earning', label: 'Other', amount: 5e6, fromMonth: '2020-01'},
  ];
  function totalPaid(knownIn) {
    const posted = [];
    let total = 0;
    for (const [index, month] of MONTHS.entries()) {
      const [record, rates] = knownIn(index);
      const slip = buildSlip(
        {...record, standingItems, loans: [], posted},
        rates,
        termsOf(month),
      );
      assert.ok(
        [...slip.earnings, ...slip.deductions].every(
          ({amount}) => Number.isInteger(amount) && amount >= 0,
        ),
      );
      posted.push({...termsOf(month), drawn: slip.drawn});
      total += netOf(slip);
    }
    return total;
  }
  holdsForAll(
    fc.tuple(...MONTHS.map(() => fc.tuple(anyRecord, anyRates))),
    known =>
      assert.equal(
        totalPaid(index => known[index]),
        totalPaid(() => known.at(-1)),
      ),
  );
});

test('half a rupee rounds up, where floating point would round it down', () => {
  const since2020 = value => [{fromDate: '2020-01-01', value}];
  const record = {
    joiningDate: '2020-01-01',
    retirementDate: '2050-01-31',
    basicPay: since2020(25_025),
    postings: [],
    leave: [],
  };
  const rates = {
    dearnessAllowance: since2020(58),
    pensionContribution: since2020(10),
    houseRent: {},
  };
  assert.deepEqual(
    calculateMonthlyPay(record, rates, termsOf('2027-01')).amounts,
    [25_025, 14_515, 0, 3954],
  );
});

test('basic pay skips struck-out events, and the later of two on one date holds', () => {
  const event = (seq, effectiveDate, basicPay, struckOut) => ({
    seq,
    effectiveDate,
    details: {basicPay},
    struckOut,
  });
  const history = basicPayHistory([
    event(4, '2026-07-01', 42_000),
    event(1, '2026-07-01', 41_000),
    event(2, '2026-09-01', 90_000, true),
    event(5, '2026-10-01'),
    event(3, '2025-07-01', 40_000),
  ]);
  assert.deepEqual(
    ['2025-06-30', '2026-06-30', '2026-12-01'].map(date =>
      valueOn(history, date),
    ),
    [undefined, 40_000, 42_000],
  );
});

test('a later standing item of the same name takes the earlier one’s place', () => {
  const items = [
    {label: 'GPF', amount: 1000, fromMonth: '2026-04'},
    {label: 'gpf', amount: 2000, fromMonth: '2026-10', toMonth: '2026-12'},
  ];
  assert.deepEqual(
    ['2026-03', '2026-09', '2026-12', '2027-01'].map(month =>
      standingIn(items, month).map(({amount}) => amount),
    ),
    [[], [1000], [2000], []],
  );
});

test('a stated net must be earnings less deductions', () => {
  const slip = {earnings: [{amount: 50_000}], deductions: [{amount: 5500}]};
  assert.match(
    slipRefusal({...slip, net: 45_000}).message,
    /should be ₹44,500/,
  );
  assert.equal(slipRefusal({...slip, net: 44_500}), undefined);
});

test('the financial year turns in April', () => {
  assert.deepEqual(['2027-03', '2027-04'].map(financialYearOf), [2026, 2027]);
});
