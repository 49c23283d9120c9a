import {normalizeText} from '@sevabahi/rules/forms/fields.js';

const NEEDS_TIDYING = /[^!-~ ]| {2}|^[ ']| $/;
// The mark that keeps a spreadsheet from running a cell as a formula.
const FORMULA_ESCAPE = /^'(?=[=+@-])/;
const BLANK = /^(|[-–—]+|n\.?\/?a\.?|nil|null|none|not applicable)$/i;

/** A cell without what typing and pasting leave unseen: stray and no-break spaces, split accents. */
export const tidyCell = cell =>
  NEEDS_TIDYING.test(cell)
    ? normalizeText(cell).replace(FORMULA_ESCAPE, '')
    : cell;

export const isBlank = text => BLANK.test(text);

/** What is compared of a header or a choice: `Basic Pay (₹)` and `basic_pay` both give `basicpay`. */
export const plainName = text =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(
      /\((in )?(₹|rs\.?|inr|rupees|days|optional|required|dd.mm.y+|y+.mm.dd)\)/,
      '',
    )
    .replace(/[^\p{L}\p{M}\p{N}]/gu, '');
