-- +goose Up
CREATE TABLE organizations (
    id uuid PRIMARY KEY,
    code text NOT NULL CONSTRAINT organization_code_taken UNIQUE,
    name text NOT NULL,
    time_zone text NOT NULL,
    allowed_notify_categories text[] NOT NULL,
    require_location_for_clock boolean NOT NULL,
    geofence jsonb,
    clock_grace_min integer NOT NULL CHECK (clock_grace_min >= 0),
    pay_period_start date NOT NULL,
    pay_period_days integer NOT NULL CHECK (pay_period_days > 0),
    is_public_agency boolean NOT NULL,
    swap_credit_rule text NOT NULL CHECK (swap_credit_rule IN ('assignee', 'first_scheduled')),
    cover_credit_rule text NOT NULL CHECK (cover_credit_rule IN ('assignee', 'first_scheduled')),
    ranking_policy text NOT NULL CHECK (ranking_policy IN ('seniority', 'fewest_extra_hours', 'longest_since_award')),
    created_at timestamptz NOT NULL
);

CREATE TABLE units (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL REFERENCES organizations,
    name text NOT NULL,
    geofence jsonb,
    archived boolean NOT NULL
);
CREATE UNIQUE INDEX unit_name_taken ON units (organization_id, lower(name));

CREATE TABLE positions (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL REFERENCES organizations,
    name text NOT NULL,
    min_rest_hours integer,
    max_continuous_hours integer,
    archived boolean NOT NULL
);
CREATE UNIQUE INDEX position_name_taken ON positions (organization_id, lower(name));

CREATE TABLE pto_types (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL REFERENCES organizations,
    name text NOT NULL,
    unit text NOT NULL CHECK (unit IN ('hours', 'days')),
    archived boolean NOT NULL
);
CREATE UNIQUE INDEX pto_type_name_taken ON pto_types (organization_id, lower(name));

-- Removes case and accents, so that names sort and match alike under every database locale.
CREATE FUNCTION fold_name(name text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
    RETURN lower(regexp_replace(normalize(name, NFD), '[\u0300-\u036f]', '', 'g'));

CREATE TABLE members (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL REFERENCES organizations,
    email text NOT NULL,
    display_name text NOT NULL,
    sort_name text NOT NULL GENERATED ALWAYS AS (fold_name(display_name)) STORED,
    role text NOT NULL CHECK (role IN ('worker', 'supervisor', 'admin')),
    unit_ids uuid[] NOT NULL,
    position_ids uuid[] NOT NULL,
    active boolean NOT NULL,
    phone text,
    employee_number text,
    hire_date date,
    created_at timestamptz NOT NULL,
    CONSTRAINT email_taken UNIQUE (organization_id, email),
    CONSTRAINT employee_number_taken UNIQUE (organization_id, employee_number)
);
CREATE INDEX members_by_name ON members (organization_id, sort_name, id);
CREATE INDEX members_by_unit ON members USING gin (unit_ids) WITH (fastupdate = off);
CREATE INDEX members_admins ON members (organization_id) WHERE role = 'admin';

CREATE TABLE invitations (
    member_id uuid PRIMARY KEY REFERENCES members,
    organization_id uuid NOT NULL REFERENCES organizations,
    language text NOT NULL,
    queued_at timestamptz NOT NULL,
    next_attempt_at timestamptz
);
CREATE INDEX invitations_outbox ON invitations (next_attempt_at) WHERE next_attempt_at IS NOT NULL;
