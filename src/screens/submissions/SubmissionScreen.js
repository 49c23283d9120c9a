import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {AppState} from 'react-native';
import Loaded, {hasData} from '../../components/layout/Loaded';
import {useAction} from '../../hooks/useAction';
import {useRecord} from '../../hooks/useRead';
import {useText} from '../../translations/useText';
import DiscardDraftButton from '../frames/DiscardDraftButton';
import Screen from '../frames/Screen';
import {useNextItem} from '../inbox/useNextItem';
import {useUnsent} from '../outbox/UnsentCards';
import ReplyBox from './ReplyBox';
import SubmissionActions from './SubmissionActions';
import SubmissionDetails from './SubmissionDetails';
import Thread from './Thread';

/** A reply counts as read once it has been on screen, and not while the phone is in a pocket. */
function useMarkRead({data, asOf}) {
  const focused = useIsFocused();
  const {run} = useAction();
  const markRead = useEffectEvent(() => {
    if (data?.unread && AppState.currentState === 'active') {
      run(`/submissions/${data.id}/read`);
    }
  });
  useEffect(() => {
    if (focused) {
      markRead();
    }
  }, [focused, asOf]);
}

/** A submission and its thread, for its sender or its officer. With the `own` parameter it stays readable offline. */
export default function SubmissionScreen({route}) {
  const {id, own, queue} = route.params;
  const {t} = useText();
  const openNext = useNextItem();
  const read = useRecord(`/submissions/${id}`, {keep: own});
  useMarkRead(read);
  const unsent = useUnsent('Submission')
    .filter(item => item.params.id === id)
    .reverse();
  const draft = unsent.find(item => item.status === 'draft');
  const mayReply = hasData(read) && read.data.actions.includes('reply');
  const onAnswered = () => queue && openNext();
  return (
    <Screen
      title={
        read.data ? t(`submissionKind.${read.data.kind}`) : t('submissions.one')
      }
      asOf={read.asOf}
      actions={draft && !mayReply && <DiscardDraftButton draftId={draft.id} />}
      footer={
        mayReply && (
          <ReplyBox key={id} id={id} draft={draft} onSent={onAnswered} />
        )
      }>
      <Loaded read={read}>
        {submission => (
          <Thread
            key={id}
            submission={submission}
            unsent={unsent.filter(item => !mayReply || item !== draft)}
            onRefresh={read.refresh}
            before={<SubmissionDetails submission={submission} />}
            after={
              <SubmissionActions submission={submission} onDone={onAnswered} />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
