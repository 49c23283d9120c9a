import {MINUTE_MS} from '@sevabahi/rules/dates.js';
import {Refusal} from '@sevabahi/rules/Refusal.js';
import {sql} from './sql.js';

/**
 * Counts one use of `key` and refuses past `most` in a window. Every server process shares
 * the count. With `isSliding`, each allowed use restarts the window, so that a burst
 * across the end of one window cannot double the limit.
 */
export async function limitRate(
  {db, now},
  key,
  {most, windowMs, isSliding = false},
) {
  const {count, resetsAt} = await db.one(sql`
    insert into rate_counts as r values (${key}, 1, ${new Date(+now + windowMs)})
    on conflict (key) do update set
      count = case when r.resets_at <= ${now} then 1 else r.count + 1 end,
      resets_at = case when r.resets_at <= ${now} or (${isSliding} and r.count < ${most})
        then excluded.resets_at else r.resets_at end
    returning count, resets_at`);
  if (count > most) {
    throw new Refusal('rate_limited', {
      values: {minutes: Math.ceil((resetsAt - now) / MINUTE_MS)},
    });
  }
}
