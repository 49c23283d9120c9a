import assert from 'node:assert/strict';
import {test} from 'node:test';
import {MINUTE_MS} from '@sevabahi/rules/dates.js';
import {IMPORT_KINDS} from '@sevabahi/rules/imports.js';
import {parse} from 'csv-parse/sync';
import {stringify} from 'csv-stringify/sync';
import fc from 'fast-check';
import {importCsv, sampleFile, tryImport} from '../support/imports.js';
import {findFailedChecks} from '../support/recordsCheck.js';
import {createWorld} from '../support/world.js';

const FILES_PER_KIND = Number(process.env.CSV_FILE_COUNT || 80);

const anyCell = fc.oneof(
  fc.constantFrom(
    '',
    ' ',
    '-',
    'N.A.',
    'Till date',
    '"',
    '\\',
    '\\N',
    '\\.',
    '\t',
    '\r\n',
    'a\u0000b',
    '=1+1',
    '__proto__',
    'constructor',
    '0',
    '-1',
    '0.5',
    '1e308',
    '4.51E+03',
    '2147483648',
    '9'.repeat(30),
    '₹',
    '29/02/2023',
    '00/00/00',
    '0000-01-01',
    '1900-01-01',
    '9999-12-31',
    '2027-13',
    '9999-12',
    '{',
    '[]',
    'null',
    '{"postId": "x"}',
    '{"toDate": 5, "basicPay": "x"}',
    '{"a": "\\u0000"}',
    '{"a": "\\ud800"}',
    'x'.repeat(5000),
  ),
  fc.oneof(fc.string({unit: 'binary'}), fc.json({maxDepth: 2})),
);

/** A valid file in which a few cells, header cells included, are replaced. */
function anyCellEdits(file) {
  const rows = parse(file, {bom: true, relaxColumnCount: true});
  const anyEdit = fc.tuple(
    fc.nat(rows.length - 1),
    fc.nat(rows.at(-1).length - 1),
    anyCell,
  );
  return fc.array(anyEdit, {minLength: 1, maxLength: 5}).map(edits => {
    const editedRows = structuredClone(rows);
    for (const [rowIndex, columnIndex, cell] of edits) {
      editedRows[rowIndex][columnIndex] = cell;
    }
    return stringify(editedRows);
  });
}

/** A valid file in which one range of bytes is replaced. */
function anyByteEdit(file) {
  const bytes = Buffer.from(file);
  const anyInsertion = fc.oneof(anyCell, fc.uint8Array());
  return fc
    .tuple(fc.nat(bytes.length), fc.nat(40), anyInsertion)
    .map(([start, length, insertion]) =>
      Buffer.concat([
        bytes.subarray(0, start),
        Buffer.from(insertion),
        bytes.subarray(start + length),
      ]),
    );
}

const anyDamagedFile = file =>
  fc.oneof(
    {weight: 6, arbitrary: anyCellEdits(file)},
    {weight: 3, arbitrary: anyByteEdit(file)},
    {weight: 1, arbitrary: fc.uint8Array().map(bytes => Buffer.from(bytes))},
  );

for (const [kindIndex, kind] of IMPORT_KINDS.entries()) {
  test(`no damaged file of ${kind} causes a server error or inconsistent records`, async () => {
    const world = await createWorld();
    for (const earlierKind of IMPORT_KINDS.slice(0, kindIndex)) {
      await importCsv(world.admin, sampleFile(earlierKind), {
        kind: earlierKind,
      });
    }
    const files = fc.sample(anyDamagedFile(sampleFile(kind)), {
      seed: 1972,
      numRuns: FILES_PER_KIND,
      unbiased: true,
    });
    for (const file of files) {
      // Keeps the requests under the import rate limit.
      world.clock.advance(MINUTE_MS);
      const {status} = await tryImport(world.admin, file, {kind});
      assert.ok(status < 500, `${status} for ${JSON.stringify(String(file))}`);
    }
    assert.deepEqual(await findFailedChecks(world), []);
  });
}
