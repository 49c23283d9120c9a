import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {addPaySlips} from '../../server/registers/paySlips.js';

export const pdfToText = (bytes, mode = '-raw') =>
  execFileSync('pdftotext', [mode, '-', '-'], {
    input: bytes,
    encoding: 'utf8',
    maxBuffer: Infinity,
  });

/** Each page's text, with every run of white space as one space. */
export const pagesOf = bytes =>
  pdfToText(bytes)
    .split('\f')
    .slice(0, -1)
    .map(page => page.replace(/\s+/g, ' '));

/** Fetches a paper as {bytes, pages, text}. With SCREENSHOTS set to a folder, it saves it there. */
export async function readPaper(person, url) {
  const {status, headers, body, bytes} = await person.send('GET', url);
  assert.equal(status, 200, body.message);
  assert.equal(headers['content-type'], 'application/pdf');
  if (process.env.SCREENSHOTS) {
    const [, name] = headers['content-disposition'].split('"');
    writeFileSync(join(process.env.SCREENSHOTS, name), bytes);
  }
  const pages = pagesOf(bytes);
  return {bytes, pages, text: pages.join(' ')};
}

export function assertSays(text, ...phrases) {
  for (const phrase of phrases) {
    assert.ok(text.includes(phrase), `"${phrase}" is not in: ${text}`);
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
