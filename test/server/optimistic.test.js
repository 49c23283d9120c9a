import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {sql} from '../../server/db/sql.js';
import {
  authenticate,
  startSession,
} from '../../server/features/accounts/sessions.js';
import {submitApplication} from '../../server/features/applications/actions.js';
import {decideApplication} from '../../server/features/applications/decisions.js';
import {selectRegisterVersion} from '../../server/registers/employees.js';
import {importCsv} from '../support/imports.js';
import {
  applyLeave,
  balanceOf,
  leaveFields,
  leaveYearOf,
} from '../support/leave.js';
import {idsAt, submit} from '../support/submissions.js';
import {createWorld} from '../support/world.js';

const world = await createWorld();
const {admin, officer} = world;

const addApplicant = () => world.addEmployee({leave: {EL: 5}});
const FIVE_DAYS = ['2027-02-01', '2027-02-05'];
const SANCTION = {decision: 'sanction'};

/** The context of `person`, in which `concurrentChange` commits right after the action's first read. */
async function createRacingContext(person, concurrentChange) {
  const context = world.context();
  const token = await startSession(context, person.id);
  context.actor = await authenticate(context, token, {});
  let change;
  context.db = {
    ...world.db,
    async one(query) {
      const row = await world.db.one(query);
      change ??= concurrentChange();
      await change;
      return row;
    },
  };
  return context;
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
  const context = await createRacingContext(applicant, () =>
    removeOneDay(applicant),
  );
  await assert.rejects(
    submitApplication(context, 'leave', leaveFields(...FIVE_DAYS)),
    {code: 'insufficient_balance'},
  );
});

test('an application is refused if another reserves the days before it is saved', async () => {
  const applicant = await addApplicant();
  const context = await createRacingContext(applicant, () =>
    applyLeave(applicant, '2027-03-01'),
  );
  await assert.rejects(
    submitApplication(context, 'leave', leaveFields(...FIVE_DAYS)),
    {code: 'insufficient_balance'},
  );
});

test('an application is refused if an UPDATE suspends its applicant before it is saved', async () => {
  const applicant = await addApplicant();
  const context = await createRacingContext(applicant, () =>
    world.db.run(
      sql`update employees set status = 'suspended' where id = ${applicant.id}`,
    ),
  );
  await assert.rejects(
    submitApplication(context, 'leave', leaveFields(...FIVE_DAYS)),
    {code: 'not_in_service'},
  );
});

test('an application is saved once despite an unrelated concurrent change', async () => {
  const applicant = await addApplicant();
  const context = await createRacingContext(applicant, () => submit(applicant));
  const {id} = await submitApplication(
    context,
    'leave',
    leaveFields(...FIVE_DAYS),
  );
  assert.deepEqual(await idsAt(applicant, '/leave-applications'), [id]);
});

test('an application whose retry is saved first gets the saved one as its answer', async () => {
  const applicant = await addApplicant();
  const input = leaveFields(...FIVE_DAYS, {
    id: randomUUID(),
    attachmentIds: [],
  });
  const context = await createRacingContext(applicant, () =>
    applicant.post('/leave-applications', input),
  );
  const {id} = await submitApplication(context, 'leave', input);
  assert.deepEqual(await idsAt(applicant, '/leave-applications'), [id]);
});

test('a sanction debits nothing if the application is cancelled before it is saved', async () => {
  const applicant = await addApplicant();
  const {id} = await applyLeave(applicant, ...FIVE_DAYS);
  const context = await createRacingContext(officer, () =>
    applicant.post(`/applications/${id}/cancel`),
  );
  await assert.rejects(decideApplication(context, id, SANCTION), {
    code: 'state_conflict',
  });
  assert.equal((await balanceOf(applicant)).balance, 5);
});

test('a sanction is refused if the balance falls before it is saved', async () => {
  const applicant = await addApplicant();
  const {id} = await applyLeave(applicant, ...FIVE_DAYS);
  const context = await createRacingContext(officer, () =>
    removeOneDay(applicant),
  );
  await assert.rejects(decideApplication(context, id, SANCTION), {
    code: 'insufficient_balance',
  });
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
