import {weakMapMemoize} from '@reduxjs/toolkit';
import {readKept} from '../slices/cache';

export const CACHE_PREFIX = 'sevabahi.cache.';

// Raise this when a screen starts to rely on a field that older kept reads lack. They are then dropped.
const FORMAT = 1;

// Android fails to read a row of about 2 MB, and a character takes up to three bytes.
const MOST_ROW_CHARACTERS = 300_000;

// Memoized, since an entry with one more page has the same rows for the earlier ones.
const serializeRow = weakMapMemoize((part, field, key, ownerId, asOf, index) =>
  JSON.stringify({format: FORMAT, key, ownerId, asOf, index, [field]: part}),
);

/** A record takes one row, and a list one for each page. */
const rowsOfEntry = weakMapMemoize(({key, ownerId, asOf, data}) => {
  const field = data.pages ? 'page' : 'record';
  return (data.pages ?? [data])
    .map((part, index) => [
      `${key} ${index}`,
      serializeRow(part, field, key, ownerId, asOf, index),
    ])
    .filter(([, text]) => text.length <= MOST_ROW_CHARACTERS);
});

// Nothing here is the only copy, so a damaged row counts as read, and the next write removes it.
function parseRow(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** The app may have ended between two rows, so a list keeps only the pages that were read together. */
function pagesFrom(first, rows) {
  return rows
    .filter(({key, asOf}) => key === first.key && asOf === first.asOf)
    .sort((a, b) => a.index - b.index)
    .filter(({index}, place) => index === place)
    .map(({page}) => page);
}

export const readCache =
  () =>
  (dispatch, getState, {cacheRows}) =>
    cacheRows.read(parseRow, values => {
      const rows = values.filter(row => row?.format === FORMAT);
      for (const row of rows.filter(({index}) => index === 0)) {
        const data = row.record ?? {pages: pagesFrom(row, rows)};
        dispatch(readKept({...row, data}));
      }
    });

export const writeCache =
  () =>
  (dispatch, getState, {cacheRows}) =>
    cacheRows.write(
      () =>
        new Map(
          Object.values(getState().cache).flatMap(entry => rowsOfEntry(entry)),
        ),
    );
