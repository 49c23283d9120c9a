import {build, createServer, mergeConfig, preview} from 'vite';
import {isAirplaneMode} from './airplaneMode.js';
import {viteConfig} from './viteConfig.js';

/** Gives the page its sample logins and the latest messages, and works its airplane-mode switch. */
function panelData({sms, logins}) {
  const add = ({middlewares}) => {
    middlewares.use('/api/', (request, response, next) =>
      isAirplaneMode(request.headers.cookie) ? response.destroy() : next(),
    );
    middlewares.use('/panel-data', (request, response) => {
      response.setHeader('content-type', 'application/json');
      response.end(
        JSON.stringify({logins, messages: sms.messages.slice(-5).reverse()}),
      );
    });
  };
  return {
    name: 'panel-data',
    configureServer: add,
    configurePreviewServer: add,
  };
}

export const buildPreview = (outDir, mode = 'development') =>
  build(mergeConfig(viteConfig(mode), {build: {outDir}}));

/** Serves the app in a browser: from source, or from a `buildPreview` in `builtIn`. */
export async function servePreview({serverUrl, port = 0, builtIn, ...panel}) {
  const listening = {
    host: '127.0.0.1',
    port,
    proxy: {
      '/api/': {target: serverUrl, rewrite: path => path.slice('/api'.length)},
    },
  };
  const config = mergeConfig(viteConfig('development'), {
    plugins: [panelData(panel)],
    server: listening,
    preview: listening,
    build: {outDir: builtIn},
  });
  const server = builtIn
    ? await preview({...config, logLevel: 'silent'})
    : await (await createServer(config)).listen();
  return {url: server.resolvedUrls.local[0], close: () => server.close()};
}
