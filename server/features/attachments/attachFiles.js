import {Refusal} from '@sevabahi/rules/Refusal.js';
import {sql} from '../../db/sql.js';

/** Makes `ids`, which must be the actor's own uploads, the files that a record carries. Call it in the record's transaction. */
export async function attachFiles({db, actor}, {type, id}, ids = []) {
  await db.run(
    sql`delete from attachment_carriers where carrier_id = ${id} and carrier_type = ${type}`,
  );
  if (ids.length === 0) {
    return;
  }
  const attached = await db.run(sql`
    with own as (
      update attachments set unattached_since = null
      where id = any(${ids}::uuid[]) and owner_id = ${actor.id} returning id)
    insert into attachment_carriers select id, ${type}, ${id} from own`);
  if (attached < ids.length) {
    throw new Refusal('attachment_missing', {field: 'attachmentIds'});
  }
}
