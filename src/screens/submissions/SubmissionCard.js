import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import RecordCard from '../../components/cards/RecordCard';
import {useText} from '../../translations/useText';
import {submissionCard} from './cards';

export default memo(function SubmissionCard({submission}) {
  const navigation = useNavigation();
  const text = useText();
  const {t, format} = text;
  const {id, state, unreadReplies, updatedAt} = submission;
  const {facts, ...card} = submissionCard(submission, text);
  return (
    <RecordCard
      {...card}
      state={state}
      facts={[
        unreadReplies > 0 && {
          icon: 'message-badge-outline',
          value: t('submissions.newReplies', {count: unreadReplies}),
        },
        ...facts,
        {icon: 'clock-outline', value: format.time(updatedAt)},
      ]}
      onPress={() => navigation.navigate('Submission', {id, own: true})}
    />
  );
});
