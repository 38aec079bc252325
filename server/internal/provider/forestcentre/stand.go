package forestcentre

import (
	"encoding/json"
	"errors"
	"fmt"

	"github.com/peterstace/simplefeatures/geom"

	"hahlo/server/internal/api"
	"hahlo/server/internal/geometry"
)

// Stand is a Forest Centre stand. Stands have no property ID and can cross property boundaries.
type Stand struct {
	// Geometry is in EPSG:3067. It can be empty.
	Geometry geom.MultiPolygon
	// MunicipalityCode is 0 when unknown.
	MunicipalityCode int
	// Attributes lacks what depends on the property: its ID, the geometry, label position and area.
	Attributes api.Compartment
}

// Key implements provider.Feature.
func (s Stand) Key() string { return s.Attributes.ID }

type feature struct {
	// Geometry is decoded separately, because geom.Geometry refuses a self-intersecting ring.
	Geometry   *json.RawMessage `json:"geometry"`
	Properties attributes       `json:"properties"`
}

func parseStands(body []byte) ([]Stand, error) {
	var collection struct {
		Features []feature `json:"features"`
	}
	if err := json.Unmarshal(body, &collection); err != nil {
		return nil, fmt.Errorf("decode GeoJSON: %w", err)
	}
	if collection.Features == nil {
		return nil, errors.New(`member "features" is missing`)
	}
	stands := make([]Stand, len(collection.Features))
	for index, source := range collection.Features {
		var err error
		if stands[index], err = convertFeature(source); err != nil {
			return nil, fmt.Errorf("feature %d: %w", index, err)
		}
	}
	return stands, nil
}

func convertFeature(source feature) (Stand, error) {
	if source.Properties.StandID == "" {
		return Stand{}, errors.New(`attribute "standid" is missing`)
	}
	stand := Stand{MunicipalityCode: source.Properties.MunicipalityNumber.toInt(), Attributes: convertAttributes(source.Properties)}
	if source.Geometry == nil {
		return stand, nil
	}
	decoded, err := geom.UnmarshalGeoJSON(*source.Geometry, geom.NoValidate{})
	if err != nil {
		return Stand{}, fmt.Errorf("decode geometry: %w", err)
	}
	stand.Geometry, err = geometry.NormalizePolygons(decoded)
	return stand, err
}
