import {formatDate, toTypedDate} from '@sevabahi/rules/dates.js';
import {upload} from '../support/attachments.js';
import {reply, submit} from '../support/submissions.js';
import {expect, test} from './support/fixtures.js';

const clientOf = async (server, code) =>
  server.as(await server.findByCode(code));

async function sendReply(phone, text) {
  await phone.fill('Your reply', text);
  await phone.tap('Send reply');
}

test('a grievance reaches the Inbox, is answered from both sides, and is closed by its sender', async ({
  openPhone,
}) => {
  const employee = await openPhone('E402');
  await employee.tap('Submissions');
  await employee.sees('No report, request or grievance sent yet');
  await employee.inspect('submissions-empty');
  await employee.tap('New submission');
  await employee.choose('Kind', 'Grievance');
  await employee.fill('Subject', 'Uniform allowance');
  await employee.fill('Message', 'It was left out of my December pay.');
  await employee.inspect('compose-submission');
  await employee.tap('Submit');
  await employee.sees('Uniform allowance', /^Open$/);

  const officer = await openPhone('O301');
  await officer.tap(/^Notifications/);
  await officer.tap(/^Arjun Patel sent a grievance/);
  await officer.sees('It was left out of my December pay.');
  await officer.doesNotSee('Close submission');
  await sendReply(officer, 'It will be in your January pay.');
  await officer.sees(/^Replied$/);
  await expect(officer.control('textbox', 'Your reply')).toHaveValue('');
  await officer.inspect('submission-officer');

  await employee.page.reload();
  await employee.sees('Unread replies');
  await employee.tap(/Uniform allowance.*1 new reply/);
  await employee.sees('It will be in your January pay.');
  await sendReply(employee, 'Thank you.');
  await employee.sees(/^Open$/);
  await employee.inspect('submission-thread');
  await employee.tap('Close submission');
  await employee.tap('Yes, close');
  await employee.sees('Closed by Arjun Patel');
  await expect(employee.button('Send reply')).toHaveCount(0);
  await employee.tap('Back');
  await employee.doesNotSee('Unread replies');
});

test('an officer’s reply from the Inbox takes the submission out of it', async ({
  openPhone,
}) => {
  const phone = await openPhone('O302');
  await phone.tab('Inbox');
  await phone.tap(/^Santosh Kumar Sahu.*Grievance/);
  await sendReply(phone, 'I have called for the allotment file.');
  await phone.sees('Reply sent');
  await phone.doesNotSee('I am first on the waiting list');
  await phone.tap('Back');
  await phone.sees('Priya Jain');
  await expect(phone.button(/^Santosh Kumar Sahu.*Grievance/)).toHaveCount(0);
});

test('an unanswered grievance is sent up, and shows under Referred', async ({
  openPhone,
}) => {
  const employee = await openPhone('E415');
  await employee.tap('Submissions');
  await employee.tap(/Government quarters/);
  await employee.tap('Send up');
  await employee.sees('Indore Divisional Office will take it over');
  await employee.inspect('send-up');
  await employee.tap('Yes, send up');
  await employee.sees('Sent up to a higher office');
  await expect(employee.button('Send up')).toHaveCount(0);

  const officer = await openPhone('O303');
  await officer.tab('Inbox');
  await officer.tab(/^Referred/);
  await officer.tap(/^Santosh Kumar Sahu/);
  await officer.sees('I am first on the waiting list');
});

