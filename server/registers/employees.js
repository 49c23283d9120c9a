import {actingRole, maySeeRecords} from '@sevabahi/rules/access.js';
import {Refusal} from '@sevabahi/rules/Refusal.js';
import {refuseAt} from '../db/constraints.js';
import {aliasColumns, assignments, columns, sql} from '../db/sql.js';
import {recordAudit} from './audit.js';

const STORED_FIELDS = [
  'id',
  'employeeCode',
  'fullName',
  'designation',
  'officeId',
  'dateOfBirth',
  'joiningDate',
  'retirementDate',
  'mobile',
  'email',
  'role',
  'status',
  'pensionScheme',
  'recordedOn',
];

/** An Employee with the name of their office, selected from `employees e`. */
export const EMPLOYEE = sql`
  ${columns(STORED_FIELDS, 'e')}, (select name from offices where id = e.office_id) as office_name`;

/** For a frequent statement to return EMPLOYEE as one JSON value, which pg reads faster than 15 columns. */
export const EMPLOYEE_ALIASES = aliasColumns([...STORED_FIELDS, 'officeName']);

export const selectEmployeeJson = id => sql`(
  select to_json(employee) from (
    select ${EMPLOYEE} from employees e where e.id = ${id}) employee (${EMPLOYEE_ALIASES}))`;

/** An SQL value: how many times the employee's lock has been taken or their row updated. */
export const selectRegisterVersion = id =>
  sql`coalesce((select version from register_versions where employee_id = ${id}), 0)`;

export const findEmployee = ({db}, id) =>
  db.one(sql`select ${EMPLOYEE} from employees e where id = ${id}`);

/** A record outside the caller's reach looks the same as one that does not exist. */
export async function findEmployeeInReach(context, id) {
  const employee = await findEmployee(context, id);
  if (!employee || !maySeeRecords(context.actor, employee, context.today)) {
    throw new Refusal('not_found');
  }
  return employee;
}

/**
 * Every change to an employee's registers takes this lock first, so that changes
 * happen one after another and each sees the last one's result.
 */
export async function lockEmployee({db}, id) {
  const employee = await db.one(sql`
    select locked.* from (select ${EMPLOYEE} from employees e where id = ${id} for no key update) locked,
      increment_register_versions(array[locked.id])`);
  if (!employee) {
    throw new Refusal('not_found');
  }
  return employee;
}

/** Locks in one order, so that two writers of many employees do not deadlock. */
export const lockEmployees = ({db}, ids) =>
  db.run(sql`
    select increment_register_versions(array(
      select id from employees where id = any (${ids}) order by id for no key update))`);

/** Locks those of `ids` that no other transaction has locked, and returns their ids. Never waits. */
export const tryLockEmployees = ({db}, ids) =>
  db.value(sql`
    with locked as materialized (
      select array(select id from employees where id = any (${ids}) for no key update skip locked) as ids)
    select to_json(ids) from locked, increment_register_versions(ids)`);

/** Locks an employee for a change that nobody may make to their own record. */
export function lockOtherEmployee(context, id) {
  if (id === context.actor?.id) {
    throw new Refusal('own_record');
  }
  return lockEmployee(context, id);
}

/** For `.catch()`, on writing an employee's row. */
export const refuseEmployeeRow = refuseAt({
  employee_code_taken: 'employeeCode',
  unknown_office: 'officeId',
});

/** Refuses to take this employee's powers away if no other administrator would be left. */
export async function keepAnAdministrator({db}, employee) {
  if (actingRole(employee) !== 'admin') {
    return;
  }
  // Two administrators removing each other at once take turns.
  await db.run(sql`select pg_advisory_xact_lock(hashtext('sevabahi.admins'))`);
  const hasAnother = await db.value(sql`
    select exists (
      select from employees e where role = 'admin' and status = 'active' and id <> ${employee.id}
        and not exists (
          select from service_events s join due_orders d on d.event_id = s.id
          where s.employee_id = e.id and s.details ->> 'kind' = 'suspension'))`);
  if (!hasAnother) {
    throw new Refusal('last_administrator');
  }
}

/** Writes and audits `changes`. The caller holds the employee's lock. */
export async function updateEmployee(context, employee, changes, reason) {
  if (Object.keys(changes).length === 0) {
    return employee;
  }
  const updated = await context.db
    .one(
      sql`update employees e set ${assignments(changes)} where id = ${employee.id} returning ${EMPLOYEE}`,
    )
    .catch(refuseEmployeeRow);
  await recordAudit(context, {
    entity: 'employee',
    entityId: employee.id,
    employeeId: employee.id,
    before: employee,
    after: updated,
    reason,
  });
  return updated;
}

/** Retires and audits up to `most` people whose retirement date has passed, and gives how many. */
export const retireSomeDue = ({db, today, now}, most) =>
  db.run(sql`
    with due as (
      select id, status from employees where status <> 'retired' and retirement_date < ${today}
      order by retirement_date limit ${most} for no key update skip locked),
    retired as (
      update employees e set status = 'retired' from due where e.id = due.id
      returning e.id, due.status as earlier_status)
    insert into audit_entries (entity, entity_id, employee_id, before, after, at)
    select 'employee', id, id, json_build_object('status', earlier_status), '{"status": "retired"}', ${now}
    from retired`);
