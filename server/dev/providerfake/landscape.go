package providerfake

import (
	"math"

	"github.com/peterstace/simplefeatures/geom"

	"hahlo/server/internal/api"
	"hahlo/server/internal/geometry"
)

// landscape holds features in EPSG:3067.
type landscape struct {
	parcels []parcel
	stands  []stand
}

type parcel struct {
	id        int
	reference string
	polygon   geom.Polygon
}

type stand struct {
	id, number int
	geometry   geom.Geometry
	trees      growingStock
}

// parcelLayout describes a parcel in metres east and north of origin.
type parcelLayout struct {
	reference   string
	origin      api.Position
	outline     geom.Polygon
	standIDBase int
	seeds       []standSeed
}

// standSeed is the centre of a stand, which covers the part of the parcel that is nearest to it.
type standSeed struct {
	number int
	x, y   float64
	trees  growingStock
}

func (l *landscape) addParcel(layout parcelLayout) {
	translate := geometry.Project(layout.origin).Add
	outline := layout.outline.AsGeometry()
	parcelID := 9000 + len(l.parcels)
	l.parcels = append(l.parcels, parcel{id: parcelID, reference: layout.reference, polygon: layout.outline.TransformXY(translate)})
	addStand := func(number int, area geom.Geometry, trees growingStock) {
		l.stands = append(l.stands, stand{id: layout.standIDBase + number, number: number, geometry: area.TransformXY(translate), trees: trees})
	}

	// As in the real data, stands overshoot the boundary, and a neighbour's stand overlaps it.
	extent := must(geom.Buffer(outline, 1))
	for _, seed := range layout.seeds {
		addStand(seed.number, must(geom.Intersection(bendEdges(computeVoronoiCell(seed, layout.seeds)), extent)), seed.trees)
	}
	addStand(parcelID, must(geom.Difference(must(geom.Buffer(outline, 60)), must(geom.Buffer(outline, -0.8)))), thinningSpruce)
}

func computeVoronoiCell(seed standSeed, seeds []standSeed) geom.Geometry {
	const halfPlaneSizeM = 5000
	center := geom.XY{X: seed.x, Y: seed.y}
	cell := geometry.NewSquare(center, 300).AsGeometry()
	for _, other := range seeds {
		if other.number == seed.number {
			continue
		}
		midpoint := center.Midpoint(geom.XY{X: other.x, Y: other.y})
		inward := center.Sub(midpoint).Unit().Scale(halfPlaneSizeM)
		along := geom.XY{X: -inward.Y, Y: inward.X}
		left, right, apex := midpoint.Add(along), midpoint.Sub(along), midpoint.Add(inward)
		halfPlane := geom.NewSingleRingPolygonXY(left.X, left.Y, right.X, right.Y, apex.X, apex.Y, left.X, left.Y)
		cell = must(geom.Intersection(cell, halfPlane.AsGeometry()))
	}
	return cell
}

// bendEdges applies one smooth displacement field, so neighbouring stands keep a common edge.
func bendEdges(area geom.Geometry) geom.Geometry {
	return area.Densify(8).TransformXY(func(point geom.XY) geom.XY {
		return point.Add(geom.XY{
			X: 8*math.Sin(point.Y/37+1) + 2.5*math.Sin((point.X+point.Y)/15),
			Y: 8*math.Sin(point.X/41+4) + 2.5*math.Sin((point.X-point.Y)/17),
		})
	})
}

// must panics on an error, which only a mistake in the constant layouts can cause.
func must(result geom.Geometry, err error) geom.Geometry {
	if err != nil {
		panic(err)
	}
	return result
}
