export const EVENT_TYPES = [
  'joining',
  'promotion',
  'transfer',
  'payRevision',
  'leave',
  'loan',
  'disciplinary',
  'other',
];
