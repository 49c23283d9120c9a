import {SUBMISSION_KINDS} from '@sevabahi/rules/submissions.js';

export const isSubmission = ({kind}) => SUBMISSION_KINDS.includes(kind);

export const screenOf = item =>
  isSubmission(item) ? 'Submission' : 'Application';
