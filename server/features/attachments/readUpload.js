import {buffer} from 'node:stream/consumers';
import {MOST_ATTACHMENT_BYTES} from '@sevabahi/rules/attachments.js';
import {uploadForm} from '@sevabahi/rules/forms/attachments.js';
import {readForm} from '@sevabahi/rules/forms/checkForm.js';
import {Refusal} from '@sevabahi/rules/Refusal.js';

const PARTS = {
  throwFileSizeLimit: false,
  limits: {
    fileSize: MOST_ATTACHMENT_BYTES,
    files: 1,
    fields: 10,
    fieldSize: 4096,
  },
};

const fileProblem = code =>
  new Refusal('invalid_input', {problems: {file: {code}}});

/** Refuses at the first byte too many. Left alone, the parser cuts the file short and reads on. */
const readContent = file =>
  new Promise((resolve, reject) => {
    const refuse = () =>
      reject(new Refusal('attachment_too_large', {field: 'file'}));
    file.once('limit', refuse);
    buffer(file).then(
      content => (file.truncated ? refuse() : resolve(content)),
      reject,
    );
  });

async function readParts(request) {
  const fields = {};
  let file;
  for await (const part of request.parts(PARTS)) {
    if (part.type === 'file') {
      file = {filename: part.filename, content: await readContent(part.file)};
    } else {
      fields[part.fieldname] = part.value;
    }
  }
  return {fields, file};
}

/** Gives {id, name, content} from a multipart request. */
export async function readUpload(request) {
  const {fields, file} = await readParts(request).catch(error => {
    throw error instanceof Refusal ? error : fileProblem('invalid_value');
  });
  if (!file) {
    throw fileProblem('required');
  }
  const {id, name} = readForm(uploadForm, fields);
  return {id, name: name ?? file.filename, content: file.content};
}
