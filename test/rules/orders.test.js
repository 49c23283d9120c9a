import assert from 'node:assert/strict';
import {test} from 'node:test';
import {addDays} from '@sevabahi/rules/dates.js';
import {followBook, nextDueDay} from '@sevabahi/rules/orders.js';
import {shownDetails} from '@sevabahi/rules/serviceBook.js';
import fc from 'fast-check';
import {holdsForAll} from '../support/properties.js';

const START = '2027-01-07';

const step = fc.record({
  action: fc.constantFrom('add', 'add', 'rename', 'redate', 'strike', 'wait'),
  which: fc.nat(20),
  days: fc.integer({min: -6, max: 6}),
  designation: fc.constantFrom('Entered', 'Clerk', 'Head Clerk', undefined),
});

/** One employee's book, kept as the server keeps it. */
function openBook() {
  const state = {today: START, book: [], employee: {designation: 'Entered'}};
  state.write = event => {
    const {today, book: before, employee} = state;
    const after = [
      ...before.filter(({id}) => id !== event.id),
      {...event, dueOn: nextDueDay(event, today)},
    ].sort(
      (a, b) => a.effectiveDate.localeCompare(b.effectiveDate) || a.id - b.id,
    );
    const {changes, enteredValues} = followBook(employee, {
      before,
      after,
      changedId: event.id,
      today,
    });
    Object.assign(employee, changes, {enteredValues});
    state.book = after;
  };
  return state;
}

function take(state, {action, which, days, designation}) {
  const {book, today, write} = state;
  const [effectiveDate, details] = [addDays(today, days), {designation}];
  const event = book[which % book.length];
  if (action === 'wait') {
    state.today = addDays(today, Math.abs(days));
    book.filter(({dueOn}) => dueOn <= state.today).forEach(write);
  } else if (action === 'add') {
    write({
      id: book.length,
      type: 'transfer',
      source: 'live',
      effectiveDate,
      details,
    });
  } else if (event && !event.struckOut) {
    write({
      ...event,
      ...{
        rename: {details},
        redate: {effectiveDate},
        strike: {struckOut: true},
      }[action],
    });
  }
}

test('after any orders and corrections, the record says what the latest order in force says', () => {
  holdsForAll(fc.array(step, {minLength: 10, maxLength: 30}), steps => {
    const state = openBook();
    for (const next of steps) {
      take(state, next);
      const inForce = state.book
        .filter(
          ({struckOut, effectiveDate}) =>
            !struckOut && effectiveDate <= state.today,
        )
        .flatMap(({details}) => details.designation ?? []);
      assert.equal(state.employee.designation, inForce.at(-1) ?? 'Entered');
    }
  });
});

test('a legacy event’s own columns are shown as text, and ids are not shown', () => {
  const details = {
    Page: 12,
    amount: 'two lakh',
    basicPay: 900,
    postId: 'a',
    Awards: ['Medal', {year: 1999}],
  };
  assert.deepEqual(
    shownDetails({details}).map(({name, value, format}) => [
      name,
      value,
      format,
    ]),
    [
      ['basicPay', 900, 'rupees'],
      ['amount', 'two lakh', 'text'],
      ['Page', '12', 'text'],
      ['Awards', 'Medal, 1999', 'text'],
    ],
  );
});
