import {Text} from '../../../components/basics';
import DetailCard from '../../../components/cards/DetailCard';
import PersonCard from '../../../components/cards/PersonCard';
import CheckField from '../../../components/inputs/CheckField';
import {useMe} from '../../../hooks/useMe';
import {useText} from '../../../translations/useText';
import ChangeButton from '../ChangeButton';
import GapsRequest from '../GapsRequest';
import PapersCards from '../PapersCards';
import {say} from '../sheet/say';
import ServiceCard from '../sheet/ServiceCard';

export default function DeclarationStep({form, schema, summary}) {
  const {t} = useText();
  const me = useMe();
  const changeStep = step => form.setValues({step});
  return (
    <>
      <PersonCard person={me} />
      <ServiceCard summary={summary}>
        <GapsRequest requestId={summary.gapsRequestId} />
      </ServiceCard>
      <DetailCard
        title={t(
          summary.isEstimate ? 'pension.estimatedAmounts' : 'pension.amounts',
        )}
        rows={[
          summary.mayCommute && {
            label: t('pensionField.commutePercent'),
            value: `${summary.commutePercent}%`,
          },
          ...summary.figures.map(figure => ({
            label: t(`pensionSheet.figure.${figure.name}`),
            value: say(t, figure.shown),
          })),
        ]}>
        {summary.mayCommute && (
          <ChangeButton step="summary" onChangeStep={changeStep} />
        )}
      </DetailCard>
      <PapersCards
        papers={schema.cast(form.values, {assert: false})}
        onChangeStep={changeStep}
      />
      <DetailCard title={t('pensionStep.declaration.title')}>
        <Text>{t('pensionSheet.declaration')}</Text>
        <CheckField
          {...form.field('declarationAccepted')}
          label={t('pensionField.declarationAccepted')}
        />
      </DetailCard>
    </>
  );
}
