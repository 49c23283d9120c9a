import {useNavigation} from '@react-navigation/native';
import {
  ATTENTION_COUNT_LIMIT,
  ATTENTION_KINDS,
} from '@sevabahi/rules/employees.js';
import {Box} from '../../components/basics';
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

export default function AdminWork() {
  const navigation = useNavigation();
  const {t} = useText();
  const read = useRecord('/admin/attention', {keep: true});

  function listWork(counts) {
    const kinds = ATTENTION_KINDS.filter(kind => counts[kind] > 0);
    if (kinds.length === 0) {
      return <Note tone="success" text={t('attention.nothing')} />;
    }
    return (
      <Box>
        {kinds.map(kind => {
          const count = counts[kind];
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
      </Box>
    );
  }
  return (
    <DetailCard title={t('attention.title')}>
      <Loaded read={read}>{listWork}</Loaded>
    </DetailCard>
  );
}
