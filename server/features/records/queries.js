import {actingRole} from '@sevabahi/rules/access.js';
import {readPage} from '../../db/paging.js';
import {containing, empty, sql, when} from '../../db/sql.js';
import {EMPLOYEE, findEmployeeInReach} from '../../registers/employees.js';
import {findHeldPost} from '../../registers/incumbency.js';
import {readLeaveBalances} from '../../registers/leaveLedger.js';
import {readLeftToSetUp} from './leftToSetUp.js';

export function listEmployees({db}, {q, officeId, role, status, ...page}) {
  const select = sql`
    select ${EMPLOYEE} from employees e where true
    ${q ? sql`and full_name || ' ' || employee_code || ' ' || mobile ilike ${containing(q)}` : empty}
    ${when(officeId, sql`and office_id = ${officeId}`)}
    ${when(role, sql`and role = ${role}`)}
    ${when(status, sql`and status = ${status}`)}`;
  return readPage(db, select, {...page, by: ['fullName', 'id']});
}

export const readAccount = ({db, now}, {id, employeeCode}) =>
  db.one(sql`
    select exists (select from accounts where employee_id = ${id}) as has_password,
      (select reset_blocked_until from accounts where employee_id = ${id} and reset_blocked_until > ${now}),
      (select locked_until from lockouts where employee_code = upper(${employeeCode}) and locked_until > ${now})`);

/** An employee's page. An administrator also gets their `account` and what is `leftToSetUp`. */
export async function readEmployee(context, id) {
  const employee = await findEmployeeInReach(context, id);
  const forAdmin = read =>
    actingRole(context.actor) === 'admin' ? read(context, employee) : undefined;
  const [leaveBalances, post = null, account, leftToSetUp] = await Promise.all([
    readLeaveBalances(context, id),
    findHeldPost(context, id),
    forAdmin(readAccount),
    forAdmin(readLeftToSetUp),
  ]);
  return {...employee, leaveBalances, post, account, leftToSetUp};
}
