import {fillText} from '../texts/fillText.js';
import {PENSION_SHEET} from '../texts/pensionSheet.js';

function say({key, values}) {
  const [group, name] = key.split('.');
  return fillText(PENSION_SHEET[group][name], values);
}

/** A figure of the sheet as text: {label, amount, rule, working: [line]}. */
export const figureInEnglish = ({name, shown, rule, working}) => ({
  label: PENSION_SHEET.figure[name],
  amount: say(shown),
  rule: say(rule),
  working: working.map(say),
});
