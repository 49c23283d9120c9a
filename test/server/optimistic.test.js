import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {sql} from '../../server/db/sql.js';
import {
  authenticate,
  startSession,
} from '../../server/features/accounts/sessions.js';
import {
  selectSubmitInputs,
  submitApplication,
} from '../../server/features/applications/actions.js';
import {decideApplication} from '../../server/features/applications/decisions.js';
import {selectDecisionInputs} from '../../server/features/applications/queries.js';
import {selectRegisterVersion} from '../../server/registers/employees.js';
import {importCsv} from '../support/imports.js';
import {
  applyLeave,
  balanceOf,
  leaveFields,
  leaveYearOf,
} from '../support/leave.js';
import {idsAt, submit} from '../support/submissions.js';
import {assertRefused, createWorld} from '../support/world.js';

const world = await createWorld();
const {admin, officer} = world;

const addApplicant = () => world.addEmployee({leave: {EL: 5}});
const FIVE_DAYS = ['2027-02-01', '2027-02-05'];
const SANCTION = {decision: 'sanction'};

/** The context of `person`'s request, in which `concurrentChange` commits right after `prefetch` is read. */
async function createRacingContext(person, prefetch, concurrentChange) {
  const context = world.context();
  const token = await startSession(context, person.id);
  context.actor = await authenticate(context, token, {prefetch});
  await concurrentChange();
  return context;
}

async function applyDuring(applicant, concurrentChange, fields) {
  const input = leaveFields(...FIVE_DAYS, fields);
  const context = await createRacingContext(
    applicant,
    selectSubmitInputs('leave', input),
    concurrentChange,
  );
  return submitApplication(context, 'leave', input);
}

async function sanctionDuring(id, concurrentChange) {
  const context = await createRacingContext(
    officer,
    selectDecisionInputs(id),
    concurrentChange,
  );
  return decideApplication(context, id, SANCTION);
}

const removeOneDay = ({id}) =>
  admin.post(`/admin/employees/${id}/leave-entries`, {
    leaveCode: 'EL',
    change: -1,
    date: '2027-01-07',
    reason: 'Correction',
  });

const readVersion = ({db}, {id}) =>
  db.value(sql`select ${selectRegisterVersion(id)}`);

test('an application is refused if the balance falls before it is saved', async () => {
  const applicant = await addApplicant();
  await assert.rejects(
    applyDuring(applicant, () => removeOneDay(applicant)),
    {code: 'insufficient_balance'},
  );
});

test('an application is refused if another reserves the days before it is saved', async () => {
  const applicant = await addApplicant();
  await assert.rejects(
    applyDuring(applicant, () => applyLeave(applicant, '2027-03-01')),
    {code: 'insufficient_balance'},
  );
});

test('an application is refused if an UPDATE suspends its applicant before it is saved', async () => {
  const applicant = await addApplicant();
  const suspendApplicant = () =>
    world.db.run(
      sql`update employees set status = 'suspended' where id = ${applicant.id}`,
    );
  await assert.rejects(applyDuring(applicant, suspendApplicant), {
    code: 'not_in_service',
  });
});

test('an application is saved once despite an unrelated concurrent change', async () => {
  const applicant = await addApplicant();
  const {id} = await applyDuring(applicant, () => submit(applicant));
  assert.deepEqual(await idsAt(applicant, '/leave-applications'), [id]);
});

test('an application whose retry is saved first gets the saved one as its answer', async () => {
  const applicant = await addApplicant();
  const fields = {id: randomUUID(), attachmentIds: []};
  const sendRetry = () =>
    applicant.post('/leave-applications', leaveFields(...FIVE_DAYS, fields));
  const {id} = await applyDuring(applicant, sendRetry, fields);
  assert.deepEqual(await idsAt(applicant, '/leave-applications'), [id]);
});

test('a sanction debits nothing if the application is cancelled before it is saved', async () => {
  const applicant = await addApplicant();
  const {id} = await applyLeave(applicant, ...FIVE_DAYS);
  await assert.rejects(
    sanctionDuring(id, () => applicant.post(`/applications/${id}/cancel`)),
    {code: 'state_conflict'},
  );
  assert.equal((await balanceOf(applicant)).balance, 5);
});

test('a sanction is refused if the balance falls before it is saved', async () => {
  const applicant = await addApplicant();
  const {id} = await applyLeave(applicant, ...FIVE_DAYS);
  await assert.rejects(
    sanctionDuring(id, () => removeOneDay(applicant)),
    {code: 'insufficient_balance'},
  );
});

test('a sanction is refused if the applicant is transferred before it is saved', async () => {
  const applicant = await addApplicant();
  const {id} = await applyLeave(applicant, ...FIVE_DAYS);
  const office = await world.addOffice();
  const transferApplicant = () =>
    world.db.run(
      sql`update employees set office_id = ${office.id} where id = ${applicant.id}`,
    );
  await assert.rejects(sanctionDuring(id, transferApplicant), {
    code: 'not_found',
  });
});

/** Counts the statements and the transactions of one POST by `person`. */
async function countDatabaseCalls({mock}, person, url, body) {
  const token = await startSession(world.context(), person.id);
  const query = mock.method(world.db.pool, 'query');
  const transaction = mock.method(world.db, 'transaction');
  await world.withToken(token).post(url, body);
  return {
    statementCount: query.mock.callCount(),
    transactionCount: transaction.mock.callCount(),
  };
}

test('an uncontended application takes one read and one write', async t => {
  const applicant = await addApplicant();
  const input = leaveFields(...FIVE_DAYS);
  assert.deepEqual(
    await countDatabaseCalls(t, applicant, '/leave-applications', input),
    {statementCount: 2, transactionCount: 0},
  );
});

test('an uncontended sanction takes one read and one write', async t => {
  const {id} = await applyLeave(await addApplicant(), ...FIVE_DAYS);
  const url = `/applications/${id}/decision`;
  assert.deepEqual(await countDatabaseCalls(t, officer, url, SANCTION), {
    statementCount: 2,
    transactionCount: 0,
  });
});

test('a route that prefetches refuses a missing session before an invalid body', async () => {
  assertRefused(
    await world.withToken(null).send('POST', '/leave-applications', {}),
    401,
    'session_expired',
  );
});

test('a route that prefetches refuses a wrong role before an invalid body', async () => {
  const applicant = await addApplicant();
  assertRefused(
    await applicant.send('POST', `/applications/${randomUUID()}/decision`, {}),
    403,
    'forbidden',
  );
});

test('an import increments the register version', async () => {
  const employee = await world.addEmployee();
  const earlierVersion = await readVersion(world, employee);
  await importCsv(
    admin,
    `employeeCode,leaveCode,balance,asOf\n${employee.employeeCode},EL,10,2027-01-07`,
    {kind: 'leaveBalances'},
  );
  assert.ok((await readVersion(world, employee)) > earlierVersion);
});

test('the leave credit job increments the register version', async () => {
  const laterWorld = await createWorld();
  const employee = await laterWorld.addEmployee({leave: {EL: 5}});
  const earlierVersion = await readVersion(laterWorld, employee);
  await leaveYearOf(laterWorld).liveUntil('2027-07-01');
  assert.ok((await readVersion(laterWorld, employee)) > earlierVersion);
});
