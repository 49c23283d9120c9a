import Loaded, {hasData} from '../../components/layout/Loaded';
import {useAction} from '../../hooks/useAction';
import {useOnRecordViewed} from '../../hooks/useOnRecordViewed';
import {useRecord} from '../../hooks/useRead';
import {useToast} from '../../providers/ToastProvider';
import {useText} from '../../translations/useText';
import DiscardDraftButton from '../frames/DiscardDraftButton';
import Screen from '../frames/Screen';
import {useNextItem} from '../inbox/useNextItem';
import ReplyBox from './ReplyBox';
import SubmissionActions from './SubmissionActions';
import SubmissionDetails from './SubmissionDetails';
import Thread from './Thread';
import {useOutgoing} from './useOutgoing';

/** A submission and its thread, for its sender or its officer. With the `own` parameter it stays readable offline. */
export default function SubmissionScreen({route}) {
  const {id, own, queue, draftId} = route.params;
  const {t} = useText();
  const confirm = useToast();
  const openNext = useNextItem();
  const read = useRecord(`/submissions/${id}`, {keep: own});
  const {run} = useAction();
  useOnRecordViewed(
    read,
    ({unread}) => unread && run(`/submissions/${id}/read`),
  );
  const mayReply = hasData(read) && read.data.actions.includes('reply');
  const {outgoing, draft, remember} = useOutgoing(id, draftId);
  const onAnswered = doneMessage => queue && openNext(doneMessage);

  function onSent(reply) {
    remember(reply);
    if (!reply.waitingFor) {
      confirm(t('submissions.replySent'));
      onAnswered(t('submissions.replySent'));
    }
  }
  return (
    <Screen
      title={
        read.data ? t(`submissionKind.${read.data.kind}`) : t('submissions.one')
      }
      asOf={read.asOf}
      actions={draft && !mayReply && <DiscardDraftButton draftId={draft.id} />}
      footer={mayReply && <ReplyBox id={id} draft={draft} onSent={onSent} />}>
      <Loaded read={read}>
        {submission => (
          <Thread
            submission={submission}
            outgoing={outgoing.filter(
              item => !mayReply || item.status !== 'draft',
            )}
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
