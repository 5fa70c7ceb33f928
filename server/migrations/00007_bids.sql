-- +goose Up
CREATE TABLE bids (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL REFERENCES organizations,
    shift_id uuid NOT NULL REFERENCES shifts,
    unit_id uuid NOT NULL REFERENCES units,
    member_id uuid NOT NULL REFERENCES members,
    note text NOT NULL,
    status text NOT NULL CHECK (status IN ('pending', 'awarded', 'rejected', 'withdrawn')),
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX already_bid ON bids (shift_id, member_id) WHERE status = 'pending';
CREATE INDEX bids_by_shift ON bids (shift_id);
CREATE INDEX bids_by_member ON bids (member_id, updated_at);
CREATE INDEX bids_by_unit ON bids (unit_id, updated_at);
CREATE INDEX bids_by_status ON bids (organization_id, status, updated_at);
CREATE INDEX bids_by_update ON bids (organization_id, updated_at, id);

-- One row for each closing that approvers have been told about. A moved bid_close_at is a new closing.
CREATE TABLE bid_closings (
    shift_id uuid NOT NULL REFERENCES shifts ON DELETE CASCADE,
    closed_at timestamptz NOT NULL,
    PRIMARY KEY (shift_id, closed_at)
);
CREATE INDEX shifts_with_bid_closing ON shifts (end_at) WHERE status = 'open' AND bid_close_at IS NOT NULL;

CREATE TABLE awards (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL REFERENCES organizations,
    shift_id uuid NOT NULL REFERENCES shifts,
    member_id uuid NOT NULL REFERENCES members,
    approver_id uuid NOT NULL REFERENCES members,
    kind text NOT NULL CHECK (kind IN ('awarded', 'volunteer', 'mandatory')),
    ranking jsonb NOT NULL,
    candidate_count integer NOT NULL,
    is_out_of_order boolean NOT NULL,
    reason text NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX awards_by_shift ON awards (shift_id);
CREATE INDEX awards_by_member ON awards (organization_id, member_id) INCLUDE (id, kind, created_at);

ALTER TABLE shifts ADD COLUMN award_id uuid REFERENCES awards;
CREATE INDEX shifts_by_award ON shifts (award_id) INCLUDE (anchor_at, start_at, end_at)
    WHERE award_id IS NOT NULL AND status = 'published';
