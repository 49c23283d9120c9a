import {isPensionEligible} from './employees.js';

/** Suspension and retirement take away a role's powers. */
export const actingRole = employee =>
  employee.status === 'active' ? employee.role : 'employee';

/** `officerOf` lists the offices that the actor runs today, additional charges included. */
export const isOfficerOf = (actor, officeId) =>
  actor.officerOf.includes(officeId);

/** Who sees an employee's record and registers. */
export function maySeeRecords(actor, employee, today) {
  const role = actingRole(actor);
  return (
    actor.id === employee.id ||
    role === 'admin' ||
    isOfficerOf(actor, employee.officeId) ||
    (role === 'pensionAuthority' && isPensionEligible(employee, today))
  );
}
