export const KIND_ICONS = {
  report: 'file-chart-outline',
  request: 'message-question-outline',
  grievance: 'message-alert-outline',
};

/** The server words a request about gaps, so the app says it again in the reader's language. */
export const wordsOf = ({subject, body, about}, {t}) =>
  about?.gaps
    ? {subject: t('submissions.gaps.subject'), body: t('submissions.gaps.body')}
    : {subject, body};

export const submissionCard = (submission, text) => ({
  icon: KIND_ICONS[submission.kind],
  title: text.t(`submissionKind.${submission.kind}`),
  subtitle: wordsOf(submission, text).subject,
  facts: [
    (submission.sentUp || submission.sentUpAt) && {
      icon: 'arrow-up-bold-outline',
      value: text.t('submissions.wasSentUp'),
    },
  ].filter(Boolean),
});
