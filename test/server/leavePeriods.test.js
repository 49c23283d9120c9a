import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  applyLeave,
  balanceOf,
  decide,
  leaveYearOf,
  ledgerOf,
  tryLeave,
} from '../support/leave.js';
import {assertRefused, createWorld} from '../support/world.js';

const world = await createWorld();
const {officer} = world;
const {setDate, liveUntil, takeLeave} = leaveYearOf(world);
const CL = {leaveCode: 'CL'};

function withCasualLeave(days) {
  setDate('2026-12-01');
  return world.addEmployee({leave: {CL: days}});
}

const ENDINGS = {
  sanctioned: leave => decide(officer, leave, 'sanction'),
  rejected: leave => decide(officer, leave, 'reject'),
  returned: leave => decide(officer, leave, 'return'),
  cancelled: (leave, person) => person.post(`/applications/${leave.id}/cancel`),
};
for (const [ending, end] of Object.entries(ENDINGS)) {
  test(`December’s reserved days do not lapse, and once ${ending} leave the new year its 8`, async () => {
    const person = await withCasualLeave(5);
    const leave = await applyLeave(person, '2026-12-30', '2026-12-31', CL);
    await liveUntil('2027-01-03');
    assert.deepEqual(await balanceOf(person, 'CL'), {
      balance: 10,
      reserved: 2,
      available: 8,
    });
    await end(leave, person);
    assert.deepEqual(await balanceOf(person, 'CL'), {
      balance: 8,
      reserved: 0,
      available: 8,
    });
  });
}

test('leave over the new year is charged to both years', async () => {
  const person = await withCasualLeave(6);
  await takeLeave(person, '2026-12-30', '2027-01-03', CL);
  await liveUntil('2027-01-01');
  assert.deepEqual(await ledgerOf(person, 'CL'), [
    '2026-12-01 opening 6 = 6',
    '2026-12-30 leave -2 = 4',
    '2026-12-31 lapse -4 = 0',
    '2027-01-01 credit 8 = 8',
    '2027-01-01 leave -3 = 5',
  ]);
});

test('leave for December, applied for in January, takes what lapsed and no more', async () => {
  const person = await withCasualLeave(2);
  await liveUntil('2027-01-05');
  const tooLong = await tryLeave(person, '2026-12-28', '2026-12-30', CL);
  assertRefused(tooLong, 422, 'insufficient_balance');
  assert.deepEqual(tooLong.body.values, {
    available: 2,
    periodEnd: '2026-12-31',
  });
  await takeLeave(person, '2026-12-28', '2026-12-29', CL);
  assert.deepEqual(await ledgerOf(person, 'CL'), [
    '2026-12-01 opening 2 = 2',
    '2026-12-28 leave -2 = 0',
    '2026-12-31 lapseUndone 2 = 2',
    '2026-12-31 lapse -2 = 0',
    '2027-01-01 credit 8 = 8',
  ]);
});

test('days that will lapse cannot pay for next year’s leave', async () => {
  const person = await withCasualLeave(10);
  assertRefused(
    await tryLeave(person, '2027-01-04', '2027-01-12', CL),
    422,
    'insufficient_balance',
  );
  await takeLeave(person, '2027-01-04', '2027-01-11', CL);
  await liveUntil('2027-01-01');
  assert.equal((await balanceOf(person, 'CL')).balance, 0);
});
