import {renameSync, rmSync} from 'node:fs';
import {MINUTE_MS} from '@sevabahi/rules/dates.js';
import {callServer} from '../../src/redux/api/callServer';
import {submitItem} from '../../src/redux/api/submitItem';
import {itemTakenBack} from '../../src/redux/slices/outbox';
import {signedOut} from '../../src/redux/slices/session';
import {
  lostReply,
  lostRequest,
  refusing,
  slowReply,
  webPage,
} from '../fake/faults';
import {pdfBytes} from '../support/attachments';
import {leaveFields} from '../support/leave';
import {eachWithHandset} from './support/Handset';

let server, employee, phone;
eachWithHandset(given => ({server, employee, phone} = given));

const LOAN = [
  '/loan-applications',
  {loanType: 'general', amount: 10_000, instalments: 3, purpose: 'Roof'},
];
const grievance = (subject, attachmentIds = []) => [
  '/submissions',
  {kind: 'grievance', subject, body: 'Not paid.', attachmentIds},
];
const subjects = () => server.tables.submissions.map(({subject}) => subject);
const callsTo = route => server.calls.filter(call => call.route === route);

/** What the app does when it finds the server back. */
async function reconnect() {
  await phone.dispatch(callServer({url: '/health'}));
  await phone.send();
}

test('three grievances arrive once each, through a lost reply and an expired session', async () => {
  ['One', 'Two', 'Three'].forEach(subject =>
    phone.queue(...grievance(subject)),
  );
  server.interfere('POST /submissions', lostReply);
  await phone.send();
  expect(subjects()).toEqual(['One']);
  expect(phone.unsent()).toHaveLength(3);

  server.clock.advance(31 * MINUTE_MS);
  await reconnect();
  expect(phone.store.getState().session.expired).toBe(true);
  expect(phone.unsent()).toEqual([]);

  phone.signIn(employee);
  await Promise.all([phone.send(), phone.send()]);
  expect(subjects()).toEqual(['One', 'Two', 'Three']);
  await phone.restart(employee);
  expect(phone.unsent()).toEqual([]);
});

test('a loan that answers after 20 seconds is one application after Retry', async () => {
  const arrived = server.interfere('POST /loan-applications', slowReply());
  const submitted = phone.submit(...LOAN);
  await arrived;
  jest.advanceTimersByTime(20_000);
  expect(await submitted).toEqual({waitingFor: 'connection'});
  expect(phone.unsent()[0].setback.failure.code).toBe('timeout');
  expect(await phone.send({asked: true})).toBe(1);
  expect(server.tables.applications).toHaveLength(1);
});

test('one employee’s form is neither shown to another nor sent as them', async () => {
  phone.queue(...grievance('Mine'));
  phone.dispatch(signedOut());
  await phone.restart(server.addEmployee());
  await phone.send();
  expect(phone.unsent()).toEqual([]);
  expect(server.calls).toEqual([]);

  phone.dispatch(signedOut());
  phone.signIn(employee);
  await phone.send();
  expect(server.tables.submissions).toMatchObject([{employeeId: employee.id}]);
});

test('a form whose file is still uploading when another employee signs in waits for its owner', async () => {
  const slow = slowReply();
  const arrived = server.interfere('POST /attachments', slow);
  const mine = phone.submit(
    ...grievance('Mine', [await phone.attach('a.pdf', pdfBytes())]),
  );
  await arrived;
  phone.dispatch(signedOut());
  phone.signIn(server.addEmployee());
  const theirs = phone.submit(...grievance('Theirs'));
  slow.release();
  expect(await mine).toEqual({waitingFor: 'signIn'});
  expect(await theirs).toEqual({});
  expect(subjects()).toEqual(['Theirs']);
});

test('refused leave stays as a draft with the reason, and later items still go', async () => {
  const leave = leaveFields('2027-03-01', '2027-03-05');
  phone.queue('/leave-applications', leave);
  phone.queue(...grievance('Later'));
  await phone.send();
  await phone.restart(employee);
  expect(phone.unsent()).toMatchObject([
    {status: 'draft', values: leave, refusal: {code: 'insufficient_balance'}},
  ]);
  expect(subjects()).toEqual(['Later']);
});

