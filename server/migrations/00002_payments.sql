-- +goose Up
-- A verified VPA attributes payments to its business for ever.
CREATE TABLE verified_vpas (
    vpa         text PRIMARY KEY CHECK (vpa = lower(vpa)),
    business_id uuid NOT NULL REFERENCES businesses,
    verified_at timestamptz NOT NULL
);

-- Verification requests that the provider has not accepted yet.
CREATE TABLE vpa_submissions (
    id              uuid PRIMARY KEY REFERENCES businesses ON DELETE CASCADE,
    vpa             text NOT NULL,
    created_at      timestamptz NOT NULL,
    next_attempt_at timestamptz NOT NULL
);

-- No changing column is indexed and pages are half empty, so updates are HOT.
CREATE TABLE wallets (
    business_id        uuid PRIMARY KEY REFERENCES businesses,
    -- A provider's fee can take the balance below zero or below held_paise.
    balance_paise      bigint NOT NULL DEFAULT 0,
    held_paise         bigint NOT NULL DEFAULT 0 CHECK (held_paise >= 0),
    withdrawals_paused boolean NOT NULL DEFAULT false,
    -- The successful collections on the Asia/Kolkata day of updated_at.
    day_paise          bigint NOT NULL DEFAULT 0,
    day_count          bigint NOT NULL DEFAULT 0,
    version            bigint NOT NULL DEFAULT 0,
    updated_at         timestamptz NOT NULL
) WITH (fillfactor = 50);

CREATE TABLE collection_requests (
    id             uuid PRIMARY KEY,
    business_id    uuid NOT NULL REFERENCES businesses,
    created_by     uuid NOT NULL REFERENCES users,
    amount_paise   bigint CHECK (amount_paise BETWEEN 100 AND 10000000),
    note           text NOT NULL,
    kind           text NOT NULL CHECK (kind IN ('dynamic', 'static')),
    upi_uri        text NOT NULL,
    payment_token  text NOT NULL UNIQUE,
    status         text NOT NULL CHECK (status IN ('pending', 'success', 'failed', 'expired')),
    paid_paise     bigint NOT NULL DEFAULT 0,
    payment_count  integer NOT NULL DEFAULT 0,
    paid_at        timestamptz,
    transaction_id uuid,
    expires_at     timestamptz,
    created_at     timestamptz NOT NULL,
    CHECK ((kind = 'dynamic') = (amount_paise IS NOT NULL)),
    CHECK ((kind = 'dynamic') = (expires_at IS NOT NULL)),
    CHECK (kind = 'dynamic' OR status = 'pending'),
    CHECK (kind = 'static' OR (status = 'success') = (payment_count > 0))
);

-- Both indexes hold only the requests that await a payment.
CREATE INDEX collection_requests_open_by_expiry ON collection_requests (expires_at)
    WHERE kind = 'dynamic' AND status IN ('pending', 'failed');
CREATE INDEX collection_requests_open_by_business ON collection_requests (business_id, created_at, id)
    WHERE kind = 'dynamic' AND status IN ('pending', 'failed');

-- transactions, ledger_entries and daily_totals have no foreign keys, each of
-- which would cost a query and a row lock per payment. They are written only
-- under the wallet's row lock, and `bohni ledger verify` checks the references.
CREATE TABLE transactions (
    id                uuid PRIMARY KEY,
    business_id       uuid NOT NULL,
    request_id        uuid,
    withdrawal_id     uuid,
    type              text NOT NULL CHECK (type IN ('collection', 'withdrawal', 'reversal', 'fee')),
    direction         text NOT NULL CHECK (direction IN ('credit', 'debit')),
    amount_paise      bigint NOT NULL CHECK (amount_paise > 0),
    status            text NOT NULL CHECK (status IN ('pending', 'success', 'failed')),
    upi_ref           text COLLATE "C",
    payer_vpa_masked  text,
    note              text NOT NULL DEFAULT '',
    reason            text,
    is_repeat_payment boolean NOT NULL DEFAULT false,
    created_at        timestamptz NOT NULL,
    settled_at        timestamptz,
    CHECK ((direction = 'credit') = (type IN ('collection', 'reversal'))),
    CHECK (type <> 'collection' OR status <> 'success' OR upi_ref IS NOT NULL)
);

CREATE INDEX transactions_by_time ON transactions (business_id, created_at, id);

-- A reference is credited once per business. It is stored reversed so that the
-- same index answers a search by its last digits.
CREATE UNIQUE INDEX transactions_one_per_reference
    ON transactions (business_id, reverse(upi_ref), status)
    WHERE type = 'collection';

CREATE TABLE ledger_entries (
    business_id    uuid NOT NULL,
    version        bigint NOT NULL,
    transaction_id uuid NOT NULL UNIQUE,
    -- Negative for a debit.
    amount_paise   bigint NOT NULL CHECK (amount_paise <> 0),
    balance_paise  bigint NOT NULL,
    created_at     timestamptz NOT NULL,
    PRIMARY KEY (business_id, version)
);

-- Successful collections per Asia/Kolkata day, so that totals do not scan transactions.
CREATE TABLE daily_totals (
    business_id   uuid NOT NULL,
    day           date NOT NULL,
    -- The nil UUID stands for the static QR.
    collected_by  uuid NOT NULL,
    amount_paise  bigint NOT NULL,
    payment_count bigint NOT NULL,
    PRIMARY KEY (business_id, day, collected_by)
) WITH (fillfactor = 70);

-- +goose StatementBegin
CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION '% on % is refused by %', TG_OP, TG_TABLE_NAME, TG_NAME
        USING ERRCODE = 'restrict_violation';
END;
$$;
-- +goose StatementEnd

-- +goose StatementBegin
CREATE FUNCTION is_business_deleted(business_id uuid) RETURNS boolean LANGUAGE sql STABLE AS $$
    SELECT EXISTS (SELECT FROM businesses WHERE id = $1 AND deleted_at IS NOT NULL);
$$;
-- +goose StatementEnd

CREATE TRIGGER ledger_entries_append_only BEFORE UPDATE OR TRUNCATE ON ledger_entries
    FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();

-- Only the retention purge deletes, and only the rows of a deleted business.
CREATE TRIGGER ledger_entries_retained BEFORE DELETE ON ledger_entries
    FOR EACH ROW WHEN (NOT is_business_deleted(OLD.business_id)) EXECUTE FUNCTION refuse_change();
CREATE TRIGGER transactions_retained BEFORE DELETE ON transactions
    FOR EACH ROW WHEN (NOT is_business_deleted(OLD.business_id)) EXECUTE FUNCTION refuse_change();

CREATE TRIGGER transactions_amount_immutable
    BEFORE UPDATE OF id, business_id, type, direction, amount_paise, upi_ref ON transactions
    FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
CREATE TRIGGER transactions_status_final BEFORE UPDATE OF status ON transactions
    FOR EACH ROW WHEN (OLD.status <> 'pending') EXECUTE FUNCTION refuse_change();
