-- +goose Up
CREATE TABLE corrections (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL REFERENCES organizations,
    member_id uuid NOT NULL REFERENCES members,
    requester_id uuid NOT NULL REFERENCES members,
    type text NOT NULL CHECK (type IN ('add', 'change', 'void', 'reported_out')),
    status text NOT NULL CHECK (status IN ('pending', 'approved', 'denied', 'cancelled')),
    punch_id uuid CHECK ((punch_id IS NULL) = (type = 'add')),
    original_in_time timestamptz,
    original_out_time timestamptz,
    in_time timestamptz,
    out_time timestamptz,
    reason text NOT NULL,
    approver_id uuid REFERENCES members,
    decision_reason text NOT NULL,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    CHECK (num_nonnulls(in_time, original_in_time, out_time) > 0)
);
CREATE INDEX corrections_by_member ON corrections (member_id, created_at, id);
CREATE INDEX corrections_by_status ON corrections (organization_id, status, updated_at);
CREATE INDEX corrections_by_update ON corrections (organization_id, updated_at, id);

CREATE TABLE punches (
    id uuid PRIMARY KEY,
    -- No foreign key: its check would make every punch of a shift change lock the same organization row.
    organization_id uuid NOT NULL,
    member_id uuid NOT NULL REFERENCES members,
    client_id uuid NOT NULL,
    kind text NOT NULL CHECK (kind IN ('in', 'out')),
    device_time timestamptz NOT NULL,
    tie_breaker integer NOT NULL,
    server_time timestamptz NOT NULL,
    lat double precision,
    lng double precision CHECK ((lng IS NULL) = (lat IS NULL)),
    accuracy_m double precision,
    distance_m double precision,
    location_exception text CHECK (location_exception IN ('outside area', 'no location')),
    has_clock_mismatch boolean NOT NULL,
    is_reported boolean NOT NULL,
    correction_id uuid REFERENCES corrections,
    replaced_by_correction_id uuid REFERENCES corrections,
    UNIQUE (member_id, client_id)
);
CREATE INDEX punches_by_member ON punches (member_id, device_time, tie_breaker);

ALTER TABLE corrections ADD FOREIGN KEY (punch_id) REFERENCES punches;
