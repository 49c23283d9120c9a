import {buffer} from 'node:stream/consumers';
import {readPdf} from '../support/documents.js';
import {expect, test} from './support/fixtures.js';

async function download(phone, button) {
  const [file] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.tap(button),
  ]);
  expect(file.suggestedFilename()).toMatch(/\.pdf$/);
  return (await readPdf(await buffer(await file.createReadStream()))).text;
}

test('an employee opens their Service Book and shares a sanction order', async ({
  openPhone,
}) => {
  const phone = await openPhone('E401');
  await phone.tab('Service Book');
  expect(await download(phone, 'Open PDF')).toContain('Name Sunita Sharma');

  await phone.tab('Leave');
  await phone.tap(/Sanctioned.*Cataract operation/);
  await phone.sees('Sanction order');
  expect(await download(phone, 'Share')).toContain(
    'from 3 Mar 2027 to 5 Mar 2027, is sanctioned to Sunita Sharma',
  );
  await phone.inspect('sanction-order');

  await phone.page.context().setOffline(true);
  await phone.tap('Open PDF');
  await phone.sees('No connection. Check your network and try again.');
  await phone.inspect('sanction-order-offline');
});
