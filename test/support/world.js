import assert from 'node:assert/strict';
import {after} from 'node:test';
import {createFirstAdmin} from '../../server/features/records/firstAdmin.js';
import {startTestServer} from './testServer.js';

let serial = 0;

/** A valid new employee's fields, different each time. */
export function employeeFields(fields) {
  serial++;
  return {
    employeeCode: `T${serial}`,
    fullName: `Test Person ${serial}`,
    designation: 'Assistant',
    dateOfBirth: '1980-01-15',
    joiningDate: '2005-07-01',
    mobile: String(9100000000 + serial),
    ...fields,
  };
}

export function assertRefused({status, body}, expectedStatus, code) {
  assert.deepEqual(
    {status, code: body.code},
    {status: expectedStatus, code},
    JSON.stringify(body),
  );
}

/**
 * A test server with an `admin`, an `office` and its `officer`, stopped when the
 * calling test or file ends. A person is their Employee record and their client in one.
 */
export async function createWorld(options) {
  const server = await startTestServer(options);
  after(server.stop);
  const person = employee => ({...employee, ...server.as(employee)});
  const admin = person(
    await createFirstAdmin(
      server.context(),
      employeeFields({officeName: 'Head Office'}),
    ),
  );

  const addOffice = fields =>
    admin.post('/admin/offices', {name: `Office ${++serial}`, ...fields});
  const office = await addOffice();

  /** `leave` gives opening balances, dated today, by leave code. */
  async function addEmployee({leave = {}, ...fields} = {}) {
    const employee = await admin.post(
      '/admin/employees',
      employeeFields({officeId: office.id, ...fields}),
    );
    for (const [leaveCode, change] of Object.entries(leave)) {
      await admin.post(`/admin/employees/${employee.id}/leave-entries`, {
        leaveCode,
        change,
        date: server.context().today,
        reason: 'Opening',
      });
    }
    return person(employee);
  }

  return {
    ...server,
    admin,
    office,
    officer: await addEmployee({role: 'officer'}),
    addOffice,
    addEmployee,
  };
}
