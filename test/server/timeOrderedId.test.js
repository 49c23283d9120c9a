import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createTimeOrderedId} from '../../server/db/createTimeOrderedId.js';

// The instant of the example in RFC 9562, appendix A.6.
const INSTANT = new Date('2022-02-22T19:22:22Z');

test('an id holds its instant, version 7 and the RFC variant', () => {
  assert.match(
    createTimeOrderedId(INSTANT),
    /^017f22e2-79b0-7[0-9a-f]{3}-[89ab][0-9a-f]{3}-[0-9a-f]{12}$/,
  );
});

test('ids of one instant differ', () => {
  const ids = Array.from({length: 1000}, () => createTimeOrderedId(INSTANT));
  assert.equal(new Set(ids).size, ids.length);
});
