import {chargeForm} from '@sevabahi/rules/forms/charges.js';
import Note from '../../../components/cards/Note';
import DateRangeField from '../../../components/inputs/DateRangeField';
import TextField from '../../../components/inputs/TextField';
import {useToday} from '../../../hooks/useMe';
import {useSavingForm} from '../../../hooks/useSavingForm';
import {useText} from '../../../translations/useText';
import FormScreen from '../../frames/FormScreen';
import EmployeeField from '../../records/EmployeeField';
import OfficeField from '../../records/OfficeField';
import ReasonField from '../../records/ReasonField';

const ACTIVE_OFFICERS = {role: 'officer', status: 'active'};

/** The `office` parameter, {id, name}, fills in the office. */
export default function ChargeFormScreen({route}) {
  const office = route.params?.office;
  const {t} = useText();
  const today = useToday();
  const form = useSavingForm({
    url: '/admin/charges',
    schema: chargeForm,
    initialValues: {
      employeeId: null,
      officeId: office?.id ?? null,
      fromDate: '',
      toDate: '',
      orderNumber: '',
      reason: '',
    },
    savedMessage: t('charges.given'),
  });
  return (
    <FormScreen
      title={t('charges.giveTitle')}
      form={form}
      submitLabel={t('charges.give')}>
      <Note text={t('charges.about')} />
      <EmployeeField
        {...form.field('employeeId')}
        label={t('charges.officer')}
        params={ACTIVE_OFFICERS}
        required
      />
      <OfficeField
        {...form.field('officeId')}
        label={t('charges.office')}
        firstLabel={office?.name}
        required
      />
      <DateRangeField
        from={{...form.field('fromDate'), label: t('charges.from')}}
        to={{...form.field('toDate'), label: t('charges.to')}}
        today={today}
        onChange={form.setValues}
      />
      <TextField
        {...form.field('orderNumber')}
        label={t('charges.orderNumber')}
        autoCapitalize="characters"
      />
      <ReasonField form={form} />
    </FormScreen>
  );
}
