import {countDays} from '@sevabahi/rules/dates.js';
import {Text} from '../../../components/basics';
import DetailCard from '../../../components/cards/DetailCard';
import Note from '../../../components/cards/Note';
import {useText} from '../../../translations/useText';
import CareerTimeline from './CareerTimeline';

export const describeGap = (gap, {format}) =>
  `${format.span(gap)} (${format.days(countDays(gap.fromDate, gap.toDate))})`;

/** The dates of a career, its timeline and its gaps. `children` say what to do about the gaps. */
export default function ServiceCard({summary, children}) {
  const text = useText();
  const {t, format} = text;
  const {basis, gaps} = summary;
  return (
    <DetailCard
      title={t('pension.service')}
      rows={[
        ...['dateOfBirth', 'joiningDate', 'retirementDate'].map(field => ({
          label: t(`employee.${field}`),
          value: format.date(basis[field]),
        })),
        {
          label: t('employee.pensionScheme'),
          value: t(`pensionScheme.${basis.scheme}`),
        },
      ]}>
      <CareerTimeline summary={summary} />
      {gaps.length > 0 && (
        <>
          <Note tone="problem" title={t('pension.gaps', {count: gaps.length})}>
            {gaps.map(gap => (
              <Text key={gap.fromDate} variant="value">
                {describeGap(gap, text)}
              </Text>
            ))}
          </Note>
          {children}
        </>
      )}
    </DetailCard>
  );
}
