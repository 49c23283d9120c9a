import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {systemClock} from '../../server/context.js';
import {sql} from '../../server/db/sql.js';
import {startFaultCluster} from '../support/faultCluster.js';
import {createWriter, WORKFLOWS} from '../support/mixedWrites.js';
import {until} from '../support/notifications.js';
import {setDearness} from '../support/pay.js';
import {findFailedChecks} from '../support/recordsCheck.js';
import {createWorld} from '../support/world.js';

const FAULT_COUNT = Number(process.env.FAULT_COUNT || 12);
// The seed fixes the order of faults and workflows. Their exact timing still varies.
const SEED = Number(process.env.FAULT_SEED || 1972);
const CLIENT_COUNT = 6;

/** For each kind of record, selects the keys that mixedWrites.js reports for it. */
const STORED_KEYS = {
  employees: sql`select id from employees where role = 'employee'`,
  openingBalances: sql`select id from leave_ledger where kind in ('opening', 'adjustment')`,
  orders: sql`select id from service_events where source_ref is null`,
  applications: sql`select id from applications`,
  stateChanges: sql`select record_id || ' ' || state from state_changes`,
  decisionNotifications: sql`
    select a.id from notifications n join applications a on (a.id, a.employee_id) = (n.target_id, n.user_id)`,
  attachments: sql`select id from attachments`,
  submissions: sql`select id from submissions`,
  replies: sql`select id from replies`,
  paySlips: sql`select employee_id from pay_slips`,
};

/** Takes new employees through every workflow, in a seeded order, until `signal` aborts. */
async function runClient(writer, clientIndex, signal) {
  const workflows = Object.values(WORKFLOWS);
  const anyOrder = fc.shuffledSubarray(workflows, {
    minLength: workflows.length,
  });
  for (let seed = SEED + clientIndex; !signal.aborted; seed += CLIENT_COUNT) {
    const employee = await writer.addEmployee();
    const [shuffledWorkflows] = fc.sample(anyOrder, {seed, numRuns: 1});
    for (const runWorkflow of shuffledWorkflows) {
      await runWorkflow(writer, employee);
    }
    await writer.runPay(employee);
  }
}

async function injectFaults({faults, counts}, signal) {
  const schedule = fc.sample(
    fc.record({
      faultName: fc.constantFrom(...Object.keys(faults)),
      writesBefore: fc.integer({min: 1, max: 30}),
    }),
    {seed: SEED, numRuns: FAULT_COUNT, unbiased: true},
  );
  for (const {faultName, writesBefore} of schedule) {
    const threshold = counts.acknowledged + writesBefore;
    await until(() => signal.aborted || counts.acknowledged >= threshold);
    if (signal.aborted) {
      return;
    }
    await faults[faultName]();
  }
}

/** Runs the clients until the last fault, or until a client fails. */
async function runUnderFaults(cluster, writers) {
  const controller = new AbortController();
  const tasks = [
    injectFaults(cluster, controller.signal),
    ...writers.map((writer, index) =>
      runClient(writer, index, controller.signal),
    ),
  ].map(task => task.finally(() => controller.abort()));
  await Promise.allSettled(tasks);
  await cluster.stop();
  await Promise.all(tasks);
}

test(`two servers take writes through ${FAULT_COUNT} faults`, async t => {
  const world = await createWorld({clock: systemClock});
  await setDearness(world, '2020-01-01', 50);
  const cluster = await startFaultCluster(world);
  t.after(cluster.stop);
  const acknowledged = [];
  const writers = [];
  while (writers.length < CLIENT_COUNT) {
    writers.push(
      await createWriter(world, cluster.sendWithRetries, (recordKind, key) =>
        acknowledged.push({recordKind, key}),
      ),
    );
  }

  await runUnderFaults(cluster, writers);
  const {counts} = cluster;
  t.diagnostic(JSON.stringify(counts));

  await t.test('the faults interrupted some requests', () => {
    assert.ok(counts.attempts > counts.acknowledged);
  });

  await t.test('no server exited by itself', () => {
    assert.equal(counts.crashes, 0);
  });

  for (const [recordKind, query] of Object.entries(STORED_KEYS)) {
    await t.test(`no ${recordKind} are lost or duplicated`, async () => {
      const expectedKeys = acknowledged
        .filter(write => write.recordKind === recordKind)
        .map(write => write.key);
      const storedKeys = await world.db.value(
        sql`select array(${query})::text[]`,
      );
      assert.notEqual(expectedKeys.length, 0);
      assert.deepEqual(storedKeys.sort(), expectedKeys.sort());
    });
  }

  await t.test('the registers agree', async () => {
    assert.deepEqual(await findFailedChecks(world), []);
  });
});
