import * as fs from '@dr.pogodin/react-native-fs';
import BlobUtil from 'react-native-blob-util';
import {fileFailure} from '../fileFailure';
import {newDownload, remove, stagedPath, uriOf} from './folders';

// Longer than the caller will ever wait, so that its `signal` decides.
const NATIVE_TIMEOUT_MS = 600_000;

// The library writes a file name into the request unescaped, so it gets the id.
const partsOf = (file, fields) => [
  ...Object.entries(fields).map(([name, data]) => ({name, data})),
  {name: 'file', filename: file.id, data: BlobUtil.wrap(stagedPath(file.id))},
];

// iOS can answer without the headers. Its viewer and share sheet go by the name's ending.
const mimeIn = (headers = {}) =>
  Object.entries(headers)
    .find(([name]) => name.toLowerCase() === 'content-type')?.[1]
    .split(';')[0];

export async function transfer({
  method,
  url,
  headers,
  file,
  fields = {},
  saveAs = 'answer',
  signal,
  onProgress,
}) {
  // Android would send a missing file as 0 bytes.
  if (file && !(await fs.exists(stagedPath(file.id)))) {
    throw fileFailure('file_gone');
  }
  // Every answer goes to a file: on Android one kept in memory can arrive without its status.
  const {folder, path} = await newDownload(saveAs).catch(() =>
    Promise.reject(fileFailure('file_failed')),
  );
  const task = BlobUtil.config({path, timeout: NATIVE_TIMEOUT_MS}).fetch(
    method,
    url,
    headers,
    file && partsOf(file, fields),
  );
  task[file ? 'uploadProgress' : 'progress'](onProgress);
  signal.addEventListener('abort', () => task.cancel());
  try {
    const answer = (await task).info();
    return {
      status: answer.status,
      saved: {uri: uriOf(path), name: saveAs, mime: mimeIn(answer.headers)},
      text: () => fs.readFile(path, 'utf8').finally(() => remove(folder)),
    };
  } catch (error) {
    await remove(folder);
    throw error;
  }
}
