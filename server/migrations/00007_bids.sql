-- +goose Up
CREATE TABLE bids (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL REFERENCES organizations,
    shift_id uuid NOT NULL REFERENCES shifts,
    member_id uuid NOT NULL REFERENCES members,
    note text NOT NULL,
    status text NOT NULL CHECK (status IN ('pending', 'awarded', 'rejected', 'withdrawn')),
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX already_bid ON bids (shift_id, member_id) WHERE status = 'pending';
CREATE INDEX bids_by_shift ON bids (shift_id);
CREATE INDEX bids_by_member ON bids (member_id, updated_at);
CREATE INDEX bids_by_status ON bids (organization_id, status, updated_at);
