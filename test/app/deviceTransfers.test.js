import {readdirSync, readFileSync} from 'node:fs';
import {fileURLToPath} from 'node:url';
import {MINUTE_MS} from '@sevabahi/rules/dates.js';
import {callServer} from '../../src/redux/api/callServer';
import {fileAdapter} from '../../src/services/fileAdapter';
import {lostRequest, slowReply, webPage} from '../fake/faults';
import {heicBytes, pdfBytes} from '../support/attachments';
import {eachWithHandset} from './support/Handset';

let server, employee, phone;
eachWithHandset(given => ({server, employee, phone} = given));

const transfer = (request, options) =>
  phone.dispatch(
    callServer({...request, adapter: fileAdapter(phone.files, options)}),
  );
const download = (id, saveAs = 'a.pdf') =>
  transfer({url: `/attachments/${id}`}, {saveAs});
const downloads = () => readdirSync(`${phone.folders.caches}/downloads`);

async function upload(content = pdfBytes(), onProgress) {
  phone.offerDocument('a "b" ₹.pdf', content);
  const file = await phone.files.pick('pdf');
  return transfer(
    {method: 'POST', url: '/attachments', params: {preview: true}},
    {file, fields: {name: file.name}, onProgress},
  );
}

describe('an upload', () => {
  test('carries the token, its parameters and an awkward name, and leaves no answer file behind', async () => {
    const {data} = await upload();
    expect(data).toMatchObject({
      ownerId: employee.id,
      name: 'a "b" ₹.pdf',
      sizeBytes: 2000,
    });
    expect(server.calls[0].query).toEqual({preview: 'true'});
    expect(downloads()).toEqual([]);
  });

  test('is refused like any other call, although the library resolves', async () => {
    expect((await upload(heicBytes())).error).toMatchObject({
      code: 'attachment_type',
      refused: true,
    });
    server.interfere('POST /attachments', webPage(413));
    expect((await upload()).error).toMatchObject({
      code: 'too_large',
      refused: true,
    });
    server.interfere('POST /attachments', lostRequest);
    expect((await upload()).error).toEqual({code: 'offline'});
    expect(downloads()).toEqual([]);
  });

  test('ends the session on a 401', async () => {
    server.clock.advance(30 * MINUTE_MS);
    expect((await upload()).error.code).toBe('session_expired');
    expect(phone.store.getState().session.expired).toBe(true);
  });

  test('may take ten minutes while it keeps moving', async () => {
    const slow = slowReply();
    const arrived = server.interfere('POST /attachments', slow);
    const shares = [];
    const uploaded = upload(pdfBytes(), share => shares.push(share));
    await arrived;
    for (let minute = 1; minute <= 10; minute++) {
      phone.native.ReactNativeBlobUtil.reportSent(minute * 500_000, 5_000_000);
      jest.advanceTimersByTime(MINUTE_MS);
    }
    slow.release();
    expect((await uploaded).data.sizeBytes).toBe(2000);
    expect([shares[0], shares.at(-1)]).toEqual([0.1, 1]);
  });

  test.each([
    ['never starts', 0, 20_000],
    ['stops half way', 2_500_000, 3 * MINUTE_MS],
  ])('is cancelled when it %s', async (_, sent, waitMs) => {
    const arrived = server.interfere('POST /attachments', slowReply());
    const uploaded = upload();
    await arrived;
    phone.native.ReactNativeBlobUtil.reportSent(sent, 5_000_000);
    jest.advanceTimersByTime(waitMs);
    expect((await uploaded).error).toEqual({code: 'timeout'});
    expect(phone.native.ReactNativeBlobUtil.cancelRequest).toHaveBeenCalled();
  });
});

describe('a download', () => {
  test.each([
    ['android', 'application/pdf'],
    ['ios', undefined],
  ])('opens on %s under its own name', async (platform, mime) => {
    await phone.launch(platform);
    phone.signIn(employee);
    const {data} = await download(
      (await upload()).data.id,
      'bill ₹500 100%.pdf',
    );
    await phone.files.open(data);
    const [uri, , mimeType] =
      phone.native.RNDocumentViewer.viewDocument.mock.calls[0];
    expect(uri).toMatch(/^file:\/\/\S+\/bill%20%E2%82%B9500%20100-\.pdf$/);
    expect(mimeType).toBe(mime);
    expect(readFileSync(fileURLToPath(uri)).equals(pdfBytes())).toBe(true);
  });

  test('never passes off a refusal or a portal’s page as the file', async () => {
    expect((await download(employee.id)).error).toMatchObject({
      code: 'not_found',
      refused: true,
    });
    server.interfere('GET /attachments/:id', webPage(200));
    expect((await download(employee.id)).error.code).toBe('unavailable');
    expect(downloads()).toEqual([]);
  });
});

test('a phone with no viewer says so', async () => {
  phone.native.RNDocumentViewer.viewDocument.mockRejectedValue(
    Object.assign(new Error('No Activity found'), {
      code: 'UNABLE_TO_OPEN_FILE_TYPE',
    }),
  );
  const {data: saved} = await download((await upload()).data.id);
  await expect(phone.files.open(saved)).rejects.toMatchObject({
    code: 'no_viewer',
  });
});

test('a download is shared from the cache folder, and closing the sheet is no failure', async () => {
  const {open} = phone.native.RNShare;
  open.mockResolvedValue({success: false, message: 'CANCELED'});
  const {data} = await download((await upload()).data.id, '../slip.pdf');
  await phone.files.share(data);
  const [{url, type}] = open.mock.calls[0];
  expect(type).toBe('application/pdf');
  expect(fileURLToPath(url)).toMatch(
    /\/Caches\/downloads\/[\w-]+\/\.\.-slip\.pdf$/,
  );
});
