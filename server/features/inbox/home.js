import {actingRole} from '@sevabahi/rules/access.js';
import {join, raw, sql} from '../../db/sql.js';
import {fromOwnStaff, referredUp} from './queries.js';

const OFFICE = raw('o.id');

const countByKind = items => sql`(
  select coalesce(json_object_agg(kind, waiting), '{}')
  from (select kind, count(*) as waiting from (${items}) items group by kind) kinds)`;

/** A desk for each office that the officer runs today, their own first. */
const desksOf = context => sql`(
  select json_agg(json_build_object(
    'officeId', o.id, 'officeName', o.name,
    'inbox', ${countByKind(fromOwnStaff(context, OFFICE))},
    'referred', ${countByKind(referredUp(context, OFFICE))})
    order by o.id <> ${context.actor.officeId}, o.name)
  from offices o where o.id in (${join(context.actor.officerOf)}))`;

export default context =>
  actingRole(context.actor) === 'officer' ? {desks: desksOf(context)} : {};
