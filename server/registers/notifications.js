import {sql} from '../db/sql.js';

/**
 * `recipients` selects employee ids. `key` names a text in rules/texts, and is
 * stored with its `values` so that each reader gets it in their own language.
 */
const notifyAll = (
  {db, now},
  recipients,
  {key, values = {}, targetType, targetId},
) =>
  db.run(sql`
    insert into notifications (user_id, text_key, text_values, target_type, target_id, created_at)
    select user_id, ${key}, ${values}, ${targetType}, ${targetId}, ${now}
    from (${recipients}) recipients (user_id)`);

export const notify = (context, employeeId, notice) =>
  notifyAll(context, sql`select ${employeeId}::uuid`, notice);

/** Tells whoever decides this employee's items, and gives how many they are. */
export const notifyDeciders = (context, employeeId, notice) =>
  notifyAll(
    context,
    sql`
      select officer_id
      from deciding_office(${employeeId}, ${context.today}) office, office_officers(office, ${context.today})
      where officer_id <> ${employeeId}`,
    notice,
  );
