import {memo, useRef} from 'react';
import {ScrollView} from 'react-native';
import {Box, Text} from '../../components/basics';
import {usePullToRefresh} from '../../components/layout/usePullToRefresh';
import {useMe} from '../../hooks/useMe';
import {useText} from '../../translations/useText';
import Bubble from './Bubble';

const PROGRESS = {
  draft: {icon: 'alert-circle-outline', word: 'state.notSent', fill: 'red'},
  waiting: {icon: 'clock-outline', word: 'state.waiting'},
  sent: {icon: 'check', word: 'submissions.justSent'},
};

/** The replies, with sending up and closing marked where they happened. */
const Entries = memo(function Entries({submission}) {
  const {t, format} = useText();
  const me = useMe();
  const {replies, sentUpAt, closedByName, updatedAt} = submission;
  const marks = [
    sentUpAt && {createdAt: sentUpAt, mark: t('submissions.wasSentUp')},
    closedByName && {
      createdAt: updatedAt,
      mark: t('submissions.closedBy', {name: closedByName}),
    },
  ].filter(Boolean);
  return [...replies, ...marks]
    .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt))
    .map(({id, mark, authorId, authorName, body, createdAt}) =>
      mark ? (
        <Box key={mark} alignItems="center" py="s">
          <Text variant="label" textAlign="center">
            {mark}
          </Text>
          <Text variant="caption">{format.time(createdAt)}</Text>
        </Box>
      ) : (
        <Bubble
          key={id}
          author={authorId !== me.id && authorName}
          body={body}
          foot={format.time(createdAt)}
        />
      ),
    );
});

/** The scrolling conversation. It moves to its end for an unread reply, and whenever one is added. */
export default function Thread({
  submission,
  outgoing,
  before,
  after,
  onRefresh,
}) {
  const {t} = useText();
  const refreshControl = usePullToRefresh(onRefresh);
  const {replies, unread} = submission;
  const queued = outgoing.filter(
    item => !replies.some(({id}) => id === item.id),
  );
  const count = replies.length + queued.length;
  const scroller = useRef();
  const countSeen = useRef(unread ? 0 : count);

  function showNewReplies() {
    if (count > countSeen.current) {
      scroller.current.scrollToEnd({animated: countSeen.current > 0});
    }
    countSeen.current = count;
  }
  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      onContentSizeChange={showNewReplies}>
      <Box p="l" gap="m">
        {before}
        <Entries submission={submission} />
        {queued.map(({id, status, values}) => (
          <Bubble
            key={id}
            body={values.body}
            foot={t(PROGRESS[status].word)}
            footIcon={PROGRESS[status].icon}
            fill={PROGRESS[status].fill}
          />
        ))}
        {after}
      </Box>
    </ScrollView>
  );
}
