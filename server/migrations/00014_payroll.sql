-- +goose Up
ALTER TABLE organizations ADD COLUMN closed_pay_calendars jsonb;

CREATE TABLE pay_rules (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL REFERENCES organizations,
    name text NOT NULL,
    kind text NOT NULL CHECK (kind IN ('weekly', 'fire', 'law_enforcement', 'hospital', 'exempt')),
    work_period_days integer NOT NULL CHECK (work_period_days BETWEEN 7 AND 28),
    work_period_start date NOT NULL,
    work_period_start_time text NOT NULL,
    contract_threshold_minutes integer CHECK (contract_threshold_minutes > 0),
    hours_source text NOT NULL CHECK (hours_source IN ('punches', 'schedule')),
    counts_time_off boolean NOT NULL,
    comp_time_pto_type_id uuid REFERENCES pto_types,
    comp_time_cap_hours integer NOT NULL,
    is_public_safety boolean NOT NULL,
    archived boolean NOT NULL
);
CREATE UNIQUE INDEX pay_rule_name_taken ON pay_rules (organization_id, lower(name));

CREATE TABLE pay_rule_assignments (
    member_id uuid NOT NULL REFERENCES members,
    start_date date NOT NULL,
    organization_id uuid NOT NULL REFERENCES organizations,
    pay_rule_id uuid NOT NULL REFERENCES pay_rules,
    PRIMARY KEY (member_id, start_date)
);

CREATE TABLE comp_time_elections (
    member_id uuid NOT NULL REFERENCES members,
    period_start date NOT NULL,
    organization_id uuid NOT NULL REFERENCES organizations,
    minutes integer NOT NULL CHECK (minutes >= 0),
    PRIMARY KEY (member_id, period_start)
);

CREATE TABLE timecard_approvals (
    member_id uuid NOT NULL REFERENCES members,
    period_start date NOT NULL,
    organization_id uuid NOT NULL REFERENCES organizations,
    lines jsonb NOT NULL,
    comp_time_pto_type_id uuid REFERENCES pto_types,
    comp_time_requested_minutes integer NOT NULL,
    comp_time_banked_minutes integer NOT NULL CHECK (comp_time_banked_minutes BETWEEN 0 AND comp_time_requested_minutes),
    approver_id uuid NOT NULL REFERENCES members,
    approved_at timestamptz NOT NULL,
    PRIMARY KEY (member_id, period_start)
);

CREATE TABLE pay_code_sets (
    organization_id uuid PRIMARY KEY REFERENCES organizations,
    regular text NOT NULL,
    overtime text NOT NULL,
    comp_time text NOT NULL,
    time_off jsonb NOT NULL
);

CREATE TABLE payroll_exports (
    id uuid PRIMARY KEY,
    sequence bigint GENERATED ALWAYS AS IDENTITY,
    organization_id uuid NOT NULL REFERENCES organizations,
    period_start date NOT NULL,
    period_end date NOT NULL CHECK (period_end >= period_start),
    revision integer NOT NULL CHECK (revision > 0),
    member_count integer NOT NULL,
    totals jsonb NOT NULL,
    omitted_count integer NOT NULL,
    omitted_members jsonb NOT NULL,
    creator_id uuid NOT NULL REFERENCES members,
    created_at timestamptz NOT NULL,
    UNIQUE (organization_id, period_start, revision),
    -- No date is in two exported periods.
    EXCLUDE USING gist (organization_id WITH =, daterange(period_start, period_end, '[]') WITH &&, period_start WITH <>)
);
CREATE INDEX payroll_exports_by_sequence ON payroll_exports (organization_id, sequence, id);

CREATE TABLE payroll_export_entries (
    export_id uuid NOT NULL REFERENCES payroll_exports,
    member_id uuid NOT NULL REFERENCES members,
    organization_id uuid NOT NULL REFERENCES organizations,
    sort_index integer NOT NULL,
    employee_number text NOT NULL,
    member_name text NOT NULL,
    lines jsonb NOT NULL,
    PRIMARY KEY (export_id, member_id)
);

CREATE TABLE exported_periods (
    organization_id uuid NOT NULL REFERENCES organizations,
    period_start date NOT NULL,
    checked_at timestamptz NOT NULL,
    is_outdated boolean NOT NULL,
    PRIMARY KEY (organization_id, period_start)
);
