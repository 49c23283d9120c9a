import DetailCard from '../../components/cards/DetailCard';
import {useText} from '../../translations/useText';
import AttachmentList from '../attachments/AttachmentList';
import {leaveName} from './leaveName';

export default function LeaveDetails({application}) {
  const {t, format} = useText();
  const {state, leaveBalances, accountCode, accountDays} = application;
  const account = leaveBalances.find(
    ({leaveCode}) => leaveCode === accountCode,
  );
  return (
    <>
      <DetailCard
        title={leaveName(t, application.leaveCode, application.leaveName)}
        state={state}
        rows={[
          {label: t('leave.from'), value: format.date(application.fromDate)},
          {label: t('leave.to'), value: format.date(application.toDate)},
          {label: t('leave.days'), value: application.days},
          application.daysGivenBack > 0 && {
            label: t('leave.daysGivenBack'),
            value: application.daysGivenBack,
          },
          application.medical !== undefined && {
            label: t('leave.forPension'),
            value: t(
              application.medical ? 'leave.counts' : 'leave.doesNotCount',
            ),
          },
          {label: t('leave.reason'), value: application.reason, long: true},
        ]}
      />
      {application.party !== 'reader' && (
        <AttachmentList ids={application.attachmentIds} />
      )}
      {state === 'submitted' && account && (
        <DetailCard
          title={t('leave.accountOf', {
            name: leaveName(t, accountCode, account.name),
          })}
          rows={[
            {label: t('leave.balance'), value: account.balance},
            {label: t('leave.reserved'), value: account.reserved},
            {label: t('leave.available'), value: account.available},
            {
              label: t('leave.afterSanction'),
              value: account.balance - accountDays,
              strong: true,
            },
          ]}
        />
      )}
    </>
  );
}
