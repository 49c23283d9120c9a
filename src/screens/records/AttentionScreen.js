import {useNavigation} from '@react-navigation/native';
import SmallButton from '../../components/buttons/SmallButton';
import FactList from '../../components/cards/FactList';
import Note from '../../components/cards/Note';
import PagedList from '../../components/lists/PagedList';
import {useList} from '../../hooks/useRead';
import {useText} from '../../translations/useText';
import Screen from '../frames/Screen';
import EmployeeCard from './EmployeeCard';
import OfficeCard from './OfficeCard';

const DATE_FIELDS = ['dateOfBirth', 'joiningDate', 'retirementDate'];

/** Attention kind → the import kind that resolves it in bulk. */
const IMPORT_KIND_FOR = {
  withoutBalance: 'leaveBalances',
  withoutBasicPay: 'events',
};

function HelpNote({kind}) {
  const navigation = useNavigation();
  const {t} = useText();
  const importKind = IMPORT_KIND_FOR[kind];
  return (
    <Note text={t(`attention.${kind}.help`)}>
      {importKind && (
        <SmallButton
          icon="file-upload-outline"
          label={t('imports.importFile')}
          alignSelf="flex-start"
          onPress={() => navigation.navigate('ImportFile', {kind: importKind})}
        />
      )}
    </Note>
  );
}

function ServiceDates({employee}) {
  const {t, format} = useText();
  return (
    <FactList
      facts={DATE_FIELDS.map(field => ({
        icon: 'calendar-outline',
        label: t(`employee.${field}`),
        value: format.date(employee[field]),
      }))}
    />
  );
}

export default function AttentionScreen({route}) {
  const {kind} = route.params;
  const {t} = useText();
  const list = useList(`/admin/attention/${kind}`);
  return (
    <Screen title={t(`attention.${kind}.title`)} asOf={list.asOf}>
      <PagedList
        list={list}
        header={list.data?.length > 0 && <HelpNote kind={kind} />}
        renderItem={record =>
          kind === 'withoutOfficer' ? (
            <OfficeCard office={record} />
          ) : (
            <EmployeeCard employee={record}>
              {kind === 'doubtfulDates' && <ServiceDates employee={record} />}
            </EmployeeCard>
          )
        }
        empty={{text: t('attention.done')}}
      />
    </Screen>
  );
}
