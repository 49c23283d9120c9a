import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';

/** The text of every .js file under these folders. */
export const sourceOf = (...folders) =>
  folders
    .flatMap(folder =>
      readdirSync(folder, {recursive: true}).map(file => join(folder, file)),
    )
    .filter(file => file.endsWith('.js') && !file.includes('node_modules'))
    .map(file => readFileSync(file, 'utf8'))
    .join('\n');

export const matchesIn = (source, pattern) => [
  ...new Set([...source.matchAll(pattern)].map(match => match[1])),
];
