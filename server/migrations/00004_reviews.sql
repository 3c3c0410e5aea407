-- +goose Up
-- Provider messages that the rules cannot apply and an operator must settle.
CREATE TABLE reviews (
    id                uuid PRIMARY KEY,
    kind              text NOT NULL CHECK (kind IN ('confirmation', 'withdrawal_update')),
    -- Equal for every delivery of one message, so retries share a row.
    deduplication_key text COLLATE "C" NOT NULL UNIQUE,
    reason            text NOT NULL,
    -- The business that the message concerns, when one is known.
    business_id       uuid REFERENCES businesses ON DELETE CASCADE,
    amount_paise      bigint,
    payload           jsonb NOT NULL,
    delivery_count    integer NOT NULL,
    status            text NOT NULL CHECK (status IN ('pending_review', 'credited', 'debited', 'dismissed')),
    resolution_note   text,
    created_at        timestamptz NOT NULL,
    resolved_at       timestamptz,
    CHECK ((status = 'pending_review') = (resolved_at IS NULL))
);

CREATE INDEX reviews_pending ON reviews (created_at, id) WHERE status = 'pending_review';
