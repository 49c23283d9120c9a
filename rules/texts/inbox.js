export const refusals = {
  charge_needs_officer: [
    422,
    'Choose a sanctioning officer in active service.',
  ],
  charge_of_own_office: [422, 'This is already the officer’s own office.'],
  charge_in_past: [422, 'The last day cannot be before today.'],
  charge_past_retirement: [
    422,
    'The officer retires on {{retirementDate, date}}. End the charge by then.',
  ],
  charge_overlap: [
    409,
    'The officer already has charge of this office on some of these dates.',
  ],
  charge_over: [409, 'This charge has already ended.'],
};

export const notices = {
  charge_given:
    'You have additional charge of {{officeName}} from {{fromDate, date}} to {{toDate, date}}',
  charge_changed:
    'Your additional charge of {{officeName}} now runs to {{toDate, date}}',
  charge_ended: 'Your additional charge of {{officeName}} has been ended',
};
