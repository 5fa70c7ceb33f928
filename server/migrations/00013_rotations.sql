-- +goose Up
CREATE TABLE rotations (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL REFERENCES organizations,
    name text NOT NULL,
    cycle jsonb NOT NULL,
    archived boolean NOT NULL
);
CREATE INDEX rotations_by_organization ON rotations (organization_id);
CREATE UNIQUE INDEX rotation_name_taken ON rotations (organization_id, lower(name)) WHERE NOT archived;

CREATE TABLE crew_memberships (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL REFERENCES organizations,
    rotation_id uuid NOT NULL REFERENCES rotations,
    crew_id uuid NOT NULL,
    member_id uuid NOT NULL REFERENCES members,
    unit_id uuid NOT NULL REFERENCES units,
    position_id uuid NOT NULL REFERENCES positions,
    start_date date NOT NULL,
    end_date date CHECK (end_date >= start_date - 1),
    generated_periods jsonb,
    CONSTRAINT already_on_crew EXCLUDE USING gist (member_id WITH =, daterange(start_date, end_date + 1) WITH &&)
);
CREATE INDEX crew_memberships_by_rotation ON crew_memberships (organization_id, rotation_id, member_id);

ALTER TABLE shifts ADD FOREIGN KEY (crew_membership_id) REFERENCES crew_memberships;
CREATE INDEX shifts_by_crew_membership ON shifts (crew_membership_id) WHERE crew_membership_id IS NOT NULL;

CREATE TABLE generations (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL REFERENCES organizations,
    rotation_id uuid NOT NULL REFERENCES rotations,
    mode text NOT NULL CHECK (mode IN ('extend', 'replace', 'withdraw')),
    start_date date NOT NULL,
    end_date date NOT NULL CHECK (end_date >= start_date),
    last_member_id uuid NOT NULL,
    member_count integer NOT NULL,
    processed_member_count integer NOT NULL,
    created_shift_count integer NOT NULL,
    removed_shift_count integer NOT NULL,
    conflict_count integer NOT NULL,
    is_complete boolean NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX generations_by_rotation ON generations (rotation_id, created_at);

CREATE TABLE unannounced_shifts (
    rotation_id uuid NOT NULL REFERENCES rotations,
    shift_id uuid NOT NULL REFERENCES shifts,
    organization_id uuid NOT NULL REFERENCES organizations,
    PRIMARY KEY (rotation_id, shift_id)
);
