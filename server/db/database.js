import {userInfo} from 'node:os';
import pg from 'pg';
import {createSerialQueue} from '../serialQueue.js';
import {toField} from './sql.js';
import {startWatchdog} from './watchdog.js';

const {DATE, INT8, NUMERIC} = pg.types.builtins;
pg.types.setTypeParser(DATE, date => date);
pg.types.setTypeParser(INT8, Number);
pg.types.setTypeParser(NUMERIC, Number);
// As psql does. pg itself looks only at $USER, which services often lack.
pg.defaults.user ??= userInfo().username;

const CONNECT_TIMEOUT_MS = 3000;
// A new connection must plan every statement again, so idle ones outlive pg's default of 10 s.
const IDLE_TIMEOUT_MS = 600_000;
const SESSION_OPTIONS = [
  // Compiling a plan takes longer than any of our statements takes to run.
  '-c jit=off',
  // PostgreSQL releases the locks of an unreachable server after a minute, not two hours.
  '-c tcp_keepalives_idle=30',
  '-c tcp_keepalives_interval=10',
  '-c tcp_keepalives_count=3',
].join(' ');
const MOST_NAMED_STATEMENTS = 1000;
const namedStatements = new Map();

/** Returns {name, text}. PostgreSQL parses and plans a named statement once for each connection. */
function getStatement(query) {
  // Cheaper to build and to hash than `query.text`.
  const key = query.strings.join('\0');
  let statement = namedStatements.get(key);
  if (!statement) {
    statement = {text: query.text};
    if (namedStatements.size < MOST_NAMED_STATEMENTS) {
      statement.name = `s${namedStatements.size}`;
      namedStatements.set(key, statement);
    }
  }
  return statement;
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
  function send(query) {
    const {name, text} = getStatement(query);
    return client.query({name, text, values: query.values, rowMode: 'array'});
  }
  return {
    all: async query => toRecords(await send(query)),
    one: async query => toRecords(await send(query))[0],
    value: async query => (await send(query)).rows[0]?.[0],
    /** Gives the number of rows changed. */
    run: async query => (await send(query)).rowCount,
  };
}

// pg deprecates overlapping queries on one client, which `Promise.all` in a transaction would send.
function serializeQueries(client) {
  const enqueue = createSerialQueue();
  return {query: statement => enqueue(() => client.query(statement))};
}

async function runTransaction(pool, work) {
  const client = await pool.connect();
  const serialClient = serializeQueries(client);
  // An action called by another joins its caller's transaction.
  const db = {
    client,
    transaction: inner => inner(db),
    ...queriesOn(serialClient),
  };
  let lost;
  try {
    await serialClient.query('begin');
    const result = await work(db);
    await serialClient.query('commit');
    return result;
  } catch (error) {
    await serialClient.query('rollback').catch(failure => (lost = failure));
    throw error;
  } finally {
    client.release(lost);
  }
}

export function openDatabase({databaseUrl, databaseConnections}, log) {
  const connectionOptions = {
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  };
  const watchdog = startWatchdog(connectionOptions);
  const pool = new pg.Pool({
    ...connectionOptions,
    max: databaseConnections,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    options: SESSION_OPTIONS,
    stream: watchdog.createSocket,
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
    close: () => pool.end().finally(watchdog.stop),
  };
}

/** Makes an action run in one transaction: its context's `db` is that transaction. */
export const transactional =
  action =>
  (context, ...rest) =>
    context.db.transaction(db => action({...context, db}, ...rest));
