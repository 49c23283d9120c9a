import {isReversible} from '@sevabahi/rules/imports.js';
import Button from '../../components/buttons/Button';
import {FailureNote} from '../../components/cards/Note';
import StepHeader, {StepTitle} from '../../components/headers/StepHeader';
import Loaded, {hasData} from '../../components/layout/Loaded';
import ScrollBody from '../../components/layout/ScrollBody';
import {useAdminJob} from '../../hooks/useAdminJob';
import {useRecord} from '../../hooks/useRead';
import {useSystemBack} from '../../hooks/useSystemBack';
import {useText} from '../../translations/useText';
import {getCountValues} from '../../utils/counts';
import Screen from '../frames/Screen';
import {IMPORT_STEPS, isBatch, isWorking, KIND_LOOKS} from './describeImport';
import {ConfirmButton, ReverseButton} from './ImportActions';
import ImportReport, {BatchDetails} from './ImportReport';
import ImportRows from './ImportRows';
import JobProgress, {Emblem} from './JobProgress';

function Working({batch: {kind, fileName, job}}) {
  const {t} = useText();
  const {share} = useAdminJob(job.id);
  return (
    <JobProgress
      icon={KIND_LOOKS[kind].icon}
      title={t(`imports.working.${job.step}`)}
      label={fileName ?? t(`imports.kind.${kind}.name`)}
      share={share}
      note={t('imports.mayLeave')}
    />
  );
}

function Opening({batch, stepped}) {
  const {t} = useText();
  if (!isBatch(batch)) {
    return (
      <StepTitle
        title={t('imports.previewTitle')}
        lead={t('imports.previewLead')}
      />
    );
  }
  return stepped ? (
    <>
      <Emblem icon="check" fill="jade" />
      <StepTitle
        title={t('imports.finished')}
        lead={t('imports.rowsSaved', getCountValues(batch.saved))}
      />
    </>
  ) : (
    <BatchDetails batch={batch} />
  );
}

function Outcome({batch, stepped, onRefresh}) {
  const {t} = useText();
  const failure = <FailureNote failure={batch.job?.failure} />;
  if (batch.state === 'received') {
    return (
      <ScrollBody px="xl" justifyContent="center">
        <Emblem icon="file-alert-outline" fill="red" />
        <StepTitle title={t('imports.nothingSaved')} lead={batch.fileName} />
        {failure}
      </ScrollBody>
    );
  }
  return (
    <ImportRows key={batch.state} batch={batch} onRefresh={onRefresh}>
      <Opening batch={batch} stepped={stepped} />
      {failure}
      <ImportReport batch={batch} />
    </ImportRows>
  );
}

/** One import at whatever stage it is in. It is `stepped` when it follows the screen on which its file was chosen. */
export default function ImportBatchScreen({navigation, route}) {
  const {id, stepped} = route.params;
  const {t} = useText();
  const read = useRecord(`/admin/imports/${id}`);
  const batch = hasData(read) && read.data;
  const isUnsaved = batch && !isBatch(batch);
  const confirmed =
    batch &&
    (isBatch(batch) || (isWorking(batch) && batch.job.step === 'save'));
  // Returning to step 1 would offer the saved file again.
  const skipsFirstStep = Boolean(stepped && confirmed);
  const leave = () => navigation.pop(skipsFirstStep ? 2 : 1);
  useSystemBack(skipsFirstStep, leave);
  const chooseAgain = () =>
    stepped ? leave() : navigation.replace('ImportFile', {kind: batch.kind});

  function mainAction() {
    if (!isBatch(batch)) {
      return batch.saved > 0 ? (
        <ConfirmButton batch={batch} />
      ) : (
        <Button label={t('imports.chooseAgain')} onPress={chooseAgain} />
      );
    }
    return stepped ? (
      <Button label={t('common.done')} onPress={leave} />
    ) : (
      isReversible(batch) && <ReverseButton batch={batch} />
    );
  }
  return (
    <Screen
      white
      title={
        isUnsaved
          ? t(`imports.kind.${batch.kind}.name`)
          : t('imports.importedFile')
      }
      subtitle={isUnsaved ? batch.fileName : undefined}
      header={
        stepped ? (
          <StepHeader
            step={confirmed ? 3 : 2}
            steps={IMPORT_STEPS}
            onBack={leave}
          />
        ) : undefined
      }
      asOf={read.asOf}
      footer={batch && !isWorking(batch) && mainAction()}>
      <Loaded read={read}>
        {() =>
          isWorking(batch) ? (
            <Working batch={batch} />
          ) : (
            <Outcome batch={batch} stepped={stepped} onRefresh={read.refresh} />
          )
        }
      </Loaded>
    </Screen>
  );
}
