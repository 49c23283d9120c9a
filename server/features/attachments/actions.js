import {hash, randomUUID} from 'node:crypto';
import {judgeFile, SIGNATURE_BYTES} from '@sevabahi/rules/attachments.js';
import {transactional} from '../../db/database.js';
import {isRepeat} from '../../db/receipts.js';
import {sql, valuesOf} from '../../db/sql.js';
import {ATTACHMENT, findAttachment} from './queries.js';

export const saveAttachment = transactional(
  async (context, {id, name, content}) => {
    const {db, actor, now} = context;
    const file = {
      ...judgeFile({
        name,
        sizeBytes: content.length,
        start: content.toString('latin1', 0, SIGNATURE_BYTES),
      }),
      fileKey: hash('sha256', content),
    };
    // The first copy may have been cleared away, if its form stayed a draft for long.
    const earlier =
      (await isRepeat(context, 'upload', {id, ...file})) &&
      (await findAttachment(context, id));
    return (
      earlier ||
      db.one(sql`
        insert into attachments ${valuesOf({
          id: id ?? randomUUID(),
          ownerId: actor.id,
          ...file,
          content,
          createdAt: now,
          unattachedSince: now,
        })} returning ${ATTACHMENT}`)
    );
  },
);
