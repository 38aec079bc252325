package geometry

import (
	"math"
	"testing"

	"github.com/peterstace/simplefeatures/geom"

	"hahlo/server/internal/api"
)

// The point is the worked example of the recommendation JHS 197, annex 3.
func TestProjectMatchesTheOfficialExample(t *testing.T) {
	point := Project(api.Position{Lat: 60.3851068722, Lon: 19.84813676944})

	if errorM := point.Sub(geom.XY{X: 106256.35961, Y: 6715706.37708}).Length(); errorM > 0.01 {
		t.Errorf("Project is off by %v m", errorM)
	}
}

func TestUnprojectInvertsProject(t *testing.T) {
	position := api.Position{Lat: 62.6, Lon: 29.76}

	if actual := Unproject(Project(position)); math.Hypot(actual.Lat-position.Lat, actual.Lon-position.Lon) > 1e-6 {
		t.Errorf("got %v, expected %v", actual, position)
	}
}

func TestNormalizePolygonsRepairsASelfIntersection(t *testing.T) {
	squareWithLoop := geom.NewSingleRingPolygonXY(0, 0, 100, 0, 100, 101, 101, 100, 0, 100, 0, 0)

	repaired, err := NormalizePolygons(squareWithLoop.TransformXY(geom.XY{X: 400_000, Y: 6_900_000}.Add).AsGeometry())

	if err != nil || repaired.Validate() != nil || math.Abs(repaired.Area()-10_000) > 1 {
		t.Errorf("got %v, %v, expected a valid polygon of 10,000 m²", repaired.AsText(), err)
	}
}

func TestNormalizePolygonsRejectsOtherCoordinateSystems(t *testing.T) {
	for name, center := range map[string]geom.XY{"degrees": {X: 25, Y: 62}, "swapped axes": {X: 6_900_000, Y: 400_000}} {
		if _, err := NormalizePolygons(NewSquare(center, 1).AsGeometry()); err == nil {
			t.Errorf("%s: expected an error", name)
		}
	}
}

// FuzzNormalizePolygons reads a vertex from each pair of bytes, so rings often cross and touch.
func FuzzNormalizePolygons(f *testing.F) {
	f.Add([]byte{0, 0, 90, 0, 90, 90, 0, 90}, []byte{10, 10, 10, 20, 20, 20})
	f.Add([]byte{0, 0, 90, 90, 90, 0, 0, 90}, []byte{})
	f.Fuzz(func(t *testing.T, exterior, interior []byte) {
		var rings []geom.LineString
		for _, offsetsM := range [][]byte{exterior, interior} {
			var coordinates []float64
			for index := 1; index < min(len(offsetsM), 40); index += 2 {
				coordinates = append(coordinates, 400_000+float64(offsetsM[index-1]), 6_900_000+float64(offsetsM[index]))
			}
			if len(coordinates) > 0 {
				rings = append(rings, geom.NewLineStringXY(append(coordinates, coordinates[:2]...)...))
			}
		}

		normalized, err := NormalizePolygons(geom.NewPolygon(rings).AsGeometry())

		if err == nil && normalized.Validate() != nil {
			t.Errorf("%s is invalid: %v", normalized.AsText(), normalized.Validate())
		}
	})
}
