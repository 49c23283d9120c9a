import {officeEditForm, officeForm} from '@sevabahi/rules/forms/records.js';
import TextField from '../../components/inputs/TextField';
import {useText} from '../../translations/useText';
import FormScreen from '../frames/FormScreen';
import OfficeField from './OfficeField';
import ReasonField from './ReasonField';
import {useRecordForm} from './useRecordForm';

/** Adds an office, or edits the `office` parameter. */
export default function OfficeFormScreen({route}) {
  const office = route.params?.office;
  const {t} = useText();
  const form = useRecordForm({
    url: '/admin/offices',
    id: office?.id,
    schema: officeForm,
    editSchema: officeEditForm,
    initialValues: {
      name: office?.name ?? '',
      parentOfficeId: office?.parentOfficeId ?? null,
    },
    savedMessage: t('records.officeSaved'),
  });
  return (
    <FormScreen
      title={t(office ? 'records.editOffice' : 'records.addOffice')}
      form={form}>
      <TextField
        {...form.field('name')}
        label={t('records.officeName')}
        autoCapitalize="words"
        required
      />
      <OfficeField
        {...form.field('parentOfficeId')}
        label={t('records.parentOffice')}
        firstLabel={office?.parentOfficeName}
        noneLabel={t('records.noParent')}
      />
      {office && <ReasonField form={form} />}
    </FormScreen>
  );
}
