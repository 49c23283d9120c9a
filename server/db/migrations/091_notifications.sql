create table notifications (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  user_id uuid not null references employees,
  text_key text not null,
  text_values jsonb not null,
  target_type text not null,
  target_id uuid not null,
  read boolean not null default false,
  created_at timestamptz not null,
  -- Neither `seq` nor the time follows the order of commits, so a listener that
  -- went by them could miss a row. It goes by the transaction that wrote it.
  written_in xid8 not null default pg_current_xact_id()
);
create index on notifications (user_id, created_at, seq);
create index unread_notifications on notifications (user_id, written_in) where not read;
