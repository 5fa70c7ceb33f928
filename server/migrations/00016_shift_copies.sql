-- +goose Up
ALTER TABLE shifts ADD COLUMN copied_from_id uuid;
