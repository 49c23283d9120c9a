import assert from 'node:assert/strict';
import {test} from 'node:test';
import {addDays} from '@sevabahi/rules/dates.js';
import {
  completedCalendarMonths,
  lengthOf,
  periodOf,
  splitByPeriod,
} from '@sevabahi/rules/leavePeriods.js';
import {linesDue, outlookOf} from '@sevabahi/rules/leaveYear.js';
import fc from 'fast-check';
import {anyDate, holdsForAll} from '../support/properties.js';

const anyType = fc.record({
  annualCredit: fc.nat(40),
  creditsPerYear: fc.constantFrom(1, 2),
  maxAccumulation: fc.option(fc.nat(100)),
  lapsesYearly: fc.boolean(),
  cutByUnpaidLeave: fc.boolean(),
  earlierTerms: fc.constant([]),
});

const anyAccount = fc
  .tuple(
    anyType,
    anyDate('2020-01-01', '2021-12-31'),
    fc.nat(120),
    fc.nat(3000),
    fc.nat(400),
  )
  .map(([type, openedOn, change, daysToServe, unpaidDays]) => ({
    type,
    openedOn,
    retirementDate: addDays(openedOn, daysToServe),
    lines: [{date: openedOn, change, kind: 'opening'}],
    reserved: [],
    unpaid: [{fromDate: openedOn, toDate: addDays(openedOn, unpaidDays)}],
  }));

const laterDate = anyDate('2022-01-01', '2028-12-31');

const settled = (account, today) => ({
  ...account,
  lines: [...account.lines, ...linesDue(account, today)],
});

test('the ledger is the same however often it is settled on the way', () => {
  holdsForAll(
    anyAccount,
    fc.array(laterDate, {maxLength: 5}),
    (account, days) => {
      assert.deepEqual(
        [...days.sort(), '2029-01-01', '2029-01-01'].reduce(settled, account)
          .lines,
        settled(account, '2029-01-01').lines,
      );
    },
  );
});

test('a sum brought forward stands in for the lines before it', () => {
  holdsForAll(anyAccount, laterDate, (opened, day) => {
    const account = settled(opened, day);
    const since = `${day.slice(0, 4)}-01-01`;
    const shortened = {
      ...account,
      since,
      lines: account.lines.filter(({date}) => date >= since),
      broughtForward: account.lines
        .filter(({date}) => date < since)
        .reduce((sum, {change}) => sum + change, 0),
    };
    assert.deepEqual(
      linesDue(shortened, '2030-01-01'),
      linesDue(account, '2030-01-01'),
    );
  });
});

test('the outlook is what then happens', () => {
  holdsForAll(anyAccount, laterDate, (opened, today) => {
    const account = settled(opened, today);
    const lines = linesDue(
      account,
      addDays(periodOf(account.type, today).toDate, 1),
    );
    function written(wanted) {
      const line = lines.find(({kind}) => kind === wanted);
      return line ? {date: line.date, days: Math.abs(line.change)} : null;
    }
    assert.deepEqual(outlookOf(account, today), {
      nextCredit: written('credit'),
      lapse: written('lapse'),
    });
  });
});

test('splitting leave keeps every day, each part within one period', () => {
  holdsForAll(anyType, anyDate(), fc.nat(800), (type, fromDate, more) => {
    const parts = splitByPeriod(type, {
      fromDate,
      toDate: addDays(fromDate, more),
    });
    assert.equal(
      parts.reduce((sum, part) => sum + lengthOf(part), 0),
      more + 1,
    );
    for (const part of parts) {
      assert.deepEqual(
        periodOf(type, part.fromDate),
        periodOf(type, part.toDate),
      );
    }
  });
});

test('a month counts only when served from its first day to its last', () => {
  for (const [fromDate, toDate, months] of [
    ['2027-02-12', '2027-06-30', 4],
    ['2027-02-01', '2027-06-30', 5],
    ['2027-06-02', '2027-06-30', 0],
    ['2027-06-02', '2027-06-20', 0],
    ['2027-01-01', '2027-02-28', 2],
    ['2028-01-01', '2028-02-28', 1],
  ]) {
    assert.equal(completedCalendarMonths(fromDate, toDate), months);
  }
});
