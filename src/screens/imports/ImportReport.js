import {Box, Text} from '../../components/basics';
import Card from '../../components/cards/Card';
import DetailCard from '../../components/cards/DetailCard';
import IconDisc from '../../components/cards/IconDisc';
import Note from '../../components/cards/Note';
import {useText} from '../../translations/useText';
import {chipOf, counted, grouped, isBatch} from './describeImport';

const Count = ({icon, fill, label, count}) => (
  <Card accessible flexGrow={1} minWidth="28%" maxWidth="100%" p="m" gap="none">
    <IconDisc icon={icon} fill={count > 0 ? fill : 'mist'} size={32} />
    <Text variant="headline" mt="xs">
      {grouped(count)}
    </Text>
    <Text variant="caption">{label}</Text>
  </Card>
);

/** What became of a file's rows, or would, and anything to know of how it was read. */
export default function ImportReport({batch}) {
  const {t} = useText();
  const {saved, duplicates, errorCount, unplaced, keptColumns, ignoredColumns} =
    batch;
  const notes = [
    keptColumns.length > 0 &&
      t('imports.keptColumns', {columns: keptColumns.join(', ')}),
    ignoredColumns.length > 0 &&
      t('imports.ignoredColumns', {columns: ignoredColumns.join(', ')}),
    unplaced > 0 && t('imports.unplaced', counted(unplaced)),
  ].filter(Boolean);
  return (
    <>
      <Box flexDirection="row" flexWrap="wrap" gap="s">
        <Count
          icon="check"
          fill="jade"
          label={isBatch(batch) ? t('imports.saved') : t('imports.toSave')}
          count={saved}
        />
        <Count
          icon="content-copy"
          fill="azure"
          label={t('imports.present')}
          count={duplicates}
        />
        <Count
          icon="exclamation"
          fill="red"
          label={t('imports.errors')}
          count={errorCount}
        />
      </Box>
      {notes.map(note => (
        <Note key={note} text={note} />
      ))}
    </>
  );
}

export function BatchDetails({batch}) {
  const {t, format} = useText();
  return (
    <DetailCard
      title={t(`imports.kind.${batch.kind}.name`)}
      {...chipOf(batch, t)}
      rows={[
        {label: t('imports.file'), value: batch.fileName},
        {label: t('imports.importedBy'), value: batch.createdByName},
        {label: t('imports.sentAt'), value: format.time(batch.createdAt)},
        {label: t('imports.reversedBy'), value: batch.reversedByName},
        {
          label: t('imports.reversedAt'),
          value: batch.reversedAt && format.time(batch.reversedAt),
        },
        {label: t('imports.reason'), value: batch.reversalReason, long: true},
      ]}
    />
  );
}
