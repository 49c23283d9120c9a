import assert from 'node:assert/strict';
import {test} from 'node:test';
import {upload} from '../support/attachments.js';
import {importCsv} from '../support/imports.js';
import {
  applyLeave,
  balanceOf,
  decide,
  giveBackRequest,
  leaveYearOf,
  ledgerOf,
  tryLeave,
} from '../support/leave.js';
import {edit} from '../support/orders.js';
import {assertRefused, createWorld} from '../support/world.js';

const world = await createWorld();
const {admin, officer, addEmployee} = world;
const {takeLeave} = leaveYearOf(world);
const eventsOf = async person =>
  (await person.get('/service-events?type=leave')).items;

test('commuted leave takes twice its days from half pay leave, and gives twice back', async () => {
  const person = await addEmployee({leave: {HPL: 11}});
  const COM = {leaveCode: 'COM'};
  assertRefused(
    await tryLeave(person, '2027-02-01', '2027-02-06', COM),
    422,
    'insufficient_balance',
  );
  const leave = await takeLeave(person, '2027-02-01', '2027-02-05', COM);
  await decide(
    officer,
    await person.post(...giveBackRequest(leave, '2027-02-04')),
    'sanction',
  );
  assert.deepEqual((await ledgerOf(person, 'HPL')).slice(1), [
    '2027-02-01 leave -10 = 1',
    '2027-02-04 givenBack 4 = 5',
  ]);
});

test('paternity leave needs no account, and two applications cannot stretch one spell', async () => {
  const person = await addEmployee();
  const PL = {leaveCode: 'PL'};
  await takeLeave(person, '2027-02-01', '2027-02-10', PL);
  assertRefused(
    await tryLeave(person, '2027-02-11', '2027-02-16', PL),
    422,
    'leave_too_long',
  );
  await takeLeave(person, '2027-02-11', '2027-02-15', PL);
  assertRefused(
    await tryLeave(person, '2027-01-31', '2027-01-31', PL),
    422,
    'leave_too_long',
  );
  assert.deepEqual((await person.get('/leave/ledger')).items, []);
});

test('child care leave counts legacy events towards its 730 days', async () => {
  const person = await addEmployee();
  const CCL = {leaveCode: 'CCL'};
  const rows = [
    '2015-01-01,CCL,2015-12-31,',
    '2018-01-01,ccl,,350',
    '2020-01-01,EL,2020-01-31,',
  ];
  await importCsv(admin, [
    'Employee Code,Type,Effective Date,Leave Code,To Date,Days',
    ...rows.map(row => `${person.employeeCode},leave,${row}`),
  ]);
  await applyLeave(person, '2027-02-01', '2027-02-05', CCL);
  const refused = await tryLeave(person, '2027-03-01', '2027-03-11', CCL);
  assertRefused(refused, 422, 'leave_career_limit');
  assert.equal(refused.body.values.left, 10);
  await applyLeave(person, '2027-03-01', '2027-03-10', CCL);
});

test('extraordinary leave qualifies for pension only when sanctioned as medical', async () => {
  const person = await addEmployee({leave: {EL: 1}});
  const EOL = {leaveCode: 'EOL'};
  await takeLeave(person, '2027-02-01', '2027-02-05', EOL);
  const {id} = await applyLeave(person, '2027-03-01', '2027-03-05', EOL);
  const sanctioned = await officer.post(`/applications/${id}/decision`, {
    decision: 'sanction',
    medical: true,
  });
  await takeLeave(person, '2027-04-01');
  assert.equal(sanctioned.medical, true);
  assert.deepEqual(
    (await eventsOf(person)).map(({details}) => details.qualifying),
    [false, true, undefined],
  );
});

test('leave is not sanctioned past a retirement date that was brought forward', async () => {
  const person = await addEmployee({leave: {EL: 5}});
  const {id} = await applyLeave(person, '2027-04-01');
  await edit(admin, 'employees', person, {retirementDate: '2027-03-31'});
  assertRefused(
    await officer.send('POST', `/applications/${id}/decision`, {
      decision: 'sanction',
    }),
    422,
    'leave_after_retirement',
  );
});

