import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {sql} from '../../server/db/sql.js';
import {applyLeave, tryLeave} from '../support/leave.js';
import {waitForBlockedConnection} from '../support/locks.js';
import {recordOrder} from '../support/orders.js';
import {
  addPayee,
  revisePay,
  sanctionLoan,
  setDearness,
} from '../support/pay.js';
import {addRetiring, decideCase, submitPapers} from '../support/pension.js';
import {addStaffedOffice, idsAt, submit} from '../support/submissions.js';
import {createWorld} from '../support/world.js';

const ROUND_COUNT = 4;

const world = await createWorld();
const {admin} = world;
await setDearness(world, '2026-01-01', 50);

/** Runs `scenario` several times at once, so that its requests interleave in different orders. */
const runRounds = scenario =>
  Promise.all(Array.from({length: ROUND_COUNT}, scenario));

test('items sent during a transfer all reach the new office', () =>
  runRounds(async () => {
    const {employee, officer: oldOfficer} = await addStaffedOffice(world);
    const {id: officeId, officer: newOfficer} = await addStaffedOffice(world);
    await Promise.all([
      tryLeave(employee, '2027-02-01', '2027-02-02', {leaveCode: 'EOL'}),
      recordOrder(admin, employee, 'transfer', '2027-01-07', {officeId}),
      submit(employee),
    ]);
    assert.equal((await idsAt(oldOfficer, '/inbox')).length, 0);
    assert.equal((await idsAt(newOfficer, '/inbox')).length, 2);
  }));

test('an application that waits for a change to its applicant is not taken for a repeat', async () => {
  const employee = await world.addEmployee();
  const fields = {id: randomUUID(), leaveCode: 'EOL'};
  const {applying} = await world.db.transaction(async db => {
    await db.run(
      sql`update employees set designation = 'Typist' where id = ${employee.id}`,
    );
    const request = {
      applying: applyLeave(employee, '2027-02-01', '2027-02-02', fields),
    };
    await waitForBlockedConnection(world);
    return request;
  });
  assert.equal((await applying).state, 'submitted');
});

test('a repayment during a pay run never recovers more than the principal', () =>
  runRounds(async () => {
    const payee = await addPayee(world, 30_000);
    const loan = await sanctionLoan(payee, await payee.addOfficer(), 1000, 1);
    const [repayment] = await Promise.all([
      admin.send('POST', `/admin/loans/${loan.id}/repayments`, {
        amount: 600,
        date: '2027-01-07',
        reason: 'Cash',
      }),
      payee.run('2027-02'),
      payee.run('2027-02'),
    ]);
    const {deductions} = await payee.slipFor('2027-02');
    assert.equal(
      deductions.find(({loanId}) => loanId).amount,
      repayment.status === 201 ? 400 : 1000,
    );
    assert.equal((await payee.get(`/loans/${loan.id}`)).outstanding, 0);
  }));

test('two months posted during a sanction recover its unpaid days once', () =>
  runRounds(async () => {
    const payee = await addPayee(world, 31_000);
    const officer = await payee.addOfficer();
    await payee.run('2026-10');
    const {id} = await applyLeave(payee, '2026-10-01', '2026-10-10', {
      leaveCode: 'EOL',
    });
    await Promise.all([
      payee.run('2026-11'),
      officer.post(`/applications/${id}/decision`, {decision: 'sanction'}),
      payee.run('2026-12'),
    ]);
    await payee.run('2027-01');
    const {items} = await payee.get('/payslips');
    assert.deepEqual(
      items.flatMap(({arrears}) => arrears),
      [{month: '2026-10', amount: -15_000}],
    );
  }));

test('a pay revision during a pension approval is either on the sheet or flagged', async () => {
  const authority = await world.addEmployee({role: 'pensionAuthority'});
  const approvals = await runRounds(async () => {
    const employee = await addRetiring(world);
    const pensionCase = await submitPapers(employee);
    const [approval] = await Promise.all([
      decideCase(authority, pensionCase, 'approve'),
      revisePay(world, employee, '2027-01-01', 30_000),
    ]);
    return approval;
  });
  await world.runQueuedJobs();
  const flaggedIds = await idsAt(authority, '/pension-queue?state=flagged');
  for (const {id, serviceSummary} of approvals) {
    assert.equal(
      serviceSummary.benefits.pension,
      flaggedIds.includes(id) ? 10_000 : 15_000,
    );
  }
});
