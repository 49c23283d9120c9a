import {isOfficerOf} from '@sevabahi/rules/access.js';
import {endOfMonth, firstDayOf} from '@sevabahi/rules/dates.js';
import {readPage} from '../../db/paging.js';
import {sql} from '../../db/sql.js';

const MOST_NAMED_ON_A_DECISION = 5;

const ABSENCE = sql`
  a.id, a.state, a.employee_id, e.full_name, e.designation, a.leave_code,
  a.particulars ->> 'leaveName' as leave_name,
  lower(a.held_dates) as from_date, upper(a.held_dates) - 1 as to_date`;

/** Leave, sanctioned or applied for, that the office's present staff hold on any of these dates. */
const absencesIn = (officeId, {fromDate, toDate}) => sql`
  from employees e join applications a on a.employee_id = e.id
  where e.office_id = ${officeId} and a.kind = 'leave' and a.state in ('submitted', 'sanctioned')
    and a.held_dates && daterange(${fromDate}, ${toDate}, '[]')`;

export const listAbsences = ({db}, officeId, {date, ...page}) =>
  readPage(
    db,
    sql`select ${ABSENCE} ${absencesIn(officeId, {fromDate: date, toDate: date})}`,
    {...page, by: ['fullName', 'id']},
  );

/** How many are away on each day of a month, as `days`: date → count. */
export function countAbsences({db}, officeId, {month}) {
  const fromDate = firstDayOf(month);
  const toDate = endOfMonth(fromDate);
  return db.one(sql`
    select coalesce(json_object_agg(date, away), '{}') as days from (
      select lower(dates) + day as date, count(*) as away
      from (
          select a.held_dates * daterange(${fromDate}, ${toDate}, '[]') as dates
          ${absencesIn(officeId, {fromDate, toDate})}) absence,
        generate_series(0, upper(dates) - lower(dates) - 1) day
      group by 1) days`);
}

/**
 * Who else in the applicant's office is away during leave that waits for a decision.
 * An officer to whom it was referred learns how many, but not who.
 */
export async function readOthersAway({db, actor}, applicant, application) {
  if (application.kind !== 'leave' || application.state !== 'submitted') {
    return undefined;
  }
  const {officeId} = applicant;
  const absences = await db.all(sql`
    with others as (
      select ${ABSENCE} ${absencesIn(officeId, application.particulars)} and e.id <> ${applicant.id})
    select *, (select count(distinct employee_id) from others) as people from others
    order by from_date, full_name limit ${MOST_NAMED_ON_A_DECISION}`);
  const total = absences[0]?.people ?? 0;
  return isOfficerOf(actor, officeId)
    ? {total, officeId, items: absences.map(({people, ...absence}) => absence)}
    : {total, items: []};
}
