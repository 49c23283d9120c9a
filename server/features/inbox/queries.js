import {SUBMISSION_KINDS} from '@sevabahi/rules/submissions.js';
import {buildJsonObject} from '../../db/jsonText.js';
import {readJsonPage} from '../../db/paging.js';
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

const ITEM_ENCODINGS = {
  id: 'quoted',
  kind: 'quoted',
  state: 'quoted',
  employeeId: 'quoted',
  fullName: 'escaped',
  employeeCode: 'escaped',
  designation: 'escaped',
  otherOfficeName: 'escaped',
};

const PENDING_ITEM_JSON = buildJsonObject(
  {...ITEM_ENCODINGS, waitingSince: 'instant', daysWaiting: 'literal'},
  'particulars',
);

const DECIDED_ITEM_JSON = buildJsonObject(
  {
    ...ITEM_ENCODINGS,
    decidedAt: 'instant',
    decidedByName: 'escaped',
    sanctionOrderNumber: 'escaped',
  },
  'particulars',
);

/**
 * Selects `items i` with their senders `e`, joined by the condition `isSender`.
 * `q` searches names, codes and the `searched` SQL values.
 */
function selectWithSenders({actor}, {items, isSender, searched}, {kind, q}) {
  const matching = q
    ? sql`and concat_ws(' ', e.full_name, e.employee_code, ${searched}) ilike ${containing(q)}`
    : empty;
  // "offset 0" keeps the join a nested loop, which stops at the end of the page.
  return sql`
    select i.*, e.full_name, e.employee_code, e.designation,
      case when e.office_id <> all (${actor.officerOf})
        then (select name from offices where id = e.office_id) end as other_office_name
    from (${items}) i join lateral (
      select full_name, employee_code, designation, office_id from employees e where ${isSender} offset 0) e
      on true ${when(kind, sql`and i.kind = ${kind}`)} ${matching}`;
}

const SUBJECT = sql`i.particulars ->> 'subject'`;

export function listPending(context, pending, query) {
  const {since, limit, after} = query;
  const items = sql`
    select id, seq, kind, state, employee_id, office_id, waiting_since, particulars,
      ${context.today}::date - (waiting_since at time zone ${context.settings.timeZone})::date as days_waiting
    from (${pending}) pending ${when(since, sql`where waiting_since >= ${since}`)}`;
  // A pending item moves with its sender, and the office selects the index `inbox_senders`.
  const isSender = sql`e.office_id = i.office_id and e.id = i.employee_id`;
  return readJsonPage(
    context.db,
    selectWithSenders(context, {items, isSender, searched: SUBJECT}, query),
    PENDING_ITEM_JSON,
    {by: ['waitingSince', 'seq'], limit, after},
  );
}

/** Whether the officer may still open a row of `decided_items d`, which a transfer can change. */
const stillInReach = ({actor, today}) => sql`
  d.employee_id <> ${actor.id} and case
    when d.kind in (${join(SUBMISSION_KINDS)}) then
      (select answering_office(s, ${today}) from submissions s where s.id = d.id) = any (${actor.officerOf})
    else d.decided_by = ${actor.id}
      or (select office_id from employees where id = d.employee_id) = any (${actor.officerOf}) end`;

/** What was decided in an office, referred items included. Newest first. */
export function listDecided(context, officeId, query) {
  const {limit, after} = query;
  const items = sql`
    select id, seq, kind, state, employee_id, decided_at, particulars, sanction_order_number,
      (select full_name from employees where id = d.decided_by) as decided_by_name
    from decided_items d where decided_in = ${officeId} and ${stillInReach(context)}`;
  const isSender = sql`e.id = i.employee_id`;
  const searched = sql`${SUBJECT}, i.sanction_order_number`;
  return readJsonPage(
    context.db,
    selectWithSenders(context, {items, isSender, searched}, query),
    DECIDED_ITEM_JSON,
    {by: ['decidedAt', 'seq'], descending: true, limit, after},
  );
}
