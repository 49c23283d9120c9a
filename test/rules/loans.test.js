import assert from 'node:assert/strict';
import {test} from 'node:test';
import {shiftMonth} from '@sevabahi/rules/dates.js';
import {
  instalmentDue,
  planLoan,
  remainingSchedule,
  runsPastRetirement,
} from '@sevabahi/rules/loans.js';
import fc from 'fast-check';
import {anyDate, holdsForAll} from '../support/properties.js';

/** month → what a pay run takes, until nothing is left. */
function recover(amount, instalments, sanctionDate = '2027-01-31') {
  const loan = {
    ...planLoan({amount, instalments}, sanctionDate),
    outstanding: amount,
  };
  const taken = {};
  for (
    let month = loan.startMonth;
    loan.outstanding > 0;
    month = shiftMonth(month, 1)
  ) {
    taken[month] = instalmentDue(loan, month);
    loan.outstanding -= taken[month];
  }
  return taken;
}

test('₹10,000 over 3, sanctioned on 31 January, is recovered from February to April', () => {
  assert.deepEqual(recover(10_000, 3), {
    '2027-02': 3334,
    '2027-03': 3334,
    '2027-04': 3332,
  });
});

test('rounding up ends ₹1,000 over 120 early, and never below zero', () => {
  assert.deepEqual(Object.values(recover(1000, 120)), [
    ...Array(111).fill(9),
    1,
  ]);
});

test('recoveries sum to the principal, and follow the plan that the form showed', () => {
  holdsForAll(
    fc.oneof(fc.integer({min: 1, max: 2000}), fc.integer({min: 1, max: 1e8})),
    fc.integer({min: 1, max: 120}),
    anyDate(),
    (amount, instalments, date) => {
      const plan = planLoan({amount, instalments}, date);
      const taken = Object.entries(recover(amount, instalments, date));
      assert.equal(
        taken.reduce((sum, [, rupees]) => sum + rupees, 0),
        amount,
      );
      assert.ok(taken.length === plan.months && plan.months <= instalments);
      assert.deepEqual(taken.at(-1), [plan.finalMonth, plan.lastInstalment]);
    },
  );
});

test('an instalment in the month of retirement is still in service', () => {
  const plan = planLoan({amount: 300, instalments: 3}, '2027-01-07');
  assert.equal(runsPastRetirement(plan, '2027-04-30'), false);
  assert.equal(runsPastRetirement(plan, '2027-03-31'), true);
});

test('missed months move the final month on', () => {
  const loan = {
    startMonth: '2026-02',
    monthlyRecovery: 300,
    outstanding: 700,
    recoveries: [{kind: 'slip', month: '2026-02'}],
  };
  assert.equal(remainingSchedule(loan, '2026-02').finalMonth, '2026-05');
  assert.equal(remainingSchedule(loan, '2027-01').finalMonth, '2027-03');
});
