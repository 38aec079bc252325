package property

import (
	"cmp"
	"fmt"
	"math"
	"slices"
	"strings"

	"github.com/peterstace/simplefeatures/geom"

	"hahlo/server/internal/api"
	"hahlo/server/internal/geometry"
	"hahlo/server/internal/provider/forestcentre"
	"hahlo/server/internal/provider/landsurvey"
)

// Stands and parcels are digitized separately, so a neighbour's stand overlaps a property in slivers.
const (
	minPieceAreaM2 = 10
	minPieceWidthM = 3
)

// overlay is a property with the stands that lie on it.
type overlay struct {
	property     api.Property
	compartments []api.Compartment
	outlines     []outline
}

// outline is a geometry in EPSG:3067. Without a compartmentID, it is the property's boundary.
type outline struct {
	compartmentID string
	polygons      geom.MultiPolygon
}

// overlayStands cuts stands to a property's parcels.
func overlayStands(id ID, parcels []landsurvey.Parcel, stands []forestcentre.Stand) (overlay, error) {
	boundary, err := mergeParcels(parcels)
	if err != nil {
		return overlay{}, err
	}
	compartments := []api.Compartment{}
	outlines := []outline{{polygons: boundary}}
	var largestAreaM2 float64
	var municipalityCode int
	for _, stand := range stands {
		pieces, err := clipStand(stand.Geometry, boundary)
		if err != nil {
			return overlay{}, fmt.Errorf("clip stand %s: %w", stand.Key(), err)
		}
		if pieces.IsEmpty() {
			continue
		}
		compartment := stand.Attributes
		compartment.PropertyID = id.String()
		compartment.Geometry = encodePolygons(pieces)
		compartment.LabelPosition = encodePosition(findLabelPoint(pieces))
		compartment.AreaHa = computeAreaHa(pieces)
		compartments = append(compartments, compartment)
		outlines = append(outlines, outline{compartmentID: compartment.ID, polygons: pieces})
		if pieces.Area() > largestAreaM2 {
			largestAreaM2, municipalityCode = pieces.Area(), stand.MunicipalityCode
		}
	}
	slices.SortFunc(compartments, compareNumbers)
	return overlay{
		property: api.Property{
			ID:          id.String(),
			Boundary:    encodePolygons(boundary),
			AreaHa:      computeAreaHa(boundary),
			PriceRegion: findPriceRegion(municipalityCode, id.MunicipalityCode()),
		},
		compartments: compartments,
		outlines:     outlines,
	}, nil
}

func mergeParcels(parcels []landsurvey.Parcel) (geom.MultiPolygon, error) {
	geometries := make([]geom.Geometry, len(parcels))
	for index, parcel := range parcels {
		geometries[index] = parcel.Geometry.AsGeometry()
	}
	union, err := geom.UnionMany(geometries)
	if err != nil {
		return geom.MultiPolygon{}, fmt.Errorf("merge %d parcels: %w", len(parcels), err)
	}
	return geometry.ExtractPolygons(union), nil
}

// clipStand returns the parts of a stand that are inside boundary, without slivers.
func clipStand(stand, boundary geom.MultiPolygon) (geom.MultiPolygon, error) {
	intersection, err := geom.Intersection(stand.AsGeometry(), boundary.AsGeometry())
	if err != nil {
		return geom.MultiPolygon{}, err
	}
	pieces := slices.DeleteFunc(geometry.ExtractPolygons(intersection).Dump(), func(piece geom.Polygon) bool {
		return isSliver(piece, stand.Area())
	})
	return geom.NewMultiPolygon(pieces), nil
}

// isSliver is false for a narrow piece that is most of its stand, such as a ditch bank.
func isSliver(piece geom.Polygon, standAreaM2 float64) bool {
	areaM2 := piece.Area()
	meanWidthM := 2 * areaM2 / piece.Boundary().Length()
	return areaM2 < minPieceAreaM2 || (meanWidthM < minPieceWidthM && areaM2 < standAreaM2/2)
}

// findLabelPoint returns a point inside the largest piece.
func findLabelPoint(pieces geom.MultiPolygon) geom.XY {
	largest := slices.MaxFunc(pieces.Dump(), func(a, b geom.Polygon) int { return cmp.Compare(a.Area(), b.Area()) })
	point, _ := largest.Centroid().XY()
	if !geometry.ContainsPoint(largest.AsMultiPolygon(), point) {
		point, _ = largest.PointOnSurface().XY()
	}
	return point
}

func computeAreaHa(polygons geom.MultiPolygon) float64 {
	return math.Round(polygons.Area()/10) / 1000
}

// compareNumbers orders 9 before 10, and 10 before 10.1.
func compareNumbers(a, b api.Compartment) int {
	baseA, _, _ := strings.Cut(a.Number, ".")
	baseB, _, _ := strings.Cut(b.Number, ".")
	return cmp.Or(cmp.Compare(len(baseA), len(baseB)), cmp.Compare(a.Number, b.Number), cmp.Compare(a.ID, b.ID))
}
