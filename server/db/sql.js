import pg from 'pg';
import sql, {empty, join, raw} from 'sql-template-tag';

export {empty, join, raw, sql};

function memoize(convert) {
  const results = new Map();
  return name => {
    if (!results.has(name)) {
      results.set(name, convert(name));
    }
    return results.get(name);
  };
}

// These two run for every column of every statement and result.
export const toColumn = memoize(field =>
  field.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`),
);

export const toField = memoize(column =>
  column.replace(/_([a-z])/g, (_, letter) => letter.toUpperCase()),
);

/** A column list, from field names that the code itself supplies. */
export const columns = (fields, table) =>
  raw(
    fields
      .map(field => (table ? `${table}.` : '') + toColumn(field))
      .join(', '),
  );

/** A camel-case alias, from a field name that the code itself supplies. */
const quoteField = field => raw(`"${field}"`);

/** A subquery's column aliases, which `to_json` uses as keys. */
export const aliasColumns = fields => join(fields.map(quoteField));

/** One of a few known strings, written into the statement so that a partial index can match it. */
export const quoteLiteral = value => raw(pg.escapeLiteral(value));

/** Selects one row with a field for each of `values`, field → SQL value, so that they share a round trip. */
export const selectValues = values =>
  sql`select ${join(Object.entries(values).map(([field, value]) => sql`${value} as ${quoteField(field)}`))}`;

/** One JSON value: the row of `select`, or null if it has none. */
export const selectRowAsJson = select =>
  sql`(select to_json(selected) from (${select}) selected)`;

/**
 * A WITH clause that runs `writes`, name → statement, in the statement that follows it, to save
 * their round trips. A falsy one is skipped. They share a snapshot, so none sees the rows of another.
 */
export const withWrites = writes =>
  join(
    Object.entries(writes)
      .filter(([, write]) => write)
      .map(([name, write]) => sql`${raw(toColumn(name))} as (${write})`),
    ', ',
    'with ',
  );

/** The fragment, only when there is a value to filter by. */
export const when = (value, fragment) => (value ? fragment : empty);

const givenEntries = record =>
  Object.entries(record).filter(([, value]) => value !== undefined);

/** `(columns) values (…)`. Undefined fields are left to the column's default. */
export function valuesOf(record) {
  const entries = givenEntries(record);
  return sql`(${columns(entries.map(([field]) => field))}) values (${join(entries.map(([, value]) => value))})`;
}

/** `column = value, …` for an update. Undefined fields stay as they are. */
export const assignments = record =>
  join(
    givenEntries(record).map(
      ([field, value]) => sql`${raw(toColumn(field))} = ${value}`,
    ),
  );

/** A LIKE pattern in which the user's % and _ are plain characters. */
export const containing = typed => `%${typed.replace(/[\\%_]/g, '\\$&')}%`;
