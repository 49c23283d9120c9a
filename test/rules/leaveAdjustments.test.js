import assert from 'node:assert/strict';
import {test} from 'node:test';
import {addDays} from '@sevabahi/rules/dates.js';
import {getServiceDateAdjustments} from '@sevabahi/rules/leaveAdjustments.js';
import {joiningLine, linesDue} from '@sevabahi/rules/leaveYear.js';
import fc from 'fast-check';
import {anyDate, holdsForAll} from '../support/properties.js';

const TODAY = '2027-12-31';
const RETIREMENT_DATE = '2060-01-31';

const anyType = fc.constantFrom(
  {annualCredit: 30, creditsPerYear: 2, maxAccumulation: 300, earlierTerms: []},
  {
    annualCredit: 20,
    creditsPerYear: 2,
    maxAccumulation: null,
    earlierTerms: [],
  },
  {annualCredit: 8, creditsPerYear: 1, lapsesYearly: true, earlierTerms: []},
);
const anyJoiningDate = anyDate('2026-01-01', '2027-06-30');
const anyDayOffset = fc.integer({min: -180, max: 180});

const openAccount = (type, joinedOn) => ({
  type,
  openedOn: joinedOn,
  retirementDate: RETIREMENT_DATE,
  lines: [joiningLine(type, joinedOn, RETIREMENT_DATE)],
  reserved: [],
  unpaid: [],
  sanctionedLeave: [],
});

function reconcileAccount(account, joinedOn) {
  account.lines.push(...getServiceDateAdjustments(account, [joinedOn]));
  account.lines.push(...linesDue(account, TODAY));
  return account;
}

const getBalance = ({lines}) =>
  lines.reduce((sum, {change}) => sum + change, 0);

test('after any corrections of the joining date, the balance is that of an account opened on the last date', () => {
  holdsForAll(
    anyType,
    anyJoiningDate,
    fc.array(anyDayOffset, {minLength: 1, maxLength: 3}),
    (type, openedOn, dayOffsets) => {
      const dates = dayOffsets.map(offset => addDays(openedOn, offset));
      const actual = dates.reduce(
        reconcileAccount,
        openAccount(type, openedOn),
      );
      const expected = reconcileAccount(
        openAccount(type, dates.at(-1)),
        dates.at(-1),
      );
      assert.equal(getBalance(actual), getBalance(expected));
    },
  );
});

test('a reconciled account needs no further adjustment', () => {
  holdsForAll(
    anyType,
    anyJoiningDate,
    anyDayOffset,
    (type, openedOn, dayOffset) => {
      const joinedOn = addDays(openedOn, dayOffset);
      const account = reconcileAccount(openAccount(type, openedOn), joinedOn);
      assert.deepEqual(getServiceDateAdjustments(account, [joinedOn]), []);
    },
  );
});
