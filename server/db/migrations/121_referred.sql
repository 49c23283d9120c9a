-- An officer with something waiting has a row for each office above their own. Referred
-- starts from these few rows and never walks down the tree; deciding_office has the last word.
create table waiting_officers (
  employee_id uuid not null references employees,
  office_above uuid not null,
  -- The office just under office_above, on the way up from the officer's own.
  office_below uuid not null,
  primary key (employee_id, office_above)
);
create index on waiting_officers (office_above) include (employee_id, office_below);

create function way_up(office uuid) returns table (office_above uuid, office_below uuid)
language sql stable as $$
  with recursive way (above, below) as (
    select parent_office_id, id from offices where id = office
    union
    select (select parent_office_id from offices where id = way.above), way.above
    from way where way.above is not null)
  select above, below from way where above is not null
$$;

-- What waiting_officers must hold. The triggers below keep it so.
create view officers_ways_up as
  select e.id as employee_id, way.* from employees e, way_up(e.office_id) way
  where e.role = 'officer' and exists (select from pending_items where employee_id = e.id);

create function track_waiting_officer(officer uuid) returns void language plpgsql as $$
begin
  perform from employees where id = officer for no key update;
  perform pg_advisory_xact_lock_shared(hashtext('sevabahi.waiting_officers'));
  delete from waiting_officers where employee_id = officer;
  insert into waiting_officers select * from officers_ways_up where employee_id = officer;
end $$;

create function track_item_of_officer() returns trigger language plpgsql as $$
begin
  perform track_waiting_officer(id) from employees where id = new.employee_id and role = 'officer';
  return null;
end $$;
create trigger track_item_of_officer after insert or update of state on applications
  for each row execute function track_item_of_officer();
create trigger track_item_of_officer after insert or update of state on submissions
  for each row execute function track_item_of_officer();

create function track_moved_officer() returns trigger language plpgsql as $$
begin
  perform track_waiting_officer(new.id);
  return null;
end $$;
create trigger track_moved_officer after update of office_id, role on employees
  for each row when ('officer' in (old.role, new.role) and (old.office_id, old.role) <> (new.office_id, new.role))
  execute function track_moved_officer();

create function track_moved_office() returns trigger language plpgsql as $$
begin
  -- Waits for applications under way, which would otherwise keep the old tree.
  perform pg_advisory_xact_lock(hashtext('sevabahi.waiting_officers'));
  delete from waiting_officers;
  insert into waiting_officers select * from officers_ways_up;
  return null;
end $$;
create trigger track_moved_office after update of parent_office_id on offices
  execute function track_moved_office();
