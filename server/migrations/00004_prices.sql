-- +goose Up
-- The last good prices of each price region.
CREATE TABLE price_sets (
    region       text PRIMARY KEY,
    published_at timestamptz NOT NULL,
    -- The API's PriceSet.
    content      jsonb NOT NULL
);

-- +goose Down
DROP TABLE price_sets;
