import SliderField from '../../../components/inputs/SliderField';
import {useText} from '../../../translations/useText';
import GapsRequest from '../GapsRequest';
import ServiceCard from '../sheet/ServiceCard';
import WorkedSheet from '../sheet/WorkedSheet';

export default function SummaryStep({form, summary}) {
  const {t} = useText();
  const {commutePercent, basis, gapsRequestId} = summary;
  const limit = Math.floor(basis.rates.commutationLimit ?? 0);
  return (
    <>
      <ServiceCard summary={summary}>
        <GapsRequest requestId={gapsRequestId} />
      </ServiceCard>
      <WorkedSheet
        summary={summary}
        commutation={
          limit > 0 && (
            <SliderField
              {...form.field('commutePercent')}
              value={commutePercent}
              text={`${commutePercent}%`}
              max={limit}
              label={t('pensionField.commutePercent')}
              hint={t('pension.commuteHint')}
            />
          )
        }
      />
    </>
  );
}
