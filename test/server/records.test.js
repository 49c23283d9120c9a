import assert from 'node:assert/strict';
import {test} from 'node:test';
import {HOUR_MS, MINUTE_MS} from '@sevabahi/rules/dates.js';
import {
  addPost,
  edit,
  into,
  recordOrder,
  strikeOut,
  tryEdit,
  tryOrder,
} from '../support/orders.js';
import {assertRefused, createWorld, employeeFields} from '../support/world.js';

const PASSWORD = 'neem tree by the well';
const world = await createWorld();
const {admin, office} = world;
const guest = world.withToken(null);

const requestReset = ({employeeCode, dateOfBirth}) =>
  guest.post('/auth/password/request', {employeeCode, dateOfBirth});

async function addAccount() {
  const person = await world.addEmployee();
  const {challengeId} = await requestReset(person);
  await guest.post('/auth/password', {
    challengeId,
    code: world.lastCode(person),
    password: PASSWORD,
  });
  return person;
}

test('employees are found by part of a name, a code or a mobile number', async () => {
  const {id} = await world.addEmployee({
    fullName: 'Kamala Devi',
    employeeCode: 'MP/0045',
    mobile: '9876501234',
  });
  const find = async q =>
    (await admin.get(`/admin/employees?q=${encodeURIComponent(q)}`)).items.map(
      found => found.id,
    );
  for (const q of ['ala de', 'p/004', '65012']) {
    assert.deepEqual(await find(q), [id]);
  }
  assert.deepEqual(await find('%'), []);
});

test('an edit is checked as a whole, audited, and carries the defaults with it', async () => {
  const person = await world.addEmployee();
  for (const [changes, field] of [
    [{fullName: null}, 'fullName'],
    [{fullName: 'Asha', reason: undefined}, 'reason'],
    [{joiningDate: '1979-01-01'}, 'joiningDate'],
    [{retirementDate: '2005-06-30'}, 'retirementDate'],
    [{status: 'retired', retirementDate: '2030-01-31'}, 'retirementDate'],
    [{status: 'active', retirementDate: '2026-01-31'}, 'status'],
    [{employeeCode: admin.employeeCode.toLowerCase()}, 'employeeCode'],
  ]) {
    const {body} = await tryEdit(admin, 'employees', person, changes);
    assert.deepEqual(Object.keys(body.fields), [field]);
  }
  const edited = await edit(admin, 'employees', person, {
    dateOfBirth: '1978-06-01',
    joiningDate: '2003-07-01',
  });
  assert.deepEqual(
    [edited.retirementDate, edited.pensionScheme],
    ['2038-05-31', 'ops'],
  );
  const {items} = await admin.get(`/admin/audit?entityId=${person.id}`);
  assert.deepEqual(
    items.map(({before}) => before?.dateOfBirth),
    ['1980-01-15', undefined],
  );

  await edit(admin, 'employees', person, {retirementDate: '2040-05-31'});
  const kept = await edit(admin, 'employees', person, {
    dateOfBirth: '1978-08-15',
  });
  assert.equal(kept.retirementDate, '2040-05-31');
  const retired = await edit(admin, 'employees', person, {status: 'retired'});
  assert.deepEqual(
    [retired.status, retired.retirementDate],
    ['retired', '2027-01-06'],
  );
});

test('creating a retired employee needs a retirement date before today', async () => {
  const createRetired = retirementDate =>
    admin.send(
      'POST',
      '/admin/employees',
      employeeFields({officeId: office.id, status: 'retired', retirementDate}),
    );
  assertRefused(await createRetired(undefined), 422, 'not_yet_retired');
  assertRefused(await createRetired('2027-01-07'), 422, 'not_yet_retired');
  assert.equal((await createRetired('2027-01-06')).status, 201);
});

test('a changed mobile tells the old number, and cannot reset the password for 24 hours', async () => {
  const person = await addAccount();
  const {challengeId} = await requestReset(person);
  const changed = await edit(admin, 'employees', person, {
    mobile: '9811112222',
  });
  await world.runQueuedJobs();
  assert.match(
    world.sms.messages.findLast(({to}) => to === person.mobile).text,
    /ending in 2222/,
  );

  world.clock.advance(MINUTE_MS);
  assertRefused(
    await guest.send('POST', '/auth/resend', {challengeId}),
    410,
    'challenge_expired',
  );
  world.clock.advance(24 * HOUR_MS - 2 * MINUTE_MS);
  await requestReset(person);
  assert.equal(world.lastCode(changed), undefined);
  world.clock.advance(MINUTE_MS);
  await requestReset(person);
  assert.ok(world.lastCode(changed));
});

