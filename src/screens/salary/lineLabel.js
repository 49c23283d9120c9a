import {loanName} from '../loans/loanName';

/** The lines that the rules name are translated. Any other keeps the name it was given. */
export function lineLabel(t, {code, loanType, label}) {
  if (code) {
    return t(`payLine.${code}`, {defaultValue: label});
  }
  return loanType ? loanName(t, loanType, label) : label;
}
