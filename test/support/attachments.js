const padded = (signature, sizeBytes) => {
  const content = Buffer.alloc(sizeBytes, Buffer.from([0, 13, 10, 45, 255]));
  content.write(signature, 'latin1');
  return content;
};

/** Files that start as their kind does. */
export const pdfBytes = (size = 2000) => padded('%PDF-1.7\n', size);
export const jpegBytes = (size = 2000) => padded('\xff\xd8\xff\xe0', size);
export const pngBytes = (size = 2000) => padded('\x89PNG\r\n\x1a\n', size);
export const heicBytes = (size = 2000) => padded('\0\0\0\x18ftypheic', size);

/** The {body, headers} of an upload. Whatever else is given goes as a field. */
export async function uploadRequest(
  content = pdfBytes(),
  {filename = 'letter.pdf', type, ...fields} = {},
) {
  const form = new FormData();
  Object.entries(fields).forEach(field => form.append(...field));
  form.append('file', new Blob([content], {type}), filename);
  const encoded = new Response(form);
  return {
    body: Buffer.from(await encoded.arrayBuffer()),
    headers: {'content-type': encoded.headers.get('content-type')},
  };
}

export async function tryUpload(person, ...file) {
  const {body, headers} = await uploadRequest(...file);
  return person.send('POST', '/attachments', body, headers);
}

/** Gives the Attachment. */
export async function upload(person, ...file) {
  const {body, headers} = await uploadRequest(...file);
  return person.post('/attachments', body, headers);
}
