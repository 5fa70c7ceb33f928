-- +goose Up
CREATE TABLE time_off_requests (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL REFERENCES organizations,
    member_id uuid NOT NULL REFERENCES members,
    pto_type_id uuid NOT NULL REFERENCES pto_types,
    start_date date NOT NULL,
    end_date date NOT NULL CHECK (end_date >= start_date),
    start_time text,
    hours_per_day numeric(6, 3) NOT NULL CHECK (hours_per_day > 0),
    total_amount numeric(12, 3) NOT NULL CHECK (total_amount >= 0),
    note text NOT NULL,
    status text NOT NULL CHECK (status IN ('pending', 'approved', 'denied', 'cancelled')),
    is_absence boolean NOT NULL,
    is_unpaid boolean NOT NULL,
    approver_id uuid REFERENCES members,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL
);
CREATE INDEX time_off_requests_by_member ON time_off_requests (member_id, created_at, id);
CREATE INDEX time_off_requests_by_update ON time_off_requests (organization_id, updated_at, id);
CREATE INDEX time_off_requests_by_status ON time_off_requests (organization_id, status, updated_at);
CREATE INDEX absences_by_approver ON time_off_requests (approver_id) WHERE is_absence;

CREATE TABLE time_off_days (
    request_id uuid NOT NULL REFERENCES time_off_requests,
    date date NOT NULL,
    part_index integer NOT NULL,
    organization_id uuid NOT NULL REFERENCES organizations,
    member_id uuid NOT NULL REFERENCES members,
    pto_type_id uuid NOT NULL REFERENCES pto_types,
    partial_start_at timestamptz,
    partial_end_at timestamptz CHECK (partial_end_at > partial_start_at),
    paid_minutes integer NOT NULL CHECK (paid_minutes >= 0),
    is_excluded boolean NOT NULL,
    is_approved boolean NOT NULL,
    PRIMARY KEY (request_id, date, part_index)
);
CREATE INDEX time_off_days_by_member ON time_off_days (member_id, date);
CREATE INDEX time_off_days_by_date ON time_off_days (organization_id, date) WHERE is_approved;

CREATE TABLE pto_balances (
    member_id uuid NOT NULL REFERENCES members,
    pto_type_id uuid NOT NULL REFERENCES pto_types,
    organization_id uuid NOT NULL REFERENCES organizations,
    -- Negative when comp time that was already taken is recomputed.
    available numeric(15, 3) NOT NULL,
    pending numeric(15, 3) NOT NULL CHECK (pending >= 0),
    used numeric(15, 3) NOT NULL CHECK (used >= 0),
    PRIMARY KEY (member_id, pto_type_id)
);

CREATE TABLE pto_ledger_entries (
    id uuid PRIMARY KEY,
    sequence bigint GENERATED ALWAYS AS IDENTITY,
    organization_id uuid NOT NULL REFERENCES organizations,
    member_id uuid NOT NULL,
    pto_type_id uuid NOT NULL,
    cause text NOT NULL CHECK (cause IN
        ('adjustment', 'import', 'accrual', 'comp_time', 'request', 'approval', 'denial', 'cancellation', 'refund', 'absence')),
    available_change numeric(15, 3) NOT NULL,
    pending_change numeric(15, 3) NOT NULL,
    used_change numeric(15, 3) NOT NULL,
    available_after numeric(15, 3) NOT NULL,
    pending_after numeric(15, 3) NOT NULL,
    start_date date,
    end_date date,
    request_id uuid REFERENCES time_off_requests,
    reason text NOT NULL,
    actor_id uuid REFERENCES members,
    created_at timestamptz NOT NULL,
    FOREIGN KEY (member_id, pto_type_id) REFERENCES pto_balances
);
CREATE INDEX pto_ledger_entries_by_balance ON pto_ledger_entries (member_id, pto_type_id, sequence);
CREATE UNIQUE INDEX pto_ledger_entries_by_request ON pto_ledger_entries (request_id, cause) WHERE request_id IS NOT NULL;
CREATE UNIQUE INDEX pto_ledger_entries_by_accrual ON pto_ledger_entries (member_id, pto_type_id, start_date) WHERE cause = 'accrual';
