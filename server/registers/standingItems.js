import {columns, sql} from '../db/sql.js';

export const STANDING_ITEM = columns([
  'id',
  'employeeId',
  'kind',
  'label',
  'amount',
  'fromMonth',
  'toMonth',
]);

/** Adds {employeeId, kind, label, amount, fromMonth, toMonth?, id?}s and gives them as saved. */
export const addStandingItems = ({db}, items) =>
  db.all(sql`
    insert into standing_items (${STANDING_ITEM})
    select coalesce(id, gen_random_uuid()), "employeeId", kind, label, amount, "fromMonth", "toMonth"
    from json_to_recordset(${JSON.stringify(items)}) as given (
      id uuid, "employeeId" uuid, kind text, label text, amount int, "fromMonth" text, "toMonth" text)
    returning ${STANDING_ITEM}`);
