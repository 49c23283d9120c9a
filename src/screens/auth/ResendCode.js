import {RESEND_WAIT_MS} from '@sevabahi/rules/accounts.js';
import {useEffect, useState} from 'react';
import {Text} from '../../components/basics';
import LinkButton from '../../components/buttons/LinkButton';
import {FailureNote} from '../../components/cards/Note';
import {useAction} from '../../hooks/useAction';
import {useToast} from '../../providers/ToastProvider';
import {useText} from '../../translations/useText';

// Read from the clock, because timers stop while the user is away in their SMS app.
function useRemainingSeconds(sentAt) {
  const [, tick] = useState();
  // Absolute, so that a clock that is set back does not add its change to the wait.
  const elapsedMs = Math.abs(Date.now() - sentAt);
  const seconds = Math.ceil((RESEND_WAIT_MS - elapsedMs) / 1000);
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
  const seconds = useRemainingSeconds(sentAt);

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
