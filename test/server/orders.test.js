import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {beforeEach, test} from 'node:test';
import {START} from '../support/clock.js';
import {applyLeave, balanceOf, tryLeave} from '../support/leave.js';
import {
  addPost,
  edit,
  into,
  readPost,
  recordOrder,
  tryOrder,
} from '../support/orders.js';
import {assertRefused, createWorld} from '../support/world.js';

const world = await createWorld();
const {admin, officer, office} = world;
const farOffice = await world.addOffice();
const farOfficer = await world.addEmployee({
  role: 'officer',
  officeId: farOffice.id,
});

beforeEach(() => world.clock.set(START));

const isInInbox = async (reader, {id}) =>
  (await reader.get('/inbox')).items.some(item => item.id === id);

async function runJobsAt(instant) {
  world.clock.set(instant);
  const jobs = ['applyDueOrders', 'retireEmployees'];
  await Promise.all([...jobs, ...jobs].map(job => world.runJob(job)));
}

async function addHolder(fields) {
  const person = await world.addEmployee(fields);
  const post = await addPost(admin, office.id);
  await recordOrder(officer, person, 'joining', '2005-07-01', into(post));
  return {person, post};
}

test('one transfer moves the book, the employee, both charts and the pending item', async () => {
  const {person, post} = await addHolder({leave: {EL: 10}});
  const farPost = await addPost(admin, farOffice.id);
  const application = await applyLeave(person, '2027-02-01');
  const order = await recordOrder(
    officer,
    person,
    'transfer',
    '2027-01-05',
    into(farPost),
  );

  assert.equal((await person.get('/me')).officeId, farOffice.id);
  const book = await farOfficer.get(`/employees/${person.id}/service-events`);
  assert.deepEqual(book.items.at(-1).details, {
    ...into(farPost),
    office: farOffice.name,
    post: farPost.title,
    orderNumber: 'Estt/1',
  });
  assert.deepEqual(await readPost(officer, post), {
    holderId: null,
    terms: [[person.id, '2005-07-01', '2027-01-04']],
  });
  assert.deepEqual(await readPost(farOfficer, farPost), {
    holderId: person.id,
    terms: [[person.id, '2027-01-05', null]],
  });
  assert.equal(await isInInbox(officer, application), false);
  assert.equal(await isInInbox(farOfficer, application), true);
  const [notice] = (await person.get('/notifications')).items;
  assert.equal(notice.targetId, order.id);
  const [entry] = (await admin.get(`/admin/audit?entityId=${order.id}`)).items;
  assert.equal(entry.actorId, officer.id);
});

test('a future order waits for midnight in the state, and is applied once', async () => {
  const {person, post} = await addHolder();
  await recordOrder(officer, person, 'transfer', '2027-02-01', {
    officeId: farOffice.id,
  });
  await runJobsAt('2027-01-31T23:59:00+05:30');
  assert.equal((await person.get('/me')).officeId, office.id);
  assert.equal((await readPost(officer, post)).holderId, person.id);

  await runJobsAt('2027-02-01T00:00:00+05:30');
  assert.equal((await person.get('/me')).officeId, farOffice.id);
  assert.equal((await readPost(officer, post)).holderId, null);
  const {items} = await admin.get(`/admin/audit?entityId=${person.id}`);
  assert.equal(items.filter(entry => entry.before).length, 1);
});

test('a back-dated order changes only what no later order has set', async () => {
  const person = await world.addEmployee();
  await recordOrder(admin, person, 'promotion', '2026-06-01', {
    designation: 'Head Clerk',
  });
  await recordOrder(admin, person, 'transfer', '2025-01-01', {
    designation: 'Senior Assistant',
    officeId: farOffice.id,
  });
  const {designation, officeId} = await person.get('/me');
  assert.deepEqual([designation, officeId], ['Head Clerk', farOffice.id]);
});

test('a post has one holder, also when orders arrive at once', async () => {
  const post = await addPost(admin, office.id);
  const people = await Promise.all([1, 2, 3, 4].map(() => world.addEmployee()));
  const answers = await Promise.all(
    people.map(person =>
      tryOrder(officer, person, 'transfer', '2026-01-01', into(post)),
    ),
  );
  assert.deepEqual(
    answers.map(({status}) => status).sort(),
    [201, 409, 409, 409],
  );
  assert.equal((await readPost(officer, post)).terms.length, 1);
});

test('an order that says so relieves the holder the day before, but never a later one', async () => {
  const {person, post} = await addHolder();
  const successor = await world.addEmployee();
  const take = (who, date, relievesHolder) =>
    tryOrder(officer, who, 'transfer', date, into(post), {relievesHolder});
  assertRefused(await take(successor, '2026-04-01'), 409, 'post_occupied');
  await take(successor, '2026-04-01', true);
  assertRefused(
    await take(await world.addEmployee(), '2026-01-01', true),
    409,
    'post_taken_later',
  );
  assert.deepEqual((await readPost(officer, post)).terms, [
    [successor.id, '2026-04-01', null],
    [person.id, '2005-07-01', '2026-03-31'],
  ]);
});

