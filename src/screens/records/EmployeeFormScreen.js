import {withoutDefaults} from '@sevabahi/rules/employees.js';
import {employeeEditForm, employeeForm} from '@sevabahi/rules/forms/records.js';
import Note from '../../components/cards/Note';
import SectionHeading from '../../components/headers/SectionHeading';
import DateField from '../../components/inputs/DateField';
import TextField from '../../components/inputs/TextField';
import {useMe} from '../../hooks/useMe';
import {useText} from '../../translations/useText';
import FormScreen from '../frames/FormScreen';
import EmploymentFields from './EmploymentFields';
import ReasonField from './ReasonField';
import {useRecordForm} from './useRecordForm';

/** Edits the `employee` parameter, or adds an employee, to `office` if that is given. */
export default function EmployeeFormScreen({navigation, route}) {
  const {employee, office} = route.params ?? {};
  const {t} = useText();
  const isOwn = useMe().id === employee?.id;
  const form = useRecordForm({
    url: '/admin/employees',
    id: employee?.id,
    schema: employeeForm,
    editSchema: employeeEditForm,
    initialValues: employee
      ? withoutDefaults(employee)
      : {role: 'employee', officeId: office?.id},
    savedMessage: t('records.employeeSaved'),
    onAdded: ({id}) => navigation.replace('Employee', {id}),
  });
  const field = name => ({...form.field(name), label: t(`employee.${name}`)});
  return (
    <FormScreen
      title={t(employee ? 'records.editEmployee' : 'records.addEmployee')}
      subtitle={employee?.fullName}
      form={form}>
      {isOwn ? (
        <Note text={t('records.ownRecordNote')} />
      ) : (
        <>
          <SectionHeading title={t('employee.personal')} />
          <TextField {...field('fullName')} autoCapitalize="words" required />
          <DateField {...field('dateOfBirth')} required />
        </>
      )}
      <TextField {...field('mobile')} inputMode="tel" required />
      {employee && form.values.mobile !== employee.mobile && (
        <Note
          text={t(
            employee.account.hasPassword
              ? 'records.mobileNoteWithPassword'
              : 'records.mobileNote',
          )}
        />
      )}
      <TextField {...field('email')} inputMode="email" autoCapitalize="none" />
      {!isOwn && (
        <EmploymentFields
          form={form}
          employee={employee}
          officeName={employee?.officeName ?? office?.name}
        />
      )}
      {employee && <ReasonField form={form} />}
    </FormScreen>
  );
}
