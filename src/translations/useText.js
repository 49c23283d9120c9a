import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

const formatsFor = t => ({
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

/** The translator `t`, and `format` for dates, times, days and rupees in the same language. */
export function useText() {
  const {t} = useTranslation();
  return useMemo(() => ({t, format: formatsFor(t)}), [t]);
}
