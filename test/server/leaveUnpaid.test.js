import assert from 'node:assert/strict';
import {test} from 'node:test';
import {applyLeave, decide, giveBackRequest} from '../support/leave.js';
import {addPayee, setDearness} from '../support/pay.js';
import {addRetiring} from '../support/pension.js';
import {createWorld} from '../support/world.js';

const world = await createWorld();
const EOL = {leaveCode: 'EOL'};

test('extraordinary leave is unpaid, and days given back are paid in the next slip', async () => {
  await setDearness(world, '2026-07-01', 0);
  const person = await addPayee(world, 31_000, {pensionScheme: 'ops'});
  const officer = await person.addOfficer();
  const leave = await applyLeave(person, '2027-01-11', '2027-01-20', EOL);
  await decide(officer, leave, 'sanction');
  assert.equal((await person.paidFor('2027-01')).net, 21_000);

  const report = await person.post(...giveBackRequest(leave, '2027-01-17'));
  await decide(officer, report, 'sanction');
  assert.equal((await person.paidFor('2027-02')).net, 35_000);
});

test('extraordinary leave shortens qualifying service, unless withdrawn or medical', async () => {
  const {officer} = world;
  const person = await addRetiring(world);
  const halfYears = async () =>
    (await person.get('/pension/summary')).benefits.halfYears;
  const applyForAYear = () =>
    applyLeave(person, '2026-01-01', '2026-12-31', EOL);

  const leave = await decide(officer, await applyForAYear(), 'sanction');
  assert.equal(await halfYears(), 64);
  await decide(
    officer,
    await person.post(...giveBackRequest(leave)),
    'sanction',
  );
  assert.equal(await halfYears(), 66);
  await officer.post(`/applications/${(await applyForAYear()).id}/decision`, {
    decision: 'sanction',
    medical: true,
  });
  assert.equal(await halfYears(), 66);
});
