import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createSmsGateway} from '../../server/gateways/sms.js';
import {readSettings} from '../../server/settings.js';
import {startListener} from '../support/listener.js';

const listener = await startListener();
const MESSAGE = {to: '9876543210', text: 'कोड 123456 & "more"'};

async function sendWith(environment) {
  const settings = readSettings({
    DATABASE_URL: 'postgres://unused',
    SMS_GATEWAY_URL: `${listener.url}/send?key=k`,
    ...environment,
  });
  await createSmsGateway(settings).send(MESSAGE);
  return listener.requests.at(-1);
}

test('by default an SMS is POST {to, text} as JSON', async () => {
  const {method, headers, body} = await sendWith();
  assert.deepEqual(
    [method, headers['content-type'], JSON.parse(body)],
    ['POST', 'application/json', MESSAGE],
  );
});

test('settings describe another gateway’s shape', async () => {
  const shape = {
    SMS_GATEWAY_HEADERS: '{"X-Key": "secret"}',
    SMS_GATEWAY_FIELDS: '{"sender": "SEVABH"}',
    SMS_GATEWAY_TO_FIELD: 'mobile',
    SMS_GATEWAY_TEXT_FIELD: 'message',
    SMS_GATEWAY_TO_PREFIX: '91',
  };
  const fields = {
    sender: 'SEVABH',
    mobile: '919876543210',
    message: MESSAGE.text,
  };
  const form = await sendWith({...shape, SMS_GATEWAY_FORMAT: 'form'});
  assert.equal(form.headers['x-key'], 'secret');
  assert.deepEqual(Object.fromEntries(new URLSearchParams(form.body)), fields);
  const get = await sendWith({...shape, SMS_GATEWAY_METHOD: 'get'});
  assert.deepEqual(
    Object.fromEntries(new URL(get.url, listener.url).searchParams),
    {key: 'k', ...fields},
  );
});

test('a gateway’s refusal is an error', async () => {
  listener.status = 402;
  await assert.rejects(sendWith(), /answered 402/);
});

test('a redirect is an error', async () => {
  listener.status = 302;
  await assert.rejects(sendWith(), /answered 302/);
});
