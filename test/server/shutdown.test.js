import assert from 'node:assert/strict';
import {once} from 'node:events';
import {test} from 'node:test';
import {setTimeout as sleep} from 'node:timers/promises';
import Fastify from 'fastify';
import {drainOnClose} from '../../server/http/drainOnClose.js';

test('closing waits for a handler whose client has disconnected', async () => {
  const app = Fastify();
  drainOnClose(app);
  const client = new AbortController();
  let isHandlerFinished = false;
  app.get('/', async () => {
    client.abort();
    await once(app.server, 'close');
    await sleep(50);
    isHandlerFinished = true;
    return {};
  });
  const url = await app.listen({host: '127.0.0.1', port: 0});
  await assert.rejects(fetch(url, {signal: client.signal}));
  await app.close();
  assert.ok(isHandlerFinished);
});
