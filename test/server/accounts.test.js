import assert from 'node:assert/strict';
import {test} from 'node:test';
import {HOUR_MS, MINUTE_MS} from '@sevabahi/rules/dates.js';
import {sql} from '../../server/db/sql.js';
import {createLog} from '../../server/log.js';
import {assertRefused, createWorld} from '../support/world.js';

const PASSWORD = 'neem tree by the well';
const logged = [];
const world = await createWorld({
  log: createLog({logLevel: 'debug'}, {write: line => logged.push(line)}),
});
const guest = world.withToken(null);

const login = ({employeeCode}, password = PASSWORD) =>
  guest.send('POST', '/auth/login', {employeeCode, password});
const enterCode = (challengeId, code) =>
  guest.send('POST', '/auth/otp', {challengeId, code});
const requestReset = ({employeeCode, dateOfBirth}) =>
  guest.send('POST', '/auth/password/request', {employeeCode, dateOfBirth});
const otherThan = code => (code === '000000' ? '111111' : '000000');

async function setPassword(person, password = PASSWORD) {
  const {challengeId} = (await requestReset(person)).body;
  await guest.post('/auth/password', {
    challengeId,
    code: world.lastCode(person),
    password,
  });
  return person;
}

const addAccount = async () => setPassword(await world.addEmployee());

async function signIn(person, password) {
  const {challengeId} = (await login(person, password)).body;
  const {token} = await guest.post('/auth/otp', {
    challengeId,
    code: world.lastCode(person),
  });
  return {...world.withToken(token), token};
}

test('a password and an SMS code sign in, and signing out ends the session', async () => {
  const person = await addAccount();
  const session = await signIn({
    ...person,
    employeeCode: ` ${person.employeeCode.toLowerCase()} `,
  });
  assert.equal((await session.get('/me')).id, person.id);
  await session.post('/auth/logout');
  assertRefused(await session.send('GET', '/me'), 401, 'session_expired');
});

test('a code works once, for five minutes, and only for its purpose', async () => {
  const person = await addAccount();
  const first = (await login(person)).body.challengeId;
  assert.equal((await enterCode(first, world.lastCode(person))).status, 200);
  assertRefused(
    await enterCode(first, world.lastCode(person)),
    401,
    'wrong_credentials',
  );

  const second = (await login(person)).body.challengeId;
  world.clock.advance(5 * MINUTE_MS);
  assertRefused(
    await enterCode(second, world.lastCode(person)),
    401,
    'wrong_credentials',
  );

  const reset = (await requestReset(person)).body.challengeId;
  assertRefused(
    await enterCode(reset, world.lastCode(person)),
    401,
    'wrong_credentials',
  );
});

test('resending waits a minute and voids the old code', async () => {
  const person = await addAccount();
  const {challengeId} = (await login(person)).body;
  const oldCode = world.lastCode(person);
  assertRefused(
    await guest.send('POST', '/auth/resend', {challengeId}),
    429,
    'resend_too_soon',
  );
  world.clock.advance(MINUTE_MS);
  await guest.post('/auth/resend', {challengeId});
  assertRefused(
    await enterCode(challengeId, oldCode),
    401,
    'wrong_credentials',
  );
  assert.equal(
    (await enterCode(challengeId, world.lastCode(person))).status,
    200,
  );
});

test('wrong passwords and wrong codes lock together, for 15 minutes', async () => {
  const person = await addAccount();
  for (let failure = 0; failure < 3; failure++) {
    assertRefused(await login(person, 'wrong'), 401, 'wrong_credentials');
  }
  const {challengeId} = (await login(person)).body;
  const code = world.lastCode(person);
  assertRefused(
    await enterCode(challengeId, otherThan(code)),
    401,
    'wrong_credentials',
  );
  assertRefused(
    await enterCode(challengeId, otherThan(code)),
    423,
    'account_locked',
  );
  assertRefused(await enterCode(challengeId, code), 423, 'account_locked');
  world.clock.advance(15 * MINUTE_MS - 1);
  assertRefused(await login(person), 423, 'account_locked');
  world.clock.advance(1);
  await signIn(person);
});

