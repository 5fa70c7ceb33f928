-- +goose Up
CREATE TABLE imported_shift_rows (
    organization_id uuid NOT NULL REFERENCES organizations,
    date date NOT NULL,
    fingerprint uuid NOT NULL,
    shift_id uuid NOT NULL REFERENCES shifts,
    notes text NOT NULL,
    PRIMARY KEY (organization_id, date, fingerprint, shift_id)
);
