create table attachments (
  id uuid primary key,
  owner_id uuid not null references employees,
  -- The SHA-256 of the content.
  file_key text not null,
  name text not null,
  mime text not null check (mime in ('image/jpeg', 'image/png', 'application/pdf')),
  size_bytes int not null check (size_bytes = length(content)),
  content bytea not null,
  created_at timestamptz not null,
  -- Null from the moment that it is first attached.
  unattached_since timestamptz
);
-- These formats are already compressed, and an uncompressed value can be read in slices.
alter table attachments alter content set storage external;
create index on attachments (unattached_since) where unattached_since is not null;

-- The applications and submissions that carry each file.
create table attachment_carriers (
  attachment_id uuid not null references attachments,
  carrier_type text not null,
  carrier_id uuid not null,
  primary key (attachment_id, carrier_type, carrier_id)
);
create index on attachment_carriers (carrier_id);
