create table service_events (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  employee_id uuid not null references employees,
  type text not null check (type in
    ('joining', 'promotion', 'transfer', 'payRevision', 'leave', 'loan', 'disciplinary', 'other')),
  effective_date date not null,
  details jsonb not null,
  source text not null check (source in ('legacy', 'live')),
  source_ref uuid,
  created_at timestamptz not null,
  created_by uuid references employees,
  corrected boolean not null default false,
  struck_out boolean not null default false
);
create index on service_events (employee_id, effective_date, seq);

create trigger keep_history before delete or truncate on service_events
  execute function refuse_rewrite();
-- An event changes only in a transaction that has already written an audit entry.
create trigger correct_with_audit before update on service_events
  when (current_setting('sevabahi.audited', true) is distinct from 'on')
  execute function refuse_rewrite();
