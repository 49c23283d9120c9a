import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {readLeaveLedger} from '../../server/registers/leaveLedger.js';
import {
  decide,
  giveBackRequest,
  leaveYearOf,
  tryLeave,
} from '../support/leave.js';
import {countLeave, dayAfter, daysFrom} from '../support/leaveCount.js';
import {createWorld} from '../support/world.js';

const JOINED = '2027-02-12';
const RETIRED = '2062-03-31';

const world = await createWorld();
const {officer} = world;
const {setDate, liveUntil, recordJoining} = leaveYearOf(world);

const oneIn = odds => fc.nat(odds - 1).map(draw => draw === 0);

/** Each step decides the last application, makes another, and lets some days pass. */
const STEPS = fc.sample(
  fc.record({
    jobRuns: fc.boolean(),
    rejected: oneIn(4),
    givenBack: oneIn(4),
    daysKept: fc.nat(3),
    leaveCode: fc.constantFrom('EL', 'EL', 'CL', 'CL', 'HPL', 'COM', 'EOL'),
    startsIn: fc.integer({min: -70, max: 70}),
    days: fc.integer({min: 1, max: 6}),
    wait: fc.integer({min: 5, max: 80}),
    outage: oneIn(50),
  }),
  {seed: 1972, numRuns: 1000, unbiased: true},
);

async function apply(person, today, {leaveCode, startsIn, days}) {
  const fromDate = dayAfter(today, startsIn);
  const toDate = dayAfter(
    fromDate,
    (leaveCode === 'EOL' ? 5 * days : days) - 1,
  );
  const {status, body} = await tryLeave(person, fromDate, toDate, {leaveCode});
  assert.ok(status < 500);
  return status === 201 && body;
}

async function conclude(person, leave, {rejected, givenBack, daysKept}) {
  await decide(officer, leave, rejected ? 'reject' : 'sanction');
  const days = rejected ? [] : [...daysFrom(leave.fromDate, leave.toDate)];
  if (!givenBack || daysKept >= days.length) {
    return days;
  }
  const rejoinedOn = daysKept > 0 ? days[daysKept] : undefined;
  await decide(
    officer,
    await person.post(...giveBackRequest(leave, rejoinedOn)),
    'sanction',
  );
  return days.slice(0, daysKept);
}

function totals(lines, sign = 1) {
  const days = {EL: 0, HPL: 0, CL: 0};
  lines.forEach(({leaveCode, change}) => (days[leaveCode] += sign * change));
  return days;
}

test('a 35-year career with outages and late decisions matches a day-by-day count in every half-year', async () => {
  setDate(JOINED);
  const person = await world.addEmployee({
    dateOfBirth: '2002-03-15',
    joiningDate: JOINED,
  });
  assert.equal(person.retirementDate, RETIRED);
  await recordJoining(person);

  const taken = new Map();
  let waiting;
  for (let index = 0, today = JOINED; today < RETIRED; index++) {
    const step = STEPS[index];
    await (step.jobRuns ? liveUntil : setDate)(today);
    for (const day of waiting ? await conclude(person, waiting, step) : []) {
      taken.set(day, waiting.leaveCode);
    }
    const next = dayAfter(today, step.outage ? 500 : step.wait);
    waiting = next < RETIRED && (await apply(person, today, step));
    today = next;
  }
  await liveUntil('2064-01-01');

  const lines = await readLeaveLedger(world.context(), person.id);
  const counted = countLeave(JOINED, RETIRED, taken);
  assert.equal(counted.length, 71);
  for (const expected of counted) {
    const {first, last} = expected;
    const upToLast = lines.filter(({date}) => date <= last);
    const within = kind =>
      upToLast.filter(line => line.date >= first && kind.test(line.kind));
    assert.deepEqual(
      {
        first,
        last,
        credited: totals(within(/opening|credit/)),
        lapsed: totals(within(/lapse/), -1),
        balance: totals(upToLast),
      },
      expected,
    );
    const {lapsed, balance} = expected;
    assert.ok(
      Math.min(lapsed.CL, ...Object.values(balance)) >= 0,
      `Overdrawn on ${last}`,
    );
  }
  assert.ok(lines.at(-1).date <= RETIRED);
  // The career must have met every kind of line, or the match shows little.
  assert.equal(
    new Set(
      lines.filter(({leaveCode}) => leaveCode === 'EL').map(({kind}) => kind),
    ).size,
    7,
  );
});
