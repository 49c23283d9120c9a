import {fileFailure} from '../../src/services/fileFailure';

const ACCEPTED = {
  camera: 'image/*',
  gallery: 'image/*',
  pdf: '.pdf',
  csv: '.csv,.tsv,.txt',
};
const PHOTO_SIDE = 2000;

const staging = () => caches.open('staged');
const keyOf = id => `/staged/${id}`;

async function stagedBlob(id) {
  const kept = await (await staging()).match(keyOf(id));
  if (!kept) {
    throw fileFailure('file_gone');
  }
  return kept.blob();
}

const choose = source =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      hidden: true,
      accept: ACCEPTED[source],
      ...(source === 'camera' && {capture: 'environment'}),
    });
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve(input.files[0]);
    };
    document.body.append(input);
    input.click();
  });

/** As the phone's picker does. What is not a picture is left for the app to refuse. */
async function shrink(file) {
  const picture = await createImageBitmap(file).catch(() => null);
  const scale = picture && PHOTO_SIDE / Math.max(picture.width, picture.height);
  if (!picture || scale >= 1) {
    return file;
  }
  const canvas = new OffscreenCanvas(
    Math.ceil(picture.width * scale),
    Math.ceil(picture.height * scale),
  );
  canvas.getContext('2d').drawImage(picture, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({type: 'image/jpeg', quality: 0.8});
}

const savedAs = (name, blob) => ({name, blob, mime: blob.type.split(';')[0]});

async function formOf(file, fields = {}) {
  const form = new FormData();
  Object.entries(fields).forEach(field => form.append(...field));
  form.append('file', await stagedBlob(file.id), file.id);
  return form;
}

async function transfer({method, url, headers, file, fields, ...rest}) {
  const body = file && (await formOf(file, fields));
  // Unlike fetch, this reports an upload's progress.
  const request = new XMLHttpRequest();
  request.open(method, url);
  request.responseType = 'blob';
  Object.entries(headers).forEach(pair => request.setRequestHeader(...pair));
  (file ? request.upload : request).onprogress = ({loaded, total}) =>
    rest.onProgress(loaded, total);
  rest.signal.onabort = () => request.abort();
  await new Promise((resolve, reject) => {
    request.onload = resolve;
    request.onerror = request.onabort = () => reject(new Error('No answer'));
    request.send(body);
  });
  return {
    status: request.status,
    saved: savedAs(rest.saveAs, request.response),
    text: () => request.response.text(),
  };
}

/** A browser's nearest thing to both a viewer and a share sheet. */
async function download({name, blob}) {
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), {href, download: name}).click();
}

export const browserFiles = {
  async pick(source) {
    const chosen = await choose(source);
    if (!chosen) {
      return null;
    }
    const id = crypto.randomUUID();
    const blob = ACCEPTED[source] === 'image/*' ? await shrink(chosen) : chosen;
    await (await staging()).put(keyOf(id), new Response(blob));
    return {id, name: chosen.name, sizeBytes: blob.size};
  },
  async readStart(id, length) {
    const start = await (await stagedBlob(id)).slice(0, length).arrayBuffer();
    return String.fromCharCode(...new Uint8Array(start));
  },
  stagedUri: async id => URL.createObjectURL(await stagedBlob(id)),
  stagedIds: async () =>
    (await (await staging()).keys()).map(({url}) => url.split('/').pop()),
  discard: async id => (await staging()).delete(keyOf(id)),
  transfer,
  open: download,
  share: download,
  // Downloads are the browser's own once they are handed over.
  clearDownloads: async () => {},
};
