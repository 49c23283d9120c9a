import {officeForm} from '@sevabahi/rules/forms/records.js';
import TextField from '../../components/inputs/TextField';
import {useOnlineForm} from '../../hooks/useOnlineForm';
import {useToast} from '../../providers/ToastProvider';
import {useText} from '../../translations/useText';
import FormScreen from '../frames/FormScreen';
import OfficeField from './OfficeField';

export default function OfficeFormScreen({navigation}) {
  const {t} = useText();
  const confirm = useToast();
  const form = useOnlineForm({
    url: '/admin/offices',
    schema: officeForm,
    initialValues: {name: '', parentOfficeId: null},
    onDone() {
      confirm(t('records.officeSaved'));
      navigation.goBack();
    },
  });
  return (
    <FormScreen title={t('records.addOffice')} form={form}>
      <TextField
        {...form.field('name')}
        label={t('records.officeName')}
        autoCapitalize="words"
        required
      />
      <OfficeField
        {...form.field('parentOfficeId')}
        label={t('records.parentOffice')}
        noneLabel={t('records.noParent')}
      />
    </FormScreen>
  );
}
