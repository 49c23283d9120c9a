import RecordCard from '../../components/cards/RecordCard';
import PagedList from '../../components/lists/PagedList';
import {useSearch} from '../../hooks/useSearch';
import {useText} from '../../translations/useText';
import Screen from '../frames/Screen';
import SearchBar from '../records/SearchBar';

export default function HouseRentScreen({navigation}) {
  const {t} = useText();
  const {search, ...found} = useSearch('/admin/house-rents');
  return (
    <Screen
      title={t('payroll.task.houseRent.title')}
      asOf={found.list.asOf}
      top={<SearchBar {...search} label={t('records.searchOffices')} />}>
      <PagedList
        {...found}
        renderItem={office => (
          <RecordCard
            icon="office-building-outline"
            title={office.name}
            subtitle={
              office.parentOfficeName &&
              t('records.under', {name: office.parentOfficeName})
            }
            facts={[
              {
                icon: 'home-city-outline',
                value: t('payroll.rates.ofBasic', {value: office.houseRent}),
              },
            ]}
            onPress={() => navigation.navigate('RateHistory', {office})}
          />
        )}
        empty={{text: t('records.noOffices')}}
      />
    </Screen>
  );
}
