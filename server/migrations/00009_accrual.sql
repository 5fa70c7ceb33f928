-- +goose Up
CREATE TABLE accrual_policies (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL REFERENCES organizations,
    pto_type_id uuid NOT NULL REFERENCES pto_types,
    name text NOT NULL,
    tiers jsonb NOT NULL,
    cap numeric(15, 3) CHECK (cap > 0)
);
CREATE UNIQUE INDEX accrual_policy_name_taken ON accrual_policies (organization_id, lower(name));

CREATE TABLE accrual_assignments (
    member_id uuid NOT NULL REFERENCES members,
    pto_type_id uuid NOT NULL REFERENCES pto_types,
    organization_id uuid NOT NULL REFERENCES organizations,
    policy_id uuid REFERENCES accrual_policies ON DELETE SET NULL,
    accrues_from date NOT NULL,
    PRIMARY KEY (member_id, pto_type_id)
);
CREATE INDEX accrual_assignments_by_policy ON accrual_assignments (policy_id);
CREATE INDEX accrual_assignments_by_date ON accrual_assignments (organization_id, accrues_from) WHERE policy_id IS NOT NULL;
