import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {beforeEach, test} from 'node:test';
import {sql} from '../../server/db/sql.js';
import {addLoans, addRecoveries} from '../../server/registers/loans.js';
import {START} from '../support/clock.js';
import {decide} from '../support/leave.js';
import {
  addPayee,
  linesOf,
  loanFields,
  sanctionLoan,
  setDearness,
} from '../support/pay.js';
import {assertRefused, createWorld} from '../support/world.js';

const world = await createWorld();
const {admin, officer, clock} = world;
await setDearness(world, '2026-01-01', 50);
beforeEach(() => clock.set(START));

async function standing(person) {
  const [{recovered, outstanding}] = (await person.get('/loans')).items;
  return {recovered, outstanding};
}

test('a sanction opens the loan and enters the Service Book, once', async () => {
  clock.set('2027-01-31T12:00:00Z');
  const person = await world.addEmployee();
  const application = await person.post('/loan-applications', loanFields());
  const answers = await Promise.all(
    [1, 2].map(() =>
      officer.send('POST', `/applications/${application.id}/decision`, {
        decision: 'sanction',
      }),
    ),
  );
  assert.deepEqual(answers.map(({status}) => status).sort(), [200, 409]);
  const {items: loans} = await person.get('/loans');
  assert.deepEqual(
    loans.map(loan => [
      loan.applicationId,
      loan.principal,
      loan.recovered,
      loan.outstanding,
      loan.monthlyRecovery,
      loan.startMonth,
    ]),
    [[application.id, 10_000, 0, 10_000, 3334, '2027-02']],
  );
  const {items: events} = await person.get('/service-events?type=loan');
  assert.deepEqual(
    events.map(({sourceRef, details}) => [sourceRef, details.amount]),
    [[application.id, 10_000]],
  );
});

test('amount, instalments and type are checked at their fields', async () => {
  await admin.patch('/admin/loan-types/computer', {ceiling: 50_000});
  const person = await world.addEmployee();
  const apply = fields =>
    person.send('POST', '/loan-applications', {...loanFields(), ...fields});
  for (const fields of [
    ...[-1, 0, 1.5, 121].map(instalments => ({instalments})),
    {amount: 0},
    {loanType: 'yacht'},
    {amount: 50_001, loanType: 'computer'},
  ]) {
    assert.deepEqual(Object.keys((await apply(fields)).body.fields), [
      Object.keys(fields)[0],
    ]);
  }
  for (const instalments of [1, 120]) {
    assert.equal((await apply({instalments})).status, 201);
  }
});

test('a returned loan is sanctioned as resubmitted, and the officer sees the loans before it', async () => {
  const person = await world.addEmployee();
  await sanctionLoan(person, officer, 1500, 5);
  const application = await person.post('/loan-applications', loanFields());
  assert.equal(
    (await decide(officer, application, 'return', 'Ask for less')).remark,
    'Ask for less',
  );
  await person.post(
    `/applications/${application.id}/resubmit`,
    loanFields(6000, 4),
  );
  const {loanHistory, schedule} = await officer.get(
    `/applications/${application.id}`,
  );
  assert.deepEqual(
    loanHistory.map(loan => loan.monthlyRecovery),
    [300],
  );
  assert.equal(schedule.finalMonth, '2027-05');
  await decide(officer, application, 'sanction');
  assert.deepEqual(await standing(person), {recovered: 0, outstanding: 6000});
});

test('₹1,500 over 5, with March posted twice and then April, has 900 outstanding', async () => {
  clock.set('2027-02-10T05:00:00Z');
  const person = await addPayee(world, 30_000);
  await sanctionLoan(person, await person.addOfficer(), 1500, 5);
  assert.equal(
    linesOf(await person.paidFor('2027-02'))['General advance'],
    undefined,
  );
  clock.set('2027-04-10T05:00:00Z');
  assert.equal((await standing(person)).recovered, 0);
  await Promise.all([person.run('2027-03'), person.run('2027-03')]);
  await person.run('2027-04');
  assert.deepEqual(await standing(person), {recovered: 600, outstanding: 900});
});

test('a repayment counts once, shortens the loan, and can be reversed once', async () => {
  const person = await addPayee(world, 30_000);
  const loan = await sanctionLoan(person, await person.addOfficer());
  const repay = fields =>
    admin.send('POST', `/admin/loans/${loan.id}/repayments`, {
      amount: 9000,
      date: '2027-01-07',
      reason: 'Challan 7',
      ...fields,
    });
  assertRefused(await repay({date: '2027-01-08'}), 422, 'repayment_in_future');
  assertRefused(await repay({date: '2026-12-31'}), 422, 'repayment_too_early');
  const id = randomUUID();
  await Promise.all([repay({id}), repay({id})]);
  assertRefused(await repay({amount: 1001}), 422, 'over_outstanding');
  assert.equal(
    linesOf(await person.paidFor('2027-02'))['General advance'],
    -1000,
  );

  const reverse = () =>
    admin.send('POST', `/admin/repayments/${id}/reversal`, {
      reason: 'Cheque returned',
    });
  const {body} = await reverse();
  assert.deepEqual(
    body.recoveries.map(({kind, amount, outstanding}) => [
      kind,
      amount,
      outstanding,
    ]),
    [
      ['reversal', -9000, 9000],
      ['slip', 1000, 0],
      ['repayment', 9000, 1000],
    ],
  );
  assertRefused(await reverse(), 409, 'state_conflict');
  assert.equal(
    (await admin.get(`/admin/audit?entityId=${loan.id}`)).items.length,
    2,
  );
});

test('only slips after its opening figure add to an imported loan', async () => {
  const person = await addPayee(world, 30_000);
  await addLoans(world.context(), [
    {
      employeeId: person.id,
      loanType: 'computer',
      principal: 12_000,
      instalments: 12,
      startMonth: '2026-08',
      recovered: 5000,
      recoveredAsOf: '2026-12',
    },
  ]);
  await person.run('2026-12');
  await person.run('2027-01');
  assert.deepEqual(await standing(person), {
    recovered: 6000,
    outstanding: 6000,
  });
});

test('a type that is lowered or withdrawn binds applications still waiting', async () => {
  const {code} = await admin.post('/admin/loan-types', {
    name: 'Bicycle advance',
  });
  const change = fields => admin.patch(`/admin/loan-types/${code}`, fields);
  const person = await world.addEmployee();
  const {id} = await person.post(
    '/loan-applications',
    loanFields(9000, 9, {loanType: code}),
  );
  const sanction = () =>
    officer.send('POST', `/applications/${id}/decision`, {
      decision: 'sanction',
    });
  await change({ceiling: 8000});
  assertRefused(await sanction(), 422, 'loan_over_ceiling');
  await change({ceiling: null, offered: false});
  assertRefused(await sanction(), 422, 'unknown_loan_type');
  await change({offered: true});
  assert.equal((await sanction()).status, 200);
  assertRefused(
    await admin.send('POST', '/admin/loan-types', {name: 'BICYCLE advance'}),
    409,
    'loan_type_exists',
  );
});

test('PostgreSQL itself refuses to recover too much, or to rewrite the ledger', async () => {
  const loan = await sanctionLoan(await world.addEmployee(), officer);
  await assert.rejects(
    addRecoveries(world.context(), [
      {loanId: loan.id, kind: 'repayment', month: '2027-01', amount: 10_001},
    ]),
    /between zero and the principal/,
  );
  await assert.rejects(
    world.db.run(sql`update loan_recoveries set amount = 1`),
    /keeps its history/,
  );
});
