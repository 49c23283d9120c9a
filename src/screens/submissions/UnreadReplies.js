import SectionHeading from '../../components/headers/SectionHeading';
import {SUBJECTS} from '../../constants/subjects';
import {useMe} from '../../hooks/useMe';
import {useText} from '../../translations/useText';
import SubmissionCard from './SubmissionCard';

/** Home's list of submissions with a reply that the employee has not read. */
export default function UnreadReplies() {
  const {t} = useText();
  const {unreadReplies} = useMe();
  return (
    unreadReplies.length > 0 && (
      <>
        <SectionHeading
          icon={SUBJECTS.submissions.icon}
          title={t('submissions.unreadReplies')}
        />
        {unreadReplies.map(submission => (
          <SubmissionCard key={submission.id} submission={submission} />
        ))}
      </>
    )
  );
}
