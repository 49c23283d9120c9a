import {SUBJECTS} from '../../constants/subjects';
import {KIND_ICONS} from './cards';

const look = SUBJECTS.submissions;

export default {
  tiles: [{...look, title: 'submissions.title', screen: 'Submissions'}],
  targets: {submission: {...look, screen: 'Submission'}},
  drafts: {
    ComposeSubmission: ({kind, subject, body}, {t}) => ({
      icon: KIND_ICONS[kind] ?? look.icon,
      title: kind ? t(`submissionKind.${kind}`) : t('submissions.one'),
      subtitle: subject || body,
    }),
    Submission: ({body}, {t}) => ({
      icon: 'reply-outline',
      title: t('submissions.reply'),
      subtitle: body,
    }),
  },
};
