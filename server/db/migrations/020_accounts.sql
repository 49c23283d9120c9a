create table accounts (
  employee_id uuid primary key references employees,
  password_hash text not null,
  reset_blocked_until timestamptz
);

-- Keyed by the code as typed, so that an unknown code locks just as a known one does.
create table lockouts (
  employee_code text primary key,
  failures int not null default 0,
  locked_until timestamptz,
  tried_at timestamptz not null
);

create table challenges (
  id_hash bytea primary key,
  purpose text not null check (purpose in ('signIn', 'password')),
  employee_code text not null,
  -- Null when the details matched nobody. Such a challenge can never be met.
  employee_id uuid references employees,
  code_hash bytea not null,
  sent_at timestamptz not null,
  started_at timestamptz not null
);
create index on challenges (employee_id);

create table sessions (
  token_hash bytea primary key,
  employee_id uuid not null references employees,
  last_seen_at timestamptz not null
) with (fillfactor = 70);
create index on sessions (employee_id);

create unlogged table rate_counts (
  key text primary key,
  count int not null,
  resets_at timestamptz not null
);
