import {countDays} from '@sevabahi/rules/dates.js';
import {
  leaveForm,
  MOST_LEAVE_ATTACHMENTS,
} from '@sevabahi/rules/forms/leave.js';
import {assessLeave} from '@sevabahi/rules/leave.js';
import {useMemo} from 'react';
import {Text} from '../../components/basics';
import Note from '../../components/cards/Note';
import DateRangeField from '../../components/inputs/DateRangeField';
import SelectField from '../../components/inputs/SelectField';
import TextField from '../../components/inputs/TextField';
import {useToday} from '../../hooks/useMe';
import {useRecord} from '../../hooks/useRead';
import {describeFailure} from '../../translations/describeFailure';
import {useText} from '../../translations/useText';
import ApplicationFormScreen from '../applications/ApplicationFormScreen';
import {useApplicationForm} from '../applications/useApplicationForm';
import AttachmentsField from '../attachments/AttachmentsField';
import {describeCharge, describePay} from './describeType';
import {leaveName} from './leaveName';

function describeChoice(t, type, {types, balances, careerDays}) {
  const account = balances.find(({leaveCode}) => leaveCode === type.code);
  if (account) {
    return account.openedOn
      ? t('leave.daysAvailable', {available: account.available})
      : t('leave.notOpened');
  }
  const limits = [
    type.payPercent < 100 && describePay(t, type),
    type.maxDaysAtATime &&
      t('leaveTypes.atATime', {count: type.maxDaysAtATime}),
    type.maxDaysInCareer &&
      t('leave.leftInCareer', {
        count: Math.max(type.maxDaysInCareer - careerDays[type.code], 0),
      }),
  ].filter(Boolean);
  return type.accountCode || limits.length === 0
    ? describeCharge(t, type, types)
    : limits.join(' · ');
}

function Assessment({days, assessment: {type, refusal, balanceAfter} = {}}) {
  const {t, format} = useText();
  if (refusal) {
    return (
      <Note
        tone="problem"
        title={format.days(days)}
        text={describeFailure(t, refusal)}>
        {refusal.values.periodEnd && (
          <Text>{t('leave.shortInPeriod', refusal.values)}</Text>
        )}
      </Note>
    );
  }
  return (
    <Note
      title={format.days(days)}
      text={
        balanceAfter !== undefined && t('leave.balanceAfter', {balanceAfter})
      }>
      {type?.payPercent < 100 && <Text>{describePay(t, type)}</Text>}
    </Note>
  );
}

export default function ApplyLeaveScreen() {
  const {t} = useText();
  const today = useToday();
  const read = useRecord('/leave/standing', {keep: true});
  const {form, returned} = useApplicationForm({
    url: '/leave-applications',
    schema: leaveForm,
    emptyValues: {
      leaveCode: '',
      fromDate: '',
      toDate: '',
      reason: '',
      attachmentIds: [],
    },
  });
  const {leaveCode, fromDate, toDate} = form.values;
  const standing = read.data;
  const assessment =
    standing && leaveCode && fromDate
      ? assessLeave(form.values, standing)
      : undefined;
  const account = standing?.balances.find(
    balance => balance.leaveCode === leaveCode,
  );
  const options = useMemo(
    () =>
      standing?.types.map(type => ({
        value: type.code,
        label: leaveName(t, type.code, type.name),
        description: describeChoice(t, type, standing),
      })),
    [standing, t],
  );
  return (
    <ApplicationFormScreen
      title={t(returned ? 'leave.editTitle' : 'leave.applyTitle')}
      form={form}
      read={read}
      disabled={Boolean(assessment?.refusal)}>
      <SelectField
        {...form.field('leaveCode')}
        label={t('leave.type')}
        required
        options={options}
        hint={account && !account.openedOn && t('leave.notOpenedHelp')}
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
      <AttachmentsField
        {...form.field('attachmentIds')}
        most={MOST_LEAVE_ATTACHMENTS}
      />
    </ApplicationFormScreen>
  );
}
