import {sql} from '../db/sql.js';

/** One JSON value: everyone who has held the post or is ordered to, latest first. */
export const holdersOf = postId => sql`(
  select coalesce(json_agg(json_build_object(
    'id', i.id, 'postId', i.post_id, 'employeeId', i.employee_id, 'fromDate', i.from_date, 'toDate', i.to_date,
    'fullName', e.full_name, 'employeeCode', e.employee_code, 'officeId', e.office_id,
    'retirementDate', e.retirement_date) order by i.from_date desc), '[]')
  from incumbencies i join employees e on e.id = i.employee_id
  where i.post_id = ${postId})`;

/** An incumbency with no end yet lasts until its holder retires. */
export const lastDayOf = ({toDate, retirementDate}) => toDate ?? retirementDate;

/** Selects an office's Posts, each with its `incumbencies`. */
export const postsOf = officeId => sql`
  select post.id, post.office_id, post.title, ${holdersOf(sql`post.id`)} as incumbencies
  from posts post where post.office_id = ${officeId}`;

/** Adds the post's `holder` today, who is null while it is vacant. */
export const withHolder = (post, today) => ({
  ...post,
  holder:
    post.incumbencies.find(
      held => held.fromDate <= today && today <= lastDayOf(held),
    ) ?? null,
});

/** An office's whole Incumbency Chart. */
export async function readChart({db, today}, officeId) {
  const posts = await db.all(sql`${postsOf(officeId)} order by title, id`);
  return posts.map(post => withHolder(post, today));
}

/** The post that an employee holds today, as {id, title, officeId, fromDate}. */
export const findHeldPost = ({db, today}, employeeId) =>
  db.one(sql`
    select p.id, p.title, p.office_id, i.from_date
    from incumbencies i join posts p on p.id = i.post_id
    where i.employee_id = ${employeeId} and ${today} between i.from_date and coalesce(i.to_date, 'infinity')`);
