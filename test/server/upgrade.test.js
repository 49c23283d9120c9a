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
  await context.db.run(sql`
    insert into applications (id, kind, employee_id, office_id, state, particulars, submitted_at)
    values (gen_random_uuid(), 'loan', ${admin.id}, ${admin.officeId}, 'submitted', '{"amount": 5000}', ${context.now})`);
  await context.db.run(sql`
    insert into submissions (employee_id, office_id, kind, subject, body, state, created_at, created_on, updated_at, waiting_since)
    select ${admin.id}, ${admin.officeId}, 'request', 'A chair', 'Please', 'open', sent_at, sent_at, sent_at, sent_at
    from cast(${context.now} as timestamptz) sent_at`);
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

test('items pending before the upgrade are in the Inbox after it', async () => {
  const officer = await server
    .as(admin)
    .post(
      '/admin/employees',
      employeeFields({role: 'officer', officeId: admin.officeId}),
    );
  const {items} = await server.as(officer).get('/inbox');
  assert.deepEqual(
    items
      .map(item => `${item.fullName}: ${item.amount ?? item.subject}`)
      .sort(),
    ['Asha Rao: 5000', 'Asha Rao: A chair'],
  );
});
