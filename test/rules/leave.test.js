import assert from 'node:assert/strict';
import {test} from 'node:test';
import {addDays} from '@sevabahi/rules/dates.js';
import {assessLeave} from '@sevabahi/rules/leave.js';
import fc from 'fast-check';
import {holdsForAll} from '../support/properties.js';

const EL = {
  code: 'EL',
  accountCode: 'EL',
  debitFactor: 1,
  maxDaysAtATime: 180,
  maxDaysInCareer: null,
};

const standing = (available, heldSpans = []) => ({
  types: [EL],
  balances: [{leaveCode: 'EL', available}],
  heldSpans,
  periods: {},
  careerDays: {},
  joiningDate: '2005-07-01',
  retirementDate: '2040-01-31',
});

const span = (start, days) => ({
  fromDate: addDays('2027-02-01', start),
  toDate: addDays('2027-02-01', start + days - 1),
});
const length = fc.integer({min: 1, max: 20});

test('leave is refused exactly when it needs more than is available', () => {
  holdsForAll(length, fc.nat(20), (days, available) => {
    const {refusal, balanceAfter} = assessLeave(
      {leaveCode: 'EL', ...span(0, days)},
      standing(available),
    );
    assert.equal(balanceAfter, available - days);
    assert.equal(
      refusal?.code,
      days > available ? 'insufficient_balance' : undefined,
    );
  });
});

test('leave overlaps exactly when it shares a day', () => {
  holdsForAll(
    fc.nat(30),
    length,
    fc.nat(30),
    length,
    (start, days, heldStart, heldDays) => {
      const sharesADay = Array.from(
        {length: days},
        (_, day) => start + day,
      ).some(day => day >= heldStart && day < heldStart + heldDays);
      const {refusal} = assessLeave(
        {leaveCode: 'EL', ...span(start, days)},
        standing(99, [span(heldStart, heldDays)]),
      );
      assert.equal(refusal?.code, sharesADay ? 'leave_overlap' : undefined);
    },
  );
});

test('leave stays within service and within one spell’s limit', () => {
  const codeOf = (fromDate, toDate) =>
    assessLeave({leaveCode: 'EL', fromDate, toDate}, standing(300)).refusal
      ?.code;
  assert.equal(codeOf('2005-06-30', '2005-07-01'), 'leave_before_joining');
  assert.equal(codeOf('2040-01-31', '2040-02-01'), 'leave_after_retirement');
  assert.equal(codeOf('2027-01-01', '2027-06-29'), undefined);
  assert.equal(codeOf('2027-01-01', '2027-06-30'), 'leave_too_long');
});
