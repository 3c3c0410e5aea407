-- +goose Up
CREATE TABLE bank_accounts (
    id                       uuid PRIMARY KEY,
    business_id              uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
    holder_name              text NOT NULL,
    -- AES-256-GCM, authenticated together with id.
    encrypted_account_number bytea NOT NULL,
    account_last4            text NOT NULL,
    ifsc                     text NOT NULL,
    status                   text NOT NULL CHECK (status IN ('verifying', 'verified', 'failed')),
    reason                   text,
    -- When the next call to the provider is due; NULL when none is needed.
    next_attempt_at          timestamptz,
    created_at               timestamptz NOT NULL,
    -- A removed account keeps its row, because withdrawals refer to it.
    removed_at               timestamptz
);

CREATE INDEX bank_accounts_by_business ON bank_accounts (business_id);
CREATE INDEX bank_accounts_due ON bank_accounts (next_attempt_at) WHERE next_attempt_at IS NOT NULL;

CREATE TABLE withdrawals (
    id              uuid PRIMARY KEY,
    request_id      uuid NOT NULL CONSTRAINT withdrawals_one_per_request UNIQUE,
    business_id     uuid NOT NULL REFERENCES businesses,
    bank_account_id uuid NOT NULL REFERENCES bank_accounts,
    transaction_id  uuid NOT NULL UNIQUE REFERENCES transactions ON DELETE CASCADE,
    amount_paise    bigint NOT NULL CHECK (amount_paise > 0),
    status          text NOT NULL CHECK (status IN ('requested', 'processing', 'paid', 'rejected', 'reversed')),
    bank_ref        text,
    reason          text,
    -- When the provider accepted the payout; NULL while it is unsent.
    submitted_at    timestamptz,
    -- When the payout is next sent or, once submitted, its status is next polled.
    next_attempt_at timestamptz,
    created_at      timestamptz NOT NULL,
    updated_at      timestamptz NOT NULL,
    CHECK ((status IN ('requested', 'processing')) = (next_attempt_at IS NOT NULL))
);

CREATE INDEX withdrawals_by_time ON withdrawals (business_id, created_at, id);
CREATE INDEX withdrawals_by_bank_account ON withdrawals (bank_account_id);
CREATE INDEX withdrawals_due ON withdrawals (next_attempt_at) WHERE next_attempt_at IS NOT NULL;
