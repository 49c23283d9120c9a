export const refusals = {
  insufficient_balance: [422, 'Insufficient balance: {{available}} available.'],
  leave_overlap: [
    409,
    'These dates overlap your leave from {{fromDate, date}} to {{toDate, date}}.',
  ],
  leave_before_joining: [
    422,
    'Leave cannot start before joining on {{joiningDate, date}}.',
  ],
  leave_after_retirement: [
    422,
    'Leave cannot go past retirement on {{retirementDate, date}}.',
  ],
  leave_too_long: [422, 'This leave is limited to {{max}} days at a time.'],
  leave_career_limit: [
    422,
    'This leave has a limit for the whole career. Days left: {{left}}.',
  ],
  unknown_leave_type: [422, 'Choose a leave type from the list.'],
  no_leave_account: [422, 'This leave type keeps no account of its own.'],
  not_half_days: [400, 'Enter whole or half days.'],
  entry_in_future: [422, 'An entry cannot be dated after today.'],
  entry_before_joining: [
    422,
    'An entry cannot be dated before joining on {{joiningDate, date}}.',
  ],
  entry_before_opening: [
    422,
    'This account opened on {{openedOn, date}}. Use that date or a later one.',
  ],
  entry_changes_nothing: [
    422,
    'Enter the days to add, or to take away with a minus sign.',
  ],
};

export const notices = {
  leave_submitted: '{{fullName}} applied for leave from {{fromDate, date}}',
  leave_resubmitted: '{{fullName}} resubmitted leave from {{fromDate, date}}',
  leave_cancelled:
    '{{fullName}} cancelled the application for leave from {{fromDate, date}}',
  leave_sanctioned: 'Your leave from {{fromDate, date}} was sanctioned',
  leave_rejected: 'Your leave from {{fromDate, date}} was rejected',
  leave_returned: 'Your leave from {{fromDate, date}} was returned for changes',
};
