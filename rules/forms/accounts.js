import {CODE_DIGITS, PASSWORD_LENGTH} from '../accounts.js';
import {
  date,
  exactText,
  form,
  id,
  rule,
  text,
  tidy,
  toLatinDigits,
} from './fields.js';

const CODE = new RegExp(`^\\d{${CODE_DIGITS}}$`);

const employeeCode = text(40).required();
const challengeId = id().required();
const password = exactText().required().max(PASSWORD_LENGTH.max);
const newPassword = password.min(PASSWORD_LENGTH.min);
const code = text()
  .transform(tidy(toLatinDigits))
  .required()
  .test(rule('invalid_code', value => CODE.test(value)));

export const signInForm = form({employeeCode, password});
export const codeForm = form({challengeId, code});
export const resendForm = form({challengeId});
export const passwordRequestForm = form({
  employeeCode,
  dateOfBirth: date().required(),
});
export const setPasswordForm = form({challengeId, code, password: newPassword});
export const changePasswordForm = form({
  currentPassword: password,
  password: newPassword,
});
