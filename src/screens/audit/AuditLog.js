import {useNavigation} from '@react-navigation/native';
import {auditFilterForm} from '@sevabahi/rules/forms/records.js';
import {memo} from 'react';
import {Box, Icon, Text} from '../../components/basics';
import {useIsTextLarge} from '../../components/basics/useIsTextLarge';
import Card from '../../components/cards/Card';
import IconDisc from '../../components/cards/IconDisc';
import PagedList from '../../components/lists/PagedList';
import {useForm} from '../../hooks/useForm';
import {useList} from '../../hooks/useRead';
import {useText} from '../../translations/useText';
import AuditFilter from './AuditFilter';
import {describeEntry} from './describeEntry';

const NO_FILTER = {
  employeeId: null,
  actorId: null,
  entity: '',
  fromDate: '',
  toDate: '',
};

const AuditRow = memo(function AuditRow({entry, startsDay, withoutOwner}) {
  const navigation = useNavigation();
  const text = useText();
  const isTextLarge = useIsTextLarge();
  const {icon, title, subject, author} = describeEntry(
    withoutOwner ? {...entry, employeeName: null} : entry,
    text,
  );
  return (
    <Box gap="s">
      {startsDay && (
        <Text role="heading" aria-level={2} variant="cardTitle" mt="s">
          {text.format.date(entry.date)}
        </Text>
      )}
      <Card
        flexDirection="row"
        alignItems="center"
        p="m"
        onPress={() => navigation.navigate('AuditEntry', {id: entry.id})}>
        {!isTextLarge && <IconDisc icon={icon} />}
        <Box flex={1}>
          <Text variant="strong">{title}</Text>
          {subject ? (
            <Text variant="value" numberOfLines={2}>
              {subject}
            </Text>
          ) : null}
          <Text variant="caption">
            {text.t('audit.byName', {name: author})}
          </Text>
        </Box>
        <Icon name="chevron-right" color="link" />
      </Card>
    </Box>
  );
});

/** The audit log, newest first and grouped by day. `scope` holds it to one person or record. */
export default function AuditLog({scope}) {
  const {t} = useText();
  const form = useForm({schema: auditFilterForm, initialValues: NO_FILTER});
  const filters = Object.entries(form.values).filter(
    ([name, value]) => value && !form.problems?.[name],
  );
  const list = useList('/admin/audit', {
    params: {...Object.fromEntries(filters), ...scope},
  });
  const clear =
    filters.length > 0 ? () => form.setValues(NO_FILTER) : undefined;
  return (
    <PagedList
      list={list}
      gap="s"
      header={
        <AuditFilter form={form} isScoped={Boolean(scope)} onClear={clear} />
      }
      renderItem={(entry, index) => (
        <AuditRow
          entry={entry}
          withoutOwner={Boolean(scope?.employeeId)}
          startsDay={list.data[index - 1]?.date !== entry.date}
        />
      )}
      empty={{text: t('audit.empty')}}
      onClearFilter={clear}
    />
  );
}
