import {useNavigation} from '@react-navigation/native';
import {actingRole} from '@sevabahi/rules/access.js';
import {useState} from 'react';
import Button from '../../components/buttons/Button';
import {LedgerBand, LedgerRow} from '../../components/lists/Ledger';
import PagedList from '../../components/lists/PagedList';
import {useMe} from '../../hooks/useMe';
import {useList} from '../../hooks/useRead';
import {useText} from '../../translations/useText';
import {registerUrl} from '../../utils/registerUrl';
import BalanceCards from './BalanceCards';
import {describeLine} from './describeLine';
import {leaveName} from './leaveName';
import Outlook from './Outlook';

export default function LeaveLedger({employee, balances, outlooks, firstCode}) {
  const navigation = useNavigation();
  const {t, format} = useText();
  const me = useMe();
  const mayAdjust =
    employee && employee.id !== me.id && actingRole(me) === 'admin';
  const [chosenCode, setChosenCode] = useState(firstCode);
  const {leaveCode, name} =
    balances.find(balance => balance.leaveCode === chosenCode) ?? balances[0];
  const list = useList(registerUrl('/leave/ledger', employee), {
    params: {leaveCode, order: 'newest'},
    keep: !employee,
  });
  return (
    <PagedList
      list={list}
      header={
        <>
          <BalanceCards
            balances={balances}
            chosenCode={leaveCode}
            onChoose={setChosenCode}
          />
          <Outlook {...outlooks[leaveCode]} />
          {mayAdjust && (
            <Button
              kind="secondary"
              label={t('records.leaveEntry')}
              onPress={() =>
                navigation.navigate('LeaveEntry', {
                  employee: {...employee, leaveBalances: balances},
                  leaveCode,
                })
              }
            />
          )}
          <LedgerBand
            title={t('leave.accountOf', {name: leaveName(t, leaveCode, name)})}
          />
        </>
      }
      renderItem={entry => (
        <LedgerRow
          title={t(`leave.entryKind.${entry.kind}`)}
          description={describeLine(t, entry)}
          date={format.date(entry.date)}
          isCredit={entry.change >= 0}
          amount={Math.abs(entry.change)}
          balance={t('leave.runningBalance', {balance: entry.balance})}
        />
      )}
      empty={{text: t('leave.emptyLedger')}}
    />
  );
}
