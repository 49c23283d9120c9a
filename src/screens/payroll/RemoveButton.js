import {useState} from 'react';
import IconButton from '../../components/buttons/IconButton';
import ConfirmDialog from '../../components/modals/ConfirmDialog';
import {useAction} from '../../hooks/useAction';
import {useToast} from '../../providers/ToastProvider';
import {useText} from '../../translations/useText';

/** Deletes the record at `url`, known to the user as `name`, after saying the `consequence`. */
export default function RemoveButton({url, name, consequence}) {
  const {t} = useText();
  const confirm = useToast();
  const {run, busy, failure, clearFailure} = useAction();
  const [asking, setAsking] = useState(false);
  function close() {
    setAsking(false);
    clearFailure();
  }
  async function remove() {
    if (await run(url, {}, 'DELETE')) {
      close();
      confirm(t('payroll.remove.done'));
    }
  }
  return (
    <>
      <IconButton
        icon="trash-can-outline"
        color="muted"
        label={t('payroll.remove.action', {name})}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmDialog
          icon="trash-can-outline"
          title={t('payroll.remove.title', {name})}
          body={consequence}
          confirmLabel={t('payroll.remove.confirm')}
          busy={busy}
          failure={failure}
          onConfirm={remove}
          onCancel={close}
        />
      )}
    </>
  );
}
