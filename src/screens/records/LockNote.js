import Button from '../../components/buttons/Button';
import Note, {FailureNote} from '../../components/cards/Note';
import {useAction} from '../../hooks/useAction';
import {useToast} from '../../providers/ToastProvider';
import {useText} from '../../translations/useText';

export default function LockNote({employee: {id, account}}) {
  const {t} = useText();
  const confirm = useToast();
  const {run, busy, failure} = useAction();
  async function unlock() {
    if (await run(`/admin/employees/${id}/unlock`)) {
      confirm(t('records.unlocked'));
    }
  }
  return (
    <>
      <Note
        tone="problem"
        text={t('records.locked', {until: account.lockedUntil})}>
        <Button
          icon="lock-open-variant-outline"
          label={t('records.unlock')}
          busy={busy}
          onPress={unlock}
        />
      </Note>
      <FailureNote failure={failure} />
    </>
  );
}
