import {setTimeout as sleep} from 'node:timers/promises';

const SWEEP_MS = 100;
const GRACE_MS = 10_000;

// A handler keeps running after its client disconnects, and still needs the database.
function awaitHandlersOnClose(app) {
  let runningCount = 0;
  const trackCalls = handler => async (request, reply) => {
    runningCount++;
    try {
      return await handler(request, reply);
    } finally {
      runningCount--;
    }
  };
  app.addHook('onRoute', route => {
    route.onRequest &&= trackCalls(route.onRequest);
    route.handler = trackCalls(route.handler);
  });
  app.addHook('onClose', async () => {
    const timeout = AbortSignal.timeout(GRACE_MS);
    while (runningCount > 0 && !timeout.aborted) {
      await sleep(SWEEP_MS);
    }
  });
}

/**
 * Lets requests under way finish when the server stops. Left alone, it would then
 * wait for every kept-alive connection to time out.
 */
export function drainOnClose(app) {
  awaitHandlersOnClose(app);
  app.addHook('preClose', async () => {
    const {server} = app;
    const sweep = setInterval(
      () => server.closeIdleConnections(),
      SWEEP_MS,
    ).unref();
    const deadline = setTimeout(
      () => server.closeAllConnections(),
      GRACE_MS,
    ).unref();
    server.once('close', () => {
      clearInterval(sweep);
      clearTimeout(deadline);
    });
  });
}
