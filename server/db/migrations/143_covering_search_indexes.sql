-- A search scans one of these in its list's order, and reads no table row that it then rejects.
drop index retiring_here;
create index retiring_here on employees (retirement_date, id) include (search_text)
  where retirement_date >= recorded_on;

drop index employees_full_name_id_search_text_idx;
create index employees_by_name on employees (full_name, id) include (search_text, role, status);
