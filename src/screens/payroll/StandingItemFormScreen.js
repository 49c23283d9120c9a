import {monthOf, shiftMonth} from '@sevabahi/rules/dates.js';
import {
  standingItemEditForm,
  standingItemForm,
} from '@sevabahi/rules/forms/salary.js';
import {openMonths} from '@sevabahi/rules/pay/payRun.js';
import {STANDING_KINDS} from '@sevabahi/rules/pay/slips.js';
import {useMemo} from 'react';
import Note from '../../components/cards/Note';
import RupeeField from '../../components/inputs/RupeeField';
import SelectField from '../../components/inputs/SelectField';
import TextField from '../../components/inputs/TextField';
import {useToday} from '../../hooks/useMe';
import {useText} from '../../translations/useText';
import FormScreen from '../frames/FormScreen';
import {useRecordForm} from '../records/useRecordForm';

const MONTHS_OFFERED = 40;

/** The months that can still be run and those to come, with any that the item already has. */
function monthsFor(item, today) {
  const [first] = openMonths(today);
  const months = Array.from({length: MONTHS_OFFERED}, (_, index) =>
    shiftMonth(first, index),
  );
  return [...new Set([item?.fromMonth, item?.toMonth, ...months])]
    .filter(Boolean)
    .sort();
}

export default function StandingItemFormScreen({route}) {
  const {employee, item} = route.params;
  const {t, format} = useText();
  const today = useToday();
  const form = useRecordForm({
    url: item
      ? '/admin/standing-items'
      : `/admin/employees/${employee.id}/standing-items`,
    id: item?.id,
    editSchema: standingItemEditForm,
    schema: standingItemForm,
    initialValues: item ?? {
      kind: 'deduction',
      label: '',
      amount: '',
      fromMonth: monthOf(today),
      toMonth: null,
    },
    savedMessage: t('payroll.items.saved'),
  });
  const months = useMemo(
    () =>
      monthsFor(item, today).map(value => ({
        value,
        label: format.month(value),
      })),
    [item, today, format],
  );
  return (
    <FormScreen
      title={t(item ? 'payroll.items.edit' : 'payroll.items.add')}
      subtitle={employee.fullName}
      form={form}>
      <SelectField
        {...form.field('kind')}
        label={t('payroll.items.kind')}
        required
        options={STANDING_KINDS.map(value => ({
          value,
          label: t(`payroll.items.kinds.${value}`),
        }))}
      />
      <TextField
        {...form.field('label')}
        label={t('payroll.items.name')}
        hint={t('payroll.items.nameHint')}
        required
      />
      <RupeeField
        {...form.field('amount')}
        label={t('payroll.items.amount')}
        required
      />
      <SelectField
        {...form.field('fromMonth')}
        label={t('loans.firstMonth')}
        required
        options={months}
      />
      <SelectField
        {...form.field('toMonth')}
        label={t('payroll.items.lastMonth')}
        options={[
          {value: null, label: t('payroll.items.untilStopped')},
          ...months,
        ]}
      />
      <Note text={t('payroll.items.effect')} />
    </FormScreen>
  );
}
