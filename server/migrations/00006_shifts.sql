-- +goose Up
CREATE EXTENSION IF NOT EXISTS btree_gist;

CREATE TABLE shifts (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL REFERENCES organizations,
    unit_id uuid NOT NULL REFERENCES units,
    position_id uuid NOT NULL REFERENCES positions,
    start_at timestamptz NOT NULL,
    end_at timestamptz NOT NULL CHECK (end_at > start_at AND end_at <= start_at + interval '96 hours'),
    anchor_at timestamptz NOT NULL CHECK (anchor_at <= start_at),
    status text NOT NULL CHECK (status IN ('draft', 'published', 'open', 'cancelled')),
    assignee_id uuid REFERENCES members,
    assignment_kind text NOT NULL
        CHECK (assignment_kind IN ('scheduled', 'awarded', 'volunteer', 'mandatory', 'swap', 'cover')),
    acknowledged_at timestamptz,
    credited_member_id uuid REFERENCES members,
    bid_close_at timestamptz,
    notes text NOT NULL,
    vacated_by_time_off_id uuid REFERENCES time_off_requests,
    crew_membership_id uuid,
    creation_entry_id uuid,
    is_modified boolean NOT NULL,
    is_discarded boolean NOT NULL CHECK (NOT is_discarded OR status = 'cancelled'),
    CHECK (status <> 'published' OR assignee_id IS NOT NULL),
    CHECK (status <> 'open' OR assignee_id IS NULL),
    -- Deferred, because a valid swap overlaps between its two row updates.
    CONSTRAINT shift_overlap EXCLUDE USING gist (assignee_id WITH =, tstzrange(start_at, end_at) WITH &&)
        WHERE (status = 'published') DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX shifts_by_start ON shifts (organization_id, status, start_at, end_at);
CREATE INDEX shifts_by_unit ON shifts (unit_id, start_at, end_at);
CREATE INDEX shifts_by_assignee ON shifts (assignee_id, start_at, end_at);
CREATE INDEX shifts_by_credited_member ON shifts (credited_member_id, start_at) WHERE credited_member_id IS NOT NULL;
CREATE INDEX shifts_by_time_off ON shifts (vacated_by_time_off_id) WHERE vacated_by_time_off_id IS NOT NULL;
