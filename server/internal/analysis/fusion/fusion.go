// Package fusion merges the trunks of the three views into one list of trees. A tree that a nearer
// one hides in one view often shows in another, and a false tree seldom repeats.
package fusion

import (
	"math"
	"slices"

	"gonum.org/v1/gonum/stat"

	"hahlo/server/internal/analysis/detection"
	"hahlo/server/internal/analysis/numeric"
	"hahlo/server/internal/analysis/panorama"
)

const (
	minConfidence = 0.5
	// minHiddenShare is how much of a trunk's width must be covered to excuse a view that missed it.
	minHiddenShare = 0.3
)

// Views holds the trunks found in each view's panorama.
type Views [panorama.ViewCount][]detection.Trunk

// MergeViews returns the trees that the views together support.
func MergeViews(views Views) []detection.Trunk {
	parallax := estimateParallax(views)
	var trees []tree
	for view := range panorama.ViewCount {
		trees = addView(trees, view, views[view], parallax)
	}
	trunks := numeric.Map(trees, tree.average)
	var accepted []detection.Trunk
	for index, trunk := range trunks {
		var confidences []float64
		for view := range panorama.ViewCount {
			if sighting := trees[index][view]; sighting != nil {
				confidences = append(confidences, sighting.Confidence)
			} else if !isHidden(trunk, trunks, view.GetSide()*parallax) {
				confidences = append(confidences, 0)
			}
		}
		if trunk.Confidence = stat.Mean(confidences, nil); trunk.Confidence >= minConfidence {
			accepted = append(accepted, trunk)
		}
	}
	applyStandPrior(accepted)
	return accepted
}

// isHidden reports whether a wider, and so nearer, trunk covers trunk in the view that moves each
// trunk by widthCount of its widths.
func isHidden(trunk detection.Trunk, trunks []detection.Trunk, widthCount float64) bool {
	trunk = shiftTrunk(trunk, widthCount)
	return slices.ContainsFunc(trunks, func(other detection.Trunk) bool {
		overlapDeg := (trunk.WidthDeg+other.WidthDeg)/2 - math.Abs(trunk.MeasureOffset(shiftTrunk(other, widthCount)))
		return other.WidthDeg > trunk.WidthDeg && other.Confidence >= minConfidence && overlapDeg > minHiddenShare*trunk.WidthDeg
	})
}
