import {useNavigation} from '@react-navigation/native';
import {Text} from '../../components/basics';
import Button from '../../components/buttons/Button';
import DetailCard from '../../components/cards/DetailCard';
import {useText} from '../../translations/useText';
import {loanName} from './loanName';
import {RetirementWarning, scheduleRows} from './Schedule';

function LoanHistory({application: {loanHistory, latestSlip, schedule}}) {
  const {t, format} = useText();
  const monthly = loanHistory.reduce(
    (total, loan) => total + Math.min(loan.monthlyRecovery, loan.outstanding),
    0,
  );
  return (
    <>
      <DetailCard
        title={t('loans.history')}
        rows={loanHistory.map(loan => ({
          label: t('loans.since', {
            name: loanName(t, loan.loanType, loan.loanName),
            month: loan.startMonth,
          }),
          value: t(
            loan.outstanding > 0
              ? 'loans.historyRunning'
              : 'loans.historyRepaid',
            {replace: loan},
          ),
          long: true,
        }))}>
        {loanHistory.length === 0 && (
          <Text variant="subtitle">{t('loans.noHistory')}</Text>
        )}
      </DetailCard>
      <DetailCard
        title={t('loans.eachMonth')}
        rows={[
          latestSlip && {
            label: t('loans.netPayIn', {month: latestSlip.month}),
            value: format.rupees(latestSlip.net),
          },
          {label: t('loans.alreadyRecovered'), value: format.rupees(monthly)},
          {
            label: t('loans.withThisLoan'),
            value: format.rupees(monthly + schedule.monthlyRecovery),
            strong: true,
          },
        ]}
      />
    </>
  );
}

export default function LoanApplicationDetails({application}) {
  const navigation = useNavigation();
  const text = useText();
  const {t, format} = text;
  const {state, schedule, loanId, applicant} = application;
  return (
    <>
      <DetailCard
        title={loanName(t, application.loanType, application.loanName)}
        state={state}
        rows={[
          {label: t('loans.amount'), value: format.rupees(application.amount)},
          {label: t('loans.instalments'), value: application.instalments},
          ...(schedule ? scheduleRows(schedule, text) : []),
          {label: t('loans.purpose'), value: application.purpose, long: true},
        ]}>
        {loanId && applicant.inReach && (
          <Button
            kind="secondary"
            label={t('loans.open')}
            onPress={() => navigation.push('Loan', {id: loanId})}
          />
        )}
      </DetailCard>
      {state === 'submitted' && (
        <>
          <RetirementWarning
            schedule={schedule}
            retirementDate={application.retirementDate}
          />
          <LoanHistory application={application} />
        </>
      )}
    </>
  );
}
