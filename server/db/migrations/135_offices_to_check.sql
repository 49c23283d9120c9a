-- Offices that may lack an officer of their own. A scheduled job drops those that have one, so the
-- administrator's Home never reads every office. There is no key: a row added while the job
-- deletes an older one for the same office must survive.
create table offices_to_check (office_id uuid not null);
insert into offices_to_check
select id from offices
except
select office_id from employees where role = 'officer' and status = 'active';

create function check_new_offices() returns trigger language plpgsql as $$
begin
  insert into offices_to_check select id from added;
  return null;
end $$;
create trigger check_new_offices after insert on offices
  referencing new table as added execute function check_new_offices();

create function check_vacated_office() returns trigger language plpgsql as $$
begin
  insert into offices_to_check values (old.office_id);
  return null;
end $$;
create trigger check_vacated_office after update of office_id, role, status on employees
  for each row when (old.role = 'officer' and old.status = 'active')
  execute function check_vacated_office();
