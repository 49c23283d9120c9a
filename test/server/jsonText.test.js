import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import fc from 'fast-check';
import {buildJsonObject} from '../../server/db/jsonText.js';
import {
  presentJsonPage,
  readPage,
  selectJsonPage,
} from '../../server/db/paging.js';
import {sql} from '../../server/db/sql.js';
import {anyDate} from '../support/properties.js';
import {startTestServer} from '../support/testServer.js';

const {db, stop} = await startTestServer();
after(stop);

const anyText = fc.string({
  unit: fc.constantFrom(...'"\\\'{}[],: \n\ta$1छु😀'),
});

const ROWS = fc.sample(
  fc.record({
    id: fc.uuid(),
    from_date: anyDate(),
    full_name: fc.option(anyText),
    is_read: fc.boolean(),
    balance: fc.integer({min: -900, max: 900}).map(halves => halves / 2),
    created_at: fc.date({
      min: new Date('1990-01-01'),
      max: new Date('2060-01-01'),
      noInvalidDate: true,
    }),
    details: fc.record({reason: anyText, days: fc.nat()}),
  }),
  {seed: 1972, numRuns: 60},
);

const SELECT_ROWS = sql`
  select * from json_to_recordset(${JSON.stringify(ROWS)}) as r (id uuid, from_date date, full_name text,
    is_read boolean, balance numeric(6, 1), created_at timestamptz, details jsonb)`;

const ROW_JSON = buildJsonObject({
  id: 'quoted',
  fromDate: 'quoted',
  fullName: 'escaped',
  isRead: 'literal',
  balance: 'decimal',
  createdAt: 'instant',
  details: 'literal',
});

const parseJsonPage = async (...parameters) =>
  JSON.parse(presentJsonPage(await db.one(selectJsonPage(...parameters))).text);

/** Follows the cursors of `readOnePage(after)`, and returns each page's items. */
async function readAllPages(readOnePage) {
  const pages = [await readOnePage()];
  while (pages.at(-1).next) {
    pages.push(await readOnePage(pages.at(-1).next));
  }
  return pages.map(({items}) => items);
}

for (const descending of [false, true]) {
  test(`selectJsonPage gives the pages of readPage, descending=${descending}`, async () => {
    const page = {by: ['createdAt', 'id'], descending, limit: 20};
    const expected = await readAllPages(after =>
      readPage(db, SELECT_ROWS, {...page, after}),
    );
    assert.equal(expected.length, 3);
    assert.deepEqual(
      await readAllPages(after =>
        parseJsonPage(SELECT_ROWS, ROW_JSON, {...page, after}),
      ),
      JSON.parse(JSON.stringify(expected)),
    );
  });
}

test('selectJsonPage accepts a cursor in the format of readPage', async () => {
  const page = {by: ['createdAt', 'id'], limit: 20};
  page.after = (await readPage(db, SELECT_ROWS, page)).next;
  const expected = await readPage(db, SELECT_ROWS, page);
  const {items} = await parseJsonPage(SELECT_ROWS, ROW_JSON, page);
  assert.deepEqual(items, JSON.parse(JSON.stringify(expected.items)));
});

test('a page without rows has an empty list and no cursor', async () => {
  assert.deepEqual(
    await parseJsonPage(sql`${SELECT_ROWS} where false`, ROW_JSON, {
      by: ['id'],
      limit: 20,
    }),
    {items: [], next: null},
  );
});

test('the members of mergedField are added to each item', async () => {
  const {items} = await parseJsonPage(
    SELECT_ROWS,
    buildJsonObject({id: 'quoted'}, 'details'),
    {by: ['id'], limit: ROWS.length},
  );
  assert.deepEqual(
    items,
    ROWS.map(({id, details}) => ({id, ...details})).sort((a, b) =>
      a.id < b.id ? -1 : 1,
    ),
  );
});
