import {typedPensionPapersForm} from '@sevabahi/rules/forms/pension.js';
import {workOutSheet} from '@sevabahi/rules/pension/sheet.js';
import {useMemo, useState} from 'react';
import Button from '../../components/buttons/Button';
import Note, {FailureNote} from '../../components/cards/Note';
import StepHeader, {StepTitle} from '../../components/headers/StepHeader';
import {hasData, Pending} from '../../components/layout/Loaded';
import ScrollBody from '../../components/layout/ScrollBody';
import {useMe, useToday} from '../../hooks/useMe';
import {useQueuedForm} from '../../hooks/useQueuedForm';
import {useRecord} from '../../hooks/useRead';
import {useText} from '../../translations/useText';
import Screen from '../frames/Screen';
import BankStep from './steps/BankStep';
import DeclarationStep from './steps/DeclarationStep';
import FamilyStep from './steps/FamilyStep';
import SummaryStep from './steps/SummaryStep';
import {typedPapers} from './typedPapers';
import {STEPS, usePensionSteps} from './usePensionSteps';

const BODY_OF_STEP = {
  summary: SummaryStep,
  family: FamilyStep,
  bank: BankStep,
  declaration: DeclarationStep,
};

/** The four steps. With a `returned` parameter, they open filled in with those papers. */
export default function PensionPapersScreen({route}) {
  const returned = route.params?.returned;
  const {t} = useText();
  const me = useMe();
  const today = useToday();
  const read = useRecord('/pension/summary', {keep: true});
  const commutationLimit = read.data?.basis.rates.commutationLimit;
  const schema = useMemo(
    () => typedPensionPapersForm({today, commutationLimit}),
    [today, commutationLimit],
  );
  const [initialValues] = useState(() => typedPapers(me, returned));
  const form = useQueuedForm({
    url: '/pension-cases',
    schema,
    initialValues,
    sentMessage: t('pension.sent'),
  });
  const {step, number, next, back, failure} = usePensionSteps(form);
  const {commutePercent} = form.values;
  const summary = useMemo(
    () =>
      read.data && {
        ...read.data,
        ...workOutSheet(read.data.basis, commutePercent),
      },
    [read.data, commutePercent],
  );

  const ready = hasData(read);
  const isLast = number === STEPS.length;
  const isBlocked = ready && isLast && summary.gaps.length > 0;
  const sendLabel = returned ? 'application.resubmit' : 'common.submit';
  const Body = BODY_OF_STEP[step];
  return (
    <Screen
      white
      asOf={read.asOf}
      header={<StepHeader step={number} steps={STEPS.length} onBack={back} />}
      footer={
        ready && (
          <>
            {isBlocked ? (
              <Note tone="problem" text={t('pension.blocked')} />
            ) : (
              <FailureNote failure={failure} />
            )}
            <Button
              label={t(isLast ? sendLabel : 'pension.next')}
              busy={form.busy}
              disabled={isBlocked}
              onPress={next}
            />
          </>
        )
      }>
      {ready ? (
        <ScrollBody key={step} onRefresh={read.refresh}>
          <StepTitle
            title={t(`pensionStep.${step}.title`)}
            lead={t(
              step === 'summary' && summary.mayCommute
                ? 'pension.commuteLead'
                : `pensionStep.${step}.lead`,
            )}
          />
          {returned && (
            <Note
              title={t('application.returnedWith')}
              text={returned.remark}
            />
          )}
          <Body form={form} schema={schema} summary={summary} />
        </ScrollBody>
      ) : (
        <Pending read={read} />
      )}
    </Screen>
  );
}
