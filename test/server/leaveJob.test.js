import assert from 'node:assert/strict';
import {test} from 'node:test';
import {sql} from '../../server/db/sql.js';
import {lockEmployee} from '../../server/registers/employees.js';
import {importCsv} from '../support/imports.js';
import {balanceOf, leaveYearOf} from '../support/leave.js';
import {createWorld, employeeFields} from '../support/world.js';

const world = await createWorld();
const {setDate, liveUntil} = leaveYearOf(world);

test('servers that share several batches credit everyone once', async () => {
  setDate('2026-12-01');
  const people = Array.from({length: 1100}, () =>
    employeeFields({office: world.office.name}),
  );
  await importCsv(
    world.admin,
    [Object.keys(people[0]), ...people.map(Object.values)],
    {kind: 'employees'},
  );
  await importCsv(
    world.admin,
    [
      'employeeCode,leaveCode,balance',
      ...people.map(({employeeCode}) => `${employeeCode},EL,0`),
    ],
    {kind: 'leaveBalances'},
  );
  await Promise.all([liveUntil('2027-01-03'), liveUntil('2027-01-03')]);
  assert.deepEqual(
    await world.db.all(sql`
      select balance, count(*) from (select sum(change) as balance from leave_ledger group by employee_id) account
      group by balance`),
    [{balance: 15, count: people.length}],
  );
});

test('a busy record holds nobody up, and is credited by the next run', async () => {
  setDate('2027-06-01');
  const busy = await world.addEmployee({leave: {EL: 0}});
  const other = await world.addEmployee({leave: {EL: 0}});
  const balances = async () => [
    (await balanceOf(busy)).balance,
    (await balanceOf(other)).balance,
  ];
  await world.db.transaction(async db => {
    await lockEmployee({db}, busy.id);
    await liveUntil('2027-07-01');
  });
  assert.deepEqual(await balances(), [0, 15]);
  await liveUntil('2027-07-01');
  assert.deepEqual(await balances(), [15, 15]);
});
