-- +goose Up
CREATE TABLE users (
    id                      uuid PRIMARY KEY,
    email                   text UNIQUE,
    locale                  text NOT NULL,
    free_used               integer NOT NULL DEFAULT 0,
    -- Analyses completed without Pro after the free ones were used.
    grace_used              integer NOT NULL DEFAULT 0,
    subscription_product_id text,
    subscription_expires_at timestamptz,
    -- The last timestamp issued to one of this user's sync records.
    sync_clock              timestamptz NOT NULL DEFAULT 'epoch',
    -- The account that took over this anonymous user's data.
    merged_into_id          uuid REFERENCES users ON DELETE CASCADE,
    deletion_requested_at   timestamptz,
    created_at              timestamptz NOT NULL
);
CREATE INDEX users_merged_into_id_index ON users (merged_into_id) WHERE merged_into_id IS NOT NULL;
CREATE INDEX users_deletion_index ON users (deletion_requested_at) WHERE deletion_requested_at IS NOT NULL;

CREATE TABLE sign_in_codes (
    email           text PRIMARY KEY,
    code_hash       bytea NOT NULL,
    locale          text NOT NULL,
    failed_attempts integer NOT NULL,
    expires_at      timestamptz NOT NULL
);

-- +goose Down
DROP TABLE sign_in_codes;
DROP TABLE users;
