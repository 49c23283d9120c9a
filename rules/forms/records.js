import {isDate} from '../dates.js';
import {
  defaultRetirementDate,
  PENSION_SCHEMES,
  ROLES,
  STATUSES,
} from '../employees.js';
import {
  choice,
  date,
  form,
  id,
  rule,
  text,
  tidy,
  toLatinDigits,
} from './fields.js';

const tidyMobile = typed =>
  toLatinDigits(typed)
    .replace(/[\s()-]/g, '')
    .replace(/^(\+?91|0)(?=\d{10}$)/, '');

function retiresAfterJoining(
  retirementDate,
  {parent: {dateOfBirth, joiningDate}},
) {
  if (!isDate(dateOfBirth) || !isDate(joiningDate)) {
    return true;
  }
  return (retirementDate ?? defaultRetirementDate(dateOfBirth)) > joiningDate;
}

export const officeForm = form({name: text().required(), parentOfficeId: id()});

export const employeeForm = form({
  employeeCode: text(40)
    .required()
    .test(
      rule('invalid_employee_code', code => /^[a-z\d][\w./-]*$/i.test(code)),
    ),
  fullName: text().required(),
  designation: text().required(),
  officeId: id().required(),
  dateOfBirth: date().required(),
  joiningDate: date()
    .required()
    .test(
      rule(
        'joining_before_birth',
        (joined, {dateOfBirth}) => !isDate(dateOfBirth) || joined > dateOfBirth,
      ),
    ),
  retirementDate: date().test(
    'afterJoining',
    {code: 'retirement_before_joining'},
    retiresAfterJoining,
  ),
  mobile: text()
    .transform(tidy(tidyMobile))
    .required()
    .test(rule('invalid_mobile', mobile => /^[6-9]\d{9}$/.test(mobile))),
  email: text(254).email(),
  role: choice(ROLES),
  status: choice(STATUSES),
  pensionScheme: choice(PENSION_SCHEMES),
});
