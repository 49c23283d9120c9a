import {Refusal} from '@sevabahi/rules/Refusal.js';
import {refuseAt} from '../../db/constraints.js';
import {transactional} from '../../db/database.js';
import {isRepeat} from '../../db/receipts.js';
import {sql, valuesOf} from '../../db/sql.js';
import {recordAudit} from '../../registers/audit.js';

const POST = sql`id, office_id, title`;

const refusePostRow = refuseAt({
  post_title_taken: 'title',
  unknown_office: 'officeId',
});

async function lockPost({db}, id) {
  const post = await db.one(
    sql`select ${POST} from posts where id = ${id} for update`,
  );
  if (!post) {
    throw new Refusal('not_found');
  }
  return post;
}

const auditPost = (context, id, change) =>
  recordAudit(context, {entity: 'post', entityId: id, ...change});

export const createPost = transactional(async (context, input) => {
  if (await isRepeat(context, 'create post', input)) {
    return lockPost(context, input.id);
  }
  const post = await context.db
    .one(sql`insert into posts ${valuesOf(input)} returning ${POST}`)
    .catch(refusePostRow);
  await auditPost(context, post.id, {after: post});
  return post;
});

export const renamePost = transactional(
  async (context, id, {title, reason}) => {
    const before = await lockPost(context, id);
    const after = await context.db
      .one(
        sql`update posts set title = ${title ?? before.title} where id = ${id} returning ${POST}`,
      )
      .catch(refusePostRow);
    await auditPost(context, id, {before, after, reason});
    return after;
  },
);

/** For a post that was added by mistake. */
export const removePost = transactional(async (context, id, {reason}) => {
  const before = await lockPost(context, id);
  const removed = await context.db.run(sql`
    delete from posts where id = ${id} and not exists (select from post_events where post_id = ${id})`);
  if (!removed) {
    throw new Refusal('post_in_use');
  }
  await auditPost(context, id, {before, reason});
  return before;
});
