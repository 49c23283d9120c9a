import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {test} from 'node:test';
import {readSettings, SETTING_NAMES} from '../../server/settings.js';

const DATABASE_URL = 'postgres://127.0.0.1/sevabahi';

// fetch would reject these at the first SMS, with the secret in the message that is logged.
const INVALID_SETTINGS = [
  [
    'credentials in the URL',
    'SMS_GATEWAY_URL',
    'http://user:secret@127.0.0.1/send',
  ],
  [
    'a malformed URL',
    'SMS_GATEWAY_URL',
    'http://127.0.0.1:port/send?key=secret',
  ],
  [
    'an invalid header value',
    'SMS_GATEWAY_HEADERS',
    '{"authorization": "secret\\nkey"}',
  ],
  ['malformed JSON', 'SMS_GATEWAY_HEADERS', '{authorization: secret}'],
];

for (const [problem, name, value] of INVALID_SETTINGS) {
  test(`${name} with ${problem} is rejected without repeating its value`, () => {
    assert.throws(
      () => readSettings({DATABASE_URL, [name]: value}),
      ({message}) => message.startsWith(name) && !message.includes('secret'),
    );
  });
}

/** The rows of the settings table in docs/operations.md, as {name, defaultValue}. */
function readDocumentedSettings() {
  const rows = readFileSync('docs/operations.md', 'utf8').matchAll(
    /^\| `(?<name>[A-Z_]+)` +\| (`(?<defaultValue>[^`]+)`)?/gm,
  );
  return [...rows].map(row => row.groups);
}

test('docs/operations.md lists every setting', () => {
  assert.deepEqual(
    readDocumentedSettings().map(({name}) => name),
    SETTING_NAMES,
  );
});

test('the defaults in docs/operations.md are the real defaults', () => {
  const documentedDefaults = Object.fromEntries(
    readDocumentedSettings().map(({name, defaultValue}) => [
      name,
      defaultValue,
    ]),
  );
  assert.deepEqual(
    readSettings({...documentedDefaults, DATABASE_URL}),
    readSettings({DATABASE_URL}),
  );
});
