import assert from 'node:assert/strict';
import {test} from 'node:test';
import {ROLES} from '@sevabahi/rules/employees.js';
import {loadRoutes} from '../../server/app.js';
import {ANYONE} from '../../server/http/access.js';
import {createCasting} from '../support/cast.js';
import {buildRequest, ROUTE_CASES} from '../support/routeCases/index.js';
import {ANY, PUBLIC} from '../support/routeCases/reach.js';
import {assertRefused, createWorld} from '../support/world.js';

const world = await createWorld();
const castFor = await createCasting(world);
const routes = await loadRoutes();

test('the table lists every route, and agrees on which are public', () => {
  assert.deepEqual(
    Object.fromEntries(
      Object.entries(ROUTE_CASES).map(([route, {allow}]) => [
        route,
        allow === PUBLIC,
      ]),
    ),
    Object.fromEntries(
      routes.map(({route, access}) => [route, access === ANYONE]),
    ),
  );
});

for (const [route, {allow}] of Object.entries(ROUTE_CASES).filter(
  ([, entry]) => entry.allow !== PUBLIC,
)) {
  test(`who may call ${route}`, async () => {
    for (const role of ROLES) {
      for (const whose of ANY) {
        const cast = await castFor(route, role, whose);
        const {method, url, body, headers} = await buildRequest(route, cast);
        assertRefused(
          await world.withToken(null).send(method, url, body, headers),
          401,
          'session_expired',
        );
        const answer = await cast.caller.send(method, url, body, headers);
        const expected = allow[role]?.includes(whose)
          ? [200, 201, 202]
          : [403, 404];
        assert.ok(
          expected.includes(answer.status),
          `${role}, ${whose}: ${answer.status} ${answer.body.code ?? ''}`,
        );
      }
    }
  });
}
