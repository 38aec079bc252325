package providerfake

import (
	"github.com/peterstace/simplefeatures/geom"

	"hahlo/server/internal/api"
	"hahlo/server/internal/geometry"
)

// The IDs of the invented properties.
const (
	// SmallPropertyID has 12 ha and seven compartments. SimulatedPosition is in number 21.
	SmallPropertyID = "182-403-2-15"
	// LargePropertyID has 40 ha and 25 compartments, in two parcels of which one has a hole.
	LargePropertyID = "182-410-5-7"
	// GridPropertyID is served by NewGridHandler.
	GridPropertyID = "182-499-1-1"
)

// SimulatedPosition is the default GPS position of the app's dev entry.
var SimulatedPosition = api.Position{Lat: 61.86412, Lon: 25.19034}

var sampleLayouts = []parcelLayout{
	{
		reference:   "18240300020015",
		origin:      SimulatedPosition,
		outline:     geom.NewSingleRingPolygonXY(-138, -196, 52, -172, 192, -128, 163, 194, -28, 183, -186, 132, -170, -40, -138, -196),
		standIDBase: 31_000_000,
		seeds: []standSeed{
			{18, -152, 48, youngPine}, {19, -44, 160, thinningSpruce}, {20, 118, 112, matureSpruce}, {21, 0, 0, maturePine},
			{22, -104, -122, thinningBroadleaf}, {23, 152, -28, protectedSpruce}, {24, 52, -146, thinningPine},
		},
	},
	{
		reference: "18241000050007",
		origin:    api.Position{Lat: 61.879, Lon: 25.235},
		outline: geom.NewPolygonXY(
			[]float64{-262, -296, 30, -312, 248, -262, 284, 20, 252, 296, -40, 318, -238, 262, -284, -10, -262, -296},
			[]float64{118, -112, 112, -62, 166, -54, 174, -104, 118, -112},
		),
		standIDBase: 32_000_000,
		seeds: []standSeed{
			{1, -186, 222, matureSpruce}, {2, -62, 252, thinningPine}, {3, 66, 228, youngPine}, {4, 196, 240, maturePine},
			{5, -214, 92, thinningSpruce}, {6, -84, 118, maturePine}, {7, 44, 92, spruceSeedlings}, {8, 188, 104, thinningBroadleaf},
			{9, -206, -38, thinningPine}, {10, -88, -8, matureSpruce}, {11, 6, -42, openMire}, {12, 144, -80, thinningSpruce},
			{13, -204, -150, youngPine}, {14, -84, -132, protectedSpruce}, {15, 14, -164, thinningPine},
			{16, -186, -256, maturePine}, {17, -52, -262, thinningBroadleaf}, {18, 82, -258, matureSpruce}, {19, 198, -226, youngPine},
		},
	},
	{
		reference:   "18241000050007",
		origin:      api.Position{Lat: 61.8738, Lon: 25.2415},
		outline:     geom.NewSingleRingPolygonXY(-186, -104, 20, -126, 194, -100, 178, 118, -24, 122, -198, 98, -186, -104),
		standIDBase: 32_000_000,
		seeds: []standSeed{
			{20, -134, 70, thinningSpruce}, {21, -4, 58, thinningPine}, {22, 132, 78, matureSpruce},
			{23, -122, -62, maturePine}, {24, 18, -78, youngPine}, {25, 140, -52, thinningSpruce},
		},
	},
}

func buildSampleLandscape() landscape {
	var result landscape
	for _, layout := range sampleLayouts {
		result.addParcel(layout)
	}
	return result
}

// buildGridLandscape lays stands of 1.4 ha and 60 vertices in rows. The first is centred on
// SimulatedPosition.
func buildGridLandscape(standCount int) landscape {
	const columnCount, cellSizeM = 25, 120
	var result landscape
	var extent geom.Envelope
	for index := range standCount {
		offset := geom.XY{X: float64(index % columnCount), Y: float64(index / columnCount)}.Scale(cellSizeM)
		cell := geometry.NewSquare(geometry.Project(SimulatedPosition).Add(offset), cellSizeM/2)
		extent = extent.ExpandToIncludeEnvelope(cell)
		result.stands = append(result.stands, stand{id: 33_000_001 + index, number: index + 1, geometry: bendEdges(cell.AsGeometry()), trees: maturePine})
	}
	result.parcels = []parcel{{id: 1, reference: "18249900010001", polygon: extent.AsGeometry().MustAsPolygon()}}
	return result
}
