import {pipeline} from 'node:stream/promises';
import {from as copyFrom} from 'pg-copy-streams';
import {toColumn} from './sql.js';

const PIECE_LENGTH = 64 * 1024;
const SPECIAL = /[\\\t\n\r]/;
const EVERY_SPECIAL = new RegExp(SPECIAL, 'g');
const ESCAPES = {'\\': '\\\\', '\t': '\\t', '\n': '\\n', '\r': '\\r'};
const escape = character => ESCAPES[character];

function toCopyText(value) {
  if (value == null) {
    return '\\N';
  }
  if (value instanceof Date) {
    return value.toISOString();
  }
  const text = typeof value === 'object' ? JSON.stringify(value) : `${value}`;
  return SPECIAL.test(text) ? text.replace(EVERY_SPECIAL, escape) : text;
}

function* piecesOf(records, fields, shared) {
  const ending = `${shared.map(value => `\t${toCopyText(value)}`).join('')}\n`;
  let piece = '';
  for (const record of records) {
    piece += fields.map(field => toCopyText(record[field])).join('\t') + ending;
    if (piece.length >= PIECE_LENGTH) {
      yield piece;
      piece = '';
    }
  }
  if (piece) {
    yield piece;
  }
}

/**
 * Loads the `fields` of each of `records` (any iterable) with one COPY, and gives
 * how many they were. `shared` holds the fields that every row has alike. Objects
 * and arrays go in as JSON. `db` must be a transaction.
 */
export async function copyRows(db, table, fields, records, shared = {}) {
  const names = [...fields, ...Object.keys(shared)].map(toColumn).join(', ');
  const copy = db.client.query(copyFrom(`copy ${table} (${names}) from stdin`));
  await pipeline(piecesOf(records, fields, Object.values(shared)), copy);
  return copy.rowCount;
}
