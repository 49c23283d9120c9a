import {isDate} from '@sevabahi/rules/dates.js';
import {
  defaultRetirementDate,
  PENSION_SCHEMES,
  ROLES,
} from '@sevabahi/rules/employees.js';
import {employeeForm} from '@sevabahi/rules/forms/records.js';
import SectionHeading from '../../components/headers/SectionHeading';
import DateField from '../../components/inputs/DateField';
import SelectField from '../../components/inputs/SelectField';
import TextField from '../../components/inputs/TextField';
import {useToday} from '../../hooks/useMe';
import {useOnlineForm} from '../../hooks/useOnlineForm';
import {useToast} from '../../providers/ToastProvider';
import {useText} from '../../translations/useText';
import FormScreen from '../frames/FormScreen';
import OfficeField from './OfficeField';

export default function EmployeeFormScreen({navigation}) {
  const {t} = useText();
  const confirm = useToast();
  const today = useToday();
  const form = useOnlineForm({
    url: '/admin/employees',
    schema: employeeForm,
    initialValues: {role: 'employee'},
    onDone({id}) {
      confirm(t('records.employeeSaved'));
      navigation.replace('Employee', {id});
    },
  });
  const field = name => ({...form.field(name), label: t(`employee.${name}`)});
  const {dateOfBirth} = form.values;
  const retirementHint = isDate(dateOfBirth)
    ? t('records.retiresOn', {date: defaultRetirementDate(dateOfBirth)})
    : t('records.retirementHint');
  return (
    <FormScreen title={t('records.addEmployee')} form={form}>
      <SectionHeading title={t('employee.personal')} />
      <TextField {...field('fullName')} autoCapitalize="words" required />
      <DateField {...field('dateOfBirth')} required />
      <TextField {...field('mobile')} inputMode="tel" required />
      <TextField {...field('email')} inputMode="email" autoCapitalize="none" />
      <SectionHeading title={t('employee.employment')} />
      <TextField
        {...field('employeeCode')}
        autoCapitalize="characters"
        autoCorrect={false}
        required
      />
      <TextField {...field('designation')} autoCapitalize="words" required />
      <OfficeField
        {...form.field('officeId')}
        label={t('employee.office')}
        required
      />
      <SelectField
        {...field('role')}
        options={ROLES.map(value => ({value, label: t(`role.${value}`)}))}
        required
      />
      <DateField {...field('joiningDate')} today={today} required />
      <DateField {...field('retirementDate')} hint={retirementHint} />
      <SelectField
        {...field('pensionScheme')}
        options={PENSION_SCHEMES.map(value => ({
          value,
          label: t(`pensionScheme.${value}`),
        }))}
        hint={t('records.schemeHint')}
      />
    </FormScreen>
  );
}
