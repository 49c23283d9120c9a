-- The Central Government's figures. They hold for every date until an administrator adds later ones.
insert into rates (name, from_date, value)
select name, '1950-01-01', value from (values
  ('pensionPercent', 50),
  ('pensionFloor', 9000),
  ('pensionCeiling', 125000),
  ('serviceGratuityPercent', 50),
  ('gratuityPercent', 25),
  ('gratuityCeiling', 2500000),
  ('commutationLimit', 40),
  ('familyPensionPercent', 30),
  ('enhancedFamilyPensionPercent', 50),
  ('familyPensionFloor', 9000),
  ('familyPensionCeiling', 75000)) defaults (name, value);

create table pension_cases (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  employee_id uuid not null unique references employees,
  -- The employee's, kept here so that the queue is read in order from one index.
  retirement_date date not null,
  state text not null check (state in ('submitted', 'returned', 'approved')),
  nominees jsonb not null,
  family jsonb not null,
  bank_account jsonb not null,
  commute_percent int not null,
  declaration_accepted boolean not null check (declaration_accepted),
  -- As it stood at the last change of state. Only an approved case is shown from it.
  service_summary jsonb not null,
  remark text,
  decided_by uuid references employees check (decided_by <> employee_id),
  submitted_at timestamptz not null,
  updated_at timestamptz not null,
  -- Something that the sheet rests on was written since the sheet was last compared.
  unchecked boolean not null default false,
  flagged boolean not null default false check (state = 'approved' or not flagged)
);
create index on pension_cases (state, retirement_date, seq);
create index flagged_pension_cases on pension_cases (retirement_date, seq) where flagged;
create index unchecked_pension_cases on pension_cases (seq) where unchecked and state = 'approved';

create trigger keep_history before delete or truncate on pension_cases
  execute function refuse_rewrite();
create trigger keep_approval
  before update of nominees, family, bank_account, commute_percent, service_summary on pension_cases
  for each row when (old.state = 'approved' and new.state = 'approved')
  execute function refuse_rewrite();

-- Every sheet that was ever approved.
create table pension_approvals (
  case_id uuid not null references pension_cases,
  seq bigint generated always as identity,
  service_summary jsonb not null,
  approved_by uuid not null references employees,
  approved_at timestamptz not null,
  primary key (case_id, seq)
);
create trigger keep_history before update or delete or truncate on pension_approvals
  execute function refuse_rewrite();

create table pension_reminders (
  employee_id uuid primary key references employees,
  reminded_on date not null
);

-- Those who had retired before their record was made got their pension on paper.
create index retiring_here on employees (retirement_date, id) where retirement_date >= recorded_on;
create index active_pension_authorities on employees (id)
  where role = 'pensionAuthority' and status = 'active';

-- Orders, corrections, imports and rates all reach a case this way, so none can forget to.
-- A case in any state is marked: the row's lock keeps a change from slipping past an approval.
create function recheck_pensions(employee_ids uuid[]) returns void language plpgsql as $$
declare
  any_approved boolean;
begin
  with marked as (
    update pension_cases set unchecked = true where employee_id = any (employee_ids) returning state)
  select bool_or(state = 'approved') into any_approved from marked;
  if any_approved then
    perform graphile_worker.add_job('checkApprovedPensions');
  end if;
end $$;

create function recheck_pensions_for_events() returns trigger language plpgsql as $$
begin
  -- Most employees have no case, and recheck_pensions is planned again on every call.
  if exists (select from written join pension_cases using (employee_id)) then
    perform recheck_pensions(array(select distinct employee_id from written));
  end if;
  return null;
end $$;
create trigger recheck_pensions_on_insert after insert on service_events
  referencing new table as written execute function recheck_pensions_for_events();
create trigger recheck_pensions_on_update after update on service_events
  referencing new table as written execute function recheck_pensions_for_events();

create function recheck_pensions_for_rate() returns trigger language plpgsql as $$
begin
  perform recheck_pensions(array(
    select employee_id from pension_cases
    where state in ('submitted', 'approved') and retirement_date >= least(old.from_date, new.from_date)));
  return null;
end $$;
create trigger recheck_pensions after insert or update or delete on rates
  for each row execute function recheck_pensions_for_rate();

create function recheck_pension_for_employee() returns trigger language plpgsql as $$
begin
  update pension_cases set retirement_date = new.retirement_date where employee_id = new.id;
  perform recheck_pensions(array[new.id]);
  return null;
end $$;
create trigger recheck_pension
  after update of date_of_birth, joining_date, retirement_date, pension_scheme on employees
  for each row execute function recheck_pension_for_employee();
