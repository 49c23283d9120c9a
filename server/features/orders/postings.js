import {overlaps} from '@sevabahi/rules/dates.js';
import {Refusal} from '@sevabahi/rules/Refusal.js';
import {sql} from '../../db/sql.js';
import {holdersOf, lastDayOf} from '../../registers/incumbency.js';

/**
 * Adds the names of the office and the post, which the book keeps as they were on
 * the day. It locks the post, so that two orders for one post take turns.
 */
export async function withPlaceNames({db}, details) {
  const post =
    details.postId &&
    (await db.one(
      sql`select office_id, title from posts where id = ${details.postId} for no key update`,
    ));
  const officeId = details.officeId ?? post?.officeId;
  if (details.postId && (!post || post.officeId !== officeId)) {
    throw new Refusal('post_not_in_office', {field: 'details.postId'});
  }
  if (!officeId) {
    return details;
  }
  const office = await db.value(
    sql`select name from offices where id = ${officeId}`,
  );
  if (!office) {
    throw new Refusal('unknown_office', {field: 'details.officeId'});
  }
  return {...details, officeId, office, ...(post && {post: post.title})};
}

function refuseClash(held, posting, relievesHolder) {
  const {fullName, fromDate} = held;
  const cameFirst = fromDate <= posting.fromDate;
  if (!cameFirst || !relievesHolder) {
    throw new Refusal(cameFirst ? 'post_occupied' : 'post_taken_later', {
      field: 'details.postId',
      values: {fullName, fromDate},
    });
  }
}

/** Runs `write`, and refuses the event that it gives if the post would have two holders. */
export async function takePost({db}, {postId, relievesHolder}, write) {
  if (!postId) {
    return write();
  }
  const holders = await db.value(sql`select ${holdersOf(postId)}`);
  const event = await write();
  const posting = await db.one(sql`
    select from_date, least(to_date, retirement_date) as to_date from postings where id = ${event.id}`);
  holders
    .filter(held => held.employeeId !== event.employeeId)
    .filter(held => overlaps({...held, toDate: lastDayOf(held)}, posting))
    .forEach(held => refuseClash(held, posting, relievesHolder));
  return event;
}
