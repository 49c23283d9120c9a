-- Notifications whose SMS and e-mail have not been tried yet.
create table pending_relays (
  notification_id uuid primary key,
  -- A process claims a row by moving this forward, so the claim expires if the process dies.
  due_at timestamptz not null
);
create index on pending_relays (due_at);
