import {Icon, Row, Text} from '../../components/basics';
import ProgressBar from '../../components/basics/ProgressBar';
import Card from '../../components/cards/Card';
import Figures from '../../components/cards/Figures';
import IconDisc from '../../components/cards/IconDisc';
import StatusChip from '../../components/cards/StatusChip';
import {SUBJECTS} from '../../constants/subjects';
import {useText} from '../../translations/useText';
import {loanName} from './loanName';

export function LoanFigures({loan}) {
  const {t, format} = useText();
  return (
    <Figures
      figures={['principal', 'recovered', 'outstanding'].map(name => ({
        label: t(`loans.figure.${name}`),
        value: format.rupees(loan[name]),
      }))}
    />
  );
}

export default function LoanCard({loan, onPress}) {
  const {t} = useText();
  const running = loan.outstanding > 0;
  return (
    <Card onPress={onPress}>
      <Row gap="m">
        <IconDisc icon={SUBJECTS.loans.icon} />
        <Text variant="cardTitle" flex={1}>
          {loanName(t, loan.loanType, loan.loanName)}
        </Text>
        <Icon name="chevron-right" color="link" />
      </Row>
      <LoanFigures loan={loan} />
      <ProgressBar aria-hidden share={loan.recovered / loan.principal} />
      <Row flexWrap="wrap" justifyContent="space-between" columnGap="s">
        <Row gap="xs" flexShrink={1}>
          <Icon name="calendar-month-outline" size={17} color="muted" />
          <Text variant="subtitle" flexShrink={1}>
            {t('loans.from', {month: loan.startMonth})}
          </Text>
        </Row>
        {running ? (
          <Text variant="value">
            {t('loans.aMonth', {amount: loan.monthlyRecovery})}
          </Text>
        ) : (
          <StatusChip state="closed" label={t('loans.repaid')} />
        )}
      </Row>
    </Card>
  );
}
