import {isAlwaysNeeded} from '@sevabahi/rules/rates.js';
import {Refusal} from '@sevabahi/rules/Refusal.js';
import {transactional} from '../../db/database.js';
import {readPage} from '../../db/paging.js';
import {isRepeat} from '../../db/receipts.js';
import {columns, containing, sql, valuesOf, when} from '../../db/sql.js';
import {recordAudit} from '../../registers/audit.js';

export const findOfficeName = ({db}, id) =>
  db.value(sql`select name from offices where id = ${id}`);

/** Rates and house rents are both dated values, each of a series known by the field `key`. */
function datedValues({entity, table, key, describe}) {
  const series = columns([key]);
  const fields = sql`id, ${series}, from_date, value`;
  const audit = async (context, {id, [key]: seriesKey}, before, after) => {
    const about = await describe(context, seriesKey);
    const shown = row =>
      row && {...about, fromDate: row.fromDate, value: row.value};
    await recordAudit(context, {
      entity,
      entityId: id,
      before: shown(before),
      after: shown(after),
    });
  };
  const takeTurns = db =>
    db.run(sql`lock table ${table} in share row exclusive mode`);

  return {
    list: ({db}, seriesKey, page) =>
      readPage(
        db,
        sql`select ${fields} from ${table} ${when(seriesKey, sql`where ${series} = ${seriesKey}`)}`,
        {...page, by: ['fromDate', 'id'], descending: true},
      ),

    /** A second value for one date replaces the first. */
    set: transactional(async (context, input) => {
      const {db} = context;
      const repeated = await isRepeat(context, `set ${entity}`, input);
      await takeTurns(db);
      const before = await db.one(sql`
        select ${fields} from ${table} where ${series} = ${input[key]} and from_date = ${input.fromDate}`);
      if (repeated || before?.value === input.value) {
        return before ?? input;
      }
      await describe(context, input[key]);
      const after = await db.one(sql`
        insert into ${table} ${valuesOf(input)}
        on conflict (${series}, from_date) do update set value = excluded.value
        returning ${fields}`);
      await audit(context, after, before, after);
      return after;
    }),

    remove: transactional(async (context, id) => {
      const {db} = context;
      await takeTurns(db);
      const removed = await db.one(
        sql`delete from ${table} where id = ${id} returning ${fields}`,
      );
      if (!removed) {
        throw new Refusal('not_found');
      }
      const hasEarlier = await db.value(sql`
        select exists (select from ${table} where ${series} = ${removed[key]} and from_date < ${removed.fromDate})`);
      if (!hasEarlier && isAlwaysNeeded(removed.name)) {
        throw new Refusal('first_rate_needed');
      }
      await audit(context, removed, removed);
      return removed;
    }),
  };
}

export const rates = datedValues({
  entity: 'rate',
  table: sql`rates`,
  key: 'name',
  describe: (_, name) => ({name}),
});

export const houseRents = datedValues({
  entity: 'houseRent',
  table: sql`house_rents`,
  key: 'officeId',
  async describe(context, officeId) {
    const officeName = await findOfficeName(context, officeId);
    if (!officeName) {
      throw new Refusal('not_found');
    }
    return {officeName};
  },
});

/** Offices by name, each with the house-rent percentage in force today. */
export const listOfficeRents = ({db, today}, {q, ...page}) =>
  readPage(
    db,
    sql`
      select id, name, (select name from offices where id = o.parent_office_id) as parent_office_name,
        coalesce((select value from house_rents where office_id = o.id and from_date <= ${today}
          order by from_date desc limit 1), 0) as house_rent
      from offices o ${when(q, q && sql`where name ilike ${containing(q)}`)}`,
    {...page, by: ['name', 'id']},
  );

/** Office id → its history of percentages, for those of these offices that have one. */
export const readHouseRents = ({db}, officeIds) =>
  db.value(sql`
    select coalesce(json_object_agg(office_id, history), '{}') from (
      select office_id, json_agg(json_build_object('fromDate', from_date, 'value', value) order by from_date) as history
      from house_rents where office_id = any (${officeIds}) group by office_id) histories`);
