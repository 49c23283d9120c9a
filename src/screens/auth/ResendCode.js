import {RESEND_WAIT_MS} from '@sevabahi/rules/accounts.js';
import {useEffect, useState} from 'react';
import {Text} from '../../components/basics';
import LinkButton from '../../components/buttons/LinkButton';
import {FailureNote} from '../../components/cards/Note';
import {useAction} from '../../hooks/useAction';
import {useToast} from '../../providers/ToastProvider';
import {useText} from '../../translations/useText';

// Read from the clock, because timers stop while the user is away in their SMS app.
function useSecondsUntil(time) {
  const [, tick] = useState();
  const seconds = Math.ceil((time - Date.now()) / 1000);
  const counting = seconds > 0;
  useEffect(() => {
    const timer = counting && setInterval(() => tick({}), 1000);
    return () => clearInterval(timer);
  }, [counting]);
  return seconds;
}

export default function ResendCode({challengeId}) {
  const {t} = useText();
  const confirm = useToast();
  const {run, busy, failure} = useAction();
  const [sentAt, setSentAt] = useState(Date.now);
  const seconds = useSecondsUntil(sentAt + RESEND_WAIT_MS);

  async function resend() {
    if (await run('/auth/resend', {challengeId})) {
      setSentAt(Date.now());
      confirm(t('auth.resent'));
    }
  }
  if (seconds > 0) {
    return (
      <Text variant="subtitle" textAlign="center">
        {t('auth.resendIn', {seconds})}
      </Text>
    );
  }
  return (
    <>
      <LinkButton label={t('auth.resend')} disabled={busy} onPress={resend} />
      <FailureNote failure={failure} />
    </>
  );
}
