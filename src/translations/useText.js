import {weakMapMemoize} from '@reduxjs/toolkit';
import {useContext} from 'react';
import {I18nContext} from 'react-i18next';

const createFormats = t => ({
  date: value => t('format.date', {value}),
  month: value => t('format.month', {value}),
  time: value => t('format.time', {value}),
  rupees: value => t('format.rupees', {value}),
  days: count => t('format.days', {count}),
  span: ({fromDate, toDate}) =>
    fromDate === toDate
      ? t('format.date', {value: fromDate})
      : t('format.span', {fromDate, toDate}),
});

const getText = weakMapMemoize(i18n => {
  // A text without options never changes, and i18next's lookup is slow.
  const translateKey = weakMapMemoize(key => i18n.t(key));
  const t = (key, options) =>
    options === undefined ? translateKey(key) : i18n.t(key, options);
  return {t, format: createFormats(t)};
});

/** The translator `t`, and `format` for dates, times, days and rupees in the same language. */
export function useText() {
  // `useTranslation` would copy the i18next instance and subscribe to it in every
  // list row. Neither is needed, since LanguageProvider replaces the instance.
  return getText(useContext(I18nContext).i18n);
}
