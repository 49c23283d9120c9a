import {fillText} from '@sevabahi/rules/texts/fillText.js';
import {NOTICES} from '@sevabahi/rules/texts/index.js';
import {readPage} from '../../db/paging.js';
import {columns, raw, sql} from '../../db/sql.js';

// More than a phone's tray will show. The list has any others.
const MOST_AT_ONCE = 200;

export const NOTIFICATION = columns([
  'id',
  'seq',
  'userId',
  'textKey',
  'textValues',
  'targetType',
  'targetId',
  'read',
  'createdAt',
]);

export const withTitle = notification => ({
  ...notification,
  title: fillText(NOTICES[notification.textKey], notification.textValues),
});

export async function listNotifications({db, actor}, page) {
  const {items, next} = await readPage(
    db,
    sql`select ${NOTIFICATION} from notifications where user_id = ${actor.id}`,
    {...page, by: ['createdAt', 'seq'], descending: true},
  );
  return {items: items.map(withTitle), next};
}

/**
 * The unread notifications committed since `after`, oldest first, and none without it.
 * The cursor is the statement's own snapshot, so each row falls between exactly
 * one pair of cursors, in whatever order transactions commit.
 */
export async function readNewNotifications({db, actor}, after = null) {
  const rows = await db.all(sql`
    select pg_current_snapshot()::text as next, latest.*
    from cast(${after} as pg_snapshot) seen left join lateral (
      select ${NOTIFICATION} from notifications
      where user_id = ${actor.id} and not read
        and written_in >= pg_snapshot_xmin(seen) and not pg_visible_in_snapshot(written_in, seen)
        -- Rows restored from a dump may name transactions that this server has yet to reach.
        and written_in < pg_snapshot_xmax(pg_current_snapshot())
      order by seq desc limit ${MOST_AT_ONCE}) latest on true
    order by seq`);
  return {
    items: rows.filter(({id}) => id).map(({next, ...row}) => withTitle(row)),
    next: rows[0].next,
  };
}

// A pay run notifies the whole state in one transaction.
export const MAX_RECIPIENT_COUNT = 10_000;

/** Up to MAX_RECIPIENT_COUNT `userIds` with an unread notification committed since the snapshot `after`, and the `next` snapshot. */
export const readNewRecipients = ({db}, after = null) =>
  // Id ranges, because a scan from the snapshot's xmin would grow for as long as any transaction stays open.
  // "offset 0" keeps each range an index scan, however many rows share one transaction.
  db.one(sql`
    with ended (first_id, last_id) as (
      select pg_snapshot_xmax(${after}::pg_snapshot), pg_snapshot_xmax(pg_current_snapshot())
      union all
      select id, id from pg_snapshot_xip(${after}::pg_snapshot) id
      where pg_visible_in_snapshot(id, pg_current_snapshot()))
    select pg_current_snapshot()::text as next, coalesce(json_agg(user_id), '[]') as user_ids
    from (
      select user_id from ended, lateral (
        select user_id from notifications
        where not read and written_in between first_id and last_id
          and written_in < pg_snapshot_xmax(pg_current_snapshot())
        offset 0) written
      limit ${raw(MAX_RECIPIENT_COUNT)}) recipients`);
