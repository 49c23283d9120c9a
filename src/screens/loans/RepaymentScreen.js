import {repaymentForm} from '@sevabahi/rules/forms/loans.js';
import DateField from '../../components/inputs/DateField';
import RupeeField from '../../components/inputs/RupeeField';
import TextField from '../../components/inputs/TextField';
import {useToday} from '../../hooks/useMe';
import {useText} from '../../translations/useText';
import FormScreen from '../frames/FormScreen';
import {useOwnerSubtitle} from '../records/useOwnerSubtitle';
import {useRecordForm} from '../records/useRecordForm';
import {loanName} from './loanName';

export default function RepaymentScreen({route}) {
  const {loan} = route.params;
  const {t} = useText();
  const today = useToday();
  const subtitle = useOwnerSubtitle(
    loan.employeeId,
    loanName(t, loan.loanType, loan.loanName),
  );
  const form = useRecordForm({
    url: `/admin/loans/${loan.id}/repayments`,
    schema: repaymentForm,
    initialValues: {amount: '', date: today, reason: ''},
    savedMessage: t('loans.repayment.saved'),
  });
  return (
    <FormScreen
      title={t('loans.repayment.title')}
      subtitle={subtitle}
      form={form}>
      <RupeeField
        {...form.field('amount')}
        label={t('loans.amount')}
        hint={t('loans.leftToPay', {outstanding: loan.outstanding})}
        required
      />
      <DateField
        {...form.field('date')}
        label={t('loans.repayment.date')}
        today={today}
        required
      />
      <TextField
        {...form.field('reason')}
        label={t('loans.repayment.reference')}
        hint={t('loans.repayment.referenceHint')}
        required
      />
    </FormScreen>
  );
}
