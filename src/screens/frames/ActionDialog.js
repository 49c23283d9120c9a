import Note from '../../components/cards/Note';
import ConfirmDialog from '../../components/modals/ConfirmDialog';
import {useAction} from '../../hooks/useAction';
import {useToast} from '../../providers/ToastProvider';
import {useText} from '../../translations/useText';

/** Asks for confirmation, then sends a request with no body to `url`. Other props go to ConfirmDialog. */
export default function ActionDialog({
  url,
  method,
  doneMessage,
  onDone,
  onClose,
  ...dialog
}) {
  const {t} = useText();
  const showToast = useToast();
  const {run, busy, failure, offline} = useAction();

  async function sendRequest() {
    if (await run(url, {}, method)) {
      onClose();
      showToast(doneMessage);
      onDone?.(doneMessage);
    }
  }
  return (
    <ConfirmDialog
      {...dialog}
      busy={busy}
      disabled={offline}
      failure={!offline && failure}
      onConfirm={sendRequest}
      onCancel={onClose}>
      {offline && <Note tone="problem" text={t('common.connectionRequired')} />}
    </ConfirmDialog>
  );
}
