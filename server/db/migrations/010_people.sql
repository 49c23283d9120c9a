create extension if not exists btree_gist;
create extension if not exists pg_trgm;

create function refuse_rewrite() returns trigger language plpgsql as $$
begin
  raise exception '% keeps its history: % is refused', tg_table_name, tg_op
    using errcode = 'restrict_violation';
end $$;

create table offices (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  parent_office_id uuid constraint unknown_office references offices,
  created_at timestamptz not null
);
create unique index office_name_taken
  on offices (lower(name), coalesce(parent_office_id::text, ''));
create index on offices (parent_office_id);
create index on offices (name, id);

create table employees (
  id uuid primary key default gen_random_uuid(),
  employee_code text not null,
  full_name text not null,
  designation text not null,
  office_id uuid not null constraint unknown_office references offices,
  date_of_birth date not null,
  joining_date date not null,
  retirement_date date not null,
  mobile text not null,
  email text,
  role text not null check (role in ('employee', 'officer', 'pensionAuthority', 'admin')),
  status text not null check (status in ('active', 'retired', 'suspended')),
  pension_scheme text not null check (pension_scheme in ('ops', 'nps', 'ups')),
  -- The day this record was made. Service after it is recorded live.
  recorded_on date not null,
  search_text text generated always as (lower(full_name || ' ' || employee_code || ' ' || mobile)) stored,
  check (date_of_birth < joining_date and joining_date < retirement_date)
);
create unique index employee_code_taken on employees (upper(employee_code));
create index on employees (office_id, full_name, id);
create index on employees (full_name, id) include (search_text);
create index employees_by_role on employees (role, full_name, id) where role <> 'employee';
create index employees_by_status on employees (status, full_name, id) where status <> 'active';
create index active_officers on employees (office_id) where role = 'officer' and status = 'active';
create index employee_search on employees using gin (search_text gin_trgm_ops);

create table additional_charges (
  id uuid primary key default gen_random_uuid(),
  employee_id uuid not null references employees,
  office_id uuid not null constraint unknown_office references offices,
  from_date date not null,
  to_date date not null,
  check (from_date <= to_date)
);
create index on additional_charges (employee_id);
create index on additional_charges (office_id);

create function office_officers(office uuid, day date) returns table (officer_id uuid)
language sql stable as $$
  select id from employees
  where office_id = office and role = 'officer' and status = 'active'
  union
  select e.id from additional_charges c join employees e on e.id = c.employee_id
  where c.office_id = office and day between c.from_date and c.to_date
    and e.role = 'officer' and e.status = 'active'
$$;

-- The office whose officers decide this employee's items, or null when nobody can.
-- Only an officer's own items go up the tree.
create function deciding_office(applicant uuid, day date) returns uuid
language plpgsql stable as $$
declare
  office uuid;
  goes_up boolean;
begin
  select office_id, role = 'officer' into office, goes_up from employees where id = applicant;
  while office is not null loop
    if exists (select from office_officers(office, day) where officer_id <> applicant) then
      return office;
    end if;
    exit when not goes_up;
    select parent_office_id into office from offices where id = office;
  end loop;
  return null;
end $$;

create table audit_entries (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  -- Null when a server command or a scheduled job made the change.
  actor_id uuid references employees,
  entity text not null,
  entity_id text not null,
  -- Whose record it was, if anyone's.
  employee_id uuid references employees,
  -- Not jsonb, which would lose the order of the fields.
  before json,
  after json,
  reason text,
  at timestamptz not null
);
create index on audit_entries (at, seq);
create index on audit_entries (entity_id);
create index on audit_entries (employee_id);
create index on audit_entries (actor_id, at, seq);
create index on audit_entries (entity, at, seq);
create trigger keep_history before update or delete or truncate on audit_entries
  execute function refuse_rewrite();

create function mark_audited() returns trigger language plpgsql as $$
begin
  perform set_config('sevabahi.audited', 'on', true);
  return null;
end $$;
create trigger mark_audited after insert on audit_entries
  for each row execute function mark_audited();

-- One row for each request that carried its sender's id, so that a repeat changes nothing.
create table receipts (
  id uuid primary key,
  fingerprint bytea not null
);
