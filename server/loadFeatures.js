import {existsSync, readdirSync} from 'node:fs';

const FEATURES = new URL('features/', import.meta.url);

/** The default export of `fileName` in each feature folder that has one. */
export async function loadFeatures(fileName) {
  const files = readdirSync(FEATURES)
    .sort()
    .map(feature => new URL(`${feature}/${fileName}`, FEATURES))
    .filter(existsSync);
  const modules = await Promise.all(files.map(file => import(file.href)));
  return modules.map(module => module.default);
}
