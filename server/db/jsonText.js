import {join, quoteLiteral, raw, sql, toColumn} from './sql.js';

// PostgreSQL writes the JSON of the longest lists, so that Node neither parses nor serializes their rows.
// `concat` costs half of what `row_to_json` does, which looks up each column's type for every row.

/** A response body that is already serialized. */
export class JsonText {
  constructor(text) {
    this.text = text;
  }
}

/** For each encoding, the SQL value that writes a column as JSON, and whether it still lacks its quotes. */
const ENCODINGS = {
  // Any column. This is the only encoding for users' text and for nullable columns.
  escaped: {encode: column => sql`coalesce(to_json(${column}), 'null')`},
  // A uuid, a date or a keyword of ours, none of which needs escaping.
  quoted: {encode: column => column, needsQuotes: true},
  // An integer, a boolean or jsonb, whose text is JSON.
  literal: {encode: column => sql`${column}::text`},
  // A numeric, without trailing zeros.
  decimal: {encode: column => sql`trim_scale(${column})`},
  // In the format of Date#toJSON.
  instant: {
    encode: column =>
      sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`,
    needsQuotes: true,
  },
};

/**
 * An SQL value: the text of a JSON object. `encodings` maps each field to a key of ENCODINGS.
 * `mergedField` optionally names a non-empty JSON object whose members are added.
 */
export function buildJsonObject(encodings, mergedField) {
  const parts = [];
  // The quote that ends the previous value shares one literal with the next key.
  let closingQuote = '';
  for (const [field, encoding] of Object.entries(encodings)) {
    const {encode, needsQuotes} = ENCODINGS[encoding];
    const quote = needsQuotes ? '"' : '';
    const separator = parts.length === 0 ? '{' : `${closingQuote},`;
    parts.push(
      quoteLiteral(`${separator}"${field}":${quote}`),
      encode(raw(toColumn(field))),
    );
    closingQuote = quote;
  }
  const ending = mergedField
    ? sql`${quoteLiteral(`${closingQuote},`)}, right(${raw(toColumn(mergedField))}::text, -1)`
    : quoteLiteral(`${closingQuote}}`);
  return sql`concat(${join(parts)}, ${ending})`;
}
