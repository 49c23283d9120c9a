import {checkForm} from '@sevabahi/rules/forms/checkForm.js';
import {loanForm, loanTermsForm} from '@sevabahi/rules/forms/loans.js';
import {assessLoan, planLoan} from '@sevabahi/rules/loans.js';
import Note, {FailureNote} from '../../components/cards/Note';
import RupeeField from '../../components/inputs/RupeeField';
import SelectField from '../../components/inputs/SelectField';
import TextField from '../../components/inputs/TextField';
import {useMe, useToday} from '../../hooks/useMe';
import {useRecord} from '../../hooks/useRead';
import {useText} from '../../translations/useText';
import ApplicationFormScreen from '../applications/ApplicationFormScreen';
import {useApplicationForm} from '../applications/useApplicationForm';
import {loanName} from './loanName';
import {RetirementWarning} from './Schedule';

function Plan({terms}) {
  const {t} = useText();
  const {retirementDate} = useMe();
  const schedule = planLoan(terms, useToday());
  return (
    <>
      <Note
        title={t('loans.aMonth', {amount: schedule.monthlyRecovery})}
        text={t('loans.plan', {...schedule, count: schedule.months})}
      />
      <RetirementWarning schedule={schedule} retirementDate={retirementDate} />
    </>
  );
}

export default function ApplyLoanScreen() {
  const {t} = useText();
  const read = useRecord('/loan-types', {keep: true});
  const {form, returned} = useApplicationForm({
    url: '/loan-applications',
    schema: loanForm,
    emptyValues: {loanType: '', amount: '', instalments: '', purpose: ''},
  });
  const types = read.data?.items ?? [];
  const {loanType} = form.values;
  const terms = checkForm(loanTermsForm, form.values).value;
  const refusal =
    terms && loanType
      ? assessLoan({...terms, loanType}, types).refusal
      : undefined;
  const options = types
    .filter(({offered}) => offered)
    .map(({code, name, ceiling}) => ({
      value: code,
      label: loanName(t, code, name),
      description: ceiling ? t('loans.upTo', {ceiling}) : t('loans.noCeiling'),
    }));
  return (
    <ApplicationFormScreen
      title={t(returned ? 'loans.editTitle' : 'loans.applyTitle')}
      form={form}
      read={read}
      disabled={Boolean(refusal)}>
      <SelectField
        {...form.field('loanType')}
        label={t('loans.type')}
        required
        options={options}
      />
      <RupeeField
        {...form.field('amount')}
        label={t('loans.amount')}
        required
      />
      <TextField
        {...form.field('instalments')}
        label={t('loans.instalments')}
        hint={t('loans.instalmentsHint')}
        inputMode="numeric"
        required
      />
      {refusal ? (
        <FailureNote failure={refusal} />
      ) : (
        terms && <Plan terms={terms} />
      )}
      <TextField
        {...form.field('purpose')}
        label={t('loans.purpose')}
        required
        multiline
      />
    </ApplicationFormScreen>
  );
}
