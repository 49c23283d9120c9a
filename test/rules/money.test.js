import assert from 'node:assert/strict';
import {test} from 'node:test';
import {formatRupees} from '@sevabahi/rules/money.js';
import fc from 'fast-check';
import {holdsForAll} from '../support/properties.js';

test('rupees are grouped in lakhs and crores', () => {
  assert.equal(formatRupees(-123100), '−₹1,23,100');
  holdsForAll(fc.nat(), amount =>
    assert.equal(formatRupees(amount), `₹${amount.toLocaleString('en-IN')}`),
  );
});
