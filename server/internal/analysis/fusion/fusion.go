// Package fusion merges the trunks of the three views into one list of trees. A tree that a nearer
// one hides in one view often shows in another, and a false tree seldom repeats.
package fusion

import (
	"slices"

	"hahlo/server/internal/analysis/detection"
	"hahlo/server/internal/analysis/panorama"
)

const (
	// MinSupport is the mean confidence of the views below which a trunk is dropped.
	MinSupport = 0.2
	// minOccluderConfidence is that of a trunk that may excuse a view for missing another.
	minOccluderConfidence = 0.33
	// hiddenConfidence is the vote of a view that cannot see the tree: slightly against it.
	hiddenConfidence = 0.28
	// minHiddenShare is how much of a trunk's width must be covered to excuse a view that missed it.
	minHiddenShare = 0.3
	// maxCoveredShare is how much of a trunk can be behind another and still show.
	maxCoveredShare = 0.85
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
	var accepted []detection.Trunk
	for _, candidate := range trees {
		trunk := candidate.average()
		trunk.ParallaxDeg, trunk.HasParallax = candidate.measureParallaxDeg(parallax)
		if trunk.Confidence = measureSupport(candidate, trees, parallax); trunk.Confidence >= MinSupport && !candidate.isPartOfAnother(trees, parallax) {
			accepted = append(accepted, trunk)
		}
	}
	applyStandPrior(accepted)
	return accepted
}

// measureSupport returns the mean of the views' confidences in candidate.
func measureSupport(candidate tree, trees []tree, parallax float64) float64 {
	sum := 0.0
	for view := range panorama.ViewCount {
		if sighting := candidate[view]; sighting != nil {
			sum += sighting.Confidence
		} else if slices.ContainsFunc(trees, func(other tree) bool { return candidate.isHiddenBy(other, view, parallax) }) {
			sum += hiddenConfidence
		}
	}
	return sum / float64(panorama.ViewCount)
}

// isHiddenBy reports whether a wider, and so nearer, tree covers t in view. Another view must show
// both, or they may be one tree.
func (t tree) isHiddenBy(other tree, view panorama.View, parallax float64) bool {
	for sharedView := range panorama.ViewCount {
		if t[sharedView] != nil && other[sharedView] != nil && other[view] != nil {
			far, near := shiftTrunk(*t[sharedView], view.GetSide()*parallax), shiftTrunk(*other[view], view.GetSide()*parallax)
			return near.WidthDeg > far.WidthDeg && near.Confidence >= minOccluderConfidence && far.MeasureCoveredShare(near) > minHiddenShare
		}
	}
	return false
}

// isPartOfAnother reports whether t lies inside one more confident trunk in every view that shows it.
// A real tree would be invisible behind that trunk, or have a lower base in front of it.
func (t tree) isPartOfAnother(trees []tree, parallax float64) bool {
	return slices.ContainsFunc(trees, func(other tree) bool {
		for view := range panorama.ViewCount {
			if t[view] == nil {
				continue
			}
			if other[view] == nil {
				return false
			}
			part, whole := shiftTrunk(*t[view], view.GetSide()*parallax), shiftTrunk(*other[view], view.GetSide()*parallax)
			isInFront := part.BaseElevationDeg+2*part.BaseDeviationDeg < whole.BaseElevationDeg
			if isInFront || whole.Confidence <= part.Confidence || part.MeasureCoveredShare(whole) < maxCoveredShare {
				return false
			}
		}
		return true
	})
}
