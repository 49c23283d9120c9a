import Button from '../../components/buttons/Button';
import {FailureNote} from '../../components/cards/Note';
import {useText} from '../../translations/useText';

/** Sends a form, and says why if that failed. When the server gave no answer it offers Retry. */
export default function SubmitButton({
  form: {failure, busy, submit},
  label,
  disabled,
}) {
  const {t} = useText();
  return (
    <>
      <FailureNote failure={failure} />
      <Button
        label={failure && !failure.refused ? t('common.retry') : label}
        busy={busy}
        disabled={disabled}
        onPress={submit}
      />
    </>
  );
}
