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
  no_leave_to_give_back: [
    409,
    'This leave has no sanctioned days left to give back.',
  ],
  already_giving_back: [
    409,
    'A joining report or withdrawal for this leave is already waiting for a decision.',
  ],
  rejoining_outside_leave: [
    422,
    'Choose a day after {{fromDate, date}}, up to {{toDate, date}}. To give back every day, withdraw the leave.',
  ],
  invalid_leave_code: [400, 'Use letters and digits only, such as SCL.'],
  leave_code_taken: [409, 'Another leave type has this code.'],
  leave_name_taken: [409, 'Another leave type has this name.'],
  leave_type_in_use: [
    409,
    'This cannot change, because records already depend on it. Add a new leave type instead.',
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
  joiningReport_submitted:
    '{{fullName}} sent a joining report for {{fromDate, date}}',
  joiningReport_resubmitted:
    '{{fullName}} resubmitted the joining report for {{fromDate, date}}',
  joiningReport_cancelled:
    '{{fullName}} cancelled the joining report for {{fromDate, date}}',
  joiningReport_sanctioned:
    'Your joining report for {{fromDate, date}} was accepted',
  joiningReport_rejected:
    'Your joining report for {{fromDate, date}} was rejected',
  joiningReport_returned:
    'Your joining report for {{fromDate, date}} was returned for changes',
  leaveWithdrawal_submitted:
    '{{fullName}} asked to withdraw leave from {{fromDate, date}}',
  leaveWithdrawal_resubmitted:
    '{{fullName}} asked again to withdraw leave from {{fromDate, date}}',
  leaveWithdrawal_cancelled:
    '{{fullName}} cancelled the withdrawal of leave from {{fromDate, date}}',
  leaveWithdrawal_sanctioned:
    'Your withdrawal of leave from {{fromDate, date}} was accepted',
  leaveWithdrawal_rejected:
    'Your withdrawal of leave from {{fromDate, date}} was rejected',
  leaveWithdrawal_returned:
    'Your withdrawal of leave from {{fromDate, date}} was returned for changes',
};

/** A ledger line's explanation code → English text */
export const LEDGER_TEXTS = {
  joining:
    'Credit on joining. Completed months up to {{toDate, date}}: {{months}}',
  joiningChanged:
    'Credit on joining, corrected for a change to the joining order or the retirement date',
  credit: 'For {{fromDate, date}} to {{toDate, date}}',
  creditCut:
    'For {{fromDate, date}} to {{toDate, date}}, less a tenth of the days of unpaid leave ({{unpaidDays}})',
  lastCredit:
    'Completed months up to retirement on {{toDate, date}}: {{months}}',
  lastCreditCut:
    'Completed months up to retirement on {{toDate, date}}: {{months}}, less a tenth of the days of unpaid leave ({{unpaidDays}})',
  afterRetirement: 'Not due after retirement on {{toDate, date}}',
  leaveAfterRetirement:
    'Sanctioned leave that falls after retirement on {{toDate, date}}',
  leaveBeforeRetirement:
    'Sanctioned leave charged again, as retirement is now on {{toDate, date}}',
  lapseOverLimit: 'Above the limit of {{limit}} days',
  lapseUnused: 'Not used by {{toDate, date}}',
  lapseUndone: 'Needed for leave or an entry dated up to {{toDate, date}}',
  leave: '{{leaveName}}, {{fromDate, date}} to {{toDate, date}}',
  leaveMultiple:
    '{{leaveName}}, {{fromDate, date}} to {{toDate, date}}, at {{factor}} days for each day',
};
