-- +goose NO TRANSACTION
-- +goose Up
-- The index is built concurrently, so running instances keep confirming. An
-- interrupted build leaves an invalid index, which the next run replaces.
DROP INDEX CONCURRENTLY IF EXISTS transactions_by_kind_and_amount;

-- Answers an amount search under a status or type filter.
CREATE INDEX CONCURRENTLY transactions_by_kind_and_amount
    ON transactions (business_id, type, status, amount_paise, created_at, id)
    WHERE type <> 'collection' OR status <> 'success';

-- Returns a query that matches get_note_trigrams of every note that contains term.
-- The index decodes the whole row list of each trigram in the query. Within a
-- word, overlapping trigrams match nearly the same rows, so every third and the
-- last are enough. Each digit narrows the match, so its trigrams are all kept.
-- +goose StatementBegin
CREATE OR REPLACE FUNCTION get_trigram_query(business_id uuid, term text) RETURNS tsquery
LANGUAGE plpgsql IMMUTABLE STRICT AS $$
DECLARE
    last_index integer := greatest(length(term) - 2, 1);
BEGIN
    -- The text form of a tsvector quotes a lexeme as a tsquery needs.
    RETURN (
        SELECT string_agg(
            array_to_tsvector(ARRAY[right(business_id::text, 8) || trigram])::text
                || CASE WHEN length(term) < 3 THEN ':*' ELSE '' END,
            ' & ')
        FROM generate_series(1, last_index) AS start_index, substr(lower(term), start_index, 3) AS trigram
        WHERE start_index % 3 = 1 OR start_index = last_index OR trigram ~ '[0-9]'
    )::tsquery;
END
$$;
-- +goose StatementEnd
