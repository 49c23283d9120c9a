import {useState} from 'react';
import Button from '../../components/buttons/Button';
import ButtonRow from '../../components/buttons/ButtonRow';
import Note from '../../components/cards/Note';
import {useText} from '../../translations/useText';
import ActionDialog from '../frames/ActionDialog';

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
  const [asking, setAsking] = useState(null);
  const offered = Object.keys(ACTIONS).filter(action =>
    submission.actions.includes(action),
  );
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
              onPress={() => setAsking(action)}
            />
          ))}
        </ButtonRow>
      )}
      {asking && (
        <ActionDialog
          url={`/submissions/${submission.id}/${ACTIONS[asking].path}`}
          icon={ACTIONS[asking].icon}
          title={t(`submissions.${asking}.title`)}
          body={t(`submissions.${asking}.body`, {
            office: submission.higherOfficeName,
          })}
          confirmLabel={t(`submissions.${asking}.confirm`)}
          doneMessage={t(`submissions.${asking}.done`)}
          onDone={onDone}
          onClose={() => setAsking(null)}
        />
      )}
    </>
  );
}
