import {
  correctableDetails,
  correctableTypes,
  otherDetailsOf,
} from '@sevabahi/rules/corrections.js';
import {correctionForm} from '@sevabahi/rules/forms/orders.js';
import {followsDecision} from '@sevabahi/rules/serviceBook.js';
import Note from '../../components/cards/Note';
import DateField from '../../components/inputs/DateField';
import SelectField from '../../components/inputs/SelectField';
import TextField from '../../components/inputs/TextField';
import {useToday} from '../../hooks/useMe';
import {useText} from '../../translations/useText';
import FormScreen from '../frames/FormScreen';
import ReasonField from '../records/ReasonField';
import {useRecordForm} from '../records/useRecordForm';
import {detailLabel} from '../serviceBook/describeEvent';
import DetailFields from './DetailFields';

export default function CorrectionScreen({route}) {
  const {event} = route.params;
  const {id, type, effectiveDate, details} = event;
  const {t} = useText();
  const today = useToday();
  const otherDetails = otherDetailsOf(event);
  const form = useRecordForm({
    url: '/admin/service-events',
    id,
    editSchema: correctionForm,
    initialValues: {type, effectiveDate, details, otherDetails},
    savedMessage: t('corrections.saved'),
  });
  return (
    <FormScreen
      title={t('corrections.title')}
      subtitle={event.employeeName}
      form={form}>
      {followsDecision(event) ? (
        <Note text={t('refusal.event_follows_decision')} />
      ) : (
        <>
          <Note text={t('corrections.note')} />
          <SelectField
            {...form.field('type')}
            label={t('serviceBook.type')}
            required
            options={correctableTypes(event).map(value => ({
              value,
              label: t(`eventType.${value}`),
            }))}
          />
          <DateField
            {...form.field('effectiveDate')}
            label={t('orders.effectiveDate')}
            today={today}
            required
          />
        </>
      )}
      <DetailFields
        form={form}
        names={correctableDetails({...event, type: form.values.type})}
      />
      {otherDetails.map((detail, index) => (
        <TextField
          key={detail.name}
          {...form.field(`otherDetails[${index}].value`)}
          label={detailLabel(detail, t)}
        />
      ))}
      <ReasonField form={form} />
    </FormScreen>
  );
}
