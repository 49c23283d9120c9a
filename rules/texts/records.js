export const refusals = {
  invalid_employee_code: [
    400,
    'Use letters, digits and - / _ . only, with no spaces.',
  ],
  invalid_mobile: [400, 'Enter a 10-digit mobile number.'],
  invalid_email: [400, 'Enter an e-mail address such as name@example.gov.in.'],
  joining_before_birth: [
    400,
    'The joining date must be after the date of birth.',
  ],
  retirement_before_joining: [
    400,
    'The retirement date must be after the joining date.',
  ],
  employee_code_taken: [409, 'Another employee already has this code.'],
  office_name_taken: [409, 'An office of this name is already there.'],
  unknown_office: [422, 'Choose an office from the list.'],
  office_cycle: [
    422,
    'An office cannot report to itself, or to an office under it.',
  ],
  post_title_taken: [
    409,
    'This office has a post of this name. Number them, such as Clerk 1 and Clerk 2.',
  ],
  post_in_use: [409, 'A Service Book names this post, so it has to stay.'],
  last_administrator: [
    409,
    'This is the last active administrator. Appoint another first.',
  ],
  holds_post: [
    409,
    'This employee holds the post of {{title}}. Record an order, or correct the one that gave it.',
  ],
  not_yet_retired: [
    422,
    'Someone who has retired needs a retirement date before today.',
  ],
  past_retirement: [
    422,
    'This employee retired on {{retirementDate, date}}. Change that date first.',
  ],
};

export const notices = {
  record_changed: 'An administrator changed your employee record',
  mobile_changed:
    'Your mobile number in Sevabahi was changed to one ending in {{ending}}. If you did not ask for this, tell your office at once.',
};
