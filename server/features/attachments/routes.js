import {Readable} from 'node:stream';
import {HOUR_MS} from '@sevabahi/rules/dates.js';
import {SIGNED_IN} from '../../http/access.js';
import {saveAttachment} from './actions.js';
import {findAttachmentInReach, readContent} from './queries.js';
import {readUpload} from './readUpload.js';

// RFC 8187 also reserves four characters that encodeURIComponent leaves alone.
const inHeader = name =>
  encodeURIComponent(name).replace(
    /['()*]/g,
    mark => `%${mark.charCodeAt(0).toString(16)}`,
  );

export default [
  {
    route: 'POST /attachments',
    access: SIGNED_IN,
    status: 201,
    rateLimit: {name: 'upload', most: 100, windowMs: HOUR_MS},
    handle: async (context, {request}) =>
      saveAttachment(context, await readUpload(request)),
  },
  {
    route: 'GET /attachments/:id/details',
    access: SIGNED_IN,
    handle: (context, {params}) => findAttachmentInReach(context, params.id),
  },
  {
    route: 'GET /attachments/:id',
    access: SIGNED_IN,
    async handle(context, {params, reply}) {
      const attachment = await findAttachmentInReach(context, params.id);
      reply.headers({
        'content-type': attachment.mime,
        'content-length': attachment.sizeBytes,
        'content-disposition': `attachment; filename*=UTF-8''${inHeader(attachment.name)}`,
      });
      return Readable.from(readContent(context, attachment), {
        objectMode: false,
      });
    },
  },
];
