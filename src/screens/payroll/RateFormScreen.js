import {firstDayOf, monthOf} from '@sevabahi/rules/dates.js';
import Note from '../../components/cards/Note';
import DateField from '../../components/inputs/DateField';
import RupeeField from '../../components/inputs/RupeeField';
import TextField from '../../components/inputs/TextField';
import {useToday} from '../../hooks/useMe';
import {useText} from '../../translations/useText';
import FormScreen from '../frames/FormScreen';
import {seriesOf} from './series';
import {useRecordForm} from '../records/useRecordForm';

export default function RateFormScreen({route}) {
  const {t} = useText();
  const today = useToday();
  const {fromDate = firstDayOf(monthOf(today))} = route.params;
  const {title, subtitle, unit, url, params, schema, changesPay} = seriesOf(
    t,
    route.params,
  );
  const form = useRecordForm({
    url,
    schema,
    initialValues: {...params, fromDate, value: ''},
    savedMessage: t('payroll.rates.saved'),
  });
  return (
    <FormScreen title={title} subtitle={subtitle} form={form}>
      {unit === 'percent' ? (
        <TextField
          {...form.field('value')}
          label={t('payroll.rates.percent')}
          inputMode="decimal"
          required
        />
      ) : (
        <RupeeField
          {...form.field('value')}
          label={t('loans.amount')}
          required
        />
      )}
      <DateField
        {...form.field('fromDate')}
        label={t('payroll.rates.fromDate')}
        today={today}
        required
      />
      <Note
        text={t(
          changesPay
            ? 'payroll.rates.payEffect'
            : 'payroll.rates.pensionEffect',
        )}
      />
    </FormScreen>
  );
}
