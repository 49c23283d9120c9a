import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import fc from 'fast-check';
import {loadRoutes} from '../../server/app.js';
import {createCasting} from '../support/cast.js';
import {buildRequest, ROUTE_CASES} from '../support/routeCases/index.js';
import {PUBLIC} from '../support/routeCases/reach.js';
import {createWorld} from '../support/world.js';

const world = await createWorld();
const castFor = await createCasting(world);

const JSON_TYPE = {'content-type': 'application/json'};
const cursor = keys => Buffer.from(JSON.stringify(keys)).toString('base64url');

const AWKWARD = [
  null,
  '',
  ' ',
  true,
  -1,
  0,
  1.5,
  1e308,
  2 ** 53,
  [],
  [null],
  [[]],
  {},
  {toString: 1},
  {constructor: 1},
  'constructor',
  '__proto__',
  'a\u0000b',
  '\ud800',
  "'; drop table employees; --",
  '%_\\',
  '2023-02-29',
  '0000-01-01',
  '1900-01-01',
  '2199-12-31',
  '9999-12-31',
  '2027-13',
  'x'.repeat(3000),
  randomUUID(),
  cursor(['x']),
  cursor(['x', 'y']),
  cursor([{toString: 1}, null]),
  cursor(['\u0000', 1e99]),
];
const RANDOM = fc.sample(fc.jsonValue({maxDepth: 2, stringUnit: 'binary'}), {
  seed: 1972,
  numRuns: 12,
});
const VALUES = [...AWKWARD, ...RANDOM];
const BROKEN_BODIES = [
  '{',
  '{"__proto__": {"a": 1}}',
  '['.repeat(20_000) + ']'.repeat(20_000),
  `"${'x'.repeat(70_000)}"`,
  Buffer.from([0xff, 0xfe, 0]),
];

const inUrl = value =>
  new URLSearchParams({
    v: typeof value === 'string' ? value : JSON.stringify(value),
  })
    .toString()
    .slice(2);

/** Yields copies of `container`, each with one field or element, at any depth, replaced by `value`. */
function* replaceEachField(container, value) {
  if (container === null || typeof container !== 'object') {
    return;
  }
  for (const [key, child] of Object.entries(container)) {
    for (const replacement of [value, ...replaceEachField(child, value)]) {
      yield Array.isArray(container)
        ? container.with(Number(key), replacement)
        : {...container, [key]: replacement};
    }
  }
}

/** Returns `valid` with each optional field of `schema` that it omits set to undefined, at any depth. */
function addOmittedFields(valid, schema) {
  if (Array.isArray(valid)) {
    return valid.map(item => addOmittedFields(item, schema?.innerType));
  }
  if (!schema?.fields || !valid) {
    return valid;
  }
  const fields = Object.entries(schema.fields).map(([name, field]) => [
    name,
    addOmittedFields(
      valid[name],
      field.resolve({value: valid[name], parent: valid}),
    ),
  ]);
  return {...valid, ...Object.fromEntries(fields)};
}

/** A valid request, spoiled in one place at a time. */
function* spoiled(route, {method, url, body, headers}) {
  const [path, search] = url.split('?');
  const pattern = route.route.split(' ')[1].split('/');
  const jsonBody = headers ? {} : addOmittedFields(body ?? {}, route.body);
  for (const value of VALUES) {
    for (const invalidBody of replaceEachField(jsonBody, value)) {
      yield [url, JSON.stringify(invalidBody), JSON_TYPE];
    }
    for (const name of Object.keys(route.query?.fields ?? {})) {
      const others = new URLSearchParams(search);
      others.delete(name);
      yield [`${path}?${others}&${name}=${inUrl(value)}`, body, headers];
    }
    if (route.route.includes(':')) {
      yield [
        path
          .split('/')
          .map((part, index) =>
            pattern[index].startsWith(':') ? inUrl(value) : part,
          )
          .join('/'),
        body,
        headers,
      ];
    }
    if (method !== 'GET') {
      yield [url, JSON.stringify(value), JSON_TYPE];
    }
  }
  for (const broken of method === 'GET' ? [] : BROKEN_BODIES) {
    for (const type of [
      'application/json',
      'text/plain',
      'text/csv',
      'multipart/form-data',
      'multipart/form-data; boundary=x',
    ]) {
      yield [url, broken, {'content-type': type}];
    }
  }
  yield [`${path}%E0%A4`, body, headers];
  yield [`${path}?limit=1&limit=2&constructor=1`, body, headers];
}

for (const route of await loadRoutes()) {
  test(`no input makes ${route.route} fail`, async () => {
    const {allow} = ROUTE_CASES[route.route];
    const [role, [whose]] =
      allow === PUBLIC ? ['employee', ['own']] : Object.entries(allow)[0];
    async function prepare() {
      const cast = await castFor(route.route, role, whose);
      const request = await buildRequest(route.route, cast);
      return {
        ...cast,
        method: request.method,
        requests: [...spoiled(route, request)],
      };
    }
    let prepared = await prepare();
    for (let index = 0; index < prepared.requests.length; index++) {
      const [url, payload, headers] = prepared.requests[index];
      const {status, body} = await prepared.caller.send(
        prepared.method,
        url,
        payload,
        headers,
      );
      const sent = `${status} for ${url.slice(0, 200)} ${String(payload).slice(0, 300)}`;
      assert.ok(status < 500, sent);
      assert.ok(
        status < 400 || (body.code && body.message && body.fields),
        sent,
      );
      // An accepted change may have used the record up, which would hide the next value's effect.
      if (
        status < 300 &&
        prepared.method !== 'GET' &&
        route.route.includes(':')
      ) {
        prepared = await prepare();
      }
    }
  });
}
