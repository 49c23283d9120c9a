-- UNION ALL needs no sort. The branches are disjoint, and charge_overlap keeps the second free of duplicates.
create or replace function office_officers(office uuid, day date) returns table (officer_id uuid)
language sql stable as $$
  select id from employees
  where office_id = office and role = 'officer' and status = 'active'
  union all
  select e.id from additional_charges c join employees e on e.id = c.employee_id
  where c.office_id = office and day between c.from_date and c.to_date
    and e.role = 'officer' and e.status = 'active' and e.office_id <> office
$$;
