import imports from './en/imports.json';
import leave from './en/leave.json';
import loans from './en/loans.json';

const {column} = imports.imports;

const KEY_BY_ENGLISH_TEXT = new Map([
  ...Object.entries(leave.leaveType).map(([code, name]) => [
    name,
    `leaveType.${code}`,
  ]),
  ...Object.entries(loans.loanType).map(([code, name]) => [
    name,
    `loanType.${code}`,
  ]),
  [leave.leave.entryKind.opening, 'leave.entryKind.opening'],
  [leave.leave.entry.openingReason, 'leave.entry.openingReason'],
  [column.gpf, 'imports.column.gpf'],
  [column.incomeTax, 'imports.column.incomeTax'],
  [column.earnings, 'imports.column.earnings'],
  [column.deductions, 'imports.column.deductions'],
]);

/**
 * Translates the English that a migration, an import or a prefilled form stores in
 * a record. Any other `text` was typed by a user, and is returned unchanged.
 */
export function translateStoredText(t, text) {
  const key = KEY_BY_ENGLISH_TEXT.get(text);
  return key ? t(key) : text;
}
