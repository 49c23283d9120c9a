import {isInService} from '@sevabahi/rules/applications.js';
import {useState} from 'react';
import PlusButton from '../../components/buttons/PlusButton';
import TabStrip from '../../components/headers/TabStrip';
import PagedList from '../../components/lists/PagedList';
import {useMe} from '../../hooks/useMe';
import {useList} from '../../hooks/useRead';
import {useText} from '../../translations/useText';
import {registerUrl} from '../../utils/registerUrl';
import ApplicationList from '../applications/ApplicationList';
import Screen from '../frames/Screen';
import LoanCard from './LoanCard';

/** One's own Loan Account and applications, or those of the `employee` parameter. */
export default function LoansScreen({navigation, route}) {
  const {employee} = route.params ?? {};
  const {t} = useText();
  const me = useMe();
  const [tab, setTab] = useState('account');
  const list = useList(registerUrl('/loans', employee), {keep: !employee});
  function openForm() {
    // The form returns to where its application will show.
    setTab('applications');
    navigation.navigate('ApplyLoan');
  }
  const apply = !employee && isInService(me) ? openForm : undefined;
  const prompt = text => ({text, action: t('loans.apply'), onPress: apply});
  const tabs = [
    {value: 'account', label: t('loans.account')},
    {value: 'applications', label: t('loans.applications')},
  ];
  return (
    <Screen
      title={t('loans.title')}
      subtitle={employee?.fullName}
      asOf={list.asOf}
      top={<TabStrip tabs={tabs} value={tab} onChange={setTab} />}>
      {tab === 'account' ? (
        <PagedList
          list={list}
          renderItem={loan => (
            <LoanCard
              loan={loan}
              onPress={() =>
                navigation.push('Loan', {
                  id: loan.id,
                  loan,
                  employee,
                  asOf: list.asOf,
                })
              }
            />
          )}
          empty={prompt(t('loans.empty'))}
        />
      ) : (
        <ApplicationList
          path="/loan-applications"
          employee={employee}
          forms={['ApplyLoan']}
          empty={prompt(t('loans.noApplications'))}
        />
      )}
      {apply && <PlusButton label={t('loans.applyTitle')} onPress={apply} />}
    </Screen>
  );
}
