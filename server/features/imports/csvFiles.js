import {Readable} from 'node:stream';
import {stringify} from 'csv-stringify/sync';
import {listErrorRows} from './errorRows.js';
import {KINDS} from './kinds/index.js';
import {ERROR_COLUMNS} from './reader/header.js';

const PAGE_ROWS = 1000;

// Without the byte-order mark, Excel garbles Hindi.
const toCsv = (rows, {first = false} = {}) =>
  stringify(rows, {
    bom: first,
    escape_formulas: true,
    record_delimiter: 'windows',
    quoted_match: /[\n;\t]/,
  });

function sendCsv(reply, name, body) {
  reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', `attachment; filename="${name}.csv"`);
  return body;
}

/** Only the header: an example row left in by mistake would be imported. */
export const sendTemplate = (reply, kind) =>
  sendCsv(
    reply,
    `${kind}-template`,
    toCsv([Object.keys(KINDS[kind].columns)], {first: true}),
  );

async function* errorLines(context, batch) {
  const {titles} = batch.header;
  // A file of error rows that was sent again has the reasons of its first time too.
  const own = cells =>
    cells.filter((_, place) => !ERROR_COLUMNS.includes(titles[place]));
  yield toCsv([[...ERROR_COLUMNS, ...own(titles)]], {first: true});
  let after;
  do {
    const {items, next} = await listErrorRows(context, batch, {
      withCells: true,
      limit: PAGE_ROWS,
      after,
    });
    yield toCsv(
      items.map(({row, message, cells}) => [row, message, ...own(cells)]),
    );
    after = next;
  } while (after);
}

export const sendErrorRows = (context, reply, batch) =>
  sendCsv(
    reply,
    `${batch.kind}-error-rows`,
    Readable.from(errorLines(context, batch), {objectMode: false}),
  );
