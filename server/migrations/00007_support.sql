-- +goose Up
CREATE TABLE audit_entries (
    id         bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    actor      text NOT NULL,
    action     text NOT NULL,
    subject    text NOT NULL,
    details    jsonb NOT NULL,
    created_at timestamptz NOT NULL
);

CREATE TABLE support_tickets (
    id             uuid PRIMARY KEY,
    business_id    uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
    user_id        uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    subject        text NOT NULL,
    transaction_id uuid REFERENCES transactions ON DELETE SET NULL,
    status         text NOT NULL CHECK (status IN ('open', 'answered', 'closed')),
    reply_count    integer NOT NULL DEFAULT 0,
    created_at     timestamptz NOT NULL,
    updated_at     timestamptz NOT NULL
);

CREATE INDEX support_tickets_by_business ON support_tickets (business_id, created_at, id);
CREATE INDEX support_tickets_by_status ON support_tickets (status, updated_at);
CREATE INDEX support_tickets_by_user ON support_tickets (user_id);
CREATE INDEX support_tickets_by_transaction ON support_tickets (transaction_id);

-- A ticket is unread for a user while its reply_count exceeds theirs.
CREATE TABLE ticket_reads (
    ticket_id   uuid NOT NULL REFERENCES support_tickets ON DELETE CASCADE,
    user_id     uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    reply_count integer NOT NULL,
    PRIMARY KEY (ticket_id, user_id)
);

CREATE INDEX ticket_reads_by_user ON ticket_reads (user_id);

-- The file of an attachment is named by its id. A job deletes the file and the
-- row of an attachment that no message refers to, so the row outlives its user.
CREATE TABLE attachments (
    id           uuid PRIMARY KEY,
    user_id      uuid REFERENCES users ON DELETE SET NULL,
    content_type text NOT NULL,
    created_at   timestamptz NOT NULL
);

CREATE INDEX attachments_by_user ON attachments (user_id, created_at);

-- The defaults let an agent reply with (ticket_id, author, body) alone.
CREATE TABLE ticket_messages (
    id            uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    sequence      bigint GENERATED ALWAYS AS IDENTITY,
    ticket_id     uuid NOT NULL REFERENCES support_tickets ON DELETE CASCADE,
    author        text NOT NULL CHECK (author IN ('merchant', 'agent')),
    body          text NOT NULL,
    attachment_id uuid UNIQUE REFERENCES attachments,
    -- For an agent's message, when an instance published its ticket.reply event.
    published_at  timestamptz,
    created_at    timestamptz NOT NULL DEFAULT now(),
    CHECK (body <> '' OR attachment_id IS NOT NULL)
);

CREATE INDEX ticket_messages_by_ticket ON ticket_messages (ticket_id, sequence);
CREATE INDEX ticket_messages_unpublished ON ticket_messages (sequence)
    WHERE author = 'agent' AND published_at IS NULL;

-- +goose StatementBegin
CREATE FUNCTION record_agent_reply() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE support_tickets
    SET status = CASE status WHEN 'closed' THEN 'closed' ELSE 'answered' END,
        reply_count = reply_count + 1,
        updated_at = NEW.created_at
    WHERE id = NEW.ticket_id;
    RETURN NULL;
END
$$;
-- +goose StatementEnd

CREATE TRIGGER ticket_messages_agent_reply AFTER INSERT ON ticket_messages
    FOR EACH ROW WHEN (NEW.author = 'agent') EXECUTE FUNCTION record_agent_reply();
