-- A pending item stores its entry in the Inbox as JSON text, so a page joins and encodes nothing.
alter table applications add column inbox_json text;
alter table submissions add column inbox_json text;

create function build_inbox_json(
  sender employees, id uuid, kind text, state text, waiting_since timestamptz, particulars jsonb
) returns text language sql stable as $$
  select (particulars || jsonb_build_object(
    'id', id, 'kind', kind, 'state', state,
    'waitingSince', to_char(waiting_since at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
    'employeeId', sender.id, 'fullName', sender.full_name,
    'employeeCode', sender.employee_code, 'designation', sender.designation))::text
$$;

create function set_application_inbox_json() returns trigger language plpgsql as $$
begin
  new.inbox_json := null;
  if new.state = 'submitted' then
    select build_inbox_json(e, new.id, new.kind, new.state, new.submitted_at, new.particulars)
    into new.inbox_json from employees e where e.id = new.employee_id;
  end if;
  return new;
end $$;
create trigger set_inbox_json before insert or update on applications
  for each row execute function set_application_inbox_json();

create function set_submission_inbox_json() returns trigger language plpgsql as $$
begin
  new.inbox_json := null;
  if new.state = 'open' then
    select build_inbox_json(e, new.id, new.kind, new.state, new.waiting_since,
      jsonb_build_object('subject', new.subject, 'about', new.about, 'sentUp', new.sent_up_to is not null))
    into new.inbox_json from employees e where e.id = new.employee_id;
  end if;
  return new;
end $$;
create trigger set_inbox_json before insert or update on submissions
  for each row execute function set_submission_inbox_json();

-- Any update of a pending item rebuilds its JSON.
create function rebuild_inbox_json() returns trigger language plpgsql as $$
begin
  update applications set inbox_json = null where employee_id = new.id and state = 'submitted';
  update submissions set inbox_json = null where employee_id = new.id and state = 'open';
  return null;
end $$;
create trigger rebuild_inbox_json after update of full_name, employee_code, designation on employees
  for each row execute function rebuild_inbox_json();

update applications set inbox_json = null where state = 'submitted';
update submissions set inbox_json = null where state = 'open';

-- An item with `sent_up_to` waits for that office, not its own. The filter is outside
-- the union, or PostgreSQL could not read its branches in index order.
drop view pending_items;
create view pending_items as
  select id, seq, kind, employee_id, office_id, waiting_since, subject, sent_up_to, inbox_json
  from (
    select id, seq, kind, employee_id, office_id, submitted_at as waiting_since, null::text as subject,
      null::uuid as sent_up_to, inbox_json, state = 'submitted' as is_pending
    from applications
    union all
    select id, seq, kind, employee_id, office_id, waiting_since, subject, sent_up_to, inbox_json, state = 'open'
    from submissions) items
  where is_pending;

drop index inbox_senders;
