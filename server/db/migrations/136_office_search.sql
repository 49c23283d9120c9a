create index office_search on offices using gin (name gin_trgm_ops);
