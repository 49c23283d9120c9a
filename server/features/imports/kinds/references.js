import {sql} from '../../../db/sql.js';
import {readLoanTypes} from '../../../registers/loans.js';
import {choicesOf, code, oneOf, required} from '../reader/columns.js';
import {RowProblem} from '../reader/RowProblem.js';

const LONGEST_PADDED_CODE = 16;

export const CODE_ALIASES = [
  'empCode',
  'employeeNo',
  'employeeNumber',
  'empNo',
  'employeeId',
  'empId',
  'code',
];

/** Some exports write ="004512" or '004512 to keep the zeros. */
export const bareCode = (cell = '') =>
  cell.replace(/^="(.*)"$|^'(\d+)$/, '$1$2');

function paddedCodes(typed) {
  const zeros = /^\d+$/.test(typed) ? LONGEST_PADDED_CODE - typed.length : 0;
  return Array.from(
    {length: zeros},
    (_, index) => '0'.repeat(index + 1) + typed,
  );
}

async function findByCodes({db}, codes) {
  const employees = await db.all(sql`
    select id, upper(employee_code) as key, employee_code, full_name, date_of_birth, joining_date, retirement_date
    from employees where upper(employee_code) = any(${codes})`);
  return new Map(employees.map(employee => [employee.key, employee]));
}

/** For each code: the `employee` who has it, or else the one whose code is the same but `padded` with zeros. */
export async function findEmployees(context, cells) {
  const codes = cells.map(cell => bareCode(cell).toUpperCase());
  const asked = [...new Set(codes)].filter(typed =>
    /^[!-~]{1,40}$/.test(typed),
  );
  const found = await findByCodes(context, asked);
  const guesses = asked.filter(typed => !found.has(typed)).flatMap(paddedCodes);
  const padded =
    guesses.length > 0 ? await findByCodes(context, guesses) : new Map();
  return codes.map(typed =>
    found.has(typed)
      ? {employee: found.get(typed)}
      : {
          padded: padded.get(
            paddedCodes(typed).find(guess => padded.has(guess)),
          ),
        },
  );
}

export const lostZeros = ({employeeCode}) =>
  new RowProblem('import_lost_zeros', {employeeCode});

const anyCode = code(40);

/** The code of an employee on record. */
export const employeeCode = required(
  {
    format: 'text',
    read(cell, {employee, padded}) {
      if (!employee) {
        anyCode.read(cell);
        throw padded
          ? lostZeros(padded)
          : new RowProblem('import_unknown_employee');
      }
      return employee.employeeCode;
    },
  },
  ...CODE_ALIASES,
);

export const employeeIdsOf = records => [
  ...new Set(records.map(record => record.employeeId)),
];

/** A table of types: `byCode`, and the `choices` by which a cell names one. */
const typeList = types => ({
  byCode: new Map(types.map(type => [type.code, type])),
  choices: choicesOf(
    Object.fromEntries(
      types.map(({code: key, name}) => [
        key,
        [name, name.replace(/ (leave|advance|loan)$/i, '')],
      ]),
    ),
  ),
});

export const loadLeaveTypes = async ({db}) =>
  typeList(
    await db.all(
      sql`select code, name, account_code from leave_types order by seq`,
    ),
  );

export const leaveCode = {
  ...oneOf('text', file => file.leaveTypes.choices),
  show: (key, file) => file.leaveTypes.byCode.get(key).name,
};

export const loadLoanTypes = async context =>
  typeList(await readLoanTypes(context));

export const loanType = {
  ...oneOf('text', file => file.loanTypes.choices),
  show: (key, file) => file.loanTypes.byCode.get(key).name,
};