test('someone with no password yet can set one as soon as their number is mended', async () => {
  const mended = await edit(admin, 'employees', await world.addEmployee(), {
    mobile: '9811113333',
  });
  await requestReset(mended);
  assert.ok(world.lastCode(mended));
});

test('an administrator sees a lock and lifts it, which is audited', async () => {
  const {id, employeeCode} = await addAccount();
  const login = password =>
    guest.send('POST', '/auth/login', {employeeCode, password});
  await Promise.all([1, 2, 3, 4, 5].map(() => login('wrong')));
  assertRefused(await login(PASSWORD), 423, 'account_locked');
  assert.ok((await admin.get(`/employees/${id}`)).account.lockedUntil);
  assert.equal(
    (await world.officer.get(`/employees/${id}`)).account,
    undefined,
  );
  await admin.post(`/admin/employees/${id}/unlock`);
  assert.equal((await login(PASSWORD)).status, 200);
  assert.equal(
    (await admin.get(`/admin/audit?entity=account&employeeId=${id}`)).items
      .length,
    1,
  );
});

test('administrators change only their own contact details', async () => {
  for (const changes of [
    {role: 'officer'},
    {dateOfBirth: '1985-01-15'},
    {status: 'suspended'},
  ]) {
    assertRefused(
      await tryEdit(admin, 'employees', admin, changes),
      403,
      'own_record',
    );
  }
  const {email} = await edit(admin, 'employees', admin, {
    email: 'records@example.gov.in',
  });
  assert.equal(email, 'records@example.gov.in');
});

test('the last active administrator stays, also when two remove each other at once', async () => {
  const small = await createWorld();
  const {officeId} = small.admin;
  const head = await small.addEmployee({role: 'officer', officeId});
  assertRefused(
    await tryOrder(head, small.admin, 'disciplinary', '2027-01-07', {
      kind: 'suspension',
    }),
    409,
    'last_administrator',
  );
  const second = await small.addEmployee({role: 'admin'});
  const suspension = await recordOrder(
    small.admin,
    second,
    'disciplinary',
    '2027-03-01',
    {kind: 'suspension'},
  );
  assertRefused(
    await tryEdit(second, 'employees', small.admin, {role: 'employee'}),
    409,
    'last_administrator',
  );
  await strikeOut(small.admin, suspension);
  const answers = await Promise.all([
    tryEdit(small.admin, 'employees', second, {role: 'employee'}),
    tryEdit(second, 'employees', small.admin, {status: 'suspended'}),
  ]);
  assert.equal(answers.filter(({status}) => status === 200).length, 1);
});

test('offices stay a tree, also when two moves arrive at once', async () => {
  const top = await world.addOffice();
  const middle = await world.addOffice({parentOfficeId: top.id});
  const bottom = await world.addOffice({parentOfficeId: middle.id});
  const move = (moved, parent) =>
    tryEdit(admin, 'offices', moved, {parentOfficeId: parent.id});
  assertRefused(await move(top, top), 422, 'office_cycle');
  assertRefused(await move(top, bottom), 422, 'office_cycle');
  const freed = await edit(admin, 'offices', bottom, {
    parentOfficeId: null,
    name: 'Seed Farm',
  });
  assert.deepEqual([freed.name, freed.parentOfficeId], ['Seed Farm', null]);
  const answers = await Promise.all([move(top, bottom), move(bottom, middle)]);
  assert.deepEqual(answers.map(({status}) => status).sort(), [200, 422]);
});

test('a post that has been held stays, and its holder moves only by an order', async () => {
  const post = await addPost(admin, office.id, 'Clerk');
  const remove = ({id}) =>
    admin.send('POST', `/admin/posts/${id}/remove`, {reason: 'Entered twice'});
  assertRefused(
    await admin.send('POST', '/admin/posts', {
      officeId: office.id,
      title: 'CLERK',
    }),
    409,
    'post_title_taken',
  );
  assert.equal((await remove(await addPost(admin, office.id))).status, 200);

  const person = await world.addEmployee();
  await recordOrder(admin, person, 'joining', '2005-07-01', into(post));
  assertRefused(await remove(post), 409, 'post_in_use');
  assertRefused(
    await tryEdit(admin, 'employees', person, {officeId: admin.officeId}),
    409,
    'holds_post',
  );
});
