import {buildApp} from './app.js';
import {startWorker} from './jobs/worker.js';

/** Listens and works the job queue. `stop` lets requests and jobs under way finish. */
export async function serve(services) {
  const app = await buildApp(services);
  const worker = await startWorker(services);
  const {host, port} = services.settings;
  const url = await app.listen({host, port});
  return {
    url,
    async stop() {
      await Promise.all([app.close(), worker.stop()]);
      await services.db.close();
    },
  };
}

/** Stops once, on the first of Ctrl-C or a service manager's request. */
export function stopOnSignal(stop) {
  let stopping;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      stopping ??= stop().then(() => process.exit(0));
    });
  }
}
