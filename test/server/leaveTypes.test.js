import assert from 'node:assert/strict';
import {test} from 'node:test';
import {applyLeave, leaveYearOf, ledgerOf} from '../support/leave.js';
import {assertRefused, createWorld} from '../support/world.js';

const world = await createWorld();
const {admin, addEmployee} = world;
const {setDate, liveUntil, takeLeave} = leaveYearOf(world);
const change = (code, fields) =>
  admin.send('PATCH', `/admin/leave-types/${code}`, {
    reason: 'State rules',
    ...fields,
  });
const add = fields => admin.send('POST', '/admin/leave-types', fields);

test('a new type is credited and lapsed by its own settings', async () => {
  setDate('2027-03-01');
  await add({
    code: 'rh',
    name: 'Restricted holiday',
    annualCredit: 2,
    creditsPerYear: 1,
    lapsesYearly: true,
  });
  const person = await addEmployee({leave: {RH: 1}});
  await liveUntil('2028-08-01');
  assert.deepEqual(await ledgerOf(person, 'RH'), [
    '2027-03-01 opening 1 = 1',
    '2027-12-31 lapse -1 = 0',
    '2028-01-01 credit 2 = 2',
  ]);
});

test('changed settings are audited, and leave earlier credits and lapses as they were', async () => {
  setDate('2026-06-01');
  const person = await addEmployee({leave: {EL: 250}});
  await liveUntil('2027-03-01');
  await change('EL', {annualCredit: 32, maxAccumulation: 240});
  await liveUntil('2027-07-02');
  await takeLeave(person, '2026-08-03');
  assert.deepEqual((await ledgerOf(person)).slice(1), [
    '2026-07-01 credit 15 = 265',
    '2026-08-03 leave -1 = 264',
    '2027-01-01 credit 15 = 279',
    '2027-06-30 lapseUndone 1 = 280',
    '2027-06-30 lapse -40 = 240',
    '2027-07-01 credit 16 = 256',
  ]);
  const [{before, after, reason}] = (
    await admin.get('/admin/audit?entityId=EL')
  ).items;
  assert.deepEqual(
    [before.annualCredit, after.annualCredit, reason],
    [30, 32, 'State rules'],
  );
});

test('new credit dates start with the next year', async () => {
  setDate('2026-12-01');
  const person = await addEmployee({leave: {HPL: 0}});
  await liveUntil('2027-03-01');
  await change('HPL', {creditsPerYear: 1});
  await liveUntil('2028-08-01');
  assert.deepEqual((await ledgerOf(person, 'HPL')).slice(1), [
    '2027-01-01 credit 10 = 10',
    '2027-07-01 credit 10 = 20',
    '2028-01-01 credit 20 = 40',
  ]);
});

test('what past leave paid, and where it was charged, cannot change', async () => {
  assert.equal((await change('ML', {payPercent: 90})).body.payPercent, 90);
  await applyLeave(await addEmployee(), '2029-01-01', '2029-01-02', {
    leaveCode: 'ML',
  });
  assertRefused(
    await change('ML', {payPercent: 100}),
    409,
    'leave_type_in_use',
  );
  assertRefused(
    await change('HPL', {accountCode: null}),
    409,
    'leave_type_in_use',
  );
});

test('a type needs its own code and name, and a real account to be charged to', async () => {
  assertRefused(
    await add({code: 'el', name: 'Other'}),
    409,
    'leave_code_taken',
  );
  assertRefused(
    await add({code: 'X', name: 'casual leave'}),
    409,
    'leave_name_taken',
  );
  assertRefused(
    await add({code: 'X', name: 'Other', accountCode: 'COM'}),
    422,
    'no_leave_account',
  );
});
