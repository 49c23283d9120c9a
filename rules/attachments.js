import {Refusal} from './Refusal.js';

export const MOST_ATTACHMENT_BYTES = 5 * 1024 * 1024;

const TYPES = {
  'image/jpeg': {signature: '\xff\xd8\xff', endings: ['.jpg', '.jpeg']},
  'image/png': {signature: '\x89PNG\r\n\x1a\n', endings: ['.png']},
  'application/pdf': {signature: '%PDF-', endings: ['.pdf']},
};

/** How many of a file's first bytes `judgeFile` needs. */
export const SIGNATURE_BYTES = 8;

// A phone allows 255 bytes in a file name, and a character takes up to four.
const MOST_NAME_CHARACTERS = 60;
// Control characters, folder separators, and marks that reverse how a name reads.
const UNSAFE =
  // eslint-disable-next-line no-control-regex
  /[\u0000-\u001f\u007f\\/\u202a-\u202e\u2066-\u2069\ud800-\udfff]/gu;

/** Other apps go by a name's ending, so it must agree with the bytes. */
function nameFor(given, endings) {
  const name = given.replace(UNSAFE, ' ').trim();
  const ending = /\.[a-z][a-z0-9]{1,4}$/i.exec(name)?.[0] ?? '';
  const stem = [...name.slice(0, name.length - ending.length)]
    .slice(0, MOST_NAME_CHARACTERS)
    .join('');
  return (
    (stem || 'attachment') +
    (endings.includes(ending.toLowerCase()) ? ending : endings[0])
  );
}

/**
 * Gives a file's {name, mime, sizeBytes} as an attachment, or refuses it. `start`
 * is its first bytes, one to a character. What it claims to be counts for nothing.
 */
export function judgeFile({name, sizeBytes, start}) {
  const mime = Object.keys(TYPES).find(type =>
    start.startsWith(TYPES[type].signature),
  );
  const problem =
    (sizeBytes === 0 && 'attachment_empty') ||
    (sizeBytes > MOST_ATTACHMENT_BYTES && 'attachment_too_large') ||
    (!mime && 'attachment_type');
  if (problem) {
    throw new Refusal(problem, {field: 'file'});
  }
  return {name: nameFor(name ?? '', TYPES[mime].endings), mime, sizeBytes};
}
