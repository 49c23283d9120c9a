import ConfirmDialog from '../../components/modals/ConfirmDialog';
import {useOnlineForm} from '../../hooks/useOnlineForm';
import {useToast} from '../../providers/ToastProvider';
import ReasonField from './ReasonField';

/** Asks why, then sends `request`: the options of `useOnlineForm`. */
export default function ReasonDialog({
  request,
  doneMessage,
  onClose,
  onDone = onClose,
  ...dialog
}) {
  const confirm = useToast();
  const form = useOnlineForm({
    initialValues: {},
    ...request,
    onDone() {
      confirm(doneMessage);
      onDone();
    },
  });
  return (
    <ConfirmDialog
      {...dialog}
      dirty={form.dirty}
      busy={form.busy}
      failure={form.failure}
      onConfirm={form.submit}
      onCancel={onClose}>
      <ReasonField form={form} />
    </ConfirmDialog>
  );
}
