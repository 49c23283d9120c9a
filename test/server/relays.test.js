import assert from 'node:assert/strict';
import {once} from 'node:events';
import {text} from 'node:stream/consumers';
import {after, test} from 'node:test';
import {HOUR_MS} from '@sevabahi/rules/dates.js';
import {SMTPServer} from 'smtp-server';
import {sql} from '../../server/db/sql.js';
import {CLAIM_TIMEOUT_MS} from '../../server/features/notifications/relays.js';
import {createMailGateway} from '../../server/gateways/mail.js';
import {notify} from '../../server/registers/notifications.js';
import {readSettings} from '../../server/settings.js';
import {applyLeave, decide} from '../support/leave.js';
import {until} from '../support/notifications.js';
import {reply, submit} from '../support/submissions.js';
import {createWorld} from '../support/world.js';

const mailbox = {mails: [], refusing: false};
const smtp = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  onAuth: ({username, password}, session, done) =>
    done(null, {user: password === 'p@ss' && username}),
  onRcptTo: (address, session, done) =>
    done(mailbox.refusing ? new Error('Try later') : null),
  async onData(stream, {envelope}, done) {
    mailbox.mails.push({
      to: envelope.rcptTo[0].address,
      raw: await text(stream),
    });
    done();
  },
});
await once(smtp.listen(0, '127.0.0.1'), 'listening');
after(() => smtp.close());

const world = await createWorld({
  environment: {LOG_LEVEL: 'silent'},
  mail: createMailGateway(
    readSettings({
      DATABASE_URL: 'postgres://unused',
      SMTP_URL: `smtp://sevabahi:p%40ss@127.0.0.1:${smtp.server.address().port}`,
      MAIL_FROM: 'Sevabahi <no-reply@example.org>',
    }),
  ),
});
const {officer} = world;

let serial = 0;
const addPerson = () => world.addEmployee({email: `p${++serial}@example.org`});
const smsTo = ({mobile}) => world.sms.messages.filter(({to}) => to === mobile);
const mailTo = ({email}) => mailbox.mails.filter(({to}) => to === email);
const countsFor = person => [smsTo(person).length, mailTo(person).length];

async function runJobsNow() {
  await world.runJob('sendPendingRelays');
  // A run ends before the worker has written down its last failure.
  await until(() =>
    world.db.value(sql`select count(locked_at) = 0 from graphile_worker.jobs`),
  );
  await world.db.run(sql`
    select from graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => 'epoch')`);
  await world.runQueuedJobs();
}

test('a decision and a reply go by SMS and e-mail, with no private detail', async () => {
  const person = await addPerson();
  const leave = await applyLeave(person, '2027-02-01', undefined, {
    leaveCode: 'EOL',
  });
  await decide(officer, leave, 'reject', 'Audit week');
  await reply(officer, await submit(person), 'Audit week');
  await runJobsNow();

  assert.deepEqual(
    smsTo(person)
      .map(message => message.text)
      .sort(),
    [
      'Sevabahi: There is a decision on your application. Open the app to read it.',
      'Sevabahi: There is an answer to your submission. Open the app to read it.',
    ],
  );
  assert.equal(mailTo(person).length, 2);
  for (const {raw} of mailTo(person)) {
    assert.match(raw, /^From: Sevabahi <no-reply@example.org>/m);
    assert.match(raw, /^Subject: Sevabahi: There is/m);
    assert.doesNotMatch(raw, /Audit|reject|grievance|Travel|Test Person/i);
  }
  assert.deepEqual(countsFor(officer), [0, 0]);
});

test('a dead gateway undoes nothing, and a retry repeats neither channel', async t => {
  const person = await addPerson();
  const dead = t.mock.method(world.sms, 'send', () =>
    Promise.reject(new Error('The gateway is down')),
  );
  mailbox.refusing = true;
  await reply(officer, await submit(person));
  await runJobsNow();
  assert.equal((await person.get('/submissions')).items[0].state, 'replied');
  assert.deepEqual(countsFor(person), [0, 0]);

  dead.mock.restore();
  await runJobsNow();
  assert.deepEqual(countsFor(person), [1, 0]);
  mailbox.refusing = false;
  await runJobsNow();
  assert.deepEqual(countsFor(person), [1, 1]);
});

test('nothing is sent for what was rolled back, already read, or a day old', async () => {
  const person = await addPerson();
  const tell = db =>
    notify({...world.context(), db}, person.id, {
      key: 'report_replied',
      targetType: 'submission',
    });
  await assert.rejects(
    world.db.transaction(async db => {
      await tell(db);
      throw new Error('Refused after all');
    }),
  );
  await tell(world.db);
  await person.post('/notifications/read');
  await runJobsNow();
  await tell(world.db);
  world.clock.advance(24 * HOUR_MS);
  await runJobsNow();
  assert.deepEqual(countsFor(person), [0, 0]);
});

test('someone without an address gets only the SMS', async () => {
  const person = await world.addEmployee();
  const mailCount = mailbox.mails.length;
  await reply(officer, await submit(person));
  await runJobsNow();
  assert.deepEqual(
    [smsTo(person).length, mailbox.mails.length],
    [1, mailCount],
  );
});

const queueRelay = person =>
  notify(world.context(), person.id, {
    key: 'report_replied',
    targetType: 'submission',
  });

test('concurrent senders send each of several batches once', async () => {
  const person = await world.addEmployee();
  await Promise.all(Array.from({length: 90}, () => queueRelay(person)));
  async function sendAllBatches() {
    let hasMore = true;
    while (hasMore) {
      hasMore = await world.runJob('sendPendingRelays');
    }
  }
  await Promise.all([sendAllBatches(), sendAllBatches(), sendAllBatches()]);
  assert.equal(smsTo(person).length, 90);
});

test('a relay whose sender never finishes is sent after the claim timeout', async t => {
  const person = await world.addEmployee();
  await queueRelay(person);
  const hungSend = t.mock.method(
    world.sms,
    'send',
    () => new Promise(() => {}),
  );
  world.runJob('sendPendingRelays');
  await until(() => hungSend.mock.callCount() === 1);
  hungSend.mock.restore();

  await runJobsNow();
  assert.equal(smsTo(person).length, 0);
  world.clock.advance(CLAIM_TIMEOUT_MS);
  await runJobsNow();
  assert.equal(smsTo(person).length, 1);
});

test('a sent relay is not sent again after the claim timeout', async () => {
  const person = await world.addEmployee();
  await queueRelay(person);
  await runJobsNow();
  world.clock.advance(CLAIM_TIMEOUT_MS);
  await runJobsNow();
  assert.equal(smsTo(person).length, 1);
});
