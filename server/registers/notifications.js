import {
  createTimeOrderedId,
  selectTimeOrderedId,
} from '../db/createTimeOrderedId.js';
import {sql, withWrites} from '../db/sql.js';

/** The targets whose news also goes by SMS and e-mail, in words that give nothing away. */
export const RELAYED_TEXTS = {
  application: 'There is a decision on your application.',
  pensionCase: 'There is a decision on your pension papers.',
  submission: 'There is an answer to your submission.',
};

const buildInsert = (
  {now},
  recipients,
  {key, values = {}, targetType, targetId = null},
  id = selectTimeOrderedId(now),
) => sql`
  insert into notifications (id, user_id, text_key, text_values, target_type, target_id, created_at)
  select ${id}, user_id, ${key}, ${values}, ${targetType}, coalesce(${targetId}::uuid, user_id), ${now}
  from (${recipients}) recipients (user_id)`;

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

/** The INSERTs that notify `employeeId`, for `withWrites`. A `targetType` in RELAYED_TEXTS also queues SMS and e-mail. */
export function buildEmployeeNotification(context, employeeId, notice) {
  const id = createTimeOrderedId(context.now);
  return {
    notification: buildInsert(
      context,
      sql`select ${employeeId}::uuid`,
      notice,
      id,
    ),
    relay:
      notice.targetType in RELAYED_TEXTS &&
      sql`insert into pending_relays values (${id}, ${context.now})`,
  };
}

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
  context.db.run(
    sql`${withWrites(buildEmployeeNotification(context, employeeId, notice))} select`,
  );

/** Returns the number of officers notified. */
export const notifyDeciders = (context, employeeId, notice) =>
  context.db.run(buildDeciderNotification(context, employeeId, notice));
