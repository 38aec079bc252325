package geometry

import (
	"fmt"

	"github.com/peterstace/simplefeatures/geom"
)

// validExtent surrounds Finland. Swapped axes and degrees fall outside it.
var validExtent = geom.NewEnvelope(geom.XY{X: 0, Y: 6_500_000}, geom.XY{X: 800_000, Y: 7_850_000})

// NormalizePolygons turns a provider's geometry into valid polygons, repairing self-intersections.
// The result is empty for a geometry without area.
func NormalizePolygons(source geom.Geometry) (geom.MultiPolygon, error) {
	polygons := ExtractPolygons(source.Force2D())
	coordinates := polygons.DumpCoordinates()
	for index := range coordinates.Length() {
		if point := coordinates.GetXY(index); !validExtent.Contains(point) {
			return geom.MultiPolygon{}, fmt.Errorf("coordinate %v is outside Finland in EPSG:3067", point)
		}
	}
	if polygons.Validate() == nil {
		return polygons, nil
	}
	repaired, err := geom.Buffer(polygons.AsGeometry(), 0)
	if err != nil {
		return geom.MultiPolygon{}, fmt.Errorf("repair invalid polygon: %w", err)
	}
	return ExtractPolygons(repaired), nil
}

// ExtractPolygons discards the points and lines of a geometry.
func ExtractPolygons(source geom.Geometry) geom.MultiPolygon {
	var polygons []geom.Polygon
	for _, part := range source.Dump() {
		if polygon, isPolygon := part.AsPolygon(); isPolygon && !polygon.IsEmpty() {
			polygons = append(polygons, polygon)
		}
	}
	return geom.NewMultiPolygon(polygons)
}

// ContainsPoint reports whether point is inside polygons or on their boundary.
func ContainsPoint(polygons geom.MultiPolygon, point geom.XY) bool {
	return geom.Intersects(polygons.AsGeometry(), point.AsPoint().AsGeometry())
}
