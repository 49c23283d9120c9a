import {containing, sql} from '../../db/sql.js';

// Conditions on `employees`. Each matches one of the indexes `employee_search_prefix` and `employee_search_infix`.

const LAST_CODE_POINT = '\u{10ffff}';

/** Unique, and in the order of names whatever their letter case. */
export const SEARCH_KEY = sql`search_text collate "C"`;

export const matchPrefix = q =>
  sql`${SEARCH_KEY} between lower(${q}) and lower(${q + LAST_CODE_POINT})`;

// When no index applies, the strpos test spares most rows the slower substr.
export const matchInfix = q =>
  sql`strpos(search_text, lower(${q})) > 0 and substr(search_text, 2) like lower(${containing(q)})`;

/** Whether the name, employee code or mobile number contains `q`. */
export const matchAnywhere = q => sql`(${matchPrefix(q)} or ${matchInfix(q)})`;
