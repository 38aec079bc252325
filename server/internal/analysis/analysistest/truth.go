package analysistest

import (
	"math"
	"path/filepath"
	"slices"
	"testing"

	"hahlo/server/internal/analysis/numeric"
)

// Truth holds the exact figures of a rendered stand.
type Truth struct {
	MeanDiameterCm float64    `json:"meanDiameterCm"`
	Trees          []trueTree `json:"trees"`
}

type trueTree struct {
	AzimuthDeg      float64 `json:"azimuthDeg"`
	AngularWidthDeg float64 `json:"angularWidthDeg"`
	DistanceM       float64 `json:"distanceM"`
}

// LoadSampleTruth reads the sample recording's true figures.
func LoadSampleTruth(tb testing.TB) Truth {
	tb.Helper()
	return readJSON[Truth](tb, filepath.Join(GetSampleDirectory(), "truth.json"))
}

// CountVisibleTally leaves out the trees that are three quarters behind a nearer trunk. The sample
// is filmed from the turning axis, so none of its frames sees past one.
func (t Truth) CountVisibleTally() (count float64) {
	const criticalAngleDeg = 1.146
	for _, tree := range t.Trees {
		isHidden := slices.ContainsFunc(t.Trees, func(other trueTree) bool {
			overlapDeg := (tree.AngularWidthDeg+other.AngularWidthDeg)/2 - math.Abs(numeric.WrapDifference(tree.AzimuthDeg-other.AzimuthDeg))
			return other.DistanceM < tree.DistanceM && min(overlapDeg, other.AngularWidthDeg) > 0.75*tree.AngularWidthDeg
		})
		if tree.AngularWidthDeg >= criticalAngleDeg && !isHidden {
			count++
		}
	}
	return count
}
