import assert from 'node:assert/strict';
import {test} from 'node:test';
import {sql} from '../../server/db/sql.js';
import {
  addRetiring,
  decideCase,
  submitPapers,
  tryDecision,
} from '../support/pension.js';
import {assertRefused, createWorld} from '../support/world.js';

async function createDepartment() {
  const world = await createWorld();
  const authority = await world.addEmployee({role: 'pensionAuthority'});
  const listed = async (path, field) =>
    (await authority.get(`/pension-queue${path}`)).items.map(
      item => item[field],
    );
  return {world, authority, listed};
}

const countNotices = async (person, key) =>
  (await person.get('/notifications')).items.filter(
    ({textKey}) => textKey === key,
  ).length;

test('the queue puts the nearest retirement first, and filters by state', async () => {
  const {world, authority, listed} = await createDepartment();
  const cases = [];
  for (const [fullName, retirementDate] of [
    ['Late Lal', '2028-05-31'],
    ['Soon Singh', '2027-02-28'],
    ['Middle Mehta', '2027-09-30'],
    ['Returned Rao', '2027-03-31'],
  ]) {
    cases.push(
      await submitPapers(await addRetiring(world, {fullName, retirementDate})),
    );
  }
  await decideCase(authority, cases[3], 'return');
  world.clock.set('2027-01-12T04:00:00Z');
  assert.deepEqual(await listed('', 'fullName'), [
    'Soon Singh',
    'Middle Mehta',
    'Late Lal',
  ]);
  assert.deepEqual(await listed('', 'daysWaiting'), [5, 5, 5]);
  assert.deepEqual(await listed('?state=returned', 'id'), [cases[3].id]);
  assert.deepEqual(await listed('?q=mehta', 'id'), [cases[2].id]);
  const {next} = await authority.get('/pension-queue?limit=2');
  assert.deepEqual(await listed(`?after=${next}`, 'id'), [cases[0].id]);
  assert.equal((await authority.get('/me')).pensionQueueCount, 3);
});

test('Retiring soon lists those yet to submit, and reminds each once a day', async () => {
  const {world, authority, listed} = await createDepartment();
  const withGap = await addRetiring(world, {career: {toDate: '2026-12-31'}});
  const returned = await addRetiring(world, {retirementDate: '2027-03-31'});
  await decideCase(authority, await submitPapers(returned), 'return');
  const done = await addRetiring(world);
  await submitPapers(done);
  await addRetiring(world, {retirementDate: '2029-07-31'});
  await addRetiring(world, {
    retirementDate: '2026-01-31',
    status: 'retired',
    leave: {},
  });

  assert.deepEqual(await listed('/retiring', 'id'), [returned.id, withGap.id]);
  assert.deepEqual(await listed('/retiring', 'gaps'), [
    [],
    [{fromDate: '2027-01-01', toDate: '2027-01-07'}],
  ]);
  const remind = ({id}) =>
    authority.send('POST', `/employees/${id}/pension/reminders`);
  await Promise.all([remind(withGap), remind(withGap)]);
  assert.equal(await countNotices(withGap, 'pension_reminder'), 1);
  assert.deepEqual(await listed('/retiring', 'remindedOn'), [
    null,
    '2027-01-07',
  ]);
  assertRefused(await remind(done), 409, 'pension_already_submitted');

  world.clock.set('2027-08-01T05:00:00Z');
  assert.ok((await listed('/retiring', 'id')).includes(withGap.id));
});

test('a search in Retiring soon continues on its next page, nearest retirement first', async () => {
  const {world, authority, listed} = await createDepartment();
  for (const [fullName, retirementDate] of [
    ['Zoya Rao', '2028-05-31'],
    ['Imran Qazi', '2027-02-28'],
    ['Mohan Lal', '2027-03-31'],
    ['Aziz Khan', '2027-09-30'],
  ]) {
    await addRetiring(world, {fullName, retirementDate});
  }
  const path = '/retiring?q=Z&limit=2';
  assert.deepEqual(await listed(path, 'fullName'), ['Imran Qazi', 'Aziz Khan']);
  const {next} = await authority.get(`/pension-queue${path}`);
  assert.deepEqual(await listed(`${path}&after=${next}`, 'fullName'), [
    'Zoya Rao',
  ]);
});

test('the queue is searched by fewer than three letters', async () => {
  const {world, listed} = await createDepartment();
  for (const fullName of ['Mohan Lal', 'Aziz Khan']) {
    await submitPapers(await addRetiring(world, {fullName}));
  }
  assert.deepEqual(await listed('?q=ZI', 'fullName'), ['Aziz Khan']);
});

