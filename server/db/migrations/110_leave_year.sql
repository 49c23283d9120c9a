-- The day up to which each employee's credits and lapses have been worked out.
create table leave_years (
  employee_id uuid primary key references employees,
  settled_on date not null
);
create index on leave_years (settled_on, employee_id);

-- However an account is opened, its credits are due from that day.
create function start_leave_year() returns trigger language plpgsql as $$
begin
  insert into leave_years as y
  select employee_id, min(date) from added where kind = 'opening' group by employee_id
  on conflict (employee_id) do update set settled_on = least(y.settled_on, excluded.settled_on);
  if found then
    -- A pension may have been approved while its earned leave was unknown.
    perform recheck_pensions(array(select employee_id from added where kind = 'opening' and leave_code = 'EL'));
  end if;
  return null;
end $$;
create trigger start_leave_year after insert on leave_ledger
  referencing new table as added execute function start_leave_year();

create unique index already_giving_back on applications ((particulars ->> 'leaveApplicationId'))
  where kind in ('joiningReport', 'leaveWithdrawal') and state = 'submitted';
