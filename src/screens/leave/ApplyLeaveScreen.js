import {countDays} from '@sevabahi/rules/dates.js';
import {leaveForm} from '@sevabahi/rules/forms/leave.js';
import {assessLeave} from '@sevabahi/rules/leave.js';
import Note from '../../components/cards/Note';
import DateRangeField from '../../components/inputs/DateRangeField';
import SelectField from '../../components/inputs/SelectField';
import TextField from '../../components/inputs/TextField';
import {useToday} from '../../hooks/useMe';
import {useRecord} from '../../hooks/useRead';
import {describeFailure} from '../../translations/describeFailure';
import {useText} from '../../translations/useText';
import {useApplicationForm} from '../applications/useApplicationForm';
import FormScreen from '../frames/FormScreen';
import {leaveName} from './leaveName';

function describeType(t, {code, accountCode, debitFactor}, balances) {
  const account = balances.find(({leaveCode}) => leaveCode === accountCode);
  if (!account) {
    return t('leave.noAccount');
  }
  return accountCode === code
    ? t('leave.daysAvailable', {available: account.available})
    : t('leave.chargedTo', {
        factor: debitFactor,
        name: leaveName(t, accountCode, account.name),
      });
}

function Assessment({days, assessment: {refusal, balanceAfter} = {}}) {
  const {t, format} = useText();
  if (refusal) {
    return (
      <Note
        tone="problem"
        title={format.days(days)}
        text={describeFailure(t, refusal)}
      />
    );
  }
  return (
    <Note
      title={format.days(days)}
      text={
        balanceAfter !== undefined && t('leave.balanceAfter', {balanceAfter})
      }
    />
  );
}

export default function ApplyLeaveScreen() {
  const {t} = useText();
  const today = useToday();
  const read = useRecord('/leave/standing', {keep: true});
  const {form, returned, submitLabel} = useApplicationForm({
    url: '/leave-applications',
    schema: leaveForm,
    emptyValues: {leaveCode: '', fromDate: '', toDate: '', reason: ''},
  });
  const {leaveCode, fromDate, toDate} = form.values;
  const standing = read.data;
  const assessment =
    standing && leaveCode && fromDate
      ? assessLeave(form.values, standing)
      : undefined;
  const options = standing?.types.map(type => ({
    value: type.code,
    label: leaveName(t, type.code, type.name),
    description: describeType(t, type, standing.balances),
  }));
  return (
    <FormScreen
      title={t(returned ? 'leave.editTitle' : 'leave.applyTitle')}
      form={form}
      read={read}
      submitLabel={submitLabel}
      disabled={Boolean(assessment?.refusal)}>
      {returned && (
        <Note
          title={t('application.returnedWith')}
          text={returned.officerRemark}
        />
      )}
      <SelectField
        {...form.field('leaveCode')}
        label={t('leave.type')}
        required
        options={options}
      />
      <DateRangeField
        from={{...form.field('fromDate'), label: t('leave.from')}}
        to={{...form.field('toDate'), label: t('leave.to')}}
        today={today}
        onChange={form.setValues}
      />
      {fromDate ? (
        <Assessment
          days={countDays(fromDate, toDate)}
          assessment={assessment}
        />
      ) : null}
      <TextField
        {...form.field('reason')}
        label={t('leave.reason')}
        required
        multiline
      />
    </FormScreen>
  );
}
