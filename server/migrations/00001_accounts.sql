-- +goose Up
CREATE TABLE users (
    id                      uuid PRIMARY KEY,
    email                   text UNIQUE,
    locale                  text NOT NULL,
    free_used               integer NOT NULL,
    grace_used              integer NOT NULL,
    quota_ended_at          timestamptz,
    subscription_product_id text,
    subscription_expires_at timestamptz,
    sync_clock              timestamptz NOT NULL,
    is_deleted              boolean NOT NULL,
    created_at              timestamptz NOT NULL
);
CREATE INDEX users_deleted_index ON users (id) WHERE is_deleted;

-- Distinguishes a deleted user's token from that of a user who is missing for another reason,
-- such as a restored backup.
CREATE TABLE user_tombstones (
    id_hash bytea PRIMARY KEY
);

CREATE TABLE sign_in_codes (
    email           text PRIMARY KEY,
    code_hash       bytea NOT NULL,
    locale          text NOT NULL,
    failed_attempts integer NOT NULL,
    expires_at      timestamptz NOT NULL
);

-- +goose Down
DROP TABLE sign_in_codes;
DROP TABLE user_tombstones;
DROP TABLE users;
