import Loaded from '../../components/layout/Loaded';
import {useRecord} from '../../hooks/useRead';
import {useText} from '../../translations/useText';
import {registerUrl} from '../../utils/registerUrl';
import AccountScreen from '../applications/AccountScreen';
import LeaveLedger from './LeaveLedger';

/** One's own applications and Leave Account, or those of the `employee` parameter. */
export default function LeaveScreen({route}) {
  const {employee, leaveCode} = route.params ?? {};
  const {t} = useText();
  const standing = useRecord(registerUrl('/leave/standing', employee), {
    keep: !employee,
  });
  return (
    <AccountScreen
      title={t('leave.title')}
      employee={employee}
      asOf={standing.asOf}
      tabs={[
        {value: 'applications', label: t('application.list')},
        {value: 'account', label: t('leave.account')},
      ]}
      initialTab={route.name === 'LeaveAccount' ? 'account' : 'applications'}
      applications={{
        path: '/leave-applications',
        forms: ['ApplyLeave', 'JoiningReport', 'LeaveWithdrawal'],
        emptyText: t('leave.empty'),
      }}
      applyLabel={t('leave.applyTitle')}
      accountIsLedger
      renderAccount={() => (
        <Loaded read={standing}>
          {({balances, outlooks}) => (
            <LeaveLedger
              employee={employee}
              balances={balances}
              outlooks={outlooks}
              firstCode={leaveCode}
            />
          )}
        </Loaded>
      )}
    />
  );
}
