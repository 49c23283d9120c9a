import {chargeForm} from '@sevabahi/rules/forms/charges.js';
import Note from '../../../components/cards/Note';
import DateRangeField from '../../../components/inputs/DateRangeField';
import TextField from '../../../components/inputs/TextField';
import {useToday} from '../../../hooks/useMe';
import {useText} from '../../../translations/useText';
import FormScreen from '../../frames/FormScreen';
import SearchSelectField from '../../frames/SearchSelectField';
import OfficeField from '../../records/OfficeField';
import {ReasonField, useChargeForm} from './chargeForm';

const ACTIVE_OFFICERS = {role: 'officer', status: 'active'};

const describeOfficer = ({fullName, designation, officeName}) => ({
  label: fullName,
  description: `${designation} · ${officeName}`,
});

/** The `office` parameter, {id, name}, fills in the office. */
export default function ChargeFormScreen({route}) {
  const office = route.params?.office;
  const {t} = useText();
  const today = useToday();
  const form = useChargeForm(t('charges.given'), {
    url: '/admin/charges',
    schema: chargeForm,
    initialValues: {
      employeeId: null,
      officeId: office?.id ?? null,
      fromDate: '',
      toDate: '',
      orderNumber: '',
    },
  });
  return (
    <FormScreen
      title={t('charges.giveTitle')}
      form={form}
      submitLabel={t('charges.give')}>
      <Note text={t('charges.about')} />
      <SearchSelectField
        {...form.field('employeeId')}
        label={t('charges.officer')}
        url="/admin/employees"
        params={ACTIVE_OFFICERS}
        searchLabel={t('charges.searchOfficers')}
        describe={describeOfficer}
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
