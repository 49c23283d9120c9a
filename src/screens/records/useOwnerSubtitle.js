import {useRecord} from '../../hooks/useRead';

/** A form's subtitle that says whose record it changes: the employee's name, once loaded, then `recordName`. */
export function useOwnerSubtitle(employeeId, recordName) {
  const employee = useRecord(`/employees/${employeeId}`).data;
  return employee ? `${employee.fullName} · ${recordName}` : recordName;
}
