export const refusals = {
  order_before_joining: [
    422,
    'An order cannot take effect before joining on {{joiningDate, date}}.',
  ],
  order_after_retirement: [
    422,
    'A posting cannot start after retirement on {{retirementDate, date}}.',
  ],
  event_before_birth: [
    422,
    'An entry cannot be dated before birth on {{dateOfBirth, date}}.',
  ],
  post_not_in_office: [422, 'Choose one of this office’s posts.'],
  post_occupied: [
    409,
    '{{fullName}} holds this post then. Choose another post, or relieve its holder.',
  ],
  post_taken_later: [
    409,
    '{{fullName}} has this post from {{fromDate, date}}. Choose another post, or end this posting before then.',
  ],
  event_struck_out: [409, 'This entry is struck out, so it cannot be changed.'],
  event_follows_decision: [
    422,
    'This entry was written by a decision, together with the accounts. Only its notes can be corrected.',
  ],
  correction_changes_nothing: [422, 'Nothing in the entry was changed.'],
};

export const notices = {
  order_joining: 'Your joining on {{effectiveDate, date}} was recorded',
  order_promotion: 'Your promotion from {{effectiveDate, date}} was recorded',
  order_transfer: 'Your transfer from {{effectiveDate, date}} was recorded',
  order_payRevision: 'Your pay from {{effectiveDate, date}} was recorded',
  order_disciplinary:
    'A disciplinary order from {{effectiveDate, date}} was recorded',
  order_other:
    'An entry from {{effectiveDate, date}} was added to your Service Book',
  event_corrected:
    'Your Service Book entry of {{effectiveDate, date}} was corrected',
  event_struck_out:
    'Your Service Book entry of {{effectiveDate, date}} was struck out',
};
