import {userInfo} from 'node:os';
import pg from 'pg';
import {toField} from './sql.js';

const {DATE, INT8, NUMERIC} = pg.types.builtins;
pg.types.setTypeParser(DATE, date => date);
pg.types.setTypeParser(INT8, Number);
pg.types.setTypeParser(NUMERIC, Number);
// As psql does. pg itself looks only at $USER, which services often lack.
pg.defaults.user ??= userInfo().username;

const CONNECT_TIMEOUT_MS = 3000;
const MOST_NAMED_STATEMENTS = 1000;
const statementNames = new Map();

// PostgreSQL parses and plans a named statement once for each connection.
function nameOf(text) {
  if (
    !statementNames.has(text) &&
    statementNames.size < MOST_NAMED_STATEMENTS
  ) {
    statementNames.set(text, `s${statementNames.size}`);
  }
  return statementNames.get(text);
}

function toRecords({fields, rows}) {
  const names = fields.map(field => toField(field.name));
  return rows.map(row => {
    const record = {};
    for (let index = 0; index < names.length; index++) {
      record[names[index]] = row[index];
    }
    return record;
  });
}

function queriesOn(client) {
  const send = ({text, values}) =>
    client.query({name: nameOf(text), text, values, rowMode: 'array'});
  return {
    all: async query => toRecords(await send(query)),
    one: async query => toRecords(await send(query))[0],
    value: async query => (await send(query)).rows[0]?.[0],
    /** Gives the number of rows changed. */
    run: async query => (await send(query)).rowCount,
  };
}

async function runTransaction(pool, work) {
  const client = await pool.connect();
  // An action called by another joins its caller's transaction.
  const db = {...queriesOn(client), client, transaction: inner => inner(db)};
  let lost;
  try {
    await client.query('begin');
    const result = await work(db);
    await client.query('commit');
    return result;
  } catch (error) {
    await client.query('rollback').catch(failure => (lost = failure));
    throw error;
  } finally {
    client.release(lost);
  }
}

export function openDatabase({databaseUrl, databaseConnections}, log) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: databaseConnections,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    // Compiling a plan takes longer than any of our statements takes to run.
    options: '-c jit=off',
  });
  // Unheard, a lost connection would end the process. Its query still fails.
  pool.on('connect', client =>
    client.on('error', error =>
      log?.warn(`Database connection lost: ${error.message}`),
    ),
  );
  pool.on('error', () => {});
  return {
    ...queriesOn(pool),
    pool,
    transaction: work => runTransaction(pool, work),
    close: () => pool.end(),
  };
}

/** Makes an action run in one transaction: its context's `db` is that transaction. */
export const transactional =
  action =>
  (context, ...rest) =>
    context.db.transaction(db => action({...context, db}, ...rest));
