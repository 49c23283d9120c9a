import {sql} from '../../server/db/sql.js';

/** Returns the definition of every index, constraint and trigger, with each trigger's enabled state. */
export const readSchemaObjects = ({db}) =>
  db.all(sql`
    select indexdef as definition from pg_indexes where schemaname = 'public'
    union all
    select conname || pg_get_constraintdef(oid) from pg_constraint where connamespace = 'public'::regnamespace
    union all
    select pg_get_triggerdef(oid) || tgenabled::text from pg_trigger where not tgisinternal
    order by definition`);
