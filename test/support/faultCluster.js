import {setTimeout as sleep} from 'node:timers/promises';
import {startServerProcess} from '../../dev/serverProcess.js';
import {sql} from '../../server/db/sql.js';
import {startDatabaseProxy} from './databaseProxy.js';
import {sendRequest} from './http.js';
import {startListener} from './listener.js';

const RETRY_DELAY_MS = 20;
const RETRY_TIMEOUT_MS = 60_000;

/** Two server processes on `world`'s database, the `faults` that disrupt them, and a client that retries. */
export async function startFaultCluster(world) {
  const gateway = await startListener();
  const proxy = await startDatabaseProxy(world.databaseName);
  const startServer = () =>
    startServerProcess({
      DATABASE_URL: proxy.databaseUrl,
      SMS_GATEWAY_URL: gateway.url,
      PGAPPNAME: 'sevabahi server',
    });
  const servers = await Promise.all([startServer(), startServer()]);
  const counts = {attempts: 0, acknowledged: 0, crashes: 0};

  async function killServer(index) {
    // A process that is killed by the signal has no exit code.
    if ((await servers[index].stop('SIGKILL')) !== null) {
      counts.crashes++;
    }
  }

  async function restartServer(index) {
    await killServer(index);
    servers[index] = await startServer();
  }

  const faults = {
    killFirstServer: () => restartServer(0),
    killSecondServer: () => restartServer(1),
    terminateBackends: () =>
      world.db.run(sql`
        select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and application_name like 'sevabahi %'`),
    cutSockets() {
      proxy.close();
      return proxy.restore();
    },
  };

  /** Repeats the request, on either server, after a network error or a 503. Any other failure throws. */
  async function sendWithRetries(path, request) {
    const signal = AbortSignal.timeout(RETRY_TIMEOUT_MS);
    for (;;) {
      const {url} = servers[counts.attempts++ % servers.length];
      const response = await sendRequest(url + path, request).catch(() => null);
      if (response && response.status < 300) {
        counts.acknowledged++;
        return response.body;
      }
      if (response && response.status !== 503) {
        throw new Error(`POST ${path} returned ${JSON.stringify(response)}`);
      }
      await sleep(RETRY_DELAY_MS, undefined, {signal});
    }
  }

  async function stop() {
    await Promise.all([killServer(0), killServer(1)]);
    proxy.close();
  }

  return {faults, counts, sendWithRetries, stop};
}
