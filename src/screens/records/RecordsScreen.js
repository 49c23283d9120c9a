import {useState} from 'react';
import {Box} from '../../components/basics';
import OptionsSheet from '../../components/bottomSheets/OptionsSheet';
import PlusButton from '../../components/buttons/PlusButton';
import RecordCard from '../../components/cards/RecordCard';
import TabStrip from '../../components/headers/TabStrip';
import SearchField from '../../components/inputs/SearchField';
import PagedList from '../../components/lists/PagedList';
import {useSearch} from '../../hooks/useSearch';
import {useText} from '../../translations/useText';
import Screen from '../frames/Screen';

export default function RecordsScreen({navigation}) {
  const {t} = useText();
  const [tab, setTab] = useState('employees');
  const [adding, setAdding] = useState(false);
  const {list, search, onClearFilter} = useSearch(`/admin/${tab}`);
  const tabs = [
    {value: 'employees', label: t('records.employees')},
    {value: 'offices', label: t('records.offices')},
  ];
  const employeeCard = ({
    id,
    fullName,
    employeeCode,
    designation,
    officeName,
    status,
  }) => (
    <RecordCard
      icon="account-outline"
      title={fullName}
      subtitle={`${employeeCode} · ${designation} · ${officeName}`}
      state={status === 'active' ? undefined : status}
      onPress={() => navigation.navigate('Employee', {id})}
    />
  );
  const officeCard = ({name, parentOfficeName}) => (
    <RecordCard
      icon="office-building-outline"
      title={name}
      subtitle={
        parentOfficeName && t('records.under', {name: parentOfficeName})
      }
    />
  );
  const showsEmployees = tab === 'employees';
  return (
    <Screen
      title={t('records.title')}
      asOf={list.asOf}
      top={
        <>
          <Box px="l">
            <SearchField
              {...search}
              label={t(
                showsEmployees
                  ? 'records.searchEmployees'
                  : 'records.searchOffices',
              )}
            />
          </Box>
          <TabStrip tabs={tabs} value={tab} onChange={setTab} />
        </>
      }>
      <PagedList
        list={list}
        renderItem={showsEmployees ? employeeCard : officeCard}
        empty={{
          text: t(showsEmployees ? 'records.noEmployees' : 'records.noOffices'),
        }}
        onClearFilter={onClearFilter}
      />
      <PlusButton label={t('records.add')} onPress={() => setAdding(true)} />
      <OptionsSheet
        open={adding}
        onClose={() => setAdding(false)}
        title={t('records.add')}
        options={[
          {
            value: 'EmployeeForm',
            icon: 'account-plus-outline',
            label: t('records.addEmployee'),
          },
          {
            value: 'OfficeForm',
            icon: 'office-building-outline',
            label: t('records.addOffice'),
          },
        ]}
        onChoose={screen => navigation.navigate(screen)}
      />
    </Screen>
  );
}
