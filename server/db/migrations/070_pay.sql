create domain year_month as text collate "C";

create table rates (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  from_date date not null,
  value numeric(12, 3) not null check (value >= 0),
  unique (name, from_date)
);
insert into rates (name, from_date, value) values ('pensionContribution', '2004-01-01', 10);

-- Dated like a rate, so that a new percentage does not reopen the months before it.
create table house_rents (
  id uuid primary key default gen_random_uuid(),
  office_id uuid not null constraint unknown_office references offices,
  from_date date not null,
  value numeric(5, 2) not null check (value between 0 and 100),
  unique (office_id, from_date)
);

create table standing_items (
  id uuid primary key default gen_random_uuid(),
  employee_id uuid not null references employees,
  kind text not null check (kind in ('earning', 'deduction')),
  label text not null,
  amount int not null check (amount > 0),
  from_month year_month not null,
  to_month year_month check (to_month >= from_month)
);
create unique index standing_item_exists on standing_items (employee_id, lower(label), from_month);

create table pay_slips (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  employee_id uuid not null references employees,
  month year_month not null,
  earnings jsonb not null,
  deductions jsonb not null,
  gross bigint not null,
  net bigint not null check (net between 0 and gross),
  source text not null check (source in ('run', 'import')),
  -- How a pay run reached its figures, from which later runs work out arrears.
  workings jsonb,
  corrected boolean not null default false,
  created_at timestamptz not null,
  constraint one_slip_a_month unique (employee_id, month),
  check ((source = 'run') = (workings is not null))
);
create index run_slips on pay_slips (employee_id, seq) where source = 'run';
create trigger keep_history before delete or truncate on pay_slips
  execute function refuse_rewrite();
create trigger correct_with_audit before update on pay_slips
  when (current_setting('sevabahi.audited', true) is distinct from 'on')
  execute function refuse_rewrite();

-- The few events besides basic pay that a pay run reads.
create index ordered_postings on service_events (employee_id)
  where source = 'live' and type in ('joining', 'promotion', 'transfer');
create index disciplinary_events on service_events (employee_id) where type = 'disciplinary';
create index legacy_leave_by_end on service_events (employee_id, (details ->> 'toDate'))
  where source = 'legacy' and type = 'leave' and details ? 'leaveCode';

create table loan_types (
  code text primary key,
  seq int generated always as identity,
  name text not null,
  ceiling int check (ceiling > 0),
  -- A type that is no longer offered keeps its running loans.
  offered boolean not null default true
);
create unique index loan_type_exists on loan_types (lower(name));
insert into loan_types (code, name) values
  ('houseBuilding', 'House building advance'),
  ('computer', 'Computer advance'),
  ('general', 'General advance');

create table loans (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  employee_id uuid not null references employees,
  -- Null for an imported loan.
  application_id uuid unique references applications,
  loan_type text not null references loan_types,
  principal int not null check (principal > 0),
  instalments int not null check (instalments > 0),
  monthly_recovery int not null check (monthly_recovery > 0),
  start_month year_month not null,
  -- An imported loan's opening figure already counts the slips up to this month.
  recovered_as_of year_month,
  created_at timestamptz not null
);
create index on loans (employee_id, seq);
create unique index one_imported_loan on loans (employee_id, loan_type, start_month)
  where application_id is null;
create trigger keep_history before update or delete or truncate on loans
  execute function refuse_rewrite();

create table loan_recoveries (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  loan_id uuid not null references loans,
  kind text not null check (kind in ('opening', 'slip', 'repayment', 'correction', 'reversal')),
  month year_month not null,
  -- The day of a repayment or of its reversal.
  date date,
  amount int not null check (amount > 0 or kind in ('correction', 'reversal')),
  slip_id uuid references pay_slips,
  reverses_id uuid references loan_recoveries,
  reason text,
  created_at timestamptz not null
);
create index on loan_recoveries (loan_id, seq) include (amount);
create unique index one_reversal on loan_recoveries (reverses_id) where kind = 'reversal';
create unique index one_recovery_a_month on loan_recoveries (loan_id, month) where kind = 'slip';
create trigger keep_history before update or delete or truncate on loan_recoveries
  execute function refuse_rewrite();

create function keep_within_principal() returns trigger language plpgsql as $$
begin
  if exists (
    select from added a
    where (select sum(amount) from loan_recoveries where loan_id = a.loan_id)
      not between 0 and (select principal from loans where id = a.loan_id))
  then
    raise exception 'Recoveries must stay between zero and the principal'
      using errcode = 'check_violation';
  end if;
  return null;
end $$;
create trigger keep_within_principal after insert on loan_recoveries
  referencing new table as added execute function keep_within_principal();
