import PlusButton from '../../../components/buttons/PlusButton';
import RecordCard from '../../../components/cards/RecordCard';
import PagedList from '../../../components/lists/PagedList';
import {useSearch} from '../../../hooks/useSearch';
import {useText} from '../../../translations/useText';
import Screen from '../../frames/Screen';
import SearchBar from '../../records/SearchBar';

const CHIP_LOOKS = {running: 'active', upcoming: 'open', ended: 'closed'};

export default function ChargesScreen({navigation}) {
  const {t, format} = useText();
  const {search, ...found} = useSearch('/admin/charges');
  const give = () => navigation.navigate('ChargeForm');
  const card = charge => (
    <RecordCard
      icon="account-switch-outline"
      title={charge.fullName}
      subtitle={`${charge.designation} · ${charge.employeeCode}`}
      state={CHIP_LOOKS[charge.state]}
      stateLabel={t(`charges.state.${charge.state}`)}
      facts={[
        {icon: 'office-building-outline', value: charge.officeName},
        {icon: 'calendar-range', value: format.span(charge)},
        charge.orderNumber && {
          icon: 'file-document-outline',
          label: t('charges.orderNumber'),
          value: charge.orderNumber,
        },
      ]}
      onPress={
        charge.state === 'ended'
          ? undefined
          : () => navigation.navigate('ChargeChange', {charge})
      }
    />
  );
  return (
    <Screen
      title={t('charges.title')}
      asOf={found.list.asOf}
      top={<SearchBar {...search} label={t('charges.search')} />}>
      <PagedList
        {...found}
        renderItem={card}
        empty={{
          text: t('charges.empty'),
          action: t('charges.give'),
          onPress: give,
        }}
      />
      <PlusButton label={t('charges.giveTitle')} onPress={give} />
    </Screen>
  );
}
