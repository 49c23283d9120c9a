import {isInService} from '@sevabahi/rules/applications.js';
import {useState} from 'react';
import PlusButton from '../../components/buttons/PlusButton';
import TabStrip from '../../components/headers/TabStrip';
import Loaded from '../../components/layout/Loaded';
import {useMe} from '../../hooks/useMe';
import {useRecord} from '../../hooks/useRead';
import {useText} from '../../translations/useText';
import {registerUrl} from '../../utils/registerUrl';
import ApplicationList from '../applications/ApplicationList';
import Screen from '../frames/Screen';
import LeaveLedger from './LeaveLedger';

/** One's own applications and Leave Account, or those of the `employee` parameter. */
export default function LeaveScreen({navigation, route}) {
  const {employee, leaveCode} = route.params ?? {};
  const {t} = useText();
  const me = useMe();
  const [tab, setTab] = useState(
    route.name === 'LeaveAccount' ? 'account' : 'applications',
  );
  const standing = useRecord(registerUrl('/leave/standing', employee), {
    keep: !employee,
  });
  const apply =
    !employee && isInService(me)
      ? () => navigation.navigate('ApplyLeave')
      : undefined;
  const tabs = [
    {value: 'applications', label: t('leave.applications')},
    {value: 'account', label: t('leave.account')},
  ];
  return (
    <Screen
      white={tab === 'account'}
      title={t('leave.title')}
      subtitle={employee?.fullName}
      asOf={standing.asOf}
      top={<TabStrip tabs={tabs} value={tab} onChange={setTab} />}>
      {tab === 'account' ? (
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
      ) : (
        <>
          <ApplicationList
            path="/leave-applications"
            employee={employee}
            forms={['ApplyLeave', 'JoiningReport', 'LeaveWithdrawal']}
            empty={{
              text: t('leave.empty'),
              action: t('leave.apply'),
              onPress: apply,
            }}
          />
          {apply && (
            <PlusButton label={t('leave.applyTitle')} onPress={apply} />
          )}
        </>
      )}
    </Screen>
  );
}
