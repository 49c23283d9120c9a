import {AppState} from 'react-native';

const POLL_MS = 10_000;

/** The local Notifier. It reads the list on launch, on foreground and periodically, and leaves showing to the app. */
export function createPollingNotifier() {
  const handlers = new Set();
  return {
    register({request}) {
      const registration = new AbortController();
      let knownIds;
      async function poll() {
        const {signal} = registration;
        const list = await request({url: '/notifications', signal}).catch(
          () => null,
        );
        if (!list) {
          return;
        }
        // What was there at launch is on the bell already.
        knownIds ??= new Set(list.items.map(({id}) => id));
        const fresh = list.items.filter(
          ({id, read}) => !read && !knownIds.has(id),
        );
        for (const notification of fresh.reverse()) {
          knownIds.add(notification.id);
          handlers.forEach(handler => handler({notification}));
        }
      }
      poll();
      const timer = setInterval(poll, POLL_MS);
      const foreground = AppState.addEventListener(
        'change',
        state => state === 'active' && poll(),
      );
      return () => {
        registration.abort();
        clearInterval(timer);
        foreground.remove();
      };
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}
