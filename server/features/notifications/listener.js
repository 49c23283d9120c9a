import {Refusal} from '@sevabahi/rules/Refusal.js';
import {startPoller} from '../../jobs/poller.js';
import {MAX_RECIPIENT_COUNT, readNewRecipients} from './queries.js';

const MOST_WATCHES_EACH = 20;
const POLL_INTERVAL_MS = 250;

/**
 * Polls for new notifications, with one query however many people wait. NOTIFY is
 * not used, because PostgreSQL commits the transactions that send one serially.
 */
export function createListener(services) {
  const watches = new Map();
  let snapshot;
  let poller;
  let isStopped = false;

  async function wakeRecipients(context) {
    const {userIds, next} = await readNewRecipients(context, snapshot);
    snapshot = next;
    const isTruncated = userIds.length === MAX_RECIPIENT_COUNT;
    for (const userId of isTruncated ? watches.keys() : userIds) {
      watches.get(userId)?.forEach(end => end(true));
    }
  }

  async function startPolling() {
    const {next} = await readNewRecipients(services);
    if (!poller && !isStopped) {
      snapshot = next;
      poller = startPoller(services, 'wakeRecipients', {
        run: wakeRecipients,
        pollIntervalMs: POLL_INTERVAL_MS,
      });
    }
  }

  function addWatch(userId) {
    const ends = watches.get(userId) ?? new Set();
    if (ends.size >= MOST_WATCHES_EACH) {
      throw new Refusal('rate_limited', {values: {minutes: 1}});
    }
    let resolveHeard;
    const heard = new Promise(resolve => (resolveHeard = resolve));
    function end(wasAnnounced) {
      if (ends.delete(end) && ends.size === 0) {
        watches.delete(userId);
      }
      resolveHeard(wasAnnounced);
    }
    watches.set(userId, ends.add(end));
    if (isStopped) {
      end(false);
    }
    return {heard, end: () => end(false)};
  }

  return {
    /** Gives {heard, end}. `heard` becomes true at this user's next notification, or false if the watch ends first. */
    async watch(userId) {
      if (!poller && !isStopped) {
        await startPolling();
      }
      return addWatch(userId);
    },
    isStopped: () => isStopped,
    async stop() {
      isStopped = true;
      watches.forEach(ends => ends.forEach(end => end(false)));
      await poller?.stop();
    },
  };
}
