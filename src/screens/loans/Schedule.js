import {runsPastRetirement} from '@sevabahi/rules/loans.js';
import Note from '../../components/cards/Note';
import {useText} from '../../translations/useText';

/** A recovery schedule as a DetailCard's rows. */
export const scheduleRows = (schedule, {t, format}) => [
  {
    label: t('loans.monthlyRecovery'),
    value: format.rupees(schedule.monthlyRecovery),
    strong: true,
  },
  {
    label: t('loans.lastInstalment'),
    value: format.rupees(schedule.lastInstalment),
  },
  {label: t('loans.firstMonth'), value: format.month(schedule.startMonth)},
  {label: t('loans.finalMonth'), value: format.month(schedule.finalMonth)},
];

export function RetirementWarning({schedule, retirementDate}) {
  const {t} = useText();
  return (
    runsPastRetirement(schedule, retirementDate) && (
      <Note
        tone="problem"
        title={t('loans.pastRetirement')}
        text={t('loans.pastRetirementBody', {retirementDate})}
      />
    )
  );
}
