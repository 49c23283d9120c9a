create table submissions (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  employee_id uuid not null references employees,
  office_id uuid not null references offices,
  kind text not null check (kind in ('report', 'request', 'grievance')),
  subject text not null,
  body text not null,
  attachment_ids uuid[] not null default '{}',
  -- What a request is about: {event} of the Service Book, or its {gaps}.
  about jsonb,
  state text not null check (state in ('open', 'replied', 'closed')),
  created_at timestamptz not null,
  created_on date not null,
  updated_at timestamptz not null,
  waiting_since timestamptz not null,
  -- The officer who last replied to it or closed it, and the office that they did it for.
  answered_by uuid references employees,
  answered_in uuid references offices,
  unread_replies int not null default 0,
  sent_up_at timestamptz,
  sent_up_to uuid references offices,
  closed_by uuid references employees,
  -- The office that had it when it was closed. A later transfer shows it to nobody new.
  closed_in uuid references offices,
  check (answered_by <> employee_id),
  check (sent_up_to is null or kind = 'grievance'),
  check ((sent_up_to is null) = (sent_up_at is null)),
  check ((state = 'closed') = (closed_in is not null))
);
create index on submissions (employee_id, updated_at, seq);
create index on submissions (answered_in, updated_at, seq) where answered_in is not null;
create index pending_submissions on submissions (office_id, waiting_since, seq) where state = 'open';
create index sent_up_submissions on submissions (sent_up_to, waiting_since, seq)
  where state = 'open' and sent_up_to is not null;

create trigger keep_history before delete or truncate or update of employee_id, kind, subject, body
  on submissions execute function refuse_rewrite();

create table replies (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  submission_id uuid not null references submissions,
  author_id uuid not null references employees,
  body text not null,
  created_at timestamptz not null
);
create index on replies (submission_id, seq);
create trigger keep_history before update or delete or truncate on replies
  execute function refuse_rewrite();

-- The office whose officers may read and answer a submission, or null when nobody can.
create function answering_office(submission submissions, day date) returns uuid
language sql stable as $$
  select coalesce(submission.closed_in, submission.sent_up_to, deciding_office(submission.employee_id, day))
$$;

-- Where a grievance goes when it is sent up: the nearest office with an officer,
-- above the one that would otherwise answer it.
create function higher_office(sender uuid, day date) returns uuid
language plpgsql stable as $$
declare
  office uuid := coalesce(deciding_office(sender, day), (select office_id from employees where id = sender));
begin
  loop
    select parent_office_id into office from offices where id = office;
    exit when office is null
      or exists (select from office_officers(office, day) where officer_id <> sender);
  end loop;
  return office;
end $$;

-- A trigger knows no date, so additional charges don't count in finding the new higher office.
create function move_open_submissions() returns trigger language plpgsql as $$
begin
  update submissions set office_id = new.office_id,
    sent_up_to = case when sent_up_to is not null then coalesce(higher_office(new.id, null), sent_up_to) end
  where employee_id = new.id and state <> 'closed';
  return null;
end $$;
create trigger move_open_submissions after update of office_id on employees
  for each row when (old.office_id <> new.office_id) execute function move_open_submissions();

-- Everything that waits for an officer. An item with `sent_up_to` waits for that office, not its own.
-- The filter stands outside the union, or PostgreSQL could not read its branches in index order.
create or replace view pending_items as
  select id, seq, kind, state, employee_id, office_id, waiting_since, particulars, sent_up_to
  from (
    select id, seq, kind, state, employee_id, office_id, submitted_at as waiting_since, particulars,
      null::uuid as sent_up_to, state = 'submitted' as waits
    from applications
    union all
    select id, seq, kind, state, employee_id, office_id, waiting_since,
      jsonb_build_object('subject', subject, 'about', about, 'sentUp', sent_up_to is not null),
      sent_up_to, state = 'open'
    from submissions) items
  where waits;
