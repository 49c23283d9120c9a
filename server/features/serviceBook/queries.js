import {Refusal} from '@sevabahi/rules/Refusal.js';
import {readPage} from '../../db/paging.js';
import {sql, when} from '../../db/sql.js';
import {findEmployeeInReach} from '../../registers/employees.js';
import {SERVICE_EVENT} from '../../registers/serviceBook.js';

export const listServiceEvents = ({db}, employee, {type, order, ...page}) =>
  readPage(
    db,
    sql`
      select ${SERVICE_EVENT} from service_events s
      where employee_id = ${employee.id} ${when(type, sql`and type = ${type}`)}`,
    {...page, by: ['effectiveDate', 'seq'], descending: order === 'newest'},
  );

export async function readServiceEvent(context, id) {
  const event = await context.db.one(sql`
    select ${SERVICE_EVENT}, (select full_name from employees where id = s.created_by) as created_by_name
    from service_events s where id = ${id}`);
  if (!event) {
    throw new Refusal('not_found');
  }
  const employee = await findEmployeeInReach(context, event.employeeId);
  return {...event, employeeName: employee.fullName};
}
