-- Most inserts have no opening balance, and this test costs less than an INSERT of no rows.
create or replace function start_leave_year() returns trigger language plpgsql as $$
begin
  if exists (select from added where kind = 'opening') then
    insert into leave_years as y
    select employee_id, min(date) from added where kind = 'opening' group by employee_id
    on conflict (employee_id) do update set settled_on = least(y.settled_on, excluded.settled_on);
    -- A pension may have been approved while its earned leave was unknown.
    perform recheck_pensions(array(select employee_id from added where kind = 'opening' and leave_code = 'EL'));
  end if;
  return null;
end $$;
