-- +goose Up
CREATE TABLE notifications (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL REFERENCES organizations,
    member_id uuid NOT NULL REFERENCES members,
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
CREATE INDEX notifications_outbox ON notifications (created_at) WHERE push_claimed_at IS NULL;
