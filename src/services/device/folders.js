import * as fs from '@dr.pogodin/react-native-fs';
import {newId} from '../../utils/newId';

// Staged files must outlive the cache. iOS moves this folder at each update, so only ids are stored.
export const stagingFolder = () => `${fs.DocumentDirectoryPath}/staged`;
export const stagedPath = id => `${stagingFolder()}/${id}`;

// On Android, only the cache folder can be shared with other apps.
export const downloadsFolder = () => `${fs.CachesDirectoryPath}/downloads`;

export const uriOf = path => `file://${encodeURI(path)}`;

/** `unlink` fails on what is already gone. */
export async function remove(path) {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}

/** A folder for one download, so that other apps see it under its own name. */
export async function newDownload(name) {
  const folder = `${downloadsFolder()}/${newId()}`;
  await fs.mkdir(folder);
  // The share library decodes a path twice, so % and # go as well.
  return {folder, path: `${folder}/${name.replace(/[\\/:*?"<>|%#]/g, '-')}`};
}
