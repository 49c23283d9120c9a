import {sql} from '../db/sql.js';

/** name → value, for the rates in force on a date. One that has no value by then is absent. */
export const readRatesOn = ({db}, date) =>
  db.value(sql`
    select coalesce(json_object_agg(name, value), '{}') from (
      select distinct on (name) name, value from rates
      where from_date <= ${date} order by name, from_date desc) in_force`);

/** One rate's {id, fromDate, value}s, oldest first. */
export const readRateHistory = ({db}, name) =>
  db.all(
    sql`select id, from_date, value from rates where name = ${name} order by from_date`,
  );
