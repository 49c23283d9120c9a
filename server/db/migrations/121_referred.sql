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

-- The caller holds the officer's lock, or holds the advisory lock exclusively.
create function track_waiting_officer(officer uuid) returns void language plpgsql as $$
begin
  perform pg_advisory_xact_lock_shared(hashtext('sevabahi.waiting_officers'));
  delete from waiting_officers where employee_id = officer;
  insert into waiting_officers
  select e.id, way.* from employees e, way_up(e.office_id) way
  where e.id = officer and e.role = 'officer'
    and exists (select from pending_items where employee_id = officer);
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
  perform track_waiting_officer(officer) from (
    select employee_id from waiting_officers where office_above = new.id
    union
    select id from employees where office_id = new.id and role = 'officer') moved (officer);
  return null;
end $$;
create trigger track_moved_office after update of parent_office_id on offices
  for each row when (old.parent_office_id is distinct from new.parent_office_id)
  execute function track_moved_office();
