import assert from 'node:assert/strict';
import {test} from 'node:test';
import {addServiceEvent} from '../../server/registers/serviceBook.js';
import {applyLeave, decide} from '../support/leave.js';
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
await setDearness(world, '2026-11-01', 50);

const addItem = (person, kind, label, amount, fields) =>
  admin.post(`/admin/employees/${person.id}/standing-items`, {
    kind,
    label,
    amount,
    fromMonth: '2026-04',
    ...fields,
  });
const tryRun = month =>
  admin.send('POST', '/admin/pay-runs?preview=true', {month});

test('a run needs a dearness allowance rate, and a month near today', async () => {
  assertRefused(await tryRun('2026-10'), 422, 'no_dearness_rate');
  assertRefused(await tryRun('2026-09'), 422, 'month_out_of_range');
  assertRefused(await tryRun('2027-03'), 422, 'month_out_of_range');
});

test('a preview writes nothing; posting writes each slip once and tells its owner', async () => {
  const person = await addPayee(world, 44_900);
  await admin.post(`/admin/offices/${person.officeId}/house-rents`, {
    fromDate: '2026-01-01',
    value: 9,
  });
  await addItem(person, 'earning', 'Transport allowance', 1800);
  await addItem(person, 'deduction', 'Income tax', 2000);
  await addItem(person, 'deduction', 'Ended', 50, {toMonth: '2026-12'});

  const preview = await person.run('2027-01', '?preview=true');
  assert.deepEqual(preview.totals, {
    earnings: 73_191,
    deductions: 8735,
    net: 64_456,
    loanRecoveries: 0,
  });
  assert.equal(await person.slipFor('2027-01'), undefined);

  assert.deepEqual(await person.run('2027-01'), {...preview, preview: false});
  const again = await person.run('2027-01');
  assert.deepEqual([again.posted, again.alreadyPosted], [0, 1]);
  const slip = await person.slipFor('2027-01');
  assert.deepEqual(linesOf(slip), {
    'Basic pay': 44_900,
    'Dearness allowance': 22_450,
    'House rent allowance': 4041,
    'Transport allowance': 1800,
    'Pension contribution': -6735,
    'Income tax': -2000,
  });
  assert.equal(slip.net, 64_456);
  const {items} = await person.get('/notifications');
  assert.deepEqual(
    items
      .filter(({targetType}) => targetType === 'paySlip')
      .map(({title, targetId}) => [title, targetId]),
    [['Your pay slip for Jan 2027 is ready', slip.id]],
  );
});

test('the old pension scheme takes no contribution', async () => {
  const person = await addPayee(world, 40_000, {pensionScheme: 'ops'});
  assert.equal((await person.paidFor('2027-01')).net, 60_000);
});

test('pay goes by calendar days when it changes, or service begins or ends', async () => {
  const basicOf = async person =>
    linesOf(await person.paidFor('2027-01'))['Basic pay'];
  const promoted = await addPayee(world, 31_000);
  await revisePay(world, promoted, '2027-01-22', 62_000);
  assert.equal(await basicOf(promoted), 41_000);

  const joiner = await addPayee(world, 31_000, {joiningDate: '2027-01-05'});
  assert.equal((await joiner.run('2026-12')).exceptionCount, 0);
  assert.equal(await basicOf(joiner), 27_000);

  const leaver = await addPayee(world, 31_000, {retirementDate: '2027-01-10'});
  assert.equal(await basicOf(leaver), 10_000);
  assert.equal(await leaver.paidFor('2027-02'), undefined);
});

test('extraordinary leave is unpaid and half pay leave half paid, once sanctioned', async () => {
  const person = await addPayee(world, 31_000, {leave: {EL: 9, HPL: 30}});
  const officer = await person.addOfficer();
  for (const [leaveCode, fromDate, toDate] of [
    ['EL', '2027-01-08', '2027-01-09'],
    ['HPL', '2027-01-11', '2027-01-14'],
    ['COM', '2027-01-15', '2027-01-16'],
    ['EOL', '2027-01-29', '2027-02-07'],
  ]) {
    await decide(
      officer,
      await applyLeave(person, fromDate, toDate, {leaveCode}),
      'sanction',
    );
  }
  await applyLeave(person, '2027-01-20', '2027-01-25', {leaveCode: 'EOL'});
  assert.deepEqual(linesOf(await person.paidFor('2027-01')), {
    'Basic pay': 26_000,
    'Dearness allowance': 13_000,
    'Pension contribution': -3900,
  });
  assert.equal(linesOf(await person.paidFor('2027-02'))['Basic pay'], 23_250);
});

