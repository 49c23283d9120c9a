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
  endDate,
  form,
  id,
  normalizeText,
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

/** An administrator says why a record changes. */
export const withReason = schema =>
  schema.shape({reason: text(500).required()});

/** The changed fields of a record, with the reason. One that is needed cannot be emptied. */
const editOf = schema =>
  withReason(
    form(
      Object.fromEntries(
        Object.entries(schema.fields).map(([name, field]) => [
          name,
          field.optional(),
        ]),
      ),
    ),
  );

export const reasonForm = withReason(form({}));

export const officeForm = form({name: text().required(), parentOfficeId: id()});

export const postForm = form({
  officeId: id().required(),
  // Normalized as an imported cell is, so that an import finds the post by its index.
  title: text().transform(tidy(normalizeText)).required(),
});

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

export const officeEditForm = editOf(officeForm);
export const employeeEditForm = editOf(employeeForm).shape({
  role: choice(ROLES).nonNullable(),
  status: choice(STATUSES).nonNullable(),
});
export const postEditForm = editOf(postForm.pick(['title']));

export const auditFilterForm = form({
  entity: text(),
  entityId: text(),
  employeeId: id(),
  actorId: id(),
  fromDate: date(),
  toDate: endDate('fromDate'),
});
