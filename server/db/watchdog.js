import {Socket} from 'node:net';
import {setTimeout as sleep} from 'node:timers/promises';
import pg from 'pg';

// Longer than the job worker's 2 s poll interval, so a healthy server is rarely probed.
const SILENCE_TIMEOUT_MS = 2500;
const CHECK_INTERVAL_MS = 500;
// TCP keep-alive detects the loss of one connection while the others still work.
const KEEP_ALIVE_MS = 30_000;

async function isResponding(connectionOptions) {
  const client = new pg.Client(connectionOptions);
  client.on('error', () => {});
  try {
    await client.connect();
    return true;
  } catch (error) {
    // An error from PostgreSQL itself, such as "too many connections", is a response.
    return error instanceof pg.DatabaseError;
  } finally {
    client.end();
  }
}

/**
 * Detects a database that stops responding without closing its connections. A
 * query timeout cannot, because an import or a migration may run for minutes.
 *
 * When no socket from `createSocket` has received data for SILENCE_TIMEOUT_MS and
 * a new connection fails too, every socket is destroyed, which fails its query.
 */
export function startWatchdog(connectionOptions) {
  const sockets = new Set();
  let bytesReadByClosedSockets = 0;
  let isStopped = false;

  const countBytesRead = () =>
    [...sockets].reduce(
      (total, socket) => total + socket.bytesRead,
      bytesReadByClosedSockets,
    );

  function destroySockets() {
    const error = new Error('PostgreSQL stopped responding');
    error.code = 'ETIMEDOUT';
    sockets.forEach(socket => socket.destroy(error));
  }

  async function monitorSockets() {
    let bytesRead = 0;
    let silenceMs = 0;
    while (!isStopped) {
      const isSilent = sockets.size > 0 && countBytesRead() === bytesRead;
      silenceMs = isSilent ? silenceMs + CHECK_INTERVAL_MS : 0;
      bytesRead = countBytesRead();
      if (silenceMs >= SILENCE_TIMEOUT_MS) {
        const isUp = await isResponding(connectionOptions);
        if (!isUp && countBytesRead() === bytesRead) {
          destroySockets();
        }
        silenceMs = 0;
      }
      await sleep(CHECK_INTERVAL_MS, undefined, {ref: false});
    }
  }

  monitorSockets();
  return {
    createSocket() {
      const socket = new Socket().setKeepAlive(true, KEEP_ALIVE_MS);
      sockets.add(socket);
      socket.once('close', () => {
        sockets.delete(socket);
        bytesReadByClosedSockets += socket.bytesRead;
      });
      return socket;
    },
    stop() {
      isStopped = true;
    },
  };
}
