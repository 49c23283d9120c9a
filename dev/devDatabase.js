import {migrate} from '../server/db/migrate.js';
import {sql} from '../server/db/sql.js';
import {
  createDatabase,
  databaseExists,
  databaseUrlOf,
  dropDatabase,
  withDatabase,
} from './postgres.js';

export class DevDatabaseError extends Error {}

// The `sevabahi_development` table marks a database as ours to fill and to drop.
const holdsOtherData = name =>
  withDatabase(databaseUrlOf(name), db =>
    db.value(
      sql`select to_regclass('sevabahi_development') is null and exists (select from pg_stat_user_tables)`,
    ),
  );

/** Creates the database if need be, or again on `reset`. One that holds other data is left alone. */
export async function claimDatabase(name, {reset}) {
  const exists = await databaseExists(name);
  if (exists && (await holdsOtherData(name))) {
    throw new DevDatabaseError(
      `The database "${name}" holds other data, so it was left alone. Set DEV_DATABASE to another name.`,
    );
  }
  if (reset || !exists) {
    await dropDatabase(name);
    await createDatabase(name);
  }
}

/** Migrates, and calls `load(db)` the first time only. A load that fails leaves nothing. */
export async function fillOnce(database, load) {
  await database.run(
    sql`create table if not exists sevabahi_development (loaded boolean primary key)`,
  );
  await migrate(database);
  await database.transaction(async db => {
    if (
      await db.run(
        sql`insert into sevabahi_development values (true) on conflict do nothing`,
      )
    ) {
      await load(db);
    }
  });
}
