import {isDate} from '@sevabahi/rules/dates.js';
import {
  defaultPensionScheme,
  defaultRetirementDate,
  PENSION_SCHEMES,
  ROLES,
} from '@sevabahi/rules/employees.js';
import SectionHeading from '../../components/headers/SectionHeading';
import DateField from '../../components/inputs/DateField';
import SelectField from '../../components/inputs/SelectField';
import TextField from '../../components/inputs/TextField';
import {useToday} from '../../hooks/useMe';
import {useText} from '../../translations/useText';
import OfficeField from './OfficeField';

// Retirement comes from its date.
const SERVING = ['active', 'suspended'];

/** `employee` is the record being edited, if it is not a new one. `officeName` names the initial office. */
export default function EmploymentFields({form, employee, officeName}) {
  const {t} = useText();
  const today = useToday();
  const field = name => ({...form.field(name), label: t(`employee.${name}`)});
  const {dateOfBirth, joiningDate, pensionScheme} = form.values;
  return (
    <>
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
        firstLabel={officeName}
        hint={employee && t('records.orderHint')}
        required
      />
      <SelectField
        {...field('role')}
        options={ROLES.map(value => ({value, label: t(`role.${value}`)}))}
        required
      />
      {SERVING.includes(employee?.status) && (
        <SelectField
          {...form.field('status')}
          label={t('records.status')}
          options={SERVING.map(value => ({value, label: t(`state.${value}`)}))}
          hint={t('records.statusHint')}
          required
        />
      )}
      <DateField {...field('joiningDate')} today={today} required />
      <DateField
        {...field('retirementDate')}
        hint={
          isDate(dateOfBirth)
            ? t('records.retiresOn', {date: defaultRetirementDate(dateOfBirth)})
            : t('records.retirementHint')
        }
      />
      <SelectField
        {...field('pensionScheme')}
        value={
          pensionScheme ??
          (isDate(joiningDate) && defaultPensionScheme(joiningDate))
        }
        options={PENSION_SCHEMES.map(value => ({
          value,
          label: t(`pensionScheme.${value}`),
        }))}
        hint={t('records.schemeHint')}
      />
    </>
  );
}
