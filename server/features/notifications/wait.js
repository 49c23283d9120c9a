import {HOLD_MS} from '@sevabahi/rules/notifications.js';
import {createContext} from '../../context.js';
import {authenticate} from '../accounts/sessions.js';
import {readNewNotifications} from './queries.js';

/** The session may have ended while the call was held. */
const checkSessionAgain = (context, {headers}) =>
  authenticate(createContext(context), headers.authorization.split(' ')[1], {
    background: true,
  });

/** Answers with what is new since `after`: at once if there is any, else when some arrives or the hold is over. */
export async function waitForNotifications(context, {query, request, reply}) {
  if (!query.after) {
    return readNewNotifications(context);
  }
  const listener = request.server.notificationListener;
  // Watching starts before reading, so that nothing slips between the two.
  const watch = await listener.watch(context.actor.id);
  const timer = setTimeout(watch.end, HOLD_MS);
  reply.raw.once('close', watch.end);
  try {
    const found = await readNewNotifications(context, query.after);
    if (found.items.length > 0 || !(await watch.heard)) {
      return found;
    }
    await checkSessionAgain(context, request);
    return await readNewNotifications(context, found.next);
  } finally {
    clearTimeout(timer);
    watch.end();
    if (listener.isStopped()) {
      // Kept alive, the connection would hold up the server's stop.
      reply.header('connection', 'close');
    }
  }
}
