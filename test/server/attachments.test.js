import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {request} from 'node:http';
import {test} from 'node:test';
import {HOUR_MS} from '@sevabahi/rules/dates.js';
import {sql} from '../../server/db/sql.js';
import {startSession} from '../../server/features/accounts/sessions.js';
import {
  heicBytes,
  jpegBytes,
  pdfBytes,
  pngBytes,
  tryUpload,
  upload,
  uploadRequest,
} from '../support/attachments.js';
import {applyLeave, decide, leaveFields, tryLeave} from '../support/leave.js';
import {assertRefused, createWorld} from '../support/world.js';

const world = await createWorld();
const addApplicant = () => world.addEmployee({leave: {EL: 20}});
const GRIEVANCE = {kind: 'grievance', subject: 'Arrears', body: 'Not paid.'};

const opens = async (person, {id}) => {
  const [file, details] = await Promise.all(
    ['', '/details'].map(end => person.send('GET', `/attachments/${id}${end}`)),
  );
  assert.equal(file.status, details.status);
  assert.ok([200, 404].includes(file.status));
  return file.status === 200;
};

test('the type is read from the bytes, whatever the file claims', async () => {
  const person = await addApplicant();
  const asJpeg = {filename: 'a.jpg', type: 'image/jpg'};
  assertRefused(
    await tryUpload(person, heicBytes(), asJpeg),
    415,
    'attachment_type',
  );
  assertRefused(
    await tryUpload(person, Buffer.alloc(0), asJpeg),
    422,
    'attachment_empty',
  );
  assert.equal((await upload(person, jpegBytes(), asJpeg)).mime, 'image/jpeg');
  const {mime, name} = await upload(person, pngBytes(), {filename: 'a.html'});
  assert.deepEqual([mime, name], ['image/png', 'a.png']);
});

test('5,242,880 bytes come back byte for byte, and one more is refused', async () => {
  const person = await addApplicant();
  const content = pdfBytes(5_242_880);
  const file = await upload(person, content, {filename: 'bill ₹500 100%.pdf'});
  assert.deepEqual([file.ownerId, file.sizeBytes], [person.id, 5_242_880]);
  const {bytes, headers} = await person.send('GET', `/attachments/${file.id}`);
  assert.ok(bytes.equals(content));
  assert.equal(headers['content-type'], 'application/pdf');
  assert.equal(
    headers['content-disposition'],
    "attachment; filename*=UTF-8''bill%20%E2%82%B9500%20100%25.pdf",
  );
  assertRefused(
    await tryUpload(person, pdfBytes(5_242_881)),
    413,
    'attachment_too_large',
  );
});

test('an oversize upload is refused before it ends, and a broken one leaves nothing', async () => {
  const person = await addApplicant();
  const url = `${await world.listen()}/attachments`;
  const authorization = `Bearer ${await startSession(world.context(), person.id)}`;
  const {body, headers} = await uploadRequest(pdfBytes(8_000_000));
  async function sendOnly(length) {
    const call = request(url, {
      method: 'POST',
      headers: {...headers, authorization, 'content-length': body.length},
    });
    call.on('error', () => {});
    const answered = new Promise(resolve => call.on('response', resolve));
    await new Promise(written => call.write(body.subarray(0, length), written));
    return {call, answered};
  }
  const broken = await sendOnly(1_000_000);
  broken.call.socket.end();
  await once(broken.call.socket, 'close');
  const oversize = await sendOnly(5_400_000);
  assert.equal((await oversize.answered).statusCode, 413);
  oversize.call.destroy();
  assert.equal(
    await world.db.value(
      sql`select count(*) from attachments where owner_id = ${person.id}`,
    ),
    0,
  );
});

test('one id stores one file, also when sent at once', async () => {
  const person = await addApplicant();
  const id = randomUUID();
  const [first, second] = await Promise.all(
    [1, 2].map(() => upload(person, pdfBytes(), {id})),
  );
  assert.deepEqual(second, {...first, id});
  assertRefused(await tryUpload(person, pdfBytes(9), {id}), 409, 'id_reused');
  assertRefused(
    await tryUpload(world.officer, pdfBytes(), {id}),
    409,
    'id_reused',
  );
});

for (const [carrier, send] of Object.entries({
  'leave application': (person, fields) =>
    applyLeave(person, '2027-03-03', undefined, fields),
  submission: (person, fields) =>
    person.post('/submissions', {...GRIEVANCE, ...fields}),
})) {
  test(`a file on a ${carrier} opens only for its owner and the deciding officer`, async () => {
    const person = await addApplicant();
    const {id: officeId} = await world.addOffice();
    const otherOfficer = await world.addEmployee({role: 'officer', officeId});
    const file = await upload(person);
    assert.equal(await opens(world.officer, file), false);
    const sent = await send(person, {attachmentIds: [file.id]});
    assert.deepEqual(sent.attachmentIds, [file.id]);
    const people = [
      person,
      world.officer,
      otherOfficer,
      world.admin,
      await addApplicant(),
      await world.addEmployee({role: 'pensionAuthority'}),
    ];
    const whoOpens = () => Promise.all(people.map(one => opens(one, file)));
    assert.deepEqual(await whoOpens(), [
      true,
      true,
      false,
      false,
      false,
      false,
    ]);

    await world.admin.post(`/employees/${person.id}/service-events`, {
      type: 'transfer',
      effectiveDate: world.context().today,
      details: {officeId, orderNumber: 'T/1'},
    });
    assert.deepEqual(await whoOpens(), [
      true,
      false,
      true,
      false,
      false,
      false,
    ]);
  });
}

test('nobody can attach another’s file, or one that was never sent', async () => {
  const person = await addApplicant();
  for (const id of [(await upload(await addApplicant())).id, randomUUID()]) {
    assertRefused(
      await tryLeave(person, '2027-03-03', undefined, {attachmentIds: [id]}),
      422,
      'attachment_missing',
    );
  }
  assert.deepEqual((await person.get('/leave-applications')).items, []);
});

test('a file taken off a returned application closes to the officer', async () => {
  const person = await addApplicant();
  const [wrong, right] = [await upload(person), await upload(person)];
  const carrying = ({id}) =>
    leaveFields('2027-03-03', undefined, {attachmentIds: [id]});
  const application = await person.post('/leave-applications', carrying(wrong));
  await decide(world.officer, application, 'return');
  await person.post(
    `/applications/${application.id}/resubmit`,
    carrying(right),
  );
  assert.equal(await opens(world.officer, wrong), false);
  assert.equal(await opens(world.officer, right), true);
});

test('the 101st upload in an hour has to wait', async () => {
  const person = await addApplicant();
  for (let sent = 0; sent < 100; sent++) {
    await upload(person, pdfBytes(9));
  }
  assertRefused(await tryUpload(person), 429, 'rate_limited');
});

test('a file never attached is cleared after a week, and can be sent again', async () => {
  const person = await addApplicant();
  const id = randomUUID();
  const loose = await upload(person, pdfBytes(), {id});
  const attached = await upload(person);
  await person.post('/submissions', {
    ...GRIEVANCE,
    attachmentIds: [attached.id],
  });
  for (const [hours, isKept] of [
    [7 * 24 - 1, true],
    [1, false],
  ]) {
    world.clock.advance(hours * HOUR_MS);
    await world.runJob('clearUnattachedFiles');
    assert.equal(await opens(person, loose), isKept);
  }
  assert.equal(await opens(person, attached), true);
  assert.deepEqual(await upload(person, pdfBytes(), {id}), loose);
  assert.equal(await opens(person, loose), true);
});
