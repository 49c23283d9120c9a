import {parseArgs} from 'node:util';
import {serve, stopOnSignal} from '../server/serve.js';
import {claimDatabase, DevDatabaseError, fillOnce} from './devDatabase.js';
import {servePreview} from './preview/servePreview.js';
import {
  FIRST_ADMIN_LOGINS,
  loadFirstAdmin,
  loadSamples,
  SAMPLE_LOGINS,
} from './samples/index.js';
import {createDevServices} from './services.js';

const CANNOT_CONNECT = `Start PostgreSQL, or set DATABASE_URL to a server where you may create databases:
  DATABASE_URL=postgres://user:password@localhost:5432/postgres npm run dev`;

function explainConnection(error) {
  throw error instanceof DevDatabaseError
    ? error
    : new Error(
        `Cannot use PostgreSQL (${error.message || error.code}).\n${CANNOT_CONNECT}`,
      );
}

async function start() {
  const {empty, reset} = parseArgs({
    options: {empty: {type: 'boolean'}, reset: {type: 'boolean'}},
  }).values;
  const name =
    process.env.DEV_DATABASE || (empty ? 'sevabahi_dev_empty' : 'sevabahi_dev');
  const [load, logins] = empty
    ? [loadFirstAdmin, FIRST_ADMIN_LOGINS]
    : [loadSamples, SAMPLE_LOGINS];

  await claimDatabase(name, {reset}).catch(explainConnection);
  const services = createDevServices(name, {
    environment: process.env,
    onMessage: ({to, text}) => console.log(`Message to ${to}: ${text}`),
  });
  await fillOnce(services.db, db => load({...services, db}));

  const server = await serve(services);
  const preview = await servePreview({
    serverUrl: server.url,
    port: Number(process.env.PREVIEW_PORT || 5173),
    sms: services.sms,
    logins,
  });
  stopOnSignal(() => Promise.all([preview.close(), server.stop()]));

  console.log(
    `\nSevabahi is running on the database "${name}".\n  App     ${preview.url}\n  Server  ${server.url}\n`,
  );
  console.log(
    `Sign in with the password ${logins[0].password}. The SMS code appears here and beside the app.`,
  );
  for (const {employeeCode, fullName, about} of logins) {
    console.log(`  ${employeeCode.padEnd(6)} ${fullName.padEnd(22)} ${about}`);
  }
}

start().catch(error => {
  console.error(error.message);
  process.exit(1);
});
