package landsurvey

import (
	"encoding/xml"
	"errors"
	"fmt"
	"slices"
	"strconv"
	"strings"

	"github.com/peterstace/simplefeatures/geom"

	"hahlo/server/internal/geometry"
)

// Parcel is one contiguous part of a property.
type Parcel struct {
	ID string
	// Reference is the property's ID as 14 digits.
	Reference string
	// Geometry is in EPSG:3067 and is never empty.
	Geometry geom.MultiPolygon
}

// Key implements provider.Feature.
func (p Parcel) Key() string { return p.ID }

type gmlParcel struct {
	ID             string       `xml:"id,attr"`
	Reference      string       `xml:"nationalCadastralReference"`
	Polygons       []gmlPolygon `xml:"geometry>Polygon"`
	SurfaceMembers []gmlPolygon `xml:"geometry>MultiSurface>surfaceMember>Polygon"`
}

type gmlPolygon struct {
	Exterior  string   `xml:"exterior>LinearRing>posList"`
	Interiors []string `xml:"interior>LinearRing>posList"`
}

// parseParcels parses GML 3.2. Its root element check also rejects an ExceptionReport.
func parseParcels(body []byte) ([]Parcel, error) {
	var collection struct {
		XMLName xml.Name    `xml:"FeatureCollection"`
		Members []gmlParcel `xml:"member>CadastralParcel"`
	}
	if err := xml.Unmarshal(body, &collection); err != nil {
		return nil, fmt.Errorf("decode GML: %w", err)
	}
	parcels := make([]Parcel, len(collection.Members))
	for index, member := range collection.Members {
		var err error
		if parcels[index], err = convertParcel(member); err != nil {
			return nil, fmt.Errorf("member %d: %w", index, err)
		}
	}
	return parcels, nil
}

func convertParcel(source gmlParcel) (Parcel, error) {
	if source.ID == "" {
		return Parcel{}, errors.New("gml:id is missing")
	}
	if !referencePattern.MatchString(source.Reference) {
		return Parcel{}, fmt.Errorf("nationalCadastralReference is %q, expected 14 digits", source.Reference)
	}
	var polygons []geom.Polygon
	for _, polygon := range slices.Concat(source.Polygons, source.SurfaceMembers) {
		var rings []geom.LineString
		for _, positionList := range append([]string{polygon.Exterior}, polygon.Interiors...) {
			ring, err := parseRing(positionList)
			if err != nil {
				return Parcel{}, err
			}
			rings = append(rings, ring)
		}
		polygons = append(polygons, geom.NewPolygon(rings))
	}
	normalized, err := geometry.NormalizePolygons(geom.NewMultiPolygon(polygons).AsGeometry())
	if err != nil {
		return Parcel{}, err
	}
	if normalized.IsEmpty() {
		return Parcel{}, errors.New("geometry has no polygon")
	}
	return Parcel{ID: source.ID, Reference: source.Reference, Geometry: normalized}, nil
}

func parseRing(positionList string) (geom.LineString, error) {
	var coordinates []float64
	for field := range strings.FieldsSeq(positionList) {
		coordinate, err := strconv.ParseFloat(field, 64)
		if err != nil {
			return geom.LineString{}, fmt.Errorf("posList: %w", err)
		}
		coordinates = append(coordinates, coordinate)
	}
	if len(coordinates) < 8 || len(coordinates)%2 != 0 {
		return geom.LineString{}, fmt.Errorf("posList has %d numbers, expected at least four pairs", len(coordinates))
	}
	return geom.NewLineStringXY(coordinates...), nil
}
