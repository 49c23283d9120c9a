export const refusals = {
  pension_not_eligible: [
    422,
    'Pension papers open 24 months before retirement on {{retirementDate, date}}.',
  ],
  service_gaps: [
    422,
    'The Service Book has gaps, the first from {{fromDate, date}} to {{toDate, date}}. The office must verify that service first.',
  ],
  no_service_gaps: [409, 'Your Service Book has no gaps now.'],
  pension_case_changed: [
    409,
    'These papers or their figures have just changed. Read them again first.',
  ],
  pension_already_submitted: [409, 'These papers are already submitted.'],
  shares_not_100: [400, 'The shares must add up to 100%.'],
  guardian_required: [400, 'Name a guardian for a nominee under 18.'],
  born_in_future: [400, 'A date of birth cannot be after today.'],
  invalid_ifsc: [
    400,
    'Enter four letters, a zero, then six letters or digits, such as SBIN0001234.',
  ],
  invalid_account_number: [400, 'Enter 9 to 18 digits.'],
  account_numbers_differ: [400, 'The two account numbers are not the same.'],
  declaration_required: [400, 'Accept the declaration to submit.'],
};

export const notices = {
  pension_submitted: '{{fullName}} submitted pension papers',
  pension_resubmitted: '{{fullName}} resubmitted pension papers',
  pension_approved: 'Your pension papers were approved',
  pension_returned: 'Your pension papers were returned for changes',
  pension_reopened: 'Your pension case was reopened to be worked out again',
  pension_flagged:
    'The pay or service of {{fullName}} changed after you approved the pension',
  pension_reminder:
    'Please prepare your pension papers. Your retirement date is {{retirementDate, date}}',
};
