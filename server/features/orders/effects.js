import {
  followBook,
  nextDueDay,
  TYPES_WITH_EFFECT,
} from '@sevabahi/rules/orders.js';
import {sql} from '../../db/sql.js';
import {updateEmployee} from '../../registers/employees.js';
import {SERVICE_EVENT} from '../../registers/serviceBook.js';
import {openAccountsOnJoining} from '../leaveYear/joining.js';
import {reconcileLeaveAccounts} from '../leaveYear/serviceDates.js';

export const readOrders = ({db}, employeeId) =>
  db.all(sql`
    select ${SERVICE_EVENT}, d.due_on
    from service_events s left join due_orders d on d.event_id = s.id
    where s.employee_id = ${employeeId} and s.type = any (${TYPES_WITH_EFFECT})
    order by s.effective_date, s.seq`);

function schedule({db, today}, event) {
  const dueOn = nextDueDay(event, today);
  return db.run(
    dueOn
      ? sql`
          insert into due_orders values (${event.id}, ${dueOn})
          on conflict (event_id) do update set due_on = excluded.due_on`
      : sql`delete from due_orders where event_id = ${event.id}`,
  );
}

/**
 * Runs `write`, which adds or changes one event and gives it, then brings the
 * employee into line with their book. The caller holds the employee's lock.
 */
export async function changeBook(context, employee, write) {
  const {db, today} = context;
  const before = await readOrders(context, employee.id);
  const event = await write();
  await schedule(context, event);
  const after = await readOrders(context, employee.id);
  const entered = await db.one(
    sql`select entered_values from employees where id = ${employee.id}`,
  );
  const {changes, enteredValues} = followBook(
    {...employee, ...entered},
    {before, after, changedId: event.id, today},
  );
  await db.run(sql`
    update employees set entered_values = ${enteredValues}
    where id = ${employee.id} and entered_values <> ${enteredValues}`);
  await updateEmployee(context, employee, changes);
  const {type, source, struckOut, effectiveDate} = event;
  if (
    type === 'joining' &&
    source === 'live' &&
    !struckOut &&
    effectiveDate <= today
  ) {
    await openAccountsOnJoining(context, employee, effectiveDate);
  }
  const previousType = before.find(({id}) => id === event.id)?.type;
  if (source === 'live' && [type, previousType].includes('joining')) {
    await reconcileLeaveAccounts(context, employee);
  }
  return {event, changes};
}
