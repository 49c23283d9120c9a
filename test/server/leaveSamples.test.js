import assert from 'node:assert/strict';
import {test} from 'node:test';
import {loadSamples} from '../../dev/samples/index.js';
import {balanceOf, ledgerOf} from '../support/leave.js';
import {startTestServer} from '../support/testServer.js';

for (const today of ['2027-01-01', '2027-04-20', '2028-06-30', '2028-12-25']) {
  test(`the sample department’s balances hold on ${today}, after the credit job`, async t => {
    const server = await startTestServer({now: `${today}T05:00:00Z`});
    t.after(server.stop);
    await server.db.transaction(db => loadSamples({...server, db}));
    await server.runJob('settleLeaveYear');
    const as = async code => server.as(await server.findByCode(code));
    assert.equal((await balanceOf(await as('E401'))).available, 10);
    assert.equal((await balanceOf(await as('E402'))).available, 2);
    assert.match(String(await ledgerOf(await as('E408'))), /credit.*lapse/);
  });
}
