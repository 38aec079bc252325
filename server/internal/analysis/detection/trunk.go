package detection

import (
	"cmp"
	"math"
	"slices"

	"hahlo/server/internal/analysis/numeric"
)

// SpeciesCount is the number of classes: pine, spruce, birch and other broadleaf, in that order.
const SpeciesCount = 4

const (
	// duplicateDistance is in trunk widths.
	duplicateDistance = 0.35
	// duplicateDeviationCount widens the limits of a duplicate by this many of its width's deviations.
	duplicateDeviationCount = 2
)

// Trunk is a tree as a panorama shows it.
type Trunk struct {
	// AzimuthDeg, ElevationDeg and WidthDeg are at breast height.
	AzimuthDeg, ElevationDeg, WidthDeg float64
	// WidthDeviation is the standard deviation of the width's logarithm.
	WidthDeviation float64
	// Lean is the change of azimuth with elevation.
	Lean float64
	// BaseElevationDeg is where the trunk meets the ground, and BaseDeviationDeg its standard deviation.
	BaseElevationDeg, BaseDeviationDeg float64
	// BaseVisibility is the probability that nothing hides the base.
	BaseVisibility float64
	// ParallaxDeg is the azimuth in the right view less that in the left one, if HasParallax.
	ParallaxDeg float64
	HasParallax bool
	// Confidence, from 0 to 1, is that this is a standing tree.
	Confidence           float64
	SpeciesProbabilities [SpeciesCount]float64
}

// GetDiameterAt returns the trunk's diameter if it stands at distance, in the same unit.
func (t Trunk) GetDiameterAt(distance float64) float64 {
	return 2 * distance * math.Sin(numeric.ToRadians(t.WidthDeg)/2)
}

// GetAzimuthAt follows the centre line to elevationDeg.
func (t Trunk) GetAzimuthAt(elevationDeg float64) float64 {
	return t.AzimuthDeg + t.Lean*(elevationDeg-t.ElevationDeg)
}

// MeasureOffset returns how far clockwise t is from other's centre line, in degrees.
func (t Trunk) MeasureOffset(other Trunk) float64 {
	return numeric.WrapDifference(t.AzimuthDeg - other.GetAzimuthAt(t.ElevationDeg))
}

// MeasureCoveredShare returns how far other reaches over t, as a share of t's width. It is negative
// across a gap.
func (t Trunk) MeasureCoveredShare(other Trunk) float64 {
	return min((t.WidthDeg+other.WidthDeg)/2-math.Abs(t.MeasureOffset(other)), other.WidthDeg) / t.WidthDeg
}

// removeDuplicates keeps the most confident of the trunks that share a centre line and whose widths
// are within maxWidthRatio. The result is in order of decreasing confidence.
func removeDuplicates(trunks []Trunk, maxWidthRatio float64) []Trunk {
	var kept []Trunk
	byConfidence := func(a, b Trunk) int { return cmp.Compare(b.Confidence, a.Confidence) }
	for _, trunk := range slices.SortedStableFunc(slices.Values(trunks), byConfidence) {
		isDuplicate := slices.ContainsFunc(kept, func(other Trunk) bool {
			wider, narrower := max(trunk.WidthDeg, other.WidthDeg), min(trunk.WidthDeg, other.WidthDeg)
			margin := duplicateDeviationCount * trunk.WidthDeviation
			return math.Abs(trunk.MeasureOffset(other)) < (duplicateDistance+margin/2)*wider && wider < maxWidthRatio*(1+margin)*narrower
		})
		if !isDuplicate {
			kept = append(kept, trunk)
		}
	}
	return kept
}
