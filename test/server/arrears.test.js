import assert from 'node:assert/strict';
import {test} from 'node:test';
import {shiftMonth} from '@sevabahi/rules/dates.js';
import {sql} from '../../server/db/sql.js';
import {addPaySlips} from '../../server/registers/paySlips.js';
import {applyLeave, decide, giveBackRequest} from '../support/leave.js';
import {
  addPayee,
  linesOf,
  revisePay,
  sanctionLoan,
  setDearness,
} from '../support/pay.js';
import {assertRefused, createWorld} from '../support/world.js';

const world = await createWorld();
const {admin} = world;
await setDearness(world, '2026-01-01', 50);

const OPS = {pensionScheme: 'ops'};

const setHouseRent = (officeId, fromDate, value) =>
  admin.post(`/admin/offices/${officeId}/house-rents`, {fromDate, value});

const transfer = (person, effectiveDate, officeId) =>
  admin.post(`/employees/${person.id}/service-events`, {
    type: 'transfer',
    effectiveDate,
    details: {orderNumber: 'T/1', officeId},
  });

/** Sends the slip back as plain labels and amounts, with some `amounts` changed. */
function correct(slip, amounts) {
  const changed = lines =>
    lines.map(({label, amount}) => ({label, amount: amounts[label] ?? amount}));
  return admin.send('POST', `/admin/payslips/${slip.id}/corrections`, {
    earnings: changed(slip.earnings),
    deductions: changed(slip.deductions),
    reason: 'As the treasury paid it',
  });
}

test('a back-dated promotion reaches the next slip as arrears, and only that one', async () => {
  const person = await addPayee(world, 30_000);
  await person.run('2026-11');
  await person.run('2026-12');
  await revisePay(world, person, '2026-11-16', 36_000);
  const slip = await person.paidFor('2027-01');
  assert.deepEqual(linesOf(slip), {
    'Basic pay': 36_000,
    'Dearness allowance': 18_000,
    Arrears: 13_500,
    'Pension contribution': -5400,
    'Pension contribution for earlier months': -1350,
  });
  assert.deepEqual(slip.arrears, [
    {month: '2026-11', amount: 4500},
    {month: '2026-12', amount: 9000},
  ]);
  assert.equal((await person.paidFor('2027-02')).net, 48_600);
  assert.equal((await person.slipFor('2026-12')).net, 40_500);
});

test('a back-dated rate brings arrears, and removing it recovers them', async () => {
  const person = await addPayee(world, 30_000, OPS);
  await person.run('2026-11');
  const rate = await setDearness(world, '2026-07-01', 53);
  assert.equal(linesOf(await person.paidFor('2026-12')).Arrears, 900);
  await admin.send('DELETE', `/admin/rates/${rate.id}`);
  assert.equal(
    linesOf(await person.paidFor('2027-01'))['Recovery of overpaid pay'],
    -1800,
  );
});

test('unpaid leave sanctioned after the month was paid is recovered, and days given back are paid again', async () => {
  const person = await addPayee(world, 31_000);
  await person.run('2026-12');
  const leave = await applyLeave(person, '2026-12-01', '2026-12-10', {
    leaveCode: 'EOL',
  });
  const officer = await person.addOfficer();
  await decide(officer, leave, 'sanction');
  const lines = linesOf(await person.paidFor('2027-01'));
  assert.equal(lines['Recovery of overpaid pay'], -15_000);
  assert.equal(lines['Pension contribution refunded'], 1500);

  const report = await person.post(...giveBackRequest(leave, '2026-12-07'));
  await decide(officer, report, 'sanction');
  assert.equal(linesOf(await person.paidFor('2027-02')).Arrears, 6000);
});

test('house rent follows a transfer from its date, and no further back', async () => {
  const person = await addPayee(world, 31_000, OPS);
  const city = await world.addOffice();
  await setHouseRent(person.officeId, '2026-01-01', 10);
  await setHouseRent(city.id, '2026-01-01', 30);
  await person.run('2026-11');
  await person.run('2026-12');
  await transfer(person, '2026-12-22', city.id);
  const runCity = async month => {
    await admin.post('/admin/pay-runs', {month, officeId: city.id});
    return person.slipFor(month);
  };
  const slip = await runCity('2027-01');
  assert.equal(linesOf(slip)['House rent allowance'], 9300);
  assert.deepEqual(slip.arrears, [{month: '2026-12', amount: 2000}]);
  assert.equal(linesOf(await runCity('2026-10'))['House rent allowance'], 3100);

  await setHouseRent(person.officeId, '2026-12-01', 20);
  assert.deepEqual((await runCity('2027-02')).arrears, [
    {month: '2026-12', amount: 2100},
  ]);
});

