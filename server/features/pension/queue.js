import {addMonths} from '@sevabahi/rules/dates.js';
import {pensionHorizon} from '@sevabahi/rules/employees.js';
import {readPage, selectPage} from '../../db/paging.js';
import {empty, sql, when} from '../../db/sql.js';
import {matchAnywhere, matchSubstring} from '../records/search.js';
import {gapsOf} from './summary.js';

// Someone who retires without submitting stays on the list this long.
const OVERDUE_MONTHS = 24;

const PERSON = sql`
  e.full_name, e.employee_code, e.designation, e.status, e.pension_scheme,
  (select name from offices where id = e.office_id) as office_name`;

/** The cases in a state, or the `flagged` ones, that the caller may decide: a condition on `pension_cases c`. */
export const inQueue = ({actor, today}, state) => sql`
  ${state === 'flagged' ? sql`c.flagged` : sql`c.state = ${state}`}
  and c.retirement_date <= ${pensionHorizon(today)} and c.employee_id <> ${actor.id}`;

/** A condition on `employees e`. */
export const HAS_NOT_SUBMITTED = sql`
  e.retirement_date >= e.recorded_on
  and not exists (select from pension_cases where employee_id = e.id and state <> 'returned')`;

export function listQueue(context, {state, q, ...page}) {
  const {db, today, settings} = context;
  const select = sql`
    select c.id, c.seq, c.employee_id, c.state, c.flagged, c.retirement_date, c.submitted_at, c.updated_at, ${PERSON},
      case when c.state <> 'approved'
        then ${today}::date - (c.updated_at at time zone ${settings.timeZone})::date end as days_waiting
    from pension_cases c join employees e on e.id = c.employee_id
    where ${inQueue(context, state ?? 'submitted')} ${q ? sql`and ${matchAnywhere(q)}` : empty}`;
  return readPage(db, select, {
    ...page,
    by: ['retirementDate', 'seq'],
    // Approved cases gather for years, and the latest are the ones looked for.
    descending: state === 'approved',
  });
}

/** One JSON value: the events of `employees e`, each as the [type, effectiveDate, toDate] that `findGaps` reads. */
const EVENT_SPANS = sql`to_json(array(
  select array[type, effective_date::text, details ->> 'toDate']
  from service_events where employee_id = e.id and not struck_out))`;

const parseEventSpan = ([type, effectiveDate, toDate]) => ({
  type,
  effectiveDate,
  details: {toDate},
});

export async function listRetiringSoon(context, {q, limit, after}) {
  const {db, actor, today} = context;
  const page = {limit, by: ['retirementDate', 'id']};
  // Keys first, so that a search reads only the index `retiring_here`.
  const keys = selectPage(
    sql`
      select e.id, e.retirement_date from employees e
      where e.retirement_date between ${addMonths(today, -OVERDUE_MONTHS)} and ${pensionHorizon(today)}
        and ${HAS_NOT_SUBMITTED} and e.id <> ${actor.id} ${when(q, sql`and ${matchSubstring(q)}`)}`,
    {...page, after},
  );
  const select = sql`
    select keys.id, e.joining_date, keys.retirement_date, e.recorded_on, ${PERSON},
      (select id from pension_cases where employee_id = e.id) as returned_case_id,
      (select reminded_on from pension_reminders where employee_id = e.id),
      ${EVENT_SPANS} as event_spans
    from (${keys}) keys join employees e using (id)`;
  const {items, next} = await readPage(db, select, page);
  return {
    items: items.map(({eventSpans, ...person}) => ({
      ...person,
      gaps: gapsOf(context, person, eventSpans.map(parseEventSpan)),
    })),
    next,
  };
}
