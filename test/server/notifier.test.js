import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {setTimeout as sleep} from 'node:timers/promises';
import axios from 'axios';
import {startServerProcess} from '../../dev/serverProcess.js';
import {systemClock} from '../../server/context.js';
import {startSession} from '../../server/features/accounts/sessions.js';
import {createServerNotifier} from '../../src/services/serverNotifier.js';
import {startListener} from '../support/listener.js';
import {until} from '../support/notifications.js';
import {submit} from '../support/submissions.js';
import {createWorld} from '../support/world.js';

const world = await createWorld({clock: systemClock});
const gateway = await startListener();

async function startServer(t) {
  const server = await startServerProcess({
    DATABASE_URL: world.settings.databaseUrl,
    SMS_GATEWAY_URL: gateway.url,
    DATABASE_CONNECTIONS: '4',
  });
  (t?.after.bind(t) ?? after)(() => server.stop('SIGKILL'));
  return server;
}
const [officeServer, phoneServer] = await Promise.all([
  startServer(),
  startServer(),
]);

async function signIn({id}) {
  const token = await startSession(world.context(), id);
  return (server, request) =>
    axios({
      ...request,
      baseURL: server.url,
      proxy: false,
      headers: {authorization: `Bearer ${token}`},
    }).then(
      ({data}) => data,
      error => Promise.reject(error.response?.data ?? {code: 'offline'}),
    );
}
const callAsOfficer = await signIn(world.officer);

/** An employee's release Notifier, held at one server while their officer works at another. */
async function openPhone(t, server = phoneServer) {
  const employee = await world.addEmployee();
  const call = await signIn(employee);
  const phone = {server, call, calls: 0, failures: [], heard: [], shown: []};
  const notifier = createServerNotifier({
    tray: {
      open: () => () => {},
      show: async (_, words) => phone.shown.push(words) > 0,
    },
    onReturn(renew) {
      phone.renew = renew;
      return () => {};
    },
  });
  notifier.onMessage(({notification}) =>
    phone.heard.push(notification.targetId),
  );
  async function request(config) {
    phone.calls++;
    try {
      const answer = await call(phone.server, config);
      if (phone.losesNextAnswer) {
        phone.losesNextAnswer = false;
        throw {code: 'timeout'};
      }
      return answer;
    } catch (failure) {
      phone.failures.push(failure.code);
      throw failure;
    }
  }
  t.after(notifier.register({request, describe: ({title}) => title}));

  const sent = [];
  phone.getReply = async () => {
    const {id} = await submit(employee);
    await callAsOfficer(officeServer, {
      method: 'POST',
      url: `/submissions/${id}/replies`,
      data: {body: 'Noted'},
    });
    sent.push(id);
  };
  phone.hearsEachOnce = async () => {
    await until(() => sent.every(id => phone.heard.includes(id)));
    // A repeat of an earlier one would arrive before this one does.
    await phone.getReply();
    await until(() => phone.heard.includes(sent.at(-1)));
    assert.deepEqual(phone.heard.toSorted(), sent.toSorted());
  };
  // The first call only fetches a cursor. The second is the one that is held.
  await until(() => phone.calls === 2);
  return phone;
}

test('replies made at one server reach a phone held at the other', async t => {
  const [phone, bystander] = [await openPhone(t), await openPhone(t)];
  await Promise.all(Array.from({length: 20}, phone.getReply));
  await phone.hearsEachOnce();
  assert.equal(
    phone.shown[0],
    `${world.officer.fullName} replied to your grievance`,
  );
  assert.deepEqual(bystander.heard, []);
});

test('nothing is missed when an answer is lost, or a call is renewed', async t => {
  const phone = await openPhone(t);
  phone.losesNextAnswer = true;
  await phone.getReply();
  await phone.hearsEachOnce();
  phone.renew();
  await phone.hearsEachOnce();
  assert.equal(phone.failures[0], 'timeout');
});

test('when its server dies, the phone catches up at the other', async t => {
  const phone = await openPhone(t, await startServer(t));
  await phone.hearsEachOnce();
  await phone.server.stop('SIGKILL');
  await phone.getReply();
  await phone.getReply();
  phone.server = officeServer;
  await phone.hearsEachOnce();
});

test('a server that holds a call stops cleanly', async t => {
  const phone = await openPhone(t, await startServer(t));
  await phone.hearsEachOnce();
  assert.equal(await phone.server.stop(), 0);
});

test('once the session has ended, the phone hears nothing and stops asking', async t => {
  const phone = await openPhone(t);
  await phone.call(officeServer, {
    method: 'POST',
    url: '/auth/logout',
    data: {},
  });
  await phone.getReply();
  await until(() => phone.failures.includes('session_expired'));
  const {calls} = phone;
  phone.renew();
  await sleep(50);
  assert.deepEqual([phone.heard, phone.calls], [[], calls]);
});
