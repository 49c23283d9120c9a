-- Orders with something still to do to the employee's record, and on which day.
create table due_orders (
  event_id uuid primary key references service_events,
  due_on date not null
);
create index on due_orders (due_on);

-- What an administrator had entered before an order replaced it (rules/orders.js).
alter table employees add entered_values jsonb not null default '{}';

create index retirements_to_come on employees (retirement_date) where status <> 'retired';
create index active_admins on employees (id) where role = 'admin' and status = 'active';