test('decided leave no longer shows its officer the applicant’s balances', async () => {
  const {id} = await takeLeave(
    await addEmployee({leave: {EL: 5}}),
    '2027-04-01',
  );
  assert.deepEqual(
    (await officer.get(`/applications/${id}`)).leaveBalances,
    [],
  );
});

test('a joining report adds a credit and an event, and frees its dates once accepted', async () => {
  const person = await addEmployee({leave: {EL: 12}});
  const leave = await takeLeave(person, '2027-02-01', '2027-02-10');
  const report = await person.post(...giveBackRequest(leave, '2027-02-07'));
  assertRefused(await tryLeave(person, '2027-02-07'), 409, 'leave_overlap');
  await decide(officer, report, 'sanction');

  assert.equal((await ledgerOf(person)).at(-1), '2027-02-07 givenBack 4 = 6');
  assert.deepEqual(
    (await eventsOf(person)).map(({effectiveDate, details}) => [
      effectiveDate,
      details.days,
      details.kind,
    ]),
    [
      ['2027-02-01', 10, undefined],
      ['2027-02-07', 4, 'leaveGivenBack'],
    ],
  );
  const [, listed] = (await person.get('/leave-applications')).items;
  assert.deepEqual(
    [listed.toDate, listed.days, listed.daysGivenBack],
    ['2027-02-10', 10, 4],
  );
  const [notification] = (await person.get('/notifications')).items;
  assert.equal(
    notification.title,
    'Your joining report for 7 Feb 2027 was accepted',
  );
  assertRefused(await tryLeave(person, '2027-02-06'), 409, 'leave_overlap');
  await applyLeave(person, '2027-02-07');
});

test('days go back once, however many requests are sent', async () => {
  const person = await addEmployee({leave: {EL: 10}});
  const leave = await takeLeave(person, '2027-02-01', '2027-02-10');
  const ask = rejoinedOn =>
    person.send('POST', ...giveBackRequest(leave, rejoinedOn));
  const answers = await Promise.all([ask('2027-02-05'), ask('2027-02-05')]);
  assert.deepEqual(answers.map(({status}) => status).sort(), [201, 409]);
  const report = answers.find(({status}) => status === 201).body;
  await decide(officer, report, 'return');
  await decide(officer, (await ask()).body, 'sanction');

  assertRefused(await ask(), 409, 'no_leave_to_give_back');
  assertRefused(
    await person.send('POST', `/applications/${report.id}/resubmit`, report),
    409,
    'no_leave_to_give_back',
  );
  assert.equal((await balanceOf(person)).balance, 10);
  await applyLeave(person, '2027-02-01', '2027-02-10');
});

test('a joining report needs sanctioned leave, and a day within it', async () => {
  const person = await addEmployee({leave: {EL: 10}});
  const leave = await applyLeave(person, '2027-02-01', '2027-02-10');
  const report = day => person.send('POST', ...giveBackRequest(leave, day));
  assertRefused(await report('2027-02-05'), 404, 'not_found');
  await decide(officer, leave, 'sanction');
  for (const day of ['2027-02-01', '2027-02-11']) {
    assertRefused(await report(day), 422, 'rejoining_outside_leave');
  }
});

test('a leave application’s attachment opens for the deciding officer only', async () => {
  const person = await addEmployee({leave: {EL: 1}});
  const {id} = await upload(person);
  const leave = await applyLeave(person, '2027-02-01', '2027-02-01', {
    attachmentIds: [id],
  });
  assert.deepEqual(leave.attachmentIds, [id]);
  assert.equal((await officer.send('GET', `/attachments/${id}`)).status, 200);
  assert.equal((await admin.send('GET', `/attachments/${id}`)).status, 404);
});
