import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {createDatabase, dropDatabase} from '../../dev/postgres.js';
import {createDevServices} from '../../dev/services.js';
import {createContext} from '../../server/context.js';
import {migrate} from '../../server/db/migrate.js';
import {sql} from '../../server/db/sql.js';
import {createFirstAdmin} from '../../server/features/records/firstAdmin.js';
import {queueJob} from '../../server/jobs/queue.js';
import {createClock} from '../support/clock.js';
import {newDatabaseName, startTestServer} from '../support/testServer.js';
import {employeeFields} from '../support/world.js';

// Up to 121_referred.sql, when every relay was a job from its first attempt.
const OLD_MIGRATION_COUNT = 17;

async function fillOldDatabase(services) {
  await migrate(services.db, {count: OLD_MIGRATION_COUNT});
  const context = createContext(services);
  const admin = await createFirstAdmin(
    context,
    employeeFields({fullName: 'Asha Rao', officeName: 'Head Office'}),
  );
  const notificationId = await context.db.value(sql`
    insert into notifications (user_id, text_key, text_values, target_type, target_id, created_at)
    values (${admin.id}, 'report_replied', '{}', 'submission', ${admin.id}, ${context.now})
    returning id`);
  await queueJob(context, 'relaySms', {notificationId});
  return admin;
}

const template = newDatabaseName();
await createDatabase(template);
after(() => dropDatabase(template));
const oldServices = createDevServices(template, {clock: createClock()});
const admin = await fillOldDatabase(oldServices).finally(oldServices.db.close);

const server = await startTestServer({template});
after(server.stop);
await migrate(server.db);

test('an SMS queued before the upgrade is sent after it', async () => {
  await server.runQueuedJobs();
  assert.deepEqual(
    server.sms.messages.map(({to}) => to),
    [admin.mobile],
  );
});

test('an employee stored before the upgrade is found by either name', async () => {
  for (const q of ['asha', 'rao']) {
    const {items} = await server.as(admin).get(`/admin/employees?q=${q}`);
    assert.deepEqual(items, [admin]);
  }
});
