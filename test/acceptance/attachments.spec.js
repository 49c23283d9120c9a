import {readFileSync} from 'node:fs';
import {heicBytes, pdfBytes} from '../support/attachments.js';
import {expect, test} from './support/fixtures.js';
import {attach, composeGrievance, submissionsOf} from './support/offline.js';

const SUBJECT = 'Medical bill not paid';
const BILL = 'bill ₹500 100%.pdf';

test('files are checked, sent with progress, and opened by the officer byte for byte', async ({
  openPhone,
}) => {
  const phone = await openPhone('E402');
  const photo = await phone.page.screenshot();
  const bill = pdfBytes(5_242_880);
  await composeGrievance(phone, SUBJECT);
  await attach(phone, 'PDF', BILL, pdfBytes(5_242_881));
  await phone.sees('This file is over 5 MB.');
  await attach(phone, 'PDF', BILL, bill);
  await attach(phone, 'Camera', 'receipt.png', photo);
  await attach(phone, 'Gallery', 'wrong.png', photo);
  await phone.doesNotSee('Add a photo or a PDF');
  await phone.tap('Remove wrong.png');
  await phone.button('PDF').scrollIntoViewIfNeeded();
  await phone.inspect('attachments-field');

  const network = await phone.page.context().newCDPSession(phone.page);
  const limitUpload = uploadThroughput =>
    network.send('Network.emulateNetworkConditions', {
      offline: false,
      latency: 0,
      downloadThroughput: -1,
      uploadThroughput,
    });
  await limitUpload(100_000);
  await phone.tap('Submit');
  await expect(
    phone.control('progressbar', 'Sending attachment 1 of 2'),
  ).toHaveAttribute('aria-valuenow', /^[1-9]\d?$/);
  await phone.inspect('attachments-sending');
  await phone.tap('Remove receipt.png');
  await phone.sees('receipt.png');
  await limitUpload(-1);
  await phone.sees('Sent to your office');

  const officer = await openPhone('O301');
  await officer.tap(/^Notifications/);
  await officer.tap(/Arjun Patel.*grievance/i);
  await officer.sees('receipt.png', '5.0 MB');
  await officer.inspect('attachments-list');
  const opened = officer.page.waitForEvent('download');
  await officer.tap(`Open ${BILL}`);
  expect(readFileSync(await (await opened).path()).equals(bill)).toBe(true);
});

test('a form still submits after a file was turned down', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone('E402');
  await composeGrievance(phone, SUBJECT);
  await attach(phone, 'Gallery', 'a.jpg', heicBytes());
  await phone.sees('Only a JPEG, PNG or PDF file can be attached.');
  await phone.tap('Submit');
  await phone.sees('Sent to your office');
  expect(await submissionsOf(server, 'E402', SUBJECT)).toMatchObject([
    {attachmentIds: []},
  ]);
});
