import {createListener} from './listener.js';

export default function addListener(app, services) {
  const listener = createListener(services);
  app.decorate('notificationListener', listener);
  // Closing waits for the calls under way, so the held ones are answered first.
  app.addHook('preClose', async () => listener.stop());
}
