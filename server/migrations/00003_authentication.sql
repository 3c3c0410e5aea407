-- +goose Up
-- A row means that the user passed an OTP, or registered, on the device.
CREATE TABLE devices (
    id           uuid PRIMARY KEY,
    user_id      uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- Keyed hash of the id that the phone reports.
    fingerprint  bytea NOT NULL,
    name         text NOT NULL,
    last_used_at timestamptz NOT NULL,
    UNIQUE (user_id, fingerprint)
);

CREATE TABLE sessions (
    id               uuid PRIMARY KEY,
    user_id          uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    device_id        uuid NOT NULL REFERENCES devices,
    failed_passwords integer NOT NULL DEFAULT 0,
    expires_at       timestamptz NOT NULL,
    created_at       timestamptz NOT NULL
);

CREATE INDEX sessions_by_user ON sessions (user_id);
CREATE INDEX sessions_by_device ON sessions (device_id);

-- In the next three tables, subject_id is a user's id or, so that an unknown
-- username behaves like a known one, a keyed hash of that username.

-- A flow that has passed one factor and waits for the next.
CREATE TABLE auth_steps (
    id                 uuid PRIMARY KEY,
    subject_id         uuid NOT NULL,
    kind               text NOT NULL,
    device_fingerprint bytea,
    device_name        text NOT NULL,
    otp_requested      boolean NOT NULL,
    expires_at         timestamptz NOT NULL
);

CREATE INDEX auth_steps_by_subject ON auth_steps (subject_id);

-- One row for each code sent. The newest delivered row is the valid code; the
-- rows of the last hour are the used quota.
CREATE TABLE otps (
    id              uuid PRIMARY KEY,
    subject_id      uuid NOT NULL,
    purpose         text NOT NULL,
    mobile          text NOT NULL,
    code_hash       bytea NOT NULL,
    failed_attempts integer NOT NULL DEFAULT 0,
    delivered       boolean NOT NULL,
    sent_at         timestamptz NOT NULL,
    expires_at      timestamptz NOT NULL
);

CREATE INDEX otps_by_subject ON otps (subject_id, purpose, sent_at);

CREATE TABLE unknown_usernames (
    subject_id           uuid PRIMARY KEY,
    failed_logins        integer NOT NULL DEFAULT 0,
    last_failed_login_at timestamptz,
    locked_until         timestamptz
);

-- Text messages that report an account change, kept until they are delivered.
CREATE TABLE notices (
    id              uuid PRIMARY KEY,
    mobile          text NOT NULL,
    body            text NOT NULL,
    next_attempt_at timestamptz NOT NULL,
    created_at      timestamptz NOT NULL
);
