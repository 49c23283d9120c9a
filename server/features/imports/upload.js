import {IMPORT_LIMIT_BYTES} from '@sevabahi/rules/imports.js';
import {Refusal} from '@sevabahi/rules/Refusal.js';
import {storable} from './reader/RowProblem.js';
import {tooLarge} from './storedFile.js';

const MULTIPART_MARGIN_BYTES = 16 * 1024;

const noFile = () => new Refusal('import_no_file');

async function* chunksOf(stream) {
  try {
    yield* stream.iterator({destroyOnReturn: false});
  } catch {
    throw noFile();
  } finally {
    // A sender that is cut off mid-file never reads the refusal.
    stream.resume();
  }
}

/** The {fileName, chunks} of a text/csv body or a multipart file. */
export async function readUpload(request) {
  const isMultipart = request.isMultipart();
  if (
    request.headers['content-length'] >
    IMPORT_LIMIT_BYTES + (isMultipart ? MULTIPART_MARGIN_BYTES : 0)
  ) {
    throw tooLarge();
  }
  if (/^text\/csv\b/i.test(request.headers['content-type'])) {
    return {chunks: chunksOf(request.raw)};
  }
  // One byte over, so that a file cut short at the limit is seen to be too large.
  const part =
    isMultipart &&
    (await request
      .file({limits: {fileSize: IMPORT_LIMIT_BYTES + 1}})
      .catch(() => null));
  if (!part) {
    throw noFile();
  }
  return {
    fileName: part.filename ? storable(part.filename.slice(0, 255)) : undefined,
    chunks: chunksOf(part.file),
  };
}
