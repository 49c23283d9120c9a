import {randomUUID} from 'node:crypto';
import {
  isPrematurelyRetired,
  PENSION_SCHEMES,
  ROLES,
  STATUSES,
  withEmployeeDefaults,
} from '@sevabahi/rules/employees.js';
import {checkForm} from '@sevabahi/rules/forms/checkForm.js';
import {employeeForm} from '@sevabahi/rules/forms/records.js';
import {copyRows} from '../../../db/copy.js';
import {columns, sql} from '../../../db/sql.js';
import {
  birthDate,
  choice,
  code,
  date,
  mobile,
  optional,
  required,
  text,
} from '../reader/columns.js';
import {RowProblem} from '../reader/RowProblem.js';
import {loadOfficeDirectory} from './officeDirectory.js';
import {bareCode, CODE_ALIASES, lostZeros} from './references.js';

const FIELDS = Object.keys(employeeForm.fields);
const keyOf = ({employeeCode}) => employeeCode.toUpperCase();

export default {
  columns: {
    employeeCode: required(code(50), ...CODE_ALIASES),
    fullName: required(text(), 'name', 'employeeName', 'nameOfEmployee'),
    designation: required(text()),
    office: required(text(1000), 'officeName'),
    dateOfBirth: required(birthDate(), 'dob', 'birthDate'),
    joiningDate: required(date(), 'dateOfJoining', 'doj'),
    mobile: required(mobile(), 'mobileNumber', 'mobileNo', 'phone'),
    email: optional(text(254), 'emailAddress', 'emailId'),
    role: optional(
      choice('role', ROLES, {
        officer: ['sanctioning officer'],
        admin: ['administrator', 'records administrator'],
      }),
    ),
    status: optional(choice('status', STATUSES)),
    retirementDate: optional(date(), 'dateOfRetirement', 'dor'),
    pensionScheme: optional(
      choice('pensionScheme', PENSION_SCHEMES, {
        ops: ['old pension scheme'],
        nps: ['national pension system', 'new pension scheme'],
        ups: ['unified pension scheme'],
      }),
      'scheme',
    ),
  },
  load: async context => ({offices: await loadOfficeDirectory(context)}),

  shape({employee, padded, office, ...given}, {offices, today}) {
    if (padded?.dateOfBirth === given.dateOfBirth) {
      throw lostZeros(padded).at('employeeCode');
    }
    const {id: officeId, name: officeName} = offices.named(office, 'office');
    const {value, problems} = checkForm(employeeForm, {
      ...given,
      employeeCode: bareCode(given.employeeCode),
      officeId,
    });
    if (problems) {
      const [[field, problem]] = Object.entries(problems);
      throw new RowProblem(problem.code, problem.values).at(field);
    }
    const record = withEmployeeDefaults(value, today);
    if (isPrematurelyRetired(record, today)) {
      throw new RowProblem('not_yet_retired').at('status');
    }
    return {id: randomUUID(), ...record, officeName};
  },

  keyOf,
  findPresent: ({db}, employees) =>
    db.all(
      sql`select ${columns(FIELDS)} from employees where upper(employee_code) = any(${employees.map(keyOf)})`,
    ),
  // Only what the file says is compared: an administrator may have changed a default since.
  differsAt: (employee, present, given) =>
    employee.officeId === present.officeId
      ? FIELDS.find(
          field =>
            field !== 'employeeCode' &&
            field in given &&
            employee[field] !== present[field],
        )
      : 'office',
  save: ({db, today}, employees) =>
    copyRows(db, 'employees', ['id', ...FIELDS], employees, {
      recordedOn: today,
    }),
  entity: 'employee',
};
