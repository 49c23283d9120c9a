import {MINUTE_MS} from '@sevabahi/rules/dates.js';
import {
  choice,
  flag,
  form,
  text,
  wholeNumber,
} from '@sevabahi/rules/forms/fields.js';
import {reasonForm} from '@sevabahi/rules/forms/records.js';
import {IMPORT_KINDS} from '@sevabahi/rules/imports.js';
import {listQuery} from '../../db/paging.js';
import {confirmImport, importFile, reverseBatch} from './actions.js';
import {sendErrorRows, sendTemplate} from './csvFiles.js';
import {listErrorRows} from './errorRows.js';
import {
  describeColumns,
  findImport,
  listImports,
  readImport,
} from './queries.js';
import {readUpload} from './upload.js';

const MOST_ERRORS_IN_AN_ANSWER = 10_000;

const access = ['admin'];
const rateLimit = {name: 'imports', most: 600, windowMs: 10 * MINUTE_MS};
const errorLimit = wholeNumber(0, MOST_ERRORS_IN_AN_ANSWER);
const kindParam = form({kind: choice(IMPORT_KINDS).required()});

function answer(reply, outcome) {
  reply.code(outcome.jobId ? 202 : 200);
  return outcome;
}

export default [
  {
    route: 'POST /admin/legacy-import',
    access,
    rateLimit,
    query: form({
      kind: choice(IMPORT_KINDS),
      preview: flag(),
      background: flag(),
      fileName: text(255),
      errorLimit,
    }),
    async handle(context, {query, request, reply}) {
      const {fileName, chunks} = await readUpload(request);
      const options = {
        ...query,
        kind: query.kind ?? 'events',
        fileName: query.fileName ?? fileName,
        errorLimit: query.errorLimit ?? MOST_ERRORS_IN_AN_ANSWER,
      };
      return answer(reply, await importFile(context, options, chunks));
    },
  },
  {
    route: 'GET /admin/import-kinds/:kind',
    access,
    params: kindParam,
    handle: (context, {params}) => describeColumns(params.kind),
  },
  {
    route: 'GET /admin/import-kinds/:kind/template.csv',
    access,
    params: kindParam,
    handle: (context, {params, reply}) => sendTemplate(reply, params.kind),
  },
  {
    route: 'GET /admin/imports',
    access,
    query: listQuery(),
    handle: (context, {query}) => listImports(context, query),
  },
  {
    route: 'GET /admin/imports/:id',
    access,
    query: form({errorLimit}),
    handle: (context, {params, query}) =>
      readImport(context, params.id, query.errorLimit),
  },
  {
    route: 'GET /admin/imports/:id/errors',
    access,
    query: listQuery(),
    handle: async (context, {params, query}) =>
      listErrorRows(context, await findImport(context, params.id), query),
  },
  {
    route: 'GET /admin/imports/:id/errors.csv',
    access,
    rateLimit,
    handle: async (context, {params, reply}) =>
      sendErrorRows(context, reply, await findImport(context, params.id)),
  },
  {
    route: 'POST /admin/imports/:id/confirm',
    access,
    rateLimit,
    handle: async (context, {params, reply}) =>
      answer(reply, await confirmImport(context, params.id)),
  },
  {
    route: 'POST /admin/imports/:id/reverse',
    access,
    rateLimit,
    body: reasonForm,
    handle: async (context, {params, body, reply}) =>
      answer(reply, await reverseBatch(context, params.id, body)),
  },
];
