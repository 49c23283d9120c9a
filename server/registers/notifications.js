import {empty, sql} from '../db/sql.js';

/** PostgreSQL announces each recipient's id here, when the transaction commits. */
export const NOTIFICATION_CHANNEL = 'notifications';

/** The targets whose news also goes by SMS and e-mail, in words that give nothing away. */
export const RELAYED_TEXTS = {
  application: 'There is a decision on your application.',
  pensionCase: 'There is a decision on your pension papers.',
  submission: 'There is an answer to your submission.',
};

// The waits between tries grow, and add up to about 16 hours.
const RELAY_ATTEMPTS = 12;
// After all other work, so that a dead gateway holds up no import or pay run.
const RELAY_PRIORITY = 10;

const relayJob = name => sql`
  (graphile_worker.add_job(${name}, json_build_object('notificationId', added.id),
    max_attempts => ${RELAY_ATTEMPTS}, priority => ${RELAY_PRIORITY})).id`;

const relayJobs = ({mail}) => sql`, ${relayJob('relaySms')},
  (select ${relayJob('relayMail')} from employees
    where ${Boolean(mail)} and id = added.user_id and email is not null)`;

// One statement inserts, notifies and queues, and a caller can embed it in a WITH clause to save a round trip.
const buildInsert = (
  {now},
  recipients,
  {key, values = {}, targetType, targetId = null},
  jobs = empty,
) => sql`
  insert into notifications as added (user_id, text_key, text_values, target_type, target_id, created_at)
  select user_id, ${key}, ${values}, ${targetType}, coalesce(${targetId}::uuid, user_id), ${now}
  from (${recipients}) recipients (user_id)
  returning pg_notify(${NOTIFICATION_CHANNEL}, user_id::text) ${jobs}`;

const selectOtherOfficers = ({today}, officeId, employeeId) => sql`
  select officer_id
  from cast(${officeId} as uuid) office, office_officers(office, ${today})
  where officer_id <> ${employeeId}`;

/**
 * Tells people in the app, and gives how many they are. `recipients` selects
 * employee ids. The notice's `key` names a text in rules/texts, and is stored
 * with its `values` so that each reader gets it in their own language. A notice
 * with no `targetId` points at each recipient.
 */
export const notifyAll = (context, recipients, notice) =>
  context.db.run(buildInsert(context, recipients, notice));

/** Tells an office's officers about an employee, who may be one of them and is left out. */
export const notifyOfficers = (context, officeId, employeeId, notice) =>
  notifyAll(
    context,
    selectOtherOfficers(context, officeId, employeeId),
    notice,
  );

/** The INSERT that notifies `employeeId`. A `targetType` in RELAYED_TEXTS also queues SMS and e-mail. */
export const buildEmployeeNotification = (context, employeeId, notice) =>
  buildInsert(
    context,
    sql`select ${employeeId}::uuid`,
    notice,
    notice.targetType in RELAYED_TEXTS ? relayJobs(context) : empty,
  );

/** The INSERT that notifies each officer who may decide the items of `employeeId`. */
export const buildDeciderNotification = (context, employeeId, notice) =>
  buildInsert(
    context,
    selectOtherOfficers(
      context,
      sql`deciding_office(${employeeId}, ${context.today})`,
      employeeId,
    ),
    notice,
  );

export const notify = (context, employeeId, notice) =>
  context.db.run(buildEmployeeNotification(context, employeeId, notice));

/** Returns the number of officers notified. */
export const notifyDeciders = (context, employeeId, notice) =>
  context.db.run(buildDeciderNotification(context, employeeId, notice));