test('reminders go by themselves at 24, 12 and 6 months, once each', async () => {
  const {world} = await createDepartment();
  const person = await addRetiring(world, {retirementDate: '2029-03-31'});
  const prompt = await addRetiring(world, {retirementDate: '2028-12-31'});
  await submitPapers(prompt);
  const late = await addRetiring(world);
  const counts = [];
  for (const day of [
    '2027-03-30',
    '2027-03-31',
    '2028-03-30',
    '2028-04-05',
    '2028-09-30',
    '2028-10-01',
    '2029-03-01',
  ]) {
    world.clock.set(`${day}T05:00:00Z`);
    await Promise.all([1, 2].map(() => world.runJob('sendPensionReminders')));
    counts.push(await countNotices(person, 'pension_reminder'));
  }
  assert.deepEqual(counts, [0, 1, 1, 2, 2, 3, 3]);
  assert.equal(await countNotices(prompt, 'pension_reminder'), 0);
  assert.equal(await countNotices(late, 'pension_reminder'), 1);
});

test('approval freezes the sheet; a change flags it; reopening keeps both', async () => {
  const {world, authority, listed} = await createDepartment();
  const person = await addRetiring(world);
  const sent = await submitPapers(person);
  const read = () => authority.get(`/pension-cases/${sent.id}`);
  await decideCase(authority, sent, 'approve');
  await assert.rejects(
    world.db.run(sql`update pension_cases set service_summary = '{}'`),
    /keeps its history/,
  );

  await world.officer.post(`/employees/${person.id}/service-events`, {
    type: 'payRevision',
    effectiveDate: '2027-01-01',
    details: {basicPay: 30000},
  });
  const flagged = await read();
  assert.deepEqual(flagged.changes, ['pay']);
  assert.equal(flagged.serviceSummary.benefits.pension, 10000);
  assert.equal(flagged.currentSummary.benefits.pension, 15000);
  await world.runQueuedJobs();
  assert.deepEqual(await listed('?state=flagged', 'id'), [sent.id]);
  assert.equal(await countNotices(authority, 'pension_flagged'), 1);

  assertRefused(
    await tryDecision(authority, sent, 'reopen'),
    422,
    'remark_required',
  );
  await decideCase(authority, sent, 'reopen');
  await decideCase(authority, sent, 'approve');
  await world.runQueuedJobs();
  const again = await read();
  assert.deepEqual(
    [...again.earlierApprovals, again].map(
      one => one.serviceSummary.benefits.pension,
    ),
    [10000, 15000],
  );
  assert.deepEqual(
    again.history.map(({state}) => state),
    ['submitted', 'approved', 'reopened', 'approved'],
  );
  assert.deepEqual(await listed('?state=flagged', 'id'), []);
});

test('every way of changing pay or service flags a case, and nothing else does', async () => {
  const {world, authority, listed} = await createDepartment();
  const {admin} = world;
  const person = await addRetiring(world);
  const sent = await submitPapers(person);
  await decideCase(authority, sent, 'approve');
  async function assertChanges(expected) {
    await world.runQueuedJobs();
    const {changes} = await authority.get(`/pension-cases/${sent.id}`);
    assert.deepEqual(changes, expected);
    assert.deepEqual(await listed('?state=approved', 'flagged'), [
      expected.length > 0,
    ]);
  }
  const order = details =>
    admin.post(`/employees/${person.id}/service-events`, {
      type: 'other',
      effectiveDate: '2001-01-01',
      details,
    });
  const setRetirement = retirementDate =>
    admin.patch(`/admin/employees/${person.id}`, {
      retirementDate,
      reason: 'By order',
    });
  const setAllowance = fromDate =>
    admin.post('/admin/rates', {
      name: 'dearnessAllowance',
      fromDate,
      value: 50,
    });

  await order({remarks: 'Commended'});
  await setAllowance('2027-07-01');
  await assertChanges([]);

  const absence = await order({toDate: '2001-12-31', qualifying: false});
  await assertChanges(['service']);
  await admin.patch(`/admin/service-events/${absence.id}`, {
    struckOut: true,
    reason: 'Wrong person',
  });
  await assertChanges([]);

  await setRetirement('2027-03-31');
  await assertChanges(['service']);
  assert.deepEqual(await listed('?state=flagged', 'retirementDate'), [
    '2027-03-31',
  ]);
  await setRetirement('2027-06-30');
  await assertChanges([]);

  await setAllowance('2027-01-01');
  await assertChanges(['dearnessAllowance']);
});

test('an earned leave account opened after approval flags the case in the queue', async () => {
  const {world, authority, listed} = await createDepartment();
  const employee = await addRetiring(world, {leave: {}});
  await decideCase(authority, await submitPapers(employee), 'approve');
  await world.admin.post(`/admin/employees/${employee.id}/leave-entries`, {
    leaveCode: 'EL',
    date: '2027-01-07',
    change: 200,
    reason: 'Opening',
  });
  await world.runQueuedJobs();
  assert.deepEqual(await listed('?state=flagged', 'employeeId'), [employee.id]);
});
