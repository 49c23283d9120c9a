import Note from '../../components/cards/Note';
import PagedList from '../../components/lists/PagedList';
import {useList} from '../../hooks/useRead';
import {useText} from '../../translations/useText';
import Screen from '../frames/Screen';
import EmployeeCard from './EmployeeCard';
import OfficeCard from './OfficeCard';

const DATES = ['dateOfBirth', 'joiningDate', 'retirementDate'];

export default function AttentionScreen({route}) {
  const {kind} = route.params;
  const {t, format} = useText();
  const list = useList(`/admin/attention/${kind}`);
  const datesOf = employee =>
    DATES.map(name => ({
      icon: 'calendar-outline',
      label: t(`employee.${name}`),
      value: format.date(employee[name]),
    }));
  return (
    <Screen title={t(`attention.${kind}.title`)} asOf={list.asOf}>
      <PagedList
        list={list}
        header={
          list.data?.length > 0 && <Note text={t(`attention.${kind}.help`)} />
        }
        renderItem={record =>
          kind === 'withoutOfficer' ? (
            <OfficeCard office={record} />
          ) : (
            <EmployeeCard
              employee={record}
              facts={kind === 'doubtfulDates' ? datesOf(record) : undefined}
            />
          )
        }
        empty={{text: t('attention.done')}}
      />
    </Screen>
  );
}
