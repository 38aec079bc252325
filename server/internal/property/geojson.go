package property

import (
	"math"

	"github.com/peterstace/simplefeatures/geom"

	"hahlo/server/internal/api"
	"hahlo/server/internal/geometry"
)

// encodePosition converts from EPSG:3067 and rounds to six decimals, which is 11 cm at most.
func encodePosition(point geom.XY) api.Position {
	position := geometry.Unproject(point)
	return api.Position{Lat: math.Round(position.Lat*1e6) / 1e6, Lon: math.Round(position.Lon*1e6) / 1e6}
}

// encodePolygons converts from EPSG:3067 to GeoJSON with anticlockwise outlines.
func encodePolygons(polygons geom.MultiPolygon) api.MultiPolygon {
	encoded := api.MultiPolygon{Type: api.MultiPolygonTypeMultiPolygon}
	for _, sequences := range polygons.ForceCCW().Coordinates() {
		rings := make([][][]float64, len(sequences))
		for ringIndex, sequence := range sequences {
			for index := range sequence.Length() {
				position := encodePosition(sequence.GetXY(index))
				rings[ringIndex] = append(rings[ringIndex], []float64{position.Lon, position.Lat})
			}
		}
		encoded.Coordinates = append(encoded.Coordinates, rings)
	}
	return encoded
}
