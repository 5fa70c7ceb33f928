-- +goose Up
CREATE TABLE swap_requests (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL REFERENCES organizations,
    type text NOT NULL CHECK (type IN ('swap', 'cover')),
    requester_id uuid NOT NULL REFERENCES members,
    requester_shift_id uuid NOT NULL REFERENCES shifts,
    counterpart_id uuid REFERENCES members CHECK (counterpart_id <> requester_id),
    counterpart_shift_id uuid REFERENCES shifts,
    shifts jsonb NOT NULL,
    unit_ids uuid[] NOT NULL,
    is_offered_to_anyone boolean NOT NULL,
    hidden_by_member_ids uuid[] NOT NULL,
    status text NOT NULL CHECK (
        status IN ('pending_counterpart', 'pending_approval', 'approved', 'declined', 'denied', 'cancelled', 'expired')
    ),
    approver_id uuid REFERENCES members,
    accepted_at timestamptz,
    expires_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    CHECK ((type = 'swap') = (counterpart_shift_id IS NOT NULL)),
    CHECK (counterpart_id IS NOT NULL OR (type = 'cover' AND is_offered_to_anyone AND accepted_at IS NULL))
);
CREATE INDEX swap_requests_by_status ON swap_requests (status, organization_id, expires_at);
CREATE INDEX swap_requests_by_update ON swap_requests (organization_id, updated_at, id);
CREATE INDEX swap_requests_by_unit ON swap_requests USING gin (unit_ids) WITH (fastupdate = off);
CREATE INDEX swap_requests_by_requester ON swap_requests (requester_id, updated_at);
CREATE INDEX swap_requests_by_counterpart ON swap_requests (counterpart_id, updated_at);
CREATE INDEX swap_requests_by_requester_shift ON swap_requests (requester_shift_id);
CREATE INDEX swap_requests_by_counterpart_shift ON swap_requests (counterpart_shift_id);
