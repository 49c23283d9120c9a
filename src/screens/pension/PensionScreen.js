import {maySubmitPapers} from '@sevabahi/rules/pension/cases.js';
import {Box, Icon, Row, Text} from '../../components/basics';
import IconDisc from '../../components/cards/IconDisc';
import {FailureNote} from '../../components/cards/Note';
import StatusChip from '../../components/cards/StatusChip';
import {StepTitle} from '../../components/headers/StepHeader';
import {SUBJECTS} from '../../constants/subjects';
import {useMe} from '../../hooks/useMe';
import {useRecord} from '../../hooks/useRead';
import {useText} from '../../translations/useText';
import DiscardDraftButton from '../frames/DiscardDraftButton';
import RecordScreen from '../frames/RecordScreen';
import PapersButton, {useUnsentPapers} from './PapersButton';
import {PensionCase} from './PensionCaseScreen';
import {STEPS} from './usePensionSteps';

const CIRCLE_SIZE = 32;

function StepRow({step, index, done}) {
  const {t} = useText();
  return (
    <Row alignItems="stretch" gap="m">
      <Box alignItems="center">
        <Box
          width={CIRCLE_SIZE}
          height={CIRCLE_SIZE}
          borderRadius="round"
          alignItems="center"
          justifyContent="center"
          bg={done ? 'primary' : 'linkTint'}>
          {done ? (
            <Icon name="check" size={20} color="white" />
          ) : (
            <Text variant="strong" color="link" allowFontScaling={false}>
              {index + 1}
            </Text>
          )}
        </Box>
        {step !== STEPS.at(-1) && <Box flex={1} width={2} bg="hairline" />}
      </Box>
      <Box flex={1} pt="xs" pb="l">
        <Text variant="cardTitle">{t(`pensionStep.${step}.title`)}</Text>
        <Text variant="subtitle">{t(`pensionStep.${step}.lead`)}</Text>
      </Box>
    </Row>
  );
}

function whyNotOpen(me) {
  if (!me.pensionEligible) {
    return {code: 'pension_not_eligible', values: me};
  }
  return maySubmitPapers(me) ? null : {code: 'not_in_service'};
}

/** One's own pension: the opening page of the papers, and the case once there is one. */
export default function PensionScreen() {
  const {t} = useText();
  const me = useMe();
  const read = useRecord('/pension-cases', {keep: true});
  const unsent = useUnsentPapers();
  const caseId = read.data?.items[0]?.id;
  if (caseId) {
    return <PensionCase id={caseId} keep />;
  }
  const stepsDone =
    unsent?.status === 'waiting'
      ? STEPS.length
      : STEPS.indexOf(unsent?.values.step);
  const refusal = whyNotOpen(me);
  return (
    <RecordScreen
      white
      title={t('pension.title')}
      actions={unsent && <DiscardDraftButton draftId={unsent.id} />}
      read={read}
      footer={() =>
        refusal ? <FailureNote failure={refusal} /> : <PapersButton />
      }>
      {() => (
        <>
          <Box alignItems="center" gap="m">
            <IconDisc {...SUBJECTS.pension} size={64} />
            <StepTitle
              title={t('pension.papers')}
              lead={t('pension.lead', {retirementDate: me.retirementDate})}
            />
            {unsent && <StatusChip state={unsent.status} />}
          </Box>
          <Box px="s">
            {STEPS.map((step, index) => (
              <StepRow
                key={step}
                step={step}
                index={index}
                done={index < stepsDone}
              />
            ))}
          </Box>
        </>
      )}
    </RecordScreen>
  );
}
