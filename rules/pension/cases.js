import {completedYears} from '../dates.js';
import {isPensionEligible} from '../employees.js';
import {Refusal} from '../Refusal.js';

/** The queue's filters. A flagged case is an approved one whose pay or service has changed since. */
export const QUEUE_STATES = ['submitted', 'returned', 'approved', 'flagged'];

/** Reminders go out by themselves this many months before retirement. */
export const REMINDER_MONTHS = [6, 12, 24];

const AGE_OF_MAJORITY = 18;

const DECISIONS = {
  approve: {from: 'submitted', to: 'approved', happened: 'approved'},
  return: {from: 'submitted', to: 'returned', happened: 'returned'},
  reopen: {from: 'approved', to: 'submitted', happened: 'reopened'},
};

export const PENSION_DECISIONS = Object.keys(DECISIONS);

export const decisionsFrom = state =>
  PENSION_DECISIONS.filter(decision => DECISIONS[decision].from === state);

export const decisionNeedsRemark = (decision, sheet) =>
  decision !== 'approve' || sheet.missing.length > 0;

export const isMinor = (dateOfBirth, today) =>
  completedYears(dateOfBirth, today) < AGE_OF_MAJORITY;

/** A retired employee may still finish their papers. A suspended one may not. */
export const maySubmitPapers = ({status}) => status !== 'suspended';

export function requireEligible(employee, today) {
  if (!isPensionEligible(employee, today)) {
    const {retirementDate} = employee;
    throw new Refusal('pension_not_eligible', {values: {retirementDate}});
  }
}

export function requireNoGaps({gaps}) {
  if (gaps.length > 0) {
    throw new Refusal('service_gaps', {values: {...gaps[0], gaps}});
  }
}

/** Refuses a decision, or gives the state it leads `to` and what the history says `happened`. */
export function outcomeOf(state, {decision, remark}, sheet) {
  if (DECISIONS[decision].from !== state) {
    throw new Refusal('state_conflict');
  }
  if (decision === 'approve') {
    requireNoGaps(sheet);
  }
  if (!remark && decisionNeedsRemark(decision, sheet)) {
    throw new Refusal('remark_required', {field: 'remark'});
  }
  return DECISIONS[decision];
}

export const maskAccountNumber = number =>
  number.slice(-4).padStart(number.length, 'X');
