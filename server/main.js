import cluster from 'node:cluster';
import {once} from 'node:events';
import {systemClock} from './context.js';
import {openDatabase} from './db/database.js';
import {migrate} from './db/migrate.js';
import {createMailGateway} from './gateways/mail.js';
import {createSmsGateway} from './gateways/sms.js';
import {createBufferedDestination, createLog} from './log.js';
import {serve, stopOnSignal} from './serve.js';
import {readSettings, SettingsError} from './settings.js';

const HEAP_FLAGS = [
  // By default V8 lets the heap grow to four times its live size before a full collection.
  '--heap-growing-percent=50',
  // In MB. At the default of 16, the buffers of finished uploads are freed later.
  '--max-semi-space-size=8',
  // The other cores are busy, so a collection would wait for its helper threads.
  '--no-parallel-scavenge',
  // After a burst, V8 can start allocating each request's objects in the old generation,
  // where they retain their response bodies until a full collection.
  '--no-allocation-site-pretenuring',
];

function superviseProcesses(settings, log) {
  cluster.setupPrimary({execArgv: [...HEAP_FLAGS, ...process.execArgv]});
  let stopping = false;
  function startProcess() {
    let listened = false;
    const child = cluster.fork();
    child.on('listening', () => (listened = true));
    child.on('exit', (code, signal) => {
      if (stopping) {
        return;
      }
      // A process that could not even listen would only fail again.
      if (!listened) {
        process.exit(1);
      }
      log.error({code, signal}, 'A server process ended. Starting another.');
      startProcess();
    });
  }
  Array.from({length: settings.processes}, startProcess);
  stopOnSignal(() => {
    stopping = true;
    const children = Object.values(cluster.workers);
    children.forEach(child => child.process.kill('SIGTERM'));
    return Promise.all(children.map(child => once(child, 'exit')));
  });
}

async function start() {
  const settings = readSettings(process.env);
  if (!settings.smsGatewayUrl) {
    throw new SettingsError(
      'SMS_GATEWAY_URL must give the address of an SMS gateway: nobody can sign in without one',
    );
  }
  const log = createLog(settings, createBufferedDestination());
  const db = openDatabase(settings, log);
  if (cluster.isPrimary) {
    await migrate(db);
  }
  if (cluster.isPrimary && settings.processes > 1) {
    await db.close();
    superviseProcesses(settings, log);
    return;
  }
  const server = await serve({
    db,
    clock: systemClock,
    sms: createSmsGateway(settings),
    mail: settings.smtpUrl && createMailGateway(settings),
    settings,
    log,
  });
  stopOnSignal(server.stop);
}

start().catch(error => {
  console.error(`Sevabahi cannot start.\n${error.message || error.code}`);
  process.exit(1);
});
