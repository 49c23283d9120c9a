import {actingRole} from '@sevabahi/rules/access.js';
import {
  CONTACT_FIELDS,
  isPrematurelyRetired,
  withEdits,
  withEmployeeDefaults,
} from '@sevabahi/rules/employees.js';
import {readForm} from '@sevabahi/rules/forms/checkForm.js';
import {employeeForm} from '@sevabahi/rules/forms/records.js';
import {isSuspendedByOrder} from '@sevabahi/rules/orders.js';
import {Refusal} from '@sevabahi/rules/Refusal.js';
import {transactional} from '../../db/database.js';
import {isRepeat} from '../../db/receipts.js';
import {sql, valuesOf} from '../../db/sql.js';
import {recordAudit} from '../../registers/audit.js';
import {
  EMPLOYEE,
  findEmployee,
  keepAnAdministrator,
  lockEmployee,
  refuseEmployeeRow,
  updateEmployee,
} from '../../registers/employees.js';
import {findHeldPost} from '../../registers/incumbency.js';
import {notify} from '../../registers/notifications.js';
import {reconcileLeaveAccounts} from '../leaveYear/serviceDates.js';
import {readOrders} from '../orders/effects.js';
import {guardChangedMobile} from './accounts.js';

function refusePrematureRetirement(employee, today) {
  if (isPrematurelyRetired(employee, today)) {
    throw new Refusal('not_yet_retired', {field: 'retirementDate'});
  }
}

/** Writes no event and no credit: those come from orders and opening balances. */
export const createEmployee = transactional(async (context, input) => {
  const {db, today} = context;
  if (await isRepeat(context, 'create employee', input)) {
    return findEmployee(context, input.id);
  }
  const record = {...withEmployeeDefaults(input, today), recordedOn: today};
  refusePrematureRetirement(record, today);
  const employee = await db
    .one(
      sql`insert into employees as e ${valuesOf(record)} returning ${EMPLOYEE}`,
    )
    .catch(refuseEmployeeRow);
  await recordAudit(context, {
    entity: 'employee',
    entityId: employee.id,
    employeeId: employee.id,
    after: employee,
  });
  return employee;
});

function findChanges(employee, edits, today) {
  const edited = readForm(employeeForm, withEdits(employee, edits, today));
  if (edits.status && edits.status !== edited.status) {
    throw new Refusal('past_retirement', {
      field: 'status',
      values: {retirementDate: edited.retirementDate},
    });
  }
  refusePrematureRetirement(edited, today);
  return Object.fromEntries(
    Object.entries(edited).filter(([name, value]) => value !== employee[name]),
  );
}

// The chart needs the day on which a holder left, and a plain edit has none.
async function keepInPost(context, employee, {officeId}) {
  const post = officeId && (await findHeldPost(context, employee.id));
  if (post && post.officeId !== officeId) {
    throw new Refusal('holds_post', {
      field: 'officeId',
      values: {title: post.title},
    });
  }
}

export const editEmployee = transactional(
  async (context, id, {reason, ...edits}) => {
    const employee = await lockEmployee(context, id);
    const changes = findChanges(employee, edits, context.today);
    const changesService = Object.keys(changes).some(
      name => !CONTACT_FIELDS.includes(name),
    );
    if (changesService && id === context.actor.id) {
      throw new Refusal('own_record');
    }
    await keepInPost(context, employee, changes);
    // Retirement replaced the status, so a later retirement date must not lift a suspension.
    if (
      changes.status === 'active' &&
      !edits.status &&
      isSuspendedByOrder(await readOrders(context, id), context.today)
    ) {
      changes.status = 'suspended';
    }
    const edited = await updateEmployee(context, employee, changes, reason);
    if (actingRole(edited) !== 'admin') {
      await keepAnAdministrator(context, employee);
    }
    if (changes.retirementDate) {
      await reconcileLeaveAccounts(context, edited);
    }
    const tell = (key, values) =>
      notify(context, id, {key, values, targetType: 'profile', targetId: id});
    if (changes.mobile) {
      const values = {ending: changes.mobile.slice(-4)};
      await guardChangedMobile(context, employee, values);
      await tell('mobile_changed', values);
    }
    if (changesService) {
      await tell('record_changed');
    }
    return edited;
  },
);
