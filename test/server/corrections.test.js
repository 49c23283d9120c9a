import assert from 'node:assert/strict';
import {test} from 'node:test';
import {addServiceEvent} from '../../server/registers/serviceBook.js';
import {START} from '../support/clock.js';
import {applyLeave, decide} from '../support/leave.js';
import {
  addPost,
  correct,
  edit,
  into,
  readPost,
  recordOrder,
  strikeOut,
  tryCorrect,
} from '../support/orders.js';
import {assertRefused, createWorld} from '../support/world.js';

const world = await createWorld();
const {admin, officer, office} = world;
const farOffice = await world.addOffice();

const addLegacy = ({id}, type, effectiveDate, details) =>
  addServiceEvent(world.context(admin), {
    employeeId: id,
    type,
    effectiveDate,
    details,
    source: 'legacy',
  });

test('a correction needs a reason, keeps the earlier value, marks the event and tells the employee', async () => {
  const person = await world.addEmployee();
  const event = await recordOrder(admin, person, 'payRevision', '2026-07-01', {
    basicPay: 40000,
    remarks: 'Increment',
  });
  const changes = {details: {basicPay: 41100, remarks: null}};
  assertRefused(
    await tryCorrect(admin, event, {...changes, reason: ' '}),
    400,
    'invalid_input',
  );

  const {details, corrected} = await correct(admin, event, changes);
  assert.deepEqual(details, {basicPay: 41100, orderNumber: 'Estt/1'});
  assert.equal(corrected, true);
  const [entry] = (await admin.get(`/admin/audit?entityId=${event.id}`)).items;
  assert.deepEqual(
    [entry.before.details, entry.after.details],
    [event.details, details],
  );
  assert.match(
    (await person.get('/notifications')).items[0].title,
    /was corrected/,
  );
  const {corrections} = await person.get(`/service-events/${event.id}`);
  assert.deepEqual(
    corrections.map(({reason}) => reason),
    [entry.reason],
  );
  assertRefused(
    await tryCorrect(admin, event, changes),
    422,
    'correction_changes_nothing',
  );
});

test('striking out a transfer brings back the office, the post and the pending item', async () => {
  const person = await world.addEmployee({leave: {EL: 5}});
  const [post, farPost] = [
    await addPost(admin, office.id),
    await addPost(admin, farOffice.id),
  ];
  await recordOrder(admin, person, 'joining', '2005-07-01', into(post));
  const application = await applyLeave(person, '2027-02-01');
  const transfer = await recordOrder(
    admin,
    person,
    'transfer',
    '2027-01-01',
    into(farPost),
  );
  await correct(admin, transfer, {effectiveDate: '2026-12-01'});
  assert.equal((await readPost(admin, post)).terms[0][2], '2026-11-30');

  await strikeOut(admin, transfer);
  assert.equal((await person.get('/me')).officeId, office.id);
  assert.deepEqual((await readPost(admin, post)).terms, [
    [person.id, '2005-07-01', null],
  ]);
  assert.deepEqual((await readPost(admin, farPost)).terms, []);
  assert.equal(
    (await decide(officer, application, 'reject')).state,
    'rejected',
  );
  assert.equal(
    (await person.get(`/service-events/${transfer.id}`)).struckOut,
    true,
  );
  assertRefused(
    await tryCorrect(admin, transfer, {struckOut: false}),
    409,
    'event_struck_out',
  );
});

test('an order moved into the future is undone until then, and one struck out never comes', async t => {
  t.after(() => world.clock.set(START));
  const person = await world.addEmployee();
  const promotion = await recordOrder(
    admin,
    person,
    'promotion',
    '2027-01-01',
    {designation: 'Head Clerk'},
  );
  await correct(admin, promotion, {effectiveDate: '2027-03-01'});
  await strikeOut(
    admin,
    await recordOrder(admin, person, 'transfer', '2027-02-01', {
      officeId: farOffice.id,
    }),
  );
  assert.equal((await person.get('/me')).designation, 'Assistant');

  world.clock.set('2027-03-05T05:00:00Z');
  await world.runJob('applyDueOrders');
  const {designation, officeId} = await person.get('/me');
  assert.deepEqual([designation, officeId], ['Head Clerk', office.id]);
});

test('an unfinished paper book never replaces what the record says', async () => {
  const person = await world.addEmployee({designation: 'Head Clerk'});
  const designation = async () => (await person.get('/me')).designation;
  const joining = await addLegacy(person, 'joining', '2005-07-01', {
    designation: 'Junior Asistant',
  });
  await correct(admin, joining, {details: {designation: 'Junior Assistant'}});
  assert.equal(await designation(), 'Head Clerk');
  await strikeOut(
    admin,
    await recordOrder(admin, person, 'promotion', '2026-01-01', {
      designation: 'Superintendent',
    }),
  );
  assert.equal(await designation(), 'Head Clerk');
  await edit(admin, 'employees', person, {designation: 'Accountant'});
  await recordOrder(admin, person, 'transfer', '2026-06-01', {
    officeId: farOffice.id,
  });
  assert.equal(await designation(), 'Accountant');
});

