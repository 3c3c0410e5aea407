-- +goose Up
-- A job merges the pending list twice a second. This limit is several seconds of
-- the highest confirmation rate, so a confirmation merges the list itself only
-- while jobs are not running.
ALTER INDEX transactions_by_note SET (gin_pending_list_limit = 2048);

-- Only the owner of the index may merge it, and the server can have another role.
CREATE FUNCTION merge_note_index() RETURNS bigint LANGUAGE sql SECURITY DEFINER SET search_path FROM CURRENT
    AS $$ SELECT gin_clean_pending_list('transactions_by_note') $$;
