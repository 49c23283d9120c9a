import {HOUR_MS, MINUTE_MS} from '@sevabahi/rules/dates.js';
import {raw, sql} from '../../db/sql.js';
import {queueJob} from '../../jobs/queue.js';
import {RELAYED_TEXTS} from '../../registers/notifications.js';

const STALE_MS = 24 * HOUR_MS;
// Also the number of messages that a process sends to a gateway at once.
const BATCH_SIZE = 20;
// Well above the gateways' timeouts.
export const CLAIM_TIMEOUT_MS = 5 * MINUTE_MS;
const RETRY_OPTIONS = {
  // The delays between attempts grow, and add up to about 16 hours.
  maxAttempts: 12,
  // After all other jobs, so that a dead gateway delays no import or pay run.
  priority: 10,
};

/** Each channel has its own retry job, so that retrying one never repeats the other. */
const SENDERS_BY_JOB_NAME = {
  relaySms: ({sms}, {mobile}, {text}) => sms.send({to: mobile, text}),
  relayMail: ({mail}, {email}, message) =>
    email && mail?.send({to: email, ...message}),
};

/** Selects no row if the notification has been read or is stale. */
const selectRelay = ({now}, notificationId) => sql`
  select n.target_type, e.mobile, e.email
  from notifications n join employees e on e.id = n.user_id
  where n.id = ${notificationId} and not n.read and n.created_at > ${new Date(now - STALE_MS)}`;

function sendRelay(context, jobName, relay) {
  const subject = `Sevabahi: ${RELAYED_TEXTS[relay.targetType]}`;
  const text = `${subject} Open the app to read it.`;
  return SENDERS_BY_JOB_NAME[jobName](context, relay, {subject, text});
}

export async function retryRelay(context, jobName, {notificationId}) {
  const relay = await context.db.one(selectRelay(context, notificationId));
  if (relay) {
    await sendRelay(context, jobName, relay);
  }
}

async function sendOrQueueRetry(context, jobName, relay) {
  try {
    await sendRelay(context, jobName, relay);
  } catch (error) {
    context.log.warn({err: error}, `${jobName} failed and will be retried`);
    const {notificationId} = relay;
    await queueJob(context, jobName, {notificationId}, RETRY_OPTIONS);
  }
}

const claimBatch = ({db, now}) =>
  db.all(sql`
    with claimed as (
      update pending_relays set due_at = ${new Date(+now + CLAIM_TIMEOUT_MS)}
      where notification_id = any (array(
        select notification_id from pending_relays where due_at <= ${now}
        order by due_at limit ${raw(BATCH_SIZE)} for update skip locked))
      returning notification_id)
    select * from claimed
      left join lateral (${selectRelay({now}, sql`claimed.notification_id`)} limit 1) relay on true`);

/** Makes the first attempt for one batch of `pending_relays`. Returns whether more may be due. */
export async function sendPendingRelays(context) {
  const batch = await claimBatch(context);
  if (batch.length === 0) {
    return false;
  }
  const relays = batch.filter(({targetType}) => targetType !== null);
  await Promise.all(
    Object.keys(SENDERS_BY_JOB_NAME).flatMap(jobName =>
      relays.map(relay => sendOrQueueRetry(context, jobName, relay)),
    ),
  );
  await context.db.run(sql`
    delete from pending_relays
    where notification_id = any (${batch.map(({notificationId}) => notificationId)})`);
  return batch.length === BATCH_SIZE;
}
