import {HOUR_MS} from '@sevabahi/rules/dates.js';
import {sql} from '../../db/sql.js';
import {RELAYED_TEXTS} from '../../registers/notifications.js';

const STALE_MS = 24 * HOUR_MS;

/** A job that passes a notification on, unless it was read or grew stale while the job waited. */
const relay = send => ({
  async run(context, {notificationId}) {
    const found = await context.db.one(sql`
      select n.target_type, e.mobile, e.email
      from notifications n join employees e on e.id = n.user_id
      where n.id = ${notificationId} and not n.read and n.created_at > ${new Date(context.now - STALE_MS)}`);
    if (found) {
      const subject = `Sevabahi: ${RELAYED_TEXTS[found.targetType]}`;
      const text = `${subject} Open the app to read it.`;
      await send(context, {...found, subject, text});
    }
  },
});

// Two jobs, so that retrying one channel never repeats the other.
export default {
  relaySms: relay(({sms}, {mobile, text}) => sms.send({to: mobile, text})),
  relayMail: relay(
    ({mail}, {email, subject, text}) =>
      email && mail?.send({to: email, subject, text}),
  ),
};
