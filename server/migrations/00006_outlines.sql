-- +goose Up
-- Outlines answer a look-up by position, so that a property's content is served without decoding it.
TRUNCATE cached_properties;
ALTER TABLE cached_properties
    DROP COLUMN bounds,
    DROP COLUMN content,
    ADD COLUMN property     json NOT NULL,
    ADD COLUMN compartments json NOT NULL;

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
TRUNCATE cached_properties;
ALTER TABLE cached_properties
    DROP COLUMN property,
    DROP COLUMN compartments,
    ADD COLUMN bounds  box NOT NULL,
    ADD COLUMN content json NOT NULL;
CREATE INDEX cached_properties_bounds_index ON cached_properties USING gist (bounds);
