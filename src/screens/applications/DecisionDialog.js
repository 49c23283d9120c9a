import {needsRemark} from '@sevabahi/rules/applications.js';
import {decisionForm} from '@sevabahi/rules/forms/applications.js';
import {useDispatch} from 'react-redux';
import {Text} from '../../components/basics';
import TextField from '../../components/inputs/TextField';
import ConfirmDialog from '../../components/modals/ConfirmDialog';
import {useOnlineForm} from '../../hooks/useOnlineForm';
import {useToast} from '../../providers/ToastProvider';
import {recordsChanged} from '../../redux/slices/connection';
import {useText} from '../../translations/useText';
import {useNextItem} from '../inbox/useNextItem';
import {KINDS} from './kinds';

const ICONS = {sanction: 'check', reject: 'close', return: 'undo-variant'};

export default function DecisionDialog({application, decision, onClose}) {
  const openNext = useNextItem();
  const dispatch = useDispatch();
  const text = useText();
  const {t} = text;
  const confirm = useToast();
  const {card, SanctionFields} = KINDS[application.kind];
  const {title, facts} = card(application, text);
  const form = useOnlineForm({
    url: `/applications/${application.id}/decision`,
    schema: decisionForm,
    initialValues: {decision, remark: '', revision: application.revision},
    onDone() {
      const doneMessage = t(`decision.${decision}.done`);
      confirm(doneMessage);
      onClose();
      openNext(doneMessage);
    },
  });
  function cancel() {
    // A refusal means that the application behind this dialog has changed.
    if (form.failure?.refused) {
      dispatch(recordsChanged());
    }
    onClose();
  }
  const required = needsRemark(decision);
  return (
    <ConfirmDialog
      icon={ICONS[decision]}
      title={t(`decision.${decision}.title`)}
      body={t(`decision.${decision}.body`, {
        name: application.applicant.fullName,
      })}
      confirmLabel={t(`decision.${decision}.action`)}
      disabled={required && !form.values.remark.trim()}
      busy={form.busy}
      dirty={form.dirty}
      failure={form.failure}
      onConfirm={form.submit}
      onCancel={cancel}>
      <Text variant="value" textAlign="center">
        {title}
        {'\n'}
        {facts[0].value}
      </Text>
      {decision === 'sanction' && SanctionFields && (
        <SanctionFields application={application} form={form} />
      )}
      <TextField
        {...form.field('remark')}
        label={t('application.remark')}
        required={required}
        hint={required && t('refusal.remark_required')}
        multiline
      />
    </ConfirmDialog>
  );
}
