import {containing, sql} from '../../db/sql.js';

// Conditions on `employees`. Its `search_text` holds the name, employee code and mobile number.

const LAST_CODE_POINT = '\u{10ffff}';

// A shorter search would read the whole of `employee_search_infix`.
export const TRIGRAM_LENGTH = 3;

/** For a scan that another index narrows or orders. The subquery saves a call of `lower` for each row. */
export const matchSubstring = q =>
  sql`strpos(search_text, (select lower(${q}))) > 0`;

/** Unique, and in the order of names whatever their letter case. */
export const SEARCH_KEY = sql`search_text collate "C"`;

/** Matches the index `employee_search_prefix`. */
export const matchPrefix = q =>
  sql`${SEARCH_KEY} between lower(${q}) and lower(${q + LAST_CODE_POINT})`;

/** Matches the index `employee_search_infix`. Without it, the strpos test spares most rows the slower substr. */
export const matchInfix = q =>
  sql`strpos(search_text, lower(${q})) > 0 and substr(search_text, 2) like lower(${containing(q)})`;

/** Like `matchSubstring`, but matches the two indexes if `q` is long enough. */
export const matchAnywhere = q =>
  q.length >= TRIGRAM_LENGTH
    ? sql`(${matchPrefix(q)} or ${matchInfix(q)})`
    : matchSubstring(q);
