package provider

import (
	"context"
	"fmt"
	"maps"
	"net/url"
	"strconv"

	"github.com/peterstace/simplefeatures/geom"
)

const (
	pageSize        = 1000
	maxFeatureCount = 20 * pageSize
)

// Feature is a WFS feature.
type Feature interface {
	// Key is unique within the feature's layer.
	Key() string
}

// FetchFeatures sends a WFS 2.0 GetFeature request in EPSG:3067 page by page, until a page is
// short. parsePage must return every feature of its page. Duplicates are removed.
func FetchFeatures[F Feature](ctx context.Context, endpoint *Endpoint, filter url.Values, parsePage func([]byte) ([]F, error)) ([]F, error) {
	query := url.Values{
		"service": {"WFS"},
		"version": {"2.0.0"},
		"request": {"GetFeature"},
		"srsName": {"EPSG:3067"},
		"count":   {strconv.Itoa(pageSize)},
	}
	maps.Copy(query, filter)

	var features []F
	for startIndex := 0; startIndex < maxFeatureCount; startIndex += pageSize {
		query.Set("startIndex", strconv.Itoa(startIndex))
		body, err := endpoint.Get(ctx, query)
		if err != nil {
			return nil, err
		}
		page, err := parsePage(body)
		if err != nil {
			return nil, fmt.Errorf("parse page at startIndex %d: %w", startIndex, err)
		}
		features = append(features, page...)
		if len(page) < pageSize {
			return RemoveDuplicates(features), nil
		}
	}
	return nil, fmt.Errorf("the query matches %d or more features", maxFeatureCount)
}

// RemoveDuplicates keeps the first feature with each key.
func RemoveDuplicates[F Feature](features []F) []F {
	var unique []F
	seenKeys := make(map[string]bool, len(features))
	for _, feature := range features {
		if !seenKeys[feature.Key()] {
			seenKeys[feature.Key()] = true
			unique = append(unique, feature)
		}
	}
	return unique
}

// FormatBoundingBox returns the value of a WFS bbox parameter.
func FormatBoundingBox(box geom.Envelope) string {
	minimum, maximum, _ := box.MinMaxXYs()
	return fmt.Sprintf("%.2f,%.2f,%.2f,%.2f,urn:ogc:def:crs:EPSG::3067", minimum.X, minimum.Y, maximum.X, maximum.Y)
}
