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
};
