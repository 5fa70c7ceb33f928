-- +goose Up
CREATE TABLE messages (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL REFERENCES organizations,
    sender_id uuid NOT NULL REFERENCES members,
    is_for_all boolean NOT NULL,
    audience_unit_ids uuid[] NOT NULL,
    audience_member_ids uuid[] NOT NULL,
    subject text NOT NULL,
    body text NOT NULL,
    sent_at timestamptz NOT NULL,
    recipient_count integer NOT NULL CHECK (recipient_count > 0),
    read_count integer NOT NULL CHECK (read_count BETWEEN 0 AND recipient_count)
);
CREATE INDEX messages_by_time ON messages (organization_id, sent_at, id);

CREATE TABLE message_recipients (
    message_id uuid NOT NULL REFERENCES messages ON DELETE CASCADE,
    member_id uuid NOT NULL REFERENCES members,
    read_at timestamptz,
    PRIMARY KEY (message_id, member_id)
);
CREATE INDEX message_recipients_by_member ON message_recipients (member_id, read_at);

CREATE TABLE attachments (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL REFERENCES organizations,
    uploader_id uuid NOT NULL REFERENCES members,
    message_id uuid REFERENCES messages ON DELETE SET NULL,
    file_name text NOT NULL,
    content_type text NOT NULL,
    size_bytes bigint NOT NULL CHECK (size_bytes > 0),
    created_at timestamptz NOT NULL
);
CREATE INDEX attachments_by_message ON attachments (message_id);

CREATE TABLE events (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL REFERENCES organizations,
    unit_ids uuid[] NOT NULL,
    title text NOT NULL,
    location text NOT NULL,
    notes text NOT NULL,
    start_at timestamptz NOT NULL,
    end_at timestamptz NOT NULL CHECK (end_at > start_at),
    is_cancelled boolean NOT NULL
);
CREATE INDEX events_by_start ON events (organization_id, start_at, id, end_at);
CREATE INDEX events_by_unit ON events USING gin (unit_ids) WITH (fastupdate = off);

CREATE TABLE calendar_subscriptions (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL REFERENCES organizations,
    member_id uuid NOT NULL UNIQUE REFERENCES members,
    secret_hash bytea NOT NULL,
    created_at timestamptz NOT NULL,
    last_fetched_at timestamptz
);
