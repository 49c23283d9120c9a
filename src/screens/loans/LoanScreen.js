import {monthOf} from '@sevabahi/rules/dates.js';
import {remainingSchedule} from '@sevabahi/rules/loans.js';
import {mayChangePayOf} from '@sevabahi/rules/pay/access.js';
import {Box, Row, Text} from '../../components/basics';
import ProgressBar from '../../components/basics/ProgressBar';
import Button from '../../components/buttons/Button';
import Note from '../../components/cards/Note';
import MenuGroup from '../../components/lists/MenuGroup';
import {useMe, useToday} from '../../hooks/useMe';
import {useText} from '../../translations/useText';
import RecordScreen from '../frames/RecordScreen';
import {useListedRecord} from '../frames/useListedRecord';
import {LoanFigures} from './LoanCard';
import {loanName} from './loanName';
import RecoveryLedger from './RecoveryLedger';

function Standing({loan}) {
  const {t} = useText();
  const today = useToday();
  const {outstanding, recovered, principal} = loan;
  const left = outstanding > 0 && remainingSchedule(loan, monthOf(today));
  return (
    <>
      <Box>
        <Text role="heading" aria-level={2} variant="headline">
          {loanName(t, loan.loanType, loan.loanName)}
        </Text>
        <Text variant="lead">
          {left ? t('loans.leftToPay', {outstanding}) : t('loans.fullyRepaid')}
        </Text>
      </Box>
      <Row gap="m">
        <ProgressBar
          flex={1}
          label={t('loans.figure.recovered')}
          share={recovered / principal}
        />
        <Text variant="strong">
          {t('loans.percent', {
            value: Math.floor((recovered * 100) / principal),
          })}
        </Text>
      </Row>
      <LoanFigures loan={loan} />
      {left && (
        <Note
          title={t('loans.aMonth', {amount: loan.monthlyRecovery})}
          text={t('loans.remaining', {...left, count: left.months})}
        />
      )}
    </>
  );
}

/** The loan `id`. Opened from a list, it shows that list's `loan` at once, and offline. */
export default function LoanScreen({navigation, route}) {
  const {id, employee} = route.params;
  const {t} = useText();
  const me = useMe();
  const read = useListedRecord(`/loans/${id}`, route.params.loan);
  const loan = read.data;
  const mayChange = loan && mayChangePayOf(me, loan.employeeId);
  return (
    <RecordScreen
      white
      title={t('loans.loan')}
      subtitle={employee?.fullName}
      read={read}
      footer={({outstanding}) =>
        mayChange &&
        outstanding > 0 && (
          <Button
            label={t('loans.repayment.title')}
            onPress={() => navigation.navigate('Repayment', {loan})}
          />
        )
      }>
      {() => (
        <>
          <Standing loan={loan} />
          {loan.applicationId && (
            <MenuGroup
              rows={[
                {
                  icon: 'file-document-outline',
                  label: t('loans.openApplication'),
                  onPress: () =>
                    navigation.push('Application', {id: loan.applicationId}),
                },
              ]}
            />
          )}
          <RecoveryLedger loan={loan} mayChange={mayChange} />
        </>
      )}
    </RecordScreen>
  );
}
