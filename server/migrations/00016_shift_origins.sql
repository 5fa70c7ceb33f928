-- +goose Up
ALTER TABLE shifts ADD COLUMN copied_from_id uuid, ADD COLUMN generated_date date;

UPDATE shifts SET generated_date = (anchor_at AT TIME ZONE time_zone)::date
FROM organizations WHERE organizations.id = organization_id AND crew_membership_id IS NOT NULL;
