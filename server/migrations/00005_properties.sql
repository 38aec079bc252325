-- +goose Up
CREATE TABLE cached_properties (
    property_id text PRIMARY KEY,
    -- The bounding box, with longitude as x and latitude as y.
    bounds      box NOT NULL,
    -- The API's CompartmentLookup. It is only read whole, which json does faster than jsonb.
    content     json NOT NULL,
    fetched_at  timestamptz NOT NULL
);
CREATE INDEX cached_properties_bounds_index ON cached_properties USING gist (bounds);

-- +goose Down
DROP TABLE cached_properties;
