-- +goose Up
CREATE TABLE notifications (
    id uuid PRIMARY KEY,
    -- No foreign keys: the insert copies both ids from the member's row, which is never deleted, and a check for each
    -- recipient would slow a broadcast.
    organization_id uuid NOT NULL,
    member_id uuid NOT NULL,
    category text NOT NULL,
    kind text NOT NULL,
    params jsonb NOT NULL,
    record_type text NOT NULL,
    record_id uuid,
    created_at timestamptz NOT NULL,
    read_at timestamptz,
    push_claimed_at timestamptz
);
CREATE INDEX notifications_by_member ON notifications (member_id, created_at, id);
CREATE INDEX notifications_outbox ON notifications (organization_id, id) WHERE push_claimed_at IS NULL;
CREATE INDEX notifications_unread ON notifications (member_id) WHERE read_at IS NULL;

-- A member without a row has the defaults.
CREATE TABLE notification_preferences (
    member_id uuid PRIMARY KEY REFERENCES members,
    organization_id uuid NOT NULL REFERENCES organizations,
    categories jsonb NOT NULL,
    reminder_offset_min integer NOT NULL CHECK (reminder_offset_min IN (0, 15, 30, 60, 120)),
    language text NOT NULL,
    uses_24_hour_clock boolean NOT NULL
);

-- A session is one sign-in on one phone, so revoking it ends that phone's pushes.
CREATE TABLE push_tokens (
    token text PRIMARY KEY,
    platform text NOT NULL CHECK (platform IN ('ios', 'android')),
    organization_id uuid NOT NULL REFERENCES organizations,
    member_id uuid NOT NULL REFERENCES members,
    session_id uuid NOT NULL UNIQUE REFERENCES sessions ON DELETE CASCADE
);
CREATE INDEX push_tokens_by_member ON push_tokens (member_id);
