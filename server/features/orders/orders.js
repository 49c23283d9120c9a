import {
  checkEventDates,
  detailsOfType,
  isSuspension,
  mayRecordOrders,
} from '@sevabahi/rules/orders.js';
import {Refusal} from '@sevabahi/rules/Refusal.js';
import {transactional} from '../../db/database.js';
import {isRepeat} from '../../db/receipts.js';
import {recordAudit} from '../../registers/audit.js';
import {
  keepAnAdministrator,
  lockOtherEmployee,
} from '../../registers/employees.js';
import {notify} from '../../registers/notifications.js';
import {
  addServiceEvent,
  findServiceEvent,
} from '../../registers/serviceBook.js';
import {changeBook} from './effects.js';
import {takePost, withPlaceNames} from './postings.js';

export const notifyOfEvent = (context, key, {id, employeeId, effectiveDate}) =>
  notify(context, employeeId, {
    key,
    values: {effectiveDate},
    targetType: 'serviceEvent',
    targetId: id,
  });

const givenDetails = ({type, details}) => ({
  ...(details.kind === 'serviceVerification' && {qualifying: true}),
  ...Object.fromEntries(
    detailsOfType(type)
      .filter(name => details[name] != null)
      .map(name => [name, details[name]]),
  ),
});

/** The event is written at once. The employee follows it now, or on its date. */
export const recordOrder = transactional(async (context, employeeId, input) => {
  if (await isRepeat(context, `record order ${employeeId}`, input)) {
    return findServiceEvent(context, input.id);
  }
  const employee = await lockOtherEmployee(context, employeeId);
  if (!mayRecordOrders(context.actor, employee)) {
    throw new Refusal('not_found');
  }
  const {id, type, effectiveDate, relievesHolder} = input;
  const details = await withPlaceNames(context, givenDetails(input));
  const order = {id, employeeId, type, effectiveDate, details};
  checkEventDates(order, employee);
  if (isSuspension(order) && !(details.toDate < context.today)) {
    await keepAnAdministrator(context, employee);
  }
  const {event} = await changeBook(context, employee, () =>
    takePost(context, {postId: details.postId, relievesHolder}, () =>
      addServiceEvent(context, order),
    ),
  );
  await recordAudit(context, {
    entity: 'serviceEvent',
    entityId: event.id,
    employeeId,
    after: event,
  });
  await notifyOfEvent(context, `order_${type}`, event);
  return event;
});
