-- Work that takes too long for one request.
create table admin_jobs (
  id uuid primary key default gen_random_uuid(),
  -- Names the advisory lock that the job holds while it runs.
  seq int generated always as identity,
  name text not null,
  payload jsonb not null,
  actor_id uuid not null references employees,
  state text not null default 'queued' check (state in ('queued', 'running', 'done', 'failed')),
  done bigint not null default 0,
  total bigint,
  result json,
  failure json,
  created_at timestamptz not null
);
create index unfinished_admin_jobs on admin_jobs (state) where state in ('queued', 'running');
