-- +goose Up
CREATE TABLE businesses (
    id                 uuid PRIMARY KEY,
    legal_name         text NOT NULL,
    display_name       text NOT NULL,
    vpa                text NOT NULL CHECK (vpa = lower(vpa)),
    vpa_status         text NOT NULL CHECK (vpa_status IN ('verifying', 'verified', 'failed')),
    vpa_failure_reason text,
    -- When the provider accepted the verification request; NULL while it is unsent.
    vpa_submitted_at   timestamptz,
    mobile             text NOT NULL,
    status             text NOT NULL CHECK (status IN ('active', 'suspended')),
    payment_token      text NOT NULL UNIQUE,
    created_at         timestamptz NOT NULL,
    deleted_at         timestamptz
);

CREATE INDEX businesses_verifying_vpa ON businesses (vpa) WHERE vpa_status = 'verifying';

CREATE TABLE users (
    id                   uuid PRIMARY KEY,
    business_id          uuid NOT NULL REFERENCES businesses,
    username             text NOT NULL UNIQUE CHECK (username = lower(username)),
    role                 text NOT NULL CHECK (role IN ('owner', 'cashier')),
    mobile               text NOT NULL,
    mobile_verified      boolean NOT NULL,
    password_hash        text,
    pin_hash             bytea,
    failed_logins        integer NOT NULL DEFAULT 0,
    last_failed_login_at timestamptz,
    locked_until         timestamptz,
    failed_pins          integer NOT NULL DEFAULT 0,
    active               boolean NOT NULL,
    created_at           timestamptz NOT NULL,
    deleted_at           timestamptz
);

CREATE INDEX users_by_business ON users (business_id, created_at, id);
CREATE UNIQUE INDEX users_one_owner ON users (business_id) WHERE role = 'owner';
