import {Refusal} from '@sevabahi/rules/Refusal.js';
import pg from 'pg';
import {NOTIFICATION_CHANNEL} from '../../registers/notifications.js';

const MOST_WATCHES_EACH = 20;
const ANSWER_TIMEOUT_MS = 3000;

function deferred() {
  let resolve;
  const promise = new Promise(settle => (resolve = settle));
  return {promise, resolve};
}

/**
 * Hears PostgreSQL announce notifications, on one connection however many people
 * wait. Losing that connection ends every watch, and the next watch opens another.
 */
export function createListener({db, settings, log}) {
  const watches = new Map();
  let connection;
  let stopped = false;

  const endWatches = () =>
    watches.forEach(ends => ends.forEach(end => end(false)));

  function connect() {
    const client = new pg.Client({
      connectionString: settings.databaseUrl,
      application_name: 'sevabahi notifications',
      connectionTimeoutMillis: ANSWER_TIMEOUT_MS,
      query_timeout: ANSWER_TIMEOUT_MS,
      stream: db.createSocket,
    });
    const closed = deferred();
    function close() {
      if (connection?.close === close) {
        connection = undefined;
        closed.resolve();
        endWatches();
        // Not awaited: a database that has gone silent would never say goodbye.
        client.end();
      }
    }
    client.on('notification', ({payload: userId}) =>
      watches.get(userId)?.forEach(end => end(true)),
    );
    client.on('error', error => {
      log.warn(`Notification connection lost: ${error.message}`);
      close();
    });
    // pg never settles `connect` for a client that was ended meanwhile.
    const listening = Promise.race([
      client
        .connect()
        .then(() => client.query(`listen ${NOTIFICATION_CHANNEL}`)),
      closed.promise,
    ]);
    listening.catch(close);
    return {listening, close};
  }

  function addWatch(userId) {
    const ends = watches.get(userId) ?? new Set();
    if (ends.size >= MOST_WATCHES_EACH) {
      throw new Refusal('rate_limited', {values: {minutes: 1}});
    }
    const heard = deferred();
    function end(wasAnnounced) {
      if (ends.delete(end) && ends.size === 0) {
        watches.delete(userId);
      }
      heard.resolve(wasAnnounced);
    }
    watches.set(userId, ends.add(end));
    if (!connection) {
      end(false);
    }
    return {heard: heard.promise, end: () => end(false)};
  }

  return {
    /** Gives {heard, end}. `heard` becomes true at this user's next notification, or false if the watch ends first. */
    async watch(userId) {
      if (!stopped) {
        connection ??= connect();
        await connection.listening;
      }
      return addWatch(userId);
    },
    isStopped: () => stopped,
    stop() {
      stopped = true;
      connection?.close();
    },
  };
}
