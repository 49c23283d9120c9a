import {pickAttachment} from '../../src/services/pickAttachment';
import {heicBytes, jpegBytes, pdfBytes} from '../support/attachments';
import {eachWithHandset} from './support/Handset';

let phone;
eachWithHandset(given => ({phone} = given));

const attach = source => pickAttachment(phone.files, source);
const nativeError = code => Object.assign(new Error(code), {code});

function photoPickerAnswers(answer) {
  for (const launch of Object.values(phone.native.ImagePicker)) {
    launch.mockImplementation((options, callback) => callback(answer));
  }
}
const offerPhoto = (type, content) =>
  photoPickerAnswers({
    assets: [
      {
        uri: phone.cacheFile('a.jpg', content),
        fileName: 'a.jpg',
        type,
        fileSize: null,
      },
    ],
  });

describe.each([
  ['camera', 'launchCamera'],
  ['gallery', 'launchImageLibrary'],
])('the %s', (source, launch) => {
  test('is asked for a shrunken photo, and for no more access than that needs', async () => {
    photoPickerAnswers({didCancel: true});
    expect(await attach(source)).toBeNull();
    expect(phone.native.ImagePicker[launch].mock.calls[0][0]).toMatchObject({
      quality: 0.8,
      maxWidth: 2000,
      maxHeight: 2000,
      includeExtra: false,
      saveToPhotos: false,
    });
  });

  test.each(['image/jpg', 'image/heic'])(
    'may call JPEG bytes %s',
    async type => {
      offerPhoto(type, jpegBytes(700));
      expect(await attach(source)).toMatchObject({
        name: 'Photo.jpg',
        mime: 'image/jpeg',
        sizeBytes: 700,
      });
    },
  );

  test.each([
    [{errorCode: 'permission'}, 'permission_refused'],
    [{errorCode: 'camera_unavailable'}, 'no_camera'],
    [{errorCode: 'others', errorMessage: 'Activity error'}, 'file_failed'],
    [{assets: []}, 'file_failed'],
  ])('resolves with %j for a failure', async (answer, code) => {
    photoPickerAnswers(answer);
    await expect(attach(source)).rejects.toMatchObject({code});
  });
});

test.each([
  ['HEIC bytes named a.jpg', heicBytes(), 'attachment_type'],
  ['0 bytes', Buffer.alloc(0), 'attachment_empty'],
  ['2 bytes', Buffer.from([0xff, 0xd8]), 'attachment_type'],
  ['5,242,881 bytes', jpegBytes(5_242_881), 'attachment_too_large'],
])('the phone refuses %s, and keeps no copy', async (_, content, code) => {
  offerPhoto('image/jpg', content);
  await expect(attach('gallery')).rejects.toMatchObject({code});
  expect(await phone.files.stagedIds()).toEqual([]);
});

describe('the document picker', () => {
  test('may give no name, type or size, so the copy is measured', async () => {
    phone.offerDocument(null, pdfBytes(5_242_880));
    const file = await attach('pdf');
    expect(file).toMatchObject({
      name: 'Document.pdf',
      mime: 'application/pdf',
      sizeBytes: 5_242_880,
    });
    expect(decodeURI(await phone.files.stagedUri(file.id))).toBe(
      `file://${phone.folders.documents}/staged/${file.id}`,
    );
  });

  test.each([
    ['android', ['text/csv', 'text/comma-separated-values']],
    ['ios', ['public.comma-separated-values-text']],
  ])('is asked for every CSV type of %s', async (platform, type) => {
    await phone.launch(platform);
    phone.offerDocument('events.csv', 'a,b');
    expect(await phone.files.pick('csv')).toMatchObject({
      name: 'events.csv',
      sizeBytes: 3,
    });
    expect(phone.native.RNDocumentPicker.pick.mock.calls[0][0].type).toEqual(
      type,
    );
  });

  test.each(['OPERATION_CANCELED', 'ASYNC_OP_IN_PROGRESS'])(
    'rejects with %s, which is no failure',
    async code => {
      phone.native.RNDocumentPicker.pick.mockRejectedValue(nativeError(code));
      expect(await attach('pdf')).toBeNull();
    },
  );

  test('rejects when the phone has no file browser', async () => {
    phone.native.RNDocumentPicker.pick.mockRejectedValue(
      nativeError('UNABLE_TO_OPEN_FILE_TYPE'),
    );
    await expect(attach('pdf')).rejects.toMatchObject({code: 'file_failed'});
  });

  test('resolves when its copy fails', async () => {
    phone.offerDocument('a.pdf', pdfBytes());
    phone.native.RNDocumentPicker.keepLocalCopy.mockResolvedValue([
      {
        status: 'error',
        sourceUri: 'content://downloads/7',
        copyError: 'ENOSPC',
      },
    ]);
    await expect(attach('pdf')).rejects.toMatchObject({code: 'file_failed'});
  });
});
