import {checkForm} from '@sevabahi/rules/forms/checkForm.js';
import {leaveEntryForm} from '@sevabahi/rules/forms/leave.js';
import DateField from '../../components/inputs/DateField';
import SelectField from '../../components/inputs/SelectField';
import TextField from '../../components/inputs/TextField';
import {useToday} from '../../hooks/useMe';
import {useOnlineForm} from '../../hooks/useOnlineForm';
import {useRecord} from '../../hooks/useRead';
import {useToast} from '../../providers/ToastProvider';
import {useText} from '../../translations/useText';
import {registerUrl} from '../../utils/registerUrl';
import FormScreen from '../frames/FormScreen';
import FollowingLines from './FollowingLines';
import {leaveName} from './leaveName';

const openingForm = leaveEntryForm.omit(['reason']);

/** An administrator opens an employee's leave account, or adjusts one that is open. */
export default function LeaveEntryScreen({navigation, route}) {
  const {employee} = route.params;
  const {t} = useText();
  const confirm = useToast();
  const today = useToday();
  const read = useRecord(registerUrl('/leave/standing', employee));
  const accounts = employee.leaveBalances;
  const unopened = accounts.find(({openedOn}) => !openedOn);
  const form = useOnlineForm({
    url: `/admin/employees/${employee.id}/leave-entries`,
    schema: leaveEntryForm,
    initialValues: {
      leaveCode: (unopened ?? accounts[0]).leaveCode,
      date: today,
      change: '',
      reason: unopened ? t('leave.entry.openingReason') : '',
    },
    onDone() {
      confirm(t('leave.entry.saved'));
      navigation.goBack();
    },
  });
  const {openedOn, balance} = accounts.find(
    ({leaveCode}) => leaveCode === form.values.leaveCode,
  );
  const opening = !openedOn && checkForm(openingForm, form.values).value;
  const options = accounts.map(account => ({
    value: account.leaveCode,
    label: leaveName(t, account.leaveCode, account.name),
    description: account.openedOn
      ? t('leave.runningBalance', {balance: account.balance})
      : t('leave.notOpened'),
  }));
  return (
    <FormScreen
      title={t(`leave.entryKind.${openedOn ? 'adjustment' : 'opening'}`)}
      subtitle={employee.fullName}
      form={form}
      read={read}>
      <SelectField
        {...form.field('leaveCode')}
        label={t('leave.type')}
        required
        options={options}
      />
      <TextField
        {...form.field('change')}
        label={t(
          openedOn ? 'leave.entry.adjustDays' : 'leave.entry.openingDays',
        )}
        hint={
          openedOn
            ? t('leave.entry.adjustHint', {balance})
            : t('leave.entry.openingHint')
        }
        // The iPhone's number pads have no minus sign.
        inputMode={openedOn ? 'text' : 'decimal'}
        required
      />
      <DateField
        {...form.field('date')}
        label={t('leave.entry.date')}
        today={today}
        required
      />
      {opening && opening.date >= read.data?.joiningDate && (
        <FollowingLines
          standing={read.data}
          leaveCode={opening.leaveCode}
          date={opening.date}
          days={opening.change}
          today={today}
        />
      )}
      <TextField
        {...form.field('reason')}
        label={t('leave.reason')}
        required
        multiline
      />
    </FormScreen>
  );
}
