import {withEmployeeDefaults} from '@sevabahi/rules/employees.js';
import {refuseAt} from '../../db/constraints.js';
import {transactional} from '../../db/database.js';
import {readPage} from '../../db/paging.js';
import {isRepeat} from '../../db/receipts.js';
import {containing, empty, sql, valuesOf} from '../../db/sql.js';
import {recordAudit} from '../../registers/audit.js';
import {
  EMPLOYEE,
  findEmployee,
  findEmployeeInReach,
} from '../../registers/employees.js';
import {readLeaveBalances} from '../../registers/leaveLedger.js';

export function listEmployees({db}, {q, ...page}) {
  const matching = q
    ? sql`where full_name || ' ' || employee_code || ' ' || mobile ilike ${containing(q)}`
    : empty;
  return readPage(db, sql`select ${EMPLOYEE} from employees e ${matching}`, {
    ...page,
    by: ['fullName', 'id'],
  });
}

export async function readEmployee(context, id) {
  const employee = await findEmployeeInReach(context, id);
  return {...employee, leaveBalances: await readLeaveBalances(context, id)};
}

/** Writes no event and no credit: those come from orders and opening balances. */
export const createEmployee = transactional(async (context, input) => {
  if (await isRepeat(context, 'create employee', input)) {
    return findEmployee(context, input.id);
  }
  const record = {...withEmployeeDefaults(input), recordedOn: context.today};
  const employee = await context.db
    .one(
      sql`insert into employees as e ${valuesOf(record)} returning ${EMPLOYEE}`,
    )
    .catch(
      refuseAt({
        employee_code_taken: 'employeeCode',
        unknown_office: 'officeId',
      }),
    );
  await recordAudit(context, {
    entity: 'employee',
    entityId: employee.id,
    employeeId: employee.id,
    after: employee,
  });
  return employee;
});
