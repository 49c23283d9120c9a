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
  return {
    items,
    next: hasNext
      ? writeCursor(page.by.map(field => items.at(-1)[field]))
      : null,
  };
}

/** Selects a page of `select` as one row for `presentJsonPage`. `itemJson` is a `buildJsonObject` over its columns. */
export function selectJsonPage(select, itemJson, page) {
  const {by, limit} = page;
  const lastKeys = by.map(
    field => sql`(array_agg(${raw(toColumn(field))}))[${limit}]`,
  );
  return sql`
    select array_to_string((array_agg(${itemJson}))[:${limit}], ',') as items,
      case when count(*) > ${limit} then json_build_array(${join(lastKeys)}) end as cursor_keys
    from (${selectPage(select, page)}) page`;
}

/** The same {items, next} as `readPage` returns, as JsonText. */
export function presentJsonPage({items, cursorKeys}) {
  const next = cursorKeys && writeCursor(cursorKeys);
  return new JsonText(
    `{"items":[${items ?? ''}],"next":${JSON.stringify(next)}}`,
  );
}
