import {actingRole} from '@sevabahi/rules/access.js';
import {readPage, selectPage} from '../../db/paging.js';
import {empty, quoteLiteral, sql, when} from '../../db/sql.js';
import {EMPLOYEE, findEmployeeInReach} from '../../registers/employees.js';
import {findHeldPost} from '../../registers/incumbency.js';
import {readLeaveBalances} from '../../registers/leaveLedger.js';
import {readLeftToSetUp} from './leftToSetUp.js';
import {
  matchInfix,
  matchPrefix,
  matchSubstring,
  SEARCH_KEY,
  TRIGRAM_LENGTH,
} from './search.js';

const scanNames = (db, filter, q, page) =>
  readPage(
    db,
    sql`select full_name, id from employees where ${filter} ${when(q, sql`and ${matchSubstring(q)}`)}`,
    {...page, by: ['fullName', 'id']},
  );

function searchDepartment(db, filter, q, {limit, after}) {
  const page = {limit, after, by: ['searchKey']};
  const selectMatches = condition =>
    selectPage(
      sql`select ${SEARCH_KEY} as search_key, id from employees where ${filter} and ${condition}`,
      page,
    );
  return readPage(
    db,
    sql`(${selectMatches(matchPrefix(q))}) union (${selectMatches(matchInfix(q))})`,
    page,
  );
}

export async function listEmployees(
  {db},
  {q, officeId, role, status, ...page},
) {
  const filter = sql`true
    ${when(officeId, sql`and office_id = ${officeId}`)}
    ${role ? sql`and role = ${quoteLiteral(role)}` : empty}
    ${status ? sql`and status = ${quoteLiteral(status)}` : empty}`;
  // The search indexes would only slow down a short `q`, or a search of one office.
  const readKeys =
    q?.length >= TRIGRAM_LENGTH && !officeId ? searchDepartment : scanNames;
  // Keys first: a common name is then found in an index alone.
  const {items, next} = await readKeys(db, filter, q, page);
  const ids = items.map(({id}) => id);
  return {
    items: await db.all(sql`
      select ${EMPLOYEE} from employees e where id = any (${ids}) order by array_position(${ids}::uuid[], id)`),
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
