import {sql} from '../../db/sql.js';

/** What a new installation lacks before it can be used. */
export const readDepartmentSetUp = ({db, today}) =>
  db.one(sql`
    select not exists (select from employees where role <> 'admin') as lacks_staff,
      not exists (select from rates where name = 'dearnessAllowance' and from_date <= ${today}) as lacks_dearness_rate`);
