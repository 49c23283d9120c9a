import {
  IMPORT_LIMIT_BYTES,
  IMPORT_LIMIT_MB,
  IMPORT_LIMIT_ROWS,
} from '@sevabahi/rules/imports.js';
import {Refusal} from '@sevabahi/rules/Refusal.js';
import {sql, valuesOf} from '../../db/sql.js';
import {KINDS} from './kinds/index.js';
import {findHeader} from './reader/header.js';
import {readRows} from './reader/rows.js';

const PIECE_BYTES = 64 * 1024;

export const tooLarge = () =>
  new Refusal('import_too_large', {values: {max: IMPORT_LIMIT_MB}});

/** Regroups a stream's chunks into pieces of one size, and a shorter last one. */
async function* inPieces(chunks) {
  let held = Buffer.alloc(0);
  let size = 0;
  for await (const chunk of chunks) {
    size += chunk.length;
    if (size > IMPORT_LIMIT_BYTES) {
      throw tooLarge();
    }
    held = Buffer.concat([held, chunk]);
    for (; held.length >= PIECE_BYTES; held = held.subarray(PIECE_BYTES)) {
      yield held.subarray(0, PIECE_BYTES);
    }
  }
  yield held;
}

function decode(decoder, piece) {
  try {
    return decoder.decode(piece, {stream: piece.length === PIECE_BYTES});
  } catch {
    throw new Refusal('import_not_utf8');
  }
}

async function* readPieces({db}, {id, sizeBytes}, onRead) {
  for (let place = 0, done = 0; done < sizeBytes; place++) {
    const piece = await db.value(
      sql`select bytes from import_pieces where import_id = ${id} and place = ${place}`,
    );
    if (!piece) {
      throw new Refusal('import_file_gone');
    }
    await onRead?.(done);
    done += piece.length;
    yield piece;
  }
}

const mostRowsOf = ({kind}) => KINDS[kind].mostRows ?? IMPORT_LIMIT_ROWS;

/** The stored file's rows, a piece at a time. `onRead(bytes)` hears how far it has come. */
export const rowsOf = (context, upload, onRead) =>
  readRows(
    readPieces(context, upload, onRead),
    upload.header,
    mostRowsOf(upload),
  );

export const dropImport = ({db}, id) =>
  db.run(
    sql`delete from imports where id = ${id} and state in ('received', 'previewed')`,
  );

async function storePieces(context, upload, chunks) {
  const decoder = new TextDecoder('utf-8', {fatal: true});
  let place = 0;
  let lineEnds = 0;
  for await (const piece of inPieces(chunks)) {
    const text = decode(decoder, piece);
    const bytes = Buffer.from(text);
    upload.header ??= findHeader(bytes, KINDS[upload.kind].columns);
    upload.sizeBytes += bytes.length;
    lineEnds += text.match(/[\r\n]+/g)?.length ?? 0;
    await context.db.run(
      sql`insert into import_pieces values (${upload.id}, ${place++}, ${bytes})`,
    );
  }
  // A cell can hold line ends too, so only reading the file tells whether it has too many rows.
  if (lineEnds > mostRowsOf(upload)) {
    const rows = rowsOf(context, upload);
    while (!(await rows.next()).done) {
      // Reading refuses past the limit.
    }
  }
}

/** Stores a file as it arrives, or refuses one that cannot be read at all. */
export async function storeFile(context, {kind, fileName}, chunks) {
  const {db, actor, now} = context;
  const upload = await db.one(sql`
    insert into imports ${valuesOf({kind, fileName, createdBy: actor.id, createdAt: now})}
    returning id, kind, size_bytes`);
  try {
    await storePieces(context, upload, chunks);
  } catch (error) {
    await dropImport(context, upload.id);
    throw error;
  }
  await db.run(
    sql`update imports set header = ${upload.header}, size_bytes = ${upload.sizeBytes} where id = ${upload.id}`,
  );
  return upload;
}
