/** In the order in which a department is brought in: each kind may name records of those before it. */
export const IMPORT_KINDS = [
  'offices',
  'posts',
  'employees',
  'leaveBalances',
  'events',
  'loans',
  'standingItems',
  'paySlips',
];

export const IMPORT_LIMIT_MB = 100;
export const IMPORT_LIMIT_BYTES = IMPORT_LIMIT_MB * 1024 * 1024;
export const IMPORT_LIMIT_ROWS = 1_000_000;

export const isReversible = ({kind, state, saved}) =>
  kind === 'events' && state === 'saved' && saved > 0;
