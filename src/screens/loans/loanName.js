import english from '../../translations/en/loans.json';

/** A loan type's name is translated unless an administrator gave it another. */
export const loanName = (t, code, name) =>
  english.loanType[code] === name ? t(`loanType.${code}`) : name;
