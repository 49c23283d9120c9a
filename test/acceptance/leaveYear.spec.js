import {pdfBytes} from '../support/attachments.js';
import {expect, test} from './support/fixtures.js';

const clientOf = async (server, code) =>
  server.as(await server.findByCode(code));

test('the Leave Account explains its credits and lapses, and says what comes next', async ({
  openPhone,
}) => {
  const phone = await openPhone('E404');
  await phone.tap(/^Earned leave 315 /);
  await phone.sees(
    '15 days will lapse unless used by 30 Jun 2027',
    'Next credit: 15 days on 1 Jul 2027',
    'For 1 Jan 2027 to 30 Jun 2027',
    'Above the limit of 300 days',
  );
  await phone.inspect('leave-outlook');
});

test('a joining report gives days back once the officer accepts it', async ({
  openPhone,
}) => {
  const employee = await openPhone('E412');
  await employee.tab('Leave');
  await employee.tap(/Brother’s wedding/);
  await employee.sees('Withdraw this leave');
  await employee.inspect('sanctioned-leave');
  await employee.tap(/^Send a joining report/);
  await employee.fill('Back at work on', '25/01/2027');
  await employee.sees('Choose a day after 15 Jan 2027, up to 20 Jan 2027.');
  await expect(employee.button('Submit')).toBeDisabled();
  await employee.fill('Back at work on', '19/01/2027');
  await employee.fill('Reason', 'The wedding ended early');
  await employee.sees('2 days will be given back');
  await employee.inspect('joining-report');
  await employee.tap('Submit');
  await employee.sees('You asked to give days back');

  const officer = await openPhone('O301');
  await officer.tab('Inbox');
  await officer.tap(/^Anjali Tiwari.*Joining report/);
  await officer.sees('The wedding ended early');
  await officer.inspect('joining-report-decision');
  await officer.tap('Sanction');
  await officer.sees('Sanction this application?');
  await officer.tap('Sanction');
  await officer.sees('Application sanctioned');

  await employee.page.reload();
  await employee.tab('Leave');
  await employee.sees('Days given back: 2');
  await employee.inspect('leave-given-back');
  await employee.tab('Leave Account');
  await employee.sees('Leave given back', '+2');
});

test('a withdrawal written offline is sent when the network returns', async ({
  openPhone,
}) => {
  const phone = await openPhone('E401');
  await phone.tab('Leave');
  await phone.tap(/Cataract operation/);
  await phone.tap(/^Withdraw this leave/);
  await phone.fill('Reason', 'The operation was put off');
  await phone.sees('3 days will be given back');
  await phone.inspect('leave-withdrawal');
  await phone.page.context().setOffline(true);
  await phone.tap('Submit');
  await phone.sees('Waiting to send');
  await phone.page.context().setOffline(false);
  await phone.sees('You asked to give days back');
});

test('extraordinary leave with a certificate is sanctioned as medical', async ({
  openPhone,
  server,
}) => {
  const employee = await openPhone('E402');
  await employee.tap('Apply for leave');
  await employee.tap(/^Leave type: /);
  await employee.sees('Takes 2 days of Half pay leave for each day');
  await employee.inspect('leave-type-choice');
  await employee.control('radio', /^Extraordinary leave/).click();
  await employee.pickDates('2027-01-18', '2027-01-22');
  await employee.fill('Reason', 'Typhoid');
  const chooser = employee.page.waitForEvent('filechooser');
  await employee.tap('PDF');
  await (
    await chooser
  ).setFiles({
    name: 'certificate.pdf',
    mimeType: 'application/pdf',
    buffer: pdfBytes(),
  });
  await employee.sees('certificate.pdf');
  await employee.inspect('apply-leave-attachment');
  await employee.tap('Submit');
  await employee.sees('Application submitted');

  const officer = await openPhone('O301');
  await officer.tab('Inbox');
  await officer.tap(/^Arjun Patel.*Extraordinary leave/);
  await officer.sees('certificate.pdf');
  await officer.tap('Sanction');
  await officer.control('checkbox', 'Sanction as medical leave').click();
  await officer.inspect('sanction-as-medical');
  await officer.tap('Sanction');
  await officer.sees('Application sanctioned');
  const {items} = await (
    await clientOf(server, 'E402')
  ).get('/service-events?type=leave');
  expect(items.at(-1).details).toMatchObject({
    leaveCode: 'EOL',
    qualifying: true,
  });
});

test('an administrator adds a leave type, and opens an account from an earlier date', async ({
  openPhone,
  server,
}) => {
  const admin = await openPhone('A101');
  await admin.tab('More');
  await admin.tap('Leave types');
  await admin.sees('30 days a year, in two halves');
  await admin.inspect('leave-types');
  await admin.tap('Add leave type');
  await admin.fill('Name', 'Field leave');
  await admin.fill('Code', 'fl');
  await admin.fill('Days credited in a year', '4');
  await admin.inspect('leave-type-form');
  await admin.tap('Save');
  await admin.scrollTo('Field leave');
  await admin.tap(/^Field leave/);
  await admin.fill('Most days carried forward', '6');
  await admin.fill('Reason', 'Finance Department order 12');
  await admin.inspect('leave-type-change');
  await admin.tap('Save');
  await admin.sees('Carries forward up to 6 days');
  await admin.tap('Back');

  await admin.tab('Records');
  await admin.tap(/^Arjun Patel/);
  await admin.tap('Open or adjust a balance');
  await admin.fill('Opening balance in days', '5');
  await admin.fill('Date', '01/03/2026');
  await admin.sees(
    'Credit · 1 Jul 2026',
    'Lapsed · 31 Dec 2026',
    'Balance today',
  );
  await admin.inspect('opening-balance');
  await admin.tap('Save');
  await admin.sees('Entry saved');
  const {items} = await (
    await clientOf(server, 'E402')
  ).get('/leave/ledger?leaveCode=FL');
  expect(items.map(({balance}) => balance)).toEqual([5, 7, 6, 8]);
});
