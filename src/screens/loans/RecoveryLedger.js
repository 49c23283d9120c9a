import {reversalForm} from '@sevabahi/rules/forms/loans.js';
import {isReversible} from '@sevabahi/rules/loans.js';
import {useState} from 'react';
import {Text} from '../../components/basics';
import SmallButton from '../../components/buttons/SmallButton';
import TextField from '../../components/inputs/TextField';
import {LedgerBand, LedgerRow} from '../../components/lists/Ledger';
import ConfirmDialog from '../../components/modals/ConfirmDialog';
import {useOnlineForm} from '../../hooks/useOnlineForm';
import {useToast} from '../../providers/ToastProvider';
import {useText} from '../../translations/useText';

function ReversalDialog({repayment: {id, amount, date}, onClose}) {
  const {t} = useText();
  const confirm = useToast();
  const form = useOnlineForm({
    url: `/admin/repayments/${id}/reversal`,
    schema: reversalForm,
    initialValues: {reason: ''},
    onDone() {
      confirm(t('loans.reversal.done'));
      onClose();
    },
  });
  return (
    <ConfirmDialog
      icon="undo-variant"
      title={t('loans.reversal.title')}
      body={t('loans.reversal.body', {amount, date})}
      confirmLabel={t('loans.reversal.confirm')}
      dirty={form.dirty}
      busy={form.busy}
      failure={form.failure}
      onConfirm={form.submit}
      onCancel={onClose}>
      <TextField
        {...form.field('reason')}
        label={t('loans.reversal.reason')}
        required
        multiline
      />
    </ConfirmDialog>
  );
}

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
        <ReversalDialog
          repayment={reversing}
          onClose={() => setReversing(null)}
        />
      )}
    </>
  );
}
