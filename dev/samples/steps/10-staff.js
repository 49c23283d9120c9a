import {addDays, addMonths, addYears} from '@sevabahi/rules/dates.js';
import {
  hashPassword,
  savePasswordHash,
} from '../../../server/features/accounts/passwords.js';
import {createEmployee} from '../../../server/features/records/employees.js';
import {createOffice} from '../../../server/features/records/offices.js';
import {OFFICES, PEOPLE, SAMPLE_PASSWORD} from '../people.js';

const WENT_ONLINE_DAYS_AGO = 240;

export default async function addStaff({today, offices, people, as}) {
  for (const [key, [name, parent]] of Object.entries(OFFICES)) {
    offices[key] = await createOffice(as(null, WENT_ONLINE_DAYS_AGO), {
      name,
      parentOfficeId: offices[parent]?.id,
    });
  }
  const passwordHash = await hashPassword(SAMPLE_PASSWORD);
  const thisMonth = `${today.slice(0, 7)}-02`;
  for (const [
    index,
    {office, monthsLeft, yearsServed, ...person},
  ] of PEOPLE.entries()) {
    const context = as('A101', WENT_ONLINE_DAYS_AGO);
    const employee = await createEmployee(context, {
      ...person,
      officeId: offices[office].id,
      dateOfBirth: addDays(
        addYears(addMonths(thisMonth, monthsLeft), -60),
        (index * 7) % 26,
      ),
      joiningDate: addDays(
        addYears(thisMonth, -yearsServed),
        -((index * 53) % 300),
      ),
      mobile: `9000000${person.employeeCode.slice(1)}`,
    });
    await savePasswordHash(context, employee.id, passwordHash);
    people[person.employeeCode] = employee;
  }
}
