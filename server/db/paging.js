import {form, text, wholeNumber} from '@sevabahi/rules/forms/fields.js';
import {Refusal} from '@sevabahi/rules/Refusal.js';
import {columns, empty, join, raw, sql, toColumn} from './sql.js';

/** The query string of a list: paging, and the list's own filters. */
export const listQuery = filters =>
  form({
    limit: wholeNumber(1, 200).nonNullable().default(50),
    after: text(2000),
    ...filters,
  });

const writeCursor = keys =>
  Buffer.from(JSON.stringify(keys)).toString('base64url');

function readCursor(cursor, length) {
  try {
    const keys = JSON.parse(Buffer.from(cursor, 'base64url'));
    if (keys.length === length) {
      return keys.map(String);
    }
  } catch {
    // Refused below, like a cursor from another list.
  }
  throw new Refusal('invalid_input', {
    problems: {after: {code: 'invalid_value'}},
  });
}

/**
 * One page of `select`, as {items, next}. The fields in `by` must order its rows
 * with no ties. A page starts from the last key seen, so a deep one costs no more.
 */
export async function readPage(
  db,
  select,
  {by, descending = false, limit, after},
) {
  const onward = after
    ? sql`where (${columns(by)}) ${raw(descending ? '<' : '>')} (${join(readCursor(after, by.length))})`
    : empty;
  const order = raw(
    by.map(field => toColumn(field) + (descending ? ' desc' : '')).join(', '),
  );
  const rows = await db.all(
    sql`select * from (${select}) listed ${onward} order by ${order} limit ${limit + 1}`,
  );
  const items = rows.slice(0, limit);
  const next =
    rows.length > limit
      ? writeCursor(by.map(field => items.at(-1)[field]))
      : null;
  return {items, next};
}
