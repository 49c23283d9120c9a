import Button from '../../components/buttons/Button';
import DetailCard from '../../components/cards/DetailCard';
import {useRecord} from '../../hooks/useRead';
import {useText} from '../../translations/useText';
import RecordScreen from '../frames/RecordScreen';
import {changedFields, fieldsOf} from './changedFields';
import Changes from './Changes';
import {describeEntry} from './describeEntry';
import {ENTITIES} from './entities';

function EntryBody({entry}) {
  const text = useText();
  const {t, format} = text;
  const {title, author} = describeEntry(entry, text);
  const changed = changedFields(entry, text).map(({name}) => name);
  const rest = fieldsOf(entry.after ?? entry.before, entry, text).filter(
    ({name}) => !changed.includes(name),
  );
  return (
    <>
      <DetailCard
        title={title}
        rows={[
          {label: t('audit.whose'), value: entry.employeeName},
          {label: t('audit.by'), value: author},
          {label: t('audit.when'), value: format.time(entry.at)},
          {label: t('records.reason'), value: entry.reason, long: true},
        ]}
      />
      {changed.length > 0 && (
        <DetailCard title={t('audit.whatChanged')}>
          <Changes entry={entry} />
        </DetailCard>
      )}
      {rest.length > 0 && (
        <DetailCard title={t('audit.particulars')} rows={rest} />
      )}
    </>
  );
}

export default function AuditEntryScreen({navigation, route}) {
  const {t} = useText();
  const read = useRecord(`/admin/audit/${route.params.id}`);

  function linkFor({entity, entityId, employeeId}) {
    const screen = ENTITIES[entity]?.screen;
    const open = () =>
      screen
        ? navigation.push(screen, {id: entityId})
        : navigation.push('Employee', {id: employeeId});
    return (
      (screen || employeeId) && (
        <Button kind="secondary" label={t('audit.openRecord')} onPress={open} />
      )
    );
  }
  return (
    <RecordScreen title={t('audit.entry')} read={read} footer={linkFor}>
      {entry => <EntryBody entry={entry} />}
    </RecordScreen>
  );
}
