import assert from 'node:assert/strict';
import {test} from 'node:test';
import {applyLeave, balanceOf, decide, tryLeave} from '../support/leave.js';
import {assertRefused, createWorld} from '../support/world.js';

const world = await createWorld();
const {admin, officer, addEmployee} = world;
const accepted = answers =>
  answers.filter(({status}) => status === 201).map(({body}) => body);
const FOUR_DAYS = ['2027-03-01', '2027-03-03', '2027-03-05', '2027-03-07'];

test('a sanction debits the ledger, enters the Service Book and tells the employee', async () => {
  const person = await addEmployee({leave: {EL: 10}});
  const application = await applyLeave(person, '2027-03-03', '2027-03-05');
  const sanctioned = await decide(officer, application, 'sanction');
  assert.deepEqual(
    [sanctioned.state, sanctioned.days, sanctioned.decidedBy],
    ['sanctioned', 3, officer.id],
  );

  const ledger = await person.get('/leave/ledger?leaveCode=EL');
  assert.deepEqual(
    ledger.items.map(({change, balance}) => [change, balance]),
    [
      [10, 10],
      [-3, 7],
    ],
  );
  const [event] = (await person.get('/service-events?type=leave')).items;
  assert.deepEqual(
    [event.effectiveDate, event.details.toDate, event.source, event.sourceRef],
    ['2027-03-03', '2027-03-05', 'live', application.id],
  );
  const [notification] = (await person.get('/notifications')).items;
  assert.equal(notification.title, 'Your leave from 3 Mar 2027 was sanctioned');
});

test('three days cover three of four one-day applications, in turn or at once', async () => {
  async function inTurn(person) {
    const answers = [];
    for (const day of FOUR_DAYS) {
      answers.push(await tryLeave(person, day));
    }
    return answers;
  }
  const atOnce = person =>
    Promise.all(FOUR_DAYS.map(day => tryLeave(person, day)));
  for (const send of [inTurn, atOnce]) {
    const person = await addEmployee({leave: {EL: 3}});
    const applications = accepted(await send(person));
    assert.equal(applications.length, 3);
    await Promise.all(
      applications.map(application => decide(officer, application, 'sanction')),
    );
    assert.deepEqual(await balanceOf(person), {
      balance: 0,
      reserved: 0,
      available: 0,
    });
  }
});

test('of twenty identical applications at once, one is accepted', async () => {
  const person = await addEmployee({leave: {EL: 3}});
  const answers = await Promise.all(
    Array.from({length: 20}, () =>
      tryLeave(person, '2027-03-01', '2027-03-03'),
    ),
  );
  assert.equal(accepted(answers).length, 1);
  assert.ok(answers.every(({status}) => status < 500));
});

test('the server counts the days itself', async () => {
  const person = await addEmployee({leave: {EL: 2}});
  assertRefused(
    await tryLeave(person, '2027-03-01', '2027-03-05', {days: 1}),
    422,
    'insufficient_balance',
  );
});

test('a refusal states the same available days as the balance', async () => {
  const person = await addEmployee({leave: {HPL: 9.5}});
  await applyLeave(person, '2027-02-01', '2027-02-02', {leaveCode: 'COM'});
  const {body} = await tryLeave(person, '2027-03-01', '2027-03-06', {
    leaveCode: 'HPL',
  });
  assert.deepEqual(body.values, {available: 5.5});
  assert.equal((await balanceOf(person, 'HPL')).available, 5.5);
});

test('Home, the form, the ledger and the officer agree on balance, reserved and available', async () => {
  const person = await addEmployee({leave: {CL: 10}});
  await decide(
    officer,
    await applyLeave(person, '2027-02-01', '2027-02-02', {leaveCode: 'CL'}),
    'sanction',
  );
  const {id} = await applyLeave(person, '2027-02-08', '2027-02-09', {
    leaveCode: 'CL',
  });
  assert.deepEqual(await balanceOf(person, 'CL'), {
    balance: 8,
    reserved: 2,
    available: 6,
  });
  const {leaveBalances} = await person.get('/me');
  assert.deepEqual(
    (await person.get('/leave/standing')).balances,
    leaveBalances,
  );
  assert.deepEqual(
    (await officer.get(`/applications/${id}`)).leaveBalances,
    leaveBalances,
  );
  assert.equal(
    (await person.get('/leave/ledger?leaveCode=CL')).items.at(-1).balance,
    8,
  );
});

test('dates may not overlap leave of any type, until it is cancelled or rejected', async () => {
  const person = await addEmployee({leave: {EL: 30, CL: 8}});
  const first = await applyLeave(person, '2027-02-08', '2027-02-12');
  assertRefused(
    await tryLeave(person, '2027-02-09', '2027-02-11', {leaveCode: 'CL'}),
    409,
    'leave_overlap',
  );
  assertRefused(
    await tryLeave(person, '2027-02-07', '2027-02-13'),
    409,
    'leave_overlap',
  );
  await applyLeave(person, '2027-02-13', '2027-02-14');

  await person.post(`/applications/${first.id}/cancel`);
  await decide(
    officer,
    await applyLeave(person, '2027-02-08', '2027-02-12'),
    'reject',
  );
  await applyLeave(person, '2027-02-08', '2027-02-12');
});

test('the balance is checked again on sanctioning, but not on rejecting', async () => {
  const person = await addEmployee({leave: {EL: 3}});
  const application = await applyLeave(person, '2027-03-01', '2027-03-03');
  await admin.post(`/admin/employees/${person.id}/leave-entries`, {
    leaveCode: 'EL',
    date: '2027-01-07',
    change: -2,
    reason: 'Miscounted',
  });
  assertRefused(
    await officer.send('POST', `/applications/${application.id}/decision`, {
      decision: 'sanction',
    }),
    422,
    'insufficient_balance',
  );
  assert.deepEqual((await person.get('/service-events')).items, []);
  await decide(officer, application, 'reject');
});

test('a ledger’s running balance carries across pages', async () => {
  const person = await addEmployee({leave: {EL: 10}});
  for (const day of FOUR_DAYS) {
    await decide(officer, await applyLeave(person, day), 'sanction');
  }
  const first = await person.get('/leave/ledger?order=newest&limit=3');
  const second = await person.get(
    `/leave/ledger?order=newest&limit=3&after=${first.next}`,
  );
  assert.deepEqual(
    [...first.items, ...second.items].map(({balance}) => balance),
    [6, 7, 8, 9, 10],
  );
  assert.equal(second.next, null);
});

test('dates and “today” are the same in whatever zone the server runs', async () => {
  world.clock.set('2027-03-03T00:30:00+05:30');
  for (const zone of ['America/Toronto', 'UTC', 'Asia/Kolkata']) {
    process.env.TZ = zone;
    const person = await addEmployee({leave: {EL: 3}});
    await decide(
      officer,
      await applyLeave(person, (await person.get('/me')).today, '2027-03-05'),
      'sanction',
    );
    const [{effectiveDate, details}] = (await person.get('/service-events'))
      .items;
    assert.deepEqual(
      [effectiveDate, details.toDate, details.days],
      ['2027-03-03', '2027-03-05', 3],
    );
  }
});
