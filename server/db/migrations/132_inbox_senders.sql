-- An Inbox page reads its senders from a few adjacent index pages, and from no table page.
create index inbox_senders on employees (office_id, id) include (full_name, employee_code, designation);
