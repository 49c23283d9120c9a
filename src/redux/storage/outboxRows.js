import {outboxRead, outboxWritten, stagedFilesOf} from '../slices/outbox';

export const OUTBOX_PREFIX = 'sevabahi.outbox.';

// Phones keep these rows across updates. A new format must go on reading this one.
const FORMAT = 1;

const rowsOf = ({items, files}) =>
  new Map(
    items.map(item => [
      item.id,
      JSON.stringify({format: FORMAT, item, files: stagedFilesOf(item, files)}),
    ]),
  );

function parseRow(text) {
  const {format, item, files} = JSON.parse(text);
  if (format !== FORMAT || !item.id || !Array.isArray(files)) {
    throw new Error(`Not an outbox row of format ${FORMAT}`);
  }
  return {item, files};
}

/** Adds to the outbox whatever of it is on disk and has not been read yet. */
export const readOutbox =
  () =>
  (dispatch, getState, {outboxRows}) =>
    outboxRows.read(parseRow, (rows, complete) =>
      dispatch(outboxRead({rows, complete})),
    );

/** Gives true once the whole outbox is on disk, or false when the phone would not store it. */
export const writeOutbox =
  () =>
  async (dispatch, getState, {outboxRows}) => {
    const written = await outboxRows.write(() => rowsOf(getState().outbox));
    if (written === getState().outbox.writeFailed) {
      dispatch(outboxWritten(written));
    }
    return written;
  };
