import {once} from 'node:events';
import {connect, createServer} from 'node:net';
import pg from 'pg';
import {databaseUrlOf} from '../../dev/postgres.js';

/** A loopback TCP proxy to one test database, which simulates outages. Connect through its `databaseUrl`. */
export async function startDatabaseProxy(databaseName) {
  const {host, port, user, password} = new pg.Client(
    databaseUrlOf(databaseName),
  );
  const target = host.startsWith('/')
    ? {path: `${host}/.s.PGSQL.${port}`}
    : {host, port};
  const clients = new Set();
  const upstreams = new Map();
  let isHanging = false;

  function forward(client) {
    const upstream = connect({...target, noDelay: true});
    upstreams.set(client, upstream);
    upstream.on('error', () => client.destroy());
    client.pipe(upstream).pipe(client);
  }

  function stopForwarding(client) {
    const upstream = upstreams.get(client);
    upstreams.delete(client);
    upstream?.unpipe().destroy();
    client.unpipe().resume();
  }

  const server = createServer({allowHalfOpen: true, noDelay: true}, client => {
    clients.add(client);
    client.on('error', () => {});
    client.on('close', () => {
      clients.delete(client);
      stopForwarding(client);
    });
    if (!isHanging) {
      forward(client);
    }
  });
  const listen = listenPort =>
    once(server.listen(listenPort, '127.0.0.1'), 'listening');
  await listen(0);

  const url = new URL(`postgres://127.0.0.1/${databaseName}`);
  url.port = server.address().port;
  url.username = encodeURIComponent(user);
  url.password = encodeURIComponent(password ?? '');

  return {
    databaseUrl: url.href,
    /** Closes every connection and refuses new ones. */
    close() {
      server.close();
      clients.forEach(client => client.destroy());
    },
    /** Keeps every connection open but never responds on it again, even after `restore`. */
    hang() {
      isHanging = true;
      clients.forEach(stopForwarding);
    },
    async restore() {
      isHanging = false;
      if (!server.listening) {
        await listen(Number(url.port));
      }
    },
  };
}
