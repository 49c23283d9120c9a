import {loanTypeEditForm, loanTypeForm} from '@sevabahi/rules/forms/loans.js';
import CheckField from '../../components/inputs/CheckField';
import RupeeField from '../../components/inputs/RupeeField';
import TextField from '../../components/inputs/TextField';
import {useText} from '../../translations/useText';
import FormScreen from '../frames/FormScreen';
import {useRecordForm} from '../records/useRecordForm';

export default function LoanTypeFormScreen({route}) {
  const {type} = route.params;
  const {t} = useText();
  const form = useRecordForm({
    url: '/admin/loan-types',
    id: type?.code,
    editSchema: loanTypeEditForm,
    schema: loanTypeForm,
    initialValues: type ?? {name: '', ceiling: '', offered: true},
    savedMessage: t('loans.types.saved'),
  });
  return (
    <FormScreen
      title={t(type ? 'loans.types.edit' : 'loans.types.add')}
      form={form}>
      <TextField
        {...form.field('name')}
        label={t('loans.types.name')}
        required
      />
      <RupeeField
        {...form.field('ceiling')}
        label={t('loans.types.ceiling')}
        hint={t('loans.types.ceilingHint')}
      />
      <CheckField
        {...form.field('offered')}
        label={t('loans.types.offered')}
        hint={t('loans.types.offeredHint')}
      />
    </FormScreen>
  );
}
