import {checkForm} from '@sevabahi/rules/forms/checkForm.js';
import {leaveEntryForm} from '@sevabahi/rules/forms/leave.js';
import DateField from '../../components/inputs/DateField';
import SelectField from '../../components/inputs/SelectField';
import TextField from '../../components/inputs/TextField';
import {useToday} from '../../hooks/useMe';
import {useRecord} from '../../hooks/useRead';
import {useSavingForm} from '../../hooks/useSavingForm';
import {useText} from '../../translations/useText';
import {registerUrl} from '../../utils/registerUrl';
import FormScreen from '../frames/FormScreen';
import ReasonField from '../records/ReasonField';
import FollowingLines from './FollowingLines';
import {leaveName} from './leaveName';

const openingForm = leaveEntryForm.omit(['reason']);

const isUnopened = account => !account.openedOn;

/**
 * Opens or adjusts a leave account of `employee`; `leaveCode` and `date` prefill
 * the form. Saving an opening balance continues with the next unopened account.
 */
export default function LeaveEntryScreen({navigation, route: {params}}) {
  const {employee} = params;
  const {t} = useText();
  const today = useToday();
  const read = useRecord(registerUrl('/leave/standing', employee));
  const accounts = read.data?.balances ?? employee.leaveBalances;
  const findAccount = code =>
    accounts.find(({leaveCode}) => leaveCode === code);
  const getDefaultReason = account =>
    isUnopened(account) ? t('leave.entry.openingReason') : '';

  const initialAccount =
    findAccount(params.leaveCode) ??
    employee.leaveBalances.find(isUnopened) ??
    employee.leaveBalances[0];
  const form = useSavingForm({
    url: `/admin/employees/${employee.id}/leave-entries`,
    schema: leaveEntryForm,
    initialValues: {
      leaveCode: initialAccount.leaveCode,
      date: params.date ?? today,
      change: '',
      reason: getDefaultReason(initialAccount),
    },
    savedMessage: t('leave.entry.saved'),
    onSaved: ({date}) =>
      nextAccount
        ? navigation.replace('LeaveEntry', {
            employee,
            leaveCode: nextAccount.leaveCode,
            date,
          })
        : navigation.goBack(),
  });
  const selectedAccount = findAccount(form.values.leaveCode) ?? initialAccount;
  const {openedOn, balance} = selectedAccount;
  const nextAccount =
    !openedOn &&
    accounts.slice(accounts.indexOf(selectedAccount) + 1).find(isUnopened);

  function selectAccount(leaveCode) {
    const {reason} = form.values;
    const isReasonEdited = reason !== getDefaultReason(selectedAccount);
    form.setValues({
      leaveCode,
      reason: isReasonEdited
        ? reason
        : getDefaultReason(findAccount(leaveCode)),
    });
  }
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
      read={read}
      submitLabel={t(nextAccount ? 'records.saveAndContinue' : 'common.save')}>
      <SelectField
        {...form.field('leaveCode')}
        label={t('leave.type')}
        required
        options={options}
        onChange={selectAccount}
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
      <ReasonField form={form} />
    </FormScreen>
  );
}
