-- A sanction order is numbered, and keeps the names and designations of the day it was made.
create sequence sanction_order_numbers;
alter table applications add column sanction_order jsonb;
create trigger keep_sanction_order before update of sanction_order on applications
  for each row when (old.sanction_order is not null) execute function refuse_rewrite();

alter table additional_charges
  add column order_number text,
  add constraint charge_overlap exclude using gist
    (employee_id with =, office_id with =, daterange(from_date, to_date, '[]') with &&);
create index on additional_charges (to_date, id);

-- The office whose officer decided it, which for a referred item is not the applicant's.
alter table applications add column decided_in uuid;
create index on applications (decided_in, decided_at, seq) where decided_in is not null;

-- Everything that an officer has dealt with. The condition stands outside the union so
-- that PostgreSQL can read both tables in index order and stop at the end of a page.
create view decided_items as
  select * from (
    select id, seq, kind, state, employee_id, decided_in, decided_by, decided_at, particulars,
      sanction_order ->> 'number' as sanction_order_number
    from applications
    union all
    select id, seq, kind, state, employee_id, answered_in, answered_by, updated_at,
      jsonb_build_object('subject', subject, 'about', about, 'sentUp', sent_up_to is not null), null
    from submissions) items
  where decided_in is not null and state not in ('open', 'cancelled');
