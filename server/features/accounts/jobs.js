import {SESSION_IDLE_MS} from '@sevabahi/rules/accounts.js';
import {HOUR_MS} from '@sevabahi/rules/dates.js';
import {sql} from '../../db/sql.js';
import {CHALLENGE_LIFE_MS} from './challenges.js';

const FAILURES_KEPT_MS = 90 * 24 * HOUR_MS;

export default {
  clearExpiredSignIns: {
    schedule: '20 * * * *',
    async run({db, now}) {
      const ago = ms => new Date(now - ms);
      await db.run(
        sql`delete from sessions where last_seen_at <= ${ago(SESSION_IDLE_MS)}`,
      );
      await db.run(
        sql`delete from challenges where started_at <= ${ago(CHALLENGE_LIFE_MS)}`,
      );
      await db.run(
        sql`delete from lockouts where tried_at <= ${ago(FAILURES_KEPT_MS)}`,
      );
      await db.run(sql`delete from rate_counts where resets_at <= ${now}`);
    },
  },
};
