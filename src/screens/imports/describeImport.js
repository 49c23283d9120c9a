import {SUBJECTS} from '../../constants/subjects';

export const IMPORT_STEPS = 3;

export const KIND_LOOKS = {
  offices: {icon: 'office-building-outline'},
  posts: {icon: 'chair-rolling'},
  employees: {icon: 'account-group-outline'},
  leaveBalances: SUBJECTS.leave,
  events: SUBJECTS.serviceBook,
  loans: SUBJECTS.loans,
  standingItems: {icon: 'repeat'},
  paySlips: SUBJECTS.salary,
};

// Each stage borrows the look of a state that the app already has.
const LOOKS = {
  working: 'submitted',
  stopped: 'rejected',
  previewed: 'draft',
  saved: 'approved',
  reversed: 'cancelled',
};

export const isBatch = ({state}) => state === 'saved' || state === 'reversed';

export const isWorking = ({job}) => Boolean(job) && !job.failure;

function stageOf(batch) {
  if (isWorking(batch)) {
    return 'working';
  }
  return batch.state === 'received' || (batch.job && !isBatch(batch))
    ? 'stopped'
    : batch.state;
}

export function chipOf(batch, t) {
  const stage = stageOf(batch);
  return {state: LOOKS[stage], stateLabel: t(`imports.stage.${stage}`)};
}
