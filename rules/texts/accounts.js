export const refusals = {
  wrong_credentials: [
    401,
    'The details you entered are not right. Check them and try again.',
  ],
  wrong_password: [422, 'This is not your current password.'],
  wrong_code: [401, 'This code is wrong or has expired.'],
  invalid_code: [400, 'Enter the six digits from the SMS.'],
  account_locked: [
    423,
    'Too many wrong tries. This account is locked for {{minutes}} min.',
  ],
  challenge_expired: [
    410,
    'Too much time has passed. Go back and start again.',
  ],
  resend_too_soon: [
    429,
    'Wait {{seconds}} seconds before asking for another code.',
  ],
  sms_unavailable: [503, 'The SMS could not be sent. Try again shortly.'],
};
