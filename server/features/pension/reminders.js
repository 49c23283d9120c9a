import {addMonths} from '@sevabahi/rules/dates.js';
import {REMINDER_MONTHS} from '@sevabahi/rules/pension/cases.js';
import {Refusal} from '@sevabahi/rules/Refusal.js';
import {transactional} from '../../db/database.js';
import {sql} from '../../db/sql.js';
import {notifyAll} from '../../registers/notifications.js';
import {lockForAuthority} from './queries.js';
import {HAS_NOT_SUBMITTED} from './queue.js';

/**
 * Reminds the `employees e` who meet `condition`, have not submitted and were not
 * reminded today. Of two calls at once, only one changes a person's row.
 */
async function remind(context, condition) {
  const {db, today} = context;
  const groups = await db.all(sql`
    with reminded as (
      insert into pension_reminders as r
      select e.id, ${today} from employees e where ${condition} and ${HAS_NOT_SUBMITTED} order by e.id
      on conflict (employee_id) do update set reminded_on = excluded.reminded_on
      where r.reminded_on < excluded.reminded_on
      returning employee_id)
    select e.retirement_date, array_agg(e.id) as ids
    from reminded join employees e on e.id = reminded.employee_id group by e.retirement_date`);
  for (const {retirementDate, ids} of groups) {
    await notifyAll(context, sql`select unnest(${ids}::uuid[])`, {
      key: 'pension_reminder',
      values: {retirementDate},
      targetType: 'pensionPapers',
    });
  }
}

export const remindEmployee = transactional(async (context, id) => {
  await lockForAuthority(context, id);
  const person = sql`e.id = ${id}`;
  const isAwaited = await context.db.value(
    sql`select ${HAS_NOT_SUBMITTED} from employees e where ${person}`,
  );
  if (!isAwaited) {
    throw new Refusal('pension_already_submitted');
  }
  await remind(context, person);
  return {employeeId: id, remindedOn: context.today};
});

/** One reminder for each milestone, and only one for several that passed while the server was off. */
export const sendDueReminders = transactional(async context => {
  const {today} = context;
  for (const months of REMINDER_MONTHS) {
    await remind(
      context,
      sql`
        e.retirement_date between ${today} and ${addMonths(today, months)} and e.status = 'active'
        and not exists (
          select from pension_reminders
          where employee_id = e.id and e.retirement_date <= reminded_on + make_interval(months => ${months}))`,
    );
  }
});
