import assert from 'node:assert/strict';
import {test} from 'node:test';
import {addDays} from '@sevabahi/rules/dates.js';
import fc from 'fast-check';
import {assignments, sql} from '../../server/db/sql.js';
import {chargeFields} from '../support/charges.js';
import {tryLeave} from '../support/leave.js';
import {createWorld} from '../support/world.js';

const {db, admin, context, addEmployee, addOffice} = await createWorld();
const {today} = context();

const offices = [];
const people = [];
for (let index = 0; index < 5; index++) {
  offices.push(await addOffice({parentOfficeId: offices.at(-1)?.id}));
  people.push(
    await addEmployee({role: 'officer', officeId: offices.at(-1).id}),
  );
}

const change = ({id}, fields) =>
  db.run(sql`update employees set ${assignments(fields)} where id = ${id}`);

let daysUsed = 0;
const apply = a =>
  tryLeave(people[a], addDays(today, ++daysUsed), undefined, {
    leaveCode: 'EOL',
  });

// Each takes two numbers below five. A step that the rules refuse simply changes nothing.
const STEPS = [
  apply,
  a =>
    people[a].post('/submissions', {kind: 'report', subject: 'S', body: 'B'}),
  async a => {
    const [open] = (await people[a].get('/me')).openApplications;
    return open && people[a].post(`/applications/${open.id}/cancel`);
  },
  (a, b) => change(people[a], {officeId: offices[b].id}),
  (a, b) => change(people[a], {role: b ? 'officer' : 'employee'}),
  (a, b) => change(people[a], {status: b ? 'active' : 'suspended'}),
  (a, b) =>
    b < a &&
    db.run(
      sql`update offices set parent_office_id = ${offices[b].id} where id = ${offices[a].id}`,
    ),
  async (a, b) => {
    await db.run(sql`delete from additional_charges`);
    const charge = chargeFields(people[a], offices[b]);
    await admin.send('POST', '/admin/charges', charge);
  },
];

async function itemsShownTo(person) {
  const shown = [];
  for (const {officeId} of (await person.get('/me')).desks ?? []) {
    for (const tray of ['/inbox', '/inbox/referred']) {
      const {items} = await person.get(`${tray}?officeId=${officeId}`);
      shown.push(...items.map(({id}) => ({id, tray})));
    }
  }
  return shown;
}

test('through any transfers, roles, charges and moves of offices, each item shows once to each of its deciders', async () => {
  const steps = fc.sample(
    fc.noBias(fc.tuple(fc.constantFrom(...STEPS), fc.nat(4), fc.nat(4))),
    {seed: 1972, numRuns: 100},
  );
  let timesReferred = 0;
  for (const [step, a, b] of steps) {
    await step(a, b);
    for (const person of people) {
      const shown = await itemsShownTo(person);
      timesReferred += shown.filter(({tray}) => tray !== '/inbox').length;
      const theirs = await db.value(sql`
        select array(
          select id::text from pending_items, office_officers(deciding_office(employee_id, ${today}), ${today})
          where officer_id = ${person.id} and officer_id <> employee_id)`);
      assert.deepEqual(shown.map(({id}) => id).sort(), theirs.sort());
    }
  }
  assert.ok(timesReferred > 100, `only ${timesReferred} were referred`);
});
