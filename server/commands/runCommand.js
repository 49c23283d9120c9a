import {createContext, systemClock} from '../context.js';
import {openDatabase} from '../db/database.js';
import {migrate} from '../db/migrate.js';
import {readSettings} from '../settings.js';

/** Migrates the database, unless `skipMigrations`, and runs an operator's command. A failure prints its reason and exits with 1. */
export async function runCommand(command, {skipMigrations = false} = {}) {
  let db;
  try {
    const settings = readSettings(process.env);
    db = openDatabase(settings);
    if (!skipMigrations) {
      await migrate(db);
    }
    await command(createContext({db, clock: systemClock, settings}));
  } catch (error) {
    console.error(error.message || error.code);
    process.exitCode = 1;
  } finally {
    await db?.close();
  }
}
