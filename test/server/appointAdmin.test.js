import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import {test} from 'node:test';
import {promisify} from 'node:util';
import {databaseUrlOf} from '../../dev/postgres.js';
import {assertRefused, createWorld} from '../support/world.js';

const world = await createWorld();
const successor = await world.addEmployee({dateOfBirth: '1985-01-15'});
world.clock.set('2040-02-01T05:00:00Z');
await world.runJob('retireEmployees');

const runAppointCommand = employeeCode =>
  promisify(execFile)(
    process.execPath,
    ['server/commands/appointAdmin.js', '--code', employeeCode],
    {env: {...process.env, DATABASE_URL: databaseUrlOf(world.databaseName)}},
  );

test('admin:appoint replaces the last administrator after they retire, and is audited', async () => {
  const auditUrl = `/admin/audit?entityId=${successor.id}`;
  assertRefused(await world.admin.send('GET', auditUrl), 403, 'forbidden');
  await runAppointCommand(successor.employeeCode);
  const {items} = await successor.get(auditUrl);
  const {actorId, before, after} = items.find(entry => entry.before);
  assert.deepEqual(
    [actorId, before.role, after.role],
    [null, 'employee', 'admin'],
  );
});

test('admin:appoint rejects a retired employee', async () => {
  await assert.rejects(
    runAppointCommand(world.admin.employeeCode),
    /has status "retired"/,
  );
});

test('admin:appoint rejects an unknown employee code', async () => {
  await assert.rejects(
    runAppointCommand('X9'),
    /No employee has the code "X9"/,
  );
});
