// For each role, whose records a route opens: its `own`, those of the `same` office, those of an `other`.
export const ANY = ['own', 'same', 'other'];

export const PUBLIC = 'public';
export const EVERYONE = {
  employee: ANY,
  officer: ANY,
  pensionAuthority: ANY,
  admin: ANY,
};
export const OWNER = {
  employee: ['own'],
  officer: ['own'],
  pensionAuthority: ['own'],
  admin: ['own'],
};
export const RECORD_READERS = {...OWNER, officer: ['own', 'same'], admin: ANY};
export const OFFICERS = {officer: ANY};
export const DECIDING_OFFICER = {officer: ['same']};
export const ADMINS = {admin: ANY};
export const ADMINS_FOR_OTHERS = {admin: ['same', 'other']};
