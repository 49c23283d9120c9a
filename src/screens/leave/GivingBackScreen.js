import {addDays, isDate} from '@sevabahi/rules/dates.js';
import {
  joiningReportForm,
  leaveWithdrawalForm,
} from '@sevabahi/rules/forms/leave.js';
import {assessGivingBack} from '@sevabahi/rules/leave.js';
import DetailCard from '../../components/cards/DetailCard';
import Note from '../../components/cards/Note';
import DateField from '../../components/inputs/DateField';
import TextField from '../../components/inputs/TextField';
import {useToday} from '../../hooks/useMe';
import {describeFailure} from '../../translations/describeFailure';
import {useText} from '../../translations/useText';
import ApplicationFormScreen from '../applications/ApplicationFormScreen';
import {useApplicationForm} from '../applications/useApplicationForm';
import {leaveName} from './leaveName';

const REQUESTS = {
  JoiningReport: {
    kind: 'joiningReport',
    url: '/joining-reports',
    schema: joiningReportForm,
  },
  LeaveWithdrawal: {
    kind: 'leaveWithdrawal',
    url: '/leave-withdrawals',
    schema: leaveWithdrawalForm,
  },
};

/** A joining report or a withdrawal, for the `leave` parameter or a returned `application`. */
export default function GivingBackScreen({route}) {
  const {t, format} = useText();
  const today = useToday();
  const {kind, url, schema} = REQUESTS[route.name];
  const isReport = kind === 'joiningReport';
  const leave = route.params.leave ?? route.params.application;
  const {leaveApplicationId, heldSpan} = leave;
  const likelyDay = assessGivingBack(heldSpan, today).refusal ? '' : today;
  const {form} = useApplicationForm({
    url,
    schema,
    emptyValues: {
      leaveApplicationId,
      ...(isReport && {rejoinedOn: likelyDay}),
      reason: '',
    },
  });
  const {rejoinedOn} = form.values;
  const {refusal, days, ...span} =
    !isReport || isDate(rejoinedOn)
      ? assessGivingBack(heldSpan, rejoinedOn)
      : {};
  return (
    <ApplicationFormScreen
      title={t(`leave.${kind}.title`)}
      form={form}
      disabled={Boolean(refusal)}>
      <DetailCard
        title={leaveName(t, leave.leaveCode, leave.leaveName)}
        rows={[
          {label: t('leave.from'), value: format.date(heldSpan.fromDate)},
          {label: t('leave.to'), value: format.date(heldSpan.toDate)},
        ]}
      />
      {isReport && (
        <DateField
          {...form.field('rejoinedOn')}
          {...(refusal && {error: describeFailure(t, refusal)})}
          label={t('leave.rejoinedOn')}
          today={today}
          startAt={addDays(heldSpan.fromDate, 1)}
          required
        />
      )}
      {days && (
        <Note
          title={t('leave.goBack', {count: days})}
          text={t('leave.freeAgain', {dates: format.span(span)})}
        />
      )}
      <TextField
        {...form.field('reason')}
        label={t('leave.reason')}
        required
        multiline
      />
    </ApplicationFormScreen>
  );
}
