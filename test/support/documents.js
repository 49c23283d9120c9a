import assert from 'node:assert/strict';
import {mkdirSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {getDocumentProxy} from 'unpdf';
import {addPaySlips} from '../../server/registers/paySlips.js';

/**
 * A PDF's `text`, its `pages`' texts, and its `runs` as {text, left, right}. Letters come in
 * the order in which they are drawn, so look only for Hindi that shaping does not reorder.
 */
export async function readPdf(bytes) {
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const pages = [];
  const runs = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const {items} = await (await pdf.getPage(number)).getTextContent();
    const text = items.map(({str, hasEOL}) => (hasEOL ? `${str} ` : str));
    pages.push(text.join('').replace(/\s+/g, ' '));
    for (const {str, transform, width} of items) {
      runs.push({text: str, left: transform[4], right: transform[4] + width});
    }
  }
  return {pages, runs, text: pages.join(' ')};
}

/** Fetches and reads a paper. With SCREENSHOTS set to a folder, it saves it there. */
export async function readPaper(person, url) {
  const {status, headers, body, bytes} = await person.send('GET', url);
  assert.equal(status, 200, body.message);
  assert.equal(headers['content-type'], 'application/pdf');
  if (process.env.SCREENSHOTS) {
    const [, name] = headers['content-disposition'].split('"');
    mkdirSync(process.env.SCREENSHOTS, {recursive: true});
    writeFileSync(join(process.env.SCREENSHOTS, name), bytes);
  }
  return readPdf(bytes);
}

// The reader guesses at spaces, and finds some inside Hindi words.
const unspaced = text => text.replaceAll(' ', '');

export function assertSays(text, ...phrases) {
  for (const phrase of phrases) {
    assert.ok(
      unspaced(text).includes(unspaced(phrase)),
      `"${phrase}" is not in: ${text}`,
    );
  }
}

export async function addSlip(world, employee) {
  const [slip] = await addPaySlips(world.context(), [
    {
      employeeId: employee.id,
      month: '2026-12',
      earnings: [
        {label: 'Basic pay', amount: 123_100},
        {label: 'यात्रा भत्ता', amount: 7200},
      ],
      deductions: [{label: 'Income tax', amount: 18_255}],
    },
  ]);
  return slip;
}
