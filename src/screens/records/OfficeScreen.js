import {useNavigation} from '@react-navigation/native';
import Button from '../../components/buttons/Button';
import DetailCard from '../../components/cards/DetailCard';
import Note from '../../components/cards/Note';
import SectionHeading from '../../components/headers/SectionHeading';
import Loaded, {hasData} from '../../components/layout/Loaded';
import MenuGroup from '../../components/lists/MenuGroup';
import PagedList from '../../components/lists/PagedList';
import {useList, useRecord} from '../../hooks/useRead';
import {useText} from '../../translations/useText';
import Screen from '../frames/Screen';
import OfficeCard from './OfficeCard';

function OfficeSummary({office}) {
  const navigation = useNavigation();
  const {t} = useText();
  const {name, parentOfficeName, officerNames, staffCount} = office;
  const open = (screen, params) => () =>
    navigation.push(screen, {office, ...params});
  return (
    <>
      {officerNames.length === 0 && staffCount > 0 && (
        <Note tone="problem" text={t('records.noOfficerNote')} />
      )}
      {officerNames.length === 1 && !parentOfficeName && (
        <Note text={t('records.oneOfficerNote')} />
      )}
      <DetailCard
        title={name}
        rows={[
          {
            label: t('records.parentOffice'),
            value: parentOfficeName ?? t('records.noParent'),
          },
          {
            label: t('records.officers'),
            value: officerNames.join(', ') || t('records.nobody'),
          },
          {label: t('records.inService'), value: staffCount},
        ]}
      />
      <MenuGroup
        rows={[
          {
            icon: 'sitemap-outline',
            label: t('incumbency.chart'),
            onPress: open('Incumbency'),
          },
          {
            icon: 'account-group-outline',
            label: t('incumbency.staff'),
            onPress: open('Incumbency', {tab: 'staff'}),
          },
          {
            icon: 'account-plus-outline',
            label: t('records.addEmployee'),
            onPress: open('EmployeeForm'),
          },
          {
            icon: 'account-switch-outline',
            label: t('records.giveCharge'),
            onPress: open('ChargeForm'),
          },
          {
            icon: 'home-city-outline',
            label: t('payroll.task.houseRent.title'),
            onPress: open('RateHistory'),
          },
          {icon: 'history', label: t('audit.title'), onPress: open('Audit')},
        ]}
      />
    </>
  );
}

export default function OfficeScreen({navigation, route}) {
  const {id} = route.params;
  const {t} = useText();
  const read = useRecord(`/admin/offices/${id}`);
  const below = useList('/admin/offices', {params: {parentOfficeId: id}});
  return (
    <Screen
      title={t('employee.office')}
      asOf={read.asOf}
      footer={
        hasData(read) && (
          <Button
            label={t('records.editOffice')}
            onPress={() =>
              navigation.navigate('OfficeForm', {office: read.data})
            }
          />
        )
      }>
      <Loaded read={read}>
        {office => (
          <PagedList
            list={{
              ...below,
              refresh: () => Promise.all([read.refresh(), below.refresh()]),
            }}
            header={
              <>
                <OfficeSummary office={office} />
                {below.data?.length > 0 && (
                  <SectionHeading title={t('records.officesBelow')} />
                )}
              </>
            }
            renderItem={child => <OfficeCard office={child} />}
          />
        )}
      </Loaded>
    </Screen>
  );
}
