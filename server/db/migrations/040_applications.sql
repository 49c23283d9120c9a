create table leave_types (
  code text constraint leave_code_taken primary key,
  seq int generated always as identity,
  name text not null,
  annual_credit int not null default 0,
  credits_per_year int not null default 2 check (credits_per_year in (1, 2)),
  max_accumulation int,
  lapses_yearly boolean not null default false,
  cut_by_unpaid_leave boolean not null default false,
  -- The five settings above as they stood `until` each change, oldest first.
  earlier_terms jsonb not null default '[]',
  -- The account that this leave is charged to: its own, another type's, or none.
  account_code text references leave_types,
  debit_factor int not null default 1,
  max_days_at_a_time int,
  max_days_in_career int,
  pay_percent int not null default 100 check (pay_percent between 0 and 100)
);
create unique index leave_name_taken on leave_types (lower(name));
insert into leave_types (code, name, annual_credit, credits_per_year, max_accumulation, lapses_yearly,
  cut_by_unpaid_leave, account_code, debit_factor, max_days_at_a_time, max_days_in_career, pay_percent)
values
  ('EL', 'Earned leave', 30, 2, 300, false, true, 'EL', 1, 180, null, 100),
  ('HPL', 'Half pay leave', 20, 2, null, false, false, 'HPL', 1, null, null, 50),
  ('CL', 'Casual leave', 8, 1, 8, true, false, 'CL', 1, null, null, 100),
  ('COM', 'Commuted leave', 0, 2, null, false, false, 'HPL', 2, null, null, 100),
  ('ML', 'Maternity leave', 0, 2, null, false, false, null, 1, 180, null, 100),
  ('PL', 'Paternity leave', 0, 2, null, false, false, null, 1, 15, null, 100),
  ('CCL', 'Child care leave', 0, 2, null, false, false, null, 1, null, 730, 100),
  ('EOL', 'Extraordinary leave', 0, 2, null, false, false, null, 1, null, null, 0);

create table applications (
  id uuid constraint id_reused primary key,
  seq bigint generated always as identity,
  kind text not null,
  employee_id uuid not null references employees,
  office_id uuid not null references offices,
  state text not null check (state in ('submitted', 'returned', 'sanctioned', 'rejected', 'cancelled')),
  revision int not null default 1,
  -- What was asked for: the fields of this kind's form, and what follows from them.
  particulars jsonb not null,
  -- What a leave application holds while it is submitted or sanctioned.
  leave_code text generated always as (particulars ->> 'leaveCode') stored,
  held_dates daterange,
  account_code text,
  account_days int not null default 0,
  remark text,
  decided_by uuid references employees,
  decided_at timestamptz,
  submitted_at timestamptz not null,
  check (decided_by <> employee_id),
  check (kind <> 'leave' or held_dates is not null),
  constraint held_dates_overlap exclude using gist (employee_id with =, held_dates with &&)
    where (state in ('submitted', 'sanctioned') and held_dates is not null)
);
create index on applications (employee_id, kind, seq);
create index open_applications on applications (employee_id, seq) where state in ('submitted', 'returned');
create index pending_applications on applications (office_id, submitted_at, seq) where state = 'submitted';

create trigger keep_history before delete or truncate on applications
  execute function refuse_rewrite();
create trigger keep_decision
  before update of kind, employee_id, state, particulars, account_code, account_days,
    remark, decided_by, decided_at on applications
  for each row when (old.state in ('sanctioned', 'rejected', 'cancelled'))
  execute function refuse_rewrite();

create function move_open_applications() returns trigger language plpgsql as $$
begin
  update applications set office_id = new.office_id
  where employee_id = new.id and state in ('submitted', 'returned');
  return null;
end $$;
create trigger move_open_applications after update of office_id on employees
  for each row when (old.office_id <> new.office_id) execute function move_open_applications();

-- Every state change of an application, or of any other record that has states.
create table state_changes (
  record_id uuid not null,
  seq bigint generated always as identity,
  state text not null,
  actor_id uuid not null references employees,
  remark text,
  at timestamptz not null,
  primary key (record_id, seq)
);
create trigger keep_history before update or delete or truncate on state_changes
  execute function refuse_rewrite();

create table leave_ledger (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  employee_id uuid not null references employees,
  leave_code text not null references leave_types,
  date date not null,
  change numeric(6, 1) not null,
  -- What made the line: opening, adjustment, leave and so on.
  kind text not null,
  reason text not null,
  -- The reason as {code, values}, for the app to translate. Null when a person wrote it.
  explanation jsonb,
  -- A line's place among those of its date, whenever each was written.
  turn int not null generated always as (
    case kind when 'opening' then 0 when 'credit' then 1 when 'lapse' then 3 else 2 end) stored,
  application_id uuid references applications,
  created_at timestamptz not null
);
create index on leave_ledger (employee_id, leave_code, date, seq) include (change, kind);
create unique index one_opening_balance on leave_ledger (employee_id, leave_code) where kind = 'opening';
create unique index one_debit on leave_ledger (application_id, date) where kind = 'leave';
create unique index one_credit on leave_ledger (employee_id, leave_code, date) where kind = 'credit';
create trigger keep_history before update or delete or truncate on leave_ledger
  execute function refuse_rewrite();

-- Everything that waits for an officer, whatever its kind.
create view pending_items as
  select id, seq, kind, state, employee_id, office_id, submitted_at as waiting_since, particulars
  from applications where state = 'submitted';
