-- +goose Up
CREATE TABLE audit_entries (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL REFERENCES organizations,
    actor_id uuid REFERENCES members,
    action text NOT NULL,
    record_type text NOT NULL,
    record_id uuid NOT NULL,
    member_ids uuid[] NOT NULL,
    old_values jsonb,
    new_values jsonb,
    reason text NOT NULL,
    is_self_decision boolean NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX audit_entries_by_time ON audit_entries (organization_id, created_at, id);
CREATE INDEX audit_entries_by_record ON audit_entries (record_id);
CREATE INDEX audit_entries_by_member ON audit_entries USING gin (member_ids);
