import {translateStoredText} from '../../translations/translateStoredText';

/** The lines that the rules name are translated. Any other keeps the name it was given. */
export function getLineLabel(t, {code, label}) {
  if (code) {
    return t(`payLine.${code}`, {defaultValue: label});
  }
  return translateStoredText(t, label);
}
