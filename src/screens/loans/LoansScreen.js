import PagedList from '../../components/lists/PagedList';
import {useList} from '../../hooks/useRead';
import {useText} from '../../translations/useText';
import {registerUrl} from '../../utils/registerUrl';
import AccountScreen from '../applications/AccountScreen';
import LoanCard from './LoanCard';

/** One's own Loan Account and applications, or those of the `employee` parameter. */
export default function LoansScreen({navigation, route}) {
  const {employee} = route.params ?? {};
  const {t} = useText();
  const list = useList(registerUrl('/loans', employee), {keep: !employee});
  const openLoan = loan =>
    navigation.push('Loan', {id: loan.id, loan, employee, asOf: list.asOf});
  return (
    <AccountScreen
      title={t('loans.title')}
      employee={employee}
      asOf={list.asOf}
      tabs={[
        {value: 'account', label: t('loans.account')},
        {value: 'applications', label: t('application.list')},
      ]}
      initialTab="account"
      applications={{
        path: '/loan-applications',
        forms: ['ApplyLoan'],
        emptyText: t('loans.noApplications'),
      }}
      applyLabel={t('loans.applyTitle')}
      renderAccount={applyAction => (
        <PagedList
          list={list}
          renderItem={loan => (
            <LoanCard loan={loan} onPress={() => openLoan(loan)} />
          )}
          empty={{text: t('loans.empty'), ...applyAction}}
        />
      )}
    />
  );
}
