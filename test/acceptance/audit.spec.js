import {sql} from '../../server/db/sql.js';
import {importCsv} from '../support/imports.js';
import {edit} from '../support/orders.js';
import {expect, test} from './support/fixtures.js';

// An id, JSON, a name in camel case, a translation key or a missing value.
const MACHINE_TEXT =
  /[0-9a-f]{8}-[0-9a-f]{4}|[{}[\]]|\b[a-z]+[A-Z]|[a-z]\.[a-z]{4}|undefined|null|NaN/;

/** Changes of the kinds that the sample department lacks. */
async function makeOtherChanges(server) {
  const admin = server.as(await server.findByCode('A101'));
  await edit(admin, 'leave-types', {id: 'COM'}, {maxDaysAtATime: 90});
  await admin.post('/admin/loan-types', {
    name: 'Festival advance',
    ceiling: 20000,
  });
  await importCsv(
    admin,
    [
      'employeeCode,loanType,principal,instalments,startMonth,recovered,recoveredAsOf',
      'E420,Festival advance,10000,10,2026-11,2000,2026-12',
    ],
    {kind: 'loans'},
  );
  const [slip] = (
    await server.as(await server.findByCode('E421')).get('/payslips')
  ).items;
  await admin.post(`/admin/payslips/${slip.id}/corrections`, {
    earnings: [...slip.earnings, {label: 'Honorarium', amount: 500}],
    deductions: slip.deductions,
    reason: 'Left out',
  });
}

test('every kind of audit entry reads in words, on a small phone', async ({
  openPhone,
  server,
}) => {
  await makeOtherChanges(server);
  const admin = await openPhone('A101', {viewport: {width: 320, height: 640}});
  await admin.tab('Records');
  await admin.tab('Audit log');
  await admin.tap('Filter');
  await admin.tap(/^Kind of record: /);
  const choices = admin.page.getByRole('dialog').getByRole('radio');
  await choices.first().waitFor();
  const kinds = (await choices.count()) - 1;
  await admin.tap('Close');

  const read = [];
  for (let kind = 1; kind <= kinds; kind++) {
    await admin.tap(/^Kind of record: /);
    const answer = admin.page.waitForResponse(/admin\/audit\?.*entity=/);
    await choices.nth(kind).click();
    const [entry] = (await (await answer).json()).items;
    if (entry) {
      await admin.page
        .getByRole('button', {name: / By \w/})
        .first()
        .click();
      await admin.sees(/^When$/);
      expect(await admin.page.locator('body').innerText()).not.toMatch(
        MACHINE_TEXT,
      );
      await admin.tap('Back');
      read.push(entry.entity);
    }
  }
  expect(read.sort()).toEqual(
    (
      await server.db.value(
        sql`select array_agg(distinct entity) from audit_entries`,
      )
    ).sort(),
  );
});

test('the log names a leave type that an administrator added', async ({
  openPhone,
  server,
}) => {
  const client = server.as(await server.findByCode('A101'));
  const {id} = await server.findByCode('E402');
  const {items: types} = await client.get('/admin/leave-types');
  await client.post('/admin/leave-types', {
    ...types.find(({code}) => code === 'CL'),
    code: 'FL',
    accountCode: 'FL',
    name: 'Field leave',
  });
  await client.post(`/admin/employees/${id}/leave-entries`, {
    leaveCode: 'FL',
    date: '2027-01-07',
    change: 4,
    reason: 'Opening balance',
  });
  const admin = await openPhone('A101');
  await admin.tab('Records');
  await admin.tab('Audit log');
  await admin.tap(/^Leave account opened Arjun Patel · Field leave/);
  await admin.sees(/^Field leave$/);
});
