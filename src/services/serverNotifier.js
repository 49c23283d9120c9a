import {HOLD_MS} from '@sevabahi/rules/notifications.js';

const ANSWER_TIMEOUT_MS = HOLD_MS + 15_000;
const FIRST_PAUSE_MS = 1000;
const LONGEST_PAUSE_MS = 30_000;

/** Longer after each failure, and uneven, so that phones don't all return to a restarted server together. */
function pauseAfter(failures, signal) {
  const ms = Math.min(FIRST_PAUSE_MS * 2 ** failures, LONGEST_PAUSE_MS);
  return new Promise(resolve => {
    const timer = setTimeout(resolve, ms * (1 - Math.random() / 2));
    signal.addEventListener('abort', () => {
      clearTimeout(timer);
      resolve();
    });
  });
}

/** Keeps one call held at the server. Each carries on from the last answer that arrived. */
function holdConnection(request, deliver) {
  let attempt;
  let stopped = false;
  async function listen() {
    let after;
    let failures = 0;
    while (!stopped) {
      attempt = new AbortController();
      const {signal} = attempt;
      try {
        const {items, next} = await request({
          url: '/notifications/wait',
          params: {after},
          timeout: ANSWER_TIMEOUT_MS,
          signal,
        });
        after = next;
        failures = 0;
        for (const notification of items) {
          if (!stopped) {
            await deliver(notification);
          }
        }
      } catch ({code}) {
        stopped ||= code === 'session_expired';
        if (!stopped && !signal.aborted) {
          await pauseAfter(failures++, signal);
        }
      }
    }
  }
  listen();
  return {
    renew: () => attempt.abort(),
    stop() {
      stopped = true;
      attempt.abort();
    },
  };
}

/**
 * The Notifier of a release: it hears from our own server, and shows each
 * notification in the phone's `tray`. `onReturn(renew)` says when the app or the
 * network is back, since a held call may have died unnoticed meanwhile.
 */
export function createServerNotifier({tray, onReturn}) {
  const handlers = new Set();
  const tell = message => handlers.forEach(handler => handler(message));
  return {
    register({request, describe, channelName}) {
      const closeTray = tray.open({
        channelName,
        onTap: notification => tell({notification, shown: true, tapped: true}),
      });
      const connection = holdConnection(request, async notification =>
        tell({
          notification,
          shown: await tray.show(notification, describe(notification)),
        }),
      );
      const unsubscribe = onReturn(connection.renew);
      return () => {
        unsubscribe();
        connection.stop();
        closeTray();
      };
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}
