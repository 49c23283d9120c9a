const SWEEP_MS = 100;
const GRACE_MS = 10_000;

/**
 * Lets requests under way finish when the server stops. Left alone, it would then
 * wait for every kept-alive connection to time out.
 */
export function drainOnClose(app) {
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
