import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createWorld} from '../support/world.js';

const {officer} = await createWorld();

const PATHS_BY_RESPONSE_KIND = {
  'an object': '/me',
  'a list serialized by PostgreSQL': '/inbox',
  'a refusal': '/admin/employees',
  'an unknown route': '/unknown',
};

for (const [kind, path] of Object.entries(PATHS_BY_RESPONSE_KIND)) {
  test(`${kind} is sent as JSON that is neither cached nor rendered`, async () => {
    const {headers} = await officer.send('GET', path);
    assert.equal(headers['content-type'], 'application/json; charset=utf-8');
    assert.equal(headers['cache-control'], 'no-store');
    assert.equal(headers['x-content-type-options'], 'nosniff');
    assert.match(headers['content-security-policy'], /default-src 'none'/);
  });
}
