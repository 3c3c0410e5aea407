-- +goose Up
CREATE TABLE receipts (
    transaction_id uuid PRIMARY KEY REFERENCES transactions ON DELETE CASCADE,
    token          text NOT NULL UNIQUE
);

-- Answers the status and type filters. Successful collections are most of the
-- table, so transactions_by_time finds them without an entry here. The last
-- column lets a filtered amount search skip rows without reading the table.
CREATE INDEX transactions_by_kind ON transactions (business_id, type, status, created_at, id, amount_paise)
    WHERE type <> 'collection' OR status <> 'success';

CREATE INDEX transactions_by_amount ON transactions (business_id, amount_paise, created_at, id);

-- Returns the three characters that start at each position of the note. Unlike
-- pg_trgm, this covers punctuation, Devanagari in every database locale and, by
-- prefix match, terms of one or two characters. Each lexeme starts with part of
-- the business id, so a search costs the same however many businesses there are.
-- It is not marked PARALLEL SAFE: starting a worker takes longer than the search.
-- +goose StatementBegin
CREATE FUNCTION get_note_trigrams(business_id uuid, note text) RETURNS tsvector
LANGUAGE plpgsql IMMUTABLE STRICT AS $$
DECLARE
    prefix text := right(business_id::text, 8);
    lowercase_note text := lower(note);
    lexemes text[] := '{}';
BEGIN
    FOR start_index IN 1..length(lowercase_note) LOOP
        lexemes := lexemes || (prefix || substr(lowercase_note, start_index, 3));
    END LOOP;
    RETURN array_to_tsvector(lexemes);
END
$$;
-- +goose StatementEnd

-- Returns a query that matches get_note_trigrams of every note that contains term.
-- +goose StatementBegin
CREATE FUNCTION get_trigram_query(business_id uuid, term text) RETURNS tsquery
LANGUAGE plpgsql IMMUTABLE STRICT AS $$
BEGIN
    -- The text form of a tsvector quotes a lexeme as a tsquery needs.
    RETURN (
        SELECT string_agg(
            array_to_tsvector(ARRAY[right(business_id::text, 8) || substr(lower(term), start_index, 3)])::text
                || CASE WHEN length(term) < 3 THEN ':*' ELSE '' END,
            ' & ')
        FROM generate_series(1, greatest(length(term) - 2, 1)) AS start_index
    )::tsquery;
END
$$;
-- +goose StatementEnd

-- The shortest pending list bounds both the merge that a confirmation can trigger
-- and the unindexed entries that every search reads.
CREATE INDEX transactions_by_note ON transactions USING gin (get_note_trigrams(business_id, note))
    WITH (gin_pending_list_limit = 64)
    WHERE note <> '';
