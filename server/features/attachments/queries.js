import {isOfficerOf} from '@sevabahi/rules/access.js';
import {Refusal} from '@sevabahi/rules/Refusal.js';
import {columns, sql} from '../../db/sql.js';
import {findApplication} from '../applications/queries.js';
import {mayAnswer} from '../submissions/queries.js';

const SLICE_BYTES = 512 * 1024;

export const ATTACHMENT = columns([
  'id',
  'ownerId',
  'fileKey',
  'name',
  'mime',
  'sizeBytes',
]);

/** For each type of record that carries files: whether the actor may decide one. */
const MAY_DECIDE = {
  application: async (context, id) =>
    isOfficerOf(
      context.actor,
      (await findApplication(context, id)).decidingOfficeId,
    ),
  submission: mayAnswer,
};

export const findAttachment = ({db}, id) =>
  db.one(sql`select ${ATTACHMENT} from attachments where id = ${id}`);

/** An attachment opens for its owner and for whoever may decide a record that carries it. */
export async function findAttachmentInReach(context, id) {
  const attachment = await findAttachment(context, id);
  if (attachment?.ownerId === context.actor.id) {
    return attachment;
  }
  const carriers = await context.db.all(
    sql`select carrier_type, carrier_id from attachment_carriers where attachment_id = ${id}`,
  );
  for (const {carrierType, carrierId} of carriers) {
    if (await MAY_DECIDE[carrierType](context, carrierId)) {
      return attachment;
    }
  }
  throw new Refusal('not_found');
}

/** In slices, so that a slow download holds neither a whole file nor a connection. */
export async function* readContent({db}, {id, sizeBytes}) {
  for (let start = 1; start <= sizeBytes; start += SLICE_BYTES) {
    yield db.value(sql`
      select substring(content from ${start}::int for ${SLICE_BYTES}::int)
      from attachments where id = ${id}`);
  }
}
