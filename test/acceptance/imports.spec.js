import {readFileSync} from 'node:fs';
import {sql} from '../../server/db/sql.js';
import {samplePath} from '../support/imports.js';
import {applyLeave} from '../support/leave.js';
import {expect, test} from './support/fixtures.js';

const HEADER = 'Employee Code,Type,Effective Date,Basic Pay,Remarks';

const csvFile = (name, lines) => ({
  name,
  mimeType: 'text/csv',
  buffer: Buffer.from(lines.join('\r\n')),
});

async function previewFile(phone, file) {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap('Choose a CSV file');
  await (await chooser).setFiles(file);
  await phone.tap('Preview');
}

async function sharedText(phone, button) {
  const download = phone.page.waitForEvent('download');
  await phone.tap(button);
  return readFileSync(await (await download).path(), 'utf8');
}

test('check 9: of ten rows, nine are saved as legacy and the one without a date is shown', async ({
  openPhone,
  server,
}) => {
  const imported = () =>
    server.db.all(sql`
      select source, struck_out, count(*) from service_events
      where details ->> 'remarks' = 'From volume 2' group by 1, 2`);
  const rows = Array.from(
    {length: 10},
    (_, index) =>
      `E401,PAY REVISION,${index === 5 ? '' : `03/04/${2010 + index}`},"3${index},400",From volume 2`,
  );
  const admin = await openPhone('A101');
  await admin.tab('Import');
  await admin.sees('No files imported yet');
  await admin.inspect('imports-empty');
  await admin.tap('Import a file');
  await admin.sees('Employee code, Type, Effective date');
  await admin.inspect('import-choose');
  expect(await sharedText(admin, 'Get the template')).toContain(
    'employeeCode,type,effectiveDate',
  );
  await previewFile(admin, csvFile('phones.csv', ['name,phone', 'Asha,98']));
  await admin.sees('These columns are missing from the file');
  await admin.inspect('import-refused');
  await admin.tap('Remove phones.csv');

  await previewFile(admin, csvFile('सेवा पुस्तिका 2.csv', [HEADER, ...rows]));
  await admin.sees(
    '1 error row',
    'Row 7',
    'Effective Date',
    'This required value is missing.',
  );
  await admin.inspect('import-preview');
  expect(await sharedText(admin, 'Share error rows')).toContain(
    'E401,PAY REVISION,,"35,400"',
  );
  await admin.tab('Sample rows');
  await admin.sees('Row 2 · Sunita Sharma', '3 Apr 2010', '₹30,400');
  await admin.inspect('import-samples');
  expect(await imported()).toEqual([]);

  await admin.tap('Import 9 rows');
  await admin.sees('Import finished', '9 rows saved', 'Row 7');
  await admin.inspect('import-finished');
  expect(await imported()).toEqual([
    {source: 'legacy', struckOut: false, count: 9},
  ]);

  await admin.tap('Done');
  await admin.sees('सेवा पुस्तिका 2.csv');
  await admin.inspect('imports');
  await admin.tap(/^Service Book events Imported/);
  await admin.sees('Imported by');
  await admin.inspect('import-batch');
  await admin.tap('Reverse this batch');
  await admin.fill('Reason', 'Another Sunita’s book');
  await admin.tap('Reverse');
  await admin.sees('Reversed by', 'Another Sunita’s book');
  await expect(admin.button('Reverse this batch')).toHaveCount(0);
  expect(await imported()).toEqual([
    {source: 'legacy', struckOut: true, count: 9},
  ]);
});

