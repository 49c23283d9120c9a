import {form, text, wholeNumber} from '@sevabahi/rules/forms/fields.js';
import {Refusal} from '@sevabahi/rules/Refusal.js';
import {JsonText} from './jsonText.js';
import {columns, empty, join, raw, sql, toColumn} from './sql.js';

/** The query string of a list: paging, and the list's own filters. */
export const listQuery = filters =>
  form({
    limit: wholeNumber(1, 200).nonNullable().default(50),
    after: text(2000),
    ...filters,
  });

const writeCursor = (row, by) =>
  Buffer.from(JSON.stringify(by.map(field => row[field]))).toString(
    'base64url',
  );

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

/** Selects one row more than `limit`, which shows whether another page follows. */
export function selectPage(select, {by, descending = false, limit, after}) {
  const onward = after
    ? sql`where (${columns(by)}) ${raw(descending ? '<' : '>')} (${join(readCursor(after, by.length))})`
    : empty;
  const order = raw(
    by.map(field => toColumn(field) + (descending ? ' desc' : '')).join(', '),
  );
  return sql`select * from (${select}) listed ${onward} order by ${order} limit ${limit + 1}`;
}

/**
 * One page of `select`, as {items, next}. The fields in `page.by` must order its rows
 * with no ties. A page starts from the last key seen, so a deep one costs no more.
 */
export async function readPage(db, select, page) {
  const rows = await db.all(selectPage(select, page));
  const items = rows.slice(0, page.limit);
  const hasNext = rows.length > page.limit;
  return {items, next: hasNext ? writeCursor(items.at(-1), page.by) : null};
}

/** Like `readPage`, but as JsonText. `itemJson` is a `buildJsonObject` over the columns of `select`. */
export async function readJsonPage(db, select, itemJson, page) {
  const {by, limit} = page;
  const lastKeys = by
    .map(field => raw(toColumn(field)))
    .map(column => sql`(array_agg(${column}))[${limit}] as ${column}`);
  const row = await db.one(sql`
    select array_to_string((array_agg(${itemJson}))[:${limit}], ',') as items,
      count(*) > ${limit} as has_next, ${join(lastKeys)}
    from (${selectPage(select, page)}) page`);
  const next = row.hasNext ? writeCursor(row, by) : null;
  return new JsonText(
    `{"items":[${row.items ?? ''}],"next":${JSON.stringify(next)}}`,
  );
}
