import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {sql} from '../../server/db/sql.js';
import {startTestServer} from '../support/testServer.js';

const server = await startTestServer();
after(server.stop);

test('concurrent queries in a transaction cause no deprecation warning', async t => {
  const emitWarning = t.mock.method(process, 'emitWarning');
  const values = await server.db.transaction(db =>
    Promise.all([1, 2, 3].map(value => db.value(sql`select ${value}::int`))),
  );
  assert.deepEqual(values, [1, 2, 3]);
  assert.equal(emitWarning.mock.callCount(), 0);
});

test('a query still queued when its transaction fails is rolled back', async () => {
  const transaction = server.db.transaction(db =>
    Promise.all([
      db.run(sql`select pg_sleep(0.05)`),
      db.run(
        sql`insert into offices (name, created_at) values ('Queued', now())`,
      ),
      Promise.reject(new Error('failure')),
    ]),
  );
  await assert.rejects(transaction, /failure/);
  assert.equal(await server.db.value(sql`select count(*) from offices`), 0);
});
