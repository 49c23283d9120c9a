import {systemClock} from '../server/context.js';
import {openDatabase} from '../server/db/database.js';
import {createLog} from '../server/log.js';
import {readSettings} from '../server/settings.js';
import {databaseUrlOf} from './postgres.js';
import {createMessageBox} from './standIns/messageBox.js';

/** The server's services on one local database, with stand-ins for the outside world. */
export function createDevServices(
  databaseName,
  {environment, onMessage, ...overrides} = {},
) {
  const settings = readSettings({
    LOG_LEVEL: 'error',
    ...environment,
    HOST: '127.0.0.1',
    DATABASE_URL: databaseUrlOf(databaseName),
  });
  const log = createLog(settings);
  return {
    settings,
    log,
    db: openDatabase(settings, log),
    clock: systemClock,
    sms: createMessageBox(onMessage),
    mail: createMessageBox(onMessage),
    ...overrides,
  };
}
