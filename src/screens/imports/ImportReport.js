import {isReversible} from '@sevabahi/rules/imports.js';
import {Row, Text} from '../../components/basics';
import Card from '../../components/cards/Card';
import DetailCard from '../../components/cards/DetailCard';
import IconDisc from '../../components/cards/IconDisc';
import Note from '../../components/cards/Note';
import {useText} from '../../translations/useText';
import {formatCount, getCountValues} from '../../utils/counts';
import {chipOf, isBatch} from './describeImport';

const Count = ({icon, fill, label, count}) => (
  <Row accessible gap="m">
    <IconDisc icon={icon} fill={count > 0 ? fill : 'mist'} size={32} />
    <Row flex={1} flexWrap="wrap" justifyContent="space-between" columnGap="m">
      <Text variant="label" flexShrink={1}>
        {label}
      </Text>
      <Text variant="title">{formatCount(count)}</Text>
    </Row>
  </Row>
);

/** What became of a file's rows, or would, and anything to know of how it was read. */
export default function ImportReport({batch}) {
  const {t} = useText();
  const {saved, duplicates, errorCount, unplaced, keptColumns, ignoredColumns} =
    batch;
  const willBeFinal =
    !isBatch(batch) && saved > 0 && !isReversible({...batch, state: 'saved'});
  const notes = [
    willBeFinal && t('imports.notReversible'),
    keptColumns.length > 0 &&
      t('imports.keptColumns', {columns: keptColumns.join(', ')}),
    ignoredColumns.length > 0 &&
      t('imports.ignoredColumns', {columns: ignoredColumns.join(', ')}),
    unplaced > 0 && t('imports.unplaced', getCountValues(unplaced)),
  ].filter(Boolean);
  return (
    <>
      <Card py="m" gap="s">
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
      </Card>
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
