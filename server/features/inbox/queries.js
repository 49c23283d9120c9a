import {SUBMISSION_KINDS} from '@sevabahi/rules/submissions.js';
import {buildJsonObject} from '../../db/jsonText.js';
import {presentJsonPage, selectJsonPage} from '../../db/paging.js';
import {containing, empty, join, sql, when} from '../../db/sql.js';

/** The `pending_items` of an office's own staff. */
export const fromOwnStaff = ({actor}, officeId) => sql`
  select * from pending_items
  where office_id = ${officeId} and employee_id <> ${actor.id} and sent_up_to is null`;

// "offset 0" makes the cheap test run first, and leaves few for deciding_office.
const loneOfficersUnder = (officeId, today) => sql`
  select employee_id from (
    select employee_id from waiting_officers w
    where office_above = ${officeId} and not exists (
      select from employees
      where office_id = w.office_below and role = 'officer' and status = 'active' and id <> w.employee_id
      offset 0)
    offset 0) likely
  where deciding_office(employee_id, ${today}) = ${officeId}`;

/** The `pending_items` of officers below who have nobody else to decide, and grievances sent up. */
export const referredUp = ({actor, today}, officeId) => sql`
  select * from (
    select * from pending_items
    where employee_id = any (array(${loneOfficersUnder(officeId, today)})) and sent_up_to is null
    union all
    select * from pending_items where sent_up_to = ${officeId}) referred
  where employee_id <> ${actor.id}`;

const PENDING_ITEM_JSON = buildJsonObject(
  {daysWaiting: 'literal', otherOfficeName: 'escaped'},
  'inboxJson',
);

const DECIDED_ITEM_JSON = buildJsonObject(
  {
    id: 'quoted',
    kind: 'quoted',
    state: 'quoted',
    employeeId: 'quoted',
    fullName: 'escaped',
    employeeCode: 'escaped',
    designation: 'escaped',
    otherOfficeName: 'escaped',
    decidedAt: 'instant',
    decidedByName: 'escaped',
    sanctionOrderNumber: 'escaped',
  },
  'particulars',
);

const selectOtherOfficeName = ({actor}, officeId) => sql`
  case when ${officeId} <> all (${actor.officerOf}) then (select name from offices where id = ${officeId}) end`;

// "offset 0" keeps the join a nested loop, which stops at the end of the page.
const SENDER = sql`lateral (
  select full_name, employee_code, designation, office_id from employees where id = i.employee_id offset 0) e`;

/** Whether `q` is in the SENDER's name or code, or in the `searched` SQL values. */
const matchSearch = (q, searched) =>
  sql`concat_ws(' ', e.full_name, e.employee_code, ${searched}) ilike ${containing(q)}`;

export function selectPendingPage(
  context,
  pending,
  {kind, q, since, limit, after},
) {
  const {today, settings} = context;
  const select = sql`
    select seq, waiting_since, inbox_json,
      ${today}::date - (waiting_since at time zone ${settings.timeZone})::date as days_waiting,
      ${selectOtherOfficeName(context, sql`i.office_id`)} as other_office_name
    from (${pending}) i ${q ? sql`join ${SENDER} on ${matchSearch(q, sql`subject`)}` : empty}
    where true ${when(kind, sql`and kind = ${kind}`)} ${when(since, sql`and waiting_since >= ${since}`)}`;
  return selectJsonPage(select, PENDING_ITEM_JSON, {
    by: ['waitingSince', 'seq'],
    limit,
    after,
  });
}

/** Whether the officer may still open a row of `decided_items d`, which a transfer can change. */
const stillInReach = ({actor, today}) => sql`
  d.employee_id <> ${actor.id} and case
    when d.kind in (${join(SUBMISSION_KINDS)}) then
      (select answering_office(s, ${today}) from submissions s where s.id = d.id) = any (${actor.officerOf})
    else d.decided_by = ${actor.id}
      or (select office_id from employees where id = d.employee_id) = any (${actor.officerOf}) end`;

/** What was decided in an office, referred items included. Newest first. */
export async function listDecided(context, officeId, {kind, q, limit, after}) {
  const items = sql`
    select id, seq, kind, state, employee_id, decided_at, particulars, sanction_order_number,
      (select full_name from employees where id = d.decided_by) as decided_by_name
    from decided_items d
    where decided_in = ${officeId} and ${stillInReach(context)} ${when(kind, sql`and kind = ${kind}`)}`;
  const searched = sql`particulars ->> 'subject', sanction_order_number`;
  const select = sql`
    select i.*, e.full_name, e.employee_code, e.designation,
      ${selectOtherOfficeName(context, sql`e.office_id`)} as other_office_name
    from (${items}) i, ${SENDER} ${q ? sql`where ${matchSearch(q, searched)}` : empty}`;
  const page = selectJsonPage(select, DECIDED_ITEM_JSON, {
    by: ['decidedAt', 'seq'],
    descending: true,
    limit,
    after,
  });
  return presentJsonPage(await context.db.one(page));
}
