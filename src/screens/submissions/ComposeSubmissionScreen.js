import {submissionForm} from '@sevabahi/rules/forms/submissions.js';
import {
  MOST_ATTACHMENTS,
  SUBMISSION_KINDS,
} from '@sevabahi/rules/submissions.js';
import Note from '../../components/cards/Note';
import SelectField from '../../components/inputs/SelectField';
import TextField from '../../components/inputs/TextField';
import {useQueuedForm} from '../../hooks/useQueuedForm';
import {useText} from '../../translations/useText';
import AttachmentsField from '../attachments/AttachmentsField';
import FormScreen from '../frames/FormScreen';
import {KIND_ICONS} from './cards';

const EMPTY = {kind: '', subject: '', body: '', attachmentIds: []};

const correctionOf = ({id, type, effectiveDate}, t) => ({
  kind: 'request',
  eventId: id,
  subject: t('submissions.correction.subject', {
    type: t(`eventType.${type}`),
    effectiveDate,
  }),
});

/** With an `event` parameter, it is a request to correct that Service Book event. */
export default function ComposeSubmissionScreen({route}) {
  const event = route.params?.event;
  const {t} = useText();
  const form = useQueuedForm({
    url: '/submissions',
    schema: submissionForm,
    initialValues: {...EMPTY, ...(event && correctionOf(event, t))},
    sentMessage: t('submissions.sent'),
  });
  return (
    <FormScreen
      title={t(event ? 'submissions.correction.title' : 'submissions.new')}
      form={form}
      submitLabel={t('common.submit')}>
      {event ? (
        <Note text={t('submissions.correction.help')} />
      ) : (
        <SelectField
          {...form.field('kind')}
          label={t('submissions.kind')}
          required
          options={SUBMISSION_KINDS.map(kind => ({
            value: kind,
            icon: KIND_ICONS[kind],
            label: t(`submissionKind.${kind}`),
            description: t(`submissions.kindHint.${kind}`),
          }))}
        />
      )}
      <TextField
        {...form.field('subject')}
        label={t('submissions.subject')}
        required
      />
      <TextField
        {...form.field('body')}
        label={t('submissions.body')}
        required
        multiline
      />
      <AttachmentsField
        {...form.field('attachmentIds')}
        most={MOST_ATTACHMENTS}
      />
    </FormScreen>
  );
}
