import {reversalForm} from '@sevabahi/rules/forms/loans.js';
import {isReversible} from '@sevabahi/rules/loans.js';
import {useState} from 'react';
import {Text} from '../../components/basics';
import SmallButton from '../../components/buttons/SmallButton';
import {LedgerBand, LedgerRow} from '../../components/lists/Ledger';
import {useText} from '../../translations/useText';
import ReasonDialog from '../records/ReasonDialog';

export default function RecoveryLedger({loan, mayChange}) {
  const {t, format} = useText();
  const [reversing, setReversing] = useState(null);
  return (
    <>
      <LedgerBand title={t('loans.ledger')} />
      {loan.recoveries.length === 0 && (
        <Text variant="subtitle" textAlign="center">
          {t('loans.emptyLedger', {month: loan.startMonth})}
        </Text>
      )}
      {loan.recoveries.map(recovery => (
        <LedgerRow
          key={recovery.id}
          title={t(`loans.recoveryKind.${recovery.kind}`)}
          description={recovery.reason}
          date={
            recovery.date
              ? format.date(recovery.date)
              : format.month(recovery.month)
          }
          isCredit={recovery.amount > 0}
          amount={format.rupees(Math.abs(recovery.amount))}
          balance={t('loans.left', {amount: recovery.outstanding})}>
          {mayChange && isReversible(recovery, loan) && (
            <SmallButton
              icon="undo-variant"
              alignSelf="flex-start"
              label={t('loans.reversal.action', {amount: recovery.amount})}
              onPress={() => setReversing(recovery)}
            />
          )}
        </LedgerRow>
      ))}
      {reversing && (
        <ReasonDialog
          icon="undo-variant"
          title={t('loans.reversal.title')}
          body={t('loans.reversal.body', {
            amount: reversing.amount,
            date: reversing.date,
          })}
          confirmLabel={t('loans.reversal.confirm')}
          doneMessage={t('loans.reversal.done')}
          request={{
            url: `/admin/repayments/${reversing.id}/reversal`,
            schema: reversalForm,
          }}
          onClose={() => setReversing(null)}
        />
      )}
    </>
  );
}