test('a large file is followed as a job, and can be left and come back to', async ({
  openPhone,
  server,
}) => {
  const rowsDated = date =>
    Array.from(
      {length: 6000},
      (_, index) => `E401,other,${date},,Entry number ${index}`,
    );
  const admin = await openPhone('A101', {viewport: {width: 320, height: 640}});
  await admin.tab('Import');
  await admin.tap('Import a file');
  await previewFile(
    admin,
    csvFile('american.csv', [HEADER, ...rowsDated('1/31/2010')]),
  );
  await admin.sees('Checking every row');
  await admin.inspect('import-working');
  await server.runQueuedJobs();
  await admin.sees(
    'Nothing was saved',
    'The dates in this file are month first',
  );
  await admin.inspect('import-stopped');
  await admin.tap('Choose another file');
  await admin.tap('Remove american.csv');

  await previewFile(
    admin,
    csvFile('book.csv', [HEADER, ...rowsDated('31/1/2010')]),
  );
  await admin.sees('Checking every row');
  await admin.tap('Back');
  await admin.tap('Back');
  await admin.sees('In progress', 'Stopped');
  await server.runQueuedJobs();
  await admin.tap(/^Service Book events To confirm/);
  await admin.sees('Check the preview');
  await admin.inspect('import-resumed');
  await admin.tap('Import 6,000 rows');
  await admin.sees('Saving the rows');
  await server.runQueuedJobs();
  await admin.sees('Imported by', '6,000');
});

test.describe('from an empty database', () => {
  test.use({startFrom: 'empty'});

  async function firstSignIn(phone, employeeCode, dateOfBirth) {
    const password = 'mango grove at dusk';
    await phone.tap('First time, or forgot your password?');
    await phone.fill('Employee code', employeeCode);
    await phone.fill('Date of birth', dateOfBirth);
    await phone.tap('Send code');
    await phone.enterCode(employeeCode);
    await phone.fill('New password', password);
    await phone.tap('Set password');
    await phone.sees('Password set');
    await phone.signIn(employeeCode, password);
    return phone;
  }

  test('a department is imported, and a transfer moves a post and a pending application', async ({
    openPhone,
    server,
  }) => {
    test.slow();
    const admin = await openPhone('A101');
    await admin.tab('Import');
    for (const [kind, name, rows] of [
      ['offices', 'Offices', 4],
      ['posts', 'Posts', 6],
      ['employees', 'Employees', 5],
      ['leaveBalances', 'Leave balances', 5],
      ['events', 'Service Book events', 9],
    ]) {
      await admin.tap('Import a file');
      await admin.choose('The file holds', new RegExp(`^${name}`));
      await previewFile(admin, samplePath(kind));
      await admin.tap(`Import ${rows} rows`);
      await admin.tap('Done');
    }
    await applyLeave(
      server.as(await server.findByCode('E511')),
      '2027-03-03',
      '2027-03-05',
    );

    const ratlam = await firstSignIn(await openPhone(), 'O501', '21/08/1974');
    await ratlam.tab('Inbox');
    await ratlam.sees('Hemlata Joshi');

    await admin.tab('Records');
    await admin.tap(/^Hemlata Joshi/);
    await admin.tap('Service Book');
    await admin.tap('Record an order');
    await admin.choose('Type of order', 'Transfer');
    await admin.choose('Office', 'District Office, Neemuch');
    await admin.choose('Post', 'Head Clerk');
    await admin.tap('Record order');
    for (const entry of [
      /^Transfer Live District Office, Neemuch · Head Clerk/,
      /^Pay revision Legacy ₹44,900/,
      /^Promotion Legacy Senior Assistant/,
      /^Joining Legacy Junior Assistant.*3 Apr 2010/,
    ]) {
      await expect(admin.button(entry)).toBeVisible();
    }

    await ratlam.page.reload();
    await ratlam.tab('Inbox');
    await ratlam.sees(/^Nothing is waiting/);
    await ratlam.tab('Incumbency');
    await ratlam.fill('Search posts', 'senior');
    await ratlam.sees('Vacant', 'Hemlata Joshi', '15 Jan 2018 – 6 Jan 2027');

    const neemuch = await firstSignIn(await openPhone(), 'O502', '17/03/1979');
    await neemuch.tab('Incumbency');
    await expect(
      neemuch.button(/^Hemlata Joshi From 7 Jan 2027/),
    ).toBeVisible();
    await neemuch.tab('Inbox');
    await neemuch.tap(/^Hemlata Joshi/);
    await neemuch.sees('142');

    await admin.tap('Back');
    await admin.tap('Back');
    await admin.tab('Audit log');
    await admin.sees('5-events.csv', '4-leaveBalances.csv');
    await admin.tap(/^Employee record changed Hemlata Joshi/);
    await admin.sees('District Office, Ratlam', 'District Office, Neemuch');
  });
});
