import ComposeSubmissionScreen from './ComposeSubmissionScreen';
import SubmissionScreen from './SubmissionScreen';
import SubmissionsScreen from './SubmissionsScreen';

export default {
  Submissions: SubmissionsScreen,
  Submission: SubmissionScreen,
  ComposeSubmission: ComposeSubmissionScreen,
};
