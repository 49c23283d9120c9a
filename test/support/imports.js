import {readFileSync} from 'node:fs';
import {fileURLToPath} from 'node:url';
import {IMPORT_KINDS} from '@sevabahi/rules/imports.js';

export const CSV_TYPE = {'content-type': 'text/csv'};

export const samplePath = kind =>
  fileURLToPath(
    new URL(
      `../../dev/samples/files/${IMPORT_KINDS.indexOf(kind) + 1}-${kind}.csv`,
      import.meta.url,
    ),
  );

export const sampleFile = kind => readFileSync(samplePath(kind), 'utf8');

const request = (file, query) => [
  `/admin/legacy-import?${new URLSearchParams(query)}`,
  Array.isArray(file) ? file.join('\n') : file,
  CSV_TYPE,
];

/** `file` is text, bytes or a list of lines. */
export const importCsv = (admin, file, query) =>
  admin.post(...request(file, query));

export const tryImport = (admin, file, query) =>
  admin.send('POST', ...request(file, query));

/** An import's outcome in short: each error as "row code". */
export const summary = ({saved, duplicates, errors}) => ({
  saved,
  duplicates,
  errors: errors.map(({row, code}) => `${row} ${code}`),
});

export const eventsOf = async (admin, {id}) =>
  (await admin.get(`/employees/${id}/service-events?limit=200`)).items;
