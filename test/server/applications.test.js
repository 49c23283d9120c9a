import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {raw, sql} from '../../server/db/sql.js';
import {
  applyLeave,
  balanceOf,
  decide,
  leaveFields,
  tryLeave,
} from '../support/leave.js';
import {assertRefused, createWorld} from '../support/world.js';

const {db, officer, addEmployee, addOffice} = await createWorld();
const tryDecision = (person, {id}, body) =>
  person.send('POST', `/applications/${id}/decision`, body);
const idsAt = async (person, url) =>
  (await person.get(url)).items.map(({id}) => id);

async function submitted(fields) {
  const person = await addEmployee({leave: {EL: 3}, ...fields});
  return [person, await applyLeave(person, '2027-03-01', '2027-03-03')];
}

test('of two actions at once one wins, and there is a debit only if the sanction did', async () => {
  const rivals = [
    (_, application) =>
      tryDecision(officer, application, {decision: 'sanction'}),
    (_, application) =>
      tryDecision(officer, application, {decision: 'reject', remark: 'No'}),
    (person, {id}) => person.send('POST', `/applications/${id}/cancel`),
  ];
  for (const rival of [...rivals, ...rivals]) {
    const [person, application] = await submitted();
    const answers = await Promise.all([
      rival(person, application),
      rivals[0](person, application),
    ]);
    const [winner, loser] = answers.sort((a, b) => a.status - b.status);
    assertRefused(loser, 409, 'state_conflict');
    assert.equal(
      (await balanceOf(person)).balance,
      winner.body.state === 'sanctioned' ? 0 : 3,
    );
  }
});

test('return, edit, resubmit and sanction give one debit and a full history', async () => {
  const [person, application] = await submitted();
  await decide(officer, application, 'return', 'Give an address');
  assert.equal((await balanceOf(person)).reserved, 0);
  const edit = leaveFields('2027-03-02', '2027-03-04', {
    id: randomUUID(),
    reason: 'At home in Rewa',
  });
  await person.post(`/applications/${application.id}/resubmit`, edit);
  await person.post(`/applications/${application.id}/resubmit`, edit);
  assertRefused(
    await tryDecision(officer, application, {
      decision: 'sanction',
      revision: 1,
    }),
    409,
    'state_conflict',
  );
  await decide(officer, application, 'sanction', null);

  const {history, reason} = await person.get(`/applications/${application.id}`);
  assert.equal(reason, 'At home in Rewa');
  assert.deepEqual(
    history.map(({state, actorId, remark}) => [state, actorId, remark]),
    [
      ['submitted', person.id, null],
      ['returned', officer.id, 'Give an address'],
      ['submitted', person.id, null],
      ['sanctioned', officer.id, null],
    ],
  );
  assert.deepEqual(await balanceOf(person), {
    balance: 0,
    reserved: 0,
    available: 0,
  });
});

test('rejecting and returning need a remark', async () => {
  const [, application] = await submitted();
  for (const decision of ['reject', 'return']) {
    assertRefused(
      await tryDecision(officer, application, {decision, remark: '  '}),
      422,
      'remark_required',
    );
  }
});

test('the same id with the same content is one application; any other reuse is refused', async () => {
  const [person, other] = [
    await addEmployee({leave: {EL: 9}}),
    await addEmployee({leave: {EL: 9}}),
  ];
  const id = randomUUID();
  const twins = await Promise.all(
    [1, 2, 3].map(() => applyLeave(person, '2027-03-01', '2027-03-01', {id})),
  );
  assert.deepEqual(twins, [twins[0], twins[0], twins[0]]);
  assert.deepEqual(await idsAt(person, '/leave-applications'), [id]);
  assertRefused(
    await tryLeave(person, '2027-03-02', '2027-03-02', {id}),
    409,
    'id_reused',
  );
  assertRefused(
    await tryLeave(other, '2027-03-01', '2027-03-01', {id}),
    409,
    'id_reused',
  );
});

test('a lone officer’s application is referred to the nearest office above with an officer', async () => {
  const top = await addOffice();
  const middle = await addOffice({parentOfficeId: top.id});
  const bottom = await addOffice({parentOfficeId: middle.id});
  const senior = await addEmployee({role: 'officer', officeId: top.id});
  const [junior, application] = await submitted({
    role: 'officer',
    officeId: bottom.id,
  });

  assertRefused(
    await tryDecision(junior, application, {decision: 'sanction'}),
    403,
    'own_record',
  );
  assert.deepEqual(await idsAt(junior, '/inbox'), []);
  assert.deepEqual(await idsAt(senior, '/inbox'), []);
  assert.deepEqual(await idsAt(senior, '/inbox/referred'), [application.id]);
  assert.equal(
    (await decide(senior, application, 'sanction')).state,
    'sanctioned',
  );

  const [, stranded] = await submitted({officeId: middle.id});
  assert.equal(stranded.hasDecider, false);
  assertRefused(
    await tryDecision(senior, stranded, {decision: 'sanction'}),
    404,
    'not_found',
  );
});

test('suspension takes away applying and a role’s powers, but not reading', async () => {
  const person = await addEmployee({role: 'officer', leave: {EL: 3}});
  await db.run(
    sql`update employees set status = 'suspended' where id = ${person.id}`,
  );
  assertRefused(await tryLeave(person, '2027-03-01'), 403, 'not_in_service');
  assertRefused(await person.send('GET', '/inbox'), 403, 'forbidden');
  assert.equal((await balanceOf(person)).balance, 3);
});

test('the database itself refuses overlap and rewritten history', async () => {
  const [, application] = await submitted();
  await decide(officer, application, 'sanction');
  const overlapping = sql`
    insert into applications (id, kind, employee_id, office_id, state, particulars, held_dates, submitted_at)
    select gen_random_uuid(), kind, employee_id, office_id, 'submitted', particulars, '[2027-03-03,2027-03-04]', now()
    from applications where id = ${application.id}`;
  await assert.rejects(db.run(overlapping), {constraint: 'held_dates_overlap'});

  const rewrites = [
    "update service_events set effective_date = '2000-01-01'",
    'update leave_ledger set change = 99',
    "update state_changes set remark = 'x'",
    "update audit_entries set reason = 'x'",
    "update applications set state = 'submitted' where state = 'sanctioned'",
    ...[
      'service_events',
      'leave_ledger',
      'state_changes',
      'audit_entries',
      'applications',
    ].flatMap(table => [`delete from ${table}`, `truncate ${table} cascade`]),
  ];
  for (const rewrite of rewrites) {
    await assert.rejects(db.run(raw(rewrite)), /keeps its history/, rewrite);
  }
});
