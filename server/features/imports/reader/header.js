import {Refusal} from '@sevabahi/rules/Refusal.js';
import {CsvError, parse} from 'csv-parse/sync';
import {quoted} from './RowProblem.js';
import {plainName, tidyCell} from './text.js';

const SEPARATORS = [',', ';', '\t'];
const MOST_TITLE_ROWS = 100;
const MOST_COLUMNS = 200;

/** The columns that a file of error rows adds. They are passed over, so that it can be mended and sent. */
export const ERROR_COLUMNS = ['Error row', 'Error reason'];

export const CSV_OPTIONS = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  // With `trim`, a quote inside a cell is text, and one that closes too early is still an error.
  relax_quotes: true,
  trim: true,
  skip_empty_lines: true,
  max_record_size: 32 * 1024,
  // The size limit counts no separators, so they need a limit of their own.
  ignore_last_delimiters: 20_000,
};

/** As a spreadsheet counts: empty rows too, and a cell's own line breaks not. */
export const rowNumber = info => info.records + info.empty_lines;

function firstRows(bytes, separator) {
  const rows = [];
  let before = {bytes: 0, rows: 0};
  try {
    parse(bytes, {
      ...CSV_OPTIONS,
      delimiter: separator,
      // A title may use quotation marks as it likes.
      rtrim: false,
      to: MOST_TITLE_ROWS,
      on_record(cells, info) {
        rows.push({separator, titles: cells.map(tidyCell), before});
        // Excel hides a line that names the separator.
        before = {
          bytes: info.bytes,
          rows: rowNumber(info) - /^sep=/i.test(rows[0].titles[0]),
        };
      },
    });
  } catch (error) {
    // The wrong separator, or the end of these bytes, can fall inside quotes.
    if (!(error instanceof CsvError)) {
      throw error;
    }
  }
  return rows;
}

function placeColumns(row, columns) {
  const names = row.titles.map(plainName);
  const places = {};
  const missing = [];
  for (const [name, {inHeader, aliases}] of Object.entries(columns)) {
    const found = [name, ...aliases]
      .map(plainName)
      .find(title => names.includes(title));
    if (found) {
      places[name] = names.indexOf(found);
    } else if (inHeader) {
      missing.push(name);
    }
  }
  return {...row, names, places, missing};
}

function otherColumns({titles, names, places}) {
  const taken = Object.values(places);
  const passedOver = ERROR_COLUMNS.map(plainName);
  return titles
    .slice(0, titles.findLastIndex(Boolean) + 1)
    .map((title, place) => ({
      title: quoted(title || `Column ${place + 1}`),
      place,
    }))
    .filter(
      ({place}) => !taken.includes(place) && !passedOver.includes(names[place]),
    );
}

/**
 * Finds, in a file's first bytes, the first row that holds the required columns
 * and the separator that splits it so. Gives its `titles`, the `places` of the
 * known columns, the `others`, and the bytes and rows `before` it.
 */
export function findHeader(bytes, columns) {
  const [header] = SEPARATORS.flatMap(separator => firstRows(bytes, separator))
    .map(row => placeColumns(row, columns))
    .sort(
      (a, b) =>
        a.missing.length - b.missing.length ||
        a.before.bytes - b.before.bytes ||
        b.titles.length - a.titles.length,
    );
  if (!header) {
    throw new Refusal('import_no_rows');
  }
  const {separator, titles, names, places, missing, before} = header;
  if (missing.length > 0) {
    throw new Refusal('import_missing_columns', {
      values: {columns: missing.join(', ')},
    });
  }
  if (titles.findLastIndex(Boolean) >= MOST_COLUMNS) {
    throw new Refusal('import_too_many_columns', {values: {max: MOST_COLUMNS}});
  }
  const twice = names.findIndex(
    (name, place) => name && names.indexOf(name) < place,
  );
  if (twice >= 0) {
    throw new Refusal('import_column_twice', {
      values: {column: quoted(titles[twice])},
    });
  }
  return {
    separator,
    titles: titles.map(quoted),
    places,
    others: otherColumns(header),
    before,
  };
}
