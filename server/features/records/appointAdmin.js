import {transactional} from '../../db/database.js';
import {sql} from '../../db/sql.js';
import {lockEmployee, updateEmployee} from '../../registers/employees.js';
import {notify} from '../../registers/notifications.js';

/** Gives an active employee the admin role, for when no administrator is left to do it. */
export const appointAdmin = transactional(async (context, employeeCode) => {
  const id = await context.db.value(
    sql`select id from employees where upper(employee_code) = upper(${employeeCode})`,
  );
  if (!id) {
    throw new Error(`No employee has the code "${employeeCode}".`);
  }
  const employee = await lockEmployee(context, id);
  if (employee.status !== 'active') {
    throw new Error(
      `Employee "${employeeCode}" has status "${employee.status}"; an administrator must be "active".`,
    );
  }
  if (employee.role === 'admin') {
    return employee;
  }
  await notify(context, id, {
    key: 'record_changed',
    targetType: 'profile',
    targetId: id,
  });
  return updateEmployee(
    context,
    employee,
    {role: 'admin'},
    'Appointed by the server’s operator',
  );
});
