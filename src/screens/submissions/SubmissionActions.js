import {useState} from 'react';
import Button from '../../components/buttons/Button';
import ButtonRow from '../../components/buttons/ButtonRow';
import Note from '../../components/cards/Note';
import ConfirmDialog from '../../components/modals/ConfirmDialog';
import {useAction} from '../../hooks/useAction';
import {useToast} from '../../providers/ToastProvider';
import {useText} from '../../translations/useText';

const ACTIONS = {
  sendUp: {path: 'send-up', icon: 'arrow-up-bold-outline'},
  close: {path: 'close', icon: 'check'},
};

/** Tells the sender what happens next, and what they can do if it doesn't. */
function Outlook({submission}) {
  const {t} = useText();
  const {actions, sendUpFrom, hasDecider, replies} = submission;
  const values = {office: submission.higherOfficeName, date: sendUpFrom};
  const lines = [
    !hasDecider && t('submissions.noOfficer'),
    hasDecider && replies.length === 0 && t('submissions.noReplyYet'),
    actions.includes('sendUp')
      ? t('submissions.sendUp.offer', values)
      : sendUpFrom && t('submissions.sendUp.later', values),
  ].filter(Boolean);
  return (
    lines.length > 0 && (
      <Note tone={hasDecider ? 'help' : 'problem'} text={lines.join(' ')} />
    )
  );
}

export default function SubmissionActions({submission, onDone}) {
  const {t} = useText();
  const confirm = useToast();
  const {run, busy, failure, offline, clearFailure} = useAction();
  const [asking, setAsking] = useState(null);
  const offered = Object.keys(ACTIONS).filter(action =>
    submission.actions.includes(action),
  );

  function ask(action) {
    clearFailure();
    setAsking(action);
  }
  async function act() {
    if (await run(`/submissions/${submission.id}/${ACTIONS[asking].path}`)) {
      setAsking(null);
      confirm(t(`submissions.${asking}.done`));
      onDone();
    }
  }
  return (
    <>
      {submission.party === 'sender' && submission.state !== 'closed' && (
        <Outlook submission={submission} />
      )}
      {offered.length > 0 && (
        <ButtonRow>
          {offered.map(action => (
            <Button
              key={action}
              kind="secondary"
              label={t(`submissions.${action}.action`)}
              onPress={() => ask(action)}
            />
          ))}
        </ButtonRow>
      )}
      {asking && (
        <ConfirmDialog
          icon={ACTIONS[asking].icon}
          title={t(`submissions.${asking}.title`)}
          body={t(`submissions.${asking}.body`, {
            office: submission.higherOfficeName,
          })}
          confirmLabel={t(`submissions.${asking}.confirm`)}
          busy={busy}
          disabled={offline}
          failure={!offline && failure}
          onConfirm={act}
          onCancel={() => setAsking(null)}>
          {offline && (
            <Note tone="problem" text={t('common.connectionRequired')} />
          )}
        </ConfirmDialog>
      )}
    </>
  );
}
