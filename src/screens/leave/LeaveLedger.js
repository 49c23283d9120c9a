import {useState} from 'react';
import {LedgerBand, LedgerRow} from '../../components/lists/Ledger';
import PagedList from '../../components/lists/PagedList';
import {useList} from '../../hooks/useRead';
import {useText} from '../../translations/useText';
import {registerUrl} from '../../utils/registerUrl';
import BalanceCards from './BalanceCards';
import {describeLine} from './describeLine';
import {leaveName} from './leaveName';
import Outlook from './Outlook';

export default function LeaveLedger({employee, balances, outlooks, firstCode}) {
  const {t, format} = useText();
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
