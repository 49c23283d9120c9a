import {join, quoteLiteral, raw, sql, toColumn} from './sql.js';

// PostgreSQL writes the JSON of the longest lists, so that Node neither parses nor serializes their rows.
// `concat` costs half of what `row_to_json` does, which looks up each column's type for every row.

/** A response body that is already serialized. */
export class JsonText {
  constructor(text) {
    this.text = text;
  }
}

/** For each encoding, the arguments of `concat` that write a column as JSON. */
const ENCODERS = {
  // Any column. This is the only encoding for users' text and for nullable columns.
  escaped: column => sql`coalesce(to_json(${column}), 'null')`,
  // A uuid, a date or a keyword of ours, none of which needs escaping.
  quoted: column => sql`'"', ${column}, '"'`,
  // An integer, a boolean or jsonb, whose text is JSON.
  literal: column => sql`${column}::text`,
  // A numeric, without trailing zeros.
  decimal: column => sql`trim_scale(${column})`,
  // In the format of Date#toJSON.
  instant: column =>
    sql`'"', to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'), '"'`,
};

/**
 * An SQL value: the text of a JSON object. `encodings` maps each field to a key of ENCODERS.
 * `mergedField` optionally names a non-empty jsonb object whose members are added.
 */
export function buildJsonObject(encodings, mergedField) {
  const members = Object.entries(encodings).map(([field, encoding], index) => {
    const key = quoteLiteral(`${index === 0 ? '{' : ','}"${field}":`);
    return sql`${key}, ${ENCODERS[encoding](raw(toColumn(field)))}`;
  });
  const ending = mergedField
    ? sql`',', right(${raw(toColumn(mergedField))}::text, -1)`
    : sql`'}'`;
  return sql`concat(${join(members)}, ${ending})`;
}
