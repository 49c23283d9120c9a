import {formatDate, formatMonth} from '../dates.js';
import {formatRupees} from '../money.js';

const FORMATS = {date: formatDate, month: formatMonth, rupees: formatRupees};

/** Fills `{{name}}` and `{{name, format}}`, the same marks that the app's translator reads. */
export const fillText = (text, values = {}) =>
  text.replace(/{{(\w+)(?:, (\w+))?}}/g, (_, name, format) =>
    (FORMATS[format] ?? String)(values[name]),
  );
