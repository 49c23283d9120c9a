import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {databaseUrlOf} from '../../dev/postgres.js';
import {loadSamples} from '../../dev/samples/index.js';
import {sql} from '../../server/db/sql.js';
import {CHECKS} from '../../server/features/recordsCheck/checks.js';
import {findFailedChecks} from '../support/recordsCheck.js';
import {runScript} from '../support/scripts.js';
import {startTestServer} from '../support/testServer.js';
import {IMPORT_KINDS} from '@sevabahi/rules/imports.js';
import {importCsv, sampleFile} from '../support/imports.js';
import {
  applyLeave,
  balanceOf,
  decide,
  giveBackRequest,
  leaveYearOf,
} from '../support/leave.js';
import {addRetiring, decideCase, submitPapers} from '../support/pension.js';
import {createWorld} from '../support/world.js';

const server = await startTestServer();
after(server.stop);
await server.db.transaction(db => loadSamples({...server, db}));

const runRecordsCheck = ({databaseName}) =>
  runScript(['server/commands/checkRecords.js'], {
    DATABASE_URL: databaseUrlOf(databaseName),
  });

/** Runs `statements` with the tables' triggers disabled, returns the failed checks' names, and rolls back. */
async function checkAfterDamage(statements) {
  const rollback = new Error('rollback');
  let failedChecks;
  const transaction = server.db.transaction(async db => {
    await db.run(sql`set transaction isolation level repeatable read`);
    const tables = await db.all(
      sql`select tablename from pg_tables where schemaname = 'public'`,
    );
    for (const {tablename} of tables) {
      await db.client.query(`alter table ${tablename} disable trigger user`);
    }
    await db.client.query(statements);
    failedChecks = await findFailedChecks({db});
    throw rollback;
  });
  await assert.rejects(transaction, rollback);
  return failedChecks.map(({name}) => name);
}

// Each case is [the damage, the one check expected to fail, SQL that causes it].
const DAMAGE_CASES = [
  [
    'a missing leave debit',
    'leaveDebits',
    `delete from leave_ledger where kind = 'leave'`,
  ],
  [
    'a leave debit of the wrong size',
    'leaveDebits',
    `update leave_ledger set change = change + 0.5 where kind = 'leave'`,
  ],
  [
    'a leave debit with no sanction',
    'leaveDebits',
    `insert into leave_ledger (employee_id, leave_code, date, change, kind, reason, application_id, created_at)
     select employee_id, account_code, lower(held_dates), -1, 'leave', '', id, now()
     from applications where state = 'submitted' and account_code is not null`,
  ],
  [
    'an overdrawn leave account',
    'leaveBalances',
    `update leave_ledger set change = -2000 where kind = 'opening'`,
  ],
  [
    'overlapping leave',
    'leaveOverlaps',
    `alter table applications drop constraint held_dates_overlap;
     update applications set held_dates = '[2027-03-05,2027-03-05]' where kind = 'leave'`,
  ],
  [
    'a sanctioned loan application with no loan',
    'sanctionedLoans',
    `update loans set application_id = null`,
  ],
  [
    'a loan with the wrong principal',
    'sanctionedLoans',
    `update loans set principal = principal + 1`,
  ],
  [
    'a sanction with no event',
    'sanctionEvents',
    `delete from service_events where source = 'live' and type = 'leave'`,
  ],
  [
    'a sanction with two events',
    'sanctionEvents',
    `insert into service_events (employee_id, type, effective_date, details, source, source_ref, created_at)
     select employee_id, type, effective_date, details, source, source_ref, created_at
     from service_events where source = 'live' and type = 'loan'`,
  ],
  [
    'a decision missing from its history',
    'applicationHistories',
    `delete from state_changes where state = 'sanctioned'`,
  ],
  [
    'a pay slip with the wrong net',
    'slipTotals',
    `update pay_slips set net = net - 1`,
  ],
  [
    'a slip deduction with no recovery',
    'slipRecoveries',
    `delete from loan_recoveries where kind = 'slip'`,
  ],
  [
    'a recovery with no slip deduction',
    'slipRecoveries',
    `update pay_slips set deductions = '[]', net = gross`,
  ],
  [
    'a loan recovered beyond its principal',
    'loanBalances',
    `insert into loan_recoveries (loan_id, kind, month, amount, created_at)
     select id, 'repayment', '2027-01', principal + 1, now() from loans`,
  ],
  [
    // The chart is a view that ends each term before the next begins, so only its definition can break this.
    'a post with two holders',
    'postHolders',
    `update service_events set details = details || jsonb_build_object('postId', (select id from posts limit 1))
     where details ? 'postId';
     create or replace view incumbencies as select id, post_id, employee_id, from_date, to_date from postings`,
  ],
  ['a posting to a missing post', 'postReferences', `delete from posts`],
  [
    'a pending item in the wrong office',
    'pendingOffices',
    `update applications a set office_id = (select id from offices where id <> a.office_id limit 1)`,
  ],
  [
    'an outdated name in the Inbox',
    'inboxEntries',
    `update employees set full_name = 'Renamed'`,
  ],
  [
    'a missing attachment',
    'attachments',
    `update submissions set attachment_ids = array[gen_random_uuid()]`,
  ],
];

