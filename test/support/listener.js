import {once} from 'node:events';
import {createServer} from 'node:http';
import {text} from 'node:stream/consumers';
import {after} from 'node:test';

/** A local HTTP server that records its `requests`, awaits `beforeResponse()` if set, and responds with `status`. */
export async function startListener() {
  const listener = {requests: [], status: 200};
  const server = createServer(async (request, response) => {
    const {method, url, headers} = request;
    listener.requests.push({method, url, headers, body: await text(request)});
    await listener.beforeResponse?.();
    response.writeHead(listener.status, {connection: 'close'}).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  after(() => server.close());
  return Object.assign(listener, {
    url: `http://127.0.0.1:${server.address().port}`,
  });
}
