import {transactional} from '../../db/database.js';
import {sql} from '../../db/sql.js';
import {lockEmployee, retireSomeDue} from '../../registers/employees.js';
import {findServiceEvent} from '../../registers/serviceBook.js';
import {changeBook} from './effects.js';

// Midnight falls on a quarter of an hour in every time zone.
const EVERY_QUARTER_HOUR = '*/15 * * * *';
const BATCH_SIZE = 500;

// Applying an order that another server has just applied changes nothing.
const applyOrder = transactional(async (context, {id, employeeId}) =>
  changeBook(context, await lockEmployee(context, employeeId), () =>
    findServiceEvent(context, id),
  ),
);

async function applySomeDue(context, most) {
  const orders = await context.db.all(sql`
    select s.id, s.employee_id from due_orders d join service_events s on s.id = d.event_id
    where d.due_on <= ${context.today} order by d.due_on, s.seq limit ${most}`);
  for (const order of orders) {
    await applyOrder(context, order);
  }
  return orders.length;
}

const inBatches = doSome => ({
  schedule: EVERY_QUARTER_HOUR,
  async run(context) {
    let done;
    do {
      done = await doSome(context, BATCH_SIZE);
    } while (done > 0);
  },
});

export default {
  applyDueOrders: inBatches(applySomeDue),
  retireEmployees: inBatches(retireSomeDue),
};
