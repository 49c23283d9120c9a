import {Refusal} from './Refusal.js';

/** The state changes that every kind of application shares. */
const ACTIONS = {
  sanction: {
    by: 'officer',
    from: ['submitted'],
    to: 'sanctioned',
    needsService: true,
  },
  reject: {
    by: 'officer',
    from: ['submitted'],
    to: 'rejected',
    needsRemark: true,
  },
  return: {
    by: 'officer',
    from: ['submitted'],
    to: 'returned',
    needsRemark: true,
  },
  resubmit: {
    by: 'applicant',
    from: ['returned'],
    to: 'submitted',
    needsService: true,
  },
  cancel: {by: 'applicant', from: ['submitted', 'returned'], to: 'cancelled'},
};

const actionsWhere = holds =>
  Object.keys(ACTIONS).filter(action => holds(ACTIONS[action]));

export const DECISIONS = actionsWhere(({by}) => by === 'officer');

export const isInService = employee => employee.status === 'active';

export function requireInService(applicant) {
  if (!isInService(applicant)) {
    throw new Refusal('not_in_service');
  }
}

/** What the `officer` or the `applicant` may do to an application in this state. */
export const allowedActions = (state, party, applicant) =>
  actionsWhere(
    ({by, from, needsService}) =>
      by === party &&
      from.includes(state) &&
      (!needsService || isInService(applicant)),
  );

export const needsRemark = action => ACTIONS[action].needsRemark === true;

export function nextState(state, action, {applicant, remark}) {
  if (!ACTIONS[action].from.includes(state)) {
    throw new Refusal('state_conflict');
  }
  if (needsRemark(action) && !remark) {
    throw new Refusal('remark_required', {field: 'remark'});
  }
  if (ACTIONS[action].needsService) {
    requireInService(applicant);
  }
  return ACTIONS[action].to;
}