test.each([
  ['a 500', refusing('server_error'), 'server_error'],
  ['a rate limit', refusing('rate_limited', {minutes: 5}), 'rate_limited'],
  ['a proxy’s 502', webPage(502), 'unavailable'],
  ['a firewall’s 403', webPage(403), 'unavailable'],
  ['a captive portal’s 200', webPage(200), 'unavailable'],
  ['a cut connection', lostRequest, 'offline'],
])(
  'an item that always meets %s is kept with the reason, and lets the rest go',
  async (_, fault, code) => {
    server.interfere('POST /loan-applications', fault, Infinity);
    phone.queue(...LOAN);
    phone.queue(...grievance('Later'));
    for (let round = 0; round < 6; round++) {
      await reconnect();
    }
    expect(subjects()).toEqual(['Later']);
    expect(phone.unsent()).toMatchObject([
      {status: 'waiting', setback: {tries: 3, failure: {code}}},
    ]);

    server.mend('POST /loan-applications');
    jest.advanceTimersByTime(MINUTE_MS);
    await reconnect();
    expect(server.tables.applications).toHaveLength(1);
    expect(phone.unsent()).toEqual([]);
  },
);

test('tries made with no network do not delay an item when it returns', async () => {
  server.interfere('POST /submissions', lostRequest, 5);
  for (const subject of ['1', '2', '3', '4', '5']) {
    expect(await phone.submit(...grievance(subject))).toEqual({
      waitingFor: 'connection',
    });
  }
  await reconnect();
  expect(subjects()).toEqual(['1', '2', '3', '4', '5']);
});

test('on a network known to be dead, a form is called saved without waiting for the timeout', async () => {
  server.interfere('GET /health', lostRequest);
  await reconnect();
  const arrived = server.interfere('POST /submissions', slowReply());
  const submitted = phone.submit(...grievance('One'));
  await arrived;
  jest.advanceTimersByTime(2000);
  expect(await submitted).toEqual({waitingFor: 'connection'});
  expect(phone.store.getState().connection.sending).not.toBeNull();
});

test('only a try that the user asked for keeps the session alive', async () => {
  server.interfere('POST /submissions', refusing('server_error'));
  expect(await phone.submit(...grievance('One'))).toEqual({
    waitingFor: 'server',
  });
  await phone.send();
  expect(server.calls.map(({headers}) => 'x-background' in headers)).toEqual([
    false,
    true,
  ]);
});

test('an item that had arrived cannot be doubled by taking it back and editing it', async () => {
  server.interfere('POST /submissions', lostReply);
  await phone.submit(...grievance('First words'));
  const [{id}] = phone.unsent();
  phone.dispatch(itemTakenBack({id}));
  const {failure} = await phone.dispatch(
    submitItem({...phone.itemOf(...grievance('Other words')), id}),
  );
  expect(failure.code).toBe('id_reused');
  expect(subjects()).toEqual(['First words']);
});

test('a file attached offline is sent after the app is killed, its cache emptied and its folder moved', async () => {
  const content = pdfBytes(300_000);
  const id = await phone.attach('bill ₹500 100%.pdf', content);
  server.interfere('GET /attachments/:id/details', lostRequest);
  await phone.submit(...grievance('Bill', [id]));
  rmSync(phone.folders.caches, {recursive: true});
  renameSync(phone.root, (phone.root += ' moved'));
  await phone.launch('ios');
  phone.signIn(employee);
  await phone.send();

  const {submissions, attachments, contents} = server.tables;
  expect(submissions).toMatchObject([{attachmentIds: [id]}]);
  expect(attachments).toMatchObject([{id, name: 'bill ₹500 100%.pdf'}]);
  expect(contents.get(attachments[0].fileKey).equals(content)).toBe(true);
  await phone.settle();
  expect(await phone.files.stagedIds()).toEqual([]);
});

test('a file whose reply was lost is not uploaded again', async () => {
  const ids = [
    await phone.attach('a.pdf', pdfBytes()),
    await phone.attach('b.pdf', pdfBytes()),
  ];
  server.interfere('POST /attachments', lostReply);
  await phone.submit(...grievance('Two files', ids));
  await reconnect();
  expect(callsTo('POST /attachments').map(({body}) => body.id)).toEqual(ids);
  expect(subjects()).toEqual(['Two files']);
});

test('a form whose file has gone from the phone comes back as a draft', async () => {
  const id = await phone.attach('a.pdf', pdfBytes());
  await phone.files.discard(id);
  const {failure} = await phone.submit(...grievance('Bill', [id]));
  expect(failure.code).toBe('file_gone');
  expect(phone.unsent()).toMatchObject([{status: 'draft'}]);
  expect(callsTo('POST /attachments')).toEqual([]);
});
