import PlusButton from '../../components/buttons/PlusButton';
import RecordCard from '../../components/cards/RecordCard';
import PagedList from '../../components/lists/PagedList';
import {useAdminJob} from '../../hooks/useAdminJob';
import {useList} from '../../hooks/useRead';
import {useText} from '../../translations/useText';
import {getCountValues} from '../../utils/counts';
import Screen from '../frames/Screen';
import {chipOf, isBatch, isWorking, KIND_LOOKS} from './describeImport';

function BatchCard({batch, onPress}) {
  const {t, format} = useText();
  const {kind, fileName, saved, errorCount, createdAt, createdByName} = batch;
  // The list loads again when the job ends.
  useAdminJob(isWorking(batch) && batch.job.id);
  return (
    <RecordCard
      icon={KIND_LOOKS[kind].icon}
      title={t(`imports.kind.${kind}.name`)}
      subtitle={fileName}
      {...chipOf(batch, t)}
      facts={[
        isBatch(batch) && {
          icon: 'check-circle-outline',
          value: t('imports.rowsSaved', getCountValues(saved)),
        },
        isBatch(batch) &&
          errorCount > 0 && {
            icon: 'alert-circle-outline',
            value: t('imports.errorRows', getCountValues(errorCount)),
          },
        {icon: 'account-outline', value: createdByName},
        {icon: 'clock-outline', value: format.time(createdAt)},
      ]}
      onPress={onPress}
    />
  );
}

export default function ImportsScreen({navigation}) {
  const {t} = useText();
  const list = useList('/admin/imports');
  const importFile = () => navigation.navigate('ImportFile');
  return (
    <Screen title={t('imports.title')} asOf={list.asOf}>
      <PagedList
        list={list}
        renderItem={batch => (
          <BatchCard
            batch={batch}
            onPress={() => navigation.navigate('ImportBatch', {id: batch.id})}
          />
        )}
        empty={{
          text: t('imports.empty'),
          action: t('imports.importFile'),
          onPress: importFile,
        }}
      />
      {list.data?.length > 0 && (
        <PlusButton label={t('imports.importFile')} onPress={importFile} />
      )}
    </Screen>
  );
}
