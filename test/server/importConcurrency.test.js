import assert from 'node:assert/strict';
import {test} from 'node:test';
import {setTimeout as sleep} from 'node:timers/promises';
import {lockEmployee} from '../../server/registers/employees.js';
import {importCsv} from '../support/imports.js';
import {waitForBlockedConnection} from '../support/locks.js';
import {addPayee, setDearness} from '../support/pay.js';
import {createWorld} from '../support/world.js';

// Several of the reader's groups, so that an import locks its employees in the file's order.
const ROWS_PER_EMPLOYEE = 1000;
// For a concurrent request to take its first lock. If it is too short, a test passes without a race.
const OVERLAP_MS = 500;

const world = await createWorld();
const {admin} = world;
await setDearness(world, '2026-01-01', 50);

/** Two employees of one office, in id order. */
async function addColleagues() {
  const payee = await addPayee(world, 30_000);
  const colleague = await addPayee(world, 30_000, {officeId: payee.officeId});
  return [payee, colleague].sort((a, b) => a.id.localeCompare(b.id));
}

const importLoans = employees =>
  importCsv(
    admin,
    [
      'employeeCode,loanType,principal,instalments,startMonth,recovered,recoveredAsOf',
      ...employees.flatMap(({employeeCode}) =>
        Array(ROWS_PER_EMPLOYEE).fill(
          `${employeeCode},General advance,1500,5,2026-12,300,2026-12`,
        ),
      ),
    ],
    {kind: 'loans'},
  );

/**
 * Calls `sendRequest` while an import of loans has locked `second` and has yet to
 * lock `first`. Returns the request's result, once both have succeeded.
 */
async function sendDuringImport([first, second], sendRequest) {
  const blocker = await world.addEmployee();
  const requests = await world.db.transaction(async db => {
    await lockEmployee({db}, blocker.id);
    const importRequest = importLoans([second, blocker, first]);
    await waitForBlockedConnection(world);
    const concurrentRequest = sendRequest();
    await sleep(OVERLAP_MS);
    return [concurrentRequest, importRequest];
  });
  const [result] = await Promise.all(requests);
  return result;
}

test('a pay run waits for an import that locks its employees in the opposite order', async () => {
  const colleagues = await addColleagues();
  const [{officeId}] = colleagues;
  await sendDuringImport(colleagues, () =>
    admin.post('/admin/pay-runs', {month: '2027-01', officeId}),
  );
  for (const colleague of colleagues) {
    assert.ok(await colleague.slipFor('2027-01'));
  }
});

test('an import waits for one of another kind that locks its employees in the opposite order', async () => {
  const colleagues = await addColleagues();
  const lines = [
    'employeeCode,leaveCode,balance',
    ...colleagues.map(({employeeCode}) => `${employeeCode},EL,10`),
  ];
  const {saved} = await sendDuringImport(colleagues, () =>
    importCsv(admin, lines, {kind: 'leaveBalances'}),
  );
  assert.equal(saved, 2);
});