test('records:check passes on the sample department', async () => {
  const {exitCode, stdout} = await runRecordsCheck(server);
  assert.match(stdout, /All \d+ checks passed/);
  assert.equal(exitCode, 0);
});

test('records:check names the employee and exits with 1 on damaged data', async () => {
  const world = await createWorld();
  const {employeeCode} = await world.addEmployee({leave: {EL: 2}});
  await world.db.run(sql`
    insert into leave_ledger (employee_id, leave_code, date, change, kind, reason, created_at)
    select employee_id, leave_code, date, -5, 'adjustment', '', now() from leave_ledger`);
  const {exitCode, stdout} = await runRecordsCheck(world);
  assert.match(stdout, /FAILED +No leave account is overdrawn/);
  assert.ok(stdout.includes(`${employeeCode}, the EL balance is -3 days`));
  assert.equal(exitCode, 1);
});

test('imported records pass the checks', async () => {
  const world = await createWorld();
  for (const kind of IMPORT_KINDS) {
    await importCsv(world.admin, sampleFile(kind), {kind});
  }
  assert.deepEqual(await findFailedChecks(world), []);
});

test('commuted leave that is partly given back passes the checks', async () => {
  const world = await createWorld();
  const employee = await world.addEmployee({leave: {HPL: 40}});
  const leave = await applyLeave(employee, '2027-06-26', '2027-07-05', {
    leaveCode: 'COM',
  });
  await decide(world.officer, leave, 'sanction');
  const report = await employee.post(...giveBackRequest(leave, '2027-06-29'));
  await decide(world.officer, report, 'sanction');
  assert.deepEqual(await findFailedChecks(world), []);
});

test('a balance that a corrected credit made negative passes the checks', async () => {
  const world = await createWorld({now: '2026-12-20T05:00:00Z'});
  const {liveUntil, takeLeave} = leaveYearOf(world);
  const employee = await world.addEmployee({leave: {EL: 0}});
  await liveUntil('2027-01-07');
  await takeLeave(employee, '2027-02-01', '2027-02-15');
  await takeLeave(employee, '2026-12-21', '2026-12-30', {leaveCode: 'EOL'});
  assert.equal((await balanceOf(employee)).balance, -1);
  assert.deepEqual(await findFailedChecks(world), []);
});

test('an approved pension case passes the checks', async () => {
  const world = await createWorld();
  const authority = await world.addEmployee({role: 'pensionAuthority'});
  const pensionCase = await submitPapers(await addRetiring(world));
  await decideCase(authority, pensionCase, 'approve');
  assert.deepEqual(await findFailedChecks(world), []);
});

for (const [damage, expectedCheck, statements] of DAMAGE_CASES) {
  test(`the checks detect ${damage}`, async () => {
    assert.deepEqual(await checkAfterDamage(statements), [expectedCheck]);
  });
}

test('every check has a damage case', () => {
  assert.deepEqual(
    new Set(DAMAGE_CASES.map(([, expectedCheck]) => expectedCheck)),
    new Set(Object.keys(CHECKS)),
  );
});