test('someone moved before their first slip draws the old office’s house rent until the move', async () => {
  const person = await addPayee(world, 31_000, OPS);
  const {id: officeId} = await world.addOffice();
  await setHouseRent(person.officeId, '2026-01-01', 10);
  await transfer(person, '2026-12-11', officeId);
  await admin.post('/admin/pay-runs', {month: '2026-12', officeId});
  assert.equal(
    linesOf(await person.slipFor('2026-12'))['House rent allowance'],
    1000,
  );
});

test('months posted out of order still settle a change that is then undone', async () => {
  const person = await addPayee(world, 30_000, OPS);
  await person.run('2026-12');
  await revisePay(world, person, '2026-12-01', 32_000);
  assert.equal(linesOf(await person.paidFor('2026-11')).Arrears, 3000);
  await revisePay(world, person, '2026-12-01', 30_000);
  assert.equal((await person.paidFor('2027-01')).net, 42_000);
});

test('someone who has retired gets a slip for arrears alone', async () => {
  const person = await addPayee(world, 30_000, {
    ...OPS,
    retirementDate: '2026-11-30',
  });
  await person.run('2026-11');
  assert.equal(await person.paidFor('2026-12'), undefined);
  await revisePay(world, person, '2026-11-01', 32_000);
  assert.deepEqual(linesOf(await person.paidFor('2027-01')), {Arrears: 3000});
});

test('an imported month is neither run again nor owed arrears', async () => {
  const person = await addPayee(world, 30_000, OPS);
  await addPaySlips(world.context(), [
    {
      employeeId: person.id,
      month: '2026-12',
      earnings: [{label: 'Pay', amount: 1}],
      deductions: [],
    },
  ]);
  await person.run('2026-11');
  await revisePay(world, person, '2026-11-01', 32_000);
  assert.equal((await person.paidFor('2026-12')).net, 1);
  assert.deepEqual((await person.paidFor('2027-01')).arrears, [
    {month: '2026-11', amount: 3000},
  ]);
});

test('replacing a slip is audited, tells its owner and corrects its recovery', async () => {
  const person = await addPayee(world, 30_000, OPS);
  const loan = await sanctionLoan(person, await person.addOfficer());
  const slip = await person.paidFor('2027-02');
  assertRefused(
    await correct(slip, {'General advance': 10_001}),
    422,
    'over_outstanding',
  );
  assertRefused(
    await correct(slip, {'Basic pay': 0, 'Dearness allowance': 0}),
    422,
    'net_below_zero',
  );

  const {body} = await correct(slip, {'General advance': 1000});
  assert.deepEqual(
    [body.id, body.net, body.corrected],
    [slip.id, 44_000, true],
  );
  const {recoveries, outstanding} = await person.get(`/loans/${loan.id}`);
  assert.deepEqual(
    [outstanding, ...recoveries.map(({amount}) => amount)],
    [9000, -2334, 3334],
  );
  const {items} = await admin.get(`/admin/audit?entityId=${slip.id}`);
  assert.deepEqual(
    items.map(({before, after}) => [before.net, after.net]),
    [[41_666, 44_000]],
  );
  assert.equal(
    (await person.get('/notifications')).items[0].title,
    'Your pay slip for Feb 2027 was corrected',
  );
  await assert.rejects(
    world.db.run(sql`update pay_slips set net = 0`),
    /keeps its history/,
  );
});

test('a later run neither undoes a corrected slip nor pays the same difference again', async () => {
  const person = await addPayee(world, 30_000, OPS);
  await correct(await person.paidFor('2026-11'), {'Basic pay': 32_000});
  assert.deepEqual((await person.paidFor('2026-12')).arrears, []);
  await revisePay(world, person, '2026-11-01', 32_000);
  assert.deepEqual((await person.paidFor('2027-01')).arrears, [
    {month: '2026-11', amount: 1000},
    {month: '2026-12', amount: 3000},
  ]);
});

test('over a long run of slips, recent and old changes are each settled once', async () => {
  const person = await addPayee(world, 30_000, OPS);
  const revisions = {
    '2027-09': ['2027-07-01', 32_000],
    '2027-11': ['2027-06-01', 31_000],
    '2028-01': ['2026-12-01', 30_400],
  };
  const arrears = {};
  for (let month = '2026-11'; month < '2028-03'; month = shiftMonth(month, 1)) {
    world.clock.set(`${month}-20T05:00:00Z`);
    if (revisions[month]) {
      await revisePay(world, person, ...revisions[month]);
    }
    const {Arrears} = linesOf(await person.paidFor(month));
    Object.assign(arrears, Arrears && {[month]: Arrears});
  }
  assert.deepEqual(arrears, {
    '2027-09': 6000,
    '2027-11': 1500,
    '2028-01': 3600,
  });
});
