create table posts (
  id uuid primary key default gen_random_uuid(),
  office_id uuid not null constraint unknown_office references offices,
  title text not null
);
create unique index post_title_taken on posts (office_id, lower(title));

create index events_by_post on service_events (((details ->> 'postId')::uuid), effective_date, seq)
  where type in ('joining', 'promotion', 'transfer') and details ? 'postId' and not struck_out;

create view post_events as
  select id, seq, (details ->> 'postId')::uuid as post_id, employee_id, effective_date, details, source
  from service_events
  where type in ('joining', 'promotion', 'transfer') and details ? 'postId' and not struck_out;

-- How long each posting lasts by its holder's own Service Book. A promotion that
-- names no other post or office leaves its holder where they are.
create view postings as
  select s.id, s.seq, s.post_id, s.employee_id, s.effective_date as from_date,
    e.retirement_date, e.status = 'retired' as has_retired,
    coalesce(
      least(
        case when not s.details ? 'tillDate' then (s.details ->> 'toDate')::date end,
        (select min(n.effective_date) - 1 from service_events n
          where n.employee_id = s.employee_id and (n.effective_date, n.seq) > (s.effective_date, s.seq)
            and n.type in ('joining', 'promotion', 'transfer') and not n.struck_out
            and (n.type = 'transfer' or n.details ?| array['post', 'postId']
              or coalesce(n.details ->> 'officeId', n.details ->> 'office') <> p.office_id::text)
            -- An order still to come cannot keep open a legacy post that its holder has left.
            and (s.source = 'live' or p.office_id = e.office_id
              or not exists (select from due_orders where event_id = n.id)))),
      -- The paper book stops here, but the record was opened in another office.
      case when s.source = 'legacy' and p.office_id <> e.office_id then e.recorded_on - 1 end
    ) as to_date
  from post_events s
    join posts p on p.id = s.post_id
    join employees e on e.id = s.employee_id;

-- Read from the Service Book, so that no order, correction or import can leave it
-- behind. A posting also ends at retirement, and the day before the next holder's begins.
create view incumbencies as
  select h.id, h.post_id, h.employee_id, h.from_date,
    case when h.has_retired or ended.to_date is not null
      then least(ended.to_date, h.retirement_date) end as to_date
  from postings h,
    lateral (
      select least(h.to_date, min(n.effective_date) - 1) as to_date from post_events n
      where n.post_id = h.post_id and (n.effective_date, n.seq) > (h.from_date, h.seq)) ended
  where h.from_date <= least(ended.to_date, h.retirement_date);
