import {readdirSync} from 'node:fs';

const files = readdirSync(new URL('.', import.meta.url)).filter(
  file => !['index.js', 'reach.js'].includes(file),
);
const tables = await Promise.all(files.map(file => import(`./${file}`)));

/**
 * Every route → {allow, request}. `allow` is from reach.js. `request(cast)` (cast.js)
 * sets up a record of the employee `subject` and gives a valid {url, body, headers} for it;
 * `url` defaults to the route's own. The access test and the bad-input test both read this.
 */
export const ROUTE_CASES = Object.assign(
  {},
  ...tables.map(table => table.default),
);

export async function buildRequest(route, cast) {
  const [method, url] = route.split(' ');
  return {method, url, ...(await ROUTE_CASES[route].request?.(cast))};
}
