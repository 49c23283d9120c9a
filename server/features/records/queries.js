import {actingRole} from '@sevabahi/rules/access.js';
import {readPage} from '../../db/paging.js';
import {containing, empty, quoteLiteral, sql, when} from '../../db/sql.js';
import {EMPLOYEE, findEmployeeInReach} from '../../registers/employees.js';
import {findHeldPost} from '../../registers/incumbency.js';
import {readLeaveBalances} from '../../registers/leaveLedger.js';
import {readLeftToSetUp} from './leftToSetUp.js';

const TRIGRAM_LENGTH = 3;

// The trigram index is kept out of searches that it can only slow down.
const matching = (q, officeId) =>
  officeId || q.length < TRIGRAM_LENGTH
    ? sql`and strpos(search_text, lower(${q})) > 0`
    : sql`and search_text like lower(${containing(q)})`;

export async function listEmployees(
  {db},
  {q, officeId, role, status, ...page},
) {
  // Keys first: a common name is then found in the name index alone.
  const keys = sql`
    select full_name, id from employees where true
    ${q ? matching(q, officeId) : empty}
    ${when(officeId, sql`and office_id = ${officeId}`)}
    ${role ? sql`and role = ${quoteLiteral(role)}` : empty}
    ${status ? sql`and status = ${quoteLiteral(status)}` : empty}`;
  const {items, next} = await readPage(db, keys, {
    ...page,
    by: ['fullName', 'id'],
  });
  return {
    items: await db.all(sql`
      select ${EMPLOYEE} from employees e where id = any (${items.map(({id}) => id)}) order by full_name, id`),
    next,
  };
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
