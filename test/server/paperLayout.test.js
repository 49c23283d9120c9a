import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {paragraph, table} from '../../server/documents/blocks.js';
import {PAGE} from '../../server/documents/look.js';
import {printPaper} from '../../server/documents/printPaper.js';
import {rupeesInWords} from '../../server/documents/rupeesInWords.js';
import {assertSays, readPdf} from '../support/documents.js';

const print = async (...blocks) =>
  readPdf(
    await printPaper(
      {
        settings: {governmentName: 'मध्य प्रदेश शासन'},
        now: new Date(0),
        today: '2027-01-07',
      },
      {title: 'Trial', officeName: 'Head Office', blocks},
    ),
  );

const COLUMNS = [{title: 'Narrow', width: 70}, {title: 'Wide'}];

test('a row taller than a page loses no word, and every page has the headings and its number', async () => {
  const words = Array.from({length: 3000}, (_, index) => `w${index}`);
  const {pages} = await print(
    table({columns: COLUMNS, rows: [['A', words.join(' ')]]}),
  );
  assert.ok(pages.length > 3);
  assert.deepEqual(pages.join(' ').match(/\bw\d+/g), words);
  for (const [index, page] of pages.entries()) {
    assertSays(
      page,
      'मध्य प्रदेश शासन',
      'Head Office',
      'Narrow Wide',
      `Page ${index + 1} of ${pages.length}`,
    );
  }
});

test('Hindi is shaped the same in a word that starts in Latin', async () => {
  const frame = (await print()).runs.map(({right}) => right);
  async function widthOf(word) {
    const {runs} = await print(paragraph(word));
    const edges = runs.filter(({text}) => text.trim()).map(({right}) => right);
    return Math.max(...edges.filter(edge => !frame.includes(edge))) - PAGE.left;
  }
  const apart = (await widthOf('Estt/')) + (await widthOf('क्षेत्रीय'));
  assert.ok(Math.abs((await widthOf('Estt/क्षेत्रीय')) - apart) < 0.1);
});

test('any text prints, and stays inside the margins', async () => {
  const devanagari = fc
    .integer({min: 0x900, max: 0x97f})
    .map(String.fromCodePoint);
  const unit = fc.oneof(
    {arbitrary: devanagari, weight: 6},
    fc.constantFrom(...' \n\t\r()\\W₹्\u200c\u200d'),
    fc.string({unit: 'grapheme', maxLength: 1}),
  );
  const texts = fc.sample(fc.string({unit, maxLength: 40, size: 'max'}), {
    seed: 1972,
    numRuns: 200,
  });
  const rows = [...texts, 'W'.repeat(500), '__proto__'].map(text => [
    text,
    text,
  ]);
  const {runs} = await print(table({columns: COLUMNS, rows}));
  assert.ok(runs.length > rows.length);
  assert.deepEqual(
    runs.filter(({right}) => right > PAGE.left + PAGE.width + 0.5),
    [],
  );
});

test('amounts are spelt in lakhs and crores', () => {
  for (const [amount, words] of [
    [0, 'zero'],
    [19, 'nineteen'],
    [90, 'ninety'],
    [1_001, 'one thousand one'],
    [478_500, 'four lakh seventy-eight thousand five hundred'],
    [100_000_000, 'ten crore'],
  ]) {
    assert.equal(rupeesInWords(amount), `Rupees ${words} only`);
  }
});
