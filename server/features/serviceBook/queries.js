import {Refusal} from '@sevabahi/rules/Refusal.js';
import {selectJsonPage} from '../../db/paging.js';
import {sql, when} from '../../db/sql.js';
import {findEmployeeInReach} from '../../registers/employees.js';
import {
  SERVICE_EVENT,
  SERVICE_EVENT_JSON,
} from '../../registers/serviceBook.js';

export const selectEventPage = (employeeId, {type, order, ...page}) =>
  selectJsonPage(
    sql`
      select ${SERVICE_EVENT} from service_events s
      where employee_id = ${employeeId} ${when(type, sql`and type = ${type}`)}`,
    SERVICE_EVENT_JSON,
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
  const corrections = await context.db.all(sql`
    select a.at, a.reason, a.before, a.after, e.full_name as actor_name
    from audit_entries a join employees e on e.id = a.actor_id
    where a.entity_id = ${id} and a.entity = 'serviceEvent' and a.before is not null
    order by a.at desc, a.seq desc`);
  return {...event, employeeName: employee.fullName, corrections};
}
