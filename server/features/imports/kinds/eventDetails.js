import {DISCIPLINARY_KINDS} from '@sevabahi/rules/serviceBook.js';
import {
  count,
  date,
  days,
  flag,
  openEnded,
  optional,
  paragraph,
  rupees,
  text,
} from '../reader/columns.js';
import {inColumn, quoted, RowProblem} from '../reader/RowProblem.js';
import {isBlank, plainName, tidyCell} from '../reader/text.js';
import {leaveCode} from './references.js';

const anyText = paragraph(2000);

const KINDS = new Map(
  [...DISCIPLINARY_KINDS, 'serviceVerification'].map(kind => [
    plainName(kind),
    kind,
  ]),
);

export const DETAIL_COLUMNS = {
  toDate: optional(openEnded(date()), 'endDate', 'tillDate'),
  basicPay: optional(rupees(), 'basic'),
  designation: optional(text()),
  office: optional(text(1000), 'officeName'),
  post: optional(text(), 'postTitle'),
  orderNumber: optional(text(), 'orderNo'),
  remarks: optional(anyText, 'remark'),
  leaveCode: optional(leaveCode, 'leaveType'),
  days: optional(days(0.5, 2000)),
  amount: optional(rupees()),
  instalments: optional(count(600), 'installments'),
  kind: optional({
    format: 'text',
    show: kind =>
      kind === 'serviceVerification' ? 'service verification' : kind,
    read: cell => KINDS.get(plainName(cell)) ?? anyText.read(cell),
  }),
  qualifying: optional(flag()),
};

const BY_PLAIN_NAME = new Map(
  Object.keys(DETAIL_COLUMNS).map(name => [plainName(name), name]),
);

const NAMES_BY_ALIAS = new Map(
  Object.entries(DETAIL_COLUMNS).flatMap(([name, {aliases}]) =>
    aliases.map(alias => [plainName(alias), name]),
  ),
);

const resolveAlias = key => NAMES_BY_ALIAS.get(plainName(key)) ?? key;

// Details that the server alone sets. A file's column of such a name is kept under another.
const RESERVED = new Set([
  'officeId',
  'postId',
  'tillDate',
  'leaveApplicationId',
]);

function parseObject(cell) {
  try {
    return JSON.parse(cell);
  } catch {
    throw new RowProblem('import_invalid_details');
  }
}

function addDetail(details, title, value, given, file) {
  const cell = tidyCell(
    typeof value === 'string' ? value : JSON.stringify(value),
  );
  if (isBlank(cell)) {
    return;
  }
  const name = BY_PLAIN_NAME.get(plainName(title).replace(/^details/, ''));
  if (!name) {
    anyText.read(cell);
    details[
      RESERVED.has(title) || title in Object.prototype
        ? `${title} (file)`
        : quoted(title)
    ] = typeof value === 'number' || typeof value === 'boolean' ? value : cell;
    return;
  }
  const read = DETAIL_COLUMNS[name].read(cell, given, file);
  if ((details[name] ??= read) !== read) {
    throw new RowProblem('import_given_twice', {name});
  }
}

/** An event's details: its known columns, its `details` cell (text or a JSON object), and the file's own columns. */
export function gatherDetails(given, cells, file) {
  const details = {};
  for (const name of BY_PLAIN_NAME.values()) {
    if (given[name] !== undefined) {
      details[name] = given[name];
    }
  }
  if (given.details?.startsWith('{')) {
    inColumn('details', () =>
      Object.entries(parseObject(given.details)).forEach(([key, value]) =>
        addDetail(details, resolveAlias(key), value, given, file),
      ),
    );
  } else if (given.details) {
    details.details = given.details;
  }
  for (const {title, place} of file.header.others) {
    if (cells[place]) {
      inColumn(place, () =>
        addDetail(details, title, cells[place], given, file),
      );
    }
  }
  return details;
}
