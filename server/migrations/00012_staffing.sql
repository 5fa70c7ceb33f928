-- +goose Up
CREATE TABLE staffing_requirements (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL REFERENCES organizations,
    unit_id uuid NOT NULL REFERENCES units,
    position_id uuid NOT NULL REFERENCES positions,
    weekdays integer[] NOT NULL CHECK (weekdays <@ '{0,1,2,3,4,5,6}'),
    start_time text NOT NULL,
    end_time text NOT NULL,
    min_count integer NOT NULL CHECK (min_count > 0)
);
CREATE INDEX staffing_requirements_by_unit ON staffing_requirements (organization_id, unit_id);
