import {translateStoredText} from '../../translations/translateStoredText';
import {leaveName} from './leaveName';

/** Why a ledger line is there: the rule that made it, or the words of whoever did. */
export function describeLine(t, {explanation, reason}) {
  if (!explanation) {
    return translateStoredText(t, reason);
  }
  const {code, values} = explanation;
  return t(`ledger.${code}`, {
    replace: {
      ...values,
      leaveName:
        values.leaveName && leaveName(t, values.leaveCode, values.leaveName),
    },
    defaultValue: reason,
  });
}
