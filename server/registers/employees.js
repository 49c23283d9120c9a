import {maySeeRecords} from '@sevabahi/rules/access.js';
import {Refusal} from '@sevabahi/rules/Refusal.js';
import {columns, sql} from '../db/sql.js';

/** An Employee with the name of their office, selected from `employees e`. */
export const EMPLOYEE = sql`
  ${columns(['id', 'employeeCode', 'fullName', 'designation', 'officeId', 'dateOfBirth', 'joiningDate', 'retirementDate', 'mobile', 'email', 'role', 'status', 'pensionScheme', 'recordedOn'], 'e')},
  (select name from offices where id = e.office_id) as office_name`;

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
  const employee = await db.one(
    sql`select ${EMPLOYEE} from employees e where id = ${id} for no key update`,
  );
  if (!employee) {
    throw new Refusal('not_found');
  }
  return employee;
}

/** Locks an employee for a change that nobody may make to their own record. */
export function lockOtherEmployee(context, id) {
  if (id === context.actor?.id) {
    throw new Refusal('own_record');
  }
  return lockEmployee(context, id);
}
