export const refusals = {
  unknown_loan_type: [422, 'Choose a loan type that is on offer.'],
  loan_over_ceiling: [422, 'This loan is limited to {{ceiling, rupees}}.'],
  loan_type_exists: [409, 'Another loan type has this name.'],
  unknown_loan: [422, 'This employee has no such loan.'],
  over_outstanding: [
    422,
    'Only {{outstanding, rupees}} is outstanding on this loan.',
  ],
  repayment_in_future: [422, 'A repayment cannot be dated after today.'],
  repayment_too_early: [
    422,
    'A repayment of this loan cannot be dated before {{date, date}}.',
  ],
};

export const notices = {
  loan_submitted: '{{fullName}} applied for a loan of {{amount, rupees}}',
  loan_resubmitted: '{{fullName}} resubmitted a loan of {{amount, rupees}}',
  loan_cancelled:
    '{{fullName}} cancelled the application for a loan of {{amount, rupees}}',
  loan_sanctioned: 'Your loan of {{amount, rupees}} was sanctioned',
  loan_rejected: 'Your loan of {{amount, rupees}} was rejected',
  loan_returned: 'Your loan of {{amount, rupees}} was returned for changes',
  repayment_recorded: 'Your loan repayment of {{amount, rupees}} was recorded',
  repayment_reversed:
    'A repayment of {{amount, rupees}} was reversed in your Loan Account',
};
