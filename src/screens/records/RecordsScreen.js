import {useState} from 'react';
import OptionsSheet from '../../components/bottomSheets/OptionsSheet';
import PlusButton from '../../components/buttons/PlusButton';
import TabStrip from '../../components/headers/TabStrip';
import PagedList from '../../components/lists/PagedList';
import {useSearch} from '../../hooks/useSearch';
import {useText} from '../../translations/useText';
import AuditLog from '../audit/AuditLog';
import Screen from '../frames/Screen';
import EmployeeCard from './EmployeeCard';
import OfficeCard from './OfficeCard';
import SearchBar from './SearchBar';

const LISTS = {
  employees: {
    url: '/admin/employees',
    searchLabel: 'records.searchEmployees',
    emptyText: 'records.noEmployees',
    renderItem: employee => <EmployeeCard employee={employee} />,
  },
  offices: {
    url: '/admin/offices',
    searchLabel: 'records.searchOffices',
    emptyText: 'records.noOffices',
    renderItem: office => <OfficeCard office={office} />,
  },
};

const ADDITIONS = [
  {
    screen: 'EmployeeForm',
    icon: 'account-plus-outline',
    title: 'records.addEmployee',
  },
  {
    screen: 'OfficeForm',
    icon: 'office-building-outline',
    title: 'records.addOffice',
  },
  {screen: 'PostForm', icon: 'chair-rolling', title: 'incumbency.addPost'},
  {screen: 'LeaveTypeForm', icon: 'calendar-edit', title: 'leaveTypes.add'},
];

export default function RecordsScreen({navigation}) {
  const {t} = useText();
  const [tab, setTab] = useState('employees');
  const [adding, setAdding] = useState(false);
  const shown = LISTS[tab];
  const {list, search, onClearFilter} = useSearch(shown?.url);
  const tabs = [
    {value: 'employees', label: t('records.employees')},
    {value: 'offices', label: t('records.offices')},
    {value: 'audit', label: t('audit.title')},
  ];
  function changeTab(value) {
    search.onChange('');
    setTab(value);
  }
  return (
    <Screen
      title={t('records.title')}
      asOf={list.asOf}
      top={
        <>
          <TabStrip tabs={tabs} value={tab} onChange={changeTab} />
          {shown && <SearchBar {...search} label={t(shown.searchLabel)} />}
        </>
      }>
      {shown ? (
        <>
          <PagedList
            key={tab}
            list={list}
            renderItem={shown.renderItem}
            empty={{text: t(shown.emptyText)}}
            onClearFilter={onClearFilter}
          />
          <PlusButton
            label={t('records.add')}
            onPress={() => setAdding(true)}
          />
        </>
      ) : (
        <AuditLog />
      )}
      <OptionsSheet
        open={adding}
        onClose={() => setAdding(false)}
        title={t('records.add')}
        options={ADDITIONS.map(({screen, icon, title}) => ({
          value: screen,
          icon,
          label: t(title),
        }))}
        onChoose={screen => navigation.navigate(screen)}
      />
    </Screen>
  );
}
