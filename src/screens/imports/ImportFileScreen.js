import {
  IMPORT_KINDS,
  IMPORT_LIMIT_BYTES,
  IMPORT_LIMIT_MB,
} from '@sevabahi/rules/imports.js';
import {useContext, useEffect, useEffectEvent, useState} from 'react';
import StepHeader, {StepTitle} from '../../components/headers/StepHeader';
import SelectField from '../../components/inputs/SelectField';
import ScrollBody from '../../components/layout/ScrollBody';
import {useFiles} from '../../hooks/useFiles';
import {useText} from '../../translations/useText';
import Screen from '../frames/Screen';
import SubmitButton from '../frames/SubmitButton';
import {SyncContext} from '../frames/SyncContext';
import ColumnGuide from './ColumnGuide';
import {IMPORT_STEPS, KIND_LOOKS} from './describeImport';
import FileField from './FileField';
import Progress from './Progress';

// A larger file is worked on as a job, which shows its progress and cannot time out.
const QUICK_BYTES = 200 * 1024;

export default function ImportFileScreen({navigation, route}) {
  const {t} = useText();
  const {reachable} = useContext(SyncContext);
  const [kind, setKind] = useState(route.params?.kind ?? 'events');
  const [file, setFile] = useState();
  const {pick, upload, discard, busy, progress, failure, clearFailure} =
    useFiles();
  const tooLarge = file?.sizeBytes > IMPORT_LIMIT_BYTES;

  const release = useEffectEvent(staged => staged && discard(staged));
  useEffect(() => () => void release(file), [file]);

  const change = setter => value => {
    clearFailure();
    setter(value);
  };
  async function preview() {
    const answer = await upload('/admin/legacy-import', file, {
      params: {
        kind,
        preview: true,
        fileName: file.name,
        background: file.sizeBytes > QUICK_BYTES,
        errorLimit: 0,
      },
    });
    if (answer && navigation.isFocused()) {
      navigation.navigate('ImportBatch', {id: answer.id, stepped: true});
    }
  }
  return (
    <Screen
      white
      header={
        <StepHeader step={1} steps={IMPORT_STEPS} onBack={navigation.goBack} />
      }
      footer={
        <>
          {busy === 'upload' && (
            <Progress label={t('imports.sending')} share={progress} />
          )}
          <SubmitButton
            form={{failure, busy: busy === 'upload', submit: preview}}
            label={
              reachable ? t('imports.preview') : t('common.connectionRequired')
            }
            disabled={!file || tooLarge || (!reachable && !failure)}
          />
        </>
      }>
      <ScrollBody px="xl">
        <StepTitle
          title={t('imports.chooseTitle')}
          lead={t('imports.chooseLead')}
        />
        <SelectField
          label={t('imports.holds')}
          required
          value={kind}
          onChange={change(setKind)}
          options={IMPORT_KINDS.map(value => ({
            value,
            icon: KIND_LOOKS[value].icon,
            label: t(`imports.kind.${value}.name`),
            description: t(`imports.kind.${value}.about`),
          }))}
        />
        <FileField
          file={file}
          busy={Boolean(busy)}
          picking={busy === 'pick'}
          error={
            tooLarge && t('refusal.import_too_large', {max: IMPORT_LIMIT_MB})
          }
          onPick={async () => setFile(await pick('csv'))}
          onRemove={() => change(setFile)(undefined)}
        />
        <ColumnGuide kind={kind} />
      </ScrollBody>
    </Screen>
  );
}
