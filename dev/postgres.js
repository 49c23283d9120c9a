import pg from 'pg';
import {openDatabase} from '../server/db/database.js';
import {raw, sql} from '../server/db/sql.js';

const POSTGRES_URL =
  process.env.DATABASE_URL || 'postgres://localhost:5432/postgres';

/** The address of another database on the same server. */
export const databaseUrlOf = name =>
  POSTGRES_URL.replace(
    /^(\w+:\/\/[^/?]*)[^?]*/,
    `$1/${encodeURIComponent(name)}`,
  );

export async function withDatabase(databaseUrl, work) {
  const db = openDatabase({databaseUrl, databaseConnections: 4});
  try {
    return await work(db);
  } finally {
    await db.close();
  }
}

const onServer = query => withDatabase(POSTGRES_URL, db => db.value(query));
const named = name => raw(pg.escapeIdentifier(name));

export const databaseExists = name =>
  onServer(sql`select true from pg_database where datname = ${name}`);

export const createDatabase = (name, template = 'template0') =>
  onServer(
    sql`create database ${named(name)} template ${named(template)} encoding 'UTF8'`,
  );

export const dropDatabase = name =>
  onServer(sql`drop database if exists ${named(name)} with (force)`);
