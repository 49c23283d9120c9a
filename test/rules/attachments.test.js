import assert from 'node:assert/strict';
import {test} from 'node:test';
import {judgeFile} from '@sevabahi/rules/attachments.js';
import fc from 'fast-check';
import {holdsForAll} from '../support/properties.js';

const nameOf = (name, start = '%PDF-1.7') =>
  judgeFile({name, start, sizeBytes: 9}).name;

test('a name keeps its words, and ends as its bytes say', () => {
  assert.equal(nameOf('bill ₹500 100%.pdf'), 'bill ₹500 100%.pdf');
  assert.equal(nameOf('Order of 1.4.2026'), 'Order of 1.4.2026.pdf');
  assert.equal(nameOf('../run.exe'), '.. run.pdf');
  assert.equal(nameOf(null), 'attachment.pdf');
  assert.equal(nameOf('IMG.heic', '\xff\xd8\xff'), 'IMG.jpg');
  assert.equal(nameOf('IMG.JPEG', '\xff\xd8\xff'), 'IMG.JPEG');
});

test('any name becomes one that a phone can save, and that the server leaves as the app made it', () => {
  holdsForAll(
    fc.string({unit: 'binary', maxLength: 300, size: 'max'}),
    given => {
      const name = nameOf(given);
      assert.match(name, /^[^\\/\r\n]+\.pdf$/i);
      assert.ok(Buffer.byteLength(name) <= 255);
      assert.equal(nameOf(name), name);
    },
  );
});
