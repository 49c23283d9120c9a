import {useNavigation} from '@react-navigation/native';
import {
  ATTENTION_COUNT_LIMIT,
  ATTENTION_KINDS,
} from '@sevabahi/rules/employees.js';
import {Box, Text} from '../../components/basics';
import Button from '../../components/buttons/Button';
import ButtonRow from '../../components/buttons/ButtonRow';
import DetailCard from '../../components/cards/DetailCard';
import Note from '../../components/cards/Note';
import Loaded from '../../components/layout/Loaded';
import MenuRow from '../../components/lists/MenuRow';
import {useRecord} from '../../hooks/useRead';
import {useText} from '../../translations/useText';

const ICONS = {
  withoutOfficer: 'office-building-outline',
  withoutBalance: 'calendar-month-outline',
  withoutBasicPay: 'currency-inr',
  doubtfulDates: 'calendar-question',
};

function AttentionList({attention}) {
  const navigation = useNavigation();
  const {t} = useText();
  const kinds = ATTENTION_KINDS.filter(kind => attention[kind] > 0);
  if (kinds.length === 0 && !attention.lacksDearnessRate) {
    return <Note tone="success" text={t('attention.nothing')} />;
  }
  return (
    <Box>
      {kinds.map(kind => {
        const count = attention[kind];
        const total = count < ATTENTION_COUNT_LIMIT ? count : `${count - 1}+`;
        return (
          <MenuRow
            key={kind}
            icon={ICONS[kind]}
            label={t(`attention.${kind}.title`)}
            description={t(
              kind === 'withoutOfficer'
                ? 'attention.offices'
                : 'attention.people',
              {count, total},
            )}
            onPress={() => navigation.navigate('Attention', {kind})}
          />
        );
      })}
      {attention.lacksDearnessRate && (
        <MenuRow
          icon="percent-outline"
          label={t('attention.noDearnessRate')}
          description={t('setUp.basicPayWhy')}
          onPress={() =>
            navigation.navigate('RateForm', {name: 'dearnessAllowance'})
          }
        />
      )}
    </Box>
  );
}

/** Replaces the attention list while the department has only administrators. */
function GettingStarted() {
  const navigation = useNavigation();
  const {t} = useText();
  return (
    <DetailCard title={t('gettingStarted.title')}>
      <Text variant="subtitle">{t('gettingStarted.lead')}</Text>
      <Box>
        {['offices', 'employees'].map(kind => (
          <MenuRow
            key={kind}
            icon="file-upload-outline"
            label={t(`gettingStarted.import.${kind}`)}
            onPress={() => navigation.navigate('ImportFile', {kind})}
          />
        ))}
        <MenuRow
          icon="pencil-outline"
          label={t('gettingStarted.addManually')}
          onPress={() => navigation.navigate('Records')}
        />
      </Box>
    </DetailCard>
  );
}

export default function AdminWork() {
  const navigation = useNavigation();
  const {t} = useText();
  const read = useRecord('/admin/attention', {keep: true});
  if (read.data?.lacksStaff) {
    return <GettingStarted />;
  }
  return (
    <>
      <DetailCard title={t('attention.title')}>
        <Loaded read={read}>
          {attention => <AttentionList attention={attention} />}
        </Loaded>
      </DetailCard>
      <ButtonRow>
        <Button
          kind="secondary"
          label={t('records.addEmployee')}
          onPress={() => navigation.navigate('EmployeeForm')}
        />
        <Button
          label={t('payroll.task.run.title')}
          onPress={() => navigation.navigate('PayRun')}
        />
      </ButtonRow>
    </>
  );
}
