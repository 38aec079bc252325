// Package geometry holds the planar operations on parcels and stands. Coordinates are metres in
// ETRS-TM35FIN (EPSG:3067), with the easting as X.
package geometry

import (
	"github.com/peterstace/simplefeatures/carto"
	"github.com/peterstace/simplefeatures/geom"

	"hahlo/server/internal/api"
)

// tm35fin has the parameters of UTM zone 35N. The constructor fails only for a malformed code.
var tm35fin, _ = carto.NewUTMFromCode("35N")

// Project converts a WGS84 position to EPSG:3067.
func Project(position api.Position) geom.XY {
	return tm35fin.Forward(geom.XY{X: position.Lon, Y: position.Lat})
}

// Unproject converts an EPSG:3067 point to WGS84.
func Unproject(point geom.XY) api.Position {
	lonLat := tm35fin.Reverse(point)
	return api.Position{Lat: lonLat.Y, Lon: lonLat.X}
}

// IsNearFinland reports whether position is within Finland's bounding box.
func IsNearFinland(position api.Position) bool {
	return position.Lat >= 59 && position.Lat <= 70.2 && position.Lon >= 19 && position.Lon <= 31.7
}

// NewSquare returns the box that extends radiusM from center along both axes.
func NewSquare(center geom.XY, radiusM float64) geom.Envelope {
	offset := geom.XY{X: radiusM, Y: radiusM}
	return geom.NewEnvelope(center.Sub(offset), center.Add(offset))
}
