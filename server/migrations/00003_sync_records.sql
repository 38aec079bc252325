-- +goose Up
CREATE TABLE sync_records (
    user_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind            text NOT NULL,
    id              text NOT NULL,
    -- json, because jsonb rejects \u0000 in users' text.
    body            json NOT NULL,
    is_deleted      boolean NOT NULL,
    edited_at       timestamptz NOT NULL,
    changed_at      timestamptz NOT NULL,
    clamped_digests json,
    PRIMARY KEY (user_id, kind, id)
);
CREATE INDEX sync_records_change_index ON sync_records (user_id, changed_at);

-- +goose Down
DROP TABLE sync_records;
