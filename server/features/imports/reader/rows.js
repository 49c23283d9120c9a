import {finished} from 'node:stream/promises';
import {setImmediate as letOthersRun} from 'node:timers/promises';
import {Refusal} from '@sevabahi/rules/Refusal.js';
import {Parser} from 'csv-parse';
import {CSV_OPTIONS, rowNumber} from './header.js';
import {tidyCell} from './text.js';

const SLICE_BYTES = 8 * 1024;
// Larger groups outlive V8's young generation and grow the heap. Smaller ones cost more round trips.
const GROUP_ROW_COUNT = 250;
const MAX_GROUP_BYTES = 256 * 1024;

const saysSomething = cell => /[\p{L}\p{N}]/u.test(cell);

/** Hands each row over while `info` still describes it. `on_record` would copy `info` for every row. */
class RowParser extends Parser {
  constructor(delimiter, onRow) {
    super({...CSV_OPTIONS, delimiter});
    this.onRow = onRow;
  }

  push(record) {
    return record ? this.onRow(record, this.info) : super.push(record);
  }
}

/**
 * Gives the rows below the header, in groups, each an array of {number, cells}.
 * Empty rows, ruled lines and repeats of the header are left out.
 */
export async function* readRows(pieces, header, mostRows) {
  const {separator, titles, before} = header;
  const known = Object.values(header.places);
  let rows = [];
  let count = 0;
  const parser = new RowParser(separator, (record, info) => {
    const cells = record.map(tidyCell);
    if (
      info.records > 1 &&
      cells.some(saysSomething) &&
      known.some(place => cells[place] !== titles[place])
    ) {
      rows.push({number: before.rows + rowNumber(info), cells});
    }
  }).resume();
  const ended = finished(parser).catch(() => {});

  function takeRows() {
    if (parser.errored) {
      throw new Refusal(
        parser.errored.code === 'CSV_MAX_RECORD_SIZE'
          ? 'import_row_too_long'
          : 'import_broken_quotes',
        {values: {row: before.rows + rowNumber(parser.info) + 1}},
      );
    }
    count += rows.length;
    if (count > mostRows) {
      throw new Refusal('import_too_many_rows', {
        values: {max: mostRows.toLocaleString('en-IN')},
      });
    }
    const taken = rows;
    rows = [];
    return taken;
  }

  // The parser measures each row against its first, and is slow when they differ.
  let start = before.bytes;
  let groupBytes = 0;
  for await (const piece of pieces) {
    for (; start < piece.length; start += SLICE_BYTES) {
      await letOthersRun();
      parser.write(piece.subarray(start, start + SLICE_BYTES));
      groupBytes += SLICE_BYTES;
      if (
        parser.errored ||
        rows.length >= GROUP_ROW_COUNT ||
        groupBytes >= MAX_GROUP_BYTES
      ) {
        groupBytes = 0;
        yield takeRows();
      }
    }
    start = 0;
  }
  parser.end();
  await ended;
  yield takeRows();
  if (count === 0) {
    throw new Refusal('import_no_rows');
  }
}
