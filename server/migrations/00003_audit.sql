-- +goose Up
CREATE TABLE audit_entries (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL REFERENCES organizations,
    actor_id uuid REFERENCES members,
    action text NOT NULL,
    kind text NOT NULL,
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
CREATE INDEX audit_entries_by_kind ON audit_entries (organization_id, kind, created_at, id);
CREATE INDEX audit_entries_by_record ON audit_entries (record_id, record_type);
CREATE INDEX audit_entries_by_actor ON audit_entries (actor_id);
CREATE INDEX audit_entries_by_member ON audit_entries USING gin (member_ids);

-- +goose StatementBegin
CREATE FUNCTION reject_audit_entry_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION 'audit_entries is append-only: % is not allowed', TG_OP;
END
$$;
-- +goose StatementEnd

-- A trigger, because revoked privileges do not bind a superuser.
CREATE TRIGGER audit_entries_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_entries
    FOR EACH STATEMENT EXECUTE FUNCTION reject_audit_entry_change();
