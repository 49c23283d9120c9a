import {Box, Text} from '../../../components/basics';
import DetailCard from '../../../components/cards/DetailCard';
import Note from '../../../components/cards/Note';
import {useText} from '../../../translations/useText';
import FigureRow from './FigureRow';
import MissingNote from './MissingNote';

const GROUPS = {
  basis: ['halfYears', 'emoluments'],
  pension: ['pension', 'commutedLumpSum', 'reducedPension'],
  once: ['serviceGratuity', 'retirementGratuity', 'dues', 'leaveEncashment'],
  family: ['familyPension', 'enhancedFamilyPension'],
};

function CommutedShare({percent}) {
  const {t} = useText();
  return (
    <Box accessible>
      <Text variant="subtitle">{t('pensionField.commutePercent')}</Text>
      <Text variant="heading">{percent}%</Text>
    </Box>
  );
}

/** The figures of a summary. `commutation` is an input that replaces the read-only commuted share. */
export default function WorkedSheet({summary, commutation}) {
  const {t} = useText();
  const {figures, isEstimate, basis} = summary;
  const groups = Object.entries(GROUPS)
    .map(([group, names]) => [
      group,
      figures.filter(({name}) => names.includes(name)),
    ])
    .filter(([, listed]) => listed.length > 0);
  return (
    <>
      <Note
        title={isEstimate && t('pension.estimate')}
        text={t(isEstimate ? 'pension.estimateBody' : 'pension.workedOn', {
          date: basis.workedOn,
        })}
      />
      <MissingNote missing={summary.missing} />
      {groups.map(([group, listed]) => (
        <DetailCard key={group} title={t(`pensionGroup.${group}`)}>
          <Box>
            {listed.map(figure => (
              <Box key={figure.name}>
                {figure.name === 'commutedLumpSum' && (
                  <Box borderTopWidth={1} borderColor="hairline" py="m">
                    {commutation || (
                      <CommutedShare percent={summary.commutePercent} />
                    )}
                  </Box>
                )}
                <FigureRow figure={figure} />
              </Box>
            ))}
          </Box>
        </DetailCard>
      ))}
    </>
  );
}
