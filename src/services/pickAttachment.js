import {judgeFile, SIGNATURE_BYTES} from '@sevabahi/rules/attachments.js';

/** Picks a file and holds it to the server's rule. Gives {id, name, mime, sizeBytes}, or null when the user backs out. */
export async function pickAttachment(files, source) {
  const file = await files.pick(source);
  if (!file) {
    return null;
  }
  try {
    const length = Math.min(file.sizeBytes, SIGNATURE_BYTES);
    const start = length > 0 ? await files.readStart(file.id, length) : '';
    return {id: file.id, ...judgeFile({...file, start})};
  } catch (error) {
    await files.discard(file.id);
    throw error;
  }
}
