import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {fileURLToPath} from 'node:url';

const MAIN = fileURLToPath(new URL('../server/main.js', import.meta.url));

/**
 * Starts the production server on loopback, on a free port unless `PORT` is given.
 * `onLogLine` receives each line of its log. `stop` returns its exit code.
 */
export async function startServerProcess(environment, {onLogLine} = {}) {
  const child = spawn(process.execPath, [MAIN], {
    env: {
      ...process.env,
      PORT: '0',
      PROCESSES: '1',
      ...environment,
      HOST: '127.0.0.1',
      // The URL is read from a line of level "info".
      LOG_LEVEL: environment.LOG_LEVEL === 'debug' ? 'debug' : 'info',
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'close');
  async function stop(signal = 'SIGTERM') {
    child.kill(signal);
    return (await exited)[0];
  }
  if (onLogLine) {
    createInterface({input: child.stdout}).on('line', onLogLine);
  }
  const lines = createInterface({input: child.stdout});
  for await (const line of lines) {
    const url = /listening at ([^"]+)/.exec(line)?.[1];
    if (url) {
      lines.close();
      // The log must keep flowing, or the server would stall on a full pipe.
      child.stdout.resume();
      return {url, pid: child.pid, stop};
    }
  }
  throw new Error('The server ended before it listened');
}
