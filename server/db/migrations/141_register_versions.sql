-- Counts the changes to an employee's row and registers, for optimistic concurrency control.
-- An employee with no row has version 0. The free space keeps an update on its page.
create table register_versions (
  employee_id uuid primary key,
  version bigint not null default 1
) with (fillfactor = 70);

-- The caller holds these employees' locks.
create function increment_register_versions(employee_ids uuid[]) returns void language plpgsql as $$
begin
  insert into register_versions as v (employee_id) select unnest(employee_ids)
  on conflict (employee_id) do update set version = v.version + 1;
end $$;

-- Takes the employee's lock and increments their version. Fails unless it was `expected_version`.
create function lock_employee_at_version(employee uuid, expected_version bigint)
returns void language plpgsql as $$
declare
  actual_version bigint;
begin
  insert into register_versions as v (employee_id)
  select id from employees where id = employee for no key update
  on conflict (employee_id) do update set version = v.version + 1
  returning version - 1 into strict actual_version;
  if actual_version is distinct from expected_version then
    raise serialization_failure using message = format(
      'Expected register version %s for employee %s, found %s', expected_version, employee, actual_version);
  end if;
end $$;

create function count_employee_update() returns trigger language plpgsql as $$
begin
  perform increment_register_versions(array[new.id]);
  return null;
end $$;
create trigger count_employee_update after update on employees
  for each row execute function count_employee_update();
