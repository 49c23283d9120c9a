import assert from 'node:assert/strict';
import {test} from 'node:test';
import {addDays, addMonths} from '@sevabahi/rules/dates.js';
import {findGaps} from '@sevabahi/rules/pension/gaps.js';
import {findNonQualifying} from '@sevabahi/rules/pension/qualifyingService.js';
import {EVENT_TYPES, POSTING_TYPES} from '@sevabahi/rules/serviceBook.js';
import fc from 'fast-check';
import {holdsForAll} from '../support/properties.js';

const EMPLOYEE = {
  joiningDate: '2000-01-01',
  recordedOn: '2004-12-31',
  retirementDate: '2030-06-30',
};

const event = (type, effectiveDate, details = {}, fields) => ({
  type,
  effectiveDate,
  details,
  ...fields,
});
const spans = periods =>
  periods.map(({fromDate, toDate}) => `${fromDate} ${toDate}`);
const gapsWith = (...events) => spans(findGaps(EMPLOYEE, events, 18));

test('an empty book is one gap, which ends when the record was made or service ended', () => {
  assert.deepEqual(gapsWith(), ['2000-01-01 2004-12-31']);
  const gapsOf = dates => spans(findGaps({...EMPLOYEE, ...dates}, [], 18));
  assert.deepEqual(gapsOf({retirementDate: '2003-05-31'}), [
    '2000-01-01 2003-05-31',
  ]);
  assert.deepEqual(gapsOf({recordedOn: '1999-12-31'}), []);
});

test('a posting or pay revision with no end covers 18 months', () => {
  assert.deepEqual(
    gapsWith(
      event('joining', '2000-01-01'),
      event('payRevision', '2001-07-02'),
    ),
    ['2001-07-01 2001-07-01', '2003-01-02 2004-12-31'],
  );
});

test('a pay revision covers nothing past the end of its posting', () => {
  assert.deepEqual(
    gapsWith(
      event('joining', '2000-01-01', {toDate: '2003-09-30'}),
      event('payRevision', '2003-07-01'),
    ),
    ['2003-10-01 2004-12-31'],
  );
});

test('loans, struck-out events and unreadable ends cover nothing', () => {
  const whole = {toDate: '2004-12-31'};
  assert.deepEqual(
    gapsWith(
      event('loan', '2000-01-01', whole),
      event('joining', '2000-01-01', whole, {struckOut: true}),
      event('other', '2000-01-01', {toDate: 'until further orders'}),
    ),
    gapsWith(),
  );
});

test('the gaps are the days that a day-by-day count finds uncovered', () => {
  const DAYS = Array.from({length: 500}, (_, index) =>
    addDays('2023-10-01', index),
  );
  const anyDay = fc.noBias(fc.constantFrom(...DAYS));
  const anyEvent = fc
    .tuple(
      fc.constantFrom(...EVENT_TYPES, 'payRevision', 'payRevision'),
      anyDay,
      fc.option(fc.nat(120), {freq: 2}),
      fc.nat(5),
    )
    .map(([type, from, days, luck]) =>
      event(type, from, days === null ? {} : {toDate: addDays(from, days)}, {
        struckOut: luck === 3,
      }),
    );

  function coverOf({type, effectiveDate: from, details}, events, months) {
    if (details.toDate) {
      return day => type !== 'loan' && from <= day && day <= details.toDate;
    }
    const lapses = addMonths(from, months);
    const isHeld = (posting, day) =>
      posting.effectiveDate <= day && !(posting.details.toDate < day);
    const held = events.filter(
      other => POSTING_TYPES.includes(other.type) && isHeld(other, from),
    );
    const current = held.filter(one =>
      held.every(other => other.effectiveDate <= one.effectiveDate),
    );
    return day =>
      from <= day &&
      day < lapses &&
      (type === 'payRevision'
        ? current.length === 0 || current.some(one => isHeld(one, day))
        : POSTING_TYPES.includes(type));
  }

  holdsForAll(
    fc.tuple(anyDay, anyDay),
    fc.array(anyEvent, {maxLength: 16, size: 'max'}),
    fc.integer({min: 1, max: 4}),
    (ends, events, months) => {
      const [joiningDate, recordedOn] = [...ends].sort();
      const standing = events.filter(({struckOut}) => !struckOut);
      const covers = standing.map(one => coverOf(one, standing, months));
      const runs = [];
      DAYS.forEach((day, index) => {
        if (
          joiningDate <= day &&
          day <= recordedOn &&
          !covers.some(isCovered => isCovered(day))
        ) {
          if (index > 0 && runs.at(-1)?.toDate === DAYS[index - 1]) {
            runs.at(-1).toDate = day;
          } else {
            runs.push({fromDate: day, toDate: day});
          }
        }
      });
      assert.deepEqual(
        findGaps({...EMPLOYEE, joiningDate, recordedOn}, events, months),
        runs,
      );
    },
  );
});

test('extraordinary leave does not qualify, unless medical or given back', () => {
  const leave = (from, toDate, details, sourceRef) =>
    event('leave', from, {leaveCode: 'EOL', toDate, ...details}, {sourceRef});
  assert.deepEqual(
    spans(
      findNonQualifying(EMPLOYEE, [
        leave('2001-01-01', '2001-03-31', {qualifying: true}),
        leave('2002-01-01', '2002-03-31', {leaveCode: 'EL'}),
        leave('2003-01-01', '2003-06-30', {}, 'first'),
        leave('2003-02-01', '2003-06-30', {
          kind: 'leaveGivenBack',
          leaveApplicationId: 'first',
        }),
        leave('2003-05-01', '2003-05-10', {qualifying: false}, 'second'),
      ]),
    ),
    ['2003-01-01 2003-01-31', '2003-05-01 2003-05-10'],
  );
});

test('a day that does not qualify is lost once, and only within service', () => {
  const absent = (from, toDate) =>
    event('other', from, {toDate, qualifying: false});
  assert.deepEqual(
    spans(
      findNonQualifying(EMPLOYEE, [
        absent('1999-01-01', '2000-06-30'),
        absent('2000-03-01', '2000-09-30'),
      ]),
    ),
    ['2000-01-01 2000-09-30'],
  );
});
