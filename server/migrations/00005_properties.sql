-- +goose Up
CREATE TABLE cached_properties (
    property_id  text PRIMARY KEY,
    -- The API's Property and Compartment list. They are only read whole, which json does faster
    -- than jsonb.
    property     json NOT NULL,
    compartments json NOT NULL,
    fetched_at   timestamptz NOT NULL
);

-- Outlines answer a look-up by position, so that a property is served without decoding it.
CREATE TABLE cached_outlines (
    property_id    text NOT NULL REFERENCES cached_properties ON DELETE CASCADE,
    -- Empty for the property's boundary.
    compartment_id text NOT NULL,
    -- The bounding box and the WKB geometry, both in EPSG:3067.
    bounds         box NOT NULL,
    geometry       bytea NOT NULL,
    PRIMARY KEY (property_id, compartment_id)
);
CREATE INDEX cached_outlines_bounds_index ON cached_outlines USING gist (bounds);

-- +goose Down
DROP TABLE cached_outlines;
DROP TABLE cached_properties;
