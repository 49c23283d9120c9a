import {MINUTE_MS} from '@sevabahi/rules/dates.js';
import {
  changePasswordForm,
  codeForm,
  passwordRequestForm,
  resendForm,
  setPasswordForm,
  signInForm,
} from '@sevabahi/rules/forms/accounts.js';
import {ANYONE, SIGNED_IN} from '../../http/access.js';
import {
  changePassword,
  checkPassword,
  completeSignIn,
  requestPassword,
  setPassword,
} from './actions.js';
import {resendCode} from './challenges.js';
import {endSession} from './sessions.js';

// Room for 500 people behind one office address to set a password and sign in, with slips.
const rateLimit = {name: 'auth', most: 3000, windowMs: 5 * MINUTE_MS};

const step = (route, body, action) => ({
  route,
  access: ANYONE,
  rateLimit,
  body,
  handle: (context, request) => action(context, request.body),
});

export default [
  step('POST /auth/login', signInForm, checkPassword),
  step('POST /auth/otp', codeForm, completeSignIn),
  step('POST /auth/resend', resendForm, resendCode),
  step('POST /auth/password/request', passwordRequestForm, requestPassword),
  step('POST /auth/password', setPasswordForm, setPassword),
  {
    ...step('POST /auth/password/change', changePasswordForm, changePassword),
    access: SIGNED_IN,
  },
  {route: 'POST /auth/logout', access: SIGNED_IN, handle: endSession},
];
