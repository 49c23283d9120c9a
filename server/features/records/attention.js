import {ATTENTION_COUNT_LIMIT} from '@sevabahi/rules/employees.js';
import {readPage} from '../../db/paging.js';
import {join, raw, sql, toColumn} from '../../db/sql.js';
import {EMPLOYEE} from '../../registers/employees.js';
import {DOUBTFUL_DATE, lacksBalance, lacksBasicPay} from './leftToSetUp.js';
import {OFFICE} from './offices.js';

const TO_CHECK = sql`r.employee_id`;

const unfinished = lacks => sql`
  select ${EMPLOYEE} from records_to_check r join employees e on e.id = r.employee_id
  where e.status <> 'retired' and ${lacks(TO_CHECK)}`;

const HAS_OWN_OFFICER = sql`exists (
  select from employees where office_id = c.office_id and role = 'officer' and status = 'active' offset 0)`;

// An office with no officer for its staff or for a grievance sent up to it, or one whose
// only officer waits with nobody above.
const undecided = today => sql`
  select ${OFFICE} from offices o
  where o.id = any (array(
    with unheaded as (
      select distinct office_id as id from offices_to_check c where not ${HAS_OWN_OFFICER})
    select id from unheaded
    -- With EXISTS, the planner may scan all employees for each empty office.
    where (select count(*) from employees where office_id = unheaded.id and status <> 'retired') > 0
      and not exists (select from office_officers(unheaded.id, ${today}))
    union
    select sent_up_to from submissions s
    where state = 'open' and sent_up_to is not null
      and not exists (select from office_officers(sent_up_to, ${today}) where officer_id <> s.employee_id)
    union
    select office_id from (
      select distinct p.office_id, p.employee_id from pending_items p
      -- Any other office has an officer both in it and directly above it.
      where p.office_id = any (array(
          select id from unheaded
          union all select id from offices where parent_office_id is null
          union all select id from offices where parent_office_id = any (array(select id from unheaded))))
        and not exists (
          select from employees e
          where e.office_id = p.office_id and e.role = 'officer' and e.status = 'active' and e.id <> p.employee_id
          -- One index probe for each item, where a join would read every officer.
          offset 0)
      offset 0) unheard
    where deciding_office(employee_id, ${today}) is null))`;

const listsOf = ({today}) => ({
  withoutOfficer: undecided(today),
  withoutBalance: unfinished(lacksBalance),
  withoutBasicPay: unfinished(lacksBasicPay),
  doubtfulDates: sql`
    select ${EMPLOYEE} from employees e where ${DOUBTFUL_DATE} is not null and e.status <> 'retired'`,
});

export const countAttention = context =>
  context.db.one(
    sql`select ${join(
      Object.entries(listsOf(context)).map(
        ([kind, list]) => sql`
          (select count(*) from (${list} limit ${raw(String(ATTENTION_COUNT_LIMIT))}) listed) as ${raw(toColumn(kind))}`,
      ),
    )}`,
  );

export const listAttention = (context, kind, page) =>
  readPage(context.db, listsOf(context)[kind], {
    ...page,
    by: [kind === 'withoutOfficer' ? 'name' : 'fullName', 'id'],
  });

export const dropCompleteRecords = ({db}) =>
  db.run(sql`
    delete from records_to_check r using employees e
    where e.id = r.employee_id and (e.status = 'retired' or not (${lacksBalance(TO_CHECK)} or ${lacksBasicPay(TO_CHECK)}))`);

export const dropHeadedOffices = ({db}) =>
  db.run(sql`delete from offices_to_check c where ${HAS_OWN_OFFICER}`);
