-- +goose Up
-- The part of an anonymous user's free_used that came from the phone's previous user.
ALTER TABLE users ADD COLUMN inherited_free_used integer NOT NULL DEFAULT 0;

-- +goose Down
ALTER TABLE users DROP COLUMN inherited_free_used;
