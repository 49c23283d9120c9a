import 'intl-pluralrules';
import {formatDate, formatMonth} from '@sevabahi/rules/dates.js';
import {formatRupees} from '@sevabahi/rules/money.js';
import {createInstance} from 'i18next';
import moment from 'moment';
import {LANGUAGES} from './languages';

export function createTranslator(language) {
  const translator = createInstance();
  translator.init({
    lng: language,
    initAsync: false,
    resources: {},
    // Text is drawn as text and never as markup, and a user's own braces stay as typed.
    interpolation: {escapeValue: false, skipOnVariables: true},
  });
  for (const texts of LANGUAGES[language].texts) {
    translator.addResourceBundle(language, 'translation', texts, true);
  }

  const months = translator.t('calendar.monthsShort', {returnObjects: true});
  function formatTime(instant) {
    const time = moment(instant);
    const half = translator.t(time.hour() < 12 ? 'calendar.am' : 'calendar.pm');
    return `${formatDate(time.format('YYYY-MM-DD'), months)}, ${time.format('hh:mm')} ${half}`;
  }
  const {formatter} = translator.services;
  formatter.add('date', date => formatDate(date, months));
  formatter.add('month', month => formatMonth(month, months));
  formatter.add('time', formatTime);
  formatter.add('rupees', formatRupees);
  return translator;
}
