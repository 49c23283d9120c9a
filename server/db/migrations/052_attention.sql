-- Employees whose records may lack an opening balance or basic pay. A scheduled job
-- drops those that are complete, so the administrator's Home never reads the whole state.
create table records_to_check (employee_id uuid primary key);

create function check_new_employees() returns trigger language plpgsql as $$
begin
  insert into records_to_check select id from added;
  return null;
end $$;
create trigger check_new_employees after insert on employees
  referencing new table as added execute function check_new_employees();

create function check_corrected_books() returns trigger language plpgsql as $$
begin
  insert into records_to_check select distinct employee_id from earlier where details ? 'basicPay'
  on conflict do nothing;
  return null;
end $$;
create trigger check_corrected_books after update on service_events
  referencing old table as earlier execute function check_corrected_books();

create function check_everyone() returns trigger language plpgsql as $$
begin
  insert into records_to_check select id from employees where status <> 'retired'
  on conflict do nothing;
  return null;
end $$;
create trigger check_everyone after insert on leave_types
  for each row when (new.account_code = new.code) execute function check_everyone();

-- A column has statistics, so the planner knows how few records are doubtful.
alter table employees add doubtful_date text generated always as (
  case
    when joining_date < date_of_birth + interval '18 years' then 'joiningDate'
    when retirement_date > date_of_birth + interval '66 years' then 'retirementDate'
  end) stored;
create index doubtful_records on employees (full_name, id) where doubtful_date is not null;