test('failures sent at once all count, and an unknown code is answered like a known one', async () => {
  for (const person of [await addAccount(), {employeeCode: 'NOBODY'}]) {
    const answers = await Promise.all(
      Array.from({length: 12}, () => login(person, 'wrong')),
    );
    const codes = answers.map(({body}) => body.code).sort();
    assert.deepEqual(codes, [
      ...Array(8).fill('account_locked'),
      ...Array(4).fill('wrong_credentials'),
    ]);
  }
});

test('a session ends after 30 idle minutes, which background calls do not extend', async () => {
  const session = await signIn(await addAccount());
  world.clock.advance(29 * MINUTE_MS);
  await session.get('/me');
  world.clock.advance(29 * MINUTE_MS);
  await session.get('/notifications');
  await session.get('/me', undefined, {'x-background': '1'});
  world.clock.advance(MINUTE_MS);
  assertRefused(await session.send('GET', '/me'), 401, 'session_expired');
});

test('a reset needs the date of birth, ends other sessions, and is limited to five an hour', async () => {
  const person = await addAccount();
  const session = await signIn(person);
  const sentBefore = world.sms.messages.length;
  assert.ok(
    (await requestReset({...person, dateOfBirth: '1990-01-01'})).body
      .challengeId,
  );
  assert.equal(world.sms.messages.length, sentBefore);

  await setPassword(person, 'another long password');
  assertRefused(await session.send('GET', '/me'), 401, 'session_expired');
  assertRefused(await login(person), 401, 'wrong_credentials');

  world.clock.advance(HOUR_MS);
  for (let message = 0; message < 5; message++) {
    assert.equal((await requestReset(person)).status, 200);
  }
  assertRefused(await requestReset(person), 429, 'rate_limited');
});

test('changing the password needs the current one, and ends only the other sessions', async () => {
  const person = await addAccount();
  const [here, elsewhere] = [await signIn(person), await signIn(person)];
  const change = currentPassword =>
    here.send('POST', '/auth/password/change', {
      currentPassword,
      password: 'another long password',
    });
  assertRefused(await change('wrong'), 422, 'wrong_password');
  assert.equal((await change(PASSWORD)).status, 200);
  await here.get('/me');
  assertRefused(await elsewhere.send('GET', '/me'), 401, 'session_expired');
  await signIn(person, 'another long password');
});

test('passwords, codes and tokens are neither stored nor logged as they are', async () => {
  const person = await addAccount();
  const {token} = await signIn(person);
  const {challengeId} = (await login(person)).body;
  const stored = await world.db.value(sql`
    select concat((select json_agg(a) from accounts a), (select json_agg(c) from challenges c), (select json_agg(s) from sessions s))`);
  assert.match(stored, /\$argon2id\$/);
  assert.ok(logged.length > 0);
  for (const secret of [
    PASSWORD,
    token,
    challengeId,
    `"${world.lastCode(person)}`,
  ]) {
    assert.ok(!(stored + logged.join()).includes(secret));
  }
});

test('expired sessions and codes are cleared away, and live ones kept', async () => {
  const person = await addAccount();
  await login(person);
  world.clock.advance(HOUR_MS);
  const session = await signIn(person);
  await world.runJob('clearExpiredSignIns');
  const left = await world.db.one(
    sql`select (select count(*) from sessions) as sessions, (select count(*) from challenges) as challenges`,
  );
  assert.deepEqual(left, {sessions: 1, challenges: 0});
  await session.get('/me');
});

test('no 60 minutes hold more than five reset messages', async () => {
  const employee = await world.addEmployee();
  await requestReset(employee);
  const initialCount = world.sms.messages.length;
  for (const minutes of [59, 2]) {
    world.clock.advance(minutes * MINUTE_MS);
    for (let index = 0; index < 5; index++) {
      await requestReset(employee);
    }
  }
  assert.ok(world.sms.messages.length - initialCount <= 5);
});

test('a refused reset request does not extend the rate limit', async () => {
  const employee = await world.addEmployee();
  await Promise.all(Array.from({length: 5}, () => requestReset(employee)));
  world.clock.advance(59 * MINUTE_MS);
  assertRefused(await requestReset(employee), 429, 'rate_limited');
  world.clock.advance(MINUTE_MS);
  assert.equal((await requestReset(employee)).status, 200);
});
