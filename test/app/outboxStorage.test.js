import {itemRemoved, itemSaved} from '../../src/redux/slices/outbox';
import {readOutbox} from '../../src/redux/storage/outboxRows';
import {lostRequest} from '../fake/faults';
import {pdfBytes} from '../support/attachments';
import {eachWithHandset} from './support/Handset';

let server, employee, phone;
eachWithHandset(given => ({server, employee, phone} = given));

const VALUES = {kind: 'grievance', subject: 'वेतन', body: 'Not paid.'};
const outboxRows = () =>
  [...phone.rows].filter(([key]) => key.includes('outbox'));
const outbox = () => phone.store.getState().outbox;
const submitOffline = (values = VALUES) => {
  server.interfere(
    'GET /attachments/:id/details',
    lostRequest,
    values.attachmentIds ? 1 : 0,
  );
  server.interfere(
    'POST /submissions',
    lostRequest,
    values.attachmentIds ? 0 : 1,
  );
  return phone.submit('/submissions', values);
};

describe('the stored format, which phones keep across updates', () => {
  test('is what is written', async () => {
    const fileId = await phone.attach('bill.pdf', pdfBytes(2000));
    const values = {...VALUES, attachmentIds: [fileId]};
    await submitOffline(values);
    const [{id}] = phone.unsent();
    expect(outboxRows().map(([key, text]) => [key, JSON.parse(text)])).toEqual([
      [
        `sevabahi.outbox.${id}`,
        {
          format: 1,
          item: {
            id,
            ownerId: employee.id,
            form: 'Form',
            params: {},
            url: '/submissions',
            values,
            body: values,
            savedAt: expect.any(Number),
            status: 'waiting',
            setback: {
              failure: {code: 'offline'},
              at: expect.any(Number),
              tries: 1,
            },
          },
          files: [{id: fileId, name: 'bill.pdf', sizeBytes: 2000}],
        },
      ],
    ]);
  });

  test('is read and sent', async () => {
    const id = '3f0e4f0a-6a55-4c1b-a0de-1d2c3b4a5f60';
    phone.rows.set(
      `sevabahi.outbox.${id}`,
      `{"format":1,"files":[],"item":{"id":"${id}","ownerId":"${employee.id}","form":"ComposeSubmission",
        "params":{},"url":"/submissions","savedAt":1799300000000,"status":"waiting",
        "values":{"kind":"grievance","subject":" Pay ","body":"Late","attachmentIds":[]},
        "body":{"kind":"grievance","subject":"Pay","body":"Late","attachmentIds":[]}}}`,
    );
    await phone.restart(employee);
    await phone.send();
    expect(server.tables.submissions).toMatchObject([{id, subject: 'Pay'}]);
  });
});

test('an item is on disk before it is sent, and before it is called saved', async () => {
  let whenSent;
  server.interfere('POST /submissions', () => void (whenSent = outboxRows()));
  expect(await phone.submit('/submissions', VALUES)).toEqual({
    waitingFor: 'connection',
  });
  expect(JSON.parse(whenSent[0][1]).item.status).toBe('waiting');
  await phone.launch();
  phone.signIn(employee);
  expect(phone.unsent()).toMatchObject([{status: 'waiting', values: VALUES}]);
});

test('a full phone says that the form is not saved, keeps it open, and saves it once there is room', async () => {
  phone.failing.add('setItem');
  expect(await submitOffline()).toEqual({failure: {code: 'not_stored'}});
  expect(outbox()).toMatchObject({
    writeFailed: true,
    items: [{status: 'draft'}],
  });
  phone.failing.clear();
  await phone.settle();
  expect(outbox().writeFailed).toBe(false);
  expect(outboxRows()).toHaveLength(1);
});

test('a full phone still sends a form when it is online', async () => {
  phone.failing.add('setItem');
  expect(await phone.submit('/submissions', VALUES)).toEqual({});
  expect(server.tables.submissions).toHaveLength(1);
  expect(outbox().writeFailed).toBe(false);
});

test.each(['getAllKeys', 'getItem'])(
  'when %s fails at start, no row or file is touched, and a later read finds them',
  async call => {
    const fileId = await phone.attach('bill.pdf', pdfBytes());
    await submitOffline({...VALUES, attachmentIds: [fileId]});
    const before = outboxRows();
    phone.failing.add(call);
    await phone.restart(employee);
    expect(outbox()).toMatchObject({readFailed: true, items: []});
    await phone.submit('/submissions', {...VALUES, subject: 'Meanwhile'});
    expect(outboxRows()).toEqual(before);

    phone.failing.clear();
    await phone.dispatch(readOutbox());
    expect(outbox().readFailed).toBe(false);
    await phone.send();
    expect(server.tables.submissions).toMatchObject([
      {subject: 'Meanwhile'},
      {attachmentIds: [fileId]},
    ]);
  },
);

test('a damaged row, or one from a newer app, is left alone and hides no other', async () => {
  await submitOffline();
  const strange = [
    ['sevabahi.outbox.damaged', '{"format":1,"it'],
    ['sevabahi.outbox.hollow', '{"format":1}'],
    ['sevabahi.outbox.newer', '{"format":2,"item":{"id":"newer"},"files":[]}'],
  ];
  strange.forEach(row => phone.rows.set(...row));
  await phone.restart(employee);
  expect(await phone.send()).toBe(1);
  await phone.settle();
  expect(outboxRows()).toEqual(strange);
  expect(outbox().readFailed).toBe(true);
});

test('a sent item whose row could not be removed is not doubled', async () => {
  phone.failing.add('removeItem');
  const attachmentIds = [await phone.attach('bill.pdf', pdfBytes())];
  await phone.submit('/submissions', {...VALUES, attachmentIds});
  await phone.restart(employee);
  expect(await phone.send()).toBe(1);
  expect(server.tables.submissions).toHaveLength(1);
});

test('a draft’s file is kept until the draft is discarded, and other staged files go at the next start', async () => {
  const kept = await phone.attach('kept.pdf', pdfBytes());
  await phone.attach('removed from the form.pdf', pdfBytes());
  const draft = phone.itemOf('/submissions', {attachmentIds: [kept]});
  phone.dispatch(itemSaved({...draft, status: 'draft'}));
  await phone.restart(employee);
  await phone.settle();
  expect(await phone.files.stagedIds()).toEqual([kept]);
  phone.dispatch(itemRemoved(draft.id));
  await phone.settle();
  expect(await phone.files.stagedIds()).toEqual([]);
  expect(outboxRows()).toEqual([]);
});
