import {runsOffice} from '@sevabahi/rules/orders.js';
import {Refusal} from '@sevabahi/rules/Refusal.js';
import {readPage} from '../../db/paging.js';
import {containing, empty, sql} from '../../db/sql.js';
import {postsOf, withHolder} from '../../registers/incumbency.js';

/** The office that was asked for, or the caller's own. */
export function officeInReach({actor}, askedId) {
  const officeId = askedId ?? actor.officeId;
  if (!runsOffice(actor, officeId)) {
    throw new Refusal('not_found');
  }
  return officeId;
}

export async function listPosts({db, today}, {officeId, q, ...page}) {
  const {items, next} = await readPage(
    db,
    sql`${postsOf(officeId)} ${q ? sql`and title ilike ${containing(q)}` : empty}`,
    {...page, by: ['title', 'id']},
  );
  return {items: items.map(post => withHolder(post, today)), next};
}

/** Any office's posts, with no more about their holders than a transfer order needs. */
export async function listPostChoices(context, query) {
  const {items, next} = await listPosts(context, query);
  return {
    items: items.map(({incumbencies, holder, ...post}) => ({
      ...post,
      holderName: holder?.fullName ?? null,
    })),
    next,
  };
}
