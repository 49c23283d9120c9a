-- One uploaded file. It is a batch once it is saved; until then it is cleared after a day.
create table imports (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity unique,
  kind text not null,
  file_name text,
  size_bytes bigint not null default 0,
  header json,
  state text not null default 'received' check (state in ('received', 'previewed', 'saved', 'reversed')),
  -- In a preview, what saving would give.
  saved int not null default 0,
  duplicates int not null default 0,
  error_count int not null default 0,
  -- Sample rows, and what else the sender should know of how the file was read.
  report json,
  job_id uuid references admin_jobs,
  created_by uuid not null references employees,
  created_at timestamptz not null,
  reversed_by uuid references employees,
  reversed_at timestamptz,
  reversal_reason text
);

-- Any server process may run the job, so the file waits here, in pieces of UTF-8.
-- Unlogged: the sender still has it if the database should crash.
create unlogged table import_pieces (
  import_id uuid not null references imports on delete cascade,
  place int not null,
  bytes bytea not null,
  primary key (import_id, place)
);
-- They are kept too briefly to be worth compressing.
alter table import_pieces alter bytes set storage external;

create table import_errors (
  import_id uuid not null references imports on delete cascade,
  preview boolean not null,
  row_number int not null,
  problem json not null,
  cells json not null,
  primary key (import_id, preview, row_number)
);

-- A hash of the event as it was first imported. Corrections leave it; reversing its batch clears it.
alter table service_events add import_key uuid;
create unique index imported_once on service_events (import_key) where import_key is not null;