test('unpaid leave from the paper book that is still running is unpaid too', async () => {
  const person = await addPayee(world, 31_000);
  await addServiceEvent(world.context(), {
    employeeId: person.id,
    type: 'leave',
    effectiveDate: '2025-06-01',
    details: {leaveCode: 'EOL', toDate: '2027-01-10'},
    source: 'legacy',
  });
  assert.equal((await person.paidFor('2026-12')).net, 0);
  assert.equal(linesOf(await person.paidFor('2027-01'))['Basic pay'], 21_000);
});

test('the run never guesses: an exception gets no slip and no recovery', async () => {
  const unpaid = await addPayee(world);
  const partlyKnown = await addPayee(world);
  await revisePay(world, partlyKnown, '2027-02-10', 30_000);
  const suspended = await addPayee(world, 30_000, {status: 'suspended'});
  const overdrawn = await addPayee(world, 20_000);
  await sanctionLoan(overdrawn, await overdrawn.addOfficer(), 27_001, 1);
  for (const [person, code] of [
    [unpaid, 'no_basic_pay'],
    [partlyKnown, 'no_basic_pay'],
    [suspended, 'pay_suspended'],
    [overdrawn, 'net_below_zero'],
  ]) {
    const {posted, exceptions} = await person.run('2027-02');
    assert.equal(posted, 0);
    assert.equal(
      exceptions.find(({employeeId}) => employeeId === person.id).code,
      code,
    );
  }
  assert.equal((await overdrawn.get('/loans')).items[0].recovered, 0);
});

test('the preview says whose pay has changed, and in which lines', async () => {
  const person = await addPayee(world, 40_000, {pensionScheme: 'ops'});
  await person.run('2026-12');
  assert.deepEqual((await person.run('2027-01', '?preview=true')).changed, []);
  await addItem(person, 'deduction', 'GPF', 5000);
  const {changed} = await person.run('2027-01', '?preview=true');
  assert.deepEqual(
    changed.map(({employeeId, previousNet, net, lines}) => [
      employeeId,
      previousNet,
      net,
      lines,
    ]),
    [[person.id, 60_000, 55_000, [{label: 'GPF', previous: 0, amount: 5000}]]],
  );
});

test('the Salary Account totals each financial year', async () => {
  const person = await addPayee(world, 40_000);
  world.clock.set('2027-04-07T05:00:00Z');
  for (const month of ['2027-02', '2027-03', '2027-04']) {
    await person.run(month);
  }
  assert.deepEqual((await person.get('/payslips/years')).items, [
    {year: 2027, slips: 1, earnings: 60_000, deductions: 6000, net: 54_000},
    {year: 2026, slips: 2, earnings: 120_000, deductions: 12_000, net: 108_000},
  ]);
  assert.deepEqual(
    (await person.get('/payslips?year=2026')).items.map(({month}) => month),
    ['2027-03', '2027-02'],
  );
});

test('a rate for the same date replaces the old one, audited, and a shipped rate is never left empty', async () => {
  const {id} = await setDearness(world, '2030-01-01', 7);
  assert.equal((await setDearness(world, '2030-01-01', 70)).id, id);
  const [{before, after}] = (await admin.get(`/admin/audit?entityId=${id}`))
    .items;
  assert.deepEqual([before.value, after.value], [7, 70]);

  const [shipped] = (await admin.get('/admin/rates?name=pensionContribution'))
    .items;
  assertRefused(
    await admin.send('DELETE', `/admin/rates/${shipped.id}`),
    409,
    'first_rate_needed',
  );
  const {body} = await admin.send('POST', '/admin/rates', {
    name: 'pensionPercent',
    fromDate: '2030-01-01',
    value: 101,
  });
  assert.deepEqual(Object.keys(body.fields), ['value']);
});
