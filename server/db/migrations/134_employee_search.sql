-- A search is split in two. Matches at the start of the text, such as a first name, are one range of
-- this index however many they are. The trigram index skips the first character, so it finds only the rest.
create index employee_search_prefix on employees (search_text collate "C") include (id);
drop index employee_search;
create index employee_search_infix on employees using gin (substr(search_text, 2) gin_trgm_ops);
-- The planner needs statistics of that expression.
analyze employees;
