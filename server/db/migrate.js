import {fileURLToPath} from 'node:url';
import {Logger, runMigrations} from 'graphile-worker';
import {runner} from 'node-pg-migrate';

const quiet = () => {};

/** Applies the pending migrations, or the first `count` of them. Servers that start together take turns. */
export async function migrate({pool}, {count = Infinity} = {}) {
  const client = await pool.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('sevabahi.migrate'))");
    await runMigrations({pgPool: pool, logger: new Logger(() => quiet)});
    await runner({
      dbClient: client,
      dir: fileURLToPath(new URL('migrations', import.meta.url)),
      migrationsTable: 'migrations',
      direction: 'up',
      count,
      singleTransaction: true,
      noLock: true,
      log: quiet,
    });
  } finally {
    // Closing the connection gives the lock back.
    client.release(true);
  }
}