test('a reply is kept as a draft, waits while offline, and is sent once', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone('E401');
  await phone.tap('Submissions');
  await phone.sees('No-objection certificate');
  await phone.inspect('submissions');
  await phone.tap(/Tour allowance/);
  await phone.fill('Your reply', 'Still not paid.');
  await phone.tap('Back');
  await phone.tap(/^Reply Draft/);
  await expect(phone.control('textbox', 'Your reply')).toHaveValue(
    'Still not paid.',
  );

  await phone.page.context().setOffline(true);
  await phone.tap('Send reply');
  await phone.sees('Waiting to send');
  await expect(phone.control('textbox', 'Your reply')).toHaveValue('');
  await phone.inspect('reply-waiting');
  await phone.page.context().setOffline(false);
  await phone.sees(/^Open$/);
  await phone.doesNotSee('Waiting to send');

  const sender = await clientOf(server, 'E401');
  const [{id}] = (await sender.get('/submissions')).items;
  const {replies} = await sender.get(`/submissions/${id}`);
  expect(replies.slice(1).map(({body}) => body)).toEqual(['Still not paid.']);
});

test('a reply that arrives after the thread was closed is kept until it is discarded', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone('E410');
  await phone.tap('Submissions');
  await phone.tap(/Record room/);
  await phone.fill('Your reply', 'It leaked again.');
  await phone.page.context().setOffline(true);
  await phone.tap('Send reply');
  const [{id}] = (await (await clientOf(server, 'E410')).get('/submissions'))
    .items;
  await (await clientOf(server, 'O301')).post(`/submissions/${id}/close`);
  await phone.page.context().setOffline(false);
  await phone.sees('Closed by Rajesh Verma', 'It leaked again.', 'Not sent');
  await phone.inspect('submission-closed');
  await phone.tap('Discard draft');
  await phone.tap('Discard');
  await phone.doesNotSee('It leaked again.');
});

test('a correction is asked for from the event, and the officer opens that event', async ({
  openPhone,
}) => {
  const employee = await openPhone('E402');
  await employee.tab('Service Book');
  await employee.tap(/^Joining/);
  await employee.tap('Ask for a correction');
  await employee.fill('Message', 'I joined a day earlier.');
  await employee.inspect('ask-for-correction');
  await employee.tap('Submit');
  await employee.sees('Sent to your office');

  const officer = await openPhone('O301');
  await officer.tap(/^Notifications/);
  await officer.tap(/^Arjun Patel sent a request/);
  await officer.sees(/^Correction: Joining/);
  await officer.inspect('correction-request');
  await officer.tap(/^The entry in question/);
  await officer.sees('Order number');
});

test('each gap in a request opens its service verification', async ({
  openPhone,
  server,
}) => {
  const sender = await clientOf(server, 'E406');
  const {
    gaps: [gap],
  } = await sender.get('/pension/summary');
  await sender.post('/pension/gaps-request');
  const phone = await openPhone('O301');
  await phone.tap(/^Notifications/);
  await phone.tap(/^Abdul Rashid sent a request/);
  const verifyButton = phone.button(
    new RegExp(`^Verify service, ${formatDate(gap.fromDate)}`),
  );
  await verifyButton.waitFor();
  await phone.inspect('gaps-request');
  await verifyButton.click();
  await expect(phone.control('textbox', 'Until')).toHaveValue(
    toTypedDate(gap.toDate),
  );
});

test('a notification shows over the screen, refreshes it, and opens its item', async ({
  openPhone,
  server,
}) => {
  const sender = await clientOf(server, 'E402');
  const file = await upload(sender);
  const grievance = await submit(sender, {attachmentIds: [file.id]});
  const phone = await openPhone('E402');
  await reply(await clientOf(server, 'O301'), grievance, 'Paid today.');
  await phone.sees('Rajesh Verma replied to your grievance', 'Unread replies');
  await expect(phone.button('Notifications, 1 unread')).toBeVisible();
  await phone.tap(/^Rajesh Verma replied/);
  await phone.sees('Paid today.', file.name);
  await phone.tap('Back');
  await expect(phone.button('Notifications')).toBeVisible();
});

test('Mark all read clears the bell', async ({openPhone}) => {
  const phone = await openPhone('O301');
  await phone.tap(/^Notifications, \d+ unread/);
  await phone.tap('Mark all read');
  await phone.doesNotSee(/^New · /);
  await phone.tap('Back');
  await expect(phone.button('Notifications')).toBeVisible();
});
