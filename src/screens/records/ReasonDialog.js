import ConfirmDialog from '../../components/modals/ConfirmDialog';
import {useSavingForm} from '../../hooks/useSavingForm';
import ReasonField from './ReasonField';

/** Asks why, then sends `request`: the options of `useOnlineForm`. */
export default function ReasonDialog({
  request,
  doneMessage,
  onClose,
  onDone = onClose,
  ...dialog
}) {
  const form = useSavingForm({
    initialValues: {},
    ...request,
    savedMessage: doneMessage,
    onSaved: () => onDone(),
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
