import axios, {AxiosError} from 'axios';

// The phone counts bytes as sent once its network buffer has them. A slow link then
// looks idle while the buffer drains, so that much more time is allowed.
const BUFFER_BYTES = 512 * 1024;
const SLOWEST_BYTES_PER_MS = 4;

/** Runs a transfer, and ends it only when it has stopped moving for the request's timeout. */
async function transferWhileMoving(files, config, {onProgress, ...transfer}) {
  const stalled = new AbortController();
  let timer;
  function allow(extraMs) {
    clearTimeout(timer);
    timer = setTimeout(() => stalled.abort(), config.timeout + extraMs);
  }
  allow(0);
  try {
    return await files.transfer({
      ...transfer,
      method: config.method.toUpperCase(),
      url: axios.getUri(config),
      // The file service writes the content type, with its multipart boundary.
      headers: config.headers.setContentType(false).toJSON(),
      signal: stalled.signal,
      onProgress(done, total) {
        const buffered = transfer.file ? Math.min(done, BUFFER_BYTES) : 0;
        allow(buffered / SLOWEST_BYTES_PER_MS);
        if (total > 0) {
          onProgress?.(done / total);
        }
      },
    });
  } catch (error) {
    throw error.refused
      ? error
      : new AxiosError(
          error.message,
          stalled.signal.aborted
            ? AxiosError.ETIMEDOUT
            : AxiosError.ERR_NETWORK,
          config,
        );
  } finally {
    clearTimeout(timer);
  }
}

/**
 * An axios adapter that moves a file through `services.files`, so that the call
 * passes through the client's interceptors like any other. It uploads a staged `file`
 * with its `fields`, or downloads one to `saveAs` and gives that as the data.
 */
export const fileAdapter = (files, transfer) => async config => {
  const {status, saved, text} = await transferWhileMoving(
    files,
    config,
    transfer,
  );
  const accepted = config.validateStatus(status);
  // A captive portal answers 200 with a page of its own.
  const isFile = accepted && transfer.saveAs && saved.mime !== 'text/html';
  const response = {config, status, data: isFile ? saved : await text()};
  if (!accepted) {
    throw new AxiosError(`Status ${status}`, undefined, config, null, response);
  }
  return response;
};
