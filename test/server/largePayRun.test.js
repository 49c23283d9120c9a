import assert from 'node:assert/strict';
import {test} from 'node:test';
import {setTimeout as pause} from 'node:timers/promises';
import {databaseUrlOf} from '../../dev/postgres.js';
import {startServerProcess} from '../../dev/serverProcess.js';
import {sql} from '../../server/db/sql.js';
import {runPay} from '../../server/features/payroll/payRun.js';
import {startListener} from '../support/listener.js';
import {setDearness} from '../support/pay.js';
import {createWorld} from '../support/world.js';

const STAFF = 5001;

const world = await createWorld();
const {admin, db} = world;
const {id: officeId} = await world.addOffice();
await setDearness(world, '2026-01-01', 50);
await db.run(sql`
  with staff as (
    insert into employees (employee_code, full_name, designation, office_id, date_of_birth, joining_date,
      retirement_date, mobile, role, status, pension_scheme, recorded_on)
    select 'L' || n, 'Person ' || n, 'Clerk', ${officeId}, '1980-01-15', '2005-07-01', '2040-01-31',
      (8000000000 + n)::text, 'employee', 'active', 'nps', '2027-01-01'
    from generate_series(1, ${STAFF}::int) n returning id),
  pay as (
    insert into service_events (employee_id, type, effective_date, details, source, created_at)
    select id, 'payRevision', '2026-07-01', '{"basicPay": 40000}', 'legacy', '2027-01-01' from staff)
  insert into loans (employee_id, loan_type, principal, instalments, monthly_recovery, start_month, created_at)
  select id, 'general', 1500, 5, 300, '2027-01', '2027-01-01' from staff`);

const startRun = () =>
  admin.send('POST', '/admin/pay-runs', {month: '2027-01', officeId});

async function jobOnce({body: {jobId}}, holds) {
  for (; ; await pause(20)) {
    const job = await admin.get(`/admin/jobs/${jobId}`);
    if (holds(job)) {
      return job;
    }
  }
}

const written = () =>
  db.one(sql`
    select (select count(*) from pay_slips) as slips,
      (select sum(amount) / 300 from loan_recoveries) as instalments,
      (select count(*) from notifications where text_key = 'slip_posted') as notices`);
const each = count => ({slips: count, instalments: count, notices: count});

test('a run that is killed and run again pays and charges everyone once', async () => {
  const first = await startRun();
  assert.equal(first.status, 202);

  // One person's lock holds the run up, so that the kill always lands midway.
  await db.transaction(async holding => {
    await holding.run(sql`
      select from employees where office_id = ${officeId} order by id limit 1 for no key update`);
    const server = await startServerProcess({
      DATABASE_URL: databaseUrlOf(world.databaseName),
      SMS_GATEWAY_URL: (await startListener()).url,
    });
    await jobOnce(first, ({done, failure}) => done > 0 || failure).finally(() =>
      server.stop('SIGKILL'),
    );
  });
  const killed = await jobOnce(first, ({state}) => state !== 'running');
  assert.equal(killed.failure.code, 'job_interrupted');
  const midway = await written();
  assert.ok(midway.slips > 0 && midway.slips < STAFF);
  assert.deepEqual(midway, each(midway.slips));

  const second = await startRun();
  await world.runJob('payRun', second.body);
  const {result, done} = await jobOnce(
    second,
    ({state}) => state !== 'running',
  );
  assert.deepEqual(
    [result.posted + result.alreadyPosted, done],
    [STAFF, STAFF],
  );
  assert.deepEqual(await written(), each(STAFF));
});

test('a run is audited although the first batch to write its audit entry rolls back', async () => {
  // A sequence is not rolled back, so only the first entry fails.
  await db.run(sql`create sequence audit_attempts`);
  await db.run(sql`
    create trigger fail_first_audit before insert on audit_entries for each row
    when (nextval('audit_attempts') = 1) execute function refuse_rewrite()`);

  await assert.rejects(
    runPay(world.context(admin), {month: '2027-02', officeId}),
    /audit_entries/,
  );

  assert.ok(
    await db.value(
      sql`select exists (select from pay_slips where month = '2027-02')`,
    ),
  );
  const {items} = await admin.get(
    '/admin/audit?entity=payRun&entityId=2027-02',
  );
  assert.equal(items.length, 1);
});
