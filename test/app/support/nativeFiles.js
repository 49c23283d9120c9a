// The native halves of the two file libraries, on a real folder and real HTTP. They
// answer as the libraries' Android and iOS sources do; the libraries' own JavaScript runs on top.
import * as fs from 'node:fs';
import {join} from 'node:path';

export const nativeFs = folders => ({
  getConstants: () => ({
    DocumentDirectoryPath: folders.documents,
    CachesDirectoryPath: folders.caches,
  }),
  exists: async path => fs.existsSync(path),
  mkdir: async path => void fs.mkdirSync(path, {recursive: true}),
  moveFile: async (from, to) => fs.renameSync(from, to),
  // Like the real one, it fails on a path that is not there.
  unlink: async path => fs.rmSync(path, {recursive: true}),
  stat: async path => ({size: fs.statSync(path).size}),
  readDir: async path =>
    fs.readdirSync(path).map(name => ({name, path: join(path, name)})),
  readFile: async path => fs.readFileSync(path, 'base64'),
  read: async (path, length, position) =>
    fs.readFileSync(path).toString('base64', position, position + length),
  writeFile: async (path, base64) => fs.writeFileSync(path, base64, 'base64'),
});

/** Names go in unescaped, and a missing file as 0 bytes. */
function multipartOf(parts, boundary) {
  const pieces = parts.flatMap(({name, filename, data}) => {
    const path = filename && data.replace('ReactNativeBlobUtil-file://', '');
    const head = filename
      ? `; filename="${filename}"\r\nContent-Type: application/octet-stream`
      : '\r\nContent-Type: text/plain';
    const content = path && fs.existsSync(path) ? fs.readFileSync(path) : '';
    return [
      `--${boundary}\r\nContent-Disposition: form-data; name="${name}"${head}\r\n\r\n`,
      filename ? content : data,
      '\r\n',
    ];
  });
  return Buffer.concat(
    [...pieces, `--${boundary}--\r\n`].map(piece => Buffer.from(piece)),
  );
}

/** `reportSent` has it report progress on the latest upload. */
export function nativeBlobUtil(folders, emit, platform) {
  const tasks = new Map();
  const report = (event, taskId, written, total) =>
    emit(event, {taskId, written: String(written), total: String(total)});

  async function fetchBlob({path}, taskId, method, url, headers, body, done) {
    tasks.set(taskId, new AbortController());
    try {
      const {signal} = tasks.get(taskId);
      const response = await fetch(url, {method, headers, body, signal});
      const content = Buffer.from(await response.arrayBuffer());
      fs.writeFileSync(path, content);
      report(
        'ReactNativeBlobUtilProgress',
        taskId,
        content.length,
        content.length,
      );
      // Any status is a success here, and only Android names the headers.
      done(null, 'path', path, {
        status: response.status,
        ...(platform === 'android' && {
          headers: {'Content-Type': response.headers.get('content-type')},
        }),
      });
    } catch (error) {
      done(error.message, null, null);
    }
  }
  return {
    getConstants: () => ({
      DocumentDir: folders.documents,
      CacheDir: folders.caches,
    }),
    addListener() {},
    removeListeners() {},
    enableProgressReport() {},
    enableUploadProgressReport() {},
    fetchBlob,
    fetchBlobForm(options, taskId, method, url, headers, parts, done) {
      const type = `multipart/form-data; boundary=${taskId}`;
      fetchBlob(
        options,
        taskId,
        method,
        url,
        {...headers, 'content-type': type},
        multipartOf(parts, taskId),
        done,
      );
    },
    cancelRequest: jest.fn(taskId => tasks.get(taskId).abort()),
    reportSent: (written, total) =>
      report(
        'ReactNativeBlobUtilProgress-upload',
        [...tasks.keys()].at(-1),
        written,
        total,
      ),
  };
}
