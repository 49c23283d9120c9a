import {Box} from '../../../components/basics';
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

/** The figures of a summary. `commutation` is a control to show just above the figures that it moves. */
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
                {figure.name === 'commutedLumpSum' && commutation && (
                  <Box borderTopWidth={1} borderColor="hairline" py="m">
                    {commutation}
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
