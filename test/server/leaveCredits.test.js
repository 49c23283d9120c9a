import assert from 'node:assert/strict';
import {test} from 'node:test';
import {importCsv} from '../support/imports.js';
import {balanceOf, leaveYearOf, ledgerOf} from '../support/leave.js';
import {edit} from '../support/orders.js';
import {createWorld} from '../support/world.js';

const world = await createWorld();
const {admin, addEmployee} = world;
const {setDate, liveUntil, takeLeave, recordJoining} = leaveYearOf(world);
const EOL = {leaveCode: 'EOL'};

test('after downtime over the new year, two servers make one credit, dated 1 January', async () => {
  setDate('2026-12-31');
  const person = await addEmployee({leave: {EL: 10, HPL: 0, CL: 3}});
  setDate('2027-01-03');
  await Promise.all([
    world.runJob('settleLeaveYear'),
    world.runJob('settleLeaveYear'),
  ]);
  await liveUntil('2027-01-04');
  assert.deepEqual(await ledgerOf(person), [
    '2026-12-31 opening 10 = 10',
    '2027-01-01 credit 15 = 25',
  ]);
  assert.equal((await balanceOf(person, 'HPL')).balance, 10);
  assert.deepEqual(await ledgerOf(person, 'CL'), [
    '2026-12-31 opening 3 = 3',
    '2026-12-31 lapse -3 = 0',
    '2027-01-01 credit 8 = 8',
  ]);
});

test('credit above 300 days can be used in its half-year, and the rest lapses', async () => {
  setDate('2026-12-31');
  const person = await addEmployee({leave: {EL: 295}});
  await liveUntil('2027-01-01');
  await takeLeave(person, '2027-03-01', '2027-03-04');
  await liveUntil('2027-06-30');
  assert.equal((await balanceOf(person)).balance, 306);
  assert.deepEqual((await person.get('/leave/standing')).outlooks.EL, {
    nextCredit: {date: '2027-07-01', days: 15},
    lapse: {date: '2027-06-30', days: 6},
  });
  await liveUntil('2027-07-01');
  const {items} = await person.get('/leave/ledger?leaveCode=EL');
  assert.deepEqual(
    items.slice(1).map(({date, balance, reason}) => [date, balance, reason]),
    [
      ['2027-01-01', 310, 'For 1 Jan 2027 to 30 Jun 2027'],
      ['2027-03-01', 306, 'Earned leave, 1 Mar 2027 to 4 Mar 2027'],
      ['2027-06-30', 300, 'Above the limit of 300 days'],
      ['2027-07-01', 315, 'For 1 Jul 2027 to 31 Dec 2027'],
    ],
  );
});

test('a joining order for 12 February opens the accounts that are not open, with four months’ credit', async () => {
  setDate('2027-07-05');
  const person = await addEmployee({joiningDate: '2027-02-12', leave: {CL: 2}});
  await recordJoining(person);
  assert.deepEqual(await ledgerOf(person), [
    '2027-02-12 opening 10 = 10',
    '2027-07-01 credit 15 = 25',
  ]);
  assert.equal((await ledgerOf(person, 'HPL'))[0], '2027-02-12 opening 7 = 7');
  assert.deepEqual(await ledgerOf(person, 'CL'), ['2027-07-05 opening 2 = 2']);
});

test('an old joining order opens nothing, and an account that is not open gets no credit', async () => {
  setDate('2027-06-01');
  const person = await addEmployee({joiningDate: '2026-11-30'});
  await recordJoining(person);
  await liveUntil('2027-07-01');
  assert.deepEqual((await person.get('/leave/ledger')).items, []);
});

test('three completed months before retiring earn 8 days, and nothing follows', async () => {
  setDate('2026-12-01');
  const person = await addEmployee({
    retirementDate: '2027-04-20',
    leave: {EL: 300},
  });
  await liveUntil('2029-01-01');
  assert.deepEqual(await ledgerOf(person), [
    '2026-12-01 opening 300 = 300',
    '2027-01-01 credit 8 = 308',
  ]);
});

test('a changed retirement date corrects the credit already made', async () => {
  setDate('2026-12-01');
  const person = await addEmployee({leave: {EL: 0}});
  await liveUntil('2027-02-01');
  await edit(admin, 'employees', person, {retirementDate: '2027-03-31'});
  await liveUntil('2027-02-01');
  assert.equal(
    (await ledgerOf(person)).at(-1),
    '2027-01-01 creditCorrection -7 = 8',
  );
});

test('15 days of extraordinary leave make the next credit 14, whenever they are sanctioned', async () => {
  setDate('2027-05-01');
  const [early, late] = [
    await addEmployee({leave: {EL: 0, HPL: 0}}),
    await addEmployee({leave: {EL: 0}}),
  ];
  await takeLeave(early, '2027-06-16', '2027-07-20', EOL);
  await liveUntil('2027-07-21');
  await takeLeave(late, '2027-06-16', '2027-07-20', EOL);
  assert.equal((await ledgerOf(early)).at(-1), '2027-07-01 credit 14 = 14');
  assert.equal((await balanceOf(early, 'HPL')).balance, 10);
  assert.equal(
    (await ledgerOf(late)).at(-1),
    '2027-07-01 creditCorrection -1 = 14',
  );
});

test('a credit never falls below nothing, and its line says why', async () => {
  setDate('2027-01-01');
  const person = await addEmployee({leave: {EL: 5}});
  await takeLeave(person, '2027-01-01', '2027-06-30', EOL);
  await liveUntil('2027-07-01');
  const {change, reason} = (await person.get('/leave/ledger')).items.at(-1);
  assert.equal(change, 0);
  assert.match(reason, /unpaid leave \(181\)/);
});

test('imported opening balances are credited from their own dates', async () => {
  await liveUntil('2027-03-01');
  const person = await addEmployee({leave: {HPL: 4}});
  await importCsv(
    admin,
    [
      'employeeCode,leaveCode,balance,date',
      `${person.employeeCode},EL,280,15/08/2025`,
    ],
    {kind: 'leaveBalances'},
  );
  await liveUntil('2027-03-01');
  assert.deepEqual(await ledgerOf(person), [
    '2025-08-15 opening 280 = 280',
    '2026-01-01 credit 15 = 295',
    '2026-07-01 credit 15 = 310',
    '2026-12-31 lapse -10 = 300',
    '2027-01-01 credit 15 = 315',
  ]);
  assert.deepEqual(await ledgerOf(person, 'HPL'), ['2027-03-01 opening 4 = 4']);
});