test('a promotion that names no post leaves its holder in place', async () => {
  const {person, post} = await addHolder();
  await recordOrder(officer, person, 'promotion', '2026-01-01', {
    designation: 'Head Clerk',
    officeId: office.id,
  });
  assert.equal((await readPost(officer, post)).holderId, person.id);
});

test('status turns to retired the day after the date, and the post passes on or falls vacant', async () => {
  const retiring = {retirementDate: '2027-01-31'};
  const {person, post} = await addHolder(retiring);
  const succeeded = await addHolder(retiring);
  const successor = await world.addEmployee();
  await recordOrder(
    officer,
    successor,
    'transfer',
    '2027-02-01',
    into(succeeded.post),
  );
  await runJobsAt('2027-01-31T23:59:00+05:30');
  assert.equal((await person.get('/me')).status, 'active');

  await runJobsAt('2027-02-01T00:00:00+05:30');
  assert.equal((await person.get('/me')).status, 'retired');
  assert.deepEqual(await readPost(officer, post), {
    holderId: null,
    terms: [[person.id, '2005-07-01', '2027-01-31']],
  });
  assert.equal(
    (await readPost(officer, succeeded.post)).holderId,
    successor.id,
  );
  const {items} = await admin.get(`/admin/audit?entityId=${person.id}`);
  assert.equal(items.filter(({after}) => after.status === 'retired').length, 1);

  const extended = await edit(admin, 'employees', person, {
    retirementDate: '2029-01-31',
  });
  assert.equal(extended.status, 'active');
  assert.equal((await readPost(officer, post)).holderId, person.id);
});

test('a suspension lasts until its end date, or until a reinstatement', async () => {
  const person = await world.addEmployee({leave: {EL: 5}});
  const discipline = (date, details) =>
    recordOrder(officer, person, 'disciplinary', date, details);
  const status = async () => (await person.get('/me')).status;
  await discipline('2027-01-04', {kind: 'suspension', toDate: '2027-01-20'});
  assertRefused(await tryLeave(person, '2027-03-01'), 403, 'not_in_service');
  await runJobsAt('2027-01-20T23:00:00+05:30');
  assert.equal(await status(), 'suspended');
  await runJobsAt('2027-01-22T10:00:00+05:30');
  assert.equal(await status(), 'active');

  await discipline('2027-01-21', {kind: 'suspension'});
  assert.equal(await status(), 'suspended');
  await discipline('2027-01-22', {kind: 'reinstatement'});
  assert.equal(await status(), 'active');
});

test('a joining order opens the leave accounts on its date', async () => {
  const person = await world.addEmployee({joiningDate: '2027-02-12'});
  await recordOrder(officer, person, 'joining', '2027-02-12');
  assert.equal((await balanceOf(person)).balance, 0);
  await runJobsAt('2027-02-12T00:00:00+05:30');
  assert.equal((await balanceOf(person)).balance, 10);
});

test('an order sent twice is recorded once', async () => {
  const person = await world.addEmployee();
  const order = [
    'payRevision',
    '2026-07-01',
    {basicPay: '41,100'},
    {id: randomUUID()},
  ];
  await Promise.all([1, 2].map(() => recordOrder(officer, person, ...order)));
  const {items} = await person.get('/service-events');
  assert.deepEqual(
    items.map(({details}) => details.basicPay),
    [41100],
  );
});

test('an order that does not fit is refused at its field, and writes nothing', async () => {
  const person = await world.addEmployee();
  const farPost = await addPost(admin, farOffice.id);
  const day = '2026-01-01';
  for (const [field, ...order] of [
    ['type', 'leave', day],
    ['effectiveDate', 'joining', '2005-06-30'],
    ['effectiveDate', 'transfer', '2040-02-01', {officeId: farOffice.id}],
    ['details.designation', 'promotion', day],
    ['details.basicPay', 'payRevision', day, {basicPay: 0}],
    ['details.officeId', 'transfer', day, {officeId: randomUUID()}],
    [
      'details.postId',
      'transfer',
      day,
      {officeId: office.id, postId: farPost.id},
    ],
    ['details.postId', 'joining', day, {postId: randomUUID()}],
    ['details.toDate', 'other', day, {kind: 'serviceVerification'}],
    [
      'details.toDate',
      'other',
      day,
      {kind: 'serviceVerification', toDate: '2025-12-31'},
    ],
    ['details.kind', 'other', day, {kind: 'pensionApproved', toDate: day}],
  ]) {
    const {body} = await tryOrder(officer, person, ...order);
    assert.deepEqual(Object.keys(body.fields), [field]);
  }
  assert.deepEqual((await person.get('/service-events')).items, []);
});