test('a correction cannot put two people in one post', async () => {
  const post = await addPost(admin, office.id);
  const [first, second] = [
    await world.addEmployee(),
    await world.addEmployee(),
  ];
  await recordOrder(admin, first, 'transfer', '2020-01-01', {
    ...into(post),
    toDate: '2024-12-31',
  });
  const order = await recordOrder(
    admin,
    second,
    'transfer',
    '2025-01-01',
    into(post),
  );
  assertRefused(
    await tryCorrect(admin, order, {effectiveDate: '2024-12-31'}),
    409,
    'post_occupied',
  );
  assertRefused(
    await tryCorrect(admin, order, {details: {officeId: farOffice.id}}),
    422,
    'post_not_in_office',
  );
  const moved = await correct(admin, order, {
    details: {officeId: farOffice.id, postId: null},
  });
  assert.deepEqual(moved.details, {
    officeId: farOffice.id,
    office: farOffice.name,
    orderNumber: 'Estt/1',
  });
  assert.equal((await second.get('/me')).officeId, farOffice.id);
});

test('legacy postings stay open at "Till date", and end when the record was opened elsewhere', async () => {
  const [post, farPost] = [
    await addPost(admin, office.id),
    await addPost(admin, farOffice.id),
  ];
  const [stayer, mover] = [
    await world.addEmployee(),
    await world.addEmployee(),
  ];
  await addLegacy(stayer, 'joining', '2005-07-01', {
    ...into(post),
    toDate: '2027-01-01',
    tillDate: true,
  });
  await addLegacy(mover, 'joining', '2005-07-01', into(farPost));
  await recordOrder(admin, mover, 'transfer', '2027-06-01', {
    officeId: admin.officeId,
  });
  assert.equal((await readPost(admin, post)).holderId, stayer.id);
  assert.equal((await readPost(admin, farPost)).holderId, null);
});

test('a legacy file’s own columns can be corrected, and no others added', async () => {
  const event = await addLegacy(
    await world.addEmployee(),
    'leave',
    '2010-01-01',
    {Page: '12', Folio: 'B', days: 4},
  );
  const setting = changes => ({
    otherDetails: Object.entries(changes).map(([name, value]) => ({
      name,
      value,
    })),
  });
  assertRefused(
    await tryCorrect(admin, event, setting({postId: 'x'})),
    400,
    'invalid_value',
  );
  assertRefused(
    await tryCorrect(admin, event, setting({days: 'five'})),
    400,
    'invalid_value',
  );
  const {details} = await correct(
    admin,
    event,
    setting({Page: '21', Folio: '', days: '5'}),
  );
  assert.deepEqual(details, {Page: '21', days: 5});
});

test('sanctioned leave keeps its dates, and takes only notes', async () => {
  const person = await world.addEmployee({leave: {EL: 5}});
  await decide(officer, await applyLeave(person, '2027-02-01'), 'sanction');
  const [event] = (await person.get('/service-events')).items;
  for (const changes of [
    {struckOut: true},
    {effectiveDate: '2027-01-31'},
    {details: {toDate: '2027-02-02'}},
  ]) {
    assertRefused(
      await tryCorrect(admin, event, changes),
      422,
      'event_follows_decision',
    );
  }
  const noted = await correct(admin, event, {
    details: {remarks: 'Certificate seen'},
  });
  assert.deepEqual(noted.details, {
    ...event.details,
    remarks: 'Certificate seen',
  });
});

test('a struck-out order gives back the record’s own value, whatever the paper book has done since', async () => {
  const person = await world.addEmployee();
  const matching = await addLegacy(person, 'promotion', '2015-01-01', {
    designation: 'Assistant',
  });
  const order = await recordOrder(admin, person, 'promotion', '2026-01-01', {
    designation: 'Head Clerk',
  });
  await strikeOut(admin, matching);
  await addLegacy(person, 'joining', '2005-07-01', {designation: 'Peon'});
  await strikeOut(admin, order);
  assert.equal((await person.get('/me')).designation, 'Assistant');
});

test('a corrected order is still a whole order', async () => {
  const order = await recordOrder(
    admin,
    await world.addEmployee(),
    'payRevision',
    '2026-07-01',
    {basicPay: 40000},
  );
  assertRefused(
    await tryCorrect(admin, order, {details: {basicPay: null}}),
    400,
    'required',
  );
  assertRefused(
    await tryCorrect(admin, order, {type: 'leave'}),
    400,
    'invalid_choice',
  );
});
