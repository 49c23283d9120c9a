import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  addDays,
  addMonths,
  countDays,
  dateAfter,
  endOfMonth,
  isDate,
  readTypedDate,
  toTypedDate,
} from '@sevabahi/rules/dates.js';
import {
  defaultRetirementDate,
  isPensionEligible,
} from '@sevabahi/rules/employees.js';
import fc from 'fast-check';
import moment from 'moment';
import {anyDate, holdsForAll} from '../support/properties.js';

test('counting days undoes adding them, and counts both ends', () => {
  holdsForAll(anyDate(), fc.nat(5000), (date, days) => {
    assert.equal(countDays(date, addDays(date, days)), days + 1);
  });
});

for (const [unit, add] of [
  ['days', addDays],
  ['months', addMonths],
]) {
  test(`adding ${unit} agrees with moment`, () => {
    const dates = fc.oneof(anyDate(), anyDate().map(endOfMonth));
    holdsForAll(dates, fc.integer({min: -800, max: 800}), (date, count) => {
      assert.equal(
        add(date, count),
        moment.utc(date).add(count, unit).format('YYYY-MM-DD'),
      );
    });
  });
}

test('adding days to an invalid date throws', () => {
  assert.throws(() => addDays('2027-13-01', 1), RangeError);
});

test('only real calendar dates are dates', () => {
  assert.ok(isDate('2024-02-29'));
  for (const text of [
    '2023-02-29',
    '2021-04-31',
    '2021-13-01',
    '2021-00-10',
    '2021-01-00',
    '2021-01-32',
    '2027-1-7',
    '0000-01-01',
    '2027-01-07T00:00',
    '',
    null,
    20270107,
  ]) {
    assert.equal(isDate(text), false, String(text));
  }
});

test('a typed date is read day first', () => {
  for (const typed of [
    '03/04/1998',
    '3-4-1998',
    '03.4.1998',
    '03041998',
    ' 1998-04-03 ',
  ]) {
    assert.equal(readTypedDate(typed), '1998-04-03', typed);
  }
  assert.equal(readTypedDate('03/04/98'), null);
  holdsForAll(anyDate(), date =>
    assert.equal(readTypedDate(toTypedDate(date)), date),
  );
});

test('today follows the server’s wall clock past midnight', () => {
  assert.equal(dateAfter('2027-03-02 23:59:00', 59_000), '2027-03-02');
  assert.equal(dateAfter('2027-03-02 23:59:00', 60_000), '2027-03-03');
});

test('retirement is at the end of the month in which 60 is reached', () => {
  assert.equal(defaultRetirementDate('1966-06-15'), '2026-06-30');
  assert.equal(defaultRetirementDate('1966-06-01'), '2026-05-31');
  assert.equal(defaultRetirementDate('1968-02-29'), '2028-02-29');
});

test('pension papers open 24 months before retirement', () => {
  assert.ok(isPensionEligible({retirementDate: '2029-01-31'}, '2027-01-31'));
  assert.ok(!isPensionEligible({retirementDate: '2029-01-31'}, '2027-01-30'));
});
